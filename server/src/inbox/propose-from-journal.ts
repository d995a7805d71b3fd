import type { Batch } from '../journal/reader/batch';
import type { Work } from '../platform/work';
import { blankFinding, makeProposals, matchFindings } from './make-proposals';

/** What a stretch of the Journal says about the firm's own numbers. */
export async function proposeFromJournal(work: Work, { entries, listed = [] }: Batch): Promise<void> {
  const findings = [
    ...entries.map((entry) => ({
      ...entry,
      kind: 'advertisement' as const,
      datedOn: entry.publishedOn ?? null,
    })),
    ...listed.map((row) => ({ ...row, datedOn: null })),
  ].map(({ kind, applicationNo, datedOn, journalNo }) =>
    blankFinding({
      kind,
      applicationNo,
      reports: { kind, on: datedOn },
      details: { journalNo: String(journalNo ?? '') },
    }),
  );
  await makeProposals(
    work,
    (await matchFindings(work, findings)).filter(({ matter }) => matter),
  );
}
