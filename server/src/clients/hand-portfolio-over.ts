import { sql } from 'kysely';
import type { UserRow } from '../accounts/users';
import { markMatterStale } from '../matters/change-matter';
import { dependantsOf } from '../platform/references';
import type { Work } from '../platform/work';
import { lockFirmClients, nameKeys, rememberClients } from '../portfolio/firm-clients';
import { invitationStands } from './find-clients';

/** Moves all that the firm has kept for a client who had not joined into the account that proved their number. */
export async function handPortfolioOver(work: Work, fromId: string, toId: string): Promise<void> {
  const { db } = work;
  const { name } = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', fromId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const listed = await db
    .deleteFrom('firmClients')
    .where('userId', '=', fromId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await rememberClients(work, [{ ...listed, id: toId, phone: null }]);
  await db
    .updateTable('firmClients')
    .set({ importId: listed.importId, invitedAt: work.now })
    .where('userId', '=', toId)
    .execute();
  await db
    .deleteFrom('engagements')
    .where('clientId', '=', fromId)
    .where('expertId', 'in', db.selectFrom('engagements').select('expertId').where('clientId', '=', toId))
    .execute();

  for (const { table, column } of [
    ...(await dependantsOf(work, 'users')),
    { table: 'deadlines', column: 'owner_id' },
  ])
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${toId} where ${sql.ref(column)} = ${fromId}`.execute(
      db,
    );
  await db.deleteFrom('users').where('id', '=', fromId).execute();

  // The firm goes on finding a company under its own name, whoever signed up for it.
  const account = await db
    .selectFrom('users')
    .select(['name', 'businessName'])
    .where('id', '=', toId)
    .executeTakeFirstOrThrow();
  if (!account.businessName && nameKeys(name).join() !== nameKeys(account.name).join())
    await db.updateTable('users').set({ businessName: name }).where('id', '=', toId).execute();
  const desks = await db
    .selectFrom('matters')
    .select(['userId', 'expertId'])
    .distinct()
    .where('userId', '=', toId)
    .execute();
  await markMatterStale(
    work,
    [...desks, { userId: toId, expertId: listed.deskId }],
    'renewals',
    'threads',
    'documents',
    'clients',
    'me',
  );
}

/** Someone who signs up with an invited number finds their portfolio waiting. */
export async function takeUpInvitation(work: Work, { id, phone }: UserRow): Promise<void> {
  const invited = work.db
    .selectFrom('firmClients')
    .select('userId')
    .where('phone', '=', phone)
    .where(invitationStands(work.now));
  if (!(await invited.executeTakeFirst())) return;
  await lockFirmClients(work);
  const client = await invited.executeTakeFirst();
  if (client) await handPortfolioOver(work, client.userId, id);
}
