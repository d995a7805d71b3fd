import { distance } from 'fastest-levenshtein';
import { spellingLikeness } from './likeness';
import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';
import { classRelation, relatedClassesOf } from './related-classes';
import { findSharedParts, scoreSharedParts, type SharedPart } from './shared-parts';
import { commonEnd, commonStart } from './sound-distance';
import { WEIGHT } from './vocabulary';
import { likenessOfWholes } from './whole-likeness';

const CLEARLY_ALIKE = 0.67;
const FAINTLY_ALIKE = 0.5;

function quote(text: string): string {
  return `“${text.toUpperCase()}”`;
}

function nameClasses(classes: readonly number[]): string {
  return `${classes.length > 1 ? 'classes' : 'class'} ${classes.join(', ')}`;
}

function explainWholes(ours: PreparedMark, theirs: PreparedMark, alike: number): string[] {
  if (alike < FAINTLY_ALIKE) return [];
  const sounds =
    alike < CLEARLY_ALIKE ? 'a little alike' : ours.whole.sound === theirs.whole.sound ? 'the same' : 'alike';
  if (ours.script !== theirs.script) {
    return [
      `They sound ${sounds}, written in ${ours.script ?? 'English'} and ${theirs.script ?? 'English'} letters`,
    ];
  }
  const edits = distance(ours.whole.spelling, theirs.whole.spelling);
  if (edits === 0) {
    return [
      ours.words.length === theirs.words.length ? 'The words are identical' : 'Only the spacing differs',
    ];
  }
  const speltAlike = edits <= 2 && spellingLikeness(ours.whole, theirs.whole) > FAINTLY_ALIKE;
  const spelling = edits === 1 ? 'Only one letter differs' : 'Only two letters differ';
  return [`They sound ${sounds}`, ...(speltAlike ? [spelling] : [])];
}

function explainPart({ kind, ours, theirs, ofOurs, ofTheirs }: SharedPart): string {
  const both = `${quote(ours.written)} and ${quote(theirs.written)}`;
  if (kind === 'meaning') return `${both} both mean “${ours.meaning}”`;
  if (kind === 'word')
    return ours.written === theirs.written ? `Both contain ${quote(ours.written)}` : `${both} sound alike`;
  if (kind === 'stem') return `${both} are both built on ${quote(ours.stem.spelling)}`;
  const verb = kind === 'start' ? 'begin' : 'end';
  if (ofOurs === 1 || ofTheirs === 1) {
    const [inner, outer] = ofOurs === 1 ? [ours, theirs] : [theirs, ours];
    const how = outer.written.includes(inner.written) ? 'with' : 'like';
    return `${quote(outer.written)} ${verb}s ${how} ${quote(inner.written)}`;
  }
  const letters = (kind === 'start' ? commonStart : commonEnd)(ours.written, theirs.written);
  if (letters < 4) return `${both} ${verb} alike`;
  return `${both} ${verb} with ${quote(kind === 'start' ? ours.written.slice(0, letters) : ours.written.slice(-letters))}`;
}

function explainParts(parts: readonly SharedPart[], ours: PreparedMark, theirs: PreparedMark): string[] {
  const paired = new Set(parts.flatMap((part) => [part.ours, part.theirs]));
  const unpaired = [...ours.words, ...theirs.words].filter(
    (word) => !paired.has(word) && word.weight > WEIGHT.filler,
  );
  const leading = parts.filter(
    (part) => ours.leading.includes(part.ours) || theirs.leading.includes(part.theirs),
  );
  const reasons = leading.slice(0, 3).map(explainPart);
  if (leading.length === 0) return ['They share only common words, which count for little'];
  if (unpaired.length === 0 && isReordered(parts, ours.words, theirs.words)) {
    return ['The same words come in another order', ...reasons];
  }
  if (unpaired.length > 0 && unpaired.every((word) => word.weight <= WEIGHT.praise)) {
    const weak = [...new Set(unpaired.map((word) => quote(word.written)))].slice(0, 4);
    return [...reasons, `The rest is common or descriptive and counts for little: ${weak.join(', ')}`];
  }
  return reasons;
}

function isReordered(parts: readonly SharedPart[], ours: readonly Word[], theirs: readonly Word[]): boolean {
  return parts.some((a) =>
    parts.some(
      (b) =>
        ours.indexOf(a.ours) < ours.indexOf(b.ours) && theirs.indexOf(a.theirs) > theirs.indexOf(b.theirs),
    ),
  );
}

function explainClasses(ours: readonly number[], theirs: readonly number[]): string[] {
  switch (classRelation(ours, theirs)) {
    case 'same':
      return [`Both are in ${nameClasses(theirs.filter((other) => ours.includes(other)))}`];
    case 'related': {
      const related = relatedClassesOf(ours).filter((other) => theirs.includes(other));
      return [`It covers related goods or services, in ${nameClasses(related)}`];
    }
    case 'unrelated':
      return [`It is in unrelated ${nameClasses(theirs)}, which lowers the risk`];
    case 'unknown':
      return [];
  }
}

/** Why two marks scored as they did, in words for the owner of `ours`. Empty when they have nothing in common. */
export function explainLikeness(ours: PreparedMark, theirs: PreparedMark): string[] {
  if (ours.words.length === 0 || theirs.words.length === 0) return [];
  const asWholes = likenessOfWholes(ours, theirs);
  const parts = findSharedParts(ours, theirs);
  const byParts = scoreSharedParts(parts, ours, theirs);
  const oneWordEach = ours.words.length === 1 && theirs.words.length === 1;
  // Weak words barely count in a whole, so marks that differ in them are better explained word by word.
  const partsSayMore = oneWordEach
    ? byParts > asWholes && parts[0]?.kind !== 'word'
    : byParts > Math.max(0, asWholes - 0.15) && ours.whole.sound !== theirs.whole.sound && asWholes < 1;
  const reasons = partsSayMore ? explainParts(parts, ours, theirs) : explainWholes(ours, theirs, asWholes);
  return reasons.length > 0 ? [...reasons, ...explainClasses(ours.classes, theirs.classes)] : [];
}
