import type { InputOf } from '@mohar/domain/contract/endpoint';
import { previewDeadlines } from '@mohar/domain/docket/preview';
import { describeDetails, detailsFor } from '@mohar/domain/docket/step-details';
import { isImage, isViewable } from '@mohar/domain/files/file-kinds';
import { wrongFileKind } from '@mohar/domain/files/refusals';
import { actionTitle, isStep, needsFixedDay, propose } from '@mohar/domain/inbox/actions';
import { type ExplainedLetter, type inboxApi, LETTER_KINDS } from '@mohar/domain/inbox/contract';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { requireReadableDocument } from '../documents/find-documents';
import type { FileStore } from '../files/file-store';
import { findMatterFor } from '../matters/find-matter';
import type { Actor, Work } from '../platform/work';
import { blankFinding } from './make-proposals';
import { readPaper } from './reader/read-paper';
import type { Sendable } from '../platform/sendable';

/** For an owner: what a letter means, and the deadlines that it starts. It changes nothing. */
export async function explainLetter(
  work: Work,
  files: FileStore,
  actor: Actor,
  { matterId, documentId }: InputOf<typeof inboxApi.explain>['body'],
): Promise<Sendable<ExplainedLetter>> {
  const matter = await findMatterFor(work, actor.id, matterId);
  const { name, mime, fileId } = await requireReadableDocument(work, actor, documentId);
  if (!isViewable(mime)) throw wrongFileKind(LETTER_KINDS);
  const bytes = await files.read(work, fileId);
  const { findings } = await readPaper(
    { name, bytes, format: isImage(mime) ? 'picture' : 'pdf' },
    { firstScanOnly: true },
  );
  const ownNumber = matter.applicationNo ?? matter.registrationNo;
  const finding =
    findings.find(({ applicationNo }) => applicationNo === ownNumber) ?? findings[0] ?? blankFinding();

  const { action, happenedOn, fixedFor } = propose(finding);
  if (!action || action === 'file_only')
    return {
      title: phrase('inbox.letter.unknown'),
      meaning: phrase('inbox.letter.unknown.meaning'),
      dates: [],
      warning: null,
    };
  const { applicationNo: number } = finding;
  const warning = number && number !== ownNumber ? phrase('inbox.letter.otherNumber', { number }) : null;
  const title = actionTitle(action);
  if (!isStep(action)) return { title, meaning: phrase(`inbox.letter.${action}`), dates: [], warning };

  const meaning = lines(
    phrase(`steps.${action}.meaning`),
    describeDetails(detailsFor(action, finding.details)),
  );
  if (!happenedOn || (needsFixedDay(action) && !fixedFor))
    return { title, meaning, dates: [], warning: warning ?? phrase('inbox.letter.noDate') };
  const deadlines = previewDeadlines(matter, [], { step: action, happenedOn, fixedFor });
  return {
    title,
    meaning,
    dates: [phrase('inbox.letter.dated', { day: happenedOn }), ...deadlines],
    warning,
  };
}
