import { formatDay } from '../india/dates';
import { lastDayToOppose } from '../watch/opposition';
import { say } from '../wording/phrase';
import type { Logo, LogoPile } from './logos-contract';

export const PILE_LABELS: Record<LogoPile, string> = {
  wordless: 'To check',
  worded: 'Words read',
  reviewed: 'Reviewed',
};

export const PILE_HINTS: Record<LogoPile, string> = {
  wordless: 'We found no words in these logos, or may have misread them. The most worrying come first.',
  worded: 'These were checked by their words and pictures. Correct any that were misread.',
  reviewed: 'They stay here until the last day to oppose.',
};

export const EMPTY_PILES: Record<LogoPile, { title: string; message: string }> = {
  wordless: {
    title: 'Nothing to review',
    message: 'Logos in your clients’ classes appear here when a Journal is imported.',
  },
  worded: {
    title: 'Nothing to check',
    message: 'Logos whose words could be read appear here when a Journal is imported.',
  },
  reviewed: { title: 'Nothing reviewed yet', message: 'Logos that you mark as reviewed appear here.' },
};

export const NO_WATCHES = {
  title: 'You have no trademark watches',
  message: 'Once a client’s watch is assigned to you, new logos in its classes appear here.',
};

/** The similarity that an expert's judgement is recorded as. */
export const LOGO_LIKENESSES = [
  { value: 0.6, label: 'Somewhat alike' },
  { value: 0.8, label: 'Very alike' },
  { value: 0.95, label: 'Nearly identical' },
] as const;

export const LOGO_REVIEW_LINK = '/console/logos';

export function issueHeading({ journalNo, publishedOn, isWorrying }: Logo): string {
  if (isWorrying) return say('logos.review.worrying');
  return `Journal ${journalNo} · oppose by ${formatDay(lastDayToOppose(publishedOn))}`;
}
