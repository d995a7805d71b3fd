import { NICE_CLASSES } from '@mohar/domain/classes/nice-classes';
import type { Day } from '@mohar/domain/india/dates';
import { distinctClasses } from '@mohar/domain/watch/contract';
import type { PageText } from './page-text';

export type Pages = [PageText, ...PageText[]];

export interface Place {
  page: number;
  y: number;
}

export interface Area {
  from: Place;
  to: Place;
}

export type PictureCheck = (area: Area) => Promise<boolean>;

export interface Advertisement {
  applicationNo: string;
  mark: string;
  classes: number[];
  filedOn: Day | null;
  proprietor: string;
  goods: string;
  office: string | null;
  journalNo: number | null;
  publishedOn: Day | null;
  isInternational: boolean;
  /** Where a logo would be printed. */
  markArea: Area;
  /** A second application number stands on its pages. */
  holdsAnother: boolean;
}

/** Something in the Journal that starts a page and may run over more. */
export interface Section {
  starts(page: PageText): boolean;
  continues(earlier: Pages, page: PageText, hasPicture: PictureCheck): boolean | Promise<boolean>;
}

/** One way in which the Journal prints an application. */
export interface Layout extends Section {
  /** Null when the pages give no application number. */
  read(pages: Pages): Advertisement | null;
}

export const PRINTED_DAY = String.raw`\d{1,2} ?[/.-] ?\d{1,2} ?[/.-] ?\d{4}`;
export const JOURNAL_TITLE = new RegExp(anyOf('Trade Marks Journal No', 'Trade Mark Journal No'), 'i');

/** A pattern for any of these phrases, however a PDF splits or joins their words. */
export function anyOf(...phrases: string[]): string {
  return `(?:${phrases.map((phrase) => [...phrase.replaceAll(' ', '')].join(' ?')).join('|')})`;
}

export function isNiceClass(number: number): boolean {
  return Number.isInteger(number) && number >= 1 && number <= NICE_CLASSES.length;
}

/** Class 99 stands for several, and the goods then name each as "Class 9:". */
export function classesAndGoods(declared: number, goods: string): Pick<Advertisement, 'classes' | 'goods'> {
  if (isNiceClass(declared)) return { classes: [declared], goods: goods.replace(/^Class ?\d+ ?: ?/i, '') };
  const named = Array.from(goods.matchAll(/Class ?(\d{1,2}) ?:/gi), ([, number]) => Number(number));
  return { classes: distinctClasses(named.filter(isNiceClass)), goods };
}
