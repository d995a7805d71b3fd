import type { IndianState } from '../india/states';

// Delhi, Puducherry and Jammu and Kashmir have legislatures, so they levy SGST.
export const UTGST_TERRITORIES: readonly IndianState[] = [
  'Andaman and Nicobar Islands',
  'Chandigarh',
  'Dadra and Nagar Haveli and Daman and Diu',
  'Ladakh',
  'Lakshadweep',
];
