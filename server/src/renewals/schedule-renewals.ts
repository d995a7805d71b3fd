import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { awaitsFiling, isActive } from '@mohar/domain/matters/status';
import { lastMorning } from '@mohar/domain/notifications/reminder-days';
import { remindersAround } from '@mohar/domain/renewals/reminders';
import { findRenewalOf, isFullyOrdered, nextToOrder, renewalStanding } from '@mohar/domain/renewals/standing';
import { type Insertable, sql } from 'kysely';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { type Notice, notifyAll } from '../notifications/notify';
import type { RenewalSchedules } from '../platform/tables';
import { inBatches, inTransaction, takeLock, type Work } from '../platform/work';
import { findWorkOn, lockRegistrationFor } from './find-registrations';
import { type DueReminder, expertReminder, remindOwners, settleReminders } from './send-reminders';

const ROWS_PER_INSERT = 250;
const OWNERS_PER_TRANSACTION = 100;

interface Plan {
  schedule: Insertable<RenewalSchedules>;
  forOwner?: DueReminder;
  forExpert?: Notice;
}

/** The owner hears of the first term not paid for. A term that is paid for but not filed is its expert's. */
function planFor(registration: Matter, underWay: (Matter & { runsFrom: Day })[], today: Day): Plan {
  const standing = renewalStanding(registration, today);
  const ordered = standing && findRenewalOf(registration.right, standing, underWay);
  const toOrder = ordered ? nextToOrder(registration, underWay, today) : standing;
  const toFile = ordered && awaitsFiling(ordered.status) ? standing : null;
  const owner = remindersAround(toOrder, today);
  const expert = remindersAround(toFile, today);
  return {
    schedule: {
      matterId: registration.id,
      userId: registration.userId,
      opensOn: standing?.opensOn ?? null,
      dueOn: standing?.dueOn ?? null,
      restorableUntil: standing?.restorableUntil ?? null,
      isOrdered: isFullyOrdered(toOrder, underWay),
      remindOn: [owner.nextOn, expert.nextOn].sort()[0] ?? null,
    },
    forOwner:
      toOrder && owner.current ? { registration, standing: toOrder, reminder: owner.current } : undefined,
    forExpert:
      ordered && toFile && expert.current
        ? expertReminder(ordered, { registration, standing: toFile, reminder: expert.current }, today)
        : undefined,
  };
}

/** Returns the ids of those whose reminders are switched off. */
async function saveSchedules({ db }: Work, plans: Plan[]): Promise<string[]> {
  const saved = await db
    .insertInto('renewalSchedules')
    .values(plans.map(({ schedule }) => schedule))
    .onConflict((conflict) =>
      conflict.column('matterId').doUpdateSet(({ ref }) => ({
        opensOn: ref('excluded.opensOn'),
        dueOn: ref('excluded.dueOn'),
        restorableUntil: ref('excluded.restorableUntil'),
        isOrdered: ref('excluded.isOrdered'),
        remindOn: ref('excluded.remindOn'),
        // Someone who renews wants to keep the right, so its reminders come back on.
        isMuted: sql`renewal_schedules.is_muted and (renewal_schedules.is_ordered or not excluded.is_ordered)`,
      })),
    )
    .returning(['matterId', 'isMuted'])
    .execute();
  return saved.filter(({ isMuted }) => isMuted).map(({ matterId }) => matterId);
}

/** Works out the dates of registrations that the transaction has locked, and unless quiet sends any reminder that is owed. */
export async function scheduleRenewals(
  work: Work,
  registrations: Matter[],
  { isQuiet }: { isQuiet?: boolean } = {},
): Promise<void> {
  const today = dayInIndia(work.now);
  const renewals = (await findWorkOn(work, registrations, 'renewal')).filter(({ status }) =>
    isActive(status),
  );
  const forOwners: DueReminder[] = [];
  const forExperts: Notice[] = [];
  for (let start = 0; start < registrations.length; start += ROWS_PER_INSERT) {
    const plans = registrations.slice(start, start + ROWS_PER_INSERT).map((registration) => {
      const underWay = renewals.filter(({ parentId }) => parentId === registration.id);
      return planFor(registration, underWay, today);
    });
    const muted = await saveSchedules(work, plans);
    for (const { schedule, forOwner, forExpert } of plans) {
      if (forOwner && !muted.includes(schedule.matterId)) forOwners.push(forOwner);
      if (forExpert) forExperts.push(forExpert);
    }
  }
  if (!isQuiet) await remindOwners(work, forOwners);
  await notifyAll(work, forExperts);
}

export function sendDueReminders(work: Work): Promise<void> {
  return inBatches(work, remindSomeOwners);
}

async function remindSomeOwners(work: Work): Promise<boolean> {
  // Two servers that shared out one owner's registrations would each send a message.
  await takeLock(work, 'renewal-reminders');
  const due = work.db.selectFrom('renewalSchedules').where('remindOn', '<=', lastMorning(work.now));
  const registrations = await due
    .innerJoin('matters', 'matters.id', 'matterId')
    .selectAll('matters')
    .where('renewalSchedules.userId', 'in', due.select('userId').distinct().limit(OWNERS_PER_TRANSACTION))
    .where('status', '=', 'registered')
    .orderBy('matters.id')
    .forNoKeyUpdate('matters')
    .execute();
  if (registrations.length === 0) return false;
  await scheduleRenewals(work, registrations);
  return true;
}

export function muteReminders(work: Work, userId: string, matterId: string, isMuted: boolean): Promise<void> {
  return inTransaction(work, async (work) => {
    const registration = await lockRegistrationFor(work, userId, matterId);
    await work.db.updateTable('renewalSchedules').set({ isMuted }).where('matterId', '=', matterId).execute();
    if (isMuted) await settleReminders(work, registration);
    await scheduleRenewals(work, [registration]);
    await markMatterStale(work, registration, 'renewals');
  });
}
