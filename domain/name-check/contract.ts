import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, paragraph, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { niceClassField } from '../intake/trademark';
import { matterParams } from '../matters/contract';
import { nameReport } from './report';
import { phrase } from '../wording/phrase';
import { LANGUAGE_CODES } from '../wording/languages';

const typedFields = {
  markText: line(phrase('names.enterName'), 100),
  description: optional(paragraph(phrase('classes.sayWhat'))),
};

export const nameForm = shape(typedFields);

export const nameToCheck = shape({
  ...typedFields,
  niceClass: niceClassField,
  /** Checks on behalf of this matter's owner, whose own applications are then no conflict. */
  matterId: optional(id()),
});
export type NameToCheck = InferType<typeof nameToCheck>;

export const VISITOR_CHECKS_PER_HOUR = 30;

export const nameCheckApi = {
  check: endpoint({
    method: 'POST',
    path: '/name-checks',
    summary: 'Check a name for grounds of refusal and similar marks. Nothing is stored',
    roles: WHO_MAY.useApp,
    body: nameToCheck,
    response: nameReport,
  }),
  checkAsVisitor: endpoint({
    method: 'POST',
    path: '/name-checks/public',
    summary: `Check a name against public records, without signing in. ${VISITOR_CHECKS_PER_HOUR} an hour for each address`,
    roles: 'public',
    body: shape({ ...typedFields, niceClass: niceClassField }),
    response: nameReport,
  }),
  checkLink: endpoint({
    method: 'POST',
    path: '/name-checks/link',
    summary: 'Check a name, and get a link to the report as a PDF',
    roles: WHO_MAY.useApp,
    body: nameToCheck,
    response: reply.signedLink,
  }),
  orderReport: endpoint({
    method: 'GET',
    path: '/matters/:matterId/name-report',
    summary: "The report that was saved with a trademark's order",
    roles: WHO_MAY.useApp,
    params: matterParams,
    response: nameReport,
  }),
  orderReportLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/name-report/link',
    summary: "A link to the PDF of the report that was saved with a trademark's order",
    roles: WHO_MAY.useApp,
    params: matterParams,
    response: reply.signedLink,
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/name-reports/:reportId/pdf',
    summary: 'A name report as a PDF',
    roles: 'signed_link',
    params: shape({ reportId: id() }),
    query: shape({ language: optional(choice(LANGUAGE_CODES)) }),
    response: 'application/pdf',
  }),
};
