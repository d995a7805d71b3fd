import { isStaff } from '../access/permissions';
import type { Role } from '../accounts/roles';
import type { Folder } from '../documents/folders';
import { roleInParticulars } from '../intake/intake';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { awaitsFiling, type MatterState, type MatterStatus } from '../matters/status';
import { phrase, type Phrase } from '../wording/phrase';

export const MAX_OPEN_REQUESTS = 20;

/** What the office issues, and the expert passes on. */
export const ISSUED_PAPERS = ['receipt', 'certificate'] as const;
export type IssuedPaper = (typeof ISSUED_PAPERS)[number];

export const ISSUED: Record<IssuedPaper, { label: Phrase; folder: Folder }> = {
  receipt: { label: phrase('requests.issued.receipt'), folder: 'applications' },
  certificate: { label: phrase('requests.issued.certificate'), folder: 'certificates' },
};

/** Requests hold a matter up only before it is filed. */
export function statusWithRequests(status: MatterStatus, anyOpen: boolean): MatterStatus {
  if (status !== 'in_review' && status !== 'info_needed') return status;
  return anyOpen ? 'info_needed' : 'in_review';
}

export function takesIssuedPapers({ status, isClosed }: MatterState): boolean {
  return !isClosed && !awaitsFiling(status);
}

/** Each side takes back only its own. The client's stay once in the filing, the expert's while it relies on them. */
export function mayDetach(
  role: Role,
  matter: MatterWithIntake,
  document: { id: string; fromExpert: boolean; inFiling: boolean; answers: unknown[] },
): boolean {
  if (roleInParticulars(intakeOf(matter, 'application'), document.id) || document.answers.length > 0)
    return false;
  return isStaff({ role }) ? document.fromExpert : !document.fromExpert && !document.inFiling;
}
