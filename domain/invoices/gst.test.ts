import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INDIAN_STATES, type IndianState } from '../india/states';
import { type Seller, splitPrice } from './gst';
import { gstinField } from './gstin';
import { serialOf } from './invoice';

const sellerIn = (state: IndianState): Seller => ({
  name: 'Seller',
  address: 'Here',
  state,
  gstin: '27AAAAA0000A1Z2',
  chargesGst: true,
});
const PRICE = { amountInr: 129900, govFeeInr: 50000 };

test.each([
  ['Maharashtra', 'Maharashtra', { CGST: 6094, SGST: 6094 }],
  ['Delhi', 'Delhi', { CGST: 6094, SGST: 6094 }],
  ['Chandigarh', 'Chandigarh', { CGST: 6094, UTGST: 6094 }],
  ['Maharashtra', 'Chandigarh', { IGST: 12188 }],
] as const)('from %s to %s the tax is %o', (from, to, expected) => {
  const { taxes, serviceFeeInr } = splitPrice(PRICE, sellerIn(from), to);
  expect(Object.fromEntries(taxes.map(({ head, amountInr }) => [head, amountInr]))).toEqual(expected);
  expect(serviceFeeInr).toBe(67712);
});

test('no tax is charged without a GSTIN, or on a government fee alone', () => {
  expect(splitPrice(PRICE, { ...sellerIn('Goa'), gstin: null }, 'Goa')).toMatchObject({
    taxes: [],
    serviceFeeInr: 79900,
  });
  expect(splitPrice({ amountInr: 450000, govFeeInr: 450000 }, sellerIn('Goa'), 'Goa').taxes).toEqual([]);
});

test('the lines add up to the paisa, and each tax is within a paisa of its rate', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.nat(1e7),
      fc.constantFrom(...INDIAN_STATES),
      fc.boolean(),
      (fee, govFeeInr, state, local) => {
        const amountInr = fee + govFeeInr;
        const { serviceFeeInr, taxes } = splitPrice(
          { amountInr, govFeeInr },
          sellerIn(state),
          local ? state : 'Goa',
        );
        expect(taxes.reduce((sum, tax) => sum + tax.amountInr, serviceFeeInr + govFeeInr)).toBe(amountInr);
        for (const tax of taxes)
          expect(Math.abs(tax.amountInr - (serviceFeeInr * tax.percent) / 100)).toBeLessThan(1);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['27AAAAA0000A1Z2', '29ABCDE1234F1ZW', '07ZZZPZ9999Z1ZU'])(
  '%s passes as typed, and fails with any one character changed',
  (gstin) => {
    const field = gstinField();
    expect(field.validateSync(` ${gstin.slice(0, 2)}-${gstin.slice(2).toLowerCase()} `)).toBe(gstin);
    const mistyped = [...gstin].flatMap((_character, at) =>
      [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(
        (slip) => gstin.slice(0, at) + slip + gstin.slice(at + 1),
      ),
    );
    expect(new Set(mistyped.filter((typed) => field.isValidSync(typed)))).toEqual(new Set([gstin]));
  },
);

test('a serial keeps to 16 characters past a million', () => {
  expect([1, 1_000_000].map((number) => serialOf('invoice', 2026, number))).toEqual([
    'INV/26-27/000001',
    'INV26-27/1000000',
  ]);
});
