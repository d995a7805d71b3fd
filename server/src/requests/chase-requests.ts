import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Chase } from '../notifications/chase';

/** A matter's open requests are chased together, counting from the newest. */
export const requestChase: Chase = {
  kind: 'request',
  waiting: ({ db }) =>
    db
      .selectFrom('documentRequests')
      .innerJoin('matters', 'matters.id', 'matterId')
      .select(['matters.id as key', 'title as about', 'userId', db.fn.max('raisedAt').as('since')])
      .where('documentRequests.status', '=', 'open')
      .groupBy('matters.id'),
  write: ({ key, about }) => ({
    topic: 'matters',
    title: phrase('reminders.request.title', { matter: about }),
    body: phrase('reminders.request.body'),
    link: matterLink(key),
  }),
};
