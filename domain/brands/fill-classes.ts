import type { ClassAdvice, GoodsInClass } from '../classes/contract';
import { isServiceClass } from '../classes/nice-classes';
import { ownerOf } from '../intake/owner';
import { SHORTEST_GOODS } from '../intake/trademark';
import { type BrandClass, MAX_BRAND_CLASSES } from './brand-form';
import type { Brand } from './contract';

export type ClassRow = Omit<BrandClass, 'priority'>;

type KnownGoods = readonly Pick<ClassRow, 'niceClass' | 'description'>[];

const RETAIL = 35;
const SELLS = /\b(shops?|stores?|retail|e-?commerce)\b/i;

function plain(words: string): string {
  return words.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
}

function retailOf(known: KnownGoods): string {
  const wares = new Set(
    known.flatMap((each) => (isServiceClass(each.niceClass) ? [] : each.description?.toLowerCase() || [])),
  );
  return wares.size > 0 ? `Retail and online retail services for ${[...wares].join('; ')}` : '';
}

/** Each class's share of the business. "A café" is no wording to file, so the class finder's takes its place or joins it. */
export function wordGoods({ split, suggestions }: ClassAdvice): GoodsInClass[] {
  const known = split.map(({ niceClass, goods }) => ({ niceClass, description: goods }));
  return split.map((share) => {
    const { niceClass } = share;
    const own = share.goods.replace(/^(an?|the|our|my) /i, '').replace(/^./, (first) => first.toUpperCase());
    const retail = niceClass === RETAIL && SELLS.test(own) && retailOf(known);
    const [wording = own] = isServiceClass(niceClass)
      ? (suggestions.find((each) => each.niceClass === niceClass)?.wordings ?? [])
      : [];
    const formal = retail || wording;
    const goods = plain(formal).includes(plain(own)) ? formal : `${own}; ${formal}`;
    return {
      ...share,
      goods: goods.length < SHORTEST_GOODS ? `${goods} included in class ${niceClass}` : goods,
    };
  });
}

/** The grid for a new description of the business. Ticks stay, and so does any row that the owner added or reworded. */
export function fillClasses(rows: readonly ClassRow[], split: readonly GoodsInClass[]): ClassRow[] {
  const kept = rows.flatMap((row) => {
    if (!row.suggested || row.description !== row.suggested) return row;
    const goods = split.find(({ niceClass }) => niceClass === row.niceClass)?.goods;
    return goods ? { ...row, description: goods, suggested: goods } : [];
  });
  const added = split
    .filter(({ niceClass }) => !rows.some((row) => row.niceClass === niceClass))
    .map(({ niceClass, goods }) => ({ niceClass, name: true, description: goods, suggested: goods }));
  return [...kept, ...added].slice(0, MAX_BRAND_CLASSES);
}

/** What another application in this class would cover, as far as the brand's other goods tell. */
export function goodsFor(niceClass: number, known: KnownGoods): string {
  return (
    known.find((each) => each.niceClass === niceClass)?.description ??
    (niceClass === RETAIL ? retailOf(known) : '')
  );
}

/** A brand form with its gaps ticked. Use and priority are sworn to, so they are asked afresh. */
export function answersToFill({ name, gaps, lastAnswers }: Brand): Record<string, unknown> {
  const rows = new Map<number, ClassRow>();
  for (const { niceClass, form, goods } of gaps)
    rows.set(niceClass, { ...rows.get(niceClass), niceClass, description: goods, [form]: true });
  const { markText = name, logoDocumentId, language, transliteration, translation } = lastAnswers ?? {};
  const mark = { markText, logoDocumentId, language, transliteration, translation };
  return {
    ...mark,
    ...(lastAnswers && ownerOf(lastAnswers)),
    classes: [...rows.values()].slice(0, MAX_BRAND_CLASSES),
  };
}
