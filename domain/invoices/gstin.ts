import type { StringSchema } from 'yup';
import { digits } from '../contract/fields';
import { GST_STATE_CODES, INDIAN_STATES, type IndianState } from '../india/states';
import { phrase } from '../wording/phrase';

const RADIX = 36;
const GSTIN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][0-9A-Z]{2}$/;

function checkCharacter(first14: string): string {
  const total = [...first14].reduce((sum, character, position) => {
    const product = parseInt(character, RADIX) * (1 + (position % 2));
    return sum + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return ((RADIX - (total % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export function stateOfGstin(gstin: string): IndianState | undefined {
  return INDIAN_STATES.find((state) => gstin.startsWith(GST_STATE_CODES[state]));
}

export function gstinField(): StringSchema<string> {
  return digits(phrase('checkout.gstin.invalid'), GSTIN)
    .transform((value: unknown) => (typeof value === 'string' ? value.toUpperCase() : value))
    .test('gstin', (value, { createError }) => {
      if (!value || !GSTIN.test(value)) return true;
      if (!stateOfGstin(value))
        return createError({ message: phrase('checkout.gstin.noState', { code: value.slice(0, 2) }) });
      return (
        value.endsWith(checkCharacter(value.slice(0, -1))) ||
        createError({ message: phrase('checkout.gstin.mistyped') })
      );
    });
}
