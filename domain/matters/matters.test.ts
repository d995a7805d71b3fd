import { expect, test } from 'vitest';
import { word } from '../wording/phrase';
import { worded } from '../wording/worded';
import { movesFrom } from './moves';
import { statusMeaning } from './status-meaning';
import { numberWarning } from './numbers';
import { MATTER_STATUSES } from './status';
import { stepsOf } from './steps';
import { symbolNotice } from './symbols';
import { followFilingDate } from './term';

const today = '2027-01-07';
const mark = {
  right: 'trademark',
  kind: 'application',
  expiresOn: null,
  applicationNo: null,
  isProvisional: false,
};

test('an expert has these moves and no others', () => {
  expect(
    Object.fromEntries(MATTER_STATUSES.map((status) => [status, movesFrom(status, 'expert').join(' ')])),
  ).toEqual({
    draft: 'abandoned',
    submitted: 'abandoned',
    in_review: 'filed abandoned',
    info_needed: 'abandoned',
    filed: 'objected registered refused abandoned',
    objected: 'hearing registered refused abandoned',
    hearing: 'registered refused abandoned',
    registered: '',
    refused: 'abandoned',
    abandoned: '',
  });
});

test("™ lasts from filing to the decision, and ® until expiry, on the client's own mark only", () => {
  const showing = (matter, symbol) =>
    MATTER_STATUSES.filter((status) => symbolNotice({ ...matter, status }, today)?.symbol === symbol);
  expect(showing(mark, 'trademark')).toEqual(['filed', 'objected', 'hearing']);
  expect(symbolNotice({ ...mark, status: 'filed' }, today).title).toBe('You may now use ™ with this mark');
  expect(showing({ ...mark, expiresOn: today }, 'registered')).toEqual(['registered']);
  expect(showing({ ...mark, expiresOn: '2027-01-06' }, 'registered')).toEqual([]);
  for (const other of [
    { kind: 'opposition' },
    { right: 'patent' },
    { right: 'trademark', kind: 'renewal' },
  ]) {
    expect(showing({ ...mark, ...other }, undefined)).toEqual(MATTER_STATUSES);
  }
});

test.each([
  [{ status: 'in_review' }, 'Filing:current Examination:ahead Journal:ahead Opposition:ahead Decision:ahead'],
  [
    { status: 'abandoned' },
    'Filing:ahead Examination:ahead Journal:ahead Opposition:ahead Abandoned:stopped',
  ],
  [
    { status: 'abandoned', applicationNo: '1' },
    'Filing:done Examination:ahead Journal:ahead Opposition:ahead Abandoned:stopped',
  ],
  [
    { status: 'registered', right: 'patent' },
    'Payment:done Drafting:done Filing:done Examination:done Granted:done',
  ],
  [
    { status: 'refused', kind: 'opposition' },
    'Payment:done Drafting:done Notice:done Evidence:done Dismissed:stopped',
  ],
])('the steps of %j', (change, steps) => {
  expect(
    stepsOf({ ...mark, ...change })
      .map(({ name, state }) => `${name}:${state}`)
      .join(' '),
  ).toBe(steps);
});

test('the next step warns of a provisional that will lapse and a term that has ended', () => {
  expect(
    word(statusMeaning({ ...mark, right: 'patent', isProvisional: true, status: 'filed' }, today)),
  ).toContain('12 months');
  expect(word(statusMeaning({ ...mark, status: 'registered', expiresOn: '2026-12-01' }, today))).toContain(
    'ended on 1 Dec 2026',
  );
});

test.each([
  ['trademark', 'applicationNo', '५१२ 3456', '512'],
  ['copyright', 'applicationNo', '12345 / 2023-co/l', '12345'],
  ['copyright', 'registrationNo', 'SW-12345/2023', '12345/2023'],
  ['patent', 'applicationNo', '1234/del/2014', '20274101234'],
])('a %s %s such as %s is usual, and %s is doubted', (right, field, usual, odd) => {
  expect(worded(numberWarning({ ...mark, right }, field, usual))).toBeNull();
  expect(worded(numberWarning({ ...mark, right }, field, odd))).toContain('You can still save it');
});

test('a corrected filing date keeps renewals, and leaves an expiry that was set by hand', () => {
  expect(followFilingDate('2046-03-05', '2026-03-05', '2025-12-31')).toBe('2045-12-31');
  expect(followFilingDate('2036-09-09', '2026-03-05', '2026-03-03')).toBe('2036-09-09');
});
