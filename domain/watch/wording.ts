import type { StoredCard } from '../chat/contract';
import { nameClasses } from '../classes/nice-classes';
import { type Day, dayInIndia, daysBetween, type Instant } from '../india/dates';
import { alertLink, type AlertSummary, type Watch } from './contract';
import { phrase, type Phrase, say, type Words } from '../wording/phrase';
import { messageFor } from '../wording/current-language';

/** Stored in English in place of a name, because a notice of opposition quotes it. */
export const WORDLESS_LOGO = messageFor('alerts.wordlessLogo', 'en');

export function nameFound(conflictingName: string): Words {
  return conflictingName === WORDLESS_LOGO ? phrase('alerts.wordlessLogo') : conflictingName;
}

export function describeScope({ kind, classes }: Pick<Watch, 'kind' | 'classes'>): string {
  return kind === 'trademark' ? (nameClasses(classes) ?? say('watch.allClasses')) : say(`watch.kind.${kind}`);
}

export function describeTerm({ endsOn }: { endsOn: Day }, today: Day): string {
  return say(endsOn < today ? 'watch.endedOn' : 'watch.until', { endsOn });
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
}): Phrase {
  if (!journalNo) return phrase('alerts.source.register');
  return journalPage
    ? phrase('alerts.source.page', { journalNo, journalPage })
    : phrase('alerts.source.journal', { journalNo });
}

export function timeToOppose(opposeBy: Day, today: Day): string {
  const days = daysBetween(today, opposeBy);
  return days < 0 ? say('alerts.tooLate') : say('alerts.daysLeft', { days });
}

type Carded = Pick<AlertSummary, 'id' | 'conflictingName' | 'similarity' | 'opposeBy'> & {
  source: Phrase;
  foundAt: Instant;
  subject: string;
};

export function alertCard(alert: Carded): StoredCard {
  return {
    title: phrase('alerts.card.title', { name: nameFound(alert.conflictingName) }),
    lines: [
      { label: phrase('alerts.card.watching'), value: alert.subject },
      { label: phrase('alerts.source'), value: alert.source },
      { label: phrase('alerts.similarity'), value: formatSimilarity(alert.similarity) },
      { label: phrase('alerts.foundOn'), value: phrase('common.day', { day: dayInIndia(alert.foundAt) }) },
      ...(alert.opposeBy
        ? [{ label: phrase('opposing.lastDay'), value: phrase('common.day', { day: alert.opposeBy }) }]
        : []),
    ],
    link: alertLink(alert.id),
  };
}
