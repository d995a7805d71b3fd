import type { ServiceType } from '../catalogue/kinds';
import type { Right } from '../rights/names';
import { phrase, type Phrase, say, word } from '../wording/phrase';
import { worded } from '../wording/worded';
import { isNotice, type MatterKind, type MatterNature, type MatterState } from './status';

/** An application has its right's steps and words. Each other proceeding has its own, whatever the right. */
export type Track = Right | Exclude<MatterKind, 'application'>;

export function trackOf({ right, kind }: MatterNature): Track {
  return kind === 'application' ? right : kind;
}

export function trackName(track: Track | ServiceType): string {
  return say(`${track}.name`);
}

export function statusPhrase(matter: MatterState): Phrase {
  const { status } = matter;
  if (matter.isContinued && status === 'filed') return phrase('track.status.continued');
  if (isNotice(matter.kind) && (status === 'filed' || status === 'abandoned'))
    return phrase(`notice.status.${status}`);
  return status === 'objected' || status === 'registered' || status === 'refused'
    ? phrase(`${trackOf(matter)}.status.${status}`)
    : phrase(`track.status.${status}`);
}

export function statusName(matter: MatterState): string {
  return word(statusPhrase(matter));
}

type ClassedNature = MatterNature & { isLogo?: boolean; niceClass: number | null; isProvisional?: boolean };

/** Such as "Trademark · Class 30". */
export function naturePhrase(matter: ClassedNature): Phrase {
  const name = matter.isLogo ? phrase('brands.logoMark') : phrase(`${trackOf(matter)}.name`);
  if (matter.isProvisional) return phrase('matters.provisional', { name });
  return matter.niceClass ? phrase('matters.inClass', { name, niceClass: matter.niceClass }) : name;
}

export function describeNature(matter: ClassedNature): string {
  return word(naturePhrase(matter));
}

export type RecordField = 'applicationNo' | 'filedOn' | 'registrationNo' | 'registeredOn' | 'expiresOn';

/** What the office calls each of a matter's numbers and dates. */
export function recordPhrases(matter: MatterNature): Record<RecordField, Phrase> {
  return {
    applicationNo: phrase(`${trackOf(matter)}.applicationNo`),
    filedOn: phrase('matters.field.filedOn'),
    registrationNo: phrase(`${matter.right}.registrationNo`),
    registeredOn: phrase(`${matter.right}.registeredOn`),
    expiresOn: phrase('matters.field.expiresOn'),
  };
}

export function recordLabels(matter: MatterNature): Record<RecordField, string> {
  return worded(recordPhrases(matter));
}
