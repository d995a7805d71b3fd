import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import { formatInstant } from '@mohar/domain/india/dates';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { trackName } from './kit';

const NAMES: Record<string, string> = {
  accounts: 'Accounts staff',
  add_on: 'Add-on',
  applicant: 'Client',
  gov_fee: 'Government fee',
  sms: 'SMS',
  mail: 'E-mail',
  tds: 'TDS',
  trademark_agent: 'Trade marks agent',
  utr: 'UTR',
};

/** A stored name, such as `examination_reply` or `takesNewWork`, as words. */
export function inWords(name: string): string {
  const key = name.replace(/[-.]|(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase();
  return Object.hasOwn(NAMES, key)
    ? String(NAMES[key])
    : key.charAt(0).toUpperCase() + key.slice(1).replaceAll('_', ' ');
}

export function serviceName(service: string): string {
  return trackName(service as ServiceType);
}

export function serviceNames(services: string[]): string {
  return services.map(serviceName).join(', ');
}

/** Keeps a date or a number on one line. */
export function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** A table cell with the day over the time. */
export function dayAndTime(instant: string): [string, string] {
  return [unbroken(formatInstant(instant, 'D MMM YYYY')), formatInstant(instant, 'h:mm a')];
}

export function contactOf({
  phone,
  email,
}: {
  phone: string;
  email: string | null;
}): [string, string | null] {
  return [phone ? unbroken(formatMobileNumber(phone)) : 'No number', email];
}
