import { distance } from 'fastest-levenshtein';
import type { PreparedMark } from './prepare-mark';
import { searchTermsOf } from './search-terms';
import { signsOf } from './signs';
import { blur, skeletonOf } from './sound';
import { ACROSS_SCRIPTS, massOf, soundDistance, type WeightedSound, WITHIN_A_SCRIPT } from './sound-distance';

// Two terms pass three tests, each dearer than the last, before their marks are scored.
const LEAST_SHARED_PAIRS = 0.33;
const MOST_LETTERS_CHANGED = 0.45;
const MOST_SOUND_CHANGED = 0.45;

const LONGEST_RUNNING_ON = 7;
const LETTERS_RUN_ON = 2;

interface IndexTerm extends WeightedSound {
  blurred: string;
  romanised: boolean;
}

/** A short name runs on into the weak word after it: KARAN FARMS is heard in CORANGAR. */
function runOnSoundOf({ words, leading, whole }: PreparedMark): string[] {
  const [name, next] = words;
  const runsOn = name && next && leading.at(-1) === name && name.sound.length <= LONGEST_RUNNING_ON;
  return runsOn ? [whole.sound.slice(0, name.sound.length + LETTERS_RUN_ON)] : [];
}

function termsOf(mark: PreparedMark): IndexTerm[] {
  return [...searchTermsOf(mark).map(({ sound }) => sound), ...runOnSoundOf(mark)].map((sound) => {
    const letterWeights = sound.split('').map(() => 1);
    return {
      sound,
      letterWeights,
      mass: massOf(sound, letterWeights),
      blurred: blur(sound),
      romanised: mark.script !== null,
    };
  });
}

function letterPairsOf({ blurred }: IndexTerm): Set<string> {
  const padded = `^${blurred}$`;
  return new Set(Array.from({ length: padded.length - 1 }, (_, at) => padded.slice(at, at + 2)));
}

function looksClose({ blurred: a }: IndexTerm, { blurred: b }: IndexTerm): boolean {
  const allowed = MOST_LETTERS_CHANGED * Math.max(a.length, b.length);
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

function soundsClose(a: IndexTerm, b: IndexTerm): boolean {
  const costs = a.romanised || b.romanised ? ACROSS_SCRIPTS : WITHIN_A_SCRIPT;
  return 2 * soundDistance(a, b, costs) <= MOST_SOUND_CHANGED * (a.mass + b.mass);
}

function file(lists: Map<string, number[]>, key: string, value: number): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function outlineOf({ sound }: IndexTerm): string {
  return skeletonOf(sound).slice(0, 4);
}

/** Finds, among many marks in memory, the few that are worth scoring against another. */
export class MarkIndex {
  private readonly positionsBySign = new Map<string, number[]>();
  private readonly positionsBySound = new Map<string, number[]>();
  private readonly termsByPair = new Map<string, number[]>();
  private readonly termsByOutline = new Map<string, number[]>();
  private readonly terms: IndexTerm[] = [];
  private readonly pairsNeeded: number[] = [];
  private pairsShared = new Uint8Array();
  private size = 0;

  add(mark: PreparedMark): void {
    const position = this.size++;
    for (const sign of signsOf(mark, 'indexed')) file(this.positionsBySign, sign, position);
    for (const term of termsOf(mark)) {
      if (term.romanised || !this.positionsBySound.has(term.sound)) this.addTerm(term);
      file(this.positionsBySound, term.sound, position);
    }
  }

  /** Positions count from 0, in the order in which marks were added. */
  near(mark: PreparedMark): Set<number> {
    const found = new Set<number>();
    for (const sign of signsOf(mark, 'sought')) {
      this.positionsBySign.get(sign)?.forEach((position) => found.add(position));
    }
    for (const { sound } of termsOf(mark).flatMap((term) => this.termsCloseTo(term))) {
      this.positionsBySound.get(sound)?.forEach((position) => found.add(position));
    }
    return found;
  }

  private addTerm(term: IndexTerm): void {
    const pairs = letterPairsOf(term);
    for (const pair of pairs) file(this.termsByPair, pair, this.terms.length);
    file(this.termsByOutline, outlineOf(term), this.terms.length);
    this.pairsNeeded.push(Math.ceil(LEAST_SHARED_PAIRS * pairs.size));
    this.terms.push(term);
  }

  private termsCloseTo(term: IndexTerm): IndexTerm[] {
    const close: IndexTerm[] = [];
    for (const at of this.termsByOutline.get(outlineOf(term)) ?? []) {
      const known = this.terms[at];
      if (known && soundsClose(term, known)) close.push(known);
    }
    for (const at of this.termsSharing(letterPairsOf(term))) {
      const known = this.terms[at];
      if (known && looksClose(term, known) && soundsClose(term, known)) close.push(known);
    }
    return close;
  }

  private termsSharing(pairs: ReadonlySet<string>): number[] {
    if (this.pairsShared.length < this.terms.length) this.pairsShared = new Uint8Array(this.terms.length);
    const shared = this.pairsShared.fill(0);
    const needed = Math.ceil(LEAST_SHARED_PAIRS * pairs.size);
    const sharing: number[] = [];
    for (const pair of pairs) {
      const terms = this.termsByPair.get(pair);
      if (!terms) continue;
      for (let next = 0; next < terms.length; next++) {
        const at = terms[next] ?? 0;
        const count = (shared[at] = (shared[at] ?? 0) + 1);
        if (count >= needed && count === Math.max(needed, this.pairsNeeded[at] ?? 0)) sharing.push(at);
      }
    }
    return sharing;
  }
}
