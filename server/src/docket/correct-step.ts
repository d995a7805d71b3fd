import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import { describeDates } from '@mohar/domain/docket/step-dates';
import { lockMatterFor } from '../matters/find-matter';
import { inTransaction, type Work } from '../platform/work';
import { readSteps } from './read-facts';
import { redateStep } from './write-step';

export function correctStep(
  work: Work,
  actorId: string,
  { params, body }: InputOf<typeof docketApi.correctStep>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, params.matterId);
    const before = (await readSteps(work, matter.id)).find(
      ({ id, step }) => id === params.stepId && step === body.step,
    );
    if (!before) throw notFound('step');
    // The notice goes with the corrected entry, unless it has since been detached.
    const earlier = await work.db
      .selectFrom('timelineEvents')
      .innerJoin('matterDocuments as attached', 'attached.documentId', 'timelineEvents.documentId')
      .select('attached.documentId')
      .where('timelineEvents.id', '=', before.entryId)
      .where('attached.matterId', '=', matter.id)
      .executeTakeFirst();
    const entry = { ...body, documentId: body.documentId ?? earlier?.documentId };
    const why = lines(
      phrase('docket.correctedFrom', { dates: describeDates(before) }),
      phrase('matters.reason', { reason: body.reason }),
    );
    await redateStep(work, matter, actorId, before, entry, why);
  });
}
