import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';

const UNSENT_KEPT_MS = 30 * DAY_MS;

/** Moves a file that an expert picked into the client's vault, as its newest document. */
export async function handToClient(work: Work, documentId: string, clientId: string): Promise<void> {
  await sql`
    update documents set user_id = picked_for, picked_for = null, position = default, uploaded_at = ${work.now}
    where id = ${documentId} and picked_for = ${clientId}`.execute(work.db);
  await markStale(work, [clientId], 'documents');
}

export async function dropUnsentFiles({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom('documents')
    .where('pickedFor', 'is not', null)
    .where('uploadedAt', '<', addMilliseconds(now, -UNSENT_KEPT_MS))
    .where(sql<boolean>`not exists (select from manuscript_versions where document_id = documents.id)`)
    .execute();
}
