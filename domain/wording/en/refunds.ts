export const refunds = {
  'refunds.part':
    'Part of your payment for {title} is refunded, and the work goes on. The money goes back to the card or account that paid. Reason: {reason}',
  'refunds.excess':
    'Your transfer was for more than the price. Your order is paid, and we will send the extra back to the account that paid.',
  'refunds.netTotal': 'Total after refunds',
  'refunds.openCreditNote': 'Open credit note {serial}',
} as const;
