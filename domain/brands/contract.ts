import type { InferType } from 'yup';
import { foreignFiling } from '../abroad/contract';
import { WHO_MAY } from '../access/permissions';
import { offer } from '../catalogue/contract';
import { endpoint } from '../contract/endpoint';
import { id, line, listOf, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { docketApi, stepFields } from '../docket/contract';
import { markOwnerFields } from '../intake/owner';
import type { TrademarkIntake } from '../intake/trademark';
import { matterCard, matterParams } from '../matters/contract';
import { officeNumber } from '../matters/numbers';
import { phrase } from '../wording/phrase';
import { MARK_FORMS, MAX_BRAND_CLASSES } from './brand-form';

const MAX_TOGETHER = 50;

const gap = shape({
  niceClass: reply.number,
  form: reply.oneOf(MARK_FORMS),
  reason: reply.text,
  goods: reply.text,
});
export type Gap = InferType<typeof gap>;

const brand = shape({
  name: reply.text,
  /** Oldest first. */
  marks: reply.list(matterCard),
  gaps: reply.list(gap),
  watches: reply.list(
    shape({ id: reply.id, subject: reply.text, endsOn: reply.day, newAlerts: reply.number }),
  ),
  foreignFilings: reply.list(foreignFiling),
  /** Nearest first. One that several marks share is given once, with the first of them. */
  dates: reply.list(shape({ matterId: reply.id, title: reply.text, dueOn: reply.day, count: reply.number })),
  /** The answers of its latest application through Mohar, to start another from. */
  lastAnswers: reply.json<TrademarkIntake>().nullable(),
});
export type Brand = InferType<typeof brand>;

const estimate = shape({
  offer,
  /** Why this government fee applies. */
  reason: reply.text,
  totalInr: reply.paise,
  govFeeInr: reply.paise,
});
export type Estimate = InferType<typeof estimate>;

export const brandsApi = {
  estimate: endpoint({
    method: 'POST',
    path: '/packages/:packageId/estimate',
    summary:
      'The price of several trademark applications with this package’s cover, at the fee due from their owners',
    roles: WHO_MAY.buy,
    params: shape({ packageId: id() }),
    body: shape({
      applications: wholeNumber(
        phrase('brands.total.countMissing'),
        0,
        MAX_BRAND_CLASSES * MARK_FORMS.length,
      ),
      applicantType: markOwnerFields.applicantType,
      isJoint: yesOrNo(),
    }),
    response: estimate,
  }),
  get: endpoint({
    method: 'GET',
    path: '/matters/:matterId/brand',
    summary:
      'The brand that a mark belongs to, with its marks, gaps, watches, foreign filings and next dates',
    roles: WHO_MAY.instruct,
    params: matterParams,
    response: brand,
  }),
  regroup: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/brand',
    summary: 'Put a mark under a brand of another name. With no name, it goes by its own words again',
    roles: WHO_MAY.instruct,
    params: matterParams,
    body: shape({ name: optional(line(phrase('brands.regroup.missing'), 100)) }),
    response: reply.nothing,
  }),
};

const matterIds = listOf(id(), MAX_TOGETHER).min(1, phrase('brands.together.none'));

/** Each acts on all of one client's matters that it names or on none, and the client gets one notice. */
export const togetherApi = {
  requestPapers: endpoint({
    method: 'POST',
    path: '/console/together/papers',
    summary: 'Request the papers that several filings need, and a shared one only once',
    roles: WHO_MAY.prepare,
    body: shape({ matterIds }),
    response: reply.nothing,
  }),
  file: endpoint({
    method: 'POST',
    path: '/console/together/filings',
    summary: 'Mark several matters as filed, each with its number',
    roles: WHO_MAY.file,
    body: shape({
      filings: listOf(
        shape({ matterId: id(), applicationNo: officeNumber(phrase('brands.together.file.numberMissing')) }),
        MAX_TOGETHER,
      ).min(1, phrase('brands.together.none')),
    }),
    response: reply.nothing,
  }),
  recordStep: endpoint({
    method: 'POST',
    path: '/console/together/steps',
    summary: 'Record the same dated step on several matters',
    roles: docketApi.recordStep.roles,
    body: shape({ matterIds, ...stepFields }),
    response: reply.nothing,
  }),
};
