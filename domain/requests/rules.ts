import type { Role } from '../accounts/roles';
import type { Folder } from '../documents/folders';
import { roleInParticulars } from '../intake/intake';
import { awaitsFiling, type MatterStatus } from '../matters/status';

export const MAX_OPEN_REQUESTS = 20;

/** What the office issues, and the expert passes on. */
export const ISSUED_PAPERS = ['receipt', 'certificate'] as const;
export type IssuedPaper = (typeof ISSUED_PAPERS)[number];

export const ISSUED: Record<IssuedPaper, { label: string; folder: Folder }> = {
  receipt: { label: 'Filing receipt', folder: 'applications' },
  certificate: { label: 'Certificate', folder: 'certificates' },
};

/** The timeline entry under this title is the record that a paper was passed on. */
export function deliveryTitle(issued: IssuedPaper): string {
  return `${ISSUED[issued].label} added`;
}

/** Requests hold a matter up only before it is filed. */
export function statusWithRequests(status: MatterStatus, anyOpen: boolean): MatterStatus {
  if (status !== 'in_review' && status !== 'info_needed') return status;
  return anyOpen ? 'info_needed' : 'in_review';
}

export function takesDocuments(status: MatterStatus): boolean {
  return status !== 'abandoned';
}

export function takesIssuedPapers(status: MatterStatus): boolean {
  return takesDocuments(status) && !awaitsFiling(status);
}

/** Each side takes back only its own. The client's stay once in the filing, the expert's while it relies on them. */
export function mayDetach(
  role: Role,
  { intake }: { intake: unknown },
  document: { id: string; fromExpert: boolean; inFiling: boolean; answers: unknown[] },
): boolean {
  if (roleInParticulars(intake, document.id) || document.answers.length > 0) return false;
  return role === 'expert' ? document.fromExpert : !document.fromExpert && !document.inFiling;
}
