import { dayInIndia } from '@mohar/domain/india/dates';
import { datedKey, recordIdsIn } from '@mohar/domain/notifications/needs';
import { sql } from 'kysely';
import { followNeeds } from '../notifications/open-needs';
import type { Hooks } from '../platform/hooks';
import type { Work } from '../platform/work';
import { offerStands } from './find-offers';

async function findRunning({ db }: Work, keys: string[]): Promise<string[]> {
  const running = await db
    .selectFrom('deadlines')
    .select(['id', 'dueOn'])
    .where(sql<boolean>`id = any (${recordIdsIn(keys)})`)
    .where('closedAt', 'is', null)
    .execute();
  return running.map(({ id, dueOn }) => datedKey(id, dueOn));
}

async function findWithOffers({ db, now }: Work, matterIds: string[]): Promise<string[]> {
  const offers = await db
    .selectFrom('addOnOffers')
    .innerJoin('matters', 'matters.id', 'matterId')

    .select('matterId')
    .where('matterId', 'in', matterIds)
    .where(offerStands(dayInIndia(now)))
    .execute();
  return offers.map(({ matterId }) => matterId);
}

export function followDocketNeeds(hooks: Hooks): void {
  followNeeds(hooks, 'deadline', findRunning);
  followNeeds(hooks, 'option', findRunning);
  followNeeds(hooks, 'missed', findRunning);
  followNeeds(hooks, 'offer', findWithOffers);
}
