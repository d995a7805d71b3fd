import { inTurns } from '../platform/in-turns';
import type { ClassTerm } from '@mohar/domain/classes/class-term';
import type { ListedTerm } from './read-terms-table.task';
import { TermIndex } from './term-index';
import { builtInTerms } from '@mohar/domain/classes/vocabulary/built-in-terms';

let builtIn: TermIndex | undefined;
let building: Promise<TermIndex> | undefined;

/** Shared by every server in the process. It is built in one go unless `indexWith([])` has come first. */
export function builtInIndex(): TermIndex {
  return (builtIn ??= new TermIndex().add(builtInTerms()));
}

/** WIPO parts synonyms with a slash, and stars a term that other classes hold too. */
function termsOfRow({ niceClass, text }: ListedTerm): ClassTerm[] {
  return text.split(' / ').map((synonym) => {
    const name = synonym.replaceAll('*', '').trim();
    return { niceClass, text: name, wording: name.charAt(0).toUpperCase() + name.slice(1) };
  });
}

async function indexInTurns(all: readonly ClassTerm[]): Promise<TermIndex> {
  const index = new TermIndex();
  for await (const terms of inTurns(all)) index.add(terms);
  return index;
}

/** Other requests are served while it is built. */
export function indexWith(imported: readonly ListedTerm[]): Promise<TermIndex> {
  if (imported.length > 0) return indexInTurns([...builtInTerms(), ...imported.flatMap(termsOfRow)]);
  return (building ??= indexInTurns(builtInTerms()).then((index) => (builtIn = index)));
}
