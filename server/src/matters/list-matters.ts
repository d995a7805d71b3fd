import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { MatterFilters, mattersApi } from '@mohar/domain/matters/contract';
import { searchedNumber } from '@mohar/domain/matters/numbers';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { visibleTo } from '../platform/access/visible-to';
import { containing, type Database } from '../platform/database';
import { prepareList, readPage } from '../platform/paging';
import { viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { CARD_COLUMNS, matterIsUnderWay } from './find-matter';
import { clientIsNamed } from '../accounts/users';
import { soundsMatch } from '../platform/sound-search';

type MattersQuery = SelectQueryBuilder<DB, 'matters', object>;

// The expression of the index `matters_search`.
const searchText = sql`(
  matters.title || ' ' || coalesce(matters.application_no, '') || ' ' || coalesce(matters.registration_no, '')
)`;

const clientName = sql<string>`(select name from users where users.id = matters.user_id)`.as('clientName');

/** Finds part of a title, a title in another script, or part of a number however it was spaced. */
export function matterMatches(search: string): Expression<boolean> {
  return sql`(${searchText} ilike ${containing(search)} or ${searchText} like ${containing(searchedNumber(search))}
    or ${soundsMatch('matters.titleSounds', search)})`;
}

function selectFiltered(db: Database, { type, status, search }: MatterFilters): MattersQuery {
  let query = db.selectFrom('matters');
  if (type) query = query.where('type', '=', type);
  if (status)
    query = status === 'active' ? query.where(matterIsUnderWay) : query.where('status', '=', status);
  return search ? query.where(matterMatches(search)) : query;
}

const readOwnPage = prepareList(
  (db: Database, query: InputOf<typeof mattersApi.list>['query']) =>
    selectFiltered(db, query)
      .where(visibleTo(viewer.id, 'matters', { side: 'client' }))
      .select(CARD_COLUMNS),
  { by: ['updatedAt', 'id'], direction: 'desc' },
);

export function listMatters(
  work: Work,
  actor: Actor,
  query: InputOf<typeof mattersApi.list>['query'],
): Promise<Sendable<ReplyOf<typeof mattersApi.list>>> {
  return readOwnPage(work, actor.id, query);
}

export async function countMatters(
  work: Work,
  actor: Actor,
  filters: MatterFilters,
): Promise<ReplyOf<typeof mattersApi.counts>> {
  const counts = await selectFiltered(work.db, filters)
    .where(visibleTo(actor.id, 'matters', { side: 'client' }))
    .select(['type', 'status', 'isContinued', work.db.fn.countAll<number>().as('count')])
    .groupBy(['status', 'type', 'isContinued'])
    .execute();
  return { counts };
}

export async function listAllMatters(
  work: Work,
  query: InputOf<typeof mattersApi.listAll>['query'],
): Promise<Sendable<ReplyOf<typeof mattersApi.listAll>>> {
  const { search, ...filters } = query;
  let cards = selectFiltered(work.db, filters)
    .select(CARD_COLUMNS)
    .select(['userId', 'expertId', 'threadId', clientName])
    .select(sql<string | null>`(select name from users where users.id = matters.expert_id)`.as('expertName'));
  if (search)
    cards = cards.where(sql<boolean>`(${matterMatches(search)} or ${await clientIsNamed(work.db, search)})`);
  if (query.unassigned) cards = cards.where('status', '=', 'submitted');
  if (query.expertId) cards = cards.where('expertId', '=', query.expertId);
  return readPage(cards, query, { by: ['createdAt', 'id'], direction: 'desc' });
}
