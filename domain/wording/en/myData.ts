export const myData = {
  'myData.readNotice': 'Read the privacy notice',
  'myData.copy.title': 'Take a copy',
  'myData.copy.message':
    'You get one ZIP file with your documents, invoices, matters, chats and profile. A large vault is best downloaded on Wi-Fi.',
  'myData.download': 'Download my data',
  'myData.download.first': 'Download my data first',
  'myData.download.started': 'Your download has started',
  'myData.readMe':
    'Your data in Mohar, as it stood on {at, date}, {at, time}, Indian time.\n\ndocuments/  Every file in your vault, by folder.\ninvoices/   Your invoices and credit notes.\nrecords/    Your profile, matters, orders, chats, calls and the rest, as JSON. Any text editor opens these.\n\nIn the records, amounts are in paise (100 to the rupee), and times that end in Z are UTC, 5 hours 30 minutes\nbehind India. Records point to each other by id: a matterId is the id of an entry in matters.json.\n\nThe privacy notice, under Help in the app, says why we hold this data and who receives it.\n',

  'myData.delete': 'Delete my account',
  'myData.delete.withdrawFirst':
    'Withdraw your {count, plural, one {active matter} other {# active matters}} first',
  'myData.delete.whileActive': 'An account cannot be deleted while we are working on something for it.',
  'myData.withdraw': 'Withdraw',
  'myData.withdraw.named': 'Withdraw {title}',
  'myData.effects': 'What deleting does',
  'myData.effect.signOut': 'Every device is signed out at once, and reminders and alerts stop.',
  'myData.effect.calls': 'We cancel your {count, plural, one {upcoming call} other {# upcoming calls}}.',
  'myData.effect.grace': 'Sign in within {days, number} days if you change your mind.',
  'myData.effect.erase':
    'After that we erase your profile, matters and chats{documents, plural, =0 {} one {, and the document in your vault} other {, and the # documents in your vault}}. Any watch or unused call ends with them.',
  'myData.effect.registrations':
    'Your {count, plural, one {registration} other {# registrations}} will stay on the official register, but you must track renewals yourself.',
  'myData.effect.invoices': 'We keep invoices and credit notes, as tax law requires.',

  'myData.confirm.title': 'Delete your account?',
  'myData.confirm.message':
    'You will be signed out now, and drafts on this device erased. After {days, number} days nothing can be brought back, so keep a copy of your certificates.',
  'myData.confirm.understand': 'I understand that my data will be erased',
  'myData.confirm.tick': 'Tick the box to confirm',
  'myData.asked.title': 'Your account will be deleted',
  'myData.asked.message': 'To keep it, sign in before {at, date}.',

  'myData.pending.title': 'Keep your account?',
  'myData.pending.subtitle':
    'As you asked, it will be erased on {day}. Until then your matters and documents are still here.',
  'myData.pending.keep': 'Keep my account',
  'myData.pending.kept': 'Your account will be kept',
  'myData.pending.signOut': 'Sign out and let it be deleted',
  'myData.pending.refused': 'Your account is about to be deleted. Cancel the deletion first.',
} as const;
