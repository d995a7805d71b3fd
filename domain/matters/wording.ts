import { SERVICE_LABELS } from '../catalogue/wording';
import type { MatterNature, MatterState, MatterStatus } from './status';

/** Each track has its own steps and words. */
export type Track = 'trademark' | 'copyright' | 'patent' | 'opposition' | 'renewal' | 'maintenance';

export function trackOf({ type, kind }: MatterNature): Track {
  return kind === 'application' ? type : kind;
}

export const TRACK_NAMES: Record<Track, string> = {
  ...SERVICE_LABELS,
  opposition: 'Opposition',
  maintenance: 'Change of record',
};

/** For a list of mixed matters. One matter's status is named by `statusName`. */
export const STATUS_NAMES: Record<MatterStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  in_review: 'In review',
  info_needed: 'Info needed',
  filed: 'Filed',
  objected: 'Objected',
  hearing: 'Hearing',
  registered: 'Registered',
  refused: 'Refused',
  abandoned: 'Abandoned',
};

const OWN_STATUS_NAMES: Partial<Record<Track, Partial<Record<MatterStatus, string>>>> = {
  patent: { registered: 'Granted' },
  opposition: { objected: 'Contested', registered: 'Upheld', refused: 'Dismissed' },
  renewal: { objected: 'Queried', registered: 'Renewed' },
  maintenance: { objected: 'Queried', registered: 'Recorded' },
};

export function statusName(matter: MatterState): string {
  if (matter.isContinued && matter.status === 'filed') return 'Continued';
  return OWN_STATUS_NAMES[trackOf(matter)]?.[matter.status] ?? STATUS_NAMES[matter.status];
}

/** Such as "Trademark · Class 30". */
export function describeNature(
  matter: MatterNature & { niceClass: number | null; isProvisional?: boolean },
): string {
  const name = TRACK_NAMES[trackOf(matter)];
  if (matter.isProvisional) return `${name} · Provisional`;
  return matter.niceClass ? `${name} · Class ${matter.niceClass}` : name;
}

const FILING_NUMBER_LABELS: Record<Track, string> = {
  trademark: 'Application number',
  copyright: 'Diary number',
  patent: 'Application number',
  opposition: 'Opposition number',
  renewal: 'Receipt number',
  maintenance: 'Receipt number',
};

export type RecordField = 'applicationNo' | 'filedOn' | 'registrationNo' | 'registeredOn' | 'expiresOn';

/** What the office calls each of a matter's numbers and dates. */
export function recordLabels(matter: MatterNature): Record<RecordField, string> {
  const isPatent = matter.type === 'patent';
  return {
    applicationNo: FILING_NUMBER_LABELS[trackOf(matter)],
    filedOn: 'Filing date',
    registrationNo: isPatent ? 'Patent number' : 'Registration number',
    registeredOn: isPatent ? 'Date of grant' : 'Registration date',
    expiresOn: 'Valid until',
  };
}
