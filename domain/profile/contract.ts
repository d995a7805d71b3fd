import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { newPassword, oneTimeCode, profileFields, user } from '../accounts/fields';
import { endpoint } from '../contract/endpoint';
import {
  choice,
  day,
  emailAddress,
  id,
  mobileNumber,
  optional,
  shape,
  verbatim,
  wholeNumber,
} from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { LANGUAGE_CODES } from '../wording/languages';
import { CONTACT_KINDS } from './contacts';
import { phrase } from '../wording/phrase';

const device = shape({
  id: reply.id,
  name: reply.text.nullable(),
  isCurrent: reply.flag,
  signedInAt: reply.instant,
  /** Right to within an hour. */
  lastSeenAt: reply.instant,
});
export type Device = InferType<typeof device>;

const currentPassword = verbatim(phrase('profile.ask.currentPassword'));
/** From one of the `/me/proof` endpoints. It lasts 30 minutes, on this device, for one change. */
const proof = optional(verbatim(phrase('profile.ask.proof')));
const proved = shape({ proof: reply.text });

export const profileApi = {
  update: endpoint({
    method: 'PUT',
    path: '/me',
    summary: 'Change the name, state or business name. A field left out stays as it is',
    roles: WHO_MAY.signIn,
    body: shape(profileFields).partial(),
    response: user,
  }),
  chooseLanguage: endpoint({
    method: 'PUT',
    path: '/me/language',
    summary: 'Choose the language of notifications, mail and SMS. Replies follow the Accept-Language header',
    roles: WHO_MAY.chooseLanguage,
    body: shape({
      language: choice(LANGUAGE_CODES),
      /** How long the choice waited on its device. It gives way to one made since. */
      minutesAgo: optional(wholeNumber(phrase('input.instant'), 0, 1e9)),
    }),
    response: user,
  }),
  acceptTerms: endpoint({
    method: 'PUT',
    path: '/me/terms',
    summary: 'Accept the terms and privacy notice in force',
    roles: WHO_MAY.signIn,
    body: shape({ version: day() }),
    response: user,
  }),
  proveByPassword: endpoint({
    method: 'POST',
    path: '/me/proof/password',
    summary: 'Get the proof needed to change a number or address, with the password',
    roles: WHO_MAY.signIn,
    body: shape({ currentPassword }),
    response: proved,
  }),
  sendProofCode: endpoint({
    method: 'POST',
    path: '/me/proof/code',
    summary: 'Send a code to the present number or address',
    roles: WHO_MAY.signIn,
    body: shape({ via: choice(CONTACT_KINDS) }),
    response: reply.nothing,
  }),
  proveByCode: endpoint({
    method: 'POST',
    path: '/me/proof/verify',
    summary: 'Get the proof needed to change a number or address, with that code',
    roles: WHO_MAY.signIn,
    body: shape({ via: choice(CONTACT_KINDS), code: oneTimeCode }),
    response: proved,
  }),
  sendPhoneCode: endpoint({
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Send a code to a new mobile number',
    roles: WHO_MAY.signIn,
    body: shape({ address: mobileNumber() }),
    response: reply.nothing,
  }),
  changePhone: endpoint({
    method: 'PUT',
    path: '/me/phone',
    summary: 'Change the mobile number, with a proof and the code sent to the new one',
    roles: WHO_MAY.signIn,
    body: shape({ address: mobileNumber(), code: oneTimeCode, proof }),
    response: user,
  }),
  sendEmailCode: endpoint({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a code to a new e-mail address',
    roles: WHO_MAY.signIn,
    body: shape({ address: emailAddress() }),
    response: reply.nothing,
  }),
  changeEmail: endpoint({
    method: 'PUT',
    path: '/me/email',
    summary: 'Add or change the e-mail address, with a proof and the code sent to the new one',
    roles: WHO_MAY.signIn,
    body: shape({ address: emailAddress(), code: oneTimeCode, proof }),
    response: user,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password and sign every other device out',
    roles: WHO_MAY.signIn,
    body: shape({ currentPassword, password: newPassword }),
    response: user,
  }),
  setPassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary:
      'Set a first or forgotten password with the e-mailed reset code, and sign every other device out',
    roles: WHO_MAY.signIn,
    body: shape({ code: oneTimeCode, password: newPassword }),
    response: user,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'Signed-in devices: this one, then the rest by when they signed in',
    roles: WHO_MAY.signIn,
    query: shape(pageQuery),
    response: reply.page(device),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/sessions/:sessionId',
    summary: 'Sign one device out',
    roles: WHO_MAY.signIn,
    params: shape({ sessionId: id() }),
    response: reply.nothing,
  }),
  signOutOthers: endpoint({
    method: 'DELETE',
    path: '/sessions',
    summary: 'Sign every other device out',
    roles: WHO_MAY.signIn,
    response: reply.nothing,
  }),
};
