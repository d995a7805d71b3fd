import { sql } from 'kysely';
import { addressToPeople } from '../platform/access/who-is-told';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import type { Notice } from './notify';

/** Withdraws each notice that was given under the same key with another title, so that the new one can be told. */
export async function withdrawOutdated(work: Work, notices: (Notice & { onceKey: string })[]): Promise<void> {
  const given = (await addressToPeople(work, notices)).map(({ userId, onceKey, title }) => ({
    userId,
    onceKey,
    title,
  }));
  await sql`
    delete from notifications
    using jsonb_to_recordset(${toJson(given)}) as given ("userId" uuid, "onceKey" text, title jsonb)
    where user_id = "userId" and once_key = "onceKey" and notifications.title <> given.title`.execute(
    work.db,
  );
}
