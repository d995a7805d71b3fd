import type { Intake } from '../intake/intake';
import type { ApplicantType } from '../intake/owner';

/** The papers that a filing can need. `note` tells the applicant what to do. */
export const PAPERS = {
  authorisation: {
    label: 'Signed authorisation',
    note: "It lets your expert act for you. Print page 1 on your state's stamp paper, or attach an e-stamp. Sign and upload every page.",
  },
  affidavit: {
    label: 'Affidavit of use',
    note: 'It backs your date of first use. Print page 1 on stamp paper, or attach an e-stamp. Sign before a notary and upload every page.',
  },
  proof_of_use: {
    label: 'Proof of first use',
    note: 'A dated invoice, label or advertisement that shows the mark. The earliest one is best.',
  },
  startup_certificate: {
    label: 'DPIIT startup certificate',
    note: 'The office charges the full fee without it.',
  },
  udyam_certificate: {
    label: 'Udyam certificate',
    note: 'The office charges the full fee without it.',
  },
  institution_proof: {
    label: "Proof of the institution's recognition",
    note: 'The office charges the full fee without it.',
  },
  no_objection: {
    label: "Author's no-objection letter",
    note: 'Ask the author to sign it, then upload a scan.',
  },
  proof_of_right: {
    label: "Inventors' assignment",
    note: 'The signed deed or employment agreement by which the inventors gave the owner the right to apply.',
  },
} as const;
export type Paper = keyof typeof PAPERS;

/** Mohar fills these in, to be signed and scanned. */
const PAPERS_TO_SIGN = ['authorisation', 'affidavit', 'no_objection'] as const;
export type PaperToSign = (typeof PAPERS_TO_SIGN)[number];

export const PRINTOUT_NAMES = {
  authorisation: 'Authorisation.pdf',
  affidavit: 'Affidavit of use.pdf',
  no_objection: 'No-objection letter.pdf',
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

function furtherPapers(intake: Intake): (Paper | false | undefined)[] {
  switch (intake.type) {
    case 'trademark': {
      const claimsUse = intake.use === 'in_use';
      return [claimsUse && 'affidavit', claimsUse && 'proof_of_use', FEE_PROOFS[intake.applicantType]];
    }
    case 'copyright':
      return [!intake.authorIsApplicant && 'no_objection'];
    case 'patent': {
      const owner = intake.ownerName.toLowerCase();
      const hasOtherInventors = intake.inventors.some(({ name }) => name.toLowerCase() !== owner);
      return [hasOtherInventors && 'proof_of_right', FEE_PROOFS[intake.applicantType]];
    }
  }
}

function papersNeededBy(intake: Intake): Paper[] {
  return ['authorisation', ...furtherPapers(intake).flatMap((paper) => paper || [])];
}

export interface PaperRequest {
  paper: string;
  isAnswered: boolean;
}

export type PaperProgress = 'not_requested' | 'requested' | 'received';

export const PAPER_PROGRESS_LABELS: Record<PaperProgress, string> = {
  not_requested: 'Not requested',
  requested: 'Requested',
  received: 'Received',
};

/** `requests` leaves out cancelled ones, so a cancelled paper can be asked for again. */
export function progressOfPapers(
  intake: Intake,
  requests: PaperRequest[],
): { paper: Paper; progress: PaperProgress }[] {
  return papersNeededBy(intake).map((paper) => {
    const asked = requests.filter((request) => request.paper === paper);
    if (asked.length === 0) return { paper, progress: 'not_requested' };
    return { paper, progress: asked.every(({ isAnswered }) => isAnswered) ? 'received' : 'requested' };
  });
}

export function unrequestedPapers(intake: Intake, requests: PaperRequest[]): Paper[] {
  return papersNeededBy(intake).filter((paper) => !requests.some((request) => request.paper === paper));
}
