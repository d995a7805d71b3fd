import type { InferType } from 'yup';
import { NICE_CLASSES } from '../classes/nice-classes';
import { digits, id, line, optional, paragraph, shape } from '../contract/fields';
import { OPPOSITION_MONTHS } from '../docket/rules';
import { addDays, addMonths, type Day, daysBetween } from '../india/dates';
import { pastDay } from '../intake/fields';
import { describeAddress, ownerFields } from '../intake/owner';
import { niceClassField } from '../intake/trademark';
import type { AlertDetail } from './alerts-contract';
import { phrase, type Phrase, type Words } from '../wording/phrase';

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

/** A typed date may be out, so two dates whose times to oppose overlap are taken for one advertisement. */
export function isSameAdvertisement(one: Day | null, other: Day | null): boolean {
  return one !== null && other !== null && one <= lastDayToOppose(other) && other <= lastDayToOppose(one);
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

const opponentFields = {
  niceClass: niceClassField.required(phrase('opposing.class.missing')),
  grounds: optional(paragraph(phrase('opposing.grounds.missing'))),
  ...ownerFields,
};

export const oppositionRequest = shape({ alertId: id(), ...opponentFields });
export type OppositionRequest = InferType<typeof oppositionRequest>;

const advertisementFields = {
  applicationNo: digits(phrase('opposing.number.missing'), /^\d{4,9}$/),
  opposedMark: line(phrase('opposing.mark.missing')),
  proprietor: line(phrase('opposing.proprietor.missing')),
  advertisedOn: pastDay(phrase('opposing.advertisedOn.missing')),
};

/** An application as the opponent describes it, when no alert does. */
export const typedAdvertisement = shape(advertisementFields);
export type TypedAdvertisement = InferType<typeof typedAdvertisement>;

export const oppositionByNumber = shape({
  ...advertisementFields,
  earlierMark: line(phrase('opposing.earlierMark.missing')),
  ...opponentFields,
});

/** What an opposition matter stores. `applicationNo` is the other side's. */
export interface OppositionIntake extends Omit<OppositionRequest, 'alertId'> {
  /** Absent when it was ordered by number. */
  alertId?: string;
  opposedMark: string;
  applicationNo: string;
  proprietor: string | null;
  source: Words;
  advertisedOn: Day;
  opposeBy: Day;
  earlierMark: string;
}

export function oppositionParticulars(intake: OppositionIntake): { label: Phrase; value: Words }[] {
  return [
    { label: phrase('opposing.fact.mark'), value: intake.opposedMark },
    { label: phrase('opposing.fact.application'), value: intake.applicationNo },
    { label: phrase('common.class'), value: String(intake.niceClass) },
    { label: phrase('opposing.proprietor'), value: intake.proprietor ?? '' },
    { label: phrase('alerts.advertisedOn'), value: phrase('common.day', { day: intake.advertisedOn }) },
    { label: phrase('opposing.lastDay'), value: phrase('common.day', { day: intake.opposeBy }) },
    { label: phrase('alerts.source'), value: intake.source },
    { label: phrase('opposing.fact.reliesOn'), value: intake.earlierMark },
    { label: phrase('opposing.fact.opponent'), value: intake.ownerName },
    { label: phrase('opposing.fact.address'), value: describeAddress(intake) },
    { label: phrase('opposing.fact.reasons'), value: intake.grounds ?? '' },
  ].filter(({ value }) => value);
}

export function oppositionWarning(opposeBy: Day, today: Day): Phrase | undefined {
  if (daysBetween(today, opposeBy) > TIGHT_DAYS) return undefined;
  return phrase('opposing.tight', { opposeBy });
}

/** One order opposes one class. An entry that names none leaves the choice open. */
export function classesToOppose({ classes, oppositions, opposeBy, today }: AlertDetail): number[] {
  if (!isOpenToOpposition({ opposeBy }, today)) return [];
  const advertised = classes.length > 0 ? classes : NICE_CLASSES;
  return advertised.filter((number) => !oppositions.some(({ niceClass }) => niceClass === number));
}
