import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { inTurns } from '../platform/in-turns';
import { insertRows } from '../platform/insert-rows';
import { inTransaction, type Work } from '../platform/work';
import { engage } from '../threads/threads';
import { markMatterStale } from './change-matter';
import type { Matter } from './find-matter';
import { titleSounds } from '@mohar/domain/similarity/title-sounds';

export type OutsideRegistration = Pick<
  Matter,
  'right' | 'title' | 'registrationNo' | 'registeredOn' | 'expiresOn'
> &
  Partial<
    Pick<
      Matter,
      | 'status'
      | 'isClosed'
      | 'niceClass'
      | 'locarno'
      | 'applicationNo'
      | 'filedAt'
      | 'paidUntil'
      | 'entered'
      | 'reference'
    >
  >;

/** With an expert the firm handles it. Without one it is only tracked. */
export type Holders = Pick<Matter, 'userId'> & Partial<Pick<Matter, 'expertId'>>;

const UNLESS_GIVEN = {
  status: 'registered',
  isClosed: false,
  niceClass: null,
  locarno: null,
  applicationNo: null,
  filedAt: null,
  paidUntil: null,
  entered: null,
  reference: null,
  expertId: null,
} as const;

/** Adds applications and registrations that began elsewhere, as matters with a thread but no order. */
export function addRegistrations(
  work: Work,
  registrations: (OutsideRegistration & Holders)[],
): Promise<Matter[]> {
  return inTransaction(work, async (work) => {
    const added: Matter[] = [];
    for await (const batch of inTurns(registrations, 1000)) added.push(...(await insertBatch(work, batch)));
    for (const expertId of new Set(added.flatMap(({ expertId }) => expertId ?? []))) {
      const theirs = added.filter((matter) => matter.expertId === expertId);
      await engage(
        work,
        expertId,
        theirs.map(({ threadId, userId }) => ({ id: threadId, clientId: userId })),
      );
    }
    await markMatterStale(work, added, 'threads');
    return added;
  });
}

async function insertBatch(work: Work, batch: (OutsideRegistration & Holders)[]): Promise<Matter[]> {
  const { db, now } = work;
  const rows = batch.map((registration) => ({
    ...UNLESS_GIVEN,
    ...registration,
    id: crypto.randomUUID(),
    threadId: crypto.randomUUID(),
    titleSounds: titleSounds(registration.title),
    type: registration.right,
    kind: 'application' as const,
    isTracked: !registration.expertId,
    isBilledOutside: Boolean(registration.expertId),
    intake: {},
    createdAt: now,
    updatedAt: now,
  }));
  const threads = rows.map(({ id, threadId, title, titleSounds: sounds, userId, expertId }) => ({
    id: threadId,
    kind: 'matter' as const,
    clientId: userId,
    expertId,
    title,
    titleSounds: sounds,
    link: matterLink(id),
    activeAt: now,
  }));
  const events = rows.map(({ id, entered }) => ({
    matterId: id,
    kind: 'entry' as const,
    title: phrase('matters.added'),
    note: entered && entered.status !== 'registered' ? phrase(`tracking.status.${entered.status}`) : null,
    at: now,
  }));
  await insertRows(work, 'threads', threads);
  await insertRows(work, 'matters', rows);
  await insertRows(work, 'timelineEvents', events);
  return db
    .selectFrom('matters')
    .selectAll()
    .where('id', '=', sql<string>`any(${rows.map(({ id }) => id)})`)
    .execute();
}
