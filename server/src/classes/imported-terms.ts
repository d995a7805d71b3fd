import type { VocabularyStatus } from '@mohar/domain/classes/contract';
import { sql } from 'kysely';
import { logChange } from '../platform/admin-log';
import type { Sendable } from '../platform/sendable';
import { inTransaction, takeLock, type Work } from '../platform/work';
import type { ListedTerm } from './read-terms-table.task';
import { builtInTerms } from '@mohar/domain/classes/vocabulary/built-in-terms';

export async function vocabularyStatus({ db }: Work): Promise<Sendable<VocabularyStatus>> {
  const current = await db
    .selectFrom('classTermImports')
    .select(['termCount', 'importedAt'])
    .executeTakeFirst();
  return {
    builtInTerms: builtInTerms().length,
    importedTerms: current?.termCount ?? 0,
    importedAt: current?.importedAt ?? null,
  };
}

/** A new edition moves terms between classes, so it replaces the old one rather than adding to it. */
export function replaceImportedTerms(
  outer: Work,
  terms: readonly ListedTerm[],
): Promise<Sendable<VocabularyStatus>> {
  return inTransaction(outer, async (work) => {
    await takeLock(work, 'class-terms');
    const before = await vocabularyStatus(work);
    await work.db.deleteFrom('classTermImports').execute();
    if (terms.length > 0) {
      const { id } = await work.db
        .insertInto('classTermImports')
        .values({ termCount: terms.length, importedAt: work.now })
        .returning('id')
        .executeTakeFirstOrThrow();
      const classes = terms.map(({ niceClass }) => niceClass);
      const texts = terms.map(({ text }) => text);
      await sql`
        insert into class_terms (import_id, nice_class, text, position)
        select ${id}::uuid, * from unnest(${classes}::smallint[], ${texts}::text[]) with ordinality
      `.execute(work.db);
    }
    const after = await vocabularyStatus(work);
    await logChange(work, before, after);
    return after;
  });
}
