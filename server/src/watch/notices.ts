import { type Day, daysBetween } from '@mohar/domain/india/dates';
import { datedKey } from '@mohar/domain/notifications/needs';
import { alertLink, WATCHES_LINK, watchLink } from '@mohar/domain/watch/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Notice } from '../notifications/notify';
import type { AlertRow } from './find-alerts';
import type { WatchRow } from './find-watches';
import { nameFound } from '@mohar/domain/watch/wording';

export const NOTICE_COLUMNS = [
  'alerts.id',
  'watchId',
  'userId',
  'subject',
  'conflictingName',
  'opposeBy',
] as const;

type Told = Pick<AlertRow, 'id' | 'watchId' | 'userId' | 'subject' | 'conflictingName' | 'opposeBy'>;
export type CorrectedAlert = Told & Pick<AlertRow, 'expertId'>;
type Some<Item> = [Item, ...Item[]];

function byOwner<Item extends { userId: string }>(items: readonly Item[]): Some<Item>[] {
  const groups = new Map<string, Some<Item>>();
  for (const item of items) if (!groups.get(item.userId)?.push(item)) groups.set(item.userId, [item]);
  return [...groups.values()];
}

function linkTo([first, ...others]: Some<Told>): string {
  if (others.length === 0) return alertLink(first.id);
  return others.every(({ watchId }) => watchId === first.watchId) ? watchLink(first.watchId) : WATCHES_LINK;
}

/** One for each owner, led by the first of their alerts. */
export function alertNotices(alerts: readonly Told[], today: Day): Notice[] {
  return byOwner(alerts).map((own) => {
    const [{ userId, subject, conflictingName }] = own;
    const name = nameFound(conflictingName);
    const found = { count: own.length, name, subject };
    const [day] = own.flatMap(({ opposeBy }) => (opposeBy && opposeBy >= today ? opposeBy : [])).sort();
    return {
      userId,
      topic: 'alerts',
      title: phrase('notices.alert.title', { count: own.length, name }),
      body: day ? phrase('notices.alert.opposable', { ...found, day }) : phrase('notices.alert.body', found),
      link: linkTo(own),
      needs: own.map((alert) => ({ kind: 'alert', key: alert.id, about: alert.subject })),
    };
  });
}

/** One for each owner, and one for each of their experts. */
export function corrigendumNotices(alerts: readonly CorrectedAlert[]): Notice[] {
  const forExperts = alerts.flatMap((alert) => (alert.expertId ? { ...alert, userId: alert.expertId } : []));
  return byOwner([...alerts, ...forExperts]).map(([{ id, userId, subject, conflictingName }, ...others]) => ({
    userId,
    topic: 'alerts',
    title: phrase('notices.corrigendum.title', { name: nameFound(conflictingName) }),
    body: phrase('notices.corrigendum.body', { subject, others: others.length }),
    link: alertLink(id),
    mail: true,
  }));
}

/** One for each owner. Give the alerts in order of their last day. */
export function oppositionReminders(alerts: readonly (Told & { opposeBy: Day })[], today: Day): Notice[] {
  return byOwner(alerts).map((own) => {
    const [{ userId, conflictingName: name, opposeBy: day }, ...others] = own;
    return {
      userId,
      topic: 'reminders',
      title: phrase('reminders.opposition.title', { days: daysBetween(today, day), name: nameFound(name) }),
      body: phrase('reminders.opposition.body', { day, others: others.length }),
      link: linkTo(own),
      needs: own.map(({ id, conflictingName, opposeBy }) => ({
        kind: 'opposition',
        key: datedKey(id, opposeBy),
        about: conflictingName,
        task: phrase('reminders.opposition.task'),
        lastDay: opposeBy,
      })),
    };
  });
}

/** One for each owner. Give the watches in order of their end. */
export function termReminders(
  watches: readonly Pick<WatchRow, 'id' | 'userId' | 'subject' | 'endsOn'>[],
  today: Day,
): Notice[] {
  return byOwner(watches).map((own) => {
    const [{ id, userId, subject, endsOn }, ...others] = own;
    const standing = endsOn < today ? 'ended' : 'ending';
    const ending = own
      .filter((watch) => watch.endsOn >= today)
      .map((watch) => ({
        kind: 'watch_term' as const,
        key: datedKey(watch.id, watch.endsOn),
        about: watch.subject,
        task: phrase('reminders.watch.task'),
        lastDay: watch.endsOn,
      }));
    return {
      userId,
      topic: 'reminders',
      title: phrase(`reminders.watch.${standing}.title`, { subject, day: endsOn }),
      body: phrase(`reminders.watch.${standing}.body`, { others: others.length }),
      link: others.length > 0 ? WATCHES_LINK : watchLink(id),
      needs: ending.length > 0 ? ending : [{ kind: 'period_over', key: id, about: subject }],
    };
  });
}
