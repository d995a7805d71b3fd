import { learnCalendarWords, writeDatesIn } from '../india/dates';
import { ENGLISH } from './en';
import { type Catalogue, type Language, LANGUAGES, type MessageId } from './languages';

const catalogues = new Map<Language, Catalogue>();
let current: Language = 'en';

export function currentLanguage(): Language {
  return current;
}

export function messageFor(id: MessageId, language: Language = current): string {
  return catalogues.get(language)?.[id] ?? ENGLISH[id];
}

export async function loadLanguage(language: Language): Promise<void> {
  const catalogue = await LANGUAGES[language].load();
  catalogues.set(language, catalogue);
  learnCalendarWords(language, (name) => messageFor(`calendar.${name}`, language));
}

/** For the app, which has one reader. The language must be loaded. */
export function switchLanguage(language: Language): void {
  current = language;
  writeDatesIn(language);
}

/** The server works in English, and turns to a reader's language only for a step that does not wait. */
export function inLanguage<Result>(
  language: Language | null,
  run: () => Result extends Promise<unknown> ? never : Result,
): Result {
  const usual = current;
  switchLanguage(language ?? 'en');
  try {
    return run();
  } finally {
    switchLanguage(usual);
  }
}
