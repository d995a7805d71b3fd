import type { InferType } from 'yup';
import { newPassword, oneTimeCode, profileFields, user } from '../accounts/fields';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { emailAddress, id, mobileNumber, shape, verbatim } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

const device = shape({
  id: reply.id,
  name: reply.text.nullable(),
  isCurrent: reply.flag,
  signedInAt: reply.instant,
  /** Right to within an hour. */
  lastSeenAt: reply.instant,
});
export type Device = InferType<typeof device>;

export const profileApi = {
  update: endpoint({
    method: 'PUT',
    path: '/me',
    summary: 'Change the name, state and business name',
    roles: ROLES,
    body: shape(profileFields),
    response: user,
  }),
  sendPhoneCode: endpoint({
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Send a code to a new mobile number',
    roles: ROLES,
    body: shape({ address: mobileNumber() }),
    response: reply.nothing,
  }),
  changePhone: endpoint({
    method: 'PUT',
    path: '/me/phone',
    summary: 'Change the mobile number, with the code sent to the new one',
    roles: ROLES,
    body: shape({ address: mobileNumber(), code: oneTimeCode }),
    response: user,
  }),
  sendEmailCode: endpoint({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a code to a new e-mail address',
    roles: ROLES,
    body: shape({ address: emailAddress() }),
    response: reply.nothing,
  }),
  changeEmail: endpoint({
    method: 'PUT',
    path: '/me/email',
    summary: 'Add or change the e-mail address, with the code sent to the new one',
    roles: ROLES,
    body: shape({ address: emailAddress(), code: oneTimeCode }),
    response: user,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password and sign every other device out',
    roles: ROLES,
    body: shape({ currentPassword: verbatim('Enter your current password'), password: newPassword }),
    response: user,
  }),
  setPassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary:
      'Set a first or forgotten password with the e-mailed reset code, and sign every other device out',
    roles: ROLES,
    body: shape({ code: oneTimeCode, password: newPassword }),
    response: user,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'Signed-in devices: this one, then the rest by when they signed in',
    roles: ROLES,
    query: shape(pageQuery),
    response: reply.page(device),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/sessions/:sessionId',
    summary: 'Sign one device out',
    roles: ROLES,
    params: shape({ sessionId: id() }),
    response: reply.nothing,
  }),
  signOutOthers: endpoint({
    method: 'DELETE',
    path: '/sessions',
    summary: 'Sign every other device out',
    roles: ROLES,
    response: reply.nothing,
  }),
};
