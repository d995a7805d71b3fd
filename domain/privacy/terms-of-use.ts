import { DAYS_TO_CANCEL } from './deletion';
import { howToComplain, type LegalDocument } from './legal-document';
import { phrase } from '../wording/phrase';

export const REFUND_TERMS = {
  heading: phrase('terms.refunds'),
  points: [
    phrase('terms.refunds.unasked'),
    phrase('terms.refunds.call'),
    phrase('terms.refunds.withdraw'),
    phrase('terms.refunds.other'),
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: phrase('terms.title'),
  inBrief: phrase('terms.inBrief'),
  sections: (operator) => [
    {
      heading: phrase('terms.parties'),
      text: phrase('terms.parties.text', { name: operator.name, address: operator.address }),
    },
    {
      heading: phrase('terms.account'),
      points: [phrase('terms.account.age'), phrase('terms.account.secrets'), phrase('terms.account.uploads')],
    },
    {
      heading: phrase('terms.prices'),
      points: [
        phrase('terms.prices.order'),
        phrase('terms.prices.included'),
        phrase('terms.prices.lowerFee'),
        phrase('terms.prices.nothingAutomatic'),
      ],
    },
    {
      heading: phrase('terms.yourPart'),
      text: phrase('terms.yourPart.text'),
    },
    {
      heading: phrase('terms.limits'),
      points: [
        phrase('terms.limits.result'),
        phrase('terms.limits.searches'),
        phrase('terms.limits.dates'),
        phrase('terms.limits.advice'),
      ],
    },
    REFUND_TERMS,
    {
      heading: phrase('terms.ownership'),
      text: phrase('terms.ownership.text'),
    },
    {
      heading: phrase('terms.leaving'),
      text: phrase('terms.leaving.text', { days: DAYS_TO_CANCEL }),
    },
    {
      heading: phrase('terms.complaints'),
      text: phrase('terms.complaints.text', { contact: howToComplain(operator) }),
    },
  ],
};
