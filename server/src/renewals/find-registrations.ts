import { notFound } from '@mohar/domain/contract/refusal';
import type { Day } from '@mohar/domain/india/dates';
import { isActive } from '@mohar/domain/matters/status';
import type { RenewalGroup } from '@mohar/domain/renewals/contract';
import type { RenewalsOnMatter } from '@mohar/domain/renewals/matter-part';
import { isRegistration } from '@mohar/domain/renewals/registration';
import type { Period } from '@mohar/domain/renewals/standing';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { lockMatterFor, type Matter, statusIs } from '../matters/find-matter';
import type { Person } from '../platform/access/members';
import type { Work } from '../platform/work';

export const REGISTRATION_COLUMNS = [
  'matters.id',
  'type',
  'right',
  'title',
  'niceClass',
  'registrationNo',
  'registeredOn',
  'expiresOn',
  'paidUntil',
] as const;

/** A column for a query on `matters`: the renewals of that row that are paid for and not finished. */
export const underWay = sql<RenewalsOnMatter['underWay']>`(
  select coalesce(json_agg(
    json_build_object('id', renewal.id, 'runsFrom', renewal.intake -> 'runsFrom', 'period', renewal.intake -> 'period') order by renewal.created_at), '[]')
  from matters as renewal
  where renewal.parent_id = matters.id and renewal.kind = 'renewal' and ${statusIs(isActive, 'renewal.status')}
)`;

/** A column for a query on `renewal_schedules`. */
export function renewalGroupOn(today: Day | Expression<Day>): RawBuilder<RenewalGroup> {
  return sql<RenewalGroup>`case
    when is_ordered then 'ordered'
    when due_on is null or restorable_until < ${today} then 'none'
    when due_on < ${today} then 'overdue'
    when opens_on <= ${today} then 'open'
    else 'later'
  end`;
}

/** For its owner or its present expert. */
export async function lockRegistrationFor(work: Work, person: Person, matterId: string): Promise<Matter> {
  const matter = await lockMatterFor(work, person, matterId);
  if (!isRegistration(matter)) throw notFound('registration');
  return matter;
}

/**
 * A mark registered in several classes is one entry on the register, and one matter here for each class.
 * Take this before the lock on any one of them.
 */
export function lockClassesOf({ db }: Work, { userId, type, registrationNo }: Matter): Promise<Matter[]> {
  return db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.and({ userId, type, registrationNo, kind: 'application', status: 'registered' }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Every renewal, or every change of record, ever ordered for these registrations. */
export function findWorkOn(
  { db }: Work,
  registrations: Pick<Matter, 'id'>[],
  kind: 'renewal' | 'maintenance',
): Promise<(Matter & { runsFrom: string; period: Period })[]> {
  return db
    .selectFrom('matters')
    .selectAll()
    .select(sql<string>`intake ->> 'runsFrom'`.as('runsFrom'))
    .select(sql<Period>`intake ->> 'period'`.as('period'))
    .where(sql<boolean>`parent_id = any(${registrations.map(({ id }) => id)}::uuid[])`)
    .where('kind', '=', kind)
    .execute();
}
