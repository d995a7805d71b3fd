import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { isIntake } from '@mohar/domain/intake/intake';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { packageForChange } from '@mohar/domain/renewals/changes';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { registeredMatter } from '@mohar/test/support/matters';
import { buy, orderBody } from '@mohar/test/support/orders';
import { completeWork } from '@mohar/test/support/renewals';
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
  expect([isIntake(recorded.intake), isIntake((await read()).intake)]).toEqual([false, true]);
});

test("a patent's change is sold only by a package with the Patent Office's fee", async () => {
  const { id, owner, admin } = await registeredMatter(server, { type: 'patent' });
  const change = { ...SALE, registrationId: id, type: 'patent', applicantType: 'individual' };
  expect((await refusal(owner, 'owner', change)).code).toBe('no_package');
  expect((await refusal(owner, 'owner', { ...change, type: 'trademark' })).fields).toHaveProperty('type');

  const words = { name: 'Change of owner', audience: 'Patentees', inclusions: ['Form 16'], exclusions: [] };
  const terms = { serviceType: 'renewal', covers: [], priceInr: 400_000, govFeeInr: 150_000, active: true };
  await admin.call(catalogueApi.add, { body: { ...packageForChange(change), ...words, ...terms } });
  expect((await buy(server, owner, packageForChange(change), change)).amountInr).toBe(400_000);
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
