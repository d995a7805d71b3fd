import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { profileFields } from '../accounts/fields';
import { SERVICE_TYPES } from '../catalogue/kinds';
import { endpoint } from '../contract/endpoint';
import {
  choice,
  emailAddress,
  id,
  line,
  listOf,
  mobileNumber,
  optional,
  shape,
  yesOrNo,
} from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { phrase, type Phrase, word } from '../wording/phrase';
import { CREDENTIALS } from './credentials';

const cardFields = {
  id: reply.id,
  name: reply.text,
  credential: reply.oneOf(CREDENTIALS),
  credentialNo: reply.text,
};

/** An expert as a client sees them. */
export const expertCard = shape(cardFields);
export type ExpertCard = InferType<typeof expertCard>;

export function credentialPhrase({ credential, credentialNo }: ExpertCard): Phrase {
  return phrase(`matters.credential.${credential}`, { credentialNo });
}

export function describeCredential(expert: ExpertCard): string {
  return word(credentialPhrase(expert));
}

const practiceFields = {
  credential: choice(CREDENTIALS),
  credentialNo: line('Enter the enrolment or agent number', 40),
  services: listOf(choice(SERVICE_TYPES)).min(1, 'Choose at least one service'),
  takesNewWork: yesOrNo(),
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
    roles: WHO_MAY.operate,
    query: shape({
      search: optional(line('Enter a name')),
      /** Keeps those who may hold the work that has this thread. */
      threadId: optional(id()),
      ...pageQuery,
    }),
    response: reply.page(expert),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/experts',
    summary: 'Add an expert',
    roles: WHO_MAY.operate,
    body: shape({
      ...profileFields,
      phone: mobileNumber(),
      email: emailAddress(),
      ...practiceFields,
      takesNewWork: yesOrNo().default(true),
    }),
    response: expert,
  }),
  change: endpoint({
    method: 'PUT',
    path: '/admin/experts/:expertId',
    summary: "Change an expert's practice. A field left out stays as it is",
    roles: WHO_MAY.operate,
    params: shape({ expertId: id() }),
    body: shape(practiceFields).partial(),
    response: expert,
  }),
};
