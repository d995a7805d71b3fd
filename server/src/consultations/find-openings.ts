import type { Allowance, Openings } from '@mohar/domain/consultations/contract';
import { freeSlots } from '@mohar/domain/consultations/slots';
import type { Obstacle } from '@mohar/domain/consultations/status';
import { isEngaged } from '@mohar/domain/matters/status';
import { sql } from 'kysely';
import { expertCardOf } from '../experts/find-experts';
import { findMatterFor, type Matter, matterIsEngaged } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { expertsToCall, readCalendars } from './calendars';
import { countCredits, type Credit, oldestCredit } from './credits';
import { callIsUpcoming } from './find-consultations';

const MATTERS_OFFERED = 5;

interface Entitlement {
  obstacle: Obstacle | null;
  upcomingId?: string;
  /** What pays for a call with no matter. */
  credit?: Credit;
}

export async function readEntitlement(
  work: Work,
  userId: string,
  matter: Matter | null,
): Promise<Entitlement> {
  if (!matter) {
    const credit = await oldestCredit(work, userId);
    return { obstacle: credit ? null : 'no_credit', credit };
  }
  const upcoming = await work.db
    .selectFrom('consultations')
    .select('id')
    .where('matterId', '=', matter.id)
    .where(callIsUpcoming)
    .executeTakeFirst();
  if (upcoming) return { obstacle: 'already_booked', upcomingId: upcoming.id };
  if (!isEngaged(matter)) return { obstacle: 'matter_closed' };
  return { obstacle: matter.expertId ? null : 'no_expert' };
}

export async function findOpenings(
  work: Work,
  userId: string,
  matterId?: string | null,
): Promise<Sendable<Openings>> {
  const matter = matterId ? await findMatterFor(work, asAccount(userId), matterId) : null;
  const expertId = matter?.expertId ?? null;
  const { obstacle, upcomingId = null } = await readEntitlement(work, userId, matter);
  const { expert } = await work.db
    .selectNoFrom(expertCardOf(sql.val(expertId)).as('expert'))
    .executeTakeFirstOrThrow();
  // Someone who has yet to buy a call may see how soon they could have it.
  const showsSlots = obstacle === null || obstacle === 'no_credit';
  const days = showsSlots
    ? freeSlots(await readCalendars(work, expertsToCall(expertId), userId), work.now)
    : [];
  return { matterTitle: matter?.title ?? null, expert, obstacle, upcomingId, days };
}

export async function readAllowance(work: Work, userId: string): Promise<Allowance> {
  const matters = await work.db
    .selectFrom('matters')
    .innerJoin('users', 'users.id', 'matters.expertId')
    .select(['matters.id', 'title', 'users.name as expertName'])
    .where('matters.userId', '=', userId)
    .where(matterIsEngaged)
    .where(
      sql<boolean>`not exists (select from consultations where matter_id = matters.id and ${callIsUpcoming})`,
    )
    .orderBy('matters.updatedAt', 'desc')
    .limit(MATTERS_OFFERED)
    .execute();
  return { credits: await countCredits(work, userId), matters };
}
