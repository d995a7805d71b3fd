import { type Day, formatDay } from '@mohar/domain/india/dates';
import { counted } from '@mohar/domain/wording/counted';
import { alertLink, WATCHES_LINK, watchLink } from '@mohar/domain/watch/contract';
import { timeToOppose } from '@mohar/domain/watch/wording';
import type { Notice } from '../notifications/notify';
import type { AlertRow } from './find-alerts';
import type { WatchRow } from './find-watches';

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
    const isOne = own.length === 1;
    const [lastDay] = own.flatMap(({ opposeBy }) => (opposeBy && opposeBy >= today ? opposeBy : [])).sort();
    const deadline = lastDay
      ? ` The ${isOne ? 'last day' : 'nearest deadline'} to oppose is ${formatDay(lastDay)}.`
      : '';
    return {
      userId,
      topic: 'alerts',
      title: isOne ? `Watch alert: ${conflictingName}` : counted(own.length, 'new watch alert'),
      body: `${isOne ? '' : 'The closest: '}“${conflictingName}” may conflict with “${subject}”.${deadline}`,
      link: linkTo(own),
      mail: true,
    };
  });
}

/** One for each owner, and one for each of their experts. */
export function corrigendumNotices(alerts: readonly CorrectedAlert[]): Notice[] {
  const forExperts = alerts.flatMap((alert) => (alert.expertId ? { ...alert, userId: alert.expertId } : []));
  return byOwner([...alerts, ...forExperts]).map(([{ id, userId, subject, conflictingName }, ...others]) => {
    const more =
      others.length > 0 ? ` It has corrections for ${counted(others.length, 'other alert')} too.` : '';
    return {
      userId,
      topic: 'alerts',
      title: `Correction in the Journal: ${conflictingName}`,
      body: `The Journal has corrected this application, which may conflict with “${subject}”.${more}`,
      link: alertLink(id),
      mail: true,
    };
  });
}

/** One for each owner. Give the alerts in order of their last day. */
export function oppositionReminders(alerts: readonly (Told & { opposeBy: Day })[], today: Day): Notice[] {
  return byOwner(alerts).map((own) => {
    const [{ userId, conflictingName, opposeBy }, ...others] = own;
    const more =
      others.length > 0 ? ` Time is also running out on ${counted(others.length, 'other alert')}.` : '';
    return {
      userId,
      topic: 'reminders',
      title: `${timeToOppose(opposeBy, today)}: ${conflictingName}`,
      body: `The last day is ${formatDay(opposeBy)}, and it cannot be extended.${more} Dismiss an alert to stop its reminders.`,
      link: linkTo(own),
      mail: true,
      sms: { template: 'reminder', values: ['any opposition', conflictingName, formatDay(opposeBy)] },
    };
  });
}

/** One for each owner. Give the watches in order of their end. */
export function termReminders(
  watches: readonly Pick<WatchRow, 'id' | 'userId' | 'subject' | 'endsOn'>[],
  today: Day,
): Notice[] {
  return byOwner(watches).map(([{ id, userId, subject, endsOn }, ...others]) => {
    const hasEnded = endsOn < today;
    const advice = hasEnded
      ? 'Its alerts stay, but no new ones come until you renew it.'
      : 'Renew it, and the new term starts when this one ends.';
    return {
      userId,
      topic: 'reminders',
      title: `Your watch on “${subject}” ${hasEnded ? 'ended' : 'ends'} on ${formatDay(endsOn)}`,
      body: others.length > 0 ? `${advice} You have ${others.length} more to renew.` : advice,
      link: others.length > 0 ? WATCHES_LINK : watchLink(id),
      mail: true,
      sms: hasEnded
        ? undefined
        : { template: 'reminder', values: ['Watch renewal', subject, formatDay(endsOn)] },
    };
  });
}
