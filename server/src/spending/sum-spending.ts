import { type Day, dayInIndia, financialYearOf } from '@mohar/domain/india/dates';
import type { SpendingSummary } from '@mohar/domain/spending/contract';
import { monthsOf } from '@mohar/domain/spending/financial-year';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

export async function sumSpending(
  { db, now }: Work,
  userId: string,
  chosenYear?: number | null,
): Promise<SpendingSummary> {
  const months = await db
    .selectFrom('orders')
    .select([
      sql<Day>`date_trunc('month', paid_at at time zone 'Asia/Kolkata')::date`.as('month'),
      sql<number>`coalesce(sum(amount_inr) filter (where status = 'paid'), 0)`.as('total'),
      sql<number>`coalesce(sum(gov_fee_inr) filter (where status = 'paid'), 0)`.as('govFees'),
      sql<number>`count(*) filter (where status = 'paid')`.as('orders'),
    ])
    .where('userId', '=', userId)
    .where('paidAt', 'is not', null)
    .groupBy('month')
    .orderBy('month', 'desc')
    .execute();
  const thisYear = financialYearOf(dayInIndia(now));
  const paidYears = months.map(({ month }) => financialYearOf(month));
  const year = chosenYear ?? paidYears[0] ?? thisYear;
  const inYear = months.filter(({ month }) => financialYearOf(month) === year);
  const sumOf = (figure: 'total' | 'govFees' | 'orders'): number =>
    inYear.reduce((sum, month) => sum + month[figure], 0);
  return {
    year,
    years: [...new Set([thisYear, ...paidYears])].sort((a, b) => b - a),
    totalInr: sumOf('total'),
    govFeesInr: sumOf('govFees'),
    serviceFeesInr: sumOf('total') - sumOf('govFees'),
    orderCount: sumOf('orders'),
    months: monthsOf(year).map((month) => ({
      month,
      totalInr: inYear.find((row) => row.month === month)?.total ?? 0,
    })),
  };
}
