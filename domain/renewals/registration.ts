import { type InferType, type TestContext, type ValidationError } from 'yup';
import { choice, day, line, optional, shape, wholeNumber } from '../contract/fields';
import { enteredLocarnoField } from '../designs/locarno';
import { addYears, type Day } from '../india/dates';
import { askedWhen, pastDay } from '../intake/fields';
import { certificateNumber } from '../matters/numbers';
import { isWithOffice, type MatterState } from '../matters/status';
import { trackName } from '../matters/wording';
import { meaningOf, REGISTER_STATUS_NAMES, type RegisterStatus } from '../portfolio/register-status';
import { isRight, type Right, RIGHT_NAMES } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { phrase, type Words } from '../wording/phrase';

export function isRegistration({ kind, status }: MatterState): boolean {
  return kind === 'application' && status === 'registered';
}

export function hasYearlyFees(right: Right): boolean {
  return RIGHTS[right].term?.hasYearlyFees ?? false;
}

export const DATE_FIELDS = ['filedOn', 'registeredOn', 'expiresOn', 'paidUntil'] as const;
export type DateField = (typeof DATE_FIELDS)[number];
export type RegisterDates = Partial<Record<DateField, Day | null>>;
export type DateFault = [DateField | ProgressDate, Words];

export const PROGRESS_DATES = ['noticeOn', 'hearingOn', 'dueOn'] as const;
type ProgressDate = (typeof PROGRESS_DATES)[number];

/** Where an application stands, as someone entered it. */
export interface Progress extends Record<ProgressDate, Day | null> {
  status: RegisterStatus;
  /** What is due on `dueOn`. */
  nextAction: string | null;
}

type Dated = RegisterDates &
  Partial<Record<ProgressDate, Day | null>> & { type: Right; status?: RegisterStatus | null };

/** The first date that cannot be true beside the others, and why. */
export function dateFault(dates: Dated): DateFault | null {
  const { type, filedOn, registeredOn, expiresOn } = dates;
  const tooEarly = PROGRESS_DATES.find((field) => filedOn && (dates[field] ?? filedOn) < filedOn);
  if (tooEarly) return [tooEarly, phrase('tracking.beforeFiling')];
  if (registeredOn && filedOn && filedOn > registeredOn)
    return ['filedOn', phrase('renewals.filedAfterRegistration')];
  if (registeredOn && expiresOn && expiresOn <= registeredOn)
    return [
      'expiresOn',
      phrase('renewals.expiry.tooEarly', { start: registeredOn === filedOn ? 'filing' : 'registration' }),
    ];
  if (meaningOf(dates.status).status !== 'registered') return null;
  // What is said to be registered is taken without its expiry, which is then asked for.
  const awaitsExpiry = dates.status && !expiresOn && !hasYearlyFees(type);
  const fault = RIGHTS[type].term?.dateFault(dates) ?? null;
  return awaitsExpiry && fault?.[0] === 'expiresOn' ? null : fault;
}

function datesAgree(dates: Dated, { createError }: TestContext): true | ValidationError {
  // A date that could not be read is still as typed, and has its own message.
  const areRead = [...DATE_FIELDS, ...PROGRESS_DATES].every((field) =>
    /^(\d{4}-\d\d-\d\d)?$/.test(dates[field] ?? ''),
  );
  const fault = areRead && isRight(dates.type) && dateFault(dates);
  return fault ? createError({ path: fault[0], message: fault[1] }) : true;
}

export function awaitsHearing(status: unknown): boolean {
  return status === 'show_cause_hearing' || status === 'counter_statement_filed';
}

const isPending = (status: unknown): boolean => isWithOffice(meaningOf(status).status);
const isDecided = (status: unknown): boolean => !isPending(status);
const registrationDay = pastDay(phrase('renewals.enter.registeredOn'));

/** An application or registration that began elsewhere, as the form and each row of an import give it. */
export const registrationDetails = shape({
  type: choice(RIGHT_NAMES),
  /** Left out for a registration. */
  status: optional(choice(REGISTER_STATUS_NAMES)),
  /** The application number, until it is registered. */
  registrationNo: certificateNumber(),
  reference: optional(line(phrase('renewals.enter.reference'), 60)),
  title: optional(line(phrase('renewals.enter.title'), 300)),
  niceClass: askedWhen(
    'type',
    (type) => isRight(type) && RIGHTS[type].hasNiceClass,
    optional(wholeNumber(phrase('renewals.enter.niceClass'), 1, 45)),
  ),
  locarno: askedWhen('type', (type) => type === 'design', optional(enteredLocarnoField())),
  filedOn: optional(pastDay(phrase('renewals.enter.filedOn'))),
  registeredOn: askedWhen('status', isDecided, optional(registrationDay)).when('status', ([status], field) =>
    status ? field : registrationDay,
  ),
  expiresOn: askedWhen('status', isDecided, optional(day())),
  /** The date of the paper that the status speaks of. */
  noticeOn: askedWhen(
    'status',
    (status) => 'paper' in meaningOf(status),
    optional(pastDay(phrase('renewals.enter.noticeOn'))),
  ),
  hearingOn: askedWhen('status', awaitsHearing, optional(day())),
  dueOn: askedWhen('status', (status) => !meaningOf(status).isFinal, optional(day())),
  nextAction: optional(line(phrase('renewals.enter.nextAction'), 200)),
  paidUntil: askedWhen('type', (type) => isRight(type) && hasYearlyFees(type), optional(day())),
}).test('dates-agree', datesAgree);
export type RegistrationDetails = InferType<typeof registrationDetails>;

export interface Registration extends Record<DateField, Day | null> {
  right: Right;
  title: string;
  registrationNo: string | null;
  niceClass: number | null;
  locarno?: string | null;
  reference: string | null;
  progress: Progress;
}

/** What a registration that was added with no title is called. */
export function standInTitle({
  right,
  registrationNo,
}: Pick<Registration, 'right' | 'registrationNo'>): string {
  return `${trackName(right)} ${registrationNo}`;
}

/** Fills in what follows from the rest. */
export function completeRegistration(details: RegistrationDetails): Registration {
  const { type, registrationNo, registeredOn = null, filedOn, expiresOn } = details;
  const { noticeOn = null, hearingOn = null, dueOn = null, nextAction = null, reference = null } = details;
  const status = details.status ?? 'registered';
  const { term } = RIGHTS[type];
  const isRegistered = meaningOf(status).status === 'registered';
  // Yearly fees never move the expiry, so it and the filing date follow from each other.
  const years = isRegistered && term?.hasYearlyFees && term.years;
  return {
    right: type,
    registrationNo,
    registeredOn: registeredOn ?? ((isRegistered && term?.isRegisteredAsOfFiling && filedOn) || null),
    title: details.title ?? standInTitle({ right: type, registrationNo }),
    niceClass: details.niceClass ?? null,
    locarno: details.locarno ?? null,
    filedOn: filedOn ?? (years && expiresOn ? addYears(expiresOn, -years) : null),
    expiresOn: expiresOn ?? (years && filedOn ? addYears(filedOn, years) : null),
    paidUntil: (years && details.paidUntil) || null,
    reference,
    progress: { status, noticeOn, hearingOn, dueOn, nextAction: dueOn && nextAction },
  };
}

/** Questions an expiry that does not fit the other dates. It never stops a save. */
export interface ExpiryDoubt {
  message: Words;
  likely?: Day;
}
