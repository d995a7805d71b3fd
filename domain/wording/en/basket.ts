export const basket = {
  'basket.empty': 'Add something to pay for',
  'basket.repeated': 'This is in the payment twice.',
  'basket.description': '{first} and {others, number} more',
  'basket.paid':
    'We have received {amount, number, currency} for {count, number} orders. Each has its own invoice in Spending.',
  'basket.application': '{title} ({form, select, logo {logo} other {name}} in class {niceClass})',
  'basket.title': 'In this payment',
  'basket.hint': 'One payment covers them all, and each gets its own invoice.',
  'basket.total': 'Total to pay',
  'basket.remove': 'Take {name} out of this payment',
  'basket.leftOut': '{name} is left out of this payment',
  'basket.dismiss': 'Take it out',
  'basket.addWatch': 'Add a year’s watch for {price, number, currency}',
  'basket.addRenewals': 'Renew {count, number} more in this payment',
} as const;
