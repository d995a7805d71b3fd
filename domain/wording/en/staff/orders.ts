export const orders = {
  'orders.feeBand': 'Give the band of years for an unpaid_year, and for no other package',
  'orders.held.title': 'A payment is waiting for your decision',
  'orders.held.body':
    'The provider reported {amount, number, currency} for an order that Mohar does not know, as can happen after a backup is restored. Nothing has been refunded. You will find it, and any others, under Held charges on the operations desk.',
  'orders.held.settled':
    'This payment has already {hold, select, refunded {been refunded} other {paid for an order}}.',
  'orders.desk.reference': 'Give the payment reference',
  'orders.desk.search': 'Enter what to look for',
  'orders.desk.order': 'Give the order that this pays for',
  'orders.desk.from': 'Give the first day',
  'orders.desk.to': 'Give the last day',
  'orders.provider.unknown': 'This is not from the payment provider',
} as const;
