import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inLanguage, loadLanguage } from '../wording/current-language';
import { describeOwner } from './particulars';
import { word } from '../wording/phrase';
import { addDays, addYears } from '../india/dates';
import { RIGHTS } from '../rights/rights';
import { worded } from '../wording/worded';
import { changeRequest } from './changes';
import { registrationDetails } from './registration';
import { remindersAround } from './reminders';
import { extensionBy, monthsLate, nextToOrder, renewalStanding } from './standing';
import { checkoutWarning } from './wording';

const mark = {
  type: 'trademark',
  right: 'trademark',
  registeredOn: '2019-02-01',
  expiresOn: '2027-08-31',
  paidUntil: null,
};
const patent = {
  type: 'patent',
  right: 'patent',
  registeredOn: '2021-01-10',
  expiresOn: '2040-03-05',
  paidUntil: '2027-03-05',
};
const days = fc.integer({ min: 0, max: 12_000 }).map((count) => addDays('2000-01-01', count));

describe('periods', () => {
  test.each([
    ['2026-08-30', 'not_open', '2027-08-31', null],
    ['2026-08-31', 'on_time', '2027-08-31', 'on_time'],
    ['2027-08-31', 'on_time', '2027-08-31', 'on_time'],
    ['2027-09-01', 'late', '2028-02-29', 'late'],
    ['2028-02-29', 'late', '2028-02-29', 'late'],
    ['2028-03-01', 'restoration', '2028-08-31', 'restoration'],
    ['2028-08-31', 'restoration', '2028-08-31', 'restoration'],
    ['2028-09-01', 'lapsed', '2028-08-31', null],
  ])('a mark that expires on 31 August 2027 is, on %s, %s', (today, period, lastDay, variant) => {
    expect(renewalStanding(mark, today)).toMatchObject({ period, lastDay, variant, runsTo: '2037-08-31' });
  });

  test.each([
    [3, 'years_3_to_6'],
    [6, 'years_3_to_6'],
    [7, 'years_7_to_10'],
    [10, 'years_7_to_10'],
    [11, 'years_11_to_15'],
    [15, 'years_11_to_15'],
    [16, 'years_16_to_20'],
    [20, 'years_16_to_20'],
  ])("a patent's year %i is due as the year before ends, at the fee for %s", (year, variant) => {
    const paidUntil = addYears('2020-03-05', year - 1);
    expect(renewalStanding({ ...patent, paidUntil }, paidUntil)).toMatchObject({
      year,
      variant,
      lastDay: paidUntil,
    });
  });

  test('a patent can be paid six months late, then restored for a year more', () => {
    expect(renewalStanding(patent, '2027-09-05')).toMatchObject({ period: 'late', variant: 'years_7_to_10' });
    expect(renewalStanding(patent, '2027-09-06')).toMatchObject({
      period: 'restoration',
      lastDay: '2028-09-05',
      variant: 'patent_restoration',
    });
  });

  test.each([
    ['2027-03-05', 0],
    ['2027-03-06', 1],
    ['2027-04-05', 1],
    ['2027-04-06', 2],
    ['2027-09-05', 6],
    ['2027-09-06', 0],
  ])('a yearly fee due on 5 March 2027 is charged, on %s, for %i months of delay', (today, months) => {
    expect(monthsLate(renewalStanding(patent, today), today)).toBe(months);
  });

  test('a copyright, and a patent paid to its end, have nothing to renew', () => {
    expect(renewalStanding({ ...mark, right: 'copyright' }, '2027-01-01')).toBeNull();
    expect(renewalStanding({ ...patent, paidUntil: patent.expiresOn }, '2039-06-01')).toBeNull();
  });

  test('fees that built up are due three months from grant, or with an ordinary fee that comes sooner', () => {
    const granted = { ...patent, paidUntil: '2022-03-05', registeredOn: '2024-06-30' };
    expect(renewalStanding(granted, '2024-07-01')).toMatchObject({
      year: 3,
      period: 'on_time',
      dueOn: '2024-09-30',
      lateUntil: '2025-03-30',
    });
    const paid = ['2022-03-05', '2023-03-05', '2024-03-05'].map((runsFrom) => ({ runsFrom }));
    expect(nextToOrder(granted, paid.slice(0, 2), '2024-07-01')).toMatchObject({
      year: 5,
      dueOn: '2024-09-30',
    });
    expect(nextToOrder(granted, paid, '2024-07-01')).toMatchObject({ year: 6, dueOn: '2025-03-05' });
    expect(nextToOrder(granted, paid.slice(1), '2024-07-01').year).toBe(3);
    expect(renewalStanding({ ...granted, registeredOn: '2025-02-01' }, '2025-02-01').dueOn).toBe(
      '2025-03-05',
    );
  });

  test('any patent has eighteen fees, in date order, that end on its expiry', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: 0, max: 4000 }), (filedOn, wait) => {
        let held = {
          ...patent,
          registeredOn: addDays(filedOn, wait),
          expiresOn: addYears(filedOn, 20),
          paidUntil: null,
        };
        const dues = [];
        for (let term; (term = renewalStanding(held, filedOn)); held = { ...held, ...extensionBy(term) })
          dues.push(term.dueOn);
        expect(dues).toHaveLength(18);
        expect(dues).toEqual(dues.toSorted());
        expect(held.paidUntil).toBe(addYears(filedOn, 20));
      }),
      { seed: 80, examples: [['2024-02-29', 900]] },
    );
  });
});

test('day by day, each reminder comes on its own day and warns of the period then running', () => {
  fc.assert(
    fc.property(days, (expiresOn) => {
      const offsets = [];
      for (let today = addDays(expiresOn, -180); today;) {
        const standing = renewalStanding({ ...mark, expiresOn }, today);
        const { current, nextOn } = remindersAround(standing, today);
        expect(current).toMatchObject({ sendOn: today, dueOn: standing.lastDay });
        offsets.push(current.offsetDays);
        today = nextOn;
      }
      expect(offsets).toEqual([180, 90, 30, 7, expect.any(Number), 90, 30, 7, expect.any(Number), 90, 30, 7]);
    }),
    { seed: 25 },
  );
});

test('checkout warns within three days of a boundary', () => {
  const warningOn = (today) => worded(checkoutWarning(renewalStanding(mark, today), today));
  expect(warningOn('2027-08-27')).toBeUndefined();
  expect(warningOn('2027-08-28')).toMatch(/last day is 31 Aug 2027.*higher government fee/);
  expect(warningOn('2028-08-31')).toMatch(/can no longer be restored/);
  const lateOn = (today) => worded(checkoutWarning(renewalStanding(patent, today), today));
  expect(lateOn('2027-04-02')).toMatch(/last day is 5 Apr 2027.*higher government fee/);
  expect(lateOn('2027-09-02')).toMatch(/last day is 5 Sep 2027.*patent ceases/);
});

test('an expiry is questioned unless it fits the filing date', () => {
  const doubt = (dates) => worded(RIGHTS.trademark.term.expiryDoubt({ ...mark, ...dates }, '2027-01-07'));
  expect(doubt({ filedOn: '1997-08-31' })).toBeNull();
  expect(doubt({ filedOn: '2017-03-05' }).likely).toBe('2027-03-05');
  expect(doubt({ expiresOn: '2029-02-01' }).message).toMatch(/ten years from registration/);
  expect(doubt({ expiresOn: '2072-08-31' }).message).toMatch(/this far ahead/);
});

test('only a patent’s new owner can be an educational institution', () => {
  const fits = (type) =>
    changeRequest
      .pick(['type', 'applicantType'])
      .isValidSync({ type, applicantType: 'educational_institution' });
  expect([fits('patent'), fits('trademark')]).toEqual([true, false]);
});

describe('a registration number typed by hand', () => {
  const read = (registrationNo) => registrationDetails.validateSyncAt('registrationNo', { registrationNo });

  test.each(['about 5123456', '5123456 (old)', '5123456 or 5123457'])('“%s” is refused', (typed) => {
    expect(() => read(typed)).toThrow(
      expect.objectContaining({ errors: [{ id: 'matters.enter.numberAlone' }] }),
    );
  });

  test('loses its label and spaces, and keeps the office’s letters', () => {
    expect(['Regn. No. 512 3456', 'sr-54321/2027'].map(read)).toEqual(['5123456', 'SR-54321/2027']);
  });
});

test('an owner’s state is named in the reader’s language', async () => {
  await loadLanguage('hi');
  const owner = describeOwner({
    ownerName: 'Asha Rao',
    address: '14 MG Road',
    city: 'Mysuru',
    state: 'Karnataka',
    pin: '570001',
  });
  expect(word(owner)).toBe('Asha Rao, 14 MG Road, Mysuru, Karnataka 570001');
  expect(inLanguage('hi', () => word(owner))).toBe('Asha Rao, 14 MG Road, Mysuru, कर्नाटक 570001');
});
