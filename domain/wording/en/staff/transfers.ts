export const transfers = {
  'transfers.utr.used': 'This UTR has already been recorded.',
  'transfers.utr.held':
    'The money under this UTR is among the held payments. Apply it to this order from there.',
  'transfers.confirmedAs':
    'This order has been paid under the UTR {utr}. If more money has arrived for it, enter a second payment under Confirmed.',
  'transfers.mismatch':
    'Counting any tax deducted, this comes to {given, number, currency}, but {amount, number, currency} is due',
  'transfers.excess.tooMuch': 'The part to return must be less than the amount received',
  'transfers.staff.title': 'A transfer is waiting to be confirmed',
  'transfers.staff.body':
    'A client has sent {amount, number, currency} with the reference {code}. You will find it under Transfers on the operations desk.',
} as const;
