import type { ClassAdvice } from '@mohar/domain/classes/contract';
import type { Work } from '../platform/work';
import { adviseClasses } from './advise-classes';
import { builtInIndex, indexWith } from './build-index';
import type { TermIndex } from './term-index';

/** An import never changes, so its id tells every server whether the index that it holds is current. */
let held: { importId: string; index: TermIndex } | undefined;

async function currentIndex(work: Work): Promise<TermIndex> {
  const current = await work.db.selectFrom('classTermImports').select('id').executeTakeFirst();
  if (!current) return builtInIndex();
  if (held?.importId === current.id) return held.index;

  const terms = await work.db
    .selectFrom('classTerms')
    .select(['niceClass', 'text'])
    .where('importId', '=', current.id)
    .orderBy('position')
    .execute();
  // Another request may have built it while this one waited.
  if (held?.importId !== current.id) held = { importId: current.id, index: indexWith(terms) };
  return held.index;
}

export async function suggestClasses(work: Work, description: string): Promise<ClassAdvice> {
  return adviseClasses(await currentIndex(work), description);
}
