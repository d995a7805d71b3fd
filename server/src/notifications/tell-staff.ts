import { type Permission, usersWhoMay } from '@mohar/domain/access/permissions';
import type { Work } from '../platform/work';
import { type Notice, notifyAll } from './notify';

/** Mails everyone who may deal with something that belongs to no desk. */
export async function tellStaff(
  work: Work,
  permission: Permission,
  notice: Omit<Notice, 'userId' | 'link'>,
): Promise<void> {
  const staff = await work.db
    .selectFrom('users')
    .select('id')
    .where('role', 'in', usersWhoMay(permission))
    .where('removedAt', 'is', null)
    .execute();
  await notifyAll(
    work,
    staff.map(({ id }) => ({ ...notice, userId: id, isPersonal: true, link: '/desk', mail: true })),
  );
}
