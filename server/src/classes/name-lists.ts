import type { ImportedLists, NameList } from '@mohar/domain/grounds/contract';
import { logChange } from '../platform/admin-log';
import type { Sendable } from '../platform/sendable';
import { inTransaction, takeLock, type Work } from '../platform/work';

export async function importedLists({ db }: Work): Promise<Sendable<ImportedLists>> {
  return {
    items: await db
      .selectFrom('nameLists')
      .select(['list', 'nameCount as names', 'importedAt'])
      .orderBy('list')
      .execute(),
  };
}

export function replaceNameList(
  outer: Work,
  list: NameList,
  names: string[],
): Promise<Sendable<ImportedLists>> {
  return inTransaction(outer, async (work) => {
    await takeLock(work, 'name-lists');
    const before = await importedLists(work);
    await work.db.deleteFrom('nameLists').where('list', '=', list).execute();
    if (names.length > 0) {
      await work.db
        .insertInto('nameLists')
        .values({ list, importId: crypto.randomUUID(), names, nameCount: names.length, importedAt: work.now })
        .execute();
    }
    const after = await importedLists(work);
    await logChange(work, before, after);
    return after;
  });
}
