export const transfers = {
  'transfers.choose': 'Pay by bank transfer',
  'transfers.title': 'Bank transfer',
  'transfers.otherWay': 'Pay another way',
  'transfers.showDetails': 'See the transfer',
  'transfers.howTo':
    'Send {amount, number, currency} from your bank, with the reference in the remarks. Work starts once we have confirmed it.',
  'transfers.payee.name': 'Account name',
  'transfers.payee.number': 'Account number',
  'transfers.payee.ifsc': 'IFSC',
  'transfers.payee.upiId': 'UPI ID',
  'transfers.payee.code': 'Reference',

  'transfers.state':
    '{state, select, reported {We are checking your transfer} not_found {We could not find your transfer} held {Your transfer has arrived} other {Awaiting your transfer}}',
  'transfers.next':
    '{state, select, reported {We will tell you once {utr} has reached our bank. There is no need to pay again.} not_found {Nothing has reached our bank under {utr}. Check the UTR and enter it again.} held {It does not match an order that is waiting for payment. We will apply it to the right order or return it.} other {Enter its UTR once you have sent it. Changing your details cancels this order.}}',
  'transfers.short':
    'It is {rest, number, currency} short. Send that with the same reference and enter its UTR, or tell us if you deducted it as tax.',
  'transfers.near':
    'A deadline falls on {dueOn, date}, and confirming a transfer can take a working day or two. Send it today, and tell your expert.',
  'transfers.near.reported':
    'A deadline falls on {dueOn, date}. Tell your expert that you have paid, so that we check it in time.',
  'transfers.discard':
    'You may have sent a bank transfer for this. Discarding cancels its order, so no work will start, and we will have to return the money.',
  'transfers.alreadySent':
    'We are already checking a bank transfer from this account for “{title}”. There is no need to pay for the same thing again.',
  'transfers.locked':
    'These details cannot change while we check your transfer. If something is wrong, tell your expert in chat once it is confirmed.',

  'transfers.utr.enter': '{isGiven, select, true {Correct the UTR} other {Enter the UTR}}',
  'transfers.utr.label': 'UTR',
  'transfers.utr.hint': 'Your bank shows this reference number once the transfer has gone',
  'transfers.utr.invalid': 'Enter the UTR, which has 12 to 22 letters and digits',
  'transfers.utr.send': 'Send for checking',
  'transfers.utr.spent':
    'This UTR has paid for another of your orders. Each order needs a transfer of its own',
  'transfers.utr.known': 'We already have this transfer. Enter the UTR of the new one',
  'transfers.tds.label': 'Tax deducted at source (₹)',
  'transfers.tds.hint': 'Only if your business deducted TDS from this payment',
  'transfers.tds.invalid': 'Enter an amount in rupees',
  'transfers.tds.tooMuch': 'The tax deducted cannot be more than {most, number, currency}',
  'transfers.tds.fact': 'Tax deducted at source',
  'transfers.tds.byBank':
    '{kind, select, credit_note {Returned by bank transfer} other {Paid by bank transfer}}',
  'transfers.tds.notRefunded':
    'We can return no more than reached our bank, which leaves out the {tdsInr, number, currency} that you deducted as tax.',
  'transfers.changed': 'This transfer has changed. Look at it again.',
  'transfers.notTaken': 'We do not take bank transfers.',

  'transfers.help.question': 'Can my company pay by bank transfer and deduct TDS?',
  'transfers.help.answer':
    'Yes, when Checkout shows Pay by bank transfer. It gives you a proforma invoice and a reference. Send the money, then enter the UTR and the tax that you deducted. Work starts once we have confirmed it.',

  'transfers.proforma.title': 'Proforma invoice',
  'transfers.proforma.open': 'Open the proforma invoice',
  'transfers.proforma.subtitle': 'This is not a tax invoice',
  'transfers.proforma.total': 'Total to pay',
  'transfers.proforma.note':
    'Made on {at, date}. Quote the reference in your transfer’s remarks, then enter its UTR in Mohar, with any tax that you deducted at source. Your invoice follows once the money has arrived.',
} as const;
