import type { consoleApi, QueueItem } from '@mohar/domain/console/contract';
import { type Band, BAND_NAMES, type View, VIEW_NAMES } from '@mohar/domain/console/views';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { OUTSIDE_PARTIES } from '@mohar/domain/docket/reminders';
import { SOON_DAYS } from '@mohar/domain/docket/wording';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type AliasedExpression, type RawBuilder, sql } from 'kysely';
import { isRunning } from '../docket/find-deadlines';
import { CARD_COLUMNS, type MatterCardRow, matterIsActive } from '../matters/find-matter';
import { matterMatches } from '../matters/list-matters';
import { containing, type Database } from '../platform/database';
import { prepareList } from '../platform/paging';
import { runCompiled, viewer } from '../platform/prepared';
import type { Work } from '../platform/work';

export type QueueRow = MatterCardRow & Omit<QueueItem, keyof MatterCardRow>;

type QueueQuery = InputOf<typeof consoleApi.queue>['query'];
type Search = string | null | undefined;

const isUnfiled = sql`matters.status between 'submitted' and 'info_needed'`;

/** What the order does not need is a subquery, not a join, so that PostgreSQL works it out for one page only. */
function selectAssigned(
  db: Database,
  search: Search,
): AliasedExpression<QueueRow & { dueOn: Day | null }, 'queue'> {
  const { now, today } = viewer;
  const ofClient = <Value>(value: RawBuilder<Value>): RawBuilder<Value> =>
    sql`(select ${value} from users where id = matters.user_id)`;
  // A wait that ends sooner must not hide work that is due.
  const nearest = sql<{ dueOn: Day }>`(
    select title, due_on, party, is_covered, is_estimate from deadlines
    where matter_id = matters.id and ${isRunning(today)}
    order by party = any (${OUTSIDE_PARTIES}), due_on, is_minor limit 1
  )`;
  let assigned = db
    .selectFrom('matters')
    .leftJoinLateral(nearest.as('nearest'), (join) => join.onTrue())
    .select(CARD_COLUMNS.map((column) => `matters.${column}` as const))
    .select([
      'nearest.dueOn',
      ofClient(sql<string>`name`).as('clientName'),
      ofClient(sql<string | null>`business_name`).as('businessName'),
      sql<number>`(select expert_unread from threads where id = matters.thread_id)`.as('unread'),
      sql<QueueItem['deadline']>`(select to_json(shown) from ${nearest} as shown)`.as('deadline'),
      sql<Band>`case
        when nearest.due_on < ${today} then 'overdue'
        when nearest.due_on <= ${today} + ${sql.lit(SOON_DAYS)} then 'soon'
        when ${isUnfiled} then 'to_file'
        when nearest.due_on is not null then 'later'
        when ${matterIsActive} then 'no_date'
        else 'closed'
      end`.as('band'),
      sql<number | null>`case when ${isUnfiled}
        then greatest(0, floor(extract(epoch from ${now} - matters.created_at) / 3600))::integer
      end`.as('hoursUnfiled'),
      sql<boolean>`${matterIsActive} and (
        exists (select from document_requests as asked where matter_id = matters.id and asked.status = 'open')
        or (${isUnfiled} and exists (select from amendments where matter_id = matters.id and amendments.status = 'pending'))
        or exists (select from add_on_offers where matter_id = matters.id)
      ) or exists (
        select from deadlines
        where matter_id = matters.id and ${isRunning(today)} and (party = 'owner' or not is_covered)
      )`.as('waitsOnClient'),
    ])
    .where('matters.expertId', '=', viewer.id);
  if (search) {
    const words = search.split(' ').map(containing);
    const names = ofClient(sql`concat_ws(' ', name, business_name)`);
    assigned = assigned.where(sql<boolean>`(
      ${matterMatches(search)} or concat_ws(' ', matters.title, ${names}) ilike all(${words}::text[])
    )`);
  }
  return assigned.as('queue');
}

function isIn(view: View, search: Search): RawBuilder<boolean> {
  const conditions: Record<View, RawBuilder<boolean>> = {
    queue: search ? sql`true` : sql`band <> 'closed'`,
    overdue: sql`band = 'overdue'`,
    to_file: sql`hours_unfiled is not null`,
    waiting: sql`waits_on_client`,
    unread: sql`unread > 0`,
    no_date: sql`band = 'no_date'`,
    closed: sql`band = 'closed'`,
  };
  return conditions[view];
}

const URGENCY = [sql`array_position(${BAND_NAMES}::text[], band)`, sql`coalesce(due_on, 'infinity')`];

const readQueuePage = prepareList(
  ['view'],
  (db: Database, { view, search }: QueueQuery) =>
    db
      .selectFrom(selectAssigned(db, search))
      .select(CARD_COLUMNS)
      .select(['clientName', 'businessName', 'band', 'deadline', 'hoursUnfiled', 'waitsOnClient', 'unread'])
      .where(isIn(view ?? 'queue', search)),
  ({ view }) =>
    view === 'closed'
      ? { by: ['updatedAt', 'id'], direction: 'desc' }
      : { by: [...(view === 'to_file' ? [] : URGENCY), 'createdAt', 'id'], direction: 'asc' },
);

export async function readQueue(
  work: Work,
  expertId: string,
  query: QueueQuery,
): Promise<Page<QueueRow> & { today: Day }> {
  return { ...(await readQueuePage(work, expertId, query)), today: dayInIndia(work.now) };
}

export async function countViews(
  work: Work,
  viewerId: string,
  search?: Search,
): Promise<Record<View, number>> {
  // As an array, because Kysely would turn a column named `to_file` into `toFile`.
  const counts = VIEW_NAMES.map((view) => sql`count(*) filter (where ${isIn(view, search)})`);
  const counting = work.db
    .selectFrom(selectAssigned(work.db, search))
    .select(sql<number[]>`json_build_array(${sql.join(counts)})`.as('totals'));
  const [row] = await runCompiled(work, counting.compile(), { viewerId });
  return Object.fromEntries(VIEW_NAMES.map((view, index) => [view, row?.totals[index]])) as Record<
    View,
    number
  >;
}
