import type { DocketEntry } from '../docket/contract';
import { timeLeft } from '../docket/wording';
import { addDays, type Day, formatDay } from '../india/dates';
import { matterLink } from '../matters/status';
import { registrationName } from '../renewals/wording';
import { type View, VIEWS } from './views';

const DAYS_AHEAD = 14;
const TALLIED = ['to_file', 'unread', 'waiting', 'no_date'] as const;

interface Practice {
  today: Day;
  entries: DocketEntry[];
  counts: Record<View, number>;
}

/** Null on a day when nothing needs the expert. */
export function writeDigest(
  { today, entries, counts }: Practice,
  webUrl: string,
): { subject: string; text: string } | null {
  const dated = entries
    .map((entry) => ({ ...entry, dueOn: entry.renewBy ?? entry.dueOn }))
    .filter(({ dueOn }) => dueOn <= addDays(today, DAYS_AHEAD))
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  if (dated.length + counts.to_file + counts.unread === 0) return null;
  const overdue = dated.filter(({ dueOn }) => dueOn < today);
  const coming = dated.slice(overdue.length);

  function describe({ matter, dueOn, title, isCovered, isEstimate }: DocketEntry): string {
    const flags = [
      timeLeft(dueOn, today).toLowerCase(),
      isCovered === false && 'not paid for',
      isEstimate && 'date not confirmed',
    ];
    return [
      `${formatDay(dueOn)}: ${title} (${flags.filter(Boolean).join(', ')})`,
      [registrationName(matter), matter.number, matter.clientName].filter(Boolean).join(' · '),
      webUrl + matterLink(matter.id),
    ].join('\n  ');
  }
  const section = (heading: string, listed: DocketEntry[]): string[] =>
    listed.length > 0 ? [heading, ...listed.map(describe)] : [];

  return {
    subject: `Your docket for ${formatDay(today)}: ${overdue.length} overdue, ${coming.length} due in ${DAYS_AHEAD} days`,
    text: [
      ...section('OVERDUE', overdue),
      ...section(`NEXT ${DAYS_AHEAD} DAYS`, coming),
      TALLIED.map((view) => `${VIEWS[view].label}: ${counts[view]}`).join('\n'),
      `${webUrl}/console`,
    ].join('\n\n'),
  };
}
