import { invalidFields } from '@mohar/domain/contract/refusal';
import { startOfDayInIndia } from '@mohar/domain/india/dates';
import { REGISTER_STATUSES } from '@mohar/domain/portfolio/register-status';
import { describeEdits, registrationOf } from '@mohar/domain/renewals/particulars';
import {
  completeRegistration,
  isRegistration,
  type Registration,
  type RegistrationDetails,
} from '@mohar/domain/renewals/registration';
import { registrationPhrase } from '@mohar/domain/renewals/wording';
import { linesIfAny } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { addRegistrations, type Holders, type OutsideRegistration } from '../matters/add-registrations';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { changeMatter, markMatterStale } from '../matters/change-matter';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterMoved } from '../matters/move-matter';
import { announce, type Hook } from '../platform/hooks';
import { readHolders } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { findKnownNumbers, lockPortfolio } from './known-numbers';
import { whyNotCorrectable } from './may-correct';
import { scheduleRenewals } from './schedule-renewals';
import { settleReminders } from './send-reminders';
import { renameThread } from '../threads/threads';

export const registrationsAdded: Hook<Matter[]> = { name: 'registrations.added' };
export const registrationCorrected: Hook<{ before: Matter; matter: Matter }> = {
  name: 'registration.corrected',
};

function columnsOf({ filedOn, registrationNo, progress, ...columns }: Registration): OutsideRegistration {
  const { status, isFinal = false } = REGISTER_STATUSES[progress.status];
  return {
    ...columns,
    ...(status === 'registered'
      ? { registrationNo }
      : { applicationNo: registrationNo, registrationNo: null }),
    status,
    isClosed: isFinal,
    entered: progress,
    filedAt: filedOn ? startOfDayInIndia(filedOn) : null,
  };
}

/** Adds applications and registrations whose numbers the caller has checked, and starts their deadlines and reminders. */
export function addToPortfolio(
  work: Work,
  registrations: (Registration & Holders)[],
  { isQuiet }: { isQuiet?: boolean } = {},
): Promise<Matter[]> {
  return inTransaction(work, async (work) => {
    const rows = registrations.map((each) => ({ ...columnsOf(each), userId: each.userId }));
    const added = await addRegistrations(work, rows);
    await announce(work, registrationsAdded, added);
    await scheduleRenewals(work, added.filter(isRegistration), {
      isQuiet: isQuiet ?? added.some(({ isTracked }) => !isTracked),
    });
    await markMatterStale(work, added, 'renewals', 'clients');
    return added;
  });
}

async function requireNewNumber(
  work: Work,
  userId: string,
  wanted: Registration,
  ownId?: string,
): Promise<void> {
  await lockPortfolio(work, userId);
  const known = (await findKnownNumbers(work, [userId], [wanted.registrationNo], { exceptId: ownId })).find(
    wanted,
  );
  if (!known) return;
  const name = registrationPhrase(known);
  const lacksClass = wanted.niceClass && !known.niceClass;
  throw invalidFields({
    registrationNo: phrase(lacksClass ? 'renewals.numberHeld.classless' : 'renewals.numberHeld', { name }),
  });
}

/** With an `expertId` the firm handles it. */
export function addRegistration(
  work: Work,
  userId: string,
  details: RegistrationDetails,
  expertId: string | null = null,
): Promise<Matter> {
  const registration = completeRegistration(details);
  return inTransaction(work, async (work) => {
    await requireNewNumber(work, userId, registration);
    const [added] = await addToPortfolio(work, [{ ...registration, userId, expertId }]);
    return added as Matter;
  });
}

export function correctRegistration(
  work: Work,
  personId: string,
  matterId: string,
  registration: Registration,
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockMatterFor(work, personId, matterId);
    const ordered = await work.db
      .selectFrom('matters')
      .selectAll()
      .where('parentId', '=', matterId)
      .execute();
    const side = (await readHolders(work, personId)).has(before.userId) ? 'client' : 'firm';
    const refusal = whyNotCorrectable(before, ordered, registration, side);
    if (refusal) throw refusal;
    await requireNewNumber(work, before.userId, registration, matterId);
    return overwriteRegistration(work, before, registration, personId);
  });
}

/** For a locked matter, with no check of who asks. What was entered never made a move, so its status is simply restated. */
export async function overwriteRegistration(
  work: Work,
  before: Matter,
  registration: Registration,
  actorId: string | null,
): Promise<Matter> {
  const { status, isClosed, ...columns } = columnsOf(registration);
  const note = linesIfAny(...describeEdits(registrationOf(before), registration));
  if (!note) return before;
  // Otherwise a corrected title would undo what has been recorded since the status was entered.
  if (registration.progress.status !== registrationOf(before).progress.status)
    await work.db.updateTable('matters').set({ status, isClosed }).where('id', '=', before.id).execute();
  const matter = await changeMatter(work, before.id, columns);
  await renameThread(work, matter.threadId, { title: matter.title });
  await markStale(work, [matter.userId, matter.expertId], 'threads', 'clients');
  await addTimelineEntry(work, matter, {
    kind: 'correction',
    title: phrase('matters.detailsCorrected'),
    note,
    actorId,
  });
  await settleReminders(work, matter);
  await announce(work, registrationCorrected, { before, matter });
  await announce(work, matterMoved, { before, matter, how: 'correction', actorId });
  return matter;
}
