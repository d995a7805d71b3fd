import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { RENEWALS_LINK } from '@mohar/domain/renewals/contract';
import { registrationName } from '@mohar/domain/renewals/wording';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { announceMovedDates } from '../notifications/moved-dates';
import type { Derivation } from '../platform/derivations';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { scheduleRenewals } from './schedule-renewals';

const OWNERS_PER_BATCH = 20;
const MOVES = [
  ['dueOn', 'upgrade.renewalMoved'],
  ['restorableUntil', 'upgrade.restorationMoved'],
] as const;

type Scheduled = Matter & Record<(typeof MOVES)[number][0], Day | null>;

function lockScheduled({ db }: Work, userId: string): Promise<Scheduled[]> {
  return db
    .selectFrom('renewalSchedules')
    .innerJoin('matters', 'matters.id', 'matterId')
    .selectAll('matters')
    .select(['dueOn', 'restorableUntil'])
    .where('renewalSchedules.userId', '=', userId)
    .orderBy('matters.id')
    .forNoKeyUpdate('matters')
    .execute();
}

function describeMoves(was: Scheduled | undefined, registration: Scheduled, today: Day): Phrase[] {
  return MOVES.flatMap(([date, message]) => {
    const [before, after] = [was?.[date], registration[date]];
    const isNews = before && after && before !== after && (before >= today || after >= today);
    return isNews ? phrase(message, { name: registrationName(registration), before, after }) : [];
  });
}

async function deriveFor(work: Work, userId: string): Promise<void> {
  const before = await lockScheduled(work, userId);
  if (before.length === 0) return;
  await scheduleRenewals(work, before);
  const former = new Map(before.map((registration) => [registration.id, registration]));
  const movesOf = (registration: Scheduled): Phrase[] =>
    describeMoves(former.get(registration.id), registration, dayInIndia(work.now));
  const after = await lockScheduled(work, userId);
  const first = after.find((registration) => movesOf(registration).length > 0);
  if (!first) return;
  await announceMovedDates(work, { userId, about: first.title, link: RENEWALS_LINK }, after.flatMap(movesOf));
  await markMatterStale(work, before, 'renewals');
}

/** An owner at a time, so that each gets one message however many registrations they hold. */
export const deriveSchedules: Derivation = async (work, cursor) => {
  const { items, next } = await readPage(
    work.db.selectFrom('users').select('id'),
    { cursor, limit: OWNERS_PER_BATCH },
    { by: ['id'], direction: 'asc' },
  );
  for (const { id } of items) await deriveFor(work, id);
  return next;
};
