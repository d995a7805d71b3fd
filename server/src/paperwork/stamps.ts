import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { isImage, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { INDIAN_STATES, type IndianState } from '@mohar/domain/india/states';
import type { StampValues } from '@mohar/domain/paperwork/contract';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { requireAttachableDocument } from '../documents/find-documents';
import { attachDocument } from '../matters/attach-document';
import { logChange } from '../platform/admin-log';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { onLiveMatter } from '../requests/find-requests';
import { followRequests } from '../requests/follow-requests';

export async function listStampValues({ db }: Work): Promise<StampValues> {
  const rows = await db.selectFrom('stampValues').selectAll().execute();
  const values = new Map(rows.map(({ state, valueInr }) => [state, valueInr]));
  return { items: INDIAN_STATES.map((state) => ({ state, valueInr: values.get(state) ?? null })) };
}

export async function findStampValue(work: Work, state: IndianState): Promise<number | null> {
  return (await listStampValues(work)).items.find((item) => item.state === state)?.valueInr ?? null;
}

export function setStampValue(
  work: Work,
  { state, valueInr }: StampValues['items'][number],
): Promise<StampValues> {
  return inTransaction(work, async (work) => {
    await logChange(work, { [state]: await findStampValue(work, state) }, { [state]: valueInr });
    if (valueInr === null) await work.db.deleteFrom('stampValues').where('state', '=', state).execute();
    else
      await work.db
        .insertInto('stampValues')
        .values({ state, valueInr })
        .onConflict((known) => known.column('state').doUpdateSet({ valueInr }))
        .execute();
    return listStampValues(work);
  });
}

export function attachStamp(work: Work, actor: Actor, matterId: string, documentId: string): Promise<void> {
  return onLiveMatter(work, actor.id, matterId, async (work, matter) => {
    const { mime } = await requireAttachableDocument(work, actor, matter.userId, documentId);
    if (mime !== MIME_TYPES.pdf && !isImage(mime))
      throw invalidFields({ documentId: say('paperwork.eStamp.notPrintable') });
    const { id, eStampId } = await work.db
      .selectFrom('documentRequests')
      .select(['id', 'eStampId'])
      .where((where) => where.and({ matterId, paper: 'authorisation', status: 'open' }))
      .executeTakeFirstOrThrow(() => conflict('nothing_to_sign', say('paperwork.eStamp.nothingToSign')));
    await attachDocument(work, matter, documentId);
    if (eStampId === documentId) return;
    await work.db
      .updateTable('documentRequests')
      .set({ eStampId: documentId })
      .where('id', '=', id)
      .execute();
    await followRequests(work, matter, actor.id, {
      headline: phrase('paperwork.eStamp.attached'),
      detail: phrase('paperwork.eStamp.body'),
      asksOwner: true,
    });
  });
}
