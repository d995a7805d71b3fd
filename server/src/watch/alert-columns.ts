import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';
import type { Work } from '../platform/work';

/** True of the `matters` row that opposes the application in this `alerts` row, whichever alert it was bought from. */
export const opposesAlert = sql<boolean>`
  matters.user_id = watches.user_id and matters.kind = 'opposition' and not matters.is_closed
  and matters.intake ->> 'applicationNo' = alerts.application_no`;

export const isOpposed = sql<boolean>`exists (select from matters where ${opposesAlert})`;

/** With no reader: by anyone in the account. */
export function isUnreadBy(readerId: string | Expression<string> | undefined): RawBuilder<boolean> {
  return readerId ? sql`(is_unread and ${readerId}::uuid <> all (read_by))` : sql`is_unread`;
}

const SHARED_COLUMNS = [
  'alerts.id',
  'alerts.watchId',
  'alerts.conflictingName',
  'alerts.source',
  'alerts.similarity',
  'alerts.foundAt',
  'alerts.status',
  'alerts.opposeBy',
  isOpposed.as('isOpposed'),
  sql<boolean>`alerts.withdrawn_at is not null`.as('isWithdrawn'),
] as const;

/** An `AlertSummary` as the caller sees it, for a query that has `alerts` and `watches` in scope. */
export function alertColumns({
  caller,
}: Work): [...typeof SHARED_COLUMNS, AliasedRawBuilder<boolean, 'isUnread'>] {
  return [...SHARED_COLUMNS, isUnreadBy(caller?.id).as('isUnread')];
}
