import { claimOf, isInForce } from '@mohar/domain/copies/claims';
import type { NoticeIntake } from '@mohar/domain/copies/notice';
import type { CopyFile } from '@mohar/domain/drafting/case-file';
import { dayInIndia } from '@mohar/domain/india/dates';
import { isSamePerson } from '@mohar/domain/india/names';
import { nameOwners, ownersOf } from '@mohar/domain/intake/owner';
import { intakeOf, ownerOnRecord } from '@mohar/domain/matters/intake-of';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';
import { findAnnexures } from './annexures';

/** The claim follows the right as it stands today, and not as it stood when the notice was ordered. */
export async function readCopy(
  work: Work,
  matter: Matter,
  notice: NoticeIntake,
  copied?: Matter,
): Promise<CopyFile> {
  const today = dayInIndia(work.now);
  const applied = copied && intakeOf(copied, 'application');
  const recorded = copied && ownerOnRecord(copied);
  const owners = recorded && nameOwners(ownersOf(recorded));
  const source = copied?.isTracked ? 'entered' : 'in_force';
  return {
    ...notice,
    // The one that the owner named may have been removed, and a namesake found in its place.
    matterId: copied?.id === notice.matterId ? notice.matterId : null,
    claim: claimOf(notice.right, copied, today),
    registration: isInForce(copied, today) ? source : null,
    otherOwner: owners && !isSamePerson(owners, notice.ownerName) ? owners : undefined,
    work: applied?.type === 'copyright' ? applied : undefined,
    evidence: await findAnnexures(work, matter),
  };
}
