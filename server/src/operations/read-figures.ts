import { may } from '@mohar/domain/access/permissions';
import { type Day, startOfDayInIndia } from '@mohar/domain/india/dates';
import { type Figures, HOUR_BANDS } from '@mohar/domain/operations/desk-contract';
import { sql } from 'kysely';
import { selectExperts } from '../experts/find-experts';
import type { Actor, Work } from '../platform/work';

const MOST_EXPERTS_CHARTED = 12;

function sumRevenue({ db }: Work, start: Date): Promise<Figures['revenue']> {
  return db
    .selectFrom('orders')
    .select([
      'serviceType as service',
      db.fn.countAll<number>().as('orders'),
      sql<number>`sum(amount_inr - gov_fee_inr - refunded_inr + refunded_gov_fee_inr)`.as('feesInr'),
    ])
    .where('paidAt', '>=', start)
    .where(sql<boolean>`status = 'paid'`)
    .groupBy('serviceType')
    .orderBy('feesInr', 'desc')
    .execute();
}

function findLoads(work: Work): Promise<Figures['loads']> {
  return selectExperts(work)
    .clearSelect()
    .select(['id', 'name', 'activeMatters', 'takesNewWork'])
    .orderBy('activeMatters', 'desc')
    .orderBy('name')
    .limit(MOST_EXPERTS_CHARTED)
    .execute();
}

async function timeFilings({ db }: Work, start: Date): Promise<Figures['filing']> {
  // A corrected filing date has no time of day, and so can precede a payment on the same day.
  const filings = db
    .selectFrom('matters')
    .innerJoin('orders', 'orders.id', 'matters.orderId')
    .select(sql<number>`greatest(0, date_part('epoch', filed_at - paid_at) / 3600)`.as('hours'))
    .where('filedAt', '>=', start)
    .where(sql<boolean>`grants = 'filing' and service_type = 'trademark'`);
  const { within, medianHours } = await db
    .selectFrom(filings.as('filings'))
    .select([
      sql<number[]>`json_build_array(${sql.join(
        HOUR_BANDS.map((most) => sql`count(*) filter (where hours <= ${most})`),
      )}, count(*))`.as('within'),
      sql<number | null>`percentile_cont(0.5) within group (order by hours)`.as('medianHours'),
    ])
    .executeTakeFirstOrThrow();
  return { bands: within.map((count, at) => count - (within[at - 1] ?? 0)), medianHours };
}

export async function readFigures(work: Work, actor: Actor, from: Day): Promise<Figures> {
  const start = startOfDayInIndia(from);
  const seesWork = may(actor, 'operate');
  const [revenue, loads, filing] = await Promise.all([
    sumRevenue(work, start),
    seesWork ? findLoads(work) : null,
    seesWork ? timeFilings(work, start) : null,
  ]);
  return { revenue, loads, filing };
}
