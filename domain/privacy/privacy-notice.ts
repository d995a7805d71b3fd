import { DAYS_TO_CANCEL } from './deletion';
import { howToComplain, type LegalDocument } from './legal-document';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  inBrief:
    'We use your data to do the work you ask for. We do not sell it or use it for advertising. You can download it, or delete your account, from the app.',
  sections: (operator) => [
    {
      heading: 'Who holds your data',
      text: `Mohar is run by ${operator.name}, ${operator.address}. We decide how your personal data is used, and answer for it under the Digital Personal Data Protection Act, 2023.`,
    },
    {
      heading: 'What we hold, and why',
      points: [
        'Your name, mobile number and state, and any e-mail address, password or business name: to sign you in, reach you and charge the right GST.',
        'What you enter for a filing, renewal, name check or watch, including the names and addresses of owners, authors and inventors: to prepare, file and track it.',
        'The documents that you or your expert upload: to keep them in your vault and use them in your matters.',
        'Your chats, the times and topics of your calls, and your expert’s working notes: so that they can advise you. Mohar does not record calls.',
        'Your orders, payment references and any billing address or GSTIN: to take payment and issue invoices. Card, UPI and bank details go to the payment provider, never to us.',
        'The names of your signed-in devices, when each was used and its notification address: to notify you and keep the account safe.',
        'Your network address: to limit repeated tries at signing in.',
      ],
    },
    {
      heading: 'Who sees it',
      points: [
        'Your expert sees the matters and chats assigned to them and the documents attached there, not the rest of your vault.',
        'Our operations staff see what they need to assign work, refund payments and help you.',
        'The Trade Marks Registry, Copyright Office or Patent Office receives what is filed. Much of it, including the owner’s name and address, becomes public there and is beyond our power to delete.',
        'The companies that host Mohar and carry our payments, e-mail, SMS and notifications receive what each needs for that job.',
        'A court or authority receives what the law obliges us to give.',
      ],
    },
    {
      heading: 'How it is protected',
      text: 'Documents are encrypted in storage, and a link to one lasts 15 minutes. Passwords and codes are stored only in a form that cannot be read back. Your device keeps drafts and a copy of recent lists for use offline; signing out on it erases them.',
    },
    {
      heading: 'How long we keep it',
      text: `For as long as you have an account. We erase it ${DAYS_TO_CANCEL} days after you ask us to, and it leaves our backups as they are replaced. Invoices and credit notes stay, because GST law requires us to keep them for at least six years.`,
    },
    {
      heading: 'Your rights',
      points: [
        'See it: “Download my data” gives you a copy of all but your expert’s working notes.',
        'Correct it: change your profile, or ask your expert to correct a matter.',
        'Withdraw your consent and erase it: “Delete my account”, under More. Active matters must be withdrawn first.',
        'Choose what we send you, under Notification settings.',
        'Name someone to use these rights if you die or cannot act, by writing to our grievance contact.',
      ],
    },
    {
      heading: 'Children',
      text: 'Accounts are for people aged 18 or over. A parent or guardian can file for a child from their own account.',
    },
    {
      heading: 'Questions and complaints',
      text: `${howToComplain(operator)} If our answer does not satisfy you, you can complain to the Data Protection Board of India.`,
    },
  ],
};
