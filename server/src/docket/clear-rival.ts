import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { clientsBehind } from '../experts/disputes';
import type { Work } from '../platform/work';

/** An add-on has no desk of its own to keep apart from the other side's, so it is never sold against a client. */
export async function clearRival(
  { db }: Work,
  clientId: string,
  { rivalNo, rivalName }: InputOf<typeof docketApi.offerAddOn>['body'],
): Promise<Phrase> {
  if (!rivalNo || !rivalName)
    throw invalidFields({ [rivalNo ? 'rivalName' : 'rivalNo']: phrase('docket.rival.needed') });
  const behind = clientsBehind(
    sql.val(rivalNo.replaceAll(' ', '').toUpperCase()),
    sql.val(rivalName),
    'patent',
  );
  const { rows } = await sql`select from ${behind} as rival where client_id <> ${clientId}`.execute(db);
  if (rows.length > 0) throw conflict('rival_is_client', phrase('docket.rival.isClient'));
  return phrase('docket.rival', { rivalNo, rivalName });
}
