import { type Day, financialYearOf } from '@mohar/domain/india/dates';
import type { SpendingSummary } from '@mohar/domain/spending/contract';
import { financialYearAt, monthsOf } from '@mohar/domain/spending/financial-year';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

type Figures = Record<'total' | 'govFees' | 'orders', number>;

function sumOf(groups: Figures[], figure: keyof Figures = 'total'): number {
  return groups.reduce((sum, group) => sum + group[figure], 0);
}

export async function sumSpending(
  { db, now }: Work,
  userId: string,
  chosenYear?: number | null,
): Promise<SpendingSummary> {
  const month = sql<Day>`date_trunc('month', paid_at at time zone 'Asia/Kolkata')::date`.as('month');
  const orders = db
    .selectFrom('orders')
    .where('orders.userId', '=', userId)
    .groupBy(sql`month, refunded_in`);
  const credited = orders
    .innerJoin('invoices', 'invoices.orderId', 'orders.id')
    .select([
      month,
      sql<number | null>`financial_year`.as('refundedIn'),
      sql<number>`-sum((particulars #>> '{fees,amountInr}')::integer)`.as('total'),
      sql<number>`-sum((particulars #>> '{fees,govFeeInr}')::integer)`.as('govFees'),
      sql<number>`0`.as('orders'),
    ])
    .where('refundedInr', '>', sql.lit(0))
    .where('kind', '=', 'credit_note');
  // Payments by month, and below zero, the credit notes against each month's by the year of their issue.
  const rows = await orders
    .select([
      month,
      sql<number | null>`null::integer`.as('refundedIn'),
      sql<number>`sum(amount_inr)`.as('total'),
      sql<number>`sum(gov_fee_inr)`.as('govFees'),
      sql<number>`count(*) filter (where refunded_at is null)`.as('orders'),
    ])
    .where('paidAt', 'is not', null)
    .unionAll(credited)
    .orderBy('month', 'desc')
    .execute();
  const groups = rows.map((row) => ({ ...row, paidIn: financialYearOf(row.month) }));
  const thisYear = financialYearAt(now);
  const year = chosenYear ?? groups[0]?.paidIn ?? thisYear;
  const paperYears = groups.flatMap(({ paidIn, refundedIn }) => [paidIn, refundedIn ?? paidIn]);
  const spent = groups.filter(({ paidIn }) => paidIn === year);
  const acrossYears = groups.filter(({ paidIn, refundedIn }) => refundedIn && refundedIn !== paidIn);
  const refundedLaterInr = Math.abs(sumOf(acrossYears.filter(({ paidIn }) => paidIn === year)));
  const refundsOfEarlierInr = Math.abs(sumOf(acrossYears.filter(({ refundedIn }) => refundedIn === year)));
  const totalInr = sumOf(spent);
  return {
    year,
    years: [...new Set([thisYear, ...paperYears])].sort((a, b) => b - a),
    totalInr,
    refundedLaterInr,
    refundsOfEarlierInr,
    papersTotalInr: totalInr + refundedLaterInr - refundsOfEarlierInr,
    govFeesInr: sumOf(spent, 'govFees'),
    serviceFeesInr: totalInr - sumOf(spent, 'govFees'),
    orderCount: sumOf(spent, 'orders'),
    months: monthsOf(year).map((month) => ({
      month,
      totalInr: sumOf(spent.filter((group) => group.month === month)),
    })),
  };
}
