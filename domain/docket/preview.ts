import type { MatterState } from '../matters/status';
import { statusName } from '../matters/wording';
import { countDeadlines } from './count-deadlines';
import type { RecordedStep } from './matter-part';
import { RULES } from './rules';
import type { StepDates } from './step-dates';
import { moveWith } from './steps';
import { describeDue } from './wording';

/** The move and the deadlines that a step would bring, so that the expert can check them before saving. */
export function previewStep(
  matter: MatterState & { isProvisional: boolean },
  newestFirst: RecordedStep[],
  { fixedFor = null, ...dates }: StepDates,
): string[] {
  const draft = { ...dates, fixedFor, id: 'draft', isAssumed: false };
  const movedTo = moveWith(matter, dates.step);
  const deadlines = countDeadlines({
    ...matter,
    filedOn: null,
    provisionalFiledOn: null,
    renewalPeriodEndsOn: null,
    isContinued: false,
    closedByHand: {},
    steps: [draft, ...newestFirst].map((step, age) => ({ ...step, position: -age, meets: null })),
  })
    .filter(({ stepId, rule }) => stepId === draft.id && rule !== 'missing_date')
    .map(({ rule, countedOn }) => describeDue({ title: RULES[rule].title, dueOn: countedOn }));
  return movedTo
    ? [...deadlines, `The status becomes “${statusName({ ...matter, status: movedTo })}”.`]
    : deadlines;
}
