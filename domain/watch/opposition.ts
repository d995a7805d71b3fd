import type { InferType } from 'yup';
import { NICE_CLASSES } from '../classes/nice-classes';
import { id, optional, paragraph, shape } from '../contract/fields';
import { OPPOSITION_MONTHS } from '../docket/rules';
import { addDays, addMonths, type Day, daysBetween, formatDay } from '../india/dates';
import { ownerFields, postalAddressOf } from '../intake/owner';
import { niceClassField } from '../intake/trademark';
import type { AlertDetail } from './alerts-contract';

const TIGHT_DAYS = 3;
const ON_THE_REGISTER = /^\s*(?:registered|renewed|rectification)\b/i;
const CANCELS =
  /(?<!\bnot (?:be |been )?)\b(?:cancell?ed|cancellation of|withdrawn|withdrawal of|null and void)\b/i;

export const OPPOSITION_REMINDER_DAYS = [30, 10, TIGHT_DAYS];

export function lastDayToOppose(advertisedOn: Day): Day {
  return addMonths(advertisedOn, OPPOSITION_MONTHS);
}

/** Nothing advertised before this day can still be opposed. */
export function earliestOpposable(today: Day): Day {
  const day = addMonths(today, -OPPOSITION_MONTHS);
  return lastDayToOppose(day) < today ? addDays(day, 1) : day;
}

export function isOpenToOpposition({ opposeBy }: { opposeBy: Day | null }, today: Day): boolean {
  return opposeBy !== null && opposeBy >= today;
}

/** A list of the register holds decades of such marks, and none of them is news. */
export function isPastOpposition(
  { status, publishedOn }: { status: string | null; publishedOn: Day | null },
  today: Day,
): boolean {
  return publishedOn ? lastDayToOppose(publishedOn) < today : ON_THE_REGISTER.test(status ?? '');
}

/** A machine's reading of free words, so it changes only the advice, never a deadline or a reminder. */
export function mayBeCancelled({ corrigenda }: Pick<AlertDetail, 'corrigenda'>): boolean {
  return CANCELS.test(corrigenda ?? '');
}

export const oppositionRequest = shape({
  alertId: id(),
  niceClass: niceClassField.required('Choose the class to oppose'),
  grounds: optional(paragraph('Say why you object')),
  ...ownerFields,
});
export type OppositionRequest = InferType<typeof oppositionRequest>;

/** What an opposition matter stores. `applicationNo` is the other side's. */
export interface OppositionIntake extends OppositionRequest {
  opposedMark: string;
  applicationNo: string;
  proprietor: string | null;
  source: string;
  advertisedOn: Day;
  opposeBy: Day;
  earlierMark: string;
}

export function oppositionParticulars(intake: OppositionIntake): { label: string; value: string }[] {
  return [
    { label: 'Mark opposed', value: intake.opposedMark },
    { label: 'Application opposed', value: intake.applicationNo },
    { label: 'Class', value: String(intake.niceClass) },
    { label: 'Applied for by', value: intake.proprietor ?? '' },
    { label: 'Advertised on', value: formatDay(intake.advertisedOn) },
    { label: 'Last day to oppose', value: formatDay(intake.opposeBy) },
    { label: 'Source', value: intake.source },
    { label: 'Relies on', value: intake.earlierMark },
    { label: 'Opponent', value: intake.ownerName },
    { label: 'Opponent’s address', value: postalAddressOf(intake) },
    { label: 'Reasons given', value: intake.grounds ?? '' },
  ].filter(({ value }) => value);
}

export function oppositionWarning(opposeBy: Day, today: Day): string | undefined {
  if (daysBetween(today, opposeBy) > TIGHT_DAYS) return undefined;
  return `The notice must be filed by ${formatDay(opposeBy)}, and that day cannot be extended. Ask your expert whether there is still time before you pay.`;
}

/** One order opposes one class. An entry that names none leaves the choice open. */
export function classesToOppose({ classes, oppositions, opposeBy, today }: AlertDetail): number[] {
  if (!isOpenToOpposition({ opposeBy }, today)) return [];
  const advertised = classes.length > 0 ? classes : NICE_CLASSES.map(({ number }) => number);
  return advertised.filter((number) => !oppositions.some(({ niceClass }) => niceClass === number));
}
