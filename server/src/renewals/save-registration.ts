import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { startOfDayInIndia } from '@mohar/domain/india/dates';
import { isActive } from '@mohar/domain/matters/status';
import { describeEdits } from '@mohar/domain/renewals/particulars';
import {
  completeRegistration,
  type Registration,
  type RegistrationDetails,
} from '@mohar/domain/renewals/registration';
import { registrationName } from '@mohar/domain/renewals/wording';
import { addRegistrations, type OutsideRegistration } from '../matters/add-registrations';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { changeMatter } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { matterMoved } from '../matters/move-matter';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockRegistrationFor } from './find-registrations';
import { findKnownNumbers, lockPortfolio } from './known-numbers';
import { scheduleRenewals } from './schedule-renewals';
import { settleReminders } from './send-reminders';

function columnsOf({ filedOn, ...columns }: Registration): Omit<OutsideRegistration, 'intake'> {
  return { ...columns, filedAt: filedOn ? startOfDayInIndia(filedOn) : null };
}

/** Adds registrations whose numbers the caller has checked, and starts their reminders. */
export function addToPortfolio(work: Work, userId: string, registrations: Registration[]): Promise<Matter[]> {
  return inTransaction(work, async (work) => {
    const added = await addRegistrations(work, userId, registrations.map(columnsOf));
    await scheduleRenewals(work, added);
    await markStale(work, [userId], 'renewals', 'deadlines');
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
  const known = (await findKnownNumbers(work, userId, [wanted], ownId)).find(wanted);
  if (!known) return;
  const advice = wanted.niceClass && !known.niceClass ? '. Give that one its class first' : '';
  throw invalidFields({
    registrationNo: `You already have this number, as ${registrationName(known)}${advice}`,
  });
}

export function addRegistration(work: Work, userId: string, details: RegistrationDetails): Promise<Matter> {
  const registration = completeRegistration(details);
  return inTransaction(work, async (work) => {
    await requireNewNumber(work, userId, registration);
    const [added] = await addToPortfolio(work, userId, [registration]);
    return added as Matter;
  });
}

export function correctRegistration(
  work: Work,
  userId: string,
  matterId: string,
  details: RegistrationDetails,
): Promise<Matter> {
  const registration = completeRegistration(details);
  return inTransaction(work, async (work) => {
    const before = await lockRegistrationFor(work, userId, matterId);
    const ordered = await work.db
      .selectFrom('matters')
      .select('status')
      .where('parentId', '=', matterId)
      .execute();
    if (before.orderId || ordered.some(({ status }) => isActive(status)))
      throw conflict('with_expert', 'Your expert keeps this record now. Ask them to correct it.');
    if (ordered.length > 0 && registration.type !== before.type)
      throw invalidFields({ type: 'The type cannot change once work has been ordered on it' });
    await requireNewNumber(work, userId, registration, matterId);

    const matter = await changeMatter(work, matterId, columnsOf(registration));
    const note = describeEdits(before, matter).join('\n');
    if (!note) return matter;
    await work.db
      .updateTable('threads')
      .set({ title: matter.title })
      .where('id', '=', matter.threadId)
      .execute();
    await markStale(work, [userId, matter.expertId], 'threads');
    await addTimelineEntry(work, matter, {
      kind: 'correction',
      title: 'Details corrected',
      note,
      actorId: userId,
    });
    await settleReminders(work, matter);
    await announce(work, matterMoved, { before, matter, how: 'correction', actorId: userId });
    return matter;
  });
}
