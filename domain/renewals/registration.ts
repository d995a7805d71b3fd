import { type InferType, type TestContext, type ValidationError } from 'yup';
import { choice, day, line, optional, shape, wholeNumber } from '../contract/fields';
import { addYears, type Day, formatDay } from '../india/dates';
import { askedWhen, pastDay } from '../intake/fields';
import { certificateNumber } from '../matters/numbers';
import type { MatterState, MatterType } from '../matters/status';
import { TRACK_NAMES } from '../matters/wording';
import { endOfPatentYear, endsPatentYear, FREE_YEARS, PATENT_YEARS } from './patent-years';
import { MARK_TERM_YEARS } from './standing';

export const REGISTRATION_TYPES = ['trademark', 'patent', 'copyright'] as const;
export type RegistrationType = (typeof REGISTRATION_TYPES)[number];

export function isRegistration({ kind, status }: MatterState): boolean {
  return kind === 'application' && status === 'registered';
}

export const DATE_FIELDS = ['filedOn', 'registeredOn', 'expiresOn', 'paidUntil'] as const;
export type DateField = (typeof DATE_FIELDS)[number];
type Dated = { type: MatterType } & Partial<Record<DateField, Day | null>>;

function patentDateFault({ filedOn, registeredOn, expiresOn, paidUntil }: Dated): [DateField, string] | null {
  const termEnd = filedOn ? addYears(filedOn, PATENT_YEARS) : expiresOn;
  if (!termEnd) return ['filedOn', 'Enter the filing date or the expiry date'];
  if (expiresOn && expiresOn !== termEnd)
    return ['expiresOn', `A patent lasts 20 years from filing, so this one expires on ${formatDay(termEnd)}`];
  if (registeredOn && (registeredOn < endOfPatentYear(termEnd, 0) || registeredOn >= termEnd))
    return [expiresOn ? 'expiresOn' : 'filedOn', 'The grant must fall within the patent’s 20 years'];
  if (!paidUntil) return ['paidUntil', 'Enter the date to which the yearly fees are paid'];
  if (endsPatentYear(termEnd, paidUntil)) return null;
  const first = formatDay(endOfPatentYear(termEnd, FREE_YEARS));
  return ['paidUntil', `Fees run to an anniversary of filing, from ${first} to ${formatDay(termEnd)}`];
}

/** The first date that cannot be true beside the others, and why. */
export function dateFault(dates: Dated): [DateField, string] | null {
  const { type, filedOn, registeredOn, expiresOn } = dates;
  if (registeredOn && filedOn && filedOn > registeredOn)
    return ['filedOn', 'The filing date cannot be after the registration date'];
  if (registeredOn && expiresOn && expiresOn <= registeredOn)
    return [
      'expiresOn',
      `The expiry date must be after the ${registeredOn === filedOn ? 'filing' : 'registration'} date`,
    ];
  if (type === 'patent') return patentDateFault(dates);
  return type === 'trademark' && !expiresOn ? ['expiresOn', 'Enter the expiry date'] : null;
}

function datesAgree(dates: Dated, { createError }: TestContext): true | ValidationError {
  // A date that could not be read is still as typed, and has its own message.
  const areRead = DATE_FIELDS.every((field) => /^(\d{4}-\d\d-\d\d)?$/.test(dates[field] ?? ''));
  const fault = areRead && dateFault(dates);
  return fault ? createError({ path: fault[0], message: fault[1] }) : true;
}

/** A registration obtained elsewhere, as the form and each row of an import give it. */
export const registrationDetails = shape({
  type: choice(REGISTRATION_TYPES, 'The type must be trademark, patent or copyright'),
  registrationNo: certificateNumber(),
  title: optional(line('Enter the mark or title', 300)),
  niceClass: askedWhen(
    'type',
    (type) => type === 'trademark',
    optional(wholeNumber('Class must be 1–45', 1, 45)),
  ),
  filedOn: optional(pastDay('Enter the filing date')),
  registeredOn: pastDay('Enter the registration date'),
  expiresOn: optional(day()),
  paidUntil: askedWhen('type', (type) => type === 'patent', optional(day())),
}).test('dates-agree', datesAgree);
export type RegistrationDetails = InferType<typeof registrationDetails>;

export interface Registration extends Record<DateField, Day | null> {
  type: MatterType;
  title: string;
  registrationNo: string | null;
  niceClass: number | null;
}

/** Fills in what follows from the rest. */
export function completeRegistration(details: RegistrationDetails): Registration {
  const { type, registrationNo, registeredOn, filedOn, expiresOn } = details;
  const isPatent = type === 'patent';
  return {
    type,
    registrationNo,
    registeredOn,
    title: details.title ?? `${TRACK_NAMES[type]} ${registrationNo}`,
    niceClass: details.niceClass ?? null,
    filedOn: filedOn ?? (isPatent && expiresOn ? endOfPatentYear(expiresOn, 0) : null),
    expiresOn: expiresOn ?? (isPatent && filedOn ? addYears(filedOn, PATENT_YEARS) : null),
    paidUntil: details.paidUntil ?? null,
  };
}

export interface ExpiryDoubt {
  message: string;
  likely?: Day;
}

/** Questions a trademark's expiry that does not fit its other dates. It never stops a save. */
export function expiryDoubt(
  { type, filedOn, registeredOn, expiresOn }: Dated,
  today: Day,
): ExpiryDoubt | null {
  if (type !== 'trademark' || !expiresOn) return null;
  if (filedOn) {
    const terms = Math.round((parseInt(expiresOn, 10) - parseInt(filedOn, 10)) / MARK_TERM_YEARS);
    const likely = addYears(filedOn, Math.max(1, terms) * MARK_TERM_YEARS);
    if (likely !== expiresOn)
      return {
        likely,
        message: `A mark filed on ${formatDay(filedOn)} would expire on ${formatDay(likely)}.`,
      };
  } else if (registeredOn && addYears(registeredOn, MARK_TERM_YEARS) === expiresOn) {
    return {
      message: 'This is ten years from registration. If the mark was filed earlier, it expires earlier too.',
    };
  }
  return expiresOn > addYears(today, MARK_TERM_YEARS + 1)
    ? { message: 'A mark cannot be renewed this far ahead.' }
    : null;
}
