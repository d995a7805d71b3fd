import { type MessageFormatElement, parse } from '@formatjs/icu-messageformat-parser';
import type { GetICUArgs } from '@schummar/icu-type-parser';
import { formatToParts, IntlMessageFormat } from 'intl-messageformat';
import { currentLanguage, messageFor } from './current-language';
import type { ENGLISH } from './en';
import { formatters } from './formatters';
import type { Language, MessageId } from './languages';

export type { MessageId };

/** What happened and its values, fit to store. It is worded when read. */
export type Phrase = {
  id: MessageId;
  values?: Record<string, string | number | Phrase>;
  /** For text that the admin wrote in several languages. */
  translations?: Partial<Record<Language, string | null>>;
};

/** A string here is read only in English, or is what a person typed. */
export type Words = Phrase | string;

/** `{x, date}` and `{x, time}` take a day or an ISO instant; `{x, number, currency}` takes paise. */
type ValuesOf<Id extends MessageId> = GetICUArgs<
  (typeof ENGLISH)[Id],
  { ICUArgument: string | number | Phrase; ICUNumberArgument: number; ICUDateArgument: string }
>;
type ValuesIfAny<Id extends MessageId> = (typeof ENGLISH)[Id] extends `${string}{${string}`
  ? [values: ValuesOf<Id>]
  : [];

export function phrase<Id extends MessageId>(id: Id, ...[values]: ValuesIfAny<Id>): Phrase {
  return values ? { id, values: values as Phrase['values'] } : { id };
}

// An IntlMessageFormat would look its locale up for each message, which is slow, and our formatters need none.
const parsed = new Map<string, MessageFormatElement[]>();

export function word(words: Words): string {
  if (typeof words === 'string') return words;
  const { id, values, translations } = words;
  const language = currentLanguage();
  const translation = translations?.[language];
  if (translation) return translation;
  const text = messageFor(id);
  if (!values) return text;
  const message = parsed.get(text) ?? parse(text, { ignoreTag: true });
  parsed.set(text, message);
  const worded = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'object' ? word(value) : value,
  ]);
  const parts = formatToParts(
    message,
    language,
    formatters,
    IntlMessageFormat.formats,
    Object.fromEntries(worded),
  );
  return parts.map(({ value }) => value).join('');
}

/** For text that is shown now and never stored. On the server it is English, so give owners a `phrase`. */
export function say<Id extends MessageId>(id: Id, ...values: ValuesIfAny<Id>): string {
  return word(phrase(id, ...values));
}
