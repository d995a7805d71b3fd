import type { Language } from '@mohar/domain/wording/languages';
import type { FastifyRequest } from 'fastify';
import { languageOf } from '../platform/word-reply';
import type { Work } from '../platform/work';

/** Their choice in the app comes first, since the browser that it opens knows only the phone's language. */
export async function payersLanguage(
  { db }: Work,
  request: FastifyRequest,
  orderId: string,
): Promise<Language> {
  const payer = await db
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'placedBy')
    .select('language')
    .where('orders.id', '=', orderId)
    .executeTakeFirst();
  return payer?.language ?? languageOf(request);
}
