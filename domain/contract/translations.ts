import type { AnyObject, InferType, Schema } from 'yup';
import { translated } from '../wording/compose';
import { type Language, OTHER_LANGUAGES, type OtherLanguage } from '../wording/languages';
import type { Phrase } from '../wording/phrase';
import { optional, shape } from './fields';

type AnyOf<Texts> = { [Name in keyof Texts]?: Texts[Name] | null };

/** The admin's own texts in other languages. The English stands in for any that is blank. */
export type Translations<Texts> = { [Code in OtherLanguage]?: AnyOf<Texts> };

/** Takes `{ hi: { … } }`, with any of these fields under the same rules as their English. */
export function translationsOf<Fields extends Record<string, Schema>>(
  fields: Fields,
): Schema<
  Translations<{ [Name in keyof Fields]: InferType<Fields[Name]> }> | undefined,
  AnyObject,
  undefined,
  'd'
> {
  const texts = shape(
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, optional(field)])),
  ).default(undefined);
  return shape(Object.fromEntries(OTHER_LANGUAGES.map((code) => [code, texts]))).default(undefined);
}

/** An edit changes only the texts that it gives. */
export function mergeTranslations<Texts>(
  stored: Translations<Texts> = {},
  given: Translations<Texts> = {},
): Translations<Texts> {
  const languages = OTHER_LANGUAGES.filter((code) => stored[code] ?? given[code]);
  return Object.fromEntries(languages.map((code) => [code, { ...stored[code], ...given[code] }]));
}

/** One of a record's texts, to be worded in its reader's language. */
export function translatedText<Texts>(
  english: string,
  translations: { [Code in OtherLanguage]?: Texts },
  pick: (texts: Texts) => string | null | undefined,
): Phrase {
  const picked = Object.entries(translations).map(([code, texts]) => [code, pick(texts)]);
  return translated(english, Object.fromEntries(picked));
}

/** Drops the texts of every other language, if one is named. */
export function keepTranslation<Item extends { translations: object }>(
  item: Item,
  language?: Language | null,
): Item {
  const kept = Object.entries(item.translations).filter(([code]) => !language || code === language);
  return { ...item, translations: Object.fromEntries(kept) };
}
