import { isStaff, may } from '@mohar/domain/access/permissions';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { draftingApi } from '@mohar/domain/drafting/contract';
import {
  type Manuscript,
  MAX_VERSION_LETTERS,
  MAX_VERSIONS,
  nameVersion,
  versionLink,
} from '@mohar/domain/drafting/manuscripts';
import { kindOfMime } from '@mohar/domain/files/file-kinds';
import { phrase, say } from '@mohar/domain/wording/phrase';
import type { Selectable } from 'kysely';
import type { DocumentUse } from '../documents/document-uses';
import { type DocumentRow, requireReadableDocument } from '../documents/find-documents';
import type { FileStore } from '../files/file-store';
import { findMatterFor } from '../matters/find-matter';
import { notify } from '../notifications/notify';
import { isolated } from '../platform/isolated';
import { markStale } from '../platform/realtime';
import type { ApprovalStatus, ManuscriptVersions } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { onLiveMatter } from '../requests/find-requests';
import type readVersionTask from './read-version.task';
import type { Reading } from './read-version.task';

const readVersion = isolated<typeof readVersionTask>(import.meta.url, 'read-version');
const MOST_GAPS_LISTED = 50;

export type VersionAddress = InputOf<typeof draftingApi.versionText>['params'];
type VersionRow = Selectable<ManuscriptVersions> & { manuscript: Manuscript; status: ApprovalStatus | null };

export function findVersion({ db }: Work, { matterId, versionId }: VersionAddress): Promise<VersionRow> {
  return db
    .selectFrom('manuscriptVersions as version')
    .leftJoin('manuscriptApprovals', 'versionId', 'id')
    .selectAll('version')
    .select('status')
    .where('id', '=', versionId)
    .where('version.matterId', '=', matterId)
    .$castTo<VersionRow>()
    .executeTakeFirstOrThrow(() => notFound('version'));
}

async function read(
  work: Work,
  files: FileStore,
  { mime, fileId }: DocumentRow,
): Promise<Pick<Reading, 'paragraphs' | 'gaps'>> {
  const kind = kindOfMime(mime);
  if (kind !== 'docx' && kind !== 'pdf') throw invalidFields({ documentId: say('drafting.wrongKind') });
  const reading = await readVersion(kind, await files.read(work, fileId));
  if (!reading) throw invalidFields({ documentId: say('drafting.unreadable') });
  const { paragraphs, gaps, letters, hasMarkup } = reading;
  if (letters > MAX_VERSION_LETTERS)
    throw invalidFields({ documentId: say('drafting.tooLong', { most: MAX_VERSION_LETTERS }) });
  const warnings = [letters === 0 && say('drafting.noText'), hasMarkup && say('drafting.hasMarkup')];
  return {
    paragraphs,
    gaps: [...warnings.flatMap((each) => each || []), ...gaps.slice(0, MOST_GAPS_LISTED)],
  };
}

async function requireOpposition({ db }: Work, matterId: string, id: string): Promise<void> {
  await db
    .selectFrom('docketSteps')
    .select('id')
    .where((where) => where.and({ id, matterId, step: 'opposed' }))
    .executeTakeFirstOrThrow(() => conflict('facts_changed', say('drafting.factsChanged')));
}

export async function addVersion(
  work: Work,
  files: FileStore,
  actor: Pick<Actor, 'id' | 'role'>,
  matterId: string,
  { manuscript, documentId, oppositionId }: InputOf<typeof draftingApi.addVersion>['body'],
): Promise<{ versionId: string }> {
  const { userId } = await findMatterFor(work, actor.id, matterId);
  const document = await requireReadableDocument(work, actor, documentId);
  if ((document.pickedFor ?? document.userId) !== userId) throw notFound('document');
  const reading = await read(work, files, document);
  return onLiveMatter(work, actor.id, matterId, async (work, matter) => {
    // It may have been deleted while it was being read.
    await requireReadableDocument(work, actor, documentId);
    if (oppositionId) await requireOpposition(work, matterId, oppositionId);
    const versions = await work.db
      .selectFrom('manuscriptVersions as version')
      .leftJoin('manuscriptApprovals', 'versionId', 'id')
      .select(['id', 'manuscript', 'number', 'documentId', 'oppositionId', 'status'])
      .where('version.matterId', '=', matterId)
      .orderBy('position', 'desc')
      .execute();
    const latest = versions.find((version) => version.manuscript === manuscript);
    if (
      latest?.documentId === documentId &&
      latest.oppositionId === (oppositionId ?? null) &&
      latest.status !== 'withdrawn'
    ) {
      if (latest.status) throw conflict('same_file', say('drafting.sameFile', { number: latest.number }));
      return { versionId: latest.id };
    }
    if (versions.length >= MAX_VERSIONS)
      throw conflict('too_many_versions', say('drafting.tooManyVersions', { most: MAX_VERSIONS }));
    await markStale(work, [matter.expertId], 'matters');
    const { versionId, number } = await work.db
      .insertInto('manuscriptVersions')
      .values({
        ...reading,
        matterId,
        manuscript,
        documentId,
        oppositionId,
        number: (latest?.number ?? 0) + 1,
        addedAt: work.now,
      })
      .returning(['id as versionId', 'number'])
      .executeTakeFirstOrThrow();
    if (matter.expertId && !may(actor, 'file'))
      await notify(work, {
        userId: matter.expertId,
        exceptId: actor.id,
        topic: 'matters',
        title: phrase('drafting.prepared.title', { matter: matter.title }),
        body: phrase('drafting.prepared.body', { version: nameVersion({ manuscript, number }) }),
        link: versionLink(matterId, versionId),
        mail: true,
      });
    return { versionId };
  });
}

export function removeVersion(work: Work, actor: Actor, address: VersionAddress): Promise<void> {
  return onLiveMatter(work, actor.id, address.matterId, async (work, matter) => {
    const { id, status } = await findVersion(work, address);
    if (status) throw conflict('version_sent', say('drafting.alreadySent'));
    await work.db.deleteFrom('manuscriptVersions').where('id', '=', id).execute();
    await markStale(work, [matter.expertId], 'matters');
  });
}

export async function readVersionText(
  work: Work,
  actor: Actor,
  address: VersionAddress,
): Promise<{ paragraphs: string[] }> {
  await findMatterFor(work, actor.id, address.matterId);
  const { status, paragraphs } = await findVersion(work, address);
  if (!status && !isStaff(actor)) throw notFound('version');
  return { paragraphs };
}

/** A colleague may read an unsent version, and an approved one stays while its matter is open. */
export async function findUsesAsVersions({ db }: Work, documentId: string): Promise<DocumentUse[]> {
  const versions = await db
    .selectFrom('manuscriptVersions as version')
    .innerJoin('matters', 'matters.id', 'version.matterId')
    .innerJoin('documents', 'documents.id', 'version.documentId')
    .leftJoin('manuscriptApprovals as approval', 'versionId', 'version.id')
    .select(['version.id', 'version.matterId', 'title', 'expertId', 'isClosed', 'pickedFor'])
    .where('documentId', '=', documentId)
    .where((where) => where('pickedFor', 'is not', null).or('approval.status', '=', 'approved'))
    .execute();
  return versions.map(({ id, matterId, title, expertId, isClosed, pickedFor }) => ({
    title: phrase('drafting.use', { title }),
    link: versionLink(matterId, id),
    expertId,
    keptBecause: pickedFor || isClosed ? null : phrase('drafting.keptAsApproved', { title }),
  }));
}
