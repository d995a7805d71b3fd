import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { numberWarning } from '@mohar/domain/matters/numbers';
import { TRACK_NAMES } from '@mohar/domain/matters/wording';
import {
  type ImportReport,
  isSampled,
  type ReportedRow,
  ROW_OUTCOMES,
  type RowOutcome,
  SAMPLE_ROWS,
} from '@mohar/domain/portfolio/contract';
import { expiryDoubt, type Registration } from '@mohar/domain/renewals/registration';
import { registrationName } from '@mohar/domain/renewals/wording';
import { inTransaction, type Work } from '../platform/work';
import { findKnownNumbers, KnownNumbers, lockPortfolio } from '../renewals/known-numbers';
import { addToPortfolio } from '../renewals/save-registration';
import type { Portfolio } from './read-portfolio';

function summarise({ type, registrationNo, expiresOn }: Registration): string {
  return [`${TRACK_NAMES[type]} ${registrationNo}`, expiresOn && `Expiry ${formatDay(expiresOn)}`]
    .filter(Boolean)
    .join(' · ');
}

async function sortOut(
  work: Work,
  userId: string,
  { entries, faults, unregistered }: Portfolio,
): Promise<{ report: ImportReport; fresh: Registration[] }> {
  const today = dayInIndia(work.now);
  const wanted = entries.map(({ registration }) => registration);
  const owned = await findKnownNumbers(work, userId, wanted);
  const above = new KnownNumbers<Registration & { line: number }>();
  const counts = {
    faulty: faults.length,
    doubtful: 0,
    ready: 0,
    known: 0,
    unregistered: unregistered.length,
  };
  const rows = [
    ...faults.map((row): ReportedRow => ({ ...row, outcome: 'faulty' })),
    ...unregistered.map((row): ReportedRow => ({ ...row, outcome: 'unregistered' })),
  ];
  const fresh: Registration[] = [];

  function judge(registration: Registration): [RowOutcome, string?] {
    const held = owned.find(registration);
    // Calling it known would leave the mark's other classes without reminders.
    if (held && !held.niceClass && registration.niceClass)
      return ['faulty', 'You already have this number with no class. Give that one its class first.'];
    if (held) return ['known', 'Already in your portfolio.'];
    const twin = above.find(registration);
    if (twin) {
      return twin.expiresOn === registration.expiresOn && twin.title === registration.title
        ? ['known', `Repeats line ${twin.line}.`]
        : ['faulty', `Line ${twin.line} has the same number with other details.`];
    }
    const { type, registrationNo } = registration;
    const doubt =
      expiryDoubt(registration, today)?.message ??
      numberWarning({ type, kind: 'application' }, 'registrationNo', registrationNo ?? '');
    return doubt ? ['doubtful', doubt] : ['ready'];
  }

  for (const { line, registration } of entries) {
    const [outcome, remark] = judge(registration);
    if (outcome === 'ready' || outcome === 'doubtful') {
      fresh.push(registration);
      above.add({ ...registration, line });
    }
    if (++counts[outcome] > SAMPLE_ROWS && isSampled(outcome)) continue;
    const message = [summarise(registration), remark].filter(Boolean).join('\n');
    rows.push({ line, outcome, title: registrationName(registration), message });
  }
  rows.sort((a, b) => ROW_OUTCOMES.indexOf(a.outcome) - ROW_OUTCOMES.indexOf(b.outcome) || a.line - b.line);
  return { report: { counts, rows }, fresh };
}

export async function previewPortfolio(
  work: Work,
  userId: string,
  portfolio: Portfolio,
): Promise<ImportReport> {
  return (await sortOut(work, userId, portfolio)).report;
}

/** Adds every good row that the owner lacks, all or none. */
export function importPortfolio(work: Work, userId: string, portfolio: Portfolio): Promise<ImportReport> {
  return inTransaction(work, async (work) => {
    await lockPortfolio(work, userId);
    const { report, fresh } = await sortOut(work, userId, portfolio);
    await addToPortfolio(work, userId, fresh);
    return report;
  });
}
