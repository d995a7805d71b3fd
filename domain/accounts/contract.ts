import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { emailAddress, line, mobileNumber, optional, shape, verbatim, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { newPassword, oneTimeCode, profileFields, session, user } from './fields';
import { phrase } from '../wording/phrase';

const ACCEPT_TERMS = phrase('signIn.ask.terms');

/** Proof of an earlier step of signing in. */
const ticket = verbatim(phrase('signIn.ask.ticket'));
/** Names the session in the list of signed-in devices. */
const device = optional(line(phrase('signIn.ask.device'), 100));

export const accountsApi = {
  sendPhoneCode: endpoint({
    method: 'POST',
    path: '/auth/phone/code',
    summary: 'Send a sign-in code by SMS',
    roles: 'public',
    body: shape({ phone: mobileNumber() }),
    response: reply.nothing,
  }),
  verifyPhoneCode: endpoint({
    method: 'POST',
    path: '/auth/phone/verify',
    summary:
      'Sign in with an SMS code. A new number goes on to the profile; a long-idle account, to an e-mailed code',
    roles: 'public',
    body: shape({ phone: mobileNumber(), code: oneTimeCode, emailTicket: optional(ticket), device }),
    response: shape({
      next: reply.oneOf(['home', 'profile', 'email_code']),
      session: session.nullable(),
      ticket: reply.text.nullable(),
      emailHint: reply.text.nullable(),
    }),
  }),
  confirmReturn: endpoint({
    method: 'POST',
    path: '/auth/return',
    summary: 'Finish signing in to a long-idle account with the e-mailed code',
    roles: 'public',
    body: shape({ ticket, code: oneTimeCode, device }),
    response: session,
  }),
  createAccount: endpoint({
    method: 'POST',
    path: '/auth/account',
    summary: 'Create the account of a newly verified number',
    roles: 'public',
    body: shape({
      ticket,
      ...profileFields,
      acceptsTerms: yesOrNo(ACCEPT_TERMS).oneOf([true], ACCEPT_TERMS),
      device,
    }),
    response: session,
  }),
  sendSignUpEmailCode: endpoint({
    method: 'POST',
    path: '/auth/email/code',
    summary: 'Start signing up by e-mail',
    roles: 'public',
    body: shape({ email: emailAddress() }),
    response: reply.nothing,
  }),
  verifySignUpEmail: endpoint({
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Confirm the address and choose a password. The mobile number comes next',
    roles: 'public',
    body: shape({ email: emailAddress(), code: oneTimeCode, password: newPassword }),
    response: shape({ emailTicket: reply.text }),
  }),
  signInWithPassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Sign in with e-mail address and password',
    roles: 'public',
    body: shape({ email: emailAddress(), password: verbatim(phrase('signIn.ask.password')), device }),
    response: session,
  }),
  sendResetCode: endpoint({
    method: 'POST',
    path: '/auth/reset/code',
    summary: 'E-mail a code for resetting the password',
    roles: 'public',
    body: shape({ email: emailAddress() }),
    response: reply.nothing,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password and sign every other device out',
    roles: 'public',
    body: shape({ email: emailAddress(), code: oneTimeCode, password: newPassword, device }),
    response: session,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    roles: WHO_MAY.signIn,
    response: reply.nothing,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    roles: WHO_MAY.signIn,
    response: user,
  }),
};
