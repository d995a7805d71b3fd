import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { type Translations, translationsOf } from '../contract/translations';
import { LANGUAGE_CODES } from '../wording/languages';
import { FEE_BANDS } from './fee-bands';
import { COVERED_STEPS, FEE_TIERS, GRANT_KINDS, GRANT_VARIANTS, SERVICE_TYPES } from './kinds';

const MAX_PRICE_PAISE = 1_000_000_000;

const texts = {
  name: line('Name the package', 100),
  audience: line('Say whom the package is for'),
  inclusions: listOf(line('Say what is included'), 12),
  exclusions: listOf(line('Say what is left out'), 12),
};
export type PackageTexts = { [Name in keyof typeof texts]: InferType<(typeof texts)[Name]> };
/** A translated list matches the English line for line. */
export type PackageTranslations = Translations<PackageTexts>;

export const offer = shape({
  id: reply.id,
  serviceType: reply.oneOf(SERVICE_TYPES),
  grants: reply.oneOf(GRANT_KINDS),
  variant: reply.text,
  feeTier: reply.oneOf(FEE_TIERS).nullable(),
  /** The patent years that an `unpaid_year` can pay for. */
  feeBand: reply.oneOf(FEE_BANDS).nullable(),
  covers: reply.list(reply.text),
  name: reply.text,
  /** Whom it is for. */
  audience: reply.text,
  inclusions: reply.list(reply.text),
  exclusions: reply.list(reply.text),
  translations: reply.json<PackageTranslations>(),
  /** In paise, with the government fee and GST included. */
  priceInr: reply.paise,
  govFeeInr: reply.paise,
  active: reply.flag,
});
export type Package = InferType<typeof offer>;

const detailFields = {
  serviceType: choice(SERVICE_TYPES),
  grants: choice(GRANT_KINDS),
  variant: choice(Object.values(GRANT_VARIANTS).flat()),
  feeTier: optional(choice(FEE_TIERS)),
  feeBand: optional(choice(FEE_BANDS)),
  covers: listOf(choice(COVERED_STEPS), COVERED_STEPS.length),
  ...texts,
  inclusions: texts.inclusions.min(1, 'List at least one inclusion'),
  translations: translationsOf(texts),
  priceInr: wholeNumber('Give the price in whole paise, at least 100', 100, MAX_PRICE_PAISE),
  govFeeInr: wholeNumber('Give the government fee in whole paise', 0, MAX_PRICE_PAISE),
  active: yesOrNo(),
};
export const packageDetails = shape(detailFields);
export type PackageDetails = InferType<typeof packageDetails>;

export const catalogueApi = {
  list: endpoint({
    method: 'GET',
    path: '/packages',
    summary: 'Packages on sale, in English with every translation, or only that of `language`',
    roles: 'public',
    query: shape({
      service: optional(choice(SERVICE_TYPES)),
      language: optional(choice(LANGUAGE_CODES)),
      ...pageQuery,
    }),
    response: reply.page(offer),
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/packages',
    summary: 'Every package, on sale or not',
    roles: WHO_MAY.operate,
    query: shape({ service: optional(choice(SERVICE_TYPES)), ...pageQuery }),
    response: reply.page(offer),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/packages',
    summary: 'Add a package',
    roles: WHO_MAY.operate,
    // With an `id`, sending it again saves the same package.
    body: shape({ ...detailFields, id: optional(id()) }),
    response: offer,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/admin/packages/:packageId',
    summary: 'Change a package or take it off sale. Orders already placed keep their terms',
    roles: WHO_MAY.operate,
    params: shape({ packageId: id() }),
    body: packageDetails.partial(),
    response: offer,
  }),
};
