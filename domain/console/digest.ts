import type { DocketEntry } from '../docket/contract';
import { timeLeft } from '../docket/wording';
import { addDays, type Day } from '../india/dates';
import { matterLink } from '../matters/status';
import { registrationName } from '../renewals/wording';
import { say } from '../wording/phrase';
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
      isCovered === false && say('reminders.digest.unpaid'),
      isEstimate && say('reminders.digest.estimate'),
    ];
    return [
      say('reminders.digest.entry', { day: dueOn, title, remarks: flags.filter(Boolean).join(', ') }),
      [registrationName(matter), matter.number, matter.clientName].filter(Boolean).join(' · '),
      webUrl + matterLink(matter.id),
    ].join('\n  ');
  }
  const section = (heading: string, listed: DocketEntry[]): string[] =>
    listed.length > 0 ? [heading, ...listed.map(describe)] : [];

  return {
    subject: say('reminders.digest.subject', {
      day: today,
      overdue: overdue.length,
      coming: coming.length,
      days: DAYS_AHEAD,
    }),
    text: [
      ...section(say('reminders.digest.overdue'), overdue),
      ...section(say('reminders.digest.coming', { days: DAYS_AHEAD }), coming),
      TALLIED.map((view) => `${VIEWS[view].label}: ${counts[view]}`).join('\n'),
      `${webUrl}/console`,
    ].join('\n\n'),
  };
}
