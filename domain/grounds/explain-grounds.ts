import type { MarkWord } from './mark-words';
import type { GroundWarning } from './warning';
import { EMBLEMS_ACT, type ProtectedName } from './words/protected-names';

function asTyped(words: MarkWord[]): string[] {
  return words.map(({ typed }) => typed);
}

function quoted(words: MarkWord[]): string {
  return `“${asTyped(words).join(' ')}”`;
}

export function descriptiveWarning(words: MarkWord[]): GroundWarning {
  return {
    ground: 'descriptive',
    severity: 'medium',
    title: 'It only describes what you sell',
    explanation: `${quoted(words)} says what your goods or services are, or what they are like. The Registry keeps such words free for every trader.`,
    words: asTyped(words),
    provision: 'Section 9(1)(b), Trade Marks Act 1999',
    suggestion:
      'Add an invented or unrelated word and lead with it. If buyers already know you by this name, proof of long use can overcome the objection.',
  };
}

export function laudatoryWarning(words: MarkWord[]): GroundWarning {
  return {
    ground: 'laudatory',
    severity: 'medium',
    title: 'It only praises what you sell',
    explanation: `Any trader could say ${quoted(words)}, so it does not tell buyers that the goods or services are yours.`,
    words: asTyped(words),
    provision: 'Section 9(1)(a) and (b), Trade Marks Act 1999',
    suggestion: 'Use an invented or unrelated word as the name, and keep the praise for your tagline.',
  };
}

export function placeWarning(words: MarkWord[]): GroundWarning {
  return {
    ground: 'place_name',
    severity: 'medium',
    title: 'It rests on a place name',
    explanation: `Buyers will take ${quoted(words)} for where the goods or services come from, and other traders there must stay free to say so.`,
    words: asTyped(words),
    provision: 'Section 9(1)(b), Trade Marks Act 1999',
    suggestion:
      'Add a distinctive word of your own. If you have no link with the place, leave it out, because a misleading name is refused too.',
  };
}

export function protectedNameWarning(
  words: MarkWord[],
  { subject, provision }: ProtectedName,
): GroundWarning {
  return {
    ground: 'protected_name',
    severity: 'high',
    title: 'It contains a protected name',
    explanation: `${quoted(words)} points to ${subject}. The law bars such names from trade, however long they have been used.`,
    words: asTyped(words),
    provision: provision ?? EMBLEMS_ACT,
    suggestion: `Take ${quoted(words)} out of the name, and any matching emblem out of the logo.`,
  };
}
