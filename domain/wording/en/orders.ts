export const orders = {
  'orders.subject.call': 'Video call with an expert',
  'orders.subject.watch': 'Watch on a mark or work',
  'orders.subject.opposition': 'Opposition to {mark}',
  'orders.subject.patentFee': '{title}, {period, select, restoration {restoration} other {year {year}}}',

  'orders.paid.title': 'Payment received',
  'orders.paid.body': '{amount, number, currency} for {title}. Your invoice is in Spending.',
  'orders.refunding.title': 'We are refunding {amount, number, currency}',
  'orders.refunding.charge': '{title}: {cause} The money goes back to the card or account that paid.',
  'orders.refunding.order':
    'Your order for {title} is refunded. The money goes back to the card or account that paid. Reason: {reason}',

  'orders.cause.paid_twice': 'This had already been paid for.',
  'orders.cause.order_closed': 'The order had been changed or cancelled before this payment arrived.',
  'orders.cause.wrong_amount': 'The amount charged was not the price of the order.',
  'orders.cause.unfulfillable': 'The order could no longer be completed when this payment arrived.',
  'orders.cause.unknown_order': 'The payment could not be used for any order.',
  'orders.cause.order_refunded': 'The order was refunded.',
  'orders.cause.dashboard': 'It was refunded in the provider’s dashboard.',
  'orders.cause.chargeback': 'The payer’s bank took it back.',

  'orders.alreadyPaid': 'You have already paid for this.',
  'orders.notOpened':
    'The payment page did not load, and nothing was charged. Close this window and try again.',
  'orders.opening': 'Opening the payment page',
  'orders.closed': 'This order is no longer waiting for payment.',

  'orders.wholePaise': 'Give an amount in whole paise',
  'orders.provider.missing': 'Payments are not set up yet. Your draft is saved.',
  'orders.provider.silent': 'The payment service is not answering. Try again in a few minutes.',
  'orders.offSale': '“{name}” is not on sale now.',
  'orders.back': 'Back to Mohar',
  'orders.back.message': 'Mohar will show you how your payment went.',
  'orders.back.close': 'You can close this window.',
  'orders.back.open': 'Open Mohar',
} as const;
