import type { MatterState } from '../matters/status';
import { statusName } from '../matters/wording';
import type { Phrase } from '../wording/phrase';
import { worded } from '../wording/worded';
import { countDeadlines } from './count-deadlines';
import type { RecordedStep } from './matter-part';
import type { StepDates } from './step-dates';
import { moveWith } from './steps';
import { describeDue } from './wording';

export function previewDeadlines(
  matter: MatterState & { isProvisional: boolean },
  newestFirst: RecordedStep[],
  { fixedFor = null, ...dates }: StepDates,
): Phrase[] {
  const draft = { ...dates, fixedFor, id: 'draft', isAssumed: false };
  return countDeadlines({
    ...matter,
    filedOn: null,
    provisionalFiledOn: null,
    renewalPeriodEndsOn: null,
    isCompletionOrdered: false,
    closedByHand: {},
    steps: [draft, ...newestFirst].map((step, age) => ({ ...step, position: -age, meets: null })),
  })
    .filter(({ stepId, rule }) => stepId === draft.id && rule !== 'missing_date')
    .map(({ title, countedOn }) => describeDue({ title, dueOn: countedOn }));
}

/** The move and the deadlines that a step would bring, so that the expert can check them before saving. */
export function previewStep(...[matter, newestFirst, dates]: Parameters<typeof previewDeadlines>): string[] {
  const deadlines = worded(previewDeadlines(matter, newestFirst, dates));
  const movedTo = moveWith(matter, dates.step);
  return movedTo
    ? [...deadlines, `The status becomes “${statusName({ ...matter, status: movedTo })}”.`]
    : deadlines;
}
