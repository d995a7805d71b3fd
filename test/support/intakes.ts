import type { CopyrightIntake } from '@mohar/domain/intake/copyright';
import type { MarkOwner, Owner } from '@mohar/domain/intake/owner';
import type { PatentIntake } from '@mohar/domain/intake/patent';
import type { TrademarkIntake } from '@mohar/domain/intake/trademark';

export const SAMPLE_OWNER: Owner = {
  ownerName: 'Asha Rao',
  address: '14, 3rd Cross, Indiranagar',
  city: 'Bengaluru',
  state: 'Karnataka',
  pin: '560038',
};

export const CO_FOUNDER: MarkOwner = {
  applicantType: 'individual',
  ownerName: 'Vikram Shah',
  address: '7 Hill Road, Bandra',
  city: 'Mumbai',
  state: 'Maharashtra',
  pin: '400050',
};

export const OWNER_ABROAD: MarkOwner = {
  applicantType: 'individual',
  ownerName: 'Nisha Menon',
  address: '12 Old Street',
  city: 'London',
  pin: 'EC1V 9HQ',
  isAbroad: true,
  country: 'United Kingdom',
};

/** Fits the `mark` package at the `small` fee. */
export function sampleTrademark(changes: Partial<TrademarkIntake> = {}): TrademarkIntake {
  return {
    type: 'trademark',
    markText: 'Kaapi Katte',
    niceClass: 30,
    description: 'Roasted coffee beans and ground coffee',
    use: 'proposed',
    applicantType: 'individual',
    ...SAMPLE_OWNER,
    ...changes,
  };
}

/** Fits the `work` package. The work must be a document in the buyer's vault. */
export function sampleCopyright(
  workDocumentId: string,
  changes: Partial<CopyrightIntake> = {},
): CopyrightIntake {
  return {
    type: 'copyright',
    title: 'Monsoon Letters',
    category: 'literary',
    workDocumentId,
    published: false,
    author: 'Asha Rao',
    authorIsApplicant: true,
    ...SAMPLE_OWNER,
    ...changes,
  };
}

/** Fits the `provisional` package at the `small` fee. */
export function samplePatent(changes: Partial<PatentIntake> = {}): PatentIntake {
  return {
    type: 'patent',
    specification: 'provisional',
    title: 'Solar dryer for coffee cherries',
    abstract: 'A rotating drum dries coffee cherries evenly with air warmed by a folding solar collector.',
    drawingDocumentIds: [],
    inventors: [{ name: 'Asha Rao', nationality: 'Indian' }],
    disclosed: false,
    applicantType: 'individual',
    ...SAMPLE_OWNER,
    ...changes,
  };
}
