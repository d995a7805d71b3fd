import { conflict } from '@mohar/domain/contract/refusal';
import { describeCredential } from '@mohar/domain/experts/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import type { Intake } from '@mohar/domain/intake/intake';
import { type KnownOwner, nameOwners, ownersOf } from '@mohar/domain/intake/owner';
import { ownerOnRecord, requireIntake } from '@mohar/domain/matters/intake-of';
import { awaitsFiling } from '@mohar/domain/matters/status';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { isShared } from '@mohar/domain/paperwork/papers';
import { phrase } from '@mohar/domain/wording/phrase';
import { type Expression, sql } from 'kysely';
import { boughtWith } from '../matters/bought-together';
import { matterIsUnderWay, statusIs } from '../matters/find-matter';
import type { Work } from '../platform/work';

const RECENT_FILINGS = 50;

/** The agent's address for service. */
export type Office = Pick<Filing['agent'], 'address' | 'state'>;

/** This application, and the unfiled ones that its owners have with the same expert. */
export function findAuthorised(work: Work, matterId: string): Promise<Intake[]> {
  return findWithOthers(work, matterId, statusIs(awaitsFiling));
}

/** This application, and those that its owners ordered with it. */
function findOrderedTogether(work: Work, matterId: string): Promise<Intake[]> {
  return findWithOthers(work, matterId, sql`${boughtWith('own', 'matters')} and ${matterIsUnderWay}`);
}

async function findWithOthers(
  { db }: Work,
  matterId: string,
  isWanted: Expression<boolean>,
): Promise<Intake[]> {
  const matters = await db
    .selectFrom('matters as own')
    .innerJoin('matters', 'matters.userId', 'own.userId')
    .select(['matters.kind', 'matters.intake'])
    .where('own.id', '=', matterId)
    .where(sql<boolean>`(matters.id = own.id or ${isWanted})`)
    .where(
      sql<boolean>`(matters.expert_id, matters."right", matters.kind, owners_key(matters.intake))
        = (own.expert_id, own."right", own.kind, owners_key(own.intake))`,
    )
    .orderBy('matters.title')
    .orderBy('matters.niceClass')
    .orderBy('matters.isLogo')
    .execute();
  return matters.map((matter) => requireIntake(matter, 'application'));
}

/** With no access check. */
export async function findFiling(work: Work, matterId: string, { address, state }: Office): Promise<Filing> {
  const row = await work.db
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
    .executeTakeFirstOrThrow(() => conflict('no_expert', phrase('paperwork.noExpert')));
  const { name, phone, email, applicationNo, filedAt } = row;
  const intake = requireIntake(row, 'application');
  return {
    intake,
    authorised: isShared(row, 'authorisation') ? await findAuthorised(work, matterId) : null,
    orderedTogether: await findOrderedTogether(work, matterId),
    client: { phone: row.clientPhone, email: row.clientEmail },
    agent: { name, phone, email, credential: describeCredential(row), address, state },
    govFeePaise: row.govFeeInr ?? 0,
    provisional: filedAt && { applicationNo, filedOn: dayInIndia(filedAt) },
  };
}

/** The owners named in the latest filings, newest first, each once. */
export async function findRecentOwners({ db }: Work, userId: string): Promise<KnownOwner[]> {
  const latest = await db
    .selectFrom('matters')
    .select('intake')
    .where('userId', '=', userId)
    // A change of owner is left out, since it may name the buyer of a mark that was sold.
    .where(sql<boolean>`(kind = 'application' or (intake ->> 'change' <> 'owner' and status <> 'abandoned'))`)
    .where('orderId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_FILINGS)
    .execute();
  const owners = latest.flatMap((matter) => ownerOnRecord(matter) ?? []);
  const names = owners.map((owner) => nameOwners(ownersOf(owner)));
  return owners.filter((owner, at) => names.indexOf(nameOwners(ownersOf(owner))) === at);
}
