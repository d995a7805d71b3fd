import type { NameList } from '@mohar/domain/grounds/contract';
import { builtInNames, type KnownNames } from '@mohar/domain/grounds/known-names';
import { plainOf } from '@mohar/domain/grounds/mark-words';
import { listedWeightOf } from '@mohar/domain/similarity/vocabulary';
import { HeldCopy } from '../platform/held-copy';
import { inTurns } from '../platform/in-turns';
import type { Work } from '../platform/work';
import { builtInIndex } from './build-index';
import { isEnglish } from './english';
import { rankClasses } from './rank-classes';
import { spellingOf } from './spelling';

const copy = new HeldCopy<KnownNames>();
const CLASSES_PER_INDICATION = 2;

function isOrdinary(name: string): boolean {
  return isEnglish(name) || listedWeightOf(plainOf(name)) !== undefined;
}

/** The register names a place and then its goods. "Ilkal Sarees" counts in any class, and "Ilkal" for sarees. */
function addIndication({ indications }: KnownNames, name: string): void {
  indications.add(name, { name, goods: '', classes: [] });
  const words = name.split(' ');
  const goodsAt = words.findIndex((word, at) => at > 0 && builtInIndex().usesOf(spellingOf(word).base) > 0);
  const [place, goods] = [words.slice(0, goodsAt).join(' '), words.slice(goodsAt).join(' ').toLowerCase()];
  if (goodsAt < 0 || isOrdinary(place)) return;
  const classes = rankClasses(builtInIndex(), goods).slice(0, CLASSES_PER_INDICATION);
  indications.add(place, { name, goods, classes: classes.map(({ niceClass }) => niceClass) });
}

const ADD: Record<NameList, (known: KnownNames, name: string) => void> = {
  'well-known-marks': ({ brands }, name) =>
    brands.add(name, { name, classes: [], isAlsoWord: isOrdinary(name) }),
  'drug-names': ({ drugs }, name) => drugs.add(name, name.toLowerCase()),
  'geographical-indications': addIndication,
};

/** The built-in lists, with whatever the admin has imported. */
export async function knownNames({ db }: Work): Promise<KnownNames> {
  const lists = db.selectFrom('nameLists').orderBy('list');
  const imports = await lists.select('importId').execute();
  return copy.of(imports.map(({ importId }) => importId).join(), async () => {
    const known = builtInNames();
    for (const { list, names } of await lists.select(['list', 'names']).execute())
      for await (const some of inTurns(names, 50)) for (const name of some) ADD[list](known, name);
    return known;
  });
}
