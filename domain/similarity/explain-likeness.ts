import { distance } from 'fastest-levenshtein';
import { phrase, type Phrase } from '../wording/phrase';
import { compareGoods } from './compare-goods';
import { spellingLikeness } from './likeness';
import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';
import { isFamous, sharedBadge } from './reputation';
import { findSharedParts, hingeOf, scoreSharedParts, type SharedPart } from './shared-parts';
import { commonEnd, commonStart } from './sound-distance';
import { WEIGHT } from './vocabulary';
import { likenessOfWholes } from './whole-likeness';

const CLEARLY_ALIKE = 0.67;
const FAINTLY_ALIKE = 0.5;

function quote(text: string): string {
  return `“${text.toUpperCase()}”`;
}

function scriptOf({ script }: PreparedMark): Phrase {
  return script ? phrase('names.why.script', { script }) : phrase('names.why.english');
}

function explainWholes(ours: PreparedMark, theirs: PreparedMark, alike: number): Phrase[] {
  if (alike < FAINTLY_ALIKE) return [];
  const how = alike < CLEARLY_ALIKE ? 'little' : ours.whole.sound === theirs.whole.sound ? 'same' : 'alike';
  if (ours.script !== theirs.script)
    return [phrase('names.why.soundAcrossScripts', { how, ours: scriptOf(ours), theirs: scriptOf(theirs) })];

  const edits = distance(ours.whole.spelling, theirs.whole.spelling);
  if (edits === 0)
    return [phrase(ours.words.length === theirs.words.length ? 'names.why.identical' : 'names.why.spacing')];
  const speltAlike = edits <= 2 && spellingLikeness(ours.whole, theirs.whole) > FAINTLY_ALIKE;
  return [
    phrase('names.why.sound', { how }),
    ...(speltAlike ? [phrase('names.why.letters', { edits })] : []),
  ];
}

function explainPart({ kind, ours, theirs, ofOurs, ofTheirs }: SharedPart): Phrase {
  const both = { ours: quote(ours.written), theirs: quote(theirs.written) };
  if (kind === 'meaning') return phrase('names.why.meaning', { ...both, meaning: ours.meaning ?? '' });
  if (kind === 'word')
    return ours.written === theirs.written
      ? phrase('names.why.sameWord', { shared: both.ours })
      : phrase('names.why.likeWords', both);
  if (kind === 'stem') return phrase('names.why.stem', { ...both, stem: quote(ours.stem.spelling) });
  if (kind === 'moved')
    return phrase('names.why.moved', {
      piece: (hingeOf(ours, theirs) || hingeOf(theirs, ours)).toUpperCase(),
    });

  if (ofOurs === 1 || ofTheirs === 1) {
    const [inner, outer] = ofOurs === 1 ? [ours.written, theirs.written] : [theirs.written, ours.written];
    const values = { edge: kind, outer: quote(outer), inner: quote(inner) };
    return phrase(outer.includes(inner) ? 'names.why.holds' : 'names.why.holdsLike', values);
  }
  const letters = (kind === 'start' ? commonStart : commonEnd)(ours.written, theirs.written);
  if (letters < 4) return phrase('names.why.likeEdges', { ...both, edge: kind });
  const shared = quote(kind === 'start' ? ours.written.slice(0, letters) : ours.written.slice(-letters));
  return phrase('names.why.sameEdge', { ...both, edge: kind, shared });
}

function explainParts(parts: readonly SharedPart[], ours: PreparedMark, theirs: PreparedMark): Phrase[] {
  const paired = new Set(parts.flatMap((part) => [part.ours, part.theirs]));
  const unpaired = [...ours.words, ...theirs.words].filter(
    (word) => !paired.has(word) && word.weight > WEIGHT.filler,
  );
  const leading = parts.filter(
    (part) => ours.leading.includes(part.ours) || theirs.leading.includes(part.theirs),
  );
  const reasons = leading.slice(0, 3).map(explainPart);
  if (leading.length === 0) return [phrase('names.why.onlyCommon')];
  if (unpaired.length === 0 && isReordered(parts, ours.words, theirs.words)) {
    return [phrase('names.why.reordered'), ...reasons];
  }
  if (unpaired.length > 0 && unpaired.every((word) => word.weight <= WEIGHT.praise)) {
    const weak = [...new Set(unpaired.map((word) => quote(word.written)))].slice(0, 4);
    return [...reasons, phrase('names.why.weakRest', { words: weak.join(', ') })];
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

function explainReputation(parts: readonly SharedPart[], ours: PreparedMark, theirs: PreparedMark): Phrase[] {
  const [our, their] = [sharedBadge(parts, ours, 'ours'), sharedBadge(parts, theirs, 'theirs')];
  if (their) return [phrase('names.why.theirFamily', { badge: their.toUpperCase() })];
  if (our) return [phrase('names.why.ourFamily', { badge: our.toUpperCase() })];
  return isFamous(theirs) ? [phrase('names.why.famous')] : [];
}

function explainGoods(ours: PreparedMark, theirs: PreparedMark): Phrase[] {
  const nearness = compareGoods(ours, theirs);
  if (nearness === 'unknown') return [];
  const shared = theirs.classes.filter((each) => ours.classes.includes(each));
  const named = shared.length > 0 ? shared : theirs.classes;
  return [phrase(`names.goods.${nearness}`, { count: named.length, classes: named.join(', ') })];
}

/** Why two marks scored as they did, in words for the owner of `ours`. Empty when they have nothing in common. */
export function explainLikeness(ours: PreparedMark, theirs: PreparedMark): Phrase[] {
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
  return reasons.length > 0
    ? [...reasons, ...explainReputation(parts, ours, theirs), ...explainGoods(ours, theirs)]
    : [];
}
