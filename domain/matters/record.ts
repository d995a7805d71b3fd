import { conflict, invalidFields } from '../contract/refusal';
import { dayInIndia, type Instant } from '../india/dates';
import { termStartOf } from '../intake/priority';
import { RIGHTS } from '../rights/rights';
import { typed } from '../wording/compose';
import { phrase, word, type Phrase } from '../wording/phrase';
import type { MatterNature } from './status';
import { firstExpiry, followFilingDate } from './term';
import { type RecordField, recordLabels, recordPhrases } from './wording';

/** The numbers and dates that the office gave a matter. */
export type OfficeRecord = Record<RecordField, string | null>;

type RecordedMatter = MatterNature & Omit<OfficeRecord, 'filedOn'> & { filedAt: Instant | null };

const CORRECTABLE = ['applicationNo', 'filedOn', 'registrationNo', 'registeredOn'] as const;
const FIELDS = [...CORRECTABLE, 'expiresOn'] as const;

export function recordOf(matter: RecordedMatter): OfficeRecord {
  const { applicationNo, filedAt, registrationNo, registeredOn, expiresOn } = matter;
  return { applicationNo, filedOn: filedAt && dayInIndia(filedAt), registrationNo, registeredOn, expiresOn };
}

/** A value of a record's field, as it is shown. */
export function showValue(field: string, value: string | number | null): Phrase {
  if (value === null) return phrase('matters.notSet');
  return /(On|Until)$/.test(field) ? phrase('common.day', { day: String(value) }) : typed(String(value));
}

export function describeRecord(matter: RecordedMatter): { label: string; value: string }[] {
  const record = recordOf(matter);
  return FIELDS.filter((field) => record[field]).map((field) => ({
    label: recordLabels(matter)[field],
    value: word(showValue(field, record[field])),
  }));
}

/** One line for each value that differs. */
export function describeCorrection(matter: RecordedMatter, corrected: OfficeRecord): Phrase[] {
  const record = recordOf(matter);
  return FIELDS.filter((field) => record[field] !== corrected[field]).map((field) =>
    phrase('matters.changed', {
      label: recordPhrases(matter)[field],
      to: showValue(field, corrected[field]),
      from: showValue(field, record[field]),
    }),
  );
}

/** The record with the given values put right, and the expiry counted again. */
export function correctRecord(
  matter: RecordedMatter & { parentId: string | null; intake?: object },
  given: Partial<Pick<OfficeRecord, (typeof CORRECTABLE)[number]>>,
): OfficeRecord {
  const former = recordOf(matter);
  const record = { ...former };
  for (const field of CORRECTABLE) {
    if (given[field] && !former[field]) throw invalidFields({ [field]: phrase('matters.notRecordedYet') });
    record[field] = given[field] ?? former[field];
  }
  if (RIGHTS[matter.right].keepsApplicationNumber && former.applicationNo === former.registrationNo) {
    if (record.registrationNo === former.registrationNo) record.registrationNo = record.applicationNo;
    if (record.applicationNo === former.applicationNo) record.applicationNo = record.registrationNo;
  }
  if (describeCorrection(matter, record).length === 0) {
    throw conflict('nothing_changed', phrase('matters.nothingCorrected'));
  }
  const { filedOn, registeredOn, expiresOn } = record;
  if (!filedOn || !former.filedOn) return record;
  if (registeredOn && registeredOn < filedOn) {
    const field = filedOn === former.filedOn ? 'registeredOn' : 'filedOn';
    throw invalidFields({ [field]: phrase('matters.filedAfterCertificate') });
  }
  const runsFromOwnFiling = !matter.parentId && firstExpiry(matter, filedOn) !== null;
  return expiresOn && runsFromOwnFiling
    ? {
        ...record,
        expiresOn: followFilingDate(
          expiresOn,
          termStartOf(matter.intake, former.filedOn),
          termStartOf(matter.intake, filedOn),
        ),
      }
    : record;
}
