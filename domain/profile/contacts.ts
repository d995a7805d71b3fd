import { formatMobileNumber } from '../india/phone';

export const CONTACT_KINDS = ['phone', 'email'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export function formatContact(kind: ContactKind, address: string): string {
  return kind === 'phone' ? formatMobileNumber(address) : address;
}
