import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Membership } from '../accounts/memberships';
import { markStale } from '../platform/realtime';
import { dependantsOf } from '../platform/references';
import { inTransaction, type Work } from '../platform/work';
import { eraseMatters } from '../renewals/remove-registration';
import { overwriteRegistration } from '../renewals/save-registration';
import { forgetLearnt } from './learn-clients';
import type { Importer } from './place-entries';
import { handBack } from './take-on';
import { type Former, lockForImport } from './write-import';

/** What an import writes itself, and what time alone adds. A row in any other table is somebody's work. */
const FROM_IMPORTING = [
  'imported_matters',
  'timeline_events',
  'docket_steps',
  'deadlines',
  'renewal_schedules',
  'renewal_reminders',
  'queue_places',
];

/** An import lets its maker update and undo its matters, which must end when they leave those matters' desk. */
export async function forgetImports({ db }: Work, { holderId, personId }: Membership): Promise<void> {
  const onDesk = db
    .selectFrom('importedMatters')
    .innerJoin('matters', 'id', 'matterId')
    .select('importId')
    .where('expertId', '=', holderId);
  await db
    .deleteFrom('portfolioImports')
    .where('holderId', '=', personId)
    .where('id', 'in', onDesk)
    .execute();
}

async function requireUntouched(work: Work, importId: string): Promise<void> {
  const onMatter = (await dependantsOf(work, 'matters')).filter(
    ({ table }) => !FROM_IMPORTING.includes(table),
  );
  const signs = [
    sql`select from timeline_events where matter_id = matter.id and position > imported_matters.last_event`,
    sql`select from messages where thread_id = matter.thread_id`,
    sql`select from orders where matter_id = matter.id`,
    sql`select from consultations where matter_id = matter.id`,
    ...onMatter.map(
      ({ table, column }) =>
        sql`select from ${sql.table(table)} as sign where ${sql.ref(`sign.${column}`)} = matter.id`,
    ),
  ];
  const touched = await work.db
    .selectFrom('importedMatters')
    .innerJoin('matters as matter', 'matter.id', 'matterId')
    .select('title')
    .where('importId', '=', importId)
    .where(sql<boolean>`exists (${sql.join(signs, sql` union all `)})`)
    .limit(1)
    .executeTakeFirst();
  if (touched) throw conflict('import_touched', phrase('portfolio.undo.touched', touched));
  const invited = await work.db
    .selectFrom('firmClients')
    .select('userId')
    .where('importId', '=', importId)
    .where('invitedAt', 'is not', null)
    .executeTakeFirst();
  if (invited) throw conflict('import_touched', phrase('portfolio.undo.invited'));
}

/** Stops an import, removes what it added and puts back what it changed, unless anybody has worked on either. */
export function undoImport(work: Work, importer: Importer, importId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db } = work;
    const { holderId, actorId } = importer;
    await lockForImport(work, importer);
    await db
      .selectFrom('portfolioImports')
      .select('id')
      .where((where) => where.and({ id: importId, holderId }))
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('import'));
    const matters = await db
      .selectFrom('importedMatters')
      .innerJoin('matters', 'id', 'matterId')
      .selectAll('matters')
      .select(sql<Former | null>`former`.as('former'))
      .where('importId', '=', importId)
      .forUpdate('matters')
      .execute();
    await db.deleteFrom('importRows').where('importId', '=', importId).execute();
    await requireUntouched(work, importId);

    for (const { former, ...matter } of matters) {
      if (former) await overwriteRegistration(work, matter, former.registration, actorId);
      if (former?.isTracked && !matter.isTracked) await handBack(work, matter);
    }
    await eraseMatters(
      work,
      matters.filter(({ former }) => !former),
    );
    await db
      .deleteFrom('users')
      .where('id', 'in', db.selectFrom('firmClients').select('userId').where('importId', '=', importId))
      .where(sql<boolean>`is_unclaimed and not exists (select from threads where client_id = users.id)`)
      .where(sql<boolean>`not exists (select from import_rows where user_id = users.id)`)
      .execute();
    await forgetLearnt(work, importId);
    await db.deleteFrom('portfolioImports').where('id', '=', importId).execute();
    await markStale(work, [holderId], 'portfolio', 'clients');
  });
}
