import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, type Refusal } from '@mohar/domain/contract/refusal';
import type { draftingApi } from '@mohar/domain/drafting/contract';
import { FILED_AS, nameVersion, versionLink } from '@mohar/domain/drafting/manuscripts';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { notify } from '../notifications/notify';
import { approvalIsLive } from '../paperwork/chase-approvals';
import type { Actor, Work } from '../platform/work';
import { onLiveMatter } from '../requests/find-requests';
import { findVersion, type VersionAddress } from './keep-versions';

type Person = Pick<Actor, 'id'>;
const notAwaited = (): Refusal => conflict('version_closed', phrase('drafting.notAwaited'));

export function sendVersion(
  work: Work,
  expert: Person,
  address: VersionAddress,
  { summary, despiteGaps }: InputOf<typeof draftingApi.sendVersion>['body'],
): Promise<void> {
  const { matterId, versionId } = address;
  return onLiveMatter(work, expert.id, matterId, async (work, matter) => {
    const version = await findVersion(work, address);
    const { manuscript, number, documentId, gaps, oppositionId } = version;
    if (version.status) throw conflict('version_sent', say('drafting.alreadySent'));
    if (!documentId) throw conflict('version_gone', say('drafting.fileGone'));
    const siblings = work.db
      .selectFrom('manuscriptVersions')
      .select('id')
      .where((where) => where.and({ matterId, manuscript }))
      .where(sql<boolean>`(opposition_id <> ${oppositionId}) is not true`);
    if (await siblings.where('number', '>', number).executeTakeFirst())
      throw conflict('version_outdated', say('drafting.outdated'));
    if (gaps.length > 0 && !despiteGaps)
      throw invalidFields({ despiteGaps: say('drafting.send.hasGaps', { count: gaps.length }) });

    const { name, sha256 } = await requireAttachableDocument(work, expert, matter.userId, documentId);
    await work.db
      .updateTable('manuscriptApprovals')
      .set({ status: 'replaced' })
      .where('status', '=', 'pending')
      .where('versionId', 'in', siblings)
      .execute();
    const named = { version: nameVersion(version) };
    const entryId = await addTimelineEntry(work, matter, {
      title: phrase('drafting.event.sent', named),
      note: summary,
      documentId,
      actorId: expert.id,
    });
    await work.db
      .insertInto('manuscriptApprovals')
      .values({
        ...address,
        status: 'pending',
        fileName: name,
        sha256,
        summary,
        sentAt: work.now,
        entryId,
        filedAs: FILED_AS[manuscript] ?? [],
        afterStep: sql`(select coalesce(max(position), 0) from docket_steps where matter_id = ${matterId})`,
        precedesFiling: awaitsFiling(matter.status),
      })
      .execute();
    await notify(work, {
      userId: matter.userId,
      topic: 'matters',
      title: phrase('drafting.notice.sent', { matter: matter.title }),
      body: phrase('drafting.notice.sentBody', named),
      link: versionLink(matterId, versionId),
      needs: [{ kind: 'approval', key: versionId, about: matter.title }],
    });
  });
}

export function withdrawVersion(work: Work, expert: Person, address: VersionAddress): Promise<void> {
  return onLiveMatter(work, expert.id, address.matterId, async (work, matter) => {
    const version = await findVersion(work, address);
    const { entryId } = await work.db
      .updateTable('manuscriptApprovals')
      .set({ status: 'withdrawn' })
      .where((where) => where.and({ versionId: version.id, status: 'pending' }))
      .returning('entryId')
      .executeTakeFirstOrThrow(notAwaited);
    await addTimelineEntry(work, matter, {
      kind: 'correction',
      title: phrase('drafting.event.withdrawn', { version: nameVersion(version) }),
      undoesId: entryId,
      actorId: expert.id,
    });
  });
}

export function answerVersion(
  work: Work,
  client: Person,
  address: VersionAddress,
  { approves, askedChange }: InputOf<typeof draftingApi.answerVersion>['body'],
): Promise<void> {
  return onLiveMatter(work, client.id, address.matterId, async (work, matter) => {
    const version = await findVersion(work, address);
    const status = approves ? 'approved' : 'change_asked';
    const given = await work.db
      .selectFrom('manuscriptApprovals')
      .select(['status', 'askedChange'])
      .where('versionId', '=', version.id)
      .executeTakeFirst();
    // The same answer comes again when its reply was lost, or from a second device.
    if (given?.status === status && given.askedChange === (askedChange ?? null)) return;
    await work.db
      .updateTable('manuscriptApprovals as approval')
      .from('matters')
      .set({
        status,
        askedChange,
        answeredAt: work.now,
        answeredBy: sql`(select name from users where id = ${client.id})`,
      })
      .whereRef('matters.id', '=', 'approval.matterId')
      .where('versionId', '=', version.id)
      .where('approval.status', '=', 'pending')
      .where(approvalIsLive)
      .returning('versionId')
      .executeTakeFirstOrThrow(notAwaited);
    const title = phrase(`drafting.event.${status}`, { version: nameVersion(version) });
    await addTimelineEntry(work, matter, { title, note: askedChange, actorId: client.id });
    if (!matter.expertId) return;
    await notify(work, {
      userId: matter.expertId,
      topic: 'matters',
      title,
      body: phrase('drafting.notice.answered', { matter: matter.title }),
      link: versionLink(matter.id, version.id),
    });
  });
}
