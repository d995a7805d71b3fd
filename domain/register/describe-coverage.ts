import { type Day, daysBetween, formatDay } from '../india/dates';
import type { Coverage } from './contract';
import { say } from '../wording/phrase';

/** The Journal is weekly, so by now a whole issue has been passed over. */
const BEHIND_AFTER_DAYS = 14;
const MOST_GAPS_NAMED = 6;

/** Some months of the Journal. */
const FEWEST_TO_JUDGE = 50_000;

/** Finding nothing among so few records says nothing. */
export function isTooFewToJudge(entries: number): boolean {
  return entries < FEWEST_TO_JUDGE;
}

export interface CoverageWords {
  title: string;
  message: string;
  /** Something that a reader would expect to be covered is not. */
  fallsShort: boolean;
}

function describeIssues({ firstJournal, latestJournal }: Coverage): string {
  if (!firstJournal || !latestJournal) return say('coverage.noIssue');
  const { journalNo, publishedOn } = latestJournal;
  const latest = publishedOn ? `${journalNo} (${formatDay(publishedOn)})` : journalNo;
  const first = firstJournal.journalNo;
  return first === journalNo ? say('coverage.issue', { latest }) : say('coverage.issues', { first, latest });
}

export function describeRun({ from, to }: { from: number; to: number }): string {
  return from === to ? String(from) : `${from}–${to}`;
}

function describeGaps({ missingJournals }: Coverage): string | null {
  if (missingJournals.length === 0) return null;
  const named = missingJournals.slice(-MOST_GAPS_NAMED).map(describeRun);
  return say(named.length < missingJournals.length ? 'coverage.manyGaps' : 'coverage.gaps', {
    issues: named.join(', '),
  });
}

export function describeCoverage(coverage: Coverage, today: Day): CoverageWords {
  const { entries, latestJournal, lastImportedAt, partJournals = [] } = coverage;
  if (entries === 0) {
    return {
      title: say('coverage.empty.title'),
      message: say('coverage.empty'),
      fallsShort: true,
    };
  }
  const gaps = describeGaps(coverage);
  const inPart = partJournals
    .slice(-MOST_GAPS_NAMED)
    .map(({ journalNo }) => journalNo)
    .join(', ');
  const isBehind = daysBetween(latestJournal?.publishedOn ?? today, today) >= BEHIND_AFTER_DAYS;
  const sentences = [
    describeIssues(coverage),
    gaps,
    inPart && say('coverage.inPart', { issues: inPart }),
    isBehind && say('coverage.behind'),
    lastImportedAt && say('coverage.updated', { at: lastImportedAt }),
    say('coverage.notLive'),
  ];
  return {
    title: say('coverage.title', { entries }),
    message: sentences.filter(Boolean).join(' '),
    fallsShort: gaps !== null || inPart !== '' || isBehind || !latestJournal || isTooFewToJudge(entries),
  };
}
