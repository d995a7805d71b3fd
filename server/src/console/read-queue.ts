import type { consoleApi, QueueItem } from '@mohar/domain/console/contract';
import { type Band, type View, VIEW_NAMES } from '@mohar/domain/console/views';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { SOON_DAYS } from '@mohar/domain/docket/wording';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type Compilable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { offerStands } from '../docket/find-offers';
import { CARD_COLUMNS, type MatterCardRow, matterIsEngaged } from '../matters/find-matter';
import { matchesStaffSearch } from '../matters/staff-search';
import { actsFor, type Person, readAccess } from '../platform/access/members';
import { type Database } from '../platform/database';
import { cutToPage, type Ordering, pageOf, type Positioned, selectPage } from '../platform/paging';
import { given, prepare, runCompiled, viewer, viewerAtOneDesk } from '../platform/prepared';
import type { DB, QueuePlaces } from '../platform/tables';
import type { Work } from '../platform/work';

export type QueueRow = MatterCardRow & Omit<QueueItem, keyof MatterCardRow>;

type QueueQuery = InputOf<typeof consoleApi.queue>['query'];
type Search = string | null | undefined;
type DeskQuery = QueueQuery & { desks: Person };
type Placed = QueueRow & Pick<QueuePlaces, 'dueOn' | 'matterId'> & { openedAt: Date; section: Band };
type Queue = SelectQueryBuilder<DB & { queue: Placed }, 'queue', QueueRow>;

const { now, today } = viewer;
const lastDaySoon = sql`${today} + ${sql.lit(SOON_DAYS)}`;
const isUnfiled = sql`resting_band = 'to_file'`;

function selectFromQueue(db: Database, rows: RawBuilder<Placed>): Queue {
  return db.selectFrom(rows.as('queue')).$castTo();
}

/** What the order does not need is a subquery, not a join, so that PostgreSQL works it out for one page only. */
function selectAssigned(
  db: Database,
  { search, desks }: DeskQuery,
  section: RawBuilder<Band> = sql`resting_band`,
): Queue {
  let assigned = db
    .selectFrom('queuePlaces as place')
    .innerJoin('matters', 'matters.id', 'place.matterId')
    .leftJoin('users as client', 'client.id', 'matters.userId')
    .select(CARD_COLUMNS.map((column) => `matters.${column}` as const))
    .select(['restingBand', 'dueOn', 'openedAt', 'matterId', 'client.name as clientName', 'businessName'])
    .select([
      section.as('section'),
      sql<number>`coalesce((select unread from unread_threads where (user_id, thread_id) = (${viewer.id}, matters.thread_id)), 0)`.as(
        'unread',
      ),
      sql<QueueItem['deadline']>`(
        select json_build_object('title', title, 'dueOn', due_on, 'party', party, 'isCovered', is_covered, 'isEstimate', is_estimate)
        from deadlines where id = deadline_id
      )`.as('deadline'),
      sql<Band>`case
        when due_on < ${today} then 'overdue' when due_on <= ${lastDaySoon} then 'soon' else resting_band
      end`.as('band'),
      sql<number | null>`case when ${isUnfiled}
        then greatest(0, floor(date_part('epoch', ${now} - opened_at) / 3600))::integer
      end`.as('hoursUnfiled'),
      sql<boolean>`client_owes_until >= ${today} or ${matterIsEngaged} and (
        exists (select from document_requests as asked where matter_id = matters.id and asked.status = 'open')
        or (${isUnfiled} and exists (select from amendments where matter_id = matters.id and amendments.status = 'pending'))
        or exists (select from add_on_offers where matter_id = matters.id and ${offerStands(today)})
      )`.as('waitsOnClient'),
    ])
    .where(actsFor(desks, 'firm', 'place.expertId'))
    .where('holdsAfter', '<', today)
    .where('holdsUntil', '>=', today);
  if (search) assigned = assigned.where(matchesStaffSearch(search));
  return selectFromQueue(db, sql`${assigned}`);
}

function isIn(view: View, search: Search): RawBuilder<boolean> {
  const conditions: Record<View, RawBuilder<boolean>> = {
    queue: search ? sql`true` : sql`resting_band < 'closed'`,
    overdue: sql`due_on < ${today}`,
    to_file: sql`${isUnfiled}`,
    waiting: sql`resting_band < 'closed' and waits_on_client`,
    unread: sql`unread > 0`,
    no_date: sql`resting_band = 'no_date'`,
    closed: sql`resting_band = 'closed'`,
  };
  return conditions[view];
}

/** Whatever is overdue or due soon comes first, by date alone. The rest follows, band by band. */
function selectView(db: Database, query: DeskQuery, cut: (arm: Queue) => Queue): Queue {
  const { view, search } = query;
  const inView = (section?: RawBuilder<Band>): Queue =>
    selectAssigned(db, query, section).where(isIn(view ?? 'queue', search));
  if (view === 'closed' || view === 'to_file') return inView();
  const pressing = inView(sql`'soon'::queue_band`).where(
    sql<boolean>`due_on <= ${lastDaySoon} and due_on < 'infinity'`,
  );
  const rest = inView().where(sql<boolean>`due_on > ${lastDaySoon}`);
  return selectFromQueue(db, sql`(${cut(pressing).selectAll()} union all ${cut(rest).selectAll()})`);
}

function orderingOf({ view }: QueueQuery): Ordering<DB & { queue: Placed }, 'queue'> {
  if (view === 'closed') return { by: ['updatedAt', 'id'], direction: 'desc' };
  if (view === 'to_file') return { by: ['openedAt', 'matterId'], direction: 'asc' };
  return { by: ['section', 'dueOn', 'openedAt', 'matterId'], direction: 'asc' };
}

function selectQueuePage(db: Database, query: DeskQuery, after: string[]): Compilable<Positioned<QueueRow>> {
  const page = [orderingOf(query), given<number>('rows'), after] as const;
  // Each arm of the union is cut to the page too, so that it is read in the order of an index of its own.
  const rows = selectView(db, query, (arm) => cutToPage(arm, ...page))
    .select(CARD_COLUMNS)
    .select(['clientName', 'businessName', 'band', 'deadline', 'hoursUnfiled', 'waitsOnClient', 'unread']);
  return selectPage(rows, ...page);
}

const readOpeningPage = prepare((db) => selectQueuePage(db, { desks: viewerAtOneDesk }, []));

export async function readQueue(
  work: Work,
  viewerId: string,
  query: QueueQuery,
): Promise<Page<QueueRow> & { today: Day }> {
  const desks = await readAccess(work, viewerId);
  const deskId = desks?.deskIds.length === 1 && desks.deskIds[0];
  const isOpening = deskId && (query.view ?? 'queue') === 'queue' && !query.search && !query.cursor;
  const page = await pageOf<QueueRow>(query, orderingOf(query).by.length, (rows, after) =>
    isOpening
      ? readOpeningPage(work, { viewerId, deskId, rows })
      : runCompiled(work, selectQueuePage(work.db, { ...query, desks: desks ?? viewerId }, after).compile(), {
          viewerId,
          rows,
        }),
  );
  return { ...page, today: dayInIndia(work.now) };
}

export async function countViews(
  work: Work,
  viewerId: string,
  search?: Search,
): Promise<Record<View, number>> {
  // As an array, because Kysely would turn a column named `to_file` into `toFile`.
  const counts = VIEW_NAMES.map((view) => sql`count(*) filter (where ${isIn(view, search)})`);
  const counting = selectAssigned(work.db, {
    search,
    desks: (await readAccess(work, viewerId)) ?? viewerId,
  }).select(sql<number[]>`json_build_array(${sql.join(counts)})`.as('totals'));
  const [row] = await runCompiled(work, counting.compile(), { viewerId });
  return Object.fromEntries(VIEW_NAMES.map((view, index) => [view, row?.totals[index]])) as Record<
    View,
    number
  >;
}
