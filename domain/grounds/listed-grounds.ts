import { listedWeightOf } from '../similarity/vocabulary';
import { warningOf } from './explain-grounds';
import type { KnownNames } from './known-names';
import type { FoundName } from './name-index';
import type { ReadMark } from './read-mark';
import type { Ground } from './warning';
import { CHEMICAL_NAMES, DRUG_STEM } from './words/drug-names';
import type { FamousBrand } from './words/famous-brands';

const MEDICINES = [5];
const CHEMICALS = [1, 5];
const NEAR_MEDICINE = [1, 3, 5, 10, 35, 44];
/** The letters that a brand needs before a likeness to it is no accident: in its own trade, and in any other. */
const TELLING_LETTERS = { written: [2, 3], heard: [3, 4], misspelt: [5, 7] } as const;
/** A distinctive word beside a short brand makes an accident likelier. */
const MORE_IN_COMPANY = 1;
const SHORTEST_GLUED = 4;
const SHORTEST_MISSPELT_DRUG = 7;

/** GOGGLE is not a misspelling of anything. */
function isOrdinary({ words, how }: FoundName<unknown>, { trade }: ReadMark): boolean {
  return (
    how !== 'written' &&
    words.every(({ plain }) => listedWeightOf(plain) !== undefined || trade.isEnglish(plain))
  );
}

/** A brand with a weak word run into it, as in AMULFRESH. */
function gluedBrands(mark: ReadMark, { brands }: KnownNames): FoundName<FamousBrand>[] {
  return mark.words.flatMap((word) =>
    [...word.plain].flatMap((_, at) => {
      const [head, tail] = [word.plain.slice(0, at), word.plain.slice(at)];
      const isWeak = (part: string): boolean => part.length > 2 && listedWeightOf(part) !== undefined;
      return [...(isWeak(tail) ? brands.written(head) : []), ...(isWeak(head) ? brands.written(tail) : [])]
        .filter(({ key, entry }) => key.length >= SHORTEST_GLUED && !entry.isAlsoWord)
        .map(({ key, entry }) => ({ entry, words: [word], how: 'heard' as const, letters: key.length }));
    }),
  );
}

function recallsBrand(found: FoundName<FamousBrand>, mark: ReadMark): boolean {
  const { entry, how, letters, words } = found;
  const [isInTrade, restsOnIt] = [mark.isIn(entry.classes), mark.restsOn(words)];
  const isPun = isInTrade && !entry.isAlsoWord && (how === 'heard' || words.length > 1);
  if (!isPun && isOrdinary(found, mark)) return false;
  if (entry.isAlsoWord) return how !== 'misspelt' && restsOnIt && (isInTrade || entry.classes.length === 0);
  return letters >= TELLING_LETTERS[how][isInTrade ? 0 : 1] + (restsOnIt ? 0 : MORE_IN_COMPANY);
}

function famousBrand(mark: ReadMark, known: KnownNames): Ground | undefined {
  const found = [...known.brands.findAlike(mark.words), ...gluedBrands(mark, known)].find((each) =>
    recallsBrand(each, mark),
  );
  return found && warningOf('well_known_mark', true, found.words, { brand: found.entry.name });
}

function drugName(mark: ReadMark, { drugs }: KnownNames): Ground | undefined {
  if (!mark.isIn(NEAR_MEDICINE)) return undefined;
  const found = (mark.isIn(MEDICINES) ? drugs.findAlike(mark.words) : drugs.find(mark.words)).find(
    (each) => each.how === 'written' || (each.letters >= SHORTEST_MISSPELT_DRUG && !isOrdinary(each, mark)),
  );
  if (found)
    return warningOf('drug_name', mark.restsOn(found.words), found.words, {
      kind: 'drug',
      name: found.entry,
    });
  for (const word of mark.words) {
    if (mark.isIn(CHEMICALS) && CHEMICAL_NAMES.has(word.plain) && !mark.rolesBeside([word]).includes('none'))
      return warningOf('drug_name', true, [word], { kind: 'chemical', name: word.plain });
    const stem = mark.isIn(MEDICINES) && DRUG_STEM.exec(word.plain)?.[1];
    if (stem) return warningOf('drug_name', false, [word], { kind: 'stem', name: stem });
  }
  return undefined;
}

function indication(mark: ReadMark, { indications }: KnownNames): Ground | undefined {
  const found = indications.findAlike(mark.words).find((each) => {
    const { entry, how, letters } = each;
    const isForGoods =
      entry.classes.length === 0 || (mark.isIn(entry.classes) && mark.covers(entry.goods) !== 'other');
    return isForGoods && letters > TELLING_LETTERS[how][1] && !isOrdinary(each, mark);
  });
  if (!found) return undefined;
  const { name, goods } = found.entry;
  const isBarred = mark.restsOn(found.words) && mark.covers(goods) !== 'allied';
  return warningOf('geographical_indication', isBarred, found.words, { name, goods: goods || 'none' });
}

/** Grounds that rest on a list which some authority keeps. */
export function listedGrounds(mark: ReadMark, known: KnownNames): (Ground | undefined)[] {
  return [famousBrand, drugName, indication].map((find) => find(mark, known));
}
