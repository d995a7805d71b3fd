import type { Step } from '../docket/steps';
import { matterLink, NOTICE_KINDS } from '../matters/status';
import { phrase, type Phrase, word } from '../wording/phrase';

/** The papers of which Mohar writes a first draft. */
export const FRAMED = [
  'examination_reply',
  'notice_of_opposition',
  'counter_statement',
  'evidence_affidavit',
  'reliance_letter',
  'adjournment_request',
  'assignment_deed',
  'specification',
  ...NOTICE_KINDS,
] as const;
export type Framed = (typeof FRAMED)[number];

/** A paper that the firm writes for a matter, in numbered versions. */
export const MANUSCRIPTS = [...FRAMED, 'other_paper'] as const;
export type Manuscript = (typeof MANUSCRIPTS)[number];

/** `overtaken` was still unanswered when the paper was filed or the matter closed. */
export const VERSION_STATUSES = [
  'unsent',
  'pending',
  'approved',
  'change_asked',
  'replaced',
  'withdrawn',
  'overtaken',
] as const;
export type VersionStatus = (typeof VERSION_STATUSES)[number];

export const MAX_VERSIONS = 100;
export const MAX_VERSION_LETTERS = 500_000;

/** Each opposition to the client's mark needs its own. */
export const PER_OPPOSITION: Manuscript[] = [
  'counter_statement',
  'evidence_affidavit',
  'reliance_letter',
  'adjournment_request',
];

const EVIDENCE: Step[] = ['opponent_evidence', 'applicant_evidence', 'reply_evidence'];

/** The steps which show that a paper has gone to the office. */
export const FILED_AS: Partial<Record<Manuscript, Step[]>> = {
  examination_reply: ['reply_filed'],
  counter_statement: ['counter_statement_filed'],
  evidence_affidavit: EVIDENCE,
  reliance_letter: EVIDENCE,
  adjournment_request: ['hearing_adjourned', 'hearing_held'],
};

export function nameManuscript(manuscript: Manuscript): Phrase {
  return phrase(`drafting.paper.${manuscript}`);
}

export function nameVersion({ manuscript, number }: { manuscript: Manuscript; number: number }): Phrase {
  return phrase('drafting.version', { paper: nameManuscript(manuscript), number });
}

export function versionLink(matterId: string, versionId: string): string {
  return `${matterLink(matterId)}/versions/${versionId}`;
}

export function firstDraftName(frame: Framed, title: string): string {
  return `${word(nameManuscript(frame))}, ${title}.docx`;
}
