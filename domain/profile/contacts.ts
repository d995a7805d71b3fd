import { formatMobileNumber } from '../india/phone';

export type ContactKind = 'phone' | 'email';

export const CONTACT_NAMES: Record<ContactKind, string> = { phone: 'mobile number', email: 'e-mail address' };

export const CONTACT_USES: Record<ContactKind, string> = {
  phone: 'You sign in with this number, and reminders reach it by SMS.',
  email:
    'Invoices and reminders go to it, and it protects your account if your number passes to someone else.',
};

export function formatContact(kind: ContactKind, address: string): string {
  return kind === 'phone' ? formatMobileNumber(address) : address;
}
