import { listCountries } from '../abroad/countries';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { id, line, paragraph, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { addDays, type Day, dayInIndia, type Instant } from '../india/dates';
import { isEngaged, type MatterState } from '../matters/status';
import { paiseField } from '../orders/contract';
import { typed } from '../wording/compose';
import { phrase, type Phrase } from '../wording/phrase';

/** The variant of an add-on that was priced for one client. */
export const QUOTED = 'quoted';
export const MAX_OPEN_QUOTE_REQUESTS = 5;

/** Fees abroad and rates of exchange move, so a price cannot stand for ever. */
export const QUOTE_DAYS = 30;

export function lastDayOfQuote(offeredAt: Instant): Day {
  return addDays(dayInIndia(offeredAt), QUOTE_DAYS);
}

/** A right that is registered, or only tracked, still leads to further work, such as filing abroad. */
export function takesQuotes(matter: MatterState): boolean {
  return (
    matter.status === 'registered' ||
    Boolean(matter.isTracked) ||
    (isEngaged(matter) && matter.status !== 'submitted')
  );
}

export function subjectOf({
  subject,
  countries,
}: {
  subject: string | null;
  countries: string[] | null;
}): Phrase {
  return countries
    ? phrase('abroad.quote.subject', { countries: listCountries(countries) })
    : typed(subject ?? '');
}

const params = shape({ matterId: id(), quoteRequestId: id() });

export const quotesApi = {
  ask: endpoint({
    method: 'POST',
    path: '/matters/:matterId/quote-requests',
    summary:
      'Ask for a price for work that no package covers. A matter begun elsewhere gets an expert for it',
    roles: WHO_MAY.buy,
    params: shape({ matterId: id() }),
    body: shape({
      subject: line(phrase('quotes.subject.missing'), 100),
      particulars: paragraph(phrase('quotes.particulars.missing')),
    }),
    response: reply.nothing,
  }),
  price: endpoint({
    method: 'POST',
    path: '/matters/:matterId/quote-requests/:quoteRequestId/quote',
    summary: 'Answer a request with a price, which the client sees as an offer on the matter',
    roles: WHO_MAY.file,
    params,
    body: shape({
      name: line(phrase('quotes.subject.missing'), 100),
      priceInr: paiseField.min(100, phrase('quotes.amount.invalid')),
      govFeeInr: paiseField,
      note: paragraph(phrase('quotes.note.missing')),
    }),
    response: reply.nothing,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/matters/:matterId/quote-requests/:quoteRequestId/refusal',
    summary: 'Close a request without a price, and tell the client why',
    roles: WHO_MAY.prepare,
    params,
    body: shape({ reason: paragraph(phrase('quotes.decline.missing'), 1000) }),
    response: reply.nothing,
  }),
  drop: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/quote-requests/:quoteRequestId',
    summary: 'Cancel a request for a quote',
    roles: WHO_MAY.buy,
    params,
    response: reply.nothing,
  }),
};
