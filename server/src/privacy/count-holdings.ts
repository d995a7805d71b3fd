import type { Holdings } from '@mohar/domain/privacy/contract';
import { matterIsUnderWay } from '../matters/find-matter';
import type { Work } from '../platform/work';

export function countHoldings({ db }: Work, userId: string): Promise<Holdings> {
  const count = db.fn.countAll().as('count');
  const matters = db.selectFrom('matters').select(count).where('userId', '=', userId);
  const memberships = db.selectFrom('memberships').select(count);
  return db
    .selectNoFrom([
      matters.where(matterIsUnderWay).where('isTracked', '=', false).as('activeMatters'),
      matters.where('status', '=', 'registered').where('kind', '=', 'application').as('registrations'),
      db.selectFrom('documents').select(count).where('userId', '=', userId).as('documents'),
      db
        .selectFrom('consultations')
        .select(count)
        .where('userId', '=', userId)
        .where('status', '=', 'booked')
        .as('upcomingCalls'),
      memberships.where('holderId', '=', userId).as('guests'),
      memberships.where('personId', '=', userId).as('accountsJoined'),
    ])
    .$castTo<Holdings>()
    .executeTakeFirstOrThrow();
}
