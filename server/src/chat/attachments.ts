import { threadPath } from '@mohar/domain/chat/conversation';
import { phrase } from '@mohar/domain/wording/phrase';
import type { DocumentUse } from '../documents/document-uses';
import { type DocumentRow, requireAttachableDocument } from '../documents/find-documents';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import type { Thread } from '../threads/threads';
import { threadTitle } from './thread-title';

/** Checks that the sender may share the document here, and gives what the message keeps of it. */
export async function shareInThread(
  work: Work,
  thread: Thread,
  senderId: string,
  documentId: string,
): Promise<Pick<DocumentRow, 'name' | 'mime' | 'sizeBytes'>> {
  const { name, mime, sizeBytes } = await requireAttachableDocument(
    work,
    { id: senderId },
    thread.clientId,
    documentId,
  );
  await markStale(work, [thread.clientId], 'documents');
  return { name, mime, sizeBytes };
}

/** A thread's present expert may read whatever was sent in it. */
export async function addChatUses(
  { db }: Work,
  { documentId, uses }: { documentId: string; uses: DocumentUse[] },
): Promise<void> {
  const threads = await db
    .selectFrom('threads')
    .select(['id', threadTitle().as('title'), 'expertId'])
    .where('id', 'in', db.selectFrom('messages').select('threadId').where('attachmentId', '=', documentId))
    .execute();
  for (const { id, title, expertId } of threads) {
    uses.push({ title: phrase('chat.about', { title }), link: threadPath(id), expertId, keptBecause: null });
  }
}
