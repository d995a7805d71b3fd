import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, paragraph, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { pastDay } from '../intake/fields';
import { matterParams } from '../matters/contract';
import { phrase } from '../wording/phrase';
import { countriesField } from './countries';
import { FOREIGN_STATUSES, ROUTES, TROUBLES } from './foreign-filing';

export const foreignFiling = shape({
  id: reply.id,
  /** The Indian matter. */
  matterId: reply.id,
  route: reply.oneOf(ROUTES),
  countries: reply.list(reply.text),
  number: reply.text,
  status: reply.oneOf(FOREIGN_STATUSES),
  filedOn: reply.day,
  renewsOn: reply.day.nullable(),
  /** What threatens it through the Indian mark. */
  threat: reply.oneOf(TROUBLES).nullable(),
  revision: reply.number,
});
export type ForeignFiling = InferType<typeof foreignFiling>;

/** What this feature adds to the reply for Matter detail. */
export const abroadOnMatter = shape({
  /** The option to claim this filing's date abroad. */
  option: shape({ lastDay: reply.day, isClosed: reply.flag, isSetAside: reply.flag }).nullable(),
  /** Those that the owner last asked about. */
  countries: reply.list(reply.text).nullable(),
  filings: reply.list(foreignFiling),
});
export type AbroadOnMatter = InferType<typeof abroadOnMatter>;

const filingFields = {
  route: choice(ROUTES, phrase('abroad.route.missing')),
  countries: countriesField().test(
    'one-office',
    phrase('abroad.countries.onlyOne'),
    (countries, { parent }) => parent.route !== 'national' || !(countries?.length > 1),
  ),
  number: line(phrase('abroad.number.missing'), 40),
  status: choice(FOREIGN_STATUSES, phrase('abroad.status.missing')),
  filedOn: pastDay(phrase('abroad.filedOn.missing')),
  renewsOn: optional(day()).test(
    'after-filing',
    phrase('abroad.renewsOn.tooEarly'),
    (renewsOn, { parent }) => !renewsOn || !(renewsOn <= parent.filedOn),
  ),
};
const filingDetails = shape(filingFields);
export type FilingDetails = InferType<typeof filingDetails>;

const filingParams = shape({ matterId: id(), foreignFilingId: id() });

export const abroadApi = {
  askForQuote: endpoint({
    method: 'POST',
    path: '/matters/:matterId/abroad',
    summary: 'Ask for a quote to file in these countries. It replaces such a request that has no price yet',
    roles: WHO_MAY.buy,
    params: matterParams,
    body: shape({
      countries: countriesField(),
      particulars: optional(paragraph(phrase('quotes.particulars.missing'))),
    }),
    response: reply.nothing,
  }),
  setReminders: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/abroad/reminders',
    summary:
      'Set aside the option to file abroad, or bring it back, for every mark of the brand that shares its day',
    roles: WHO_MAY.instruct,
    params: matterParams,
    body: shape({ isWanted: yesOrNo() }),
    response: reply.nothing,
  }),
  addFiling: endpoint({
    method: 'POST',
    path: '/matters/:matterId/foreign-filings',
    summary: 'Track a Madrid, PCT or direct filing abroad',
    roles: WHO_MAY.followWork,
    params: matterParams,
    body: filingDetails,
    response: reply.nothing,
  }),
  correctFiling: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/foreign-filings/:foreignFilingId',
    summary: 'Correct a foreign filing, unless it has changed since this revision',
    roles: WHO_MAY.followWork,
    params: filingParams,
    body: shape({ ...filingFields, revision: wholeNumber(phrase('abroad.revision.missing'), 1, 1_000_000) }),
    response: reply.nothing,
  }),
  removeFiling: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/foreign-filings/:foreignFilingId',
    summary: 'Stop tracking a foreign filing',
    roles: WHO_MAY.followWork,
    params: filingParams,
    response: reply.nothing,
  }),
};
