import type { MessageCard } from '../chat/contract';
import { nameClasses } from '../classes/nice-classes';
import { type Day, dayInIndia, daysBetween, formatDay, type Instant } from '../india/dates';
import { counted } from '../wording/counted';
import { alertLink, type AlertStatus, type AlertSummary, type Watch, type WatchKind } from './contract';
import type { WatchStanding } from './term';

export const WORDLESS_LOGO = 'Logo with no words';

export const WATCH_KIND_LABELS: Record<WatchKind, string> = {
  trademark: 'Trademark',
  copyright: 'Creative work',
};
export const SUBJECT_LABELS: Record<WatchKind, string> = {
  trademark: 'Mark',
  copyright: 'Title of the work',
};
export const STANDING_LABELS: Record<WatchStanding, string> = {
  active: 'Watching',
  ending: 'Ends soon',
  ended: 'Ended',
};
export const ALERT_STATUS_LABELS: Record<AlertStatus, string> = {
  new: 'New',
  escalated: 'With expert',
  dismissed: 'Dismissed',
};

export const HOW_WATCHED: Record<WatchKind, string> = {
  trademark:
    'We compare it with each Trade Marks Journal that we load, and your expert adds what they find elsewhere.',
  copyright:
    'Your expert alerts you to copies that they find. Websites and shops are not scanned automatically.',
};

export function describeScope({ kind, classes }: Pick<Watch, 'kind' | 'classes'>): string {
  return kind === 'trademark' ? (nameClasses(classes) ?? 'All classes') : WATCH_KIND_LABELS[kind];
}

export function describeTerm({ endsOn }: { endsOn: Day }, today: Day): string {
  return `${endsOn < today ? 'Ended on' : 'Watched until'} ${formatDay(endsOn)}`;
}

export function formatSimilarity(similarity: number): string {
  return `${Math.round(similarity * 100)}%`;
}

export function sourceOfEntry({
  journalNo,
  journalPage,
}: {
  journalNo: number | null;
  journalPage: number | null;
}): string {
  if (!journalNo) return 'Register of Trade Marks';
  return `Trade Marks Journal ${journalNo}${journalPage ? `, page ${journalPage}` : ''}`;
}

export function timeToOppose(opposeBy: Day, today: Day): string {
  const days = daysBetween(today, opposeBy);
  if (days < 0) return 'Too late to oppose';
  return days === 0 ? 'Oppose today' : `${counted(days, 'day')} to oppose`;
}

type Carded = Pick<AlertSummary, 'id' | 'conflictingName' | 'source' | 'similarity' | 'opposeBy'> & {
  foundAt: Instant;
  subject: string;
};

export function alertCard(alert: Carded): MessageCard {
  return {
    title: `Watch alert: ${alert.conflictingName}`,
    lines: [
      { label: 'Watching', value: alert.subject },
      { label: 'Source', value: alert.source },
      { label: 'Similarity', value: formatSimilarity(alert.similarity) },
      { label: 'Found on', value: formatDay(dayInIndia(alert.foundAt)) },
      ...(alert.opposeBy ? [{ label: 'Last day to oppose', value: formatDay(alert.opposeBy) }] : []),
    ],
    link: alertLink(alert.id),
  };
}
