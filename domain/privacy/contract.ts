import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { user } from '../accounts/fields';
import { endpoint } from '../contract/endpoint';
import { id, shape, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { phrase } from '../wording/phrase';

const CONFIRM_DELETION = phrase('myData.confirm.tick');

const operator = shape({
  name: reply.text,
  address: reply.text,
  grievance: shape({ name: reply.text, email: reply.text, phone: reply.text.nullable() }),
});
export type Operator = InferType<typeof operator>;

const holdings = shape({
  activeMatters: reply.number,
  registrations: reply.number,
  documents: reply.number,
  upcomingCalls: reply.number,
  /** Partners and accountants. */
  guests: reply.number,
  accountsJoined: reply.number,
});
export type Holdings = InferType<typeof holdings>;

export const privacyApi = {
  operator: endpoint({
    method: 'GET',
    path: '/operator',
    summary: 'Who runs this service, and their grievance officer',
    roles: 'public',
    response: operator,
  }),
  holdings: endpoint({
    method: 'GET',
    path: '/overview/holdings',
    summary: 'What deleting the account would end',
    roles: WHO_MAY.exportAccount,
    response: holdings,
  }),
  exportLink: endpoint({
    method: 'POST',
    path: '/exports',
    summary: 'A link to a ZIP of everything held about the caller',
    roles: WHO_MAY.exportAccount,
    response: reply.signedLink,
  }),
  export: endpoint({
    method: 'GET',
    path: '/exports/:sessionId',
    summary: 'The ZIP. Its link also dies with the session that asked for it',
    roles: 'signed_link',
    params: shape({ sessionId: id() }),
    response: 'application/zip',
  }),
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Sign every device out and delete the account after 14 days. Refused while a matter is active',
    roles: WHO_MAY.deleteAccount,
    body: shape({ understands: yesOrNo(CONFIRM_DELETION).oneOf([true], CONFIRM_DELETION) }),
    response: shape({ purgeAt: reply.instant }),
  }),
  cancelDeletion: endpoint({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Keep the account after all',
    roles: WHO_MAY.deleteAccount,
    response: user,
  }),
};
