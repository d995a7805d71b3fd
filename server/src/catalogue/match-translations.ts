import { isDeepStrictEqual } from 'node:util';
import type { PackageTexts, PackageTranslations } from '@mohar/domain/catalogue/contract';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { OTHER_LANGUAGES, type OtherLanguage } from '@mohar/domain/wording/languages';

type Texts = PackageTexts & { translations?: PackageTranslations };

function matchTo(
  now: Texts,
  before: Texts | undefined,
  language: OtherLanguage,
): PackageTranslations[OtherLanguage] {
  const [given, former] = [now.translations?.[language], before?.translations?.[language]];

  function text(field: 'name' | 'audience'): string | null {
    const isOutdated = now[field] !== before?.[field] && given?.[field] === former?.[field];
    return isOutdated ? null : (given?.[field] ?? null);
  }

  function list(field: 'inclusions' | 'exclusions'): string[] {
    const [lines, formerLines, formerEnglish] = [
      given?.[field] ?? [],
      former?.[field] ?? [],
      before?.[field] ?? [],
    ];
    if (lines.length === 0) return [];
    if (lines.length !== now[field].length && !isDeepStrictEqual(lines, formerLines))
      throw invalidFields({
        [`translations.${language}.${field}`]: 'Give one line for each English line, in the same order',
      });
    return now[field].map((english, at) => {
      const line = lines[at];
      return line && !formerLines.includes(line)
        ? line
        : (formerLines[formerEnglish.indexOf(english)] ?? english);
    });
  }

  return {
    name: text('name'),
    audience: text('audience'),
    inclusions: list('inclusions'),
    exclusions: list('exclusions'),
  };
}

/** A translation lasts only as long as the English that it was written for, since it promises the same. */
export function matchTranslations(now: Texts, before?: Texts): PackageTranslations {
  const given = OTHER_LANGUAGES.filter((language) => now.translations?.[language]);
  return Object.fromEntries(given.map((language) => [language, matchTo(now, before, language)]));
}
