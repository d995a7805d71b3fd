import type { StringSchema } from 'yup';
import { line } from '../contract/fields';
import { phrase } from '../wording/phrase';

const WITH_SCHEME = /https?:\/\/\S+/gi;
const WEB_ADDRESS =
  /^(?:https?:\/\/)?(?:www\.)?((?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,})(?::\d+)?(?:[/?#]\S*)?$/iu;

/** An app's Share button puts a sentence around the link. */
function withoutSentence(typed: unknown): unknown {
  const links = typeof typed === 'string' ? typed.match(WITH_SCHEME) : null;
  return links?.length === 1 ? links[0] : typed;
}

/** Kept and shown as text. Nothing opens or fetches it. */
export function linkField(): StringSchema<string> {
  return line(phrase('copies.link.invalid'), 2000)
    .transform(withoutSentence)
    .matches(WEB_ADDRESS, { message: phrase('copies.link.invalid') });
}

export function siteOf(link: string | null | undefined): string | undefined {
  return link?.match(WEB_ADDRESS)?.[1]?.toLowerCase();
}
