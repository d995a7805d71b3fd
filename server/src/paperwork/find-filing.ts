import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { describeCredential } from '@mohar/domain/experts/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { type Intake, isIntake } from '@mohar/domain/intake/intake';
import type { KnownOwner } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { ownerOnRecord } from '@mohar/domain/renewals/purchases';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';

/** Only an application made through Mohar has paperwork. */
export function intakeOf({ kind, intake }: Pick<Matter, 'kind' | 'intake'>): Intake {
  if (kind !== 'application' || !isIntake(intake)) throw notFound('application');
  return intake;
}

/** With no access check. `officeAddress` is the agent's address for service. */
export async function findFiling({ db }: Work, matterId: string, officeAddress: string): Promise<Filing> {
  const row = await db
    .selectFrom('matters')
    .innerJoin('users as client', 'client.id', 'matters.userId')
    .innerJoin('experts', 'experts.userId', 'matters.expertId')
    .innerJoin('users as agent', 'agent.id', 'matters.expertId')
    .leftJoin('orders', 'orders.id', 'matters.orderId')
    .leftJoin('matters as provisional', 'provisional.id', 'matters.parentId')
    .select(['matters.kind', 'matters.intake', 'orders.govFeeInr'])
    .select(['client.phone as clientPhone', 'client.email as clientEmail'])
    .select(['agent.id', 'agent.name', 'agent.phone', 'agent.email', 'credential', 'credentialNo'])
    .select(['provisional.applicationNo', 'provisional.filedAt'])
    .where('matters.id', '=', matterId)
    .executeTakeFirstOrThrow(() =>
      conflict('no_expert', 'Your papers will be ready once you have an expert'),
    );
  const { name, phone, email, applicationNo, filedAt } = row;
  return {
    intake: intakeOf(row),
    client: { phone: row.clientPhone, email: row.clientEmail },
    agent: { name, phone, email, credential: describeCredential(row), address: officeAddress },
    govFeePaise: row.govFeeInr ?? 0,
    provisional: filedAt && { applicationNo, filedOn: dayInIndia(filedAt) },
  };
}

export async function findLastOwner({ db }: Work, userId: string): Promise<KnownOwner | null> {
  const latest = await db
    .selectFrom('matters')
    .select('intake')
    .where('userId', '=', userId)
    // A change of owner is left out, since it may name the buyer of a mark that was sold.
    .where(
      sql<boolean>`(kind = 'application' or (intake ->> 'change' = 'name_or_address' and status <> 'abandoned'))`,
    )
    .where('orderId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? ownerOnRecord(latest.intake) : null;
}
