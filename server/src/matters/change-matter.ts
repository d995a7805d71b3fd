import type { Resource } from '@mohar/domain/contract/resources';
import type { UpdateObject } from 'kysely';
import { markStale } from '../platform/realtime';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import type { Matter } from './find-matter';
import { keepSummaries } from './keep-summaries';
import { titleSounds } from '@mohar/domain/similarity/title-sounds';

export type MatterChanges = UpdateObject<DB, 'matters'> & {
  title?: string;
  status?: never;
  isClosed?: never;
};

type Parties = Pick<Matter, 'userId' | 'expertId'>;

/** Refreshes Home, the lists and the detail for both people, with any other resources named. */
export function markMatterStale(
  work: Work,
  matters: Parties | Parties[],
  ...resources: Resource[]
): Promise<void> {
  const people = [matters].flat().flatMap(({ userId, expertId }) => [userId, expertId]);
  return markStale(work, people, 'matters', 'overview', 'console', ...resources);
}

/** Writes columns, lifts the matter to the top of its lists and refreshes them. A status needs `moveMatter`. */
export async function changeMatter(work: Work, matterId: string, changes: MatterChanges): Promise<Matter> {
  const { title } = changes;
  const matter = await work.db
    .updateTable('matters')
    .set({ ...changes, titleSounds: title && titleSounds(title), updatedAt: work.now })
    .where('id', '=', matterId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepSummaries(work, [matterId]);
  await markMatterStale(work, matter);
  return matter;
}
