import type { ForeignFiling } from '@mohar/domain/abroad/contract';
import type { Work } from '../platform/work';

export function findForeignFilings({ db }: Work, matterIds: string[]): Promise<ForeignFiling[]> {
  return db
    .selectFrom('foreignFilings')
    .selectAll()
    .where('matterId', 'in', matterIds)
    .orderBy('filedOn')
    .orderBy('number')
    .execute();
}
