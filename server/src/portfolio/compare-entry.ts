import { isWithOffice } from '@mohar/domain/matters/status';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { describeEdits, registrationOf } from '@mohar/domain/renewals/particulars';
import { dateFault, type Progress, type Registration } from '@mohar/domain/renewals/registration';
import type { Side } from '@mohar/domain/access/permissions';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase, type Words } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import { whyNotCorrectable } from '../renewals/may-correct';

export interface Difference {
  /** The matter's details, with the file's in place of those that it gives. */
  updated: Registration;
  /** Both versions of each detail that differs. */
  description: Phrase;
  /** Why the file's cannot be taken. */
  obstacle?: Words;
}

/** An empty cell, or a bare "Pending", takes nothing away. Nor does a status that Mohar has already recorded. */
function mergeProgress(matter: Matter, former: Progress, given: Progress): Progress {
  const isRecorded =
    matter.status !== meaningOf(former.status).status && matter.status === meaningOf(given.status).status;
  if (
    isRecorded ||
    (given.status === 'pending' && isWithOffice(matter.status) && former.status !== 'pending')
  )
    return former;
  const { paper } = meaningOf(given.status);
  const isSameStage = paper ? paper === meaningOf(former.status).paper : given.status === former.status;
  if (!isSameStage) return given;
  const { dueOn, nextAction } = given.dueOn ? given : former;
  return {
    ...given,
    noticeOn: given.noticeOn ?? former.noticeOn,
    hearingOn: given.hearingOn ?? former.hearingOn,
    dueOn,
    nextAction,
  };
}

/** Nothing, unless the file disagrees with what Mohar holds. */
export function compareEntry(
  matter: Matter,
  given: Registration,
  ordered: Matter[],
  side: Side,
): Difference | null {
  const former = registrationOf(matter);
  // In a file with no registration date, the filing date stands in for it.
  const isStandIn = given.registeredOn === given.filedOn && former.registeredOn !== former.filedOn;
  const updated = {
    ...former,
    filedOn: given.filedOn ?? former.filedOn,
    registeredOn: (isStandIn ? former.registeredOn : null) ?? given.registeredOn ?? former.registeredOn,
    expiresOn: given.expiresOn ?? former.expiresOn,
    paidUntil: given.paidUntil ?? former.paidUntil,
    locarno: matter.orderId ? former.locarno : (given.locarno ?? former.locarno),
    reference: matter.orderId ? former.reference : (given.reference ?? former.reference),
    progress: mergeProgress(matter, former.progress, given.progress),
  };
  const edits = describeEdits(former, updated);
  if (edits.length === 0) return null;
  const goesBack = matter.status === 'registered' && isWithOffice(meaningOf(updated.progress.status).status);
  return {
    updated,
    // A matter filed through Mohar had no status entered, so there is none to compare.
    description:
      matter.orderId && matter.status !== 'registered' ? phrase('portfolio.filedHere') : lines(...edits),
    obstacle:
      whyNotCorrectable(
        matter,
        ordered.filter(({ parentId }) => parentId === matter.id),
        updated,
        side,
      )?.phrased.message ??
      (goesBack
        ? phrase('portfolio.goesBack')
        : dateFault({ ...updated, ...updated.progress, type: updated.right })?.[1]),
  };
}
