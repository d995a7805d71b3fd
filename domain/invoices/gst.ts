import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { rupeesToPaise } from '../india/money';
import type { IndianState } from '../india/states';
import { say } from '../wording/phrase';
import { stateOfGstin } from './gstin';
import { UTGST_TERRITORIES } from './union-territories';

export const TAX_HEADS = ['CGST', 'SGST', 'UTGST', 'IGST'] as const;
export type TaxHead = (typeof TAX_HEADS)[number];

const GST_PERCENT = 18;

/** From this taxable value an invoice must carry the buyer's address (CGST Rules, rule 46(e)). */
export const ADDRESS_NEEDED_FROM = rupeesToPaise(50_000);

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
export type Price = Pick<FeeBreakdown, 'amountInr' | 'govFeeInr'>;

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
  { amountInr, govFeeInr }: Price,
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

/** Takes its tax from what earlier credit notes have left, so that together they reverse the invoice exactly. */
export function splitRefund(
  { amountInr, govFeeInr }: Price,
  invoiced: FeeBreakdown,
  credited: FeeBreakdown[],
): FeeBreakdown {
  const left = (paiseOf: (fees: FeeBreakdown) => number): number =>
    credited.reduce((rest, note) => rest - paiseOf(note), paiseOf(invoiced));
  const withTax = amountInr - govFeeInr;
  const share = withTax && withTax / left((fees) => fees.amountInr - fees.govFeeInr);
  const taxes = invoiced.taxes.map((tax, at) => ({
    ...tax,
    amountInr: Math.round(share * left((fees) => fees.taxes[at]?.amountInr ?? 0)),
  }));
  return {
    govFeeInr,
    serviceFeeInr: taxes.reduce((rest, tax) => rest - tax.amountInr, withTax),
    taxes,
    amountInr,
  };
}

export function taxLabel({ head, percent }: FeeBreakdown['taxes'][number]): string {
  return say('checkout.fees.tax', { head, percent });
}

export function feeRows(fees: FeeBreakdown): { label: string; paise: number }[] {
  return [
    { label: say('checkout.fees.government'), paise: fees.govFeeInr },
    { label: say('checkout.fees.service'), paise: fees.serviceFeeInr },
    ...fees.taxes.map((tax) => ({ label: taxLabel(tax), paise: tax.amountInr })),
  ].filter(({ paise }) => paise > 0);
}
