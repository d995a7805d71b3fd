import { LANGUAGES, OTHER_LANGUAGES } from '@mohar/domain/wording/languages';
import type { Field } from './RecordForm';

/** Asks for these fields again in each other language, for a body that has `translationsOf` them. */
export function translationFields(fields: Record<string, string | Field>): Record<string, Field> {
  return Object.fromEntries(
    OTHER_LANGUAGES.flatMap((code) =>
      Object.entries(fields).map(([name, given]) => {
        const field = typeof given === 'string' ? { label: given } : given;
        const label = `${field.label} in ${LANGUAGES[code].name}`;
        const hint = 'Left blank, the English is shown.';
        return [`translations.${code}.${name}`, { ...field, label, hint, required: undefined }];
      }),
    ),
  );
}
