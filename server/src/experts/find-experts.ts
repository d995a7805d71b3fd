import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import type { conflictsApi } from '@mohar/domain/conflicts/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Expert, ExpertCard, expertsApi } from '@mohar/domain/experts/contract';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { isNamed } from '../accounts/users';
import { nameOf } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { barsAmong, barsOnThreads } from './may-act';

/** Threads break a tie, and counting them for every expert would read them all. */
const SHORTLIST = 50;

export function selectExperts({ db }: Work): SelectQueryBuilder<DB, 'experts' | 'users', Expert> {
  return (
    db
      .selectFrom('experts')
      .innerJoin('users', 'users.id', 'experts.userId')
      .select([
        'id',
        'name',
        'phone',
        'email',
        'credential',
        'credentialNo',
        'services',
        'takesNewWork',
        'activeMatters',
      ])
      // The role lets PostgreSQL read them from an index of experts alone.
      .where('role', '=', 'expert')
      .where('removedAt', 'is', null)
  );
}

export function listExperts(
  work: Work,
  { search, threadId, ...page }: InputOf<typeof expertsApi.list>['query'],
): Promise<Page<Expert>> {
  let experts = selectExperts(work);
  if (search) experts = experts.where(isNamed(search));
  if (threadId) experts = experts.where('id', 'not in', barsOnThreads([threadId]).select('expertId'));
  return readPage(experts, page, { by: ['users.createdAt', 'users.id'], direction: 'asc' });
}

export function findExpert(work: Work, expertId: string): Promise<Expert> {
  return selectExperts(work)
    .where('id', '=', expertId)
    .executeTakeFirstOrThrow(() => notFound('expert'));
}

export function lockExpert(work: Work, expertId: string): Promise<Expert> {
  return selectExperts(work)
    .where('id', '=', expertId)
    .forNoKeyUpdate('experts')
    .executeTakeFirstOrThrow(() => notFound('expert'));
}

export function selectOffering(work: Work, service: ServiceType): ReturnType<typeof selectExperts> {
  return selectExperts(work)
    .where('takesNewWork', '=', true)
    .where(sql<boolean>`${service} = any(services)`);
}

export async function anyoneOffers(work: Work, service: ServiceType): Promise<boolean> {
  return Boolean(await selectOffering(work, service).limit(1).executeTakeFirst());
}

/** Of those who offer the service and may hold the thread: the one who knows the client's work, or the least loaded. */
export function chooseExpert(
  work: Work,
  service: ServiceType,
  threadId: string,
  familiarId: string | null = null,
): Promise<Expert | undefined> {
  const isFamiliar = sql`id is not distinct from ${familiarId}`;
  const shortlist = selectOffering(work, service)
    .where('id', 'not in', barsOnThreads([threadId]).select('expertId'))
    .orderBy(isFamiliar, 'desc')
    .orderBy('activeMatters')
    .limit(SHORTLIST);
  return work.db
    .selectFrom(shortlist.as('shortlist'))
    .selectAll()
    .orderBy(isFamiliar, 'desc')
    .orderBy('activeMatters')
    .orderBy(sql`(select count(*) from threads where expert_id = shortlist.id)`)
    .limit(1)
    .executeTakeFirst();
}

export function listMisassigned(
  { db }: Work,
  page: PageQuery,
): Promise<ReplyOf<typeof conflictsApi.misassigned>> {
  const ofThread = (column: 'title' | 'link'): RawBuilder<string> =>
    sql`(select ${sql.ref(column)} from threads where id = held.thread_id)`;
  const misassigned = db
    .selectFrom(barsAmong('everyone').selectAll().whereRef('deskId', '=', 'expertId').as('held'))
    .select(['threadId', 'expertId', 'reason', nameOf('held.expertId').$notNull().as('expertName')])
    .select([ofThread('title').as('title'), ofThread('link').as('link')]);
  return readPage(misassigned, page, { by: ['reason', 'threadId'], direction: 'asc' });
}

/** A column for any query: the card of the expert with this id, or null. */
export function expertCardOf(expertId: Expression<string | null>): RawBuilder<ExpertCard | null> {
  return sql`(
    select json_build_object('id', person.id, 'name', person.name, 'credential', card.credential, 'credentialNo', card.credential_no)
    from experts as card join users as person on person.id = card.user_id where card.user_id = ${expertId}
  )`;
}
