import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { type Disclosure, patentAppliedFor } from '@mohar/domain/drafting/disclosure';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { attachDocument } from '../matters/attach-document';
import type { Actor, Work } from '../platform/work';
import { onLiveMatter } from '../requests/find-requests';
import { tellOtherSide } from '../requests/follow-requests';

// For a row of `matters`. A complete specification starts from what was said for its provisional.
const latest = sql`from patent_disclosures as told where told.matter_id in (matters.id, matters.parent_id)
  order by told.matter_id = matters.id desc limit 1`;
export const describedAt = sql<Date | null>`(select told.sent_at ${latest})`;
/** The provisional's figures are left behind, since the later order brings its own drawings. */
export const disclosedAnswers = sql<Disclosure | null>`(
  select case when told.matter_id = matters.id then answers else answers - 'figures' end ${latest})`;

export async function findDisclosure({ db }: Work, matterId: string): Promise<Disclosure> {
  const sent = await db
    .selectFrom('matters')
    .select(disclosedAnswers.as('answers'))
    .where('id', '=', matterId)
    .executeTakeFirst();
  return sent?.answers ?? {};
}

/** An answer that is left out stays, so that two inventors can each write their part. */
export function sendDisclosure(
  work: Work,
  inventor: Pick<Actor, 'id'>,
  matterId: string,
  edited: Disclosure,
): Promise<void> {
  return onLiveMatter(work, inventor.id, matterId, async (work, matter) => {
    if (!patentAppliedFor(matter)) throw notFound('application');
    if (!awaitsFiling(matter.status)) throw conflict('already_filed', phrase('drafting.disclosure.filed'));
    const former = await findDisclosure(work, matterId);
    const answers = { ...former, ...edited };
    if (isDeepStrictEqual(former, answers)) return;
    for (const { documentId } of edited.figures ?? []) {
      await requireAttachableDocument(work, inventor, matter.userId, documentId);
      await attachDocument(work, matter, documentId, { inFiling: true });
    }
    const sent = { answers, sentAt: work.now };
    await work.db
      .insertInto('patentDisclosures')
      .values({ matterId, ...sent })
      .onConflict((known) => known.column('matterId').doUpdateSet(sent))
      .execute();
    const title = phrase('drafting.disclosure.event');
    await addTimelineEntry(work, matter, { title, actorId: inventor.id });
    await tellOtherSide(work, matter, inventor.id, {
      headline: title,
      detail: phrase('drafting.disclosure.notice'),
    });
  });
}
