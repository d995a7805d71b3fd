import { sql } from 'kysely';

/** True of the `matters` row that opposes this `alerts` row, whichever of the owner's watches it was bought from. */
export const opposesAlert = sql<boolean>`
  matters.user_id = watches.user_id and matters.kind = 'opposition' and matters.status <> 'abandoned'
  and matters.intake ->> 'applicationNo' = alerts.application_no
  and matters.intake -> 'advertisedOn' = to_jsonb(alerts.advertised_on)`;

export const isOpposed = sql<boolean>`exists (select from matters where ${opposesAlert})`;

/** An `AlertSummary`, for a query that has `alerts` and `watches` in scope. */
export const ALERT_COLUMNS = [
  'alerts.id',
  'alerts.watchId',
  'alerts.conflictingName',
  'alerts.source',
  'alerts.similarity',
  'alerts.foundAt',
  'alerts.status',
  'alerts.isUnread',
  'alerts.opposeBy',
  isOpposed.as('isOpposed'),
] as const;
