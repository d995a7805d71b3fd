import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import type { ConcernedWatch, Logo, LogoCounts, LogoPile } from '@mohar/domain/journal/logos-contract';
import { earliestOpposable } from '@mohar/domain/watch/opposition';
import { type Expression, type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { actsFor } from '../platform/access/members';
import { readPage } from '../platform/paging';
import type { SignedLinks } from '../platform/signed-links';
import type { DB, RegisterEntries } from '../platform/tables';
import type { Work } from '../platform/work';
import { pictureUrlOf } from '../register/entry-pictures';
import { isWatchThreadOf } from '../watch/find-watches';
import { awaitsReading } from '../watch/note-concerns';
import { watchedLogo } from '../watch/watched-logo';

type Expert = string | Expression<string>;

/** A watch that names no class covers all of them. */
const coveredClasses = sql<
  number[]
>`coalesce(nullif(watches.classes, '{}'), array(select generate_series(1, 45)::smallint))`;

function watchesOf({ db, now }: Work, expert: Expert): SelectQueryBuilder<DB, 'watches' | 'threads', object> {
  return db
    .selectFrom('watches')
    .innerJoin('threads', 'threads.id', 'watches.threadId')
    .where(isWatchThreadOf(expert))
    .where('watches.kind', '=', 'trademark')
    .where('endsOn', '>=', dayInIndia(now));
}

function watchedClasses(work: Work, expert: Expert): RawBuilder<number[]> {
  return sql`array${watchesOf(work, expert)
    .select(sql`unnest(${coveredClasses})`.as('niceClass'))
    .distinct()}`;
}

/** Logos in the classes that the expert's clients watch, while they can be opposed. */
export function logosFor(work: Work, expert: Expert): SelectQueryBuilder<DB, 'registerEntries', object> {
  return work.db
    .selectFrom('registerEntries')
    .where('pictureId', 'is not', null)
    .where('publishedOn', '>=', earliestOpposable(dayInIndia(work.now)))
    .where('registerEntries.classes', '&&', watchedClasses(work, expert));
}

function pileOf(expertId: string): RawBuilder<LogoPile> {
  return sql`case
    when (select count(*) from logo_reviews where entry_id = register_entries.id and ${actsFor(expertId, 'firm', 'expertId')})
      = (select count(*) from experts where ${actsFor(expertId, 'firm', 'userId')}) then 'reviewed'
    when ${awaitsReading} then 'wordless' else 'worded' end`;
}

export function findLogo(
  work: Work,
  expertId: string,
  entryId: string,
): Promise<Selectable<RegisterEntries>> {
  return logosFor(work, expertId)
    .selectAll()
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => notFound('logo'));
}

export async function listLogos(
  work: Work,
  links: SignedLinks,
  expertId: string,
  { pile, niceClass, ...page }: PageQuery & { pile: LogoPile; niceClass?: number | null },
): Promise<Page<Logo>> {
  const nearest = sql<{ distance: number }>`(
    select (100 - 100 * coalesce(max(closeness), 0))::integer as distance from logo_concerns
    where ${pile === 'wordless'} and entry_id = register_entries.id and watch_id in ${watchesOf(work, expertId).select('watches.id')})`;
  let logos = logosFor(work, expertId)
    .leftJoin('logoReadings', 'entryId', 'id')
    .crossJoinLateral(nearest.as('nearest'))
    .select(['problem', awaitsReading.as('isUnsure'), sql<boolean>`distance < 100`.as('isWorrying')])
    .select(['id', 'applicationNo', 'mark', 'readFromPicture', 'classes', 'proprietor', 'goods'])
    .select(['journalNo', 'journalPage', 'publishedOn', 'pictureId'])
    .where(pileOf(expertId), '=', pile)
    .$narrowType<{ publishedOn: string }>();
  if (niceClass) logos = logos.where(sql<boolean>`${niceClass} = any (classes)`);
  const { items, next } = await readPage(logos, page, {
    by: ['distance', 'publishedOn', 'id'],
    direction: 'asc',
  });
  return {
    items: items.map(({ pictureId, ...logo }) => ({
      ...logo,
      pictureUrl: pictureUrlOf(links, { id: logo.id, pictureId }, work.now),
    })),
    next,
  };
}

export async function countLogos(work: Work, expertId: string, pile: LogoPile): Promise<LogoCounts> {
  const counted = logosFor(work, expertId).select(({ fn }) => fn.countAll<number>().as('count'));
  const [piles, classes, watch] = await Promise.all([
    counted.select(pileOf(expertId).as('pile')).groupBy('pile').execute(),
    counted
      .crossJoinLateral(sql<{ niceClass: number }>`(select unnest(classes) as nice_class)`.as('named'))
      .select('niceClass')
      .where(sql<boolean>`nice_class = any (${watchedClasses(work, expertId)})`)
      .where(pileOf(expertId), '=', pile)
      .groupBy('niceClass')
      .orderBy('niceClass')
      .execute(),
    watchesOf(work, expertId).select('watches.id').limit(1).executeTakeFirst(),
  ]);
  return {
    piles: {
      wordless: 0,
      worded: 0,
      reviewed: 0,
      ...Object.fromEntries(piles.map((row) => [row.pile, row.count])),
    },
    classes,
    hasWatches: watch !== undefined,
  };
}

export async function listConcernedWatches(
  work: Work,
  expertId: string,
  entryId: string,
  page: PageQuery,
): Promise<Page<ConcernedWatch>> {
  const { classes } = await findLogo(work, expertId, entryId);
  const watches = watchesOf(work, expertId)
    .innerJoin('users', 'users.id', 'watches.userId')
    .select(['watches.id', 'subject', 'users.name as clientName', watchedLogo.as('logoDocumentId')])
    .select(
      sql<boolean>`exists (select from alerts where entry_id = ${entryId} and watch_id = watches.id)`.as(
        'isAlerted',
      ),
    )
    .where(sql<boolean>`${coveredClasses} && ${classes}`);
  return readPage(watches, page, { by: ['watches.createdAt', 'watches.id'], direction: 'asc' });
}
