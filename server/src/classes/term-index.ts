import { soundOf } from '@mohar/domain/similarity/sound';
import MiniSearch from 'minisearch';
import type { ClassTerm } from '@mohar/domain/classes/class-term';
import { readClauses, type Word } from './read-clauses';
import type { Spelling } from './spelling';

export interface IndexedTerm extends ClassTerm {
  words: Word[];
}

type Field = 'base' | 'sound';

/** The vocabulary, searchable by a word's stem, spelling or sound. */
export class TermIndex {
  readonly terms: IndexedTerm[] = [];
  private readonly search = new MiniSearch<Record<Field, string> & { id: number }>({
    fields: ['base', 'sound'],
    tokenize: (text) => text.split(' '),
  });
  private readonly byStem = new Map<string, IndexedTerm[]>();
  private readonly uses = new Map<string, number>();
  private readonly sounds = new Map<string, string>();

  add(terms: readonly ClassTerm[]): this {
    for (const term of terms) {
      const words = readClauses(term.text).flat();
      for (const { base } of words) {
        this.uses.set(base, this.usesOf(base) + 1);
        if (!this.sounds.has(base)) this.sounds.set(base, soundOf(base));
      }
      this.search.add({
        id: this.terms.length,
        base: words.map(({ base }) => base).join(' '),
        sound: words.map(({ base }) => this.sounds.get(base)).join(' '),
      });
      const indexed = { ...term, words };
      this.terms.push(indexed);
      for (const stem of new Set(words.map((word) => word.stem))) {
        const others = this.byStem.get(stem);
        if (others) others.push(indexed);
        else this.byStem.set(stem, [indexed]);
      }
    }
    return this;
  }

  /** How often the vocabulary uses this spelling. */
  usesOf(base: string): number {
    return this.uses.get(base) ?? 0;
  }

  termsWith({ stem }: Spelling): IndexedTerm[] {
    return this.byStem.get(stem) ?? [];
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
