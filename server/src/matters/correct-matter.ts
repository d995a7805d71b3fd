import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { dayInIndia, startOfDayInIndia } from '@mohar/domain/india/dates';
import type { mattersApi } from '@mohar/domain/matters/contract';
import { correctRecord, describeCorrection, type OfficeRecord, recordOf } from '@mohar/domain/matters/record';
import { followFilingDate } from '@mohar/domain/matters/term';
import { phrase } from '@mohar/domain/wording/phrase';
import { violates } from '../platform/database';
import { inTransaction, type Work } from '../platform/work';
import { announceCorrection } from './announce-correction';
import { changeMatter } from './change-matter';
import { lockMatterFor, type Matter } from './find-matter';

interface Correction {
  actorId: string;
  reason: string;
}

/** Puts a number or date right by a new event, which keeps the old value and the reason. */
export function correctMatter(
  work: Work,
  actorId: string,
  matterId: string,
  { reason, ...given }: InputOf<typeof mattersApi.correct>['body'],
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockMatterFor(work, actorId, matterId);
    const matter = await saveRecord(work, before, correctRecord(before, given), { actorId, reason });
    if (recordOf(matter).filedOn !== recordOf(before).filedOn) await requireProvisionalFirst(work, matter);
    if (matter.isProvisional) await correctGrantedTerm(work, before, matter, { actorId, reason });
    return matter;
  });
}

async function saveRecord(
  work: Work,
  before: Matter,
  record: OfficeRecord,
  { actorId, reason }: Correction,
): Promise<Matter> {
  const { filedOn, ...columns } = record;
  const filedAt =
    filedOn && filedOn !== recordOf(before).filedOn ? startOfDayInIndia(filedOn) : before.filedAt;
  const matter = await changeMatter(work, before.id, { ...columns, filedAt }).catch((error: unknown) => {
    throw violates(error, 'registrations_added_once')
      ? invalidFields({ registrationNo: 'The client already has a registration with this number' })
      : error;
  });
  const edits = describeCorrection(before, record);
  await announceCorrection(work, {
    before,
    matter,
    title: phrase('matters.recordCorrected'),
    edits,
    reason,
    actorId,
  });
  return matter;
}

async function requireProvisionalFirst({ db }: Work, { id }: Matter): Promise<void> {
  const pairs = await db
    .selectFrom('matters as complete')
    .innerJoin('matters as provisional', 'provisional.id', 'complete.parentId')
    .select(['provisional.filedAt as first', 'complete.filedAt as second'])
    .where('provisional.isProvisional', '=', true)
    .where((where) => where.or({ 'complete.id': id, 'complete.parentId': id }))
    .execute();
  if (pairs.some(({ first, second }) => first && second && dayInIndia(second) < dayInIndia(first)))
    throw invalidFields({ filedOn: phrase('matters.filedBeforeProvisional') });
}

/** A patent granted on a complete specification counts its term from the provisional's filing date. */
async function correctGrantedTerm(
  work: Work,
  before: Matter,
  provisional: Matter,
  correction: Correction,
): Promise<void> {
  const granted = await work.db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.and({ parentId: provisional.id, status: 'registered' }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!granted?.expiresOn || !before.filedAt || !provisional.filedAt) return;
  const expiresOn = followFilingDate(
    granted.expiresOn,
    dayInIndia(before.filedAt),
    dayInIndia(provisional.filedAt),
  );
  if (expiresOn !== granted.expiresOn)
    await saveRecord(work, granted, { ...recordOf(granted), expiresOn }, correction);
}
