import { invalidFields, notFound, Refusal } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { watchLink } from '@mohar/domain/watch/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { DocumentUse } from '../documents/document-uses';
import { findOwnDocuments } from '../documents/find-documents';
import { type FileStore, unlessLost } from '../files/file-store';
import { describeLogo } from '../pictures/describe-logo';
import { READER_EDITION } from '../pictures/shape';
import { TaskCrash } from '../platform/task-process';
import type { Work } from '../platform/work';

/** The document that is this `watches` row's logo: its own, or else that of the matter from which it was started. */
export const watchedLogo = sql<string | null>`coalesce(watches.logo_document_id, (
  select document_id from matter_documents join matters on matters.id = matter_documents.matter_id
  where matters.id = watches.matter_id and document_id::text = matters.intake ->> 'logoDocumentId'))`;

export const watchedShape = sql<Buffer | null>`(
  select shape from watched_shapes where document_id = ${watchedLogo} and edition = ${READER_EDITION})`;

export async function requireOwnPicture(
  work: Work,
  userId: string,
  documentId?: string | null,
): Promise<void> {
  if (!documentId) return;
  const [document] = await findOwnDocuments(work, userId, [documentId]);
  if (!document) throw notFound('document');
  if (!document.mime.startsWith('image/'))
    throw invalidFields({ logoDocumentId: phrase('logos.notAPicture') });
}

/** Empty for a picture that cannot be read. After a crash or a time-out there is none, and the next run tries again. */
function tryDescribing(picture: Buffer): Promise<Buffer | undefined> {
  return describeLogo(picture).catch((error: unknown) => {
    const code = error instanceof Refusal && error.body.code;
    if (error instanceof TaskCrash || code === 'too_heavy') return undefined;
    if (code && code !== 'server_busy') return Buffer.alloc(0);
    throw error;
  });
}

/** Describes the watched logos that have no shape yet, and gives the watches that have caught up without theirs. */
export async function shapeWatchedLogos(
  work: Work,
  files: FileStore,
  stopping: AbortSignal,
): Promise<string[]> {
  const logos = await work.db
    .selectFrom('watches')
    .innerJoin('documents', (join) => join.on('documents.id', '=', watchedLogo))
    .select(['documents.id', 'fileId'])
    .select(
      sql<string[] | null>`array_agg(watches.id::text) filter (where caught_up_by is not null)`.as(
        'caughtUp',
      ),
    )
    .where('endsOn', '>=', dayInIndia(work.now))
    .where(watchedShape, 'is', null)
    .groupBy('documents.id')
    .execute();
  const behind: string[] = [];
  for (const { id, fileId, caughtUp } of logos) {
    stopping.throwIfAborted();
    const picture = await unlessLost(files.read(work, fileId));
    const shape = picture && (await tryDescribing(picture));
    if (!shape) continue;
    const described = { documentId: id, edition: READER_EDITION, shape };
    await work.db
      .insertInto('watchedShapes')
      .values(described)
      .onConflict((known) => known.column('documentId').doUpdateSet(described))
      .execute();
    behind.push(...(caughtUp ?? []));
  }
  return behind;
}

/** A watch's expert may see the logo that they look out for, and it stays while it is watched. */
export async function addLogoUses(
  { db, now }: Work,
  { documentId, uses }: { documentId: string; uses: DocumentUse[] },
): Promise<void> {
  const watches = await db
    .selectFrom('documents')
    .innerJoin('watches', 'watches.userId', 'documents.userId')
    .innerJoin('threads', 'threads.id', 'watches.threadId')
    .select(['watches.id', 'expertId', 'subject', 'endsOn', 'watches.logoDocumentId'])
    .where('documents.id', '=', documentId)
    .where(watchedLogo, '=', documentId)
    .execute();
  for (const { id, subject, endsOn, logoDocumentId, expertId } of watches) {
    const isKept = logoDocumentId !== null && endsOn >= dayInIndia(now);
    uses.push({
      title: phrase('watch.thread', { subject }),
      expertId,
      link: watchLink(id),
      keptBecause: isKept ? phrase('logos.kept', { subject }) : null,
    });
  }
}
