import { type ApplicantType, ownerOf } from '../intake/owner';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { isNotice } from '../matters/status';
import { RIGHTS } from '../rights/rights';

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

/** These speak of each mark by name, so one copy serves only the marks in use that were ordered together. */
export const USE_PAPERS: readonly Paper[] = ['affidavit', 'proof_of_use'];

export function isShared(matter: MatterWithIntake, paper: Paper): boolean {
  const intake = intakeOf(matter, 'application');
  return (
    Boolean(intake && RIGHTS[intake.type].application.sharesPapers) &&
    [...OWNERS_PAPERS, ...USE_PAPERS].includes(paper)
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

export function papersNeededBy(matter: MatterWithIntake): Paper[] {
  const intake = intakeOf(matter, 'application');
  if (!intake) return matter.kind === 'application' || isNotice(matter.kind) ? [] : ['authorisation'];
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
  matter: MatterWithIntake,
  requests: PaperRequest[],
): { paper: Paper; progress: PaperProgress }[] {
  return papersNeededBy(matter).map((paper) => {
    const asked = requests.filter((request) => request.paper === paper);
    if (asked.length === 0) return { paper, progress: 'not_requested' };
    if (asked.every((request) => request.namesFormerExpert)) return { paper, progress: 'outdated' };
    return { paper, progress: asked.every(({ isAnswered }) => isAnswered) ? 'received' : 'requested' };
  });
}

export function unrequestedPapers(matter: MatterWithIntake, requests: PaperRequest[]): Paper[] {
  return papersNeededBy(matter).filter(
    (paper) => !requests.some((request) => request.paper === paper && !request.namesFormerExpert),
  );
}
