/** A patent's yearly fee is the same throughout each band (Patents Rules, First Schedule). */
const BANDS = [
  { name: 'years_3_to_6', firstYear: 3 },
  { name: 'years_7_to_10', firstYear: 7 },
  { name: 'years_11_to_15', firstYear: 11 },
  { name: 'years_16_to_20', firstYear: 16 },
] as const;

export type FeeBand = (typeof BANDS)[number]['name'];
export const FEE_BANDS = BANDS.map(({ name }) => name);

export function feeBandOf(year: number): FeeBand {
  return BANDS.reduce((reached, band) => (band.firstYear <= year ? band : reached)).name;
}
