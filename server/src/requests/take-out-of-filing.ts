import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';

/** Frees a rejected or replaced document for deletion, unless the filing uses it in some other way. */
export async function takeOutOfFiling({ db }: Work, matter: Matter, documentId: string): Promise<void> {
  if (JSON.stringify(matter.intake).includes(documentId)) return;
  const attachment = { matterId: matter.id, documentId };
  const otherAnswers = db
    .selectFrom('documentRequests')
    .select('id')
    .where('matterId', '=', matter.id)
    .where(sql<boolean>`${documentId} = any (document_id || further_page_ids)`);
  await db
    .updateTable('matterDocuments')
    .set({ inFiling: false })
    .where((where) => where.and(attachment))
    .where(({ not, exists }) => not(exists(otherAnswers)))
    .execute();
}
