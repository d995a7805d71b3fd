import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, daysBetween } from '../india/dates';
import type { MatterNature } from '../matters/status';
import { countDeadlines, type DocketFacts } from './count-deadlines';
import { allotCover } from './cover';
import { overrideWarning } from './override';
import { nextReminderDay } from './reminders';
import { isOption, RULE_NAMES, RULES } from './rules';
import { type Step, STEP_NAMES, stepBehind, STEPS, stepsOpenTo } from './steps';

const SEEDED = { seed: 1999, numRuns: 200 };
const MARK = { right: 'trademark', kind: 'application' } as const;
const PATENT = { right: 'patent', kind: 'application' } as const;
const COPYRIGHT = { right: 'copyright', kind: 'application' } as const;
const OPPOSITION = { right: 'trademark', kind: 'opposition' } as const;
const NATURES: MatterNature[] = [
  MARK,
  PATENT,
  COPYRIGHT,
  OPPOSITION,
  { right: 'trademark', kind: 'renewal' },
  { right: 'trademark', kind: 'maintenance' },
];
const anyDay = fc.integer({ min: 0, max: 15_000 }).map((days) => addDays('2010-01-01', days));

type Told = [step: Step, happenedOn: string, fixedFor?: string];

function factsOf(told: Told[], changes: Partial<DocketFacts> = {}, isAssumed = false): DocketFacts {
  const steps = told.map(([step, happenedOn, fixedFor = null], position) => ({
    id: `s${position}`,
    position,
    step,
    happenedOn,
    fixedFor,
    isAssumed,
    meets: null,
  }));
  return {
    ...MARK,
    status: 'filed',
    isProvisional: false,
    filedOn: null,
    provisionalFiledOn: null,
    isCompletionOrdered: false,
    renewalPeriodEndsOn: null,
    closedByHand: {},
    steps,
    ...changes,
  };
}

const running = (...given: Parameters<typeof factsOf>) =>
  countDeadlines(factsOf(...given))
    .filter(({ outcome, rule }) => !outcome && !isOption({ rule }))
    .map(({ rule, countedOn }) => `${rule} ${countedOn}`);

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'each period, counted in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(running([['examination_report', '2027-02-01']])).toEqual(['examination_reply 2027-03-01']);
    expect(running([['formalities_notice', '2027-01-31']])).toEqual(['formalities 2027-02-28']);
    expect(running([['advertised', '2027-10-31']])).toEqual(['opposition_window 2028-02-29']);
    expect(running([['adverse_order', '2027-02-01']], { status: 'refused' })).toEqual([
      'written_grounds 2027-03-03',
      'review 2027-03-01',
      'appeal 2027-05-01',
    ]);
    expect(
      running(
        [
          ['adverse_order', '2027-03-01'],
          ['grounds_received', '2027-04-20'],
        ],
        { status: 'refused' },
      ),
    ).toEqual(['review 2027-03-31', 'appeal 2027-07-20']);
    expect(running([], { ...COPYRIGHT, filedOn: '2027-02-01' })).toEqual(['objection_wait 2027-03-03']);
    expect(running([], { ...PATENT, isProvisional: true, filedOn: '2024-02-29' })).toEqual([
      'order_complete_specification 2025-02-28',
    ]);
    expect(running([], { ...PATENT, filedOn: '2024-03-14' })).toEqual([
      'older_examination_request 2028-03-14',
    ]);
    expect(running([], { ...PATENT, filedOn: '2024-03-15' })).toEqual(['examination_request 2026-10-15']);
    expect(running([['priority_claimed', '2023-07-31']], { ...PATENT, filedOn: '2024-03-15' })).toEqual([
      'foreign_details 2024-09-15',
      'examination_request 2026-02-28',
    ]);
  },
);

test('the rounds of an opposition that the client brings', () => {
  const rounds: [Told, string][] = [
    [['opposition_served', '2027-05-10'], 'their_counter_statement 2027-07-10'],
    [['counter_statement_served', '2027-07-31'], 'opposing_evidence 2027-09-30'],
    [['opponent_evidence', '2027-09-20'], 'their_supporting_evidence 2027-11-20'],
    [['applicant_evidence', '2027-11-15'], 'reply_evidence 2027-12-15'],
  ];
  const told: Told[] = [['rival_advertised', '2027-01-04']];
  expect(running(told, { ...OPPOSITION, status: 'in_review' })).toEqual(['notice_of_opposition 2027-05-04']);
  for (const [step, due] of rounds) {
    told.push(step);
    expect(running(told, OPPOSITION)).toEqual([due]);
  }
});

test('with two opponents, one counter-statement answers only one', () => {
  const told: Told[] = [
    ['opposed', '2027-03-01'],
    ['opposed', '2027-03-09'],
    ['counter_statement_filed', '2027-04-01'],
  ];
  expect(running(told)).toEqual(['counter_statement 2027-05-09']);
  expect(running(told, { closedByHand: { 'counter_statement:s0': 'Settled' } })).toEqual([]);
});

test('with two opponents, each hearing stands until it is held or adjourned', () => {
  const told: Told[] = [
    ['opposed', '2027-03-01'],
    ['hearing_fixed', '2028-01-03', '2028-02-07'],
    ['hearing_fixed', '2028-01-04', '2028-02-14'],
    ['hearing_adjourned', '2028-02-01', '2028-03-06'],
  ];
  expect(running(told).slice(1)).toEqual([
    'opposition_hearing 2028-02-14',
    'adjournment 2028-02-11',
    'opposition_hearing 2028-03-06',
    'adjournment 2028-03-03',
  ]);
});

test('a hearing that was held never closes one that is still to come', () => {
  const told: Told[] = [
    ['hearing_fixed', '2028-01-03', '2028-02-14'],
    ['hearing_fixed', '2028-01-04', '2028-02-07'],
    ['hearing_held', '2028-02-07'],
  ];
  expect(running(told, OPPOSITION)).toEqual(['opposition_hearing 2028-02-14', 'adjournment 2028-02-11']);
});

test('the deadlines of an opposition end when the last opponent has gone, and not before', () => {
  const told: Told[] = [
    ['opposed', '2027-03-01'],
    ['opposed', '2027-03-09'],
    ['opponent_evidence', '2027-06-01'],
    ['counter_statement_served', '2027-06-10'],
    ['hearing_fixed', '2027-07-01', '2027-09-06'],
  ];
  const oneLeft: Told[] = [...told, ['opposition_ended', '2027-07-05']];
  expect(running(told)).toHaveLength(6);
  expect(running(oneLeft)).toEqual(running(told));
  expect(running([...oneLeft, ['opposition_ended', '2027-07-06']])).toEqual([]);
});

test('written grounds cannot restart the time to appeal a lost opposition', () => {
  const refused = { ...MARK, status: 'refused', isProvisional: false } as const;
  expect(stepsOpenTo(refused, [])).toEqual([
    'grounds_requested',
    'grounds_received',
    'review_filed',
    'appeal_filed',
  ]);
  expect(stepsOpenTo(refused, [{ step: 'opposed', isAssumed: false }])).toEqual([
    'review_filed',
    'appeal_filed',
  ]);
});

test.each([
  ['counter_statement', '2027-01-31'],
  ['examination_reply', '2027-02-28'],
  ['patent_examination_reply', '2027-04-30'],
] as const)('moving a %s due on 31 January past %s is questioned', (rule, latest) => {
  const deadline = { rule, countedOn: '2027-01-31' };
  expect(overrideWarning(deadline, latest)).toBeNull();
  expect(overrideWarning(deadline, addDays(latest, 1))).toContain('at the latest');
});

test('no move to objected, hearing or refused leaves any kind of matter without a deadline', () => {
  for (const nature of NATURES) {
    for (const status of ['objected', 'hearing', 'refused'] as const) {
      const step = stepBehind({ ...nature, status }, status) as Step;
      expect(
        running([[step, '2027-02-01']], { ...nature, status }, true),
        `${nature.type} ${nature.kind} ${status}`,
      ).not.toEqual([]);
    }
  }
});

test('a hearing credit survives an adjournment, is spent once, and is not spent on the past', () => {
  const hearing = (closedOn: string | null, wasPutOff = false) => ({
    rule: 'hearing' as const,
    closedAt: closedOn ? new Date(closedOn) : null,
    wasPutOff,
  });
  const cover = (hearings: ReturnType<typeof hearing>[]) =>
    allotCover(hearings, [{ step: 'hearing', isAddOn: true, paidAt: new Date('2027-02-01') }]).map(
      ({ isCovered }) => isCovered,
    );
  expect(cover([hearing('2027-03-01', true), hearing('2027-04-01'), hearing(null)])).toEqual([
    true,
    true,
    false,
  ]);
  expect(cover([hearing('2027-01-01'), hearing(null)])).toEqual([false, true]);
});

describe('for any day', () => {
  test('a period in months ends on the same day number, or the last of a shorter month', () => {
    const inMonths = RULE_NAMES.filter(
      (name) => RULES[name].period.describe?.('').id === 'deadlines.period.months',
    );
    fc.assert(
      fc.property(fc.constantFrom(...inMonths), anyDay, (name, day) => {
        const { describe, end } = RULES[name].period;
        const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
        const endMonth = month - 1 + describe(day).values.count;
        const expected = Math.min(Date.UTC(year, endMonth, date), Date.UTC(year, endMonth + 1, 0));
        expect(end(day)).toBe(new Date(expected).toISOString().slice(0, 10));
      }),
      SEEDED,
    );
  });

  test('a later start never gives an earlier deadline', () => {
    fc.assert(
      fc.property(fc.constantFrom(...RULE_NAMES), anyDay, fc.nat(40), (name, day, gap) => {
        const { end } = RULES[name].period;
        expect(daysBetween(end(day), end(addDays(day, gap)))).toBeGreaterThanOrEqual(0);
      }),
      SEEDED,
    );
  });

  test('the order in which steps are recorded changes nothing, and abandoning ends every deadline', () => {
    const history = fc.uniqueArray(fc.tuple(fc.constantFrom(...STEP_NAMES), anyDay), {
      selector: ([, day]) => day,
      maxLength: 12,
    });
    fc.assert(
      fc.property(fc.constantFrom(...NATURES), history, (nature, dated) => {
        const told = dated.map(([step, day]): Told => [step, day, STEPS[step].fixes && addDays(day, 20)]);
        expect(running([...told].reverse(), nature)).toEqual(running(told, nature));
        expect(running(told, { ...nature, status: 'abandoned', isClosed: true })).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('reminders include the last day itself, and stop a week after it', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 400 }), (today, ahead) => {
        const deadline = { dueOn: addDays(today, ahead), party: 'expert', rule: null } as const;
        const days = [];
        for (let day = nextReminderDay(deadline, today); day; day = nextReminderDay(deadline, day))
          days.push(day);
        expect(days).toContain(deadline.dueOn);
        expect(days.at(-1)).toBe(addDays(deadline.dueOn, 7));
      }),
      SEEDED,
    );
  });
});
