export const refunds = {
  'refunds.stale':
    '{amount, number, currency} of this order has been refunded so far. Open it again if you still want to refund more.',
  'refunds.tooMuch': 'Only {left, number, currency} of this order is left to refund',
  'refunds.inPart': 'Part of the order was refunded.',
  'refunds.staff.excess': 'The client sent more than the price.',
  'refunds.govFee':
    'The government fee in this refund must be from {least, number, currency} to {most, number, currency}',
  'refunds.notStuck':
    'This refund has already been dealt with, or can be paid only by hand. Look for it under All refunds.',
  'refunds.staff.accountsCopy': 'Copy for the supplier’s accounts',
  'refunds.staff.title':
    '{event, select, failed {A refund has failed} by_hand {A refund must be paid by hand} chargeback {A payment has been charged back} other {A refund was made outside Mohar}}',
  'refunds.staff.owed':
    '{amount, number, currency} of payment {reference} is still owed to the client. You will find it under Refunds on the operations desk.',
  'refunds.staff.outside':
    'The provider reports {amount, number, currency} going back from payment {reference}. Refund that amount of its order in Mohar to issue the credit note. The money will not be sent twice.',
  'refunds.desk.reason': 'Give the reason, which the client will see',
  'refunds.desk.least': 'Providers refund no less than 100 paise',
  'refunds.desk.id': "Give the refund's id",
  'refunds.desk.bankReference': "Give the bank's reference",
  'refunds.desk.unpaid': 'Only a paid order can be refunded.',
} as const;
