import type { InferType } from 'yup';
import { profileFields } from '../accounts/fields';
import { SERVICE_TYPES } from '../catalogue/kinds';
import { endpoint } from '../contract/endpoint';
import { choice, emailAddress, id, line, listOf, mobileNumber, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

const CREDENTIALS = ['advocate', 'trademark_agent', 'patent_agent'] as const;

const CREDENTIAL_LABELS: Record<(typeof CREDENTIALS)[number], string> = {
  advocate: 'Advocate',
  trademark_agent: 'Trade marks agent',
  patent_agent: 'Patent agent',
};

const cardFields = {
  id: reply.id,
  name: reply.text,
  credential: reply.oneOf(CREDENTIALS),
  credentialNo: reply.text,
};

/** An expert as a client sees them. */
export const expertCard = shape(cardFields);
export type ExpertCard = InferType<typeof expertCard>;

export function describeCredential({ credential, credentialNo }: ExpertCard): string {
  return `${CREDENTIAL_LABELS[credential]} ${credentialNo}`;
}

const practiceFields = {
  credential: choice(CREDENTIALS),
  credentialNo: line('Enter the enrolment or agent number', 40),
  services: listOf(choice(SERVICE_TYPES)).min(1, 'Choose at least one service'),
  takesNewWork: yesOrNo().default(true),
};

const expert = shape({
  ...cardFields,
  phone: reply.text,
  email: reply.text.nullable(),
  services: reply.list(reply.text),
  takesNewWork: reply.flag,
  activeMatters: reply.number,
});
export type Expert = InferType<typeof expert>;

export const expertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/experts',
    summary: 'List experts with their load',
    roles: ['admin'],
    query: shape(pageQuery),
    response: reply.page(expert),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/experts',
    summary: 'Add an expert',
    roles: ['admin'],
    body: shape({ ...profileFields, phone: mobileNumber(), email: emailAddress(), ...practiceFields }),
    response: expert,
  }),
  change: endpoint({
    method: 'PUT',
    path: '/admin/experts/:expertId',
    summary: "Change an expert's practice",
    roles: ['admin'],
    params: shape({ expertId: id() }),
    body: shape(practiceFields),
    response: expert,
  }),
};
