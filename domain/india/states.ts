import { typed } from '../wording/compose';
import { phrase, type Phrase, word } from '../wording/phrase';

/** States and union territories, each with its GST state code. */
export const GST_STATE_CODES = {
  'Andaman and Nicobar Islands': '35',
  'Andhra Pradesh': '37',
  'Arunachal Pradesh': '12',
  Assam: '18',
  Bihar: '10',
  Chandigarh: '04',
  Chhattisgarh: '22',
  'Dadra and Nagar Haveli and Daman and Diu': '26',
  Delhi: '07',
  Goa: '30',
  Gujarat: '24',
  Haryana: '06',
  'Himachal Pradesh': '02',
  'Jammu and Kashmir': '01',
  Jharkhand: '20',
  Karnataka: '29',
  Kerala: '32',
  Ladakh: '38',
  Lakshadweep: '31',
  'Madhya Pradesh': '23',
  Maharashtra: '27',
  Manipur: '14',
  Meghalaya: '17',
  Mizoram: '15',
  Nagaland: '13',
  Odisha: '21',
  Puducherry: '34',
  Punjab: '03',
  Rajasthan: '08',
  Sikkim: '11',
  'Tamil Nadu': '33',
  Telangana: '36',
  Tripura: '16',
  'Uttar Pradesh': '09',
  Uttarakhand: '05',
  'West Bengal': '19',
} as const;

export type IndianState = keyof typeof GST_STATE_CODES;

export const INDIAN_STATES = Object.keys(GST_STATE_CODES) as IndianState[];

/** A state is stored and filed under its English name, and shown under this one. */
export function stateName(state: string): Phrase {
  const known = INDIAN_STATES.find((one) => one === state);
  return known ? phrase(`states.${GST_STATE_CODES[known]}`) : typed(state);
}

export function stateOptions(): { value: IndianState; label: string; alsoFoundBy: string }[] {
  return INDIAN_STATES.map((value) => ({ value, label: word(stateName(value)), alsoFoundBy: value })).sort(
    (one, other) => (one.label < other.label ? -1 : 1),
  );
}
