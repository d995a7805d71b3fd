import { baseFormOf } from '../classes/base-form';
import { isServiceClass } from '../classes/nice-classes';
import { builtInTerms } from '../classes/vocabulary/built-in-terms';
import { CONJUNCTIONS, FILLERS, PREPOSITIONS, VAGUE_HEADS } from '../classes/vocabulary/grammar';
import { RETAIL_CLASS } from './related-classes';
import { remembering } from './remembering';
import { ALLIED_GOODS, FORMER_CLASSES } from './words/allied-goods';

/** One line of the class finder's vocabulary, such as "Footwear". */
export interface KindOfGoods {
  wording: string;
  /** Its class, then any that it has left. */
  classes: [number, ...number[]];
  allies: Set<KindOfGoods>;
}

/** A longer description goes on to list more of the same. */
export const GOODS_LETTERS_READ = 2000;

const tellingFormOf = remembering((word) => {
  const base = baseFormOf(word);
  return VAGUE_HEADS.has(base) || [FILLERS, CONJUNCTIONS, PREPOSITIONS].some((list) => list.has(word))
    ? ''
    : base;
});

function tellingWords(item: string): string[] {
  return (item.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? []).map(tellingFormOf).filter(Boolean);
}

function indexKinds(): Map<string, Set<KindOfGoods>> {
  const kinds = new Map<string, KindOfGoods>();
  const byName = new Map<string, Set<KindOfGoods>>();
  for (const { niceClass, text, wording } of builtInTerms()) {
    const former = FORMER_CLASSES[wording];
    const kind = kinds.get(wording) ?? {
      wording,
      classes: former ? [niceClass, former] : [niceClass],
      allies: new Set(),
    };
    kinds.set(wording, kind);
    const name = tellingWords(text).join(' ');
    byName.set(name, (byName.get(name) ?? new Set<KindOfGoods>()).add(kind));
  }
  for (const beginnings of ALLIED_GOODS) {
    const pattern = new RegExp(`^(${beginnings})`);
    const group = [...kinds.values()].filter(({ wording }) => pattern.test(wording));
    for (const kind of group) for (const ally of group) kind.allies.add(ally);
  }
  return byName;
}

let kindsByName: Map<string, Set<KindOfGoods>> | undefined;

/** What a description names within its classes. A shop's also names the goods that it sells. */
export function readGoods(description: string, classes: readonly number[]): KindOfGoods[] {
  const isShop = classes.includes(RETAIL_CLASS);
  const found = new Set<KindOfGoods>();
  function take(name: string): boolean {
    let wasTaken = false;
    for (const kind of (kindsByName ??= indexKinds()).get(name) ?? []) {
      if (!kind.classes.some((each) => classes.includes(each) || (isShop && !isServiceClass(each)))) continue;
      found.add(kind);
      wasTaken = true;
    }
    return wasTaken;
  }
  for (const item of description.slice(0, GOODS_LETTERS_READ).split(/[,;.\n]/)) {
    const words = tellingWords(item);
    for (let at = 0; at < words.length; at++) {
      if (at + 1 < words.length && take(`${words[at]} ${words[at + 1]}`)) at++;
      else take(words[at] ?? '');
    }
  }
  return [...found];
}
