import type { InferType } from 'yup';
import { choice, digits, line, optional, shape, verbatim } from '../contract/fields';
import { reply } from '../contract/reply';
import { INDIAN_STATES } from '../india/states';
import { ROLES } from './roles';

export const CODE_LIFE_MINUTES = 5;
export const CODE_RESEND_SECONDS = 30;

export const oneTimeCode = digits('Enter the 6-digit code', /^\d{6}$/);

export const newPassword = verbatim('Choose a password').min(8, 'Use at least 8 characters');

export const profileFields = {
  name: line('Enter your name', 100),
  state: choice(INDIAN_STATES, 'Choose your state'),
  businessName: optional(line('Enter the business name', 150)),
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
  createdAt: reply.instant,
  deletionRequestedAt: reply.instant.nullable(),
});
export type User = InferType<typeof user>;

export const session = shape({ token: reply.text, user });
export type Session = InferType<typeof session>;
