import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Device } from '@mohar/domain/profile/contract';
import { sql } from 'kysely';
import { endSessions } from '../accounts/sessions';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';

export function listDevices(
  { db, now }: Work,
  actor: Actor,
  page: PageQuery,
): Promise<Page<Sendable<Device>>> {
  const isCurrent = sql<boolean>`(id = ${actor.sessionId})`;
  const devices = db
    .selectFrom('sessions')
    .select(['id', 'device as name', 'createdAt as signedInAt', 'lastSeenAt', isCurrent.as('isCurrent')])
    .where('userId', '=', actor.id)
    .where('expiresAt', '>', now);
  return readPage(devices, page, { by: [isCurrent, 'createdAt', 'id'], direction: 'desc' });
}

export async function signOutDevice(work: Work, userId: string, sessionId: string): Promise<void> {
  if ((await endSessions(work, userId, { only: sessionId })) === 0) throw notFound('device');
}
