import type { Session } from '@mohar/domain/accounts/fields';
import type { Role } from '@mohar/domain/accounts/roles';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import { given, prepare } from '../platform/prepared';
import { broadcast } from '../platform/realtime';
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

const selectSessions = prepare((db) =>
  db
    .selectFrom('sessions')
    .select(['userId as id', 'id as sessionId', 'tokenHash', 'lastSeenAt', 'expiresAt'])
    .select(sql<Role>`(select role from users where id = sessions.user_id)`.as('role'))
    .where('tokenHash', '=', sql<string>`any(${given('hashes')})`),
);

type SessionLoader = DataLoader<string, Awaited<ReturnType<typeof selectSessions>>[number] | undefined>;

const loaders = new WeakMap<Database, SessionLoader>();

/** Requests that arrive together share one query. Nothing is cached, so a revoked session fails at once everywhere. */
function loaderFor(work: Work): SessionLoader {
  let loader = loaders.get(work.db);
  if (!loader) {
    loader = new DataLoader(
      async (hashes) => {
        const sessions = await selectSessions(work, { hashes });
        return hashes.map((hash) => sessions.find(({ tokenHash }) => tokenHash === hash));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    );
    loaders.set(work.db, loader);
  }
  return loader;
}

export const authenticate: Authenticate = async (work, token) => {
  const { db, now } = work;
  const session = await loaderFor(work).load(hashToken(token));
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
  return session;
};

/** Revokes a user's sessions, with their sockets and push tokens. All of them, unless narrowed. */
export function endSessions(
  work: Work,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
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
    return ended.length;
  });
}
