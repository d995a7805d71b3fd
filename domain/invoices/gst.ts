import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { rupeesToPaise } from '../india/money';
import type { IndianState } from '../india/states';
import { stateOfGstin } from './gstin';

export const TAX_HEADS = ['CGST', 'SGST', 'UTGST', 'IGST'] as const;
export type TaxHead = (typeof TAX_HEADS)[number];

const GST_PERCENT = 18;

/** From this taxable value an invoice must carry the buyer's address (CGST Rules, rule 46(e)). */
export const ADDRESS_NEEDED_FROM = rupeesToPaise(50_000);

// Delhi, Puducherry and Jammu and Kashmir have legislatures, so they levy SGST.
const UTGST_TERRITORIES: readonly IndianState[] = [
  'Andaman and Nicobar Islands',
  'Chandigarh',
  'Dadra and Nagar Haveli and Daman and Diu',
  'Ladakh',
  'Lakshadweep',
];

export interface Seller {
  name: string;
  address: string;
  state: IndianState;
  gstin: string | null;
  chargesGst: boolean;
}

export const feeBreakdown = shape({
  govFeeInr: reply.paise,
  /** The taxable value. */
  serviceFeeInr: reply.paise,
  taxes: reply.list(shape({ head: reply.oneOf(TAX_HEADS), percent: reply.number, amountInr: reply.paise })),
  amountInr: reply.paise,
});
export type FeeBreakdown = InferType<typeof feeBreakdown>;

/** A registered buyer's state, or else the state on record (IGST Act, section 12(2)). */
export function placeOfSupply(stateOnRecord: IndianState, gstin?: string | null): IndianState {
  return stateOfGstin(gstin ?? '') ?? stateOnRecord;
}

function taxHeads(seller: Seller, place: IndianState): TaxHead[] {
  if (!seller.gstin || !seller.chargesGst) return [];
  if (place !== seller.state) return ['IGST'];
  return ['CGST', UTGST_TERRITORIES.includes(place) ? 'UTGST' : 'SGST'];
}

/** Splits a tax-inclusive price. The service fee takes the rounding, so the parts add up to the paisa. */
export function splitPrice(
  { amountInr, govFeeInr }: { amountInr: number; govFeeInr: number },
  seller: Seller,
  place: IndianState,
): FeeBreakdown {
  const withTax = amountInr - govFeeInr;
  const heads = withTax > 0 ? taxHeads(seller, place) : [];
  const taxes = heads.map((head) => {
    const percent = GST_PERCENT / heads.length;
    return { head, percent, amountInr: Math.round((withTax * percent) / (100 + GST_PERCENT)) };
  });
  const serviceFeeInr = taxes.reduce((rest, tax) => rest - tax.amountInr, withTax);
  return { govFeeInr, serviceFeeInr, taxes, amountInr };
}

export function taxLabel({ head, percent }: FeeBreakdown['taxes'][number]): string {
  return `${head} at ${percent}%`;
}

export function feeRows(fees: FeeBreakdown): { label: string; paise: number }[] {
  return [
    { label: 'Government fee', paise: fees.govFeeInr },
    { label: 'Service fee', paise: fees.serviceFeeInr },
    ...fees.taxes.map((tax) => ({ label: taxLabel(tax), paise: tax.amountInr })),
  ].filter(({ paise }) => paise > 0);
}

/** The fee stays untaxed only if the client authorised its payment (CGST Rules, rule 33). */
export const PURE_AGENT_AUTHORITY =
  'By paying, you authorise us to pay the government fee on your behalf. We pass it on at cost, with no GST.';
