import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { oneTimeCode, user } from '../accounts/fields';
import { GUEST_ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, mobileNumber, optional, shape, verbatim } from '../contract/fields';
import { reply } from '../contract/reply';
import { phrase } from '../wording/phrase';

export const INVITATION_DAYS = 14;
/** Besides the owner, counting those invited. */
export const MAX_PEOPLE = 20;
export const MAX_ACCOUNTS_JOINED = 200;

const roleInAccount = reply.oneOf(['applicant', ...GUEST_ROLES]);

const member = shape({ id: reply.id, name: reply.text, phone: reply.text, role: roleInAccount });
export type Member = InferType<typeof member>;

const sentInvitation = shape({
  id: reply.id,
  name: reply.text,
  phone: reply.text,
  role: reply.oneOf(GUEST_ROLES),
  /** The inviter passes it on. It works only for someone signed in with `phone`. */
  code: reply.text,
  invitedBy: reply.text,
  expiresAt: reply.instant,
});
export type SentInvitation = InferType<typeof sentInvitation>;

const account = shape({ id: reply.id, name: reply.text, role: roleInAccount });
export type Account = InferType<typeof account>;

const invitation = shape({ id: reply.id, invitedBy: reply.text, role: reply.oneOf(GUEST_ROLES) });
export type Invitation = InferType<typeof invitation>;

const invitationParams = shape({ invitationId: id() });
const personParams = shape({ personId: id() });

export const peopleApi = {
  list: endpoint({
    method: 'GET',
    path: '/people',
    summary: 'Who is in the account, and who has been invited',
    roles: WHO_MAY.managePeople,
    response: shape({ members: reply.list(member), invitations: reply.list(sentInvitation) }),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/people/invitations',
    summary: 'Invite a partner or an accountant. Inviting a number again renews its invitation',
    roles: WHO_MAY.managePeople,
    body: shape({
      name: line(phrase('people.ask.name'), 100),
      phone: mobileNumber(),
      role: choice(GUEST_ROLES, phrase('people.ask.role')),
    }),
    response: sentInvitation,
  }),
  withdrawInvitation: endpoint({
    method: 'DELETE',
    path: '/people/invitations/:invitationId',
    summary: 'Withdraw an invitation',
    roles: WHO_MAY.managePeople,
    params: invitationParams,
    response: reply.nothing,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/people/:personId',
    summary: 'Remove a partner or an accountant',
    roles: WHO_MAY.managePeople,
    params: personParams,
    response: reply.nothing,
  }),
  handOn: endpoint({
    method: 'POST',
    path: '/people/:personId/ownership',
    summary: 'Make a partner the owner, and stay on as a partner. The account’s id becomes the new owner’s',
    roles: WHO_MAY.handAccountOn,
    params: personParams,
    body: shape({ proof: optional(verbatim(phrase('profile.ask.proof'))) }),
    response: user,
  }),
};

export const membershipsApi = {
  list: endpoint({
    method: 'GET',
    path: '/me/accounts',
    summary: 'The accounts in which the caller can work, and their invitations to others',
    roles: WHO_MAY.joinAccounts,
    response: shape({ accounts: reply.list(account), invitations: reply.list(invitation) }),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/me/invitations/:invitationId',
    summary: 'Accept an invitation, and start working in that account',
    roles: WHO_MAY.joinAccounts,
    params: invitationParams,
    body: shape({ code: oneTimeCode }),
    response: user,
  }),
  decline: endpoint({
    method: 'DELETE',
    path: '/me/invitations/:invitationId',
    summary: 'Decline an invitation',
    roles: WHO_MAY.joinAccounts,
    params: invitationParams,
    response: reply.nothing,
  }),
  switchTo: endpoint({
    method: 'POST',
    path: '/me/accounts/:accountId',
    summary: 'Work in this account from now on, on every device',
    roles: WHO_MAY.joinAccounts,
    params: shape({ accountId: id() }),
    response: user,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/me/accounts/:accountId',
    summary: 'Leave someone else’s account',
    roles: WHO_MAY.joinAccounts,
    params: shape({ accountId: id() }),
    response: user,
  }),
};
