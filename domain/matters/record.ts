import { conflict, invalidFields } from '../contract/refusal';
import { dayInIndia, formatDay, type Instant } from '../india/dates';
import type { MatterNature } from './status';
import { firstExpiry, followFilingDate } from './term';
import { type RecordField, recordLabels } from './wording';

/** The numbers and dates that the office gave a matter. */
export type OfficeRecord = Record<RecordField, string | null>;

type RecordedMatter = MatterNature & Omit<OfficeRecord, 'filedOn'> & { filedAt: Instant | null };

const CORRECTABLE = ['applicationNo', 'filedOn', 'registrationNo', 'registeredOn'] as const;
const FIELDS = [...CORRECTABLE, 'expiresOn'] as const;

export function recordOf(matter: RecordedMatter): OfficeRecord {
  const { applicationNo, filedAt, registrationNo, registeredOn, expiresOn } = matter;
  return { applicationNo, filedOn: filedAt && dayInIndia(filedAt), registrationNo, registeredOn, expiresOn };
}

function show(field: RecordField, value: string | null): string | null {
  return value && field.endsWith('On') ? formatDay(value) : value;
}

export function describeRecord(matter: RecordedMatter): { label: string; value: string }[] {
  const record = recordOf(matter);
  return FIELDS.flatMap((field) => {
    const value = show(field, record[field]);
    return value ? [{ label: recordLabels(matter)[field], value }] : [];
  });
}

/** One line for each value that differs. */
export function describeCorrection(matter: RecordedMatter, corrected: OfficeRecord): string[] {
  const record = recordOf(matter);
  return FIELDS.filter((field) => record[field] !== corrected[field]).map(
    (field) =>
      `${recordLabels(matter)[field]}: ${show(field, corrected[field])} (was ${show(field, record[field])})`,
  );
}

/** The record with the given values put right, and the expiry counted again. */
export function correctRecord(
  matter: RecordedMatter & { parentId: string | null },
  given: Partial<Pick<OfficeRecord, (typeof CORRECTABLE)[number]>>,
): OfficeRecord {
  const former = recordOf(matter);
  const record = { ...former };
  for (const field of CORRECTABLE) {
    if (given[field] && !former[field]) throw invalidFields({ [field]: 'This has not been recorded yet' });
    record[field] = given[field] ?? former[field];
  }
  if (describeCorrection(matter, record).length === 0) {
    throw conflict('nothing_changed', 'Change a number or a date first');
  }
  const { filedOn, registeredOn, expiresOn } = record;
  if (!filedOn || !former.filedOn) return record;
  if (registeredOn && registeredOn < filedOn) {
    const field = filedOn === former.filedOn ? 'registeredOn' : 'filedOn';
    throw invalidFields({ [field]: 'The filing date cannot be after the date on the certificate' });
  }
  const runsFromOwnFiling = !matter.parentId && firstExpiry(matter, filedOn) !== null;
  return expiresOn && runsFromOwnFiling
    ? { ...record, expiresOn: followFilingDate(expiresOn, former.filedOn, filedOn) }
    : record;
}
