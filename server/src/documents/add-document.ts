import { isStaff } from '@mohar/domain/access/permissions';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { documentsApi } from '@mohar/domain/documents/contract';
import { checkRoom, MAX_DOCUMENT_BYTES } from '@mohar/domain/documents/limits';
import { documentName } from '@mohar/domain/documents/names';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyRequest } from 'fastify';
import type { FileContent, FileStore } from '../files/file-store';
import { receiveFile } from '../files/receive-file';
import { readHolders } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';
import { findThreadFor } from '../threads/threads';
import { DOCUMENT_COLUMNS, type DocumentRow, mayRead, toVaultDocument } from './find-documents';
import { judgeKind } from './judge-kind';
import { repairCopies } from './lost-copies';
import { readUsage } from './read-vault';

type Added = Sendable<ReplyOf<typeof documentsApi.upload>>;
type NewDocument = Omit<DocumentRow, 'id' | 'position' | 'fileId' | 'uploadedAt' | 'pickedFor'>;

async function vaultOwnerFor(work: Work, actor: Actor, threadId?: string | null): Promise<string> {
  if (threadId) return (await findThreadFor(work, actor.id, threadId)).clientId;
  if (!isStaff(actor)) return actor.accountId;
  throw invalidFields({ threadId: phrase('vault.input.thread') });
}

async function isOwnUpload(work: Work, { userId, uploadedBy }: NewDocument): Promise<boolean> {
  return (await readHolders(work, uploadedBy)).has(userId);
}

/** The copy to offer instead, if there is one; otherwise it makes sure that the file fits. */
async function findCopyOrRoom(work: Work, document: NewDocument): Promise<Added | undefined> {
  const { userId, uploadedBy, sha256, sizeBytes } = document;
  const copies = await work.db
    .selectFrom('documents')
    .selectAll()
    .where('sha256', '=', sha256)
    .where((where) => where.or({ userId, pickedFor: userId }))
    .orderBy('position')
    .execute();
  for (const copy of copies) {
    // An expert must not learn what else the vault holds.
    if (await mayRead(work, { id: uploadedBy }, copy))
      return { document: toVaultDocument(copy), existing: true };
  }
  // A full vault never keeps an expert's certificate out.
  if (await isOwnUpload(work, document)) checkRoom((await readUsage(work, userId)).usedBytes, sizeBytes);
  return undefined;
}

export function recordDocument(work: Work, details: NewDocument, fileId: string): Promise<Added> {
  return inTransaction(work, async (work) => {
    await takeLock(work, `vault:${details.userId}`);
    const copy = await findCopyOrRoom(work, details);
    if (copy) return copy;
    const { userId, uploadedBy } = details;
    const keeper = (await isOwnUpload(work, details))
      ? { userId }
      : { userId: uploadedBy, pickedFor: userId };
    const document = await work.db
      .insertInto('documents')
      .values({ ...details, ...keeper, fileId, uploadedAt: work.now })
      .returning(DOCUMENT_COLUMNS)
      .executeTakeFirstOrThrow();
    await markStale(work, [keeper.userId], 'documents');
    return { document, existing: false };
  });
}

async function store(
  work: Work,
  files: FileStore,
  details: NewDocument,
  content: FileContent,
): Promise<Added> {
  // Storage is slow, so the vault is checked before it without the lock, and again after it with the lock.
  const copy = await findCopyOrRoom(work, details);
  if (copy) return { ...copy, existing: !(await repairCopies(work, files, details, content)) };
  const fileId = await files.save(work, content);
  let added: Added | undefined;
  try {
    added = await recordDocument(work, details, fileId);
    return added;
  } finally {
    if (!added || added.existing) await files.discard(work, [fileId]);
  }
}

export async function addDocument(
  work: Work,
  files: FileStore,
  actor: Actor,
  query: InputOf<typeof documentsApi.upload>['query'],
  request: FastifyRequest,
): Promise<Added> {
  const userId = await vaultOwnerFor(work, actor, query.threadId);
  return receiveFile(request, MAX_DOCUMENT_BYTES, async (file) => {
    const name = query.name ?? parseInput(documentsApi.upload.query, { name: file.name }, work).name ?? '';
    const kind = await judgeKind(file.head, name);
    const details = {
      userId,
      uploadedBy: actor.id,
      folder: query.folder ?? 'other',
      name: documentName(name, kind),
      mime: MIME_TYPES[kind],
      sizeBytes: file.sizeBytes,
      sha256: file.sha256,
    };
    return store(work, files, details, file);
  });
}
