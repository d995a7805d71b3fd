import type { Brand } from '@mohar/domain/brands/contract';
import { gapsOf } from '@mohar/domain/brands/gaps';
import { nameOfBrand } from '@mohar/domain/brands/group-by-brand';
import { notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { markAppliedFor } from '@mohar/domain/matters/intake-of';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { findForeignFilings } from '../abroad/find-filings';
import { isRunning } from '../docket/find-deadlines';
import { cardOf, findMatterFor, type Matter } from '../matters/find-matter';
import { toJson } from '../platform/database';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

const DATES_SHOWN = 6;

async function findDates({ db, now }: Work, markIds: string[]): Promise<Sendable<Brand['dates']>> {
  const today = dayInIndia(now);
  const { rows } = await sql<Sendable<Brand['dates'][number]>>`
    select title, due_on, count(distinct matter_id), min(matter_id::text) as matter_id from (
      select matter_id, title, due_on from deadlines where ${isRunning(today)} and not is_minor
      union all
      select matter_id, ${toJson(phrase('brands.dates.renewal'))}, due_on from renewal_schedules
      where restorable_until >= ${today} and not is_ordered and not is_muted
    ) as dates
    where matter_id = any (${markIds})
    group by title, due_on order by due_on limit ${DATES_SHOWN}`.execute(db);
  return rows;
}

function findWatches(
  { db, now }: Work,
  { userId, brandKey }: Matter,
  markIds: string[],
): Promise<Brand['watches']> {
  return db
    .selectFrom('watches')
    .select(['id', 'subject', 'endsOn'])
    .select(
      sql<number>`(select count(*) from alerts where watch_id = watches.id and status = 'new')`.as(
        'newAlerts',
      ),
    )
    .where((where) => where.and({ userId, kind: 'trademark' }))
    .where('endsOn', '>=', dayInIndia(now))
    .where(sql<boolean>`(brand_key(subject) = ${brandKey} or matter_id = any (${markIds}))`)
    .orderBy('createdAt')
    .execute();
}

export async function readBrand(work: Work, personId: string, matterId: string): Promise<Sendable<Brand>> {
  const matter = await findMatterFor(work, personId, matterId);
  const { userId, brandKey } = matter;
  if (!brandKey) throw notFound('brand');
  const marks = await work.db
    .selectFrom('matters')
    .leftJoin('renewalSchedules', 'matterId', 'matters.id')
    .selectAll('matters')
    .select('restorableUntil')
    .where((where) => where.and({ 'matters.userId': userId, brandKey }))
    .orderBy('createdAt')
    .orderBy(sql`lead_id is not null`)
    .orderBy('niceClass')
    .execute();
  const markIds = marks.map(({ id }) => id);
  const applications = marks.flatMap((mark) => markAppliedFor(mark) ?? []);
  const latest = applications.findLast(({ markText }) =>
    marks.some(({ title, brandName }) => title === markText && !brandName),
  );
  const logoDocumentId = applications.findLast((each) => each.logoDocumentId)?.logoDocumentId;
  const [oldest = matter, ...later] = marks;
  return {
    name: nameOfBrand([oldest, ...later]),
    marks: marks.map(cardOf),
    gaps: gapsOf(marks, applications, dayInIndia(work.now)),
    watches: await findWatches(work, matter, markIds),
    foreignFilings: await findForeignFilings(work, markIds),
    dates: await findDates(work, markIds),
    lastAnswers: latest ? { ...latest, logoDocumentId } : null,
  };
}
