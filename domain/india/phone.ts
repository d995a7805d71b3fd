import { toLatinDigits } from './digits';

// India's one numbering rule, in place of a worldwide table that the sign-in screen would have to load.
const MOBILE_NUMBER = /^(?:(?:\+|00)?91)?0?([6-9]\d{9})$/;

/** The E.164 form of an Indian mobile number, however it was spaced or prefixed. */
export function parseMobileNumber(typed: string): string | null {
  const national = MOBILE_NUMBER.exec(toLatinDigits(typed).replace(/[\s().\u2010-\u2015-]/g, ''))?.[1];
  return national ? `+91${national}` : null;
}

export function formatMobileNumber(e164: string): string {
  return `+91 ${e164.slice(3, 8)} ${e164.slice(8)}`;
}
