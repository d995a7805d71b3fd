import type { Intake } from '../intake/intake';
import { type ApplicantType, ownerOf } from '../intake/owner';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { RIGHTS } from '../rights/rights';
import type { OppositionIntake } from '../watch/opposition';

/** The particulars of a proceeding for which the firm collects papers. */
export type PapersIntake = Intake | OppositionIntake;

export function papersIntakeOf(matter: MatterWithIntake): PapersIntake | undefined {
  return intakeOf(matter, 'application') ?? intakeOf(matter, 'opposition');
}

/** The papers that a filing can need. */
export type Paper =
  | 'authorisation'
  | 'affidavit'
  | 'proof_of_use'
  | 'startup_certificate'
  | 'udyam_certificate'
  | 'institution_proof'
  | 'no_objection'
  | 'proof_of_right'
  | 'priority_certificate';

/** These speak of the owners and not of one mark, so one copy can serve all their applications. */
const OWNERS_PAPERS: readonly Paper[] = ['authorisation', 'startup_certificate', 'udyam_certificate'];

export function isShared(intake: PapersIntake, paper: Paper): boolean {
  return (
    Boolean('type' in intake && RIGHTS[intake.type].application.sharesPapers) && OWNERS_PAPERS.includes(paper)
  );
}

/** Mohar fills these in, to be signed and scanned. */
const PAPERS_TO_SIGN = ['authorisation', 'affidavit', 'no_objection'] as const;
export type PaperToSign = (typeof PAPERS_TO_SIGN)[number];

export const PRINTOUT_NAMES = {
  authorisation: 'Authorisation.pdf',
  affidavit: 'Affidavit of use.pdf',
  no_objection: 'No-objection letter.pdf',
  representation: 'Representation sheets.pdf',
  filing_sheet: 'Filing sheet.pdf',
} as const;
export type Printout = keyof typeof PRINTOUT_NAMES;

export function isPaperToSign(paper: string): paper is PaperToSign {
  return PAPERS_TO_SIGN.some((each) => each === paper);
}

const FEE_PROOFS: Partial<Record<ApplicantType, Paper>> = {
  startup: 'startup_certificate',
  small_enterprise: 'udyam_certificate',
  educational_institution: 'institution_proof',
};

function papersNeededBy(intake: PapersIntake): Paper[] {
  if (!('type' in intake)) return ['authorisation'];
  const { applicantType, jointOwners } = ownerOf(intake);
  const further = [
    ...RIGHTS[intake.type].application.papers(intake),
    applicantType && !jointOwners?.length && FEE_PROOFS[applicantType],
  ];
  return ['authorisation', ...further.flatMap((paper) => paper || [])];
}

export interface PaperRequest {
  paper: string;
  isAnswered: boolean;
  /** A signed authorisation that no longer counts, since the matter has a new expert. */
  namesFormerExpert: boolean;
}

export type PaperProgress = 'not_requested' | 'requested' | 'received' | 'outdated';

/** `requests` leaves out cancelled ones, so a cancelled paper can be asked for again. */
export function progressOfPapers(
  intake: PapersIntake,
  requests: PaperRequest[],
): { paper: Paper; progress: PaperProgress }[] {
  return papersNeededBy(intake).map((paper) => {
    const asked = requests.filter((request) => request.paper === paper);
    if (asked.length === 0) return { paper, progress: 'not_requested' };
    if (asked.every((request) => request.namesFormerExpert)) return { paper, progress: 'outdated' };
    return { paper, progress: asked.every(({ isAnswered }) => isAnswered) ? 'received' : 'requested' };
  });
}

export function unrequestedPapers(intake: PapersIntake, requests: PaperRequest[]): Paper[] {
  return papersNeededBy(intake).filter(
    (paper) => !requests.some((request) => request.paper === paper && !request.namesFormerExpert),
  );
}
