import { soundOf } from '@mohar/domain/similarity/sound';
import MiniSearch from 'minisearch';
import type { ClassTerm } from './class-term';
import { readClauses, type Word } from './read-clauses';
import type { Spelling } from './spelling';

export interface IndexedTerm extends ClassTerm {
  words: Word[];
}

type Field = 'stem' | 'base' | 'sound';

/** The vocabulary, searchable by a word's stem, spelling or sound. */
export class TermIndex {
  readonly terms: readonly IndexedTerm[];
  private readonly search = new MiniSearch<Record<Field, string> & { id: number }>({
    fields: ['stem', 'base', 'sound'],
    tokenize: (text) => text.split(' '),
  });
  private readonly uses = new Map<string, number>();

  constructor(terms: readonly ClassTerm[]) {
    this.terms = terms.map((term) => ({ ...term, words: readClauses(term.text).flat() }));
    for (const { base } of this.terms.flatMap(({ words }) => words))
      this.uses.set(base, this.usesOf(base) + 1);
    const sounds = new Map([...this.uses.keys()].map((base) => [base, soundOf(base)]));
    this.search.addAll(
      this.terms.map(({ words }, id) => ({
        id,
        stem: words.map(({ stem }) => stem).join(' '),
        base: words.map(({ base }) => base).join(' '),
        sound: words.map(({ base }) => sounds.get(base)).join(' '),
      })),
    );
  }

  /** How often the vocabulary uses this spelling. */
  usesOf(base: string): number {
    return this.uses.get(base) ?? 0;
  }

  termsWith({ stem }: Spelling): IndexedTerm[] {
    return this.search.search(stem, { fields: ['stem'] }).flatMap(({ id }) => this.terms[id] ?? []);
  }

  knowsTogether(first: Spelling, second: Spelling): boolean {
    return this.termsWith(second).some(({ words }) => words.some(({ stem }) => stem === first.stem));
  }

  spelledNear(base: string, edits: number): string[] {
    const found = this.search.search(base, { fields: ['base'], fuzzy: edits });
    return [...new Set(found.flatMap(({ terms }) => terms))];
  }

  soundingLike(base: string, edits: number = 0): string[] {
    const found = this.search.search(soundOf(base), { fields: ['sound'], fuzzy: edits });
    const spellings = found.flatMap(({ id, terms: sounds }) =>
      (this.terms[id]?.words ?? [])
        .map((word) => word.base)
        .filter((known) => sounds.includes(soundOf(known))),
    );
    return [...new Set(spellings)];
  }
}
