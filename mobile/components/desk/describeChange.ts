import { formatDay, formatInstant } from '@mohar/domain/india/dates';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { formatRupees } from './kit';
import type { RowOf } from './requests';
import { inWords } from './words';

type Entry = RowOf<typeof operationsApi.actions>;

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const LONGEST_VALUE = 120;
const UNHELPFUL_FIELDS = [
  'id',
  'refund',
  'createdAt',
  'askAt',
  'access',
  'hasPassword',
  'link',
  'sha256',
  'utrs',
  'hasBegun',
  'activeMatters',
  'announcedAt',
  'readingMinutes',
  'termsToAccept',
];
/** Stored names that the desk's forms and tables call something else. */
const FIELD_LABELS = new Map(
  Object.entries({
    active: 'On sale',
    attempts: 'Tries',
    audience: 'Whom it is for',
    bodyHtml: 'Article',
    covers: 'Later steps that it pays for',
    credentialNo: 'Enrolment or agent number',
    email: 'E-mail address',
    endsOn: 'Last day',
    exclusions: 'Leaves out',
    feeBand: 'Patent years',
    feeTier: 'Applicants',
    grants: 'What it buys',
    hold: 'Money',
    inclusions: 'Includes',
    isQuiet: 'Without a notification',
    person: 'Covered by',
    phone: 'Mobile number',
    publishedAt: 'Published',
    refundedAt: 'Refunded in full',
    refundReason: 'Reason',
    serviceType: 'Service',
    startsOn: 'First day',
    variant: 'Kind',
  }),
);
const VALUE_WORDS = new Map(
  Object.entries({
    applied: 'paid an order',
    awaited: 'not reported',
    kept: 'set aside',
    mail: 'e-mail',
    reported: 'to confirm',
    sms: 'SMS',
  }),
);

/** A stamp value is logged under its state's name. */
function isStampValue(field: string): boolean {
  return /^[A-Z]/.test(field);
}

function labelOf(field: string): string {
  if (isStampValue(field)) return `Stamp in ${field}`;
  return (
    FIELD_LABELS.get(field) ??
    field
      .replace(/(Inr|Id)$/, '')
      .split('.')
      .map(inWords)
      .join(', ')
  );
}

/** The API's summary, up to where it turns to the API's own terms. */
export function describeAction({ action }: Entry): string {
  return action.split(/[.:,]| or,| in paise/)[0] ?? action;
}

/** The records that the request was about. */
export function describeSubject({ path, names }: Entry): string {
  return path
    .split('/')
    .flatMap((part) => names[part] ?? [])
    .join(', ');
}

function describeValue(field: string, value: unknown, names: Entry['names']): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number')
    return field.endsWith('Inr') || isStampValue(field) ? formatRupees(value) : String(value);
  if (typeof value === 'object')
    return [...new Set(Object.entries(value).map(([key, inner]) => describeValue(key, inner, names)))]
      .filter(Boolean)
      .join(', ');
  const text = field.endsWith('Html')
    ? String(value)
        .replace(/<[^>]*>/g, ' ')
        .trim()
    : String(value);
  if (UUID.test(text)) return names[text] ?? '';
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDay(text);
  if (field.endsWith('At')) return formatInstant(text);
  if (field === 'phone') return formatMobileNumber(text);
  if (/^[a-z_]+$/.test(text)) return VALUE_WORDS.get(text) ?? text.replaceAll('_', ' ');
  return text.length > LONGEST_VALUE ? `${text.slice(0, LONGEST_VALUE)}…` : text;
}

/** A line for each field that changed, with names for ids and rupees for paise. */
export function describeChange({ before, after, names }: Entry): string[] {
  const [was, now]: Record<string, unknown>[] = [{ ...before }, { ...after }];
  return Object.keys(after ?? before ?? {})
    .filter((field) => !UNHELPFUL_FIELDS.includes(field))
    .flatMap((field) => {
      const [from, to] = [was?.[field], now?.[field]].map((value) => describeValue(field, value, names));
      const label = labelOf(field);
      if (!from && !to) return [];
      if (!after) return `${label}: ${from}`;
      return from ? `${label}: ${to || 'none'} (was ${from})` : `${label}: ${to}`;
    });
}
