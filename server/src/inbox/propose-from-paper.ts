import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase, say } from '@mohar/domain/wording/phrase';
import type { FastifyBaseLogger } from 'fastify';
import { type FileStore, unlessLost } from '../files/file-store';
import { notify } from '../notifications/notify';
import { readHolders } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { findPaper, openPaper } from './find-proposals';
import { blankFinding, makeProposals, type Matched, matchFindings } from './make-proposals';
import type { PaperFile } from './reader/paper-file';
import { readPaper, type Reading } from './reader/read-paper';

interface Reader {
  files: FileStore;
  log: FastifyBaseLogger;
  stopping: AbortSignal;
}

const MOST_ILLEGIBLE_ROWS = 20;

async function tryReading(
  file: PaperFile | undefined,
  { log, stopping }: Reader,
): Promise<Reading & { fault?: string }> {
  const failed = { findings: [], slants: [], fault: say('inbox.why.unreadable') };
  try {
    return file ? await readPaper(file, { stopping }) : failed;
  } catch (error) {
    if (stopping.aborted || (error instanceof Refusal && error.status === 429)) throw error;
    if (error instanceof Refusal) return { ...failed, fault: error.message };
    log.error(error, 'A paper could not be read');
    return failed;
  }
}

/** Every paper leaves at least one proposal, so that none can vanish. */
export async function proposeFromPaper(work: Work, paperId: string, reader: Reader): Promise<void> {
  const paper = await findPaper(work, paperId);
  if (!paper || paper.slants) return;
  const { findings, slants, fault } = await tryReading(
    await unlessLost(openPaper(work, reader.files, paper)),
    reader,
  );

  await inTransaction(work, async (work) => {
    const { numUpdatedRows } = await work.db
      .updateTable('inboxPapers')
      .set({ slants })
      .where('id', '=', paperId)
      .where('slants', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    const desks = await readHolders(work, paper.deskId);
    const matched = await matchFindings(work, findings, desks);
    // Most of a cause list is other firms' hearings, but a row that could not be read may be ours.
    const kept: Matched[] = [
      ...matched.filter(({ matter, finding }) => matter || !finding.isListed),
      ...matched
        .filter(({ finding }) => finding.isListed && !finding.applicationNo)
        .slice(0, MOST_ILLEGIBLE_ROWS),
    ];
    const nothing = {
      finding: blankFinding({ isListed: !fault }),
      fault: fault ?? say('inbox.why.noneListed', { count: findings.length }),
    };
    await makeProposals(work, kept.length > 0 ? kept : [nothing], paper);
    await markStale(work, [paper.deskId], 'inbox');
    if (kept.every(({ matter }) => !matter || desks.has(matter.expertId))) return;
    await notify(work, {
      userId: paper.deskId,
      topic: 'matters',
      title: phrase('inbox.passedOn.title'),
      body: phrase('inbox.passedOn.body', { name: paper.name }),
      link: '/inbox',
    });
  });
}
