import { expect, test } from 'vitest';
import { countDeadlines } from './count-deadlines';

function count(rule, facts, ...steps) {
  return countDeadlines({
    right: 'patent',
    kind: 'application',
    status: 'filed',
    filedOn: '2025-01-31',
    closedByHand: {},
    ...facts,
    steps: steps.map(([step, happenedOn], position) => ({
      id: String(position),
      position,
      step,
      happenedOn,
    })),
  })
    .filter((deadline) => deadline.rule === rule && !deadline.outcome)
    .map(({ countedOn }) => countedOn);
}

const granted = { status: 'registered', registeredOn: '2026-02-01', expiresOn: '2036-01-31' };
const unfiled = { status: 'in_review', filedOn: null };

test.each([
  ['foreign_details', {}, 'filed_abroad', '2025-07-31'],
  ['foreign_details_demand', {}, 'foreign_details_demanded', '2026-05-31'],
  ['written_submissions', {}, 'hearing_held', '2026-04-15'],
  ['pre_grant_window', {}, 'published', '2026-09-30'],
  ['pre_grant_reply', {}, 'pre_grant_opposed', '2026-05-31'],
  ['filing_abroad', {}, 'published', '2026-01-31'],
  ['post_grant_window', granted, 'grant_published', '2027-03-31'],
  ['post_grant_reply', granted, 'post_grant_opposed', '2026-05-31'],
  ['their_post_grant_evidence', granted, 'post_grant_reply_filed', '2026-04-30'],
  ['convention_filing', unfiled, 'priority_claimed', '2027-03-31'],
  ['national_phase', unfiled, 'pct_claimed', '2028-10-31'],
  ['discrepancy_reply', { right: 'copyright' }, 'discrepancy_letter', '2026-04-30'],
])('%s, after a step of 31 March 2026', (rule, facts, step, dueOn) => {
  expect(count(rule, facts, [step, '2026-03-31'])).toEqual([dueOn]);
});

test('Form 3 is owed only where there is an application abroad', () => {
  const report = ['first_examination_report', '2026-03-31'];
  expect(count('foreign_details_update', {}, report)).toEqual([]);
  expect(count('foreign_details_update', {}, ['filed_abroad', '2025-06-01'], report)).toEqual(['2026-06-30']);
});

test('Form 27 falls due after every three financial years, and a statement meets only its own period', () => {
  const years = (registeredOn, ...steps) =>
    count('working_statement', { ...granted, registeredOn }, ...steps);
  expect(years('2019-05-01')[0]).toBe('2026-09-30');
  expect(years('2023-03-31')[0]).toBe('2026-09-30');
  expect(years('2023-04-01', ['working_statement_filed', '2030-06-01'])).toEqual([
    '2027-09-30',
    '2033-09-30',
  ]);
});
