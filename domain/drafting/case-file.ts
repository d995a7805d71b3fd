import type { Objection } from '../docket/objections';
import type { CitedMark } from '../docket/step-details';
import type { Day } from '../india/dates';
import type { KnownOwner } from '../intake/owner';
import type { PatentIntake } from '../intake/patent';
import type { MatterNature } from '../matters/status';
import type { Filing } from '../paperwork/filing';
import type { ChangeIntake } from '../renewals/changes';
import type { OppositionIntake } from '../watch/opposition';
import type { Disclosure } from './disclosure';
import type { Claim } from '../copies/claims';
import type { NoticeIntake } from '../copies/notice';
import type { CopyrightIntake } from '../intake/copyright';

export interface Hearing {
  fixedFor: Day | null;
  adjournments: number;
}

export interface Coexisting {
  part: string;
  number: string;
  mark: string;
  proprietor: string;
}

export interface CopyFile extends NoticeIntake {
  claim: Claim | null;
  /** `entered` is in force only on its owner's word. */
  registration: 'in_force' | 'entered' | null;
  /** The owner in whose name the right was applied for, when the notice goes in another. */
  otherOwner?: string;
  work?: CopyrightIntake;
  evidence: { name: string; sha256: string; receivedAt: Date }[];
}

/** All that a matter knows which a paper may state. What it does not know is absent, and becomes a gap. */
export interface CaseFile extends Pick<MatterNature, 'right' | 'kind'> {
  today: Day;
  firmName: string;
  agent: Filing['agent'];
  /** The Registry's office that has the application in question, when the Journal has named it. */
  office?: string;
  /** The client's own mark, also where the client is the opponent. */
  mark: {
    text: string;
    /** For a mark that is not in English. */
    transliteration?: string | null;
    translation?: string | null;
    isLogo: boolean;
    number?: string | null;
    niceClass?: number | null;
    locarno?: string | null;
    goods?: string | null;
    filedOn?: Day | null;
    expiresOn?: Day | null;
    /** Absent once it is lost or has expired. */
    standing?: 'registered' | 'pending';
    isProposed: boolean;
    firstUsedOn?: Day | null;
  };
  owner: KnownOwner | null;
  report?: { sentOn: Day | null; grounds: Objection[]; cited: CitedMark[]; coexisting: Coexisting[] };
  /** Those against the client's mark. A paper answers the first. */
  oppositions: {
    id: string;
    name: string;
    opponent?: string | null;
    number?: string | null;
    hearing?: Hearing;
  }[];
  /** The application that the client opposes. */
  rival?: OppositionIntake & { goods?: string; oppositionNo: string | null; hasFiledEvidence: boolean };
  hearing?: Hearing;
  invention?: { intake: PatentIntake; answers: Disclosure };
  change?: ChangeIntake;
  /** On a notice. `mark` is then the mark, work or design that was copied. */
  copy?: CopyFile;
  /** What each exhibit is, in the order of the bound PDF. */
  exhibits: string[];
}

export function isDisputed({ rival, oppositions }: CaseFile): boolean {
  return Boolean(rival) || oppositions.length > 0;
}
