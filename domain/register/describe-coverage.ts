import { type Day, dayInIndia, daysBetween, formatDay } from '../india/dates';
import { counted } from '../wording/counted';
import type { Coverage } from './contract';

/** The Journal is weekly, so by now a whole issue has been passed over. */
const BEHIND_AFTER_DAYS = 14;
const MOST_GAPS_NAMED = 6;

export interface CoverageWords {
  title: string;
  message: string;
  /** Something that a reader would expect to be covered is not. */
  fallsShort: boolean;
}

function describeIssues({ firstJournal, latestJournal }: Coverage): string {
  if (!firstJournal || !latestJournal) return 'No issue of the Trade Marks Journal is among them.';
  const { journalNo, publishedOn } = latestJournal;
  const issues = firstJournal.journalNo === journalNo ? 'issue' : `issues ${firstJournal.journalNo} to`;
  return `They include Trade Marks Journal ${issues} ${journalNo}${publishedOn ? ` (${formatDay(publishedOn)})` : ''}.`;
}

function describeGaps({ missingJournals }: Coverage): string | null {
  if (missingJournals.length === 0) return null;
  const named = missingJournals
    .slice(-MOST_GAPS_NAMED)
    .map(({ from, to }) => (from === to ? from : `${from}–${to}`));
  return `Missing issues: ${named.join(', ')}${named.length < missingJournals.length ? ' and earlier ones' : ''}.`;
}

export function describeCoverage(coverage: Coverage, today: Day): CoverageWords {
  const { entries, latestJournal, lastImportedAt } = coverage;
  if (entries === 0) {
    return {
      title: 'No register data has been loaded yet',
      message: 'Nothing has been searched, so finding no match says nothing about other marks.',
      fallsShort: true,
    };
  }
  const gaps = describeGaps(coverage);
  const isBehind = daysBetween(latestJournal?.publishedOn ?? today, today) >= BEHIND_AFTER_DAYS;
  const sentences = [
    describeIssues(coverage),
    gaps,
    isBehind && 'Later issues have not been loaded.',
    lastImportedAt && `Last updated on ${formatDay(dayInIndia(lastImportedAt))}.`,
    'This is not the Registry’s live register.',
  ];
  return {
    title: `We search ${counted(entries, 'trademark record')}`,
    message: sentences.filter(Boolean).join(' '),
    fallsShort: gaps !== null || isBehind || !latestJournal,
  };
}
