import { inLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';

export const HINDI_PHONE = { locale: 'hi-IN', viewport: { width: 360, height: 740 } };

/** A message's Hindi. The test's server has loaded the catalogue. */
export const hi: typeof say = (id, ...values) => inLanguage('hi', () => say(id, ...values));
