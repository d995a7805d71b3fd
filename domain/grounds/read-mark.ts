import { type KindOfGoods, readGoods } from '../similarity/read-goods';
import { readWords } from '../similarity/read-words';
import { indianScriptOf } from '../similarity/romanise';
import { WEIGHT } from '../similarity/vocabulary';
import { type MarkWord, plainOf, wordsOfMark } from './mark-words';
import { NameIndex } from './name-index';
import { HINDI_GOODS } from './words/hindi-goods';
import { EMPTY_WORDS, PRAISE } from './words/praise';
import { isQualityIn } from './words/qualities';

/** A word `names` the goods (rice), `relates` to their trade (grain), or has nothing to do with them. */
export type GoodsLink = 'names' | 'relates' | 'none';

export interface MarkInTrade {
  mark: string;
  classes: readonly number[];
  description: string;
  linkOf: (word: string) => GoodsLink;
  isEnglish: (word: string) => boolean;
}

export type Role = GoodsLink | 'praise' | 'quality' | 'empty';

const SHORTEST_PART = 3;
const DESCRIBING_AFFIX = /^(anti|non|multi|extra|ultra)|(free|less|proof)$/;

const hindiGoods = new NameIndex(
  HINDI_GOODS.flatMap(({ heading, names }) => names.map((name) => [name, heading] as const)),
);

/** A mark's words, and what each says to a buyer of these goods. */
export class ReadMark {
  readonly words: MarkWord[];
  private readonly kinds: KindOfGoods[];
  private readonly roles: Map<MarkWord, Role[]>;

  constructor(readonly trade: MarkInTrade) {
    this.words = wordsOfMark(trade.mark);
    this.kinds = readGoods(trade.description, trade.classes);
    this.roles = new Map(this.words.map((word) => [word, this.rolesOf(word)]));
  }

  isIn(classes: readonly number[]): boolean {
    return classes.some((each) => this.trade.classes.includes(each));
  }

  /** How these goods stand to the mark's. With no description, it may be for anything in its class. */
  covers(goods: string): 'same' | 'allied' | 'other' | 'unknown' {
    const named = readGoods(goods, this.trade.classes);
    if (named.length === 0) return 'unknown';
    if (this.kinds.length === 0 || named.some((kind) => this.kinds.includes(kind))) return 'same';
    return named.some(({ allies }) => this.kinds.some((kind) => allies.has(kind))) ? 'allied' : 'other';
  }

  rolesBeside(taken: readonly MarkWord[]): Role[] {
    return this.words.flatMap((word) => (taken.includes(word) ? [] : (this.roles.get(word) ?? [])));
  }

  /** Whether buyers would know the mark by these words, the others being weak. */
  restsOn(taken: readonly MarkWord[]): boolean {
    return this.words.every(
      (word) =>
        taken.includes(word) ||
        !this.roles.get(word)?.includes('none') ||
        readWords(word.plain).every(({ weight }) => weight <= WEIGHT.everyday),
    );
  }

  private roleOf(word: string): Role {
    if (PRAISE.has(word)) return 'praise';
    if (isQualityIn(this.trade.classes, word)) return 'quality';
    const inHindi = indianScriptOf(word) ? hindiGoods.soundingLike(word) : [];
    if ([...inHindi, ...hindiGoods.written(word)].some(({ entry }) => this.covers(entry) === 'same'))
      return 'names';
    const link = this.trade.linkOf(word);
    return link !== 'names' && EMPTY_WORDS.has(word) ? 'empty' : link;
  }

  /** Leaving out the space changes nothing: FRESHJUICE is FRESH JUICE, and SUGARFREE is SUGAR FREE. */
  private rolesOf({ plain }: MarkWord): Role[] {
    const whole = this.roleOf(plain);
    if (whole !== 'none') return [whole];
    const stem = plain.replace(DESCRIBING_AFFIX, '');
    if (stem !== plain && !['none', 'empty'].includes(this.roleOf(plainOf(stem)))) return ['quality'];
    const describes = (part: string): boolean => ['praise', 'quality', 'names'].includes(this.roleOf(part));
    for (let at = SHORTEST_PART; at <= plain.length - SHORTEST_PART; at++) {
      const parts = [plain.slice(0, at), plain.slice(at)].map(plainOf);
      if (parts.every(describes)) return parts.map((part) => this.roleOf(part));
    }
    return ['none'];
  }
}
