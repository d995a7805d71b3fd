import { invalidFields } from '@mohar/domain/contract/refusal';
import type { Environment } from './variables';

/** An unquoted value with a `#` in it. One with a space on both sides is taken to start a comment. */
const CUT_VALUE = /^[ \t]*(?:export +)?(\w+)[ \t]*=(?![ \t]*['"`])([^#\r\n]*)(?:(?<=\S)#|#\S)/gm;

/** dotenv silently drops all that follows a `#`, be it part of an address, a password or an SMS template. */
export function refuseCutValues(envFile: string, environment: Environment): void {
  const cut = [...envFile.matchAll(CUT_VALUE)].flatMap(([, name = '', kept = '']) =>
    environment[name] === kept.trim()
      ? [[name, 'single quotes around it in .env, or it is cut short at the #']]
      : [],
  );
  if (cut.length > 0) throw invalidFields(Object.fromEntries(cut));
}
