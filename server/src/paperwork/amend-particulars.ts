import { conflict } from '@mohar/domain/contract/refusal';
import { classOf, documentIdsOf, type Intake, parseIntake, titleOf } from '@mohar/domain/intake/intake';
import { priorityDayOf } from '@mohar/domain/intake/priority';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { awaitsFiling, matterLink } from '@mohar/domain/matters/status';
import { changesBetween, checkAmendment, describeChange } from '@mohar/domain/paperwork/amendments';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { attachDocument } from '../matters/attach-document';
import { changeMatter } from '../matters/change-matter';
import { requireOwnDocuments } from '../matters/filing-grant';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterMoved } from '../matters/move-matter';
import { notify } from '../notifications/notify';
import { toJson } from '../platform/database';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { takeOutOfFiling } from '../requests/take-out-of-filing';
import { followOwners } from './share-papers';
import { renameThread } from '../threads/threads';

export async function lockUnfiledMatter(work: Work, userId: string, matterId: string): Promise<Matter> {
  const matter = await lockMatterFor(work, userId, matterId);
  if (!awaitsFiling(matter.status)) {
    throw conflict('particulars_final', phrase('paperwork.amendment.final'));
  }
  return matter;
}

async function replaceIntake(work: Work, expert: Actor, matter: Matter, amended: Intake): Promise<void> {
  const formerFiles = documentIdsOf(requireIntake(matter, 'application'));
  for (const documentId of documentIdsOf(amended).filter((id) => !formerFiles.includes(id))) {
    await requireAttachableDocument(work, expert, matter.userId, documentId);
    await attachDocument(work, matter, documentId, { inFiling: true });
  }
  await requireOwnDocuments(work, matter.userId, amended);
  const title = titleOf(amended);
  const changed = await changeMatter(work, matter.id, {
    intake: toJson(amended),
    title,
    niceClass: classOf(amended),
  });
  for (const documentId of formerFiles) await takeOutOfFiling(work, changed, documentId);
  await followOwners(work, matter.id);
  if (priorityDayOf(matter.intake) !== priorityDayOf(amended))
    await announce(work, matterMoved, {
      before: matter,
      matter: changed,
      how: 'correction',
      actorId: expert.id,
    });
  await renameThread(work, matter.threadId, { title });
  await markStale(work, [matter.userId, expert.id], 'threads', 'documents');
}

async function awaitApproval(work: Work, matter: Matter, note: string | null): Promise<string> {
  const id = crypto.randomUUID();
  const pending = { id, status: 'pending', note, askedChange: null, sentAt: work.now } as const;
  await work.db
    .insertInto('amendments')
    .values({ ...pending, matterId: matter.id, agreedIntake: toJson(matter.intake) })
    .onConflict((earlier) =>
      earlier.column('matterId').doUpdateSet({
        ...pending,
        // Changes that were never approved stay in what the applicant is shown.
        agreedIntake: sql`case amendments.status when 'approved' then excluded.agreed_intake else amendments.agreed_intake end`,
      }),
    )
    .execute();
  return id;
}

/** The amendment takes effect at once, since filing does not wait for approval. */
export function amendParticulars(
  work: Work,
  expert: Actor,
  matterId: string,
  { intake, note = null }: { intake: object; note?: string | null },
): Promise<{ amendmentId: string }> {
  return inTransaction(work, async (work) => {
    const matter = await lockUnfiledMatter(work, expert.id, matterId);
    const former = requireIntake(matter, 'application');
    const amended = parseIntake(former.type, intake, work);
    checkAmendment(former, amended);

    await replaceIntake(work, expert, matter, amended);
    const amendmentId = await awaitApproval(work, matter, note);
    await addTimelineEntry(work, matter, {
      title: phrase('paperwork.amended'),
      note: lines(...changesBetween(former, amended).map(describeChange), note),
      actorId: expert.id,
    });
    await notify(work, {
      userId: matter.userId,
      topic: 'matters',
      title: phrase('paperwork.toApprove'),
      body: phrase('paperwork.toApprove.body', { matter: titleOf(amended) }),
      link: matterLink(matterId),
      needs: [{ kind: 'approval', key: matterId, about: titleOf(amended) }],
    });
    return { amendmentId };
  });
}
