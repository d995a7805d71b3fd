import type { consoleApi, Note } from '@mohar/domain/console/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { findMatterFor } from '../matters/find-matter';
import { readPage } from '../platform/paging';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

// Notes stay with the matter for its next expert. Nothing here touches what the client sees.

type NoteParams = InputOf<typeof consoleApi.deleteNote>['params'];

export async function listNotes(
  work: Work,
  expertId: string,
  matterId: string,
  page: PageQuery,
): Promise<Page<Sendable<Note>>> {
  await findMatterFor(work, expertId, matterId);
  const notes = work.db
    .selectFrom('privateNotes')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['privateNotes.id', 'body', 'authorId', 'name as authorName', 'writtenAt'])
    .where('matterId', '=', matterId);
  return readPage(notes, page, { by: ['position'], direction: 'desc' });
}

export async function addNote(work: Work, authorId: string, matterId: string, body: string): Promise<void> {
  const matter = await findMatterFor(work, authorId, matterId);
  await work.db
    .insertInto('privateNotes')
    .values({ matterId, authorId, body, writtenAt: work.now })
    .execute();
  await markStale(work, [matter.expertId], 'console');
}

export async function editNote(
  work: Work,
  authorId: string,
  { matterId, noteId }: NoteParams,
  body: string,
): Promise<void> {
  const matter = await findMatterFor(work, authorId, matterId);
  await work.db
    .updateTable('privateNotes')
    .set({ body })
    .where((where) => where.and({ id: noteId, matterId, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('note'));
  await markStale(work, [matter.expertId], 'console');
}

export async function deleteNote(
  work: Work,
  authorId: string,
  { matterId, noteId }: NoteParams,
): Promise<void> {
  const matter = await findMatterFor(work, authorId, matterId);
  await work.db
    .deleteFrom('privateNotes')
    .where((where) => where.and({ id: noteId, matterId, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('note'));
  await markStale(work, [matter.expertId], 'console');
}
