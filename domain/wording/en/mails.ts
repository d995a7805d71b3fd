export const mails = {
  'mails.code.subject': 'Your Mohar code',
  'mails.code.text':
    '{use} It lasts {minutes, number} minutes.\n\nIf you did not ask for it, ignore this message and share the code with nobody.',
  'mails.code.sign_in': 'Use {code} to sign in.',
  'mails.code.return': 'Use {code} to sign in after a long time away.',
  'mails.code.sign_up': 'Use {code} to confirm your e-mail address.',
  'mails.code.reset': 'Use {code} to reset your password.',
  'mails.code.proof': 'Use {code} to allow a change to the mobile number or e-mail address of your account.',
  'mails.code.new_contact': 'Use {code} to confirm your new contact details.',

  'mails.account.text': '{text}\n\nIf this was not you, write to {address} at once.',
  'mails.contactChanged.subject':
    '{kind, select, phone {Your Mohar mobile number was changed} other {Your Mohar e-mail address was changed}}',
  'mails.contactChanged.text': 'Your account now uses {contact}.',
  'mails.deletion.subject': 'Your Mohar account will be deleted',
  'mails.deletion.text':
    'As you asked, we will erase your account and everything in it on {at, date}, {at, time}, Indian time. Only invoices and credit notes are kept.\n\nTo keep your account, sign in before then and choose “Keep my account”.',
  'mails.kept.subject': 'Your Mohar account will be kept',
  'mails.kept.text':
    'You cancelled the deletion. Your matters and documents are as you left them, and reminders will reach you again. Any call that was cancelled needs booking again.',

  'mails.invoice.subject': 'Invoice {serial} from Mohar',
  'mails.invoice.text':
    'Thank you. We have received {amount, number, currency} for {packageName}: {subject}.\n\nYour invoice is attached. It is also in the app, under Spending.',
  'mails.invoices.subject': 'Your {count} invoices from Mohar',
  'mails.invoices.text':
    'Thank you. We have received {amount, number, currency} for {count} orders.\n\nTheir invoices are attached: {serials}. They are also in the app, under Spending.',
  'mails.credit_note.subject': 'Credit note {serial} from Mohar',
  'mails.credit_note.text':
    'We are refunding {amount, number, currency} for {packageName}: {subject}.\n\nYour credit note is attached. It is also in the app, under Spending.',
} as const;
