import type { Permission } from '@mohar/domain/access/permissions';
import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import type { Work } from '../work';
import { readMembers } from './members';

/** An id names an account or a desk, and reaches all who act for it. `{ personId }` reaches that person alone. */
export type Audience = readonly (string | { personId: string } | null)[];

export interface Addressed {
  /** The account or desk that it concerns. */
  userId: string;
  topic: NotificationTopic;
  /** `userId` is one person, and nobody who acts with them is told. */
  isPersonal?: boolean;
  /** For a personal notice: the account or desk that it speaks of, on leaving which the reader loses it. */
  holderId?: string | null;
  /** Whoever did what it tells of, and need not hear it. */
  exceptId?: string | null;
}

/** What someone must be allowed to do to hear of a topic. Any other is for those who follow the work. */
const HEARD_BY: Partial<Record<NotificationTopic, Permission>> = {
  payments: 'seeSpending',
  calls: 'attendCalls',
};

/** The people whom a socket event or a stale mark reaches. */
export async function whoIsTold(
  work: Work,
  audience: Audience,
  permission: Permission = 'followWork',
): Promise<string[]> {
  const holderIds = audience.filter((party) => typeof party === 'string');
  const membersOf = await readMembers(work, holderIds);
  const people = audience.flatMap((party) =>
    typeof party === 'string' ? membersOf(party, permission) : (party?.personId ?? []),
  );
  return [...new Set(people)];
}

/** Those of these accounts and desks whose work the person follows. */
export async function holdersWith(
  work: Work,
  personId: string,
  holders: (string | null)[],
): Promise<string[]> {
  const holderIds = holders.filter((id) => id !== null);
  const membersOf = await readMembers(work, holderIds);
  return holderIds.filter((id) => membersOf(id, 'followWork').includes(personId));
}

/** A copy of each notice for each person who is told of it, with that person as its `userId`. */
export async function addressToPeople<Notice extends Addressed>(
  work: Work,
  notices: readonly Notice[],
): Promise<(Omit<Notice, 'isPersonal' | 'exceptId' | 'userId' | 'holderId'> & { userId: string })[]> {
  const holderIds = notices.filter(({ isPersonal }) => !isPersonal).map(({ userId }) => userId);
  const membersOf = await readMembers(work, holderIds);
  return notices.flatMap(({ isPersonal, exceptId, userId: addressee, holderId = addressee, ...notice }) =>
    (isPersonal ? [addressee] : membersOf(addressee, HEARD_BY[notice.topic] ?? 'followWork'))
      .filter((userId) => userId !== exceptId)
      .map((userId) => ({ ...notice, userId, holderId: holderId === userId ? null : holderId })),
  );
}
