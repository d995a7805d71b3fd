import { addDays, addMonths, addYears, DAY_MS, dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { CO_FOUNDER, OWNER_ABROAD, sampleTrademark } from '@mohar/test/support/intakes';
import { assignedMatter, registeredMatter } from '@mohar/test/support/matters';
import { orderBody } from '@mohar/test/support/orders';
import { printed, sheetOf } from '@mohar/test/support/paperwork';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const today = () => dayInIndia(server.clock.now());

async function quote(changes, feeTier: 'small' | 'other' = 'small') {
  const body = await orderBody(
    server,
    { grants: 'filing', variant: 'mark', feeTier },
    sampleTrademark(changes),
  );
  return (await server.applicant()).call(ordersApi.quote, { body }).catch((refusal) => refusal.body);
}

describe('joint owners', () => {
  test('pay the full fee, and are each named once', async () => {
    expect(await quote({ jointOwners: [CO_FOUNDER] })).toMatchObject({ code: 'wrong_package' });
    expect((await quote({ jointOwners: [CO_FOUNDER] }, 'other')).fees.govFeeInr).toBe(900_000);
    expect((await quote({ jointOwners: [] })).fees.govFeeInr).toBe(450_000);
    const twice = await quote({ jointOwners: [{ ...CO_FOUNDER, ownerName: 'Ms ASHA RAO' }] }, 'other');
    expect(twice.fields).toEqual({ 'jointOwners[0].ownerName': 'This owner is already named' });
  });

  test('each have an address and a place to sign, and the first in India fixes the office', async () => {
    const third = { ...CO_FOUNDER, ownerName: 'Farah Khan', state: 'Delhi' };
    const matter = await assignedMatter(server, {
      intake: { ...OWNER_ABROAD, jointOwners: [CO_FOUNDER, third] },
    });
    expect(await sheetOf(matter)).toMatchObject({
      'Nature of the application': { 'Filed as': 'Joint applicants', 'Appropriate office': 'Mumbai' },
      Applicant: { Country: 'United Kingdom', 'Postal code': 'EC1V 9HQ' },
      'Applicant 2': { Name: 'Vikram Shah', State: 'Maharashtra' },
    });
    const paper = await printed(server, matter.owner, matter, 'authorisation');
    expect(paper).toContain('London EC1V 9HQ, United Kingdom');
    expect(paper).not.toContain('Karnataka 560038');
    expect(paper.match(/Signature of the applicant/gi)).toHaveLength(3);
  });
});

describe('a priority claim', () => {
  const claim = (priorityOn) => ({
    claimsPriority: true,
    priorityCountry: 'Singapore',
    priorityNo: '40202612345X',
    priorityOn,
  });
  const running = async (matter) =>
    (await matter.read()).docket.running.map(({ title, dueOn }) => [title, dueOn]);

  test('is refused after six months, queried just before, and dropped with its tick', async () => {
    const old = claim(addDays(addMonths(today(), -6), -4));
    expect((await quote(old)).fields.priorityOn).toMatch(/^The six months ended on/);
    expect((await quote(claim(addDays(addMonths(today(), -6), 3)))).warning).toMatch(/must be filed by/);
    expect(JSON.stringify((await quote({ ...old, claimsPriority: false })).summary)).not.toContain(
      'Singapore',
    );
  });

  test('sets a day to file by, which follows an amendment, and then one for the certificate', async () => {
    const [first, corrected] = [addDays(today(), -100), addDays(today(), -120)];
    const matter = await assignedMatter(server, { intake: claim(first) });
    expect(await running(matter)).toEqual([['File in time to claim priority', addMonths(first, 6)]]);
    expect((await sheetOf(matter))['Priority claim']).toMatchObject({ 'Convention country': 'Singapore' });

    const body = { intake: sampleTrademark(claim(corrected)) };
    await matter.expert.call(paperworkApi.amend, { params: matter.params, body });
    expect(await running(matter)).toEqual([['File in time to claim priority', addMonths(corrected, 6)]]);

    await matter.move('filed', { applicationNo: '6100001' });
    expect(await running(matter)).toEqual([
      ['File the certified copy of the foreign application', addMonths(today(), 2)],
    ]);
  });

  test('starts the term, whatever correction is made to the Indian filing date', async () => {
    const priorityOn = addDays(today(), -100);
    const matter = await registeredMatter(server, { intake: claim(priorityOn) });
    expect((await matter.read()).expiresOn).toBe(addYears(priorityOn, 10));
    const body = { applicationNo: '6100002', filedOn: today(), reason: 'As on the receipt' };
    await matter.expert.call(mattersApi.correct, { params: matter.params, body });
    expect((await matter.read()).expiresOn).toBe(addYears(priorityOn, 10));
  });

  test('has no effect on a mark that was filed too late for it', async () => {
    const matter = await assignedMatter(server, { intake: claim(addDays(addMonths(today(), -6), 3)) });
    server.clock.advance(8 * DAY_MS);
    await matter.move('filed', { applicationNo: '6100003' });
    expect(await running(matter)).toEqual([]);
    await matter.move('registered', { registrationNo: '6100003', registeredOn: today() });
    expect((await matter.read()).expiresOn).toBe(addYears(today(), 10));
  });
});
