import { matterLink } from '@mohar/domain/matters/status';
import { toJson } from '../platform/database';
import { inTransaction, type Work } from '../platform/work';
import { markMatterStale } from './change-matter';
import type { Matter } from './find-matter';

export type OutsideRegistration = Pick<
  Matter,
  'type' | 'title' | 'registrationNo' | 'registeredOn' | 'expiresOn'
> &
  Partial<Pick<Matter, 'niceClass' | 'applicationNo' | 'filedAt' | 'paidUntil'>> & { intake?: object };

// Keeps one insert under PostgreSQL's limit on parameters.
const BATCH = 1000;

/** Adds registrations obtained elsewhere, as `registered` matters with a thread but no order or expert. */
export function addRegistrations(
  work: Work,
  userId: string,
  registrations: OutsideRegistration[],
): Promise<Matter[]> {
  return inTransaction(work, async (work) => {
    const added: Matter[] = [];
    for (let start = 0; start < registrations.length; start += BATCH)
      added.push(...(await insertBatch(work, userId, registrations.slice(start, start + BATCH))));
    await markMatterStale(work, { userId, expertId: null }, 'threads');
    return added;
  });
}

async function insertBatch(
  { db, now }: Work,
  userId: string,
  batch: OutsideRegistration[],
): Promise<Matter[]> {
  const rows = batch.map((registration) => ({
    ...registration,
    id: crypto.randomUUID(),
    threadId: crypto.randomUUID(),
    userId,
    kind: 'application' as const,
    status: 'registered' as const,
    intake: toJson(registration.intake ?? {}),
    createdAt: now,
    updatedAt: now,
  }));
  const threads = rows.map(({ id, threadId, title }) => ({
    id: threadId,
    kind: 'matter' as const,
    clientId: userId,
    title,
    link: matterLink(id),
    activeAt: now,
  }));
  await db.insertInto('threads').values(threads).execute();
  const matters = await db.insertInto('matters').values(rows).returningAll().execute();
  await db
    .insertInto('timelineEvents')
    .values(
      rows.map(({ id }) => ({ matterId: id, kind: 'entry' as const, title: 'Added to Mohar', at: now })),
    )
    .execute();
  return matters;
}
