import type { IndianState } from '../india/states';

/** The Trade Marks Registry's offices. Kolkata serves the east, the north-east and the Andamans. */
const TERRITORIES: Record<string, IndianState[]> = {
  Mumbai: ['Maharashtra', 'Madhya Pradesh', 'Chhattisgarh', 'Goa'],
  Ahmedabad: ['Gujarat', 'Rajasthan', 'Dadra and Nagar Haveli and Daman and Diu'],
  Chennai: ['Andhra Pradesh', 'Telangana', 'Karnataka', 'Kerala', 'Tamil Nadu', 'Puducherry', 'Lakshadweep'],
  Delhi: [
    'Delhi',
    'Chandigarh',
    'Haryana',
    'Himachal Pradesh',
    'Jammu and Kashmir',
    'Ladakh',
    'Punjab',
    'Uttar Pradesh',
    'Uttarakhand',
  ],
};

export function trademarkOfficeFor(state: IndianState): string {
  return Object.entries(TERRITORIES).find(([, states]) => states.includes(state))?.[0] ?? 'Kolkata';
}

/** Null when the words name none, as for the division that handles international applications. */
export function trademarkOfficeIn(words: string): string | null {
  const joined = words.replaceAll(' ', '').toLowerCase();
  return (
    [...Object.keys(TERRITORIES), 'Kolkata'].find((office) => joined.includes(office.toLowerCase())) ?? null
  );
}

/** The Patent Office has the same territories, but no branch at Ahmedabad. */
export function patentOfficeFor(state: IndianState): string {
  const office = trademarkOfficeFor(state);
  if (office !== 'Ahmedabad') return office;
  return state === 'Rajasthan' ? 'Delhi' : 'Mumbai';
}
