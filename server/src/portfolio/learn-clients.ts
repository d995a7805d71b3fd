import { sql } from 'kysely';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { findKeptElsewhere, rememberClients } from './firm-clients';
import type { Sorted } from './sort-out';
import type { RunningImport } from './write-import';

/** Lists known clients as a sheet gives them, and notes what of that was new. */
export async function learnClients(
  work: Work,
  { importId, holderId, deskIds = [] }: RunningImport,
  given: Sorted['clients'],
): Promise<void> {
  if (given.length === 0) return;
  const ids = given.map(({ id }) => id);
  const keptElsewhere = await findKeptElsewhere(work, { id: holderId, deskIds }, ids);
  const clients = given.map((client) => ({
    ...client,
    phone: client.hasJoined || keptElsewhere.has(client.id) ? null : client.phone,
    email: keptElsewhere.has(client.id) ? null : client.email,
  }));
  const listed = await work.db
    .selectFrom('firmClients')
    .select(['userId', 'names', 'phone', 'email'])
    .where('userId', '=', sql<string>`any(${ids})`)
    .execute();
  const formerly = new Map(listed.map((client) => [client.userId, client]));
  await rememberClients(work, clients);
  const learnt = clients.map(({ id, names, phone, email }) => {
    const before = formerly.get(id);
    const facts = {
      names: names.filter((name) => !before?.names.includes(name)),
      phone: before?.phone ? null : phone,
      email: before?.email ? null : email,
    };
    return { id, news: { [importId]: facts } };
  });
  await sql`update firm_clients set learnt = learnt || news
    from jsonb_to_recordset(${toJson(learnt)}) as sheet (id uuid, news jsonb) where user_id = id`.execute(
    work.db,
  );
}

/** A name or number left behind would send the next sheet's rows to the wrong person, with no question asked. */
export async function forgetLearnt({ db }: Work, importId: string): Promise<void> {
  const learnt = sql`learnt -> ${importId}::text`;
  await sql`
    update firm_clients set
      names = array(select unnest(names) except select jsonb_array_elements_text(${learnt} -> 'names')),
      phone = nullif(phone, ${learnt} ->> 'phone'),
      email = nullif(email, ${learnt} ->> 'email'),
      invited_at = case when phone = ${learnt} ->> 'phone' then null else invited_at end,
      learnt = learnt - ${importId}::text
    where learnt ? ${importId}`.execute(db);
  await sql`
    delete from firm_clients using users
    where users.id = user_id and not is_unclaimed and names = '{}'`.execute(db);
}
