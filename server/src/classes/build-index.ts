import type { ClassTerm } from './class-term';
import type { ListedTerm } from './read-terms-table';
import { TermIndex } from './term-index';
import { builtInTerms } from './vocabulary/built-in-terms';

let builtIn: TermIndex | undefined;

/** Built on first use, and shared by every server in the process. */
export function builtInIndex(): TermIndex {
  return (builtIn ??= new TermIndex(builtInTerms()));
}

/** WIPO parts synonyms with a slash, and stars a term that other classes hold too. */
function termsOfRow({ niceClass, text }: ListedTerm): ClassTerm[] {
  return text.split(' / ').map((synonym) => {
    const name = synonym.replaceAll('*', '').trim();
    return { niceClass, text: name, wording: name.charAt(0).toUpperCase() + name.slice(1) };
  });
}

export function indexWith(imported: readonly ListedTerm[]): TermIndex {
  if (imported.length === 0) return builtInIndex();
  return new TermIndex([...builtInTerms(), ...imported.flatMap(termsOfRow)]);
}
