import type { PhrasedAdvice } from '@mohar/domain/classes/contract';
import { HeldCopy } from '../platform/held-copy';
import type { Work } from '../platform/work';
import { adviseClasses } from './advise-classes';
import { indexWith } from './build-index';
import type { TermIndex } from './term-index';

const imported = new HeldCopy<TermIndex>();

async function currentIndex(work: Work): Promise<TermIndex> {
  // The grounds for refusal need this one whatever is imported.
  const builtIn = await indexWith([]);
  const current = await work.db.selectFrom('classTermImports').select('id').executeTakeFirst();
  if (!current) return builtIn;
  const terms = work.db
    .selectFrom('classTerms')
    .select(['niceClass', 'text'])
    .where('importId', '=', current.id)
    .orderBy('position');
  return imported.of(current.id, () => terms.execute().then(indexWith));
}

export async function suggestClasses(
  work: Work,
  description: string,
  chosenClass?: number | null,
): Promise<PhrasedAdvice> {
  return adviseClasses(await currentIndex(work), description, chosenClass);
}
