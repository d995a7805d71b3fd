import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { id, line, optional, paragraph, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { niceClassField } from '../intake/trademark';
import { matterParams } from '../matters/contract';
import { nameReport } from './report';

const typedFields = {
  markText: line('Enter the name that you want to check', 100),
  description: optional(paragraph('Say what you sell or do')),
};

export const nameForm = shape(typedFields);

export const nameToCheck = shape({
  ...typedFields,
  niceClass: niceClassField,
  /** Checks on behalf of this matter's owner, whose own applications are then no conflict. */
  matterId: optional(id()),
});
export type NameToCheck = InferType<typeof nameToCheck>;

export const nameCheckApi = {
  check: endpoint({
    method: 'POST',
    path: '/name-checks',
    summary: 'Check a name for grounds of refusal and similar marks. Nothing is stored',
    roles: APPLICANT_OR_EXPERT,
    body: nameToCheck,
    response: nameReport,
  }),
  checkLink: endpoint({
    method: 'POST',
    path: '/name-checks/link',
    summary: 'Check a name, and get a link to the report as a PDF',
    roles: APPLICANT_OR_EXPERT,
    body: nameToCheck,
    response: reply.signedLink,
  }),
  orderReport: endpoint({
    method: 'GET',
    path: '/matters/:matterId/name-report',
    summary: "The report that was saved with a trademark's order",
    roles: APPLICANT_OR_EXPERT,
    params: matterParams,
    response: nameReport,
  }),
  orderReportLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/name-report/link',
    summary: "A link to the PDF of the report that was saved with a trademark's order",
    roles: APPLICANT_OR_EXPERT,
    params: matterParams,
    response: reply.signedLink,
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/name-reports/:reportId/pdf',
    summary: 'A name report as a PDF',
    roles: 'signed_link',
    params: shape({ reportId: id() }),
    response: 'application/pdf',
  }),
};
