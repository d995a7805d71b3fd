import { intakeOf } from '@mohar/domain/matters/intake-of';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { packageForChange } from '@mohar/domain/renewals/changes';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { registeredMatter } from '@mohar/test/support/matters';
import { buy, orderBody } from '@mohar/test/support/orders';
import { completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const SALE = { ...SAMPLE_OWNER, ownerName: 'Ravi Menon', change: 'owner' };

async function refusal(owner, variant, change) {
  return owner.refusal(ordersApi.quote, {
    body: await orderBody(server, { grants: 'maintenance', variant }, change),
  });
}

test("a copyright's change is priced by the kind of work that was registered", async () => {
  const { id, owner, expert, read } = await registeredMatter(server, { type: 'copyright' });
  const change = { ...SALE, registrationId: id, type: 'copyright', workKind: 'work' };
  expect((await refusal(owner, 'owner', change)).code).toBe('wrong_package');
  expect((await refusal(owner, 'film_owner', { ...change, workKind: 'film' })).fields).toHaveProperty(
    'workKind',
  );

  const { matterId, govFeeInr } = await buy(server, owner, packageForChange(change), change);
  await completeWork(server, expert, matterId);
  expect([govFeeInr, (await read()).intake.ownerName]).toEqual([20_000, 'Ravi Menon']);
  const recorded = await owner.call(overviewApi.matter, { params: { matterId } });
  expect([recorded, await read()].map((matter) => Boolean(intakeOf(matter, 'application')))).toEqual([
    false,
    true,
  ]);
});

test("a patent's change is sold only by a package with the Patent Office's fee", async () => {
  const { id, owner } = await registeredMatter(server, { type: 'patent' });
  const change = { ...SALE, registrationId: id, type: 'patent', applicantType: 'individual' };
  expect((await refusal(owner, 'owner', change)).code).toBe('wrong_package');
  expect((await refusal(owner, 'owner', { ...change, type: 'trademark' })).fields).toHaveProperty('type');

  expect((await buy(server, owner, packageForChange(change), change)).amountInr).toBe(289_900);
});

test("the next form starts from a new address, but not from a sold mark's buyer", async () => {
  const moved = await registeredMatter(server);
  const { owner } = moved;
  const sold = await registeredMatter(server, { owner, applicationNo: '5123457' });
  const changes = [
    { ...SAMPLE_OWNER, address: '7, Mall Road', change: 'name_or_address', registrationId: moved.id },
    { ...SALE, registrationId: sold.id },
  ].map((change) => ({ ...change, type: 'trademark', applicantType: 'individual' }));
  for (const change of changes) {
    server.clock.advance(1000);
    await buy(server, owner, packageForChange(change), change);
  }
  expect((await owner.call(paperworkApi.lastOwner)).owner).toMatchObject({
    ownerName: SAMPLE_OWNER.ownerName,
    address: '7, Mall Road',
  });
});

test("a trademark owner's new name carries ₹1,800 and a new address ₹900, whichever was chosen", async () => {
  const { id, owner, expert, read } = await registeredMatter(server);
  const details = { ...SAMPLE_OWNER, registrationId: id, applicantType: 'individual' };
  const moved = { ...details, ownerName: 'ASHA RAO', address: '7, Mall Road', change: 'name' };
  const renamed = { ...moved, ownerName: 'Asha Menon', change: 'name_or_address' };
  for (const [change, wrong, variant, fees] of [
    [moved, 'name', 'name_or_address', { govFeeInr: 90_000, amountInr: 219_900 }],
    [renamed, 'name_or_address', 'name', { govFeeInr: 180_000, amountInr: 309_900 }],
  ]) {
    server.clock.advance(1000);
    expect((await refusal(owner, wrong, change)).code).toBe('wrong_package');
    const order = await buy(server, owner, { grants: 'maintenance', variant }, change);
    expect(order).toMatchObject(fees);
    await completeWork(server, expert, order.matterId);
  }
  expect((await read()).intake.ownerName).toBe('Asha Menon');
  expect((await owner.call(paperworkApi.lastOwner)).owner.ownerName).toBe('Asha Menon');

  const withNoOwnerOnRecord = { ...moved, registrationId: (await outsideRegistration(server, { owner })).id };
  expect((await refusal(owner, 'name_or_address', withNoOwnerOnRecord)).code).toBe('wrong_package');
});
