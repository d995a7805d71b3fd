import { nameClasses } from '../classes/nice-classes';
import { formatDay } from '../india/dates';
import type { Closeness, SimilarMark } from './report';

export const OFFICIAL_SEARCH_URL = 'https://tmrsearch.ipindia.gov.in/tmrpublicsearch/';

export const CLOSENESS_LABELS: Record<Closeness, string> = {
  very_close: 'Very close',
  close: 'Close',
  ended: 'Not in force',
  own: 'Own mark',
  faint: 'A little alike',
};

/** Shared by the screen and the PDF. */
export const REPORT_WORDS = {
  groundsTitle: 'Grounds for refusal',
  noGrounds:
    'No warning for describing or praising the goods, a place name or a protected name. Other grounds, and logos, are not checked.',
  marksTitle: 'Similar marks',
  marksProvision: 'Section 11, Trade Marks Act 1999',
  noMarks: 'None was found in the records searched, which are not the whole register.',
  readFromPicture: 'These words were read from a picture and may be wrong.',
  forgottenTitle: 'Easy to forget',
  forgottenHint: 'Each class is an application of its own.',
  coverageTitle: 'What was searched',
  caveat:
    'This automatic check is not legal advice, and cannot tell whether a name is free to use or will be registered.',
} as const;

export function whyNotSearched(recordsLoaded: number): string {
  return recordsLoaded === 0
    ? 'No register data has been loaded, so someone may already hold this name or one like it.'
    : 'The name has no letters or figures that we can compare with other marks.';
}

export function describeApplication({ applicationNo, classes, filedOn }: SimilarMark): string {
  return [nameClasses(classes), `No. ${applicationNo}`, filedOn && `Filed ${formatDay(filedOn)}`]
    .filter(Boolean)
    .join(' · ');
}

export function factsOfMark({
  proprietor,
  status,
  journalNo,
  goods,
  corrigenda,
}: SimilarMark): { label: string; value: string | null; wide?: boolean }[] {
  return [
    { label: 'Owner', value: proprietor },
    { label: 'Status', value: status ?? (journalNo ? `Advertised in Journal ${journalNo}` : 'Not known') },
    { label: 'Goods or services', value: goods, wide: true },
    { label: 'Later correction', value: corrigenda, wide: true },
  ];
}
