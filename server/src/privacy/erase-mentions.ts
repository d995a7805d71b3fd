import { type RawBuilder, sql } from 'kysely';
import type { UserRow } from '../accounts/users';
import { namesStaff } from '../platform/access/visible-to';
import { containing } from '../platform/database';
import type { Work } from '../platform/work';
import { belongsTo } from './belongs-to';
import { EXPORTED } from './personal-tables';

function mentionedIdsOf(userId: string): RawBuilder<unknown> {
  const tables = Object.entries(EXPORTED).filter(([, { isMentioned }]) => isMentioned);
  return sql.join(
    tables.map(([table]) => sql`select id::text from ${sql.table(table)} where ${belongsTo(userId, table)}`),
    sql` union all `,
  );
}

/** Erases rows that speak of a person but have no foreign key for the deletion to follow. */
export async function eraseMentions({ db }: Work, { id, phone, email }: UserRow): Promise<void> {
  const theirIds = mentionedIdsOf(id);
  // An expert's notifications quote the client's name, titles and messages.
  await db
    .deleteFrom('notifications')
    .where(sql<boolean>`record_mentioned(link, once_key) = any (array(${theirIds}))`)
    .where(namesStaff('notifications.userId'))
    .execute();
  // A failed job keeps its error, which may quote an address.
  await sql`
    select from graphile_worker.complete_jobs(array(
      select job.id from graphile_worker.jobs job, jsonb_object_keys(job.flags) flag where flag in (${theirIds})
    ))`.execute(db);

  const names = email ? [id, phone, email] : [id, phone];
  await db.deleteFrom('oneTimeCodes').where('address', 'in', names).execute();
  await db
    .deleteFrom('signInTickets')
    .where(sql<boolean>`jsonb_path_query_array(proof, '$.*') ?| ${names}`)
    .execute();
  await db
    .updateTable('adminActions')
    .set({ path: sql`replace(path, ${id}, 'deleted')`, before: null, after: null, aboutId: null })
    .where((where) => where.or([where('aboutId', '=', id), where('path', 'like', containing(id))]))
    .execute();
}
