import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { COVERED_STEPS, FEE_TIERS, GRANT_KINDS, GRANT_VARIANTS, SERVICE_TYPES } from './kinds';

const MAX_PRICE_PAISE = 1_000_000_000;

const offer = shape({
  id: reply.id,
  serviceType: reply.oneOf(SERVICE_TYPES),
  grants: reply.oneOf(GRANT_KINDS),
  variant: reply.text,
  feeTier: reply.oneOf(FEE_TIERS).nullable(),
  covers: reply.list(reply.text),
  name: reply.text,
  /** Whom it is for. */
  audience: reply.text,
  inclusions: reply.list(reply.text),
  exclusions: reply.list(reply.text),
  /** In paise, with the government fee and GST included. */
  priceInr: reply.paise,
  govFeeInr: reply.paise,
  active: reply.flag,
});
export type Package = InferType<typeof offer>;

const packageDetails = shape({
  serviceType: choice(SERVICE_TYPES),
  grants: choice(GRANT_KINDS),
  variant: choice(Object.values(GRANT_VARIANTS).flat()),
  feeTier: optional(choice(FEE_TIERS)),
  covers: listOf(choice(COVERED_STEPS), COVERED_STEPS.length),
  name: line('Name the package', 100),
  audience: line('Say whom the package is for'),
  inclusions: listOf(line('Say what is included'), 12).min(1, 'List at least one inclusion'),
  exclusions: listOf(line('Say what is left out'), 12),
  priceInr: wholeNumber('Give the price in whole paise, at least 100', 100, MAX_PRICE_PAISE),
  govFeeInr: wholeNumber('Give the government fee in whole paise', 0, MAX_PRICE_PAISE),
  active: yesOrNo(),
});
export type PackageDetails = InferType<typeof packageDetails>;

export const catalogueApi = {
  list: endpoint({
    method: 'GET',
    path: '/packages',
    summary: 'Packages on sale',
    roles: APPLICANT_OR_EXPERT,
    query: shape({ service: optional(choice(SERVICE_TYPES)), ...pageQuery }),
    response: reply.page(offer),
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/packages',
    summary: 'Every package, on sale or not',
    roles: ['admin'],
    query: shape({ service: optional(choice(SERVICE_TYPES)), ...pageQuery }),
    response: reply.page(offer),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/packages',
    summary: 'Add a package',
    roles: ['admin'],
    body: packageDetails,
    response: offer,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/admin/packages/:packageId',
    summary: 'Change a package or take it off sale. Orders already placed keep their terms',
    roles: ['admin'],
    params: shape({ packageId: id() }),
    body: packageDetails.partial(),
    response: offer,
  }),
};
