import { notFound } from '@mohar/domain/contract/refusal';
import { requireOpenFile } from '@mohar/domain/matters/moves';
import type { Selectable } from 'kysely';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import type { DocumentRequests } from '../platform/tables';
import { type Actor, inTransaction, type Work } from '../platform/work';

export type RequestRow = Selectable<DocumentRequests>;

export const REQUEST_COLUMNS = ['id', 'label', 'note', 'paper', 'rejection', 'raisedAt'] as const;
export type OpenRequest = Pick<RequestRow, (typeof REQUEST_COLUMNS)[number]>;

/** Every change to a matter's requests and documents happens under its lock, so its status cannot fall behind. */
export function onLiveMatter<Result>(
  work: Work,
  userId: string,
  matterId: string,
  change: (work: Work, matter: Matter) => Promise<Result>,
): Promise<Result> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, userId, matterId);
    requireOpenFile(matter);
    return change(work, matter);
  });
}

export function findOpenRequests({ db }: Work, matterId: string): Promise<OpenRequest[]> {
  return db
    .selectFrom('documentRequests')
    .select(REQUEST_COLUMNS)
    .where((where) => where.and({ matterId, status: 'open' }))
    .execute();
}

export interface RequestAddress {
  matterId: string;
  requestId: string;
}

export function onRequest(
  work: Work,
  actor: Actor,
  { matterId, requestId }: RequestAddress,
  change: (work: Work, matter: Matter, request: RequestRow) => Promise<void>,
): Promise<void> {
  return onLiveMatter(work, actor.id, matterId, async (work, matter) => {
    const request = await work.db
      .selectFrom('documentRequests')
      .selectAll()
      .where((where) => where.and({ id: requestId, matterId }))
      .executeTakeFirstOrThrow(() => notFound('request'));
    await change(work, matter, request);
  });
}
