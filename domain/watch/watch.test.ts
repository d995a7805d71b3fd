import { expect, test } from 'vitest';
import { addDays } from '../india/dates';
import { describeCoverage } from '../register/describe-coverage';
import { earliestOpposable, lastDayToOppose, mayBeCancelled } from './opposition';
import { raisesAlert } from './raises-alert';
import { endOfTerms } from './term';

test.each([
  ['The advertisement is treated as CANCELLED.', true],
  ['Cancellation of advertisement', true],
  ['Advertised inadvertently, and stands withdrawn.', true],
  ['The advertisement has not been cancelled.', false],
  ['The goods should be read as noise cancelling headphones.', false],
  [null, false],
])('the corrigendum “%s” may cancel an advertisement: %s', (corrigenda, cancels) => {
  expect(mayBeCancelled({ corrigenda })).toBe(cancels);
});

test('a new watch looks back exactly as far as anything can still be opposed', () => {
  expect(lastDayToOppose('2026-10-31')).toBe('2027-02-28');
  for (let today = '2027-01-01'; today < '2029'; today = addDays(today, 1)) {
    expect(lastDayToOppose(earliestOpposable(today)) >= today).toBe(true);
    expect(lastDayToOppose(addDays(earliestOpposable(today), -1)) < today).toBe(true);
  }
});

test('terms run on from each other, and start afresh after a gap', () => {
  expect(endOfTerms([])).toBeNull();
  expect(endOfTerms(['2028-03-04', '2027-03-05'])).toBe('2029-03-04');
  expect(endOfTerms(['2027-03-05', '2028-06-01'])).toBe('2029-05-31');
});

test.each([
  ['Rao & Sons Pvt. Ltd.', 'M/S. RAO AND SONS PRIV ATE LIMITED', false],
  ['Rao Foods Private Limited', 'RAO FOODS (P) LTD', false],
  ['Asha Rao', 'SMT. ASHA RAO TRADING AS KAAPI KATTE', false],
  ['Asha Rao', 'USHA RAO', true],
  ['Rao Foods LLP', 'RAO FOODS PVT LTD', true],
  ['Asha Rao trading as Kaapi Katte', 'VIKRAM SHAH TRADING AS KAAPI KATTE', true],
  [null, '', true],
])('for the owner %s, a filing by %s alerts: %s', (ownerName, proprietor, alerts) => {
  expect(raisesAlert({ proprietor, status: null }, { ownerName, holdsNumber: false })).toBe(alerts);
});

test('coverage says when there is nothing, a gap or no recent issue', () => {
  const whole = {
    entries: 120000,
    journalIssues: 10,
    firstJournal: { journalNo: 2280, publishedOn: '2026-09-28' },
    latestJournal: { journalNo: 2289, publishedOn: '2026-11-30' },
    missingJournals: [],
    lastImportedAt: '2026-11-30T20:00:00Z',
  };
  expect(describeCoverage(whole, '2026-12-02')).toEqual({
    title: 'We search 1,20,000 trademark records',
    message: expect.stringContaining('issues 2280 to 2289 (30 Nov 2026). Last updated on 1 Dec 2026.'),
    fallsShort: false,
  });
  const missingJournals = [
    { from: 2282, to: 2282 },
    { from: 2285, to: 2287 },
  ];
  expect(describeCoverage({ ...whole, missingJournals }, '2027-01-07')).toMatchObject({
    message: expect.stringContaining('Missing issues: 2282, 2285–2287. Later issues have not been loaded.'),
    fallsShort: true,
  });
  expect(describeCoverage({ ...whole, entries: 0 }, '2027-01-07').title).toBe(
    'No register data has been loaded yet',
  );
});
