import type { Session } from '@mohar/domain/accounts/fields';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { notify } from '../notifications/notify';
import { coverDue, presentAccess, presentRole } from '../platform/access/members';
import { announce } from '../platform/hooks';
import { given, prepare, viewer } from '../platform/prepared';
import { broadcast, markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import { type Authenticate, inTransaction, type Work } from '../platform/work';
import { hashToken, newToken } from './tokens';
import { changeUser, describeUser } from './users';

const IDLE_LIFE_MS = 60 * DAY_MS;

export type NewSession = Sendable<Session> & { token: string };

export async function startSession(work: Work, userId: string, device?: string | null): Promise<NewSession> {
  const { db, now } = work;
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      userId,
      device,
      tokenHash: hashToken(token),
      createdAt: now,
      lastSeenAt: now,
      expiresAt: addMilliseconds(now, IDLE_LIFE_MS),
    })
    .execute();
  await changeUser(work, userId, { lastActiveAt: now });
  return { token, user: await describeUser(work, userId) };
}

const selectSession = prepare((db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'lastSeenAt', 'expiresAt', 'language'])
    .select([presentRole.as('role'), presentAccess.as('access')])
    .select(
      sql<boolean>`exists (select from covers where person_id = users.id and changes_on <= ${viewer.today})`.as(
        'isCoverDue',
      ),
    )
    .where('tokenHash', '=', given<string>('tokenHash')),
);

export const authenticate: Authenticate = async (work, token) => {
  const { db, now } = work;
  const [session] = await selectSession(work, { tokenHash: hashToken(token) });
  if (!session || session.expiresAt <= now) return undefined;
  // Use extends a session, but hourly at most, so that reading stays reading.
  if (addMilliseconds(session.lastSeenAt, HOUR_MS) < now) {
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: now, expiresAt: sql`greatest(expires_at, ${addMilliseconds(now, IDLE_LIFE_MS)})` })
      .where('id', '=', session.sessionId)
      .execute();
    await changeUser(work, session.id, { lastActiveAt: now });
  }
  if (!session.isCoverDue) return { ...session, ...session.access };
  await announce(work, coverDue, null);
  return authenticate(work, token);
};

interface Devices {
  only?: string;
  except?: string;
}

/** Whoever has a device may have kept the link that it was shown. */
async function endCalendarLink(work: Work, userId: string, { only, except }: Devices): Promise<void> {
  let ending = work.db.deleteFrom('calendarFeeds').where('userId', '=', userId).returning('userId');
  if (only) ending = ending.where(sql<boolean>`(session_id = ${only}) is not false`);
  if (except) ending = ending.where('sessionId', 'is distinct from', except);
  if (!(await ending.executeTakeFirst())) return;
  await markStale(work, [{ personId: userId }], 'calendar');
  await notify(work, {
    userId,
    isPersonal: true,
    topic: 'reminders',
    title: phrase('account.calendarEnded.title'),
    body: phrase('account.calendarEnded.body'),
    link: '/deadlines',
  });
}

/** Revokes a user's sessions, with their sockets, push tokens and calendar link. All of them, unless narrowed. */
export function endSessions(
  work: Work,
  userId: string,
  { only, except, keepsCalendar }: Devices & { keepsCalendar?: boolean } = {},
): Promise<number> {
  return inTransaction(work, async (work) => {
    let ending = work.db.deleteFrom('sessions').where('userId', '=', userId).returning('id');
    if (only) ending = ending.where('id', '=', only);
    if (except) ending = ending.where('id', '<>', except);
    const ended = await ending.execute();
    await broadcast(
      work,
      ended.map(({ id }) => ({ endSession: id })),
    );
    if (!keepsCalendar && (!only || ended.length > 0)) await endCalendarLink(work, userId, { only, except });
    return ended.length;
  });
}
