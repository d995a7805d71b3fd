import { ENGLISH } from './en';

export type MessageId = keyof typeof ENGLISH;
/** A translation leaves out only what staff alone read. */
export type Catalogue = Partial<Record<MessageId, string>>;

/** Each language under its own name. A browser fetches a catalogue only when it is loaded. */
export const LANGUAGES = {
  en: { name: 'English', load: async (): Promise<Catalogue> => ENGLISH },
  hi: { name: 'हिन्दी', load: async (): Promise<Catalogue> => (await import('./hi')).HINDI },
};

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
export type OtherLanguage = Exclude<Language, 'en'>;
export const OTHER_LANGUAGES = LANGUAGE_CODES.filter((code) => code !== 'en');

/** The first that Mohar speaks, from tags such as `hi-IN` in order of preference. */
export function preferredLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => /[a-z]+/.exec(tag.toLowerCase())?.[0]);
  return codes.find((code): code is Language => LANGUAGE_CODES.some((known) => known === code)) ?? 'en';
}
