import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import {
  MAX_OPEN_QUOTE_REQUESTS,
  QUOTED,
  type quotesApi,
  subjectOf,
  takesQuotes,
} from '@mohar/domain/docket/quotes';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { askForExpert } from '../matters/assign-matter';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterNotice, otherSideOf } from '../matters/matter-notice';
import { notify } from '../notifications/notify';
import type { QuoteRequests } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { makeOffer, requireEngaged } from './offers';

const REQUEST = ['subject', 'countries', 'particulars'] as const;
type Request = Pick<QuoteRequests, (typeof REQUEST)[number]>;
type RequestKey = InputOf<typeof quotesApi.drop>['params'];

/** On the timeline, and to whichever side did not do it. */
async function report(
  work: Work,
  matter: Matter,
  actorId: string,
  fate: 'asked' | 'closed',
  note: Phrase,
): Promise<void> {
  const title = phrase('quotes.event', { fate });
  await addTimelineEntry(work, matter, { title, note, actorId });
  const otherId = await otherSideOf(work, matter, actorId);
  if (otherId) await notify(work, { ...matterNotice(matter, otherId, title, note), mail: true });
}

/** A repeat changes nothing. A second request to file abroad replaces the first, which can then not be priced. */
export async function requestQuote(
  work: Work,
  actorId: string,
  matterId: string,
  wanted: Request,
): Promise<void> {
  const { db, now } = work;
  if (!takesQuotes(await lockMatterFor(work, actorId, matterId)))
    throw conflict('no_expert', phrase('quotes.noExpert'));
  const matter = await askForExpert(work, actorId, matterId);
  const open = await db
    .selectFrom('quoteRequests')
    .select(REQUEST)
    .where('matterId', '=', matterId)
    .execute();
  if (open.some((request) => isDeepStrictEqual(request, wanted))) return;
  const others = open.filter(({ countries }) => !(countries && wanted.countries));
  if (others.length >= MAX_OPEN_QUOTE_REQUESTS)
    throw conflict('too_many', phrase('quotes.tooMany', { count: others.length }));
  if (wanted.countries)
    await db
      .deleteFrom('quoteRequests')
      .where('matterId', '=', matterId)
      .where('countries', 'is not', null)
      .execute();
  await db
    .insertInto('quoteRequests')
    .values({ ...wanted, matterId, askedAt: now })
    .execute();
  await report(work, matter, actorId, 'asked', lines(subjectOf(wanted), wanted.particulars));
}

export function askForQuote(
  work: Work,
  actorId: string,
  { params, body }: InputOf<typeof quotesApi.ask>,
): Promise<void> {
  return inTransaction(work, (work) =>
    requestQuote(work, actorId, params.matterId, { ...body, countries: null }),
  );
}

function closeRequest({ db }: Work, { matterId, quoteRequestId }: RequestKey): Promise<Request> {
  return db
    .deleteFrom('quoteRequests')
    .where((where) => where.and({ id: quoteRequestId, matterId }))
    .returning(REQUEST)
    .executeTakeFirstOrThrow(() => notFound('request'));
}

export function giveQuote(
  work: Work,
  expertId: string,
  { params, body: { note, ...terms } }: InputOf<typeof quotesApi.price>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, params.matterId);
    requireEngaged(matter, QUOTED);
    if (terms.govFeeInr > terms.priceInr) throw invalidFields({ priceInr: phrase('quotes.total.tooLow') });
    const { subject, countries } = await closeRequest(work, params);
    const quote = await work.db
      .insertInto('packages')
      .values({
        ...terms,
        clientId: matter.userId,
        serviceType: matter.type,
        grants: 'add_on',
        variant: QUOTED,
        audience: subject ?? terms.name,
        covers: [],
        inclusions: [],
        exclusions: [],
        active: true,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (countries)
      await work.db
        .updateTable('abroadPlans')
        .set({ quoteIds: sql`quote_ids || ${quote.id}::uuid` })
        .where('matterId', '=', matter.id)
        .execute();
    await makeOffer(work, matter, expertId, quote, note);
  });
}

export function dropQuoteRequest(
  work: Work,
  actorId: string,
  key: RequestKey,
  reason?: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, key.matterId);
    await report(work, matter, actorId, 'closed', lines(subjectOf(await closeRequest(work, key)), reason));
  });
}
