import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Expert, ExpertCard } from '@mohar/domain/experts/contract';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';

/** Threads break a tie, and counting them for every expert would read them all. */
const SHORTLIST = 50;

function selectExperts({ db }: Work): SelectQueryBuilder<DB, 'experts' | 'users', Expert> {
  return db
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
    .where('removedAt', 'is', null);
}

export function listExperts(work: Work, page: PageQuery): Promise<Page<Expert>> {
  // The role lets PostgreSQL read them in order from an index of experts alone.
  const experts = selectExperts(work).where('role', '=', 'expert');
  return readPage(experts, page, { by: ['users.createdAt', 'users.id'], direction: 'asc' });
}

export function findExpert(work: Work, expertId: string): Promise<Expert> {
  return selectExperts(work)
    .where('id', '=', expertId)
    .executeTakeFirstOrThrow(() => notFound('expert'));
}

export function leastLoadedExpert(work: Work, service: ServiceType): Promise<Expert | undefined> {
  const shortlist = selectExperts(work)
    .where('takesNewWork', '=', true)
    .where(sql<boolean>`${service} = any(services)`)
    .orderBy('activeMatters')
    .limit(SHORTLIST);
  return work.db
    .selectFrom(shortlist.as('shortlist'))
    .selectAll()
    .orderBy('activeMatters')
    .orderBy(sql`(select count(*) from threads where expert_id = shortlist.id)`)
    .limit(1)
    .executeTakeFirst();
}

/** A column for any query: the card of the expert with this id, or null. */
export function expertCardOf(expertId: Expression<string | null>): RawBuilder<ExpertCard | null> {
  return sql`(
    select json_build_object('id', person.id, 'name', person.name, 'credential', card.credential, 'credentialNo', card.credential_no)
    from experts as card join users as person on person.id = card.user_id where card.user_id = ${expertId}
  )`;
}
