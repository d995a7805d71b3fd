import { distance } from 'fastest-levenshtein';
import type { PreparedMark } from './prepare-mark';
import type { Term } from './read-words';
import { ACROSS_SCRIPTS, commonEnd, commonStart, soundDistance, WITHIN_A_SCRIPT } from './sound-distance';
import type { Field } from './usage';

/** What two marks are compared in. */
export interface Setting {
  acrossScripts: boolean;
  field: Field;
}

export function settingOf(ours: PreparedMark, theirs: PreparedMark): Setting {
  return { acrossScripts: ours.script !== theirs.script, field: ours.field };
}

/** Beyond this share of changed sound, two terms have nothing to do with each other. */
const UNRELATED = 0.7;
const TYPICAL_MASS = 5;
/** Sounds are matched loosely across scripts, so what difference remains counts for more. */
const CROSS_SCRIPT_STRICTNESS = 1.6;
const CROWDING = 0.6;

function shareChanged(a: string, b: string): number {
  return distance(a, b) / Math.max(a.length, b.length);
}

export function spellingLikeness(a: Term, b: Term): number {
  // HOTELS AND RESORTS after two different names does not make them look alike.
  const inCores = a.coreSpelling && b.coreSpelling ? shareChanged(a.coreSpelling, b.coreSpelling) : 0;
  return 1 - Math.max(shareChanged(a.spelling, b.spelling), inCores);
}

function isInitials({ mass, spelling }: Term): boolean {
  return mass >= 3 && mass === spelling.length;
}

/** Short words come close by chance, so a difference between them says more. */
function lengthFactor(a: Term, b: Term): number {
  if (isInitials(a) && isInitials(b)) return 0.85;
  return (TYPICAL_MASS / Math.min((a.mass + b.mass) / 2, 2 * TYPICAL_MASS)) ** 0.25;
}

/** Buyers attend most to how a name begins, unless it begins with a weak word. */
function openingFactor(a: Term, b: Term): number {
  const weight = (a.letterWeights[0] ?? 1) * (b.letterWeights[0] ?? 1);
  return 1 - 0.05 * weight * Math.min(commonStart(a.sound, b.sound), 4);
}

/** Where many traders use the ends that two names share, buyers go by the rest. */
function crowdingFactor({ spelling: a }: Term, { spelling: b }: Term, field: Field): number {
  const [start, end] = [commonStart(a, b), commonEnd(a, b)];
  const crowded =
    start * (1 - field.rarityOfAffix(a, 'start', start)) + end * (1 - field.rarityOfAffix(a, 'end', end));
  return 1 + (CROWDING * crowded) / Math.max(a.length, b.length);
}

/** How alike two words, or two whole marks, are to the ear and the eye, from 0 to 1. */
export function likeness(a: Term, b: Term, { acrossScripts, field }: Setting): number {
  if (a.spelling === b.spelling) return 1;
  if (a.sound !== b.sound && (a.mass > 2 * b.mass || b.mass > 2 * a.mass)) return 0;
  const heard =
    (2 * soundDistance(a, b, acrossScripts ? ACROSS_SCRIPTS : WITHIN_A_SCRIPT)) / (a.mass + b.mass);
  if (heard > UNRELATED) return 0;
  const seen = 1 - spellingLikeness(a, b);
  const eyeShare = acrossScripts ? 0.1 : seen < heard ? 0.5 : 0.3;
  const difference = (heard + eyeShare * (seen - heard)) * (acrossScripts ? CROSS_SCRIPT_STRICTNESS : 1);
  return Math.max(0, 1 - difference * lengthFactor(a, b) * openingFactor(a, b) * crowdingFactor(a, b, field));
}
