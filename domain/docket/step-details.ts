import type { InferType } from 'yup';
import {
  choice,
  day,
  digits,
  line,
  listOf,
  optional,
  paragraph,
  shape,
  wholeNumber,
} from '../contract/fields';
import type { Day } from '../india/dates';
import { linesIfAny } from '../wording/compose';
import { phrase, type Phrase, word } from '../wording/phrase';
import { OBJECTION_NAMES } from './objections';
import type { Step } from './steps';

export const MAX_CITED_MARKS = 50;
export const MAX_CITED_GOODS_LETTERS = 1000;
export const SEVERAL_CLASSES = 99;

const citedMark = shape({
  number: line('Enter the cited mark’s number', 30),
  mark: optional(line('Enter the mark')),
  niceClass: optional(
    wholeNumber('Class must be 1–45', 1, SEVERAL_CLASSES).test(
      'class',
      'Class must be 1–45, or 99 for several',
      (value) => !value || value <= 45 || value === SEVERAL_CLASSES,
    ),
  ),
  proprietor: optional(line('Enter its owner')),
  status: optional(line('Enter its status', 60)),
  goods: optional(paragraph('Enter its goods or services', MAX_CITED_GOODS_LETTERS)),
  filedOn: optional(day()),
});
export type CitedMark = InferType<typeof citedMark>;

/** What a paper says beyond its dates. */
export const stepDetails = shape({
  grounds: optional(listOf(choice(OBJECTION_NAMES), OBJECTION_NAMES.length)),
  citedMarks: optional(listOf(citedMark, MAX_CITED_MARKS)),
  opponent: optional(line('Enter the opponent’s name')),
  oppositionNo: optional(line('Enter the opposition’s number', 30)),
  /** As the notice gives it, since many name a slot such as "10:30 am to 1:30 pm". */
  hearingTime: optional(line('Enter the time', 60)),
  hearingPlace: optional(line('Enter the place')),
  hearingLink: optional(
    line('Enter the link', 500).matches(/^https:\/\/\S+$/i, {
      message: 'Enter a link that starts with https://',
    }),
  ),
  journalNo: optional(digits('Enter the Journal’s number, such as 2237', /^\d{1,5}$/)),
});
export type StepDetails = InferType<typeof stepDetails>;

const HEARING = ['hearingTime', 'hearingPlace', 'hearingLink'] as const;
const OPPONENT = ['opponent', 'oppositionNo'] as const;

export const DETAILS_OF: Partial<Record<Step, readonly (keyof StepDetails)[]>> = {
  examination_report: ['grounds', 'citedMarks'],
  first_examination_report: ['grounds'],
  advertised: ['journalNo'],
  rival_advertised: ['journalNo'],
  opposed: OPPONENT,
  pre_grant_opposed: OPPONENT,
  post_grant_opposed: OPPONENT,
  hearing_fixed: HEARING,
  hearing_adjourned: HEARING,
};

/** Only what this step carries. A value that is left out keeps the earlier one, and null clears it. */
export function detailsFor(step: Step, given?: StepDetails | null, earlier?: StepDetails): StepDetails {
  const values = (DETAILS_OF[step] ?? []).map((field) => [
    field,
    given?.[field] === undefined ? earlier?.[field] : given[field],
  ]);
  return Object.fromEntries(values.filter(([, value]) => value?.length));
}

export function nameOpponent({ opponent, oppositionNo }: StepDetails = {}): Phrase | null {
  if (opponent && oppositionNo) return phrase('details.opponentAndNumber', { opponent, oppositionNo });
  return linesIfAny(opponent, oppositionNo && phrase('details.oppositionNo', { oppositionNo }));
}

export function nameOpposition({ details, happenedOn }: { details: StepDetails; happenedOn: Day }): string {
  return word(nameOpponent(details) ?? phrase('story.oppositions.unnamed', { day: happenedOn }));
}

/** For the timeline. */
export function describeDetails(details: StepDetails): Phrase | null {
  const { journalNo, hearingTime, hearingPlace, grounds, citedMarks } = details;
  return linesIfAny(
    journalNo && phrase('details.journalNo', { journalNo }),
    nameOpponent(details),
    hearingTime && phrase('details.hearingTime', { hearingTime }),
    hearingPlace && phrase('details.hearingPlace', { hearingPlace }),
    ...(grounds ?? []).map((ground) => phrase(`details.objection.${ground}`)),
    citedMarks && phrase('details.cited', { count: citedMarks.length }),
  );
}
