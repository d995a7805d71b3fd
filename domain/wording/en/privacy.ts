export const privacy = {
  'privacy.title': 'Privacy notice',

  'privacy.inBrief':
    'We use your data to do the work you ask for. We do not sell it or use it for advertising. You can download it, or delete your account, from the app.',
  'privacy.holder': 'Who holds your data',
  'privacy.holder.text':
    'Mohar is run by {name}, {address}. We decide how your personal data is used, and answer for it under the Digital Personal Data Protection Act, 2023.',
  'privacy.held': 'What we hold, and why',
  'privacy.held.profile':
    'Your name, mobile number and state, and any e-mail address, password or business name: to sign you in, reach you and charge the right GST.',
  'privacy.held.filings':
    'What you enter for a filing, renewal, name check or watch, including the names and addresses of owners, authors and inventors: to prepare, file and track it.',
  'privacy.held.documents':
    'The documents that you or your expert upload: to keep them in your vault and use them in your matters.',
  'privacy.held.chats':
    'Your chats, the times and topics of your calls, and your expert’s working notes: so that they can advise you. Mohar does not record calls.',
  'privacy.held.orders':
    'Your orders, payment references and any billing address or GSTIN: to take payment and issue invoices. Card, UPI and bank details go to the payment provider, never to us.',
  'privacy.held.devices':
    'The names of your signed-in devices, when each was used and its notification address: to notify you and keep the account safe.',
  'privacy.held.network': 'Your network address: to limit repeated tries at signing in.',
  'privacy.seen': 'Who sees it',
  'privacy.seen.expert':
    'Your expert sees the matters and chats assigned to them and the documents attached there, not the rest of your vault.',
  'privacy.seen.staff':
    'Our operations staff see what they need to assign work, refund payments and help you.',
  'privacy.seen.offices':
    'The Trade Marks Registry, Copyright Office or Patent Office receives what is filed. Much of it, including the owner’s name and address, becomes public there and is beyond our power to delete.',
  'privacy.seen.providers':
    'The companies that host Mohar and carry our payments, e-mail, SMS and notifications receive what each needs for that job.',
  'privacy.seen.courts': 'A court or authority receives what the law obliges us to give.',
  'privacy.protected': 'How it is protected',
  'privacy.protected.text':
    'Documents are encrypted in storage, and a link to one lasts 15 minutes. Passwords and codes are stored only in a form that cannot be read back. Your device keeps drafts and a copy of recent lists for use offline; signing out on it erases them.',
  'privacy.kept': 'How long we keep it',
  'privacy.kept.text':
    'For as long as you have an account. We erase it {days, number} days after you ask us to, and it leaves our backups as they are replaced. Invoices and credit notes stay, because GST law requires us to keep them for at least six years.',
  'privacy.rights': 'Your rights',
  'privacy.rights.see': 'See it: “Download my data” gives you a copy of all but your expert’s working notes.',
  'privacy.rights.correct': 'Correct it: change your profile, or ask your expert to correct a matter.',
  'privacy.rights.erase':
    'Withdraw your consent and erase it: “Delete my account”, under More. Active matters must be withdrawn first.',
  'privacy.rights.choose': 'Choose what we send you, under Notification settings.',
  'privacy.rights.nominate':
    'Name someone to use these rights if you die or cannot act, by writing to our grievance contact.',
  'privacy.children': 'Children',
  'privacy.children.text':
    'Accounts are for people aged 18 or over. A parent or guardian can file for a child from their own account.',
  'privacy.complaints': 'Questions and complaints',
  'privacy.complaints.text':
    '{contact} If our answer does not satisfy you, you can complain to the Data Protection Board of India.',
} as const;
