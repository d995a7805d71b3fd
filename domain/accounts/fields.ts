import type { InferType } from 'yup';
import type { Access } from '../access/permissions';
import { choice, digits, line, optional, shape, verbatim } from '../contract/fields';
import { reply } from '../contract/reply';
import { INDIAN_STATES } from '../india/states';
import { LANGUAGE_CODES } from '../wording/languages';
import { phrase } from '../wording/phrase';
import { ROLES } from './roles';

export const CODE_LIFE_MINUTES = 5;
export const CODE_RESEND_SECONDS = 30;

export const oneTimeCode = digits(phrase('signIn.ask.code'), /^\d{6}$/);

const SHORTEST_PASSWORD = 8;

export const newPassword = verbatim(phrase('signIn.ask.newPassword'))
  .min(SHORTEST_PASSWORD, phrase('signIn.ask.longerPassword'))
  .test(
    'varied',
    phrase('account.passwordTooPlain'),
    (typed) => !typed || (typed.trim().length >= SHORTEST_PASSWORD && new Set(typed.match(/\S/gu)).size > 1),
  );

export const profileFields = {
  name: line(phrase('profile.ask.name'), 100),
  state: choice(INDIAN_STATES, phrase('profile.ask.state')),
  businessName: optional(line(phrase('profile.ask.businessName'), 150)),
};

export const user = shape({
  id: reply.id,
  role: reply.oneOf(ROLES),
  name: reply.text,
  phone: reply.text,
  email: reply.text.nullable(),
  state: reply.text,
  businessName: reply.text.nullable(),
  hasPassword: reply.flag,
  /** The version in force, when it is newer than the one that they accepted. */
  termsToAccept: reply.day.nullable(),
  createdAt: reply.instant,
  deletionRequestedAt: reply.instant.nullable(),
  /** Absent from a session that 0.1.0 stored on the device. */
  access: reply.json<Access>().optional(),
  /** What they read, once they or their device have said. */
  language: reply.oneOf(LANGUAGE_CODES).notRequired(),
});
export type User = InferType<typeof user>;

export const session = shape({ token: reply.text, user });
export type Session = InferType<typeof session>;
