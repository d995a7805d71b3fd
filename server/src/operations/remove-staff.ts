import { isStaff } from '@mohar/domain/access/permissions';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { endMembershipsAround, voidAccess } from '../accounts/memberships';
import { endSessions } from '../accounts/sessions';
import { changeUser, describeUser } from '../accounts/users';
import { logChange } from '../platform/admin-log';
import { inTransaction, type Work } from '../platform/work';
import { endCoversAround } from '../teams/covers';
import { lockSeats } from '../teams/seats';

/** Ends their access for good, and frees their number and address for a new account. */
export function removeStaff(work: Work, adminId: string, userId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    if (userId === adminId) throw conflict('own_account', 'Ask another admin to remove you.');
    // Two admins who remove each other at once must leave one of them.
    await lockSeats(work);
    await describeUser(work, adminId);
    const leaver = await describeUser(work, userId);
    if (!isStaff(leaver)) throw notFound('member of staff');

    const { db, now } = work;
    // This lock waits for an assignment that is under way.
    await db.selectFrom('experts').select('userId').where('userId', '=', userId).forUpdate().execute();
    if (
      await db.selectFrom('threads').select('id').where('expertId', '=', userId).limit(1).executeTakeFirst()
    )
      throw conflict('has_work', 'Hand this expert’s work over to another first.');
    await db.updateTable('experts').set({ takesNewWork: false }).where('userId', '=', userId).execute();
    await endCoversAround(work, userId);
    await endMembershipsAround(work, userId);
    await changeUser(work, userId, { removedAt: now, passwordHash: null });
    await endSessions(work, userId);
    await voidAccess(work, userId);
    await logChange(work, leaver, null);
  });
}
