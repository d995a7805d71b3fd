import { connectionEvents } from '@mohar/domain/contract/socket';
import { sql } from 'kysely';
import { toJson } from '../platform/database';
import { broadcast } from '../platform/realtime';
import type { Work } from '../platform/work';
import type { Notice } from './notify';

/** Where a notice was already given under its key with another title, rewords it and shows it unread. Nothing is sent. */
export async function reviseNotices(work: Work, notices: (Notice & { onceKey: string })[]): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    update notifications set title = given.title, body = given.body, link = given.link, read_at = null
    from jsonb_to_recordset(${toJson(notices)}) as given ("userId" uuid, "onceKey" text, title text, body text, link text)
    where user_id = "userId" and once_key = "onceKey" and notifications.title <> given.title
    returning user_id`.execute(work.db);
  const stale = { event: connectionEvents.stale.name, data: { resources: ['notifications'] } };
  await broadcast(
    work,
    rows.map(({ userId }) => ({ ...stale, to: [userId] })),
  );
}
