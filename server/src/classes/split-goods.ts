import { classTitle, isServiceClass } from '@mohar/domain/classes/nice-classes';
import { rankClasses } from './rank-classes';
import type { TermIndex } from './term-index';
import { EXCLUSIONS, LIST_OPENERS, PREPOSITIONS } from '@mohar/domain/classes/vocabulary/grammar';
import type { PhrasedAdvice } from '@mohar/domain/classes/contract';

interface Item {
  /** What parts it from the item before, as typed. */
  joint: string;
  text: string;
  words: string[];
  /** Where it could belong, likeliest first. Empty when its words settle nothing. */
  classes: number[];
}

const JOINT = /((?:\s*(?:[,;\n।|&+]|\.(?=\s)|(?<=\s)(?:and|aur|और)(?=\s)))+\s*)(?![^()]*\))/i;
const ENDS_SENTENCE = /[;\n।|.]/;
/** Of one word's whole vote. */
const SURE_SCORE = 0.5;
/** Of the best class's score. A neighbouring trade, with no word of its own, gets less. */
const FITTING_SHARE = 0.06;
const RIVAL_SHARE = 0.25;
/** Past this it may be a lawyer's list, whose short items share a noun: "cleaning, polishing and abrasive preparations". */
const MOST_EVERYDAY_ITEMS = 8;
const NAMES_GOODS = /\b(preparations?|apparatus|compositions?|substances?)\b/i;

function classesFitting(index: TermIndex, text: string): number[] {
  const ranked = rankClasses(index, text);
  const [best] = ranked;
  if (!best || best.score < SURE_SCORE) return [];
  if (isServiceClass(best.niceClass) && NAMES_GOODS.test(text)) return [];
  return ranked.filter(({ score }) => score >= best.score * FITTING_SHARE).map(({ niceClass }) => niceClass);
}

function isService({ classes: [likeliest = 0] }: Item): boolean {
  return isServiceClass(likeliest);
}

function qualifies(word: string = ''): boolean {
  return (
    PREPOSITIONS.has(word) ||
    LIST_OPENERS.has(word) ||
    EXCLUSIONS.has(word) ||
    /^(selling|other|all|their)$/.test(word)
  );
}

/** The classes of two items that are really one, such as "repair of phones, laptops" or "tea and coffee shop". */
function classesTogether(index: TermIndex, last: Item, next: Item): number[] | undefined {
  if (ENDS_SENTENCE.test(next.joint)) return undefined;
  const isNamedService = isService(next) && next.words.length > 1 && !next.words.some(qualifies);
  if (qualifies(next.words[0]) || (last.words.some(qualifies) && !isNamedService)) return last.classes;
  if (next.joint.includes(',') || /^an? /i.test(next.text)) return undefined;
  if (last.words.length === 1 && isNamedService) return next.classes;
  const both = last.text + next.joint + next.text;
  const [best, second] = rankClasses(index, both);
  return best && (second?.score ?? 0) < best.score * RIVAL_SHARE ? classesFitting(index, both) : undefined;
}

function itemsOf(index: TermIndex, description: string): Item[] {
  const pieces = description.trim().split(JOINT);
  const isLawyers = pieces.length > 2 * MOST_EVERYDAY_ITEMS && NAMES_GOODS.test(description);
  const items: Item[] = [];
  for (let at = 0; at < pieces.length; at += 2) {
    const [joint = '', text = ''] = [pieces[at - 1], pieces[at]];
    if (text === '') continue;
    const words = text.toLowerCase().split(/\s+/);
    const item = {
      joint,
      text,
      words,
      classes: isLawyers && words.length < 3 ? [] : classesFitting(index, text),
    };
    const last = items.at(-1);
    const classes = last && classesTogether(index, last, item);
    if (classes)
      Object.assign(last, { classes, text: last.text + joint + text, words: [...last.words, ...words] });
    else items.push(item);
  }
  return items;
}

/**
 * Shares a description out among its classes, in the owner's own words. An item leaves `mainClass` only when it
 * plainly belongs elsewhere, so a single part means that there is nothing to split.
 */
export function splitGoods(index: TermIndex, description: string, mainClass: number): PhrasedAdvice['split'] {
  const parts = new Map<number, string>();
  let previous: number | undefined;
  for (const { joint, text, classes } of itemsOf(index, description)) {
    const niceClass =
      [mainClass, ...parts.keys()].find((each) => classes.includes(each)) ?? classes[0] ?? mainClass;
    const before = parts.get(niceClass);
    parts.set(niceClass, before ? before + (niceClass === previous ? joint : ', ') + text : text);
    previous = niceClass;
  }
  return [...parts].map(([niceClass, goods]) => ({ niceClass, title: classTitle(niceClass), goods }));
}
