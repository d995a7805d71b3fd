import { conflict } from '@mohar/domain/contract/refusal';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { isActive, isLost } from '@mohar/domain/matters/status';
import {
  endOfPatentYear,
  endsPatentYear,
  FREE_YEARS,
  patentYearsBy,
} from '@mohar/domain/renewals/patent-years';
import { hasYearlyFees, isRegistration } from '@mohar/domain/renewals/registration';
import { findRenewalOf } from '@mohar/domain/renewals/standing';
import { sql } from 'kysely';
import { changeMatter, markMatterStale } from '../matters/change-matter';
import {
  findMatterFor,
  lockMatter,
  type Matter,
  matterIsEngaged,
  matterIsUnderWay,
} from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { type Assignment, assignThread } from '../threads/threads';
import { findWorkOn, lockClassesOf } from './find-registrations';
import { scheduleRenewals } from './schedule-renewals';
import { extendTerm, recordOwner, undoUpdates } from './update-registration';

interface Move {
  before: Matter;
  matter: Matter;
  actorId: string | null;
}

/** Keeps a registration and its reminders in step with its own moves, and those of the work ordered on it. */
export async function followMatter(work: Work, move: Move): Promise<void> {
  const { before, matter } = move;
  if (matter.type === 'renewal' && matter.parentId) {
    if (matter.kind === 'maintenance')
      await lockClassesOf(work, await findMatterFor(work, asAccount(matter.userId), matter.parentId));
    await followWork(work, await lockMatter(work, matter.parentId), move);
    await reschedule(work, await lockMatter(work, matter.parentId));
  } else if (isRegistration(matter) || isRegistration(before)) {
    await reschedule(work, await alignPaidUntil(work, move));
    if (matter.registrationNo && matter.registrationNo !== before.registrationNo)
      await renumberWork(work, matter);
  }
}

/** A renewal or change that is under way goes by the corrected number. */
async function renumberWork(work: Work, { id, registrationNo }: Matter): Promise<void> {
  const ordered = await work.db
    .selectFrom('matters')
    .select('id')
    .where('parentId', '=', id)
    .where(matterIsEngaged)
    .execute();
  for (const each of ordered)
    await changeMatter(work, each.id, { intake: sql`intake || ${toJson({ registrationNo })}` });
}

async function reschedule(work: Work, matter: Matter): Promise<void> {
  if (isRegistration(matter)) await scheduleRenewals(work, [matter]);
  else await work.db.deleteFrom('renewalSchedules').where('matterId', '=', matter.id).execute();
  await markMatterStale(work, matter, 'renewals');
}

/** At grant no yearly fee has been paid. Later, the years paid for follow a corrected filing date. */
async function alignPaidUntil(work: Work, { before, matter }: Move): Promise<Matter> {
  const { right, expiresOn, paidUntil } = matter;
  if (!hasYearlyFees(right) || !expiresOn || (paidUntil && endsPatentYear(expiresOn, paidUntil)))
    return matter;
  const years = paidUntil && before.expiresOn ? patentYearsBy(before.expiresOn, paidUntil) : FREE_YEARS;
  return changeMatter(work, matter.id, { paidUntil: endOfPatentYear(expiresOn, years) });
}

async function followWork(
  work: Work,
  registration: Matter,
  { before, matter, actorId }: Move,
): Promise<void> {
  if (isLost(before.status) && isActive(matter.status)) await requireReopenable(work, registration, matter);
  if (matter.expertId && !registration.expertId) await entrust(work, registration, matter.expertId);
  if (before.status === matter.status) return;
  const completion = { matter, registration, actorId };
  if (before.status === 'registered') await undoUpdates(work, completion);
  if (matter.status === 'registered')
    await (matter.kind === 'renewal' ? extendTerm : recordOwner)(work, completion);
}

/** Whoever works on a registration obtained elsewhere must be able to read it and put its dates right. */
async function entrust(work: Work, registration: Matter, expertId: string): Promise<void> {
  await markMatterStale(work, registration);
  await changeMatter(work, registration.id, { expertId });
  await assignThread(work, registration.threadId, expertId);
}

/** When work under way is reassigned, a registration obtained elsewhere goes with it. */
export async function followReassignment(
  work: Work,
  { threads, expertId, formerExpertId }: Assignment,
): Promise<void> {
  if (!formerExpertId) return;
  const threadIds = threads.map(({ id }) => id);
  const ordered = await work.db
    .selectFrom('matters')
    .select('parentId')
    .where('threadId', 'in', threadIds)
    .where('type', '=', 'renewal')
    .where(matterIsUnderWay)
    .execute();
  if (ordered.length === 0) return;
  const parentIds = ordered.map(({ parentId }) => parentId);
  const registrations = await work.db
    .selectFrom('matters')
    .selectAll()
    .where('id', 'in', parentIds)
    .where('orderId', 'is', null)
    .where('expertId', '=', formerExpertId)
    .forNoKeyUpdate()
    .execute();
  for (const registration of registrations) await entrust(work, registration, expertId);
}

async function requireReopenable(work: Work, registration: Matter, matter: Matter): Promise<void> {
  if (!isRegistration(registration))
    throw conflict('not_a_registration', 'The registration behind this matter has been taken back.');
  if (matter.kind !== 'renewal') return;
  const renewals = await findWorkOn(work, [registration], 'renewal');
  const others = renewals.filter((other) => other.id !== matter.id && !isLost(other.status));
  if (findRenewalOf(registration.right, requireIntake(matter, 'renewal'), others))
    throw conflict('ordered_again', 'The client has since ordered this renewal again.');
}
