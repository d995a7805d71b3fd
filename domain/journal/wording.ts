import { formatDay } from '../india/dates';
import { counted } from '../wording/counted';
import { lastDayToOppose } from '../watch/opposition';
import type { Logo, LogoPile } from './logos-contract';

export const PILE_LABELS: Record<LogoPile, string> = {
  wordless: 'No words',
  worded: 'Words read',
  reviewed: 'Reviewed',
};

export const PILE_HINTS: Record<LogoPile, string> = {
  wordless: 'No words could be read in these logos, so no watch has been checked against them.',
  worded: 'These were checked by their words only. Correct any that were misread.',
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

export function logosNotice(count: number): { title: string; body: string } {
  return {
    title: `${counted(count, 'new logo')} to review`,
    body: 'The Journal has advertised logos with no readable words in classes that your clients watch.',
  };
}

export function issueHeading({ journalNo, publishedOn }: Logo): string {
  return `Journal ${journalNo} · oppose by ${formatDay(lastDayToOppose(publishedOn))}`;
}
