export const terms = {
  'terms.refunds': 'Cancelling and refunds',
  'terms.refunds.unasked':
    'If you are charged twice, or for an order that we cannot fulfil, we refund it without your asking.',
  'terms.refunds.call': 'You can cancel a call up to 2 hours before it starts and book it again.',
  'terms.refunds.withdraw':
    'You can withdraw a matter. That ends our work on it, but the office’s deadlines keep running, and it is not by itself a refund.',
  'terms.refunds.other':
    'For any other refund, write to our grievance contact. We cannot recover a fee already paid to an office.',
  'terms.title': 'Terms of use',
  'terms.inBrief':
    'You buy a package at the price shown, and an expert does the work that it lists. The government office decides the result, so nobody can promise a registration.',
  'terms.parties': 'Who we are',
  'terms.parties.text':
    'These terms are between you and {name}, {address}, who runs Mohar. Mohar connects you with advocates and registered agents for trademark, copyright and patent work in India. It is not a government service.',
  'terms.account': 'Your account',
  'terms.account.age': 'You must be 18 or over, and have the authority of anyone for whom you file.',
  'terms.account.secrets':
    'Keep your codes and password to yourself, and your number and e-mail address up to date.',
  'terms.account.uploads': 'Upload only what you have the right to use, and nothing unlawful or harmful.',
  'terms.prices': 'Packages and prices',
  'terms.prices.order':
    'One order buys one package, for one class or one work. Each package lists what it includes and what it leaves out.',
  'terms.prices.included':
    'The price includes the government fee shown and any GST. Further work is a separate package, which you are free to decline.',
  'terms.prices.lowerFee':
    'A lower government fee depends on who the owner is. If the office refuses that rate, the difference is yours to pay.',
  'terms.prices.nothingAutomatic': 'Nothing renews or charges you automatically.',
  'terms.yourPart': 'Your part',
  'terms.yourPart.text':
    'Your expert relies on what you tell them, so give true and complete details and answer requests in good time. An office can treat an application as abandoned when a deadline passes.',
  'terms.limits': 'What we cannot promise',
  'terms.limits.result': 'Whether and when an application is registered is for the office to decide.',
  'terms.limits.searches':
    'Name checks and watches cover only the records that we have loaded. Finding no conflict does not mean that there is none.',
  'terms.limits.dates':
    'Dates and reminders are worked out from the details on record. Where an office’s notice gives a different date, follow the notice.',
  'terms.limits.advice':
    'News, help and suggested classes are general information. For advice, ask your expert.',
  'terms.ownership': 'Your work stays yours',
  'terms.ownership.text':
    'We gain no right in your marks, works, inventions or documents. You allow us to store and use them only to give you the service.',
  'terms.leaving': 'Leaving',
  'terms.leaving.text':
    'You can delete your account once no matter is active, and have {days, number} days to change your mind. The privacy notice says what is erased and what is kept.',
  'terms.complaints': 'Complaints and the law',
  'terms.complaints.text':
    '{contact} Indian law governs these terms, and nothing in them takes away your rights as a consumer.',

  'terms.grievance': 'Our grievance contact is {name}. Write to {email}.',
  'terms.grievance.withPhone': 'Our grievance contact is {name}. Write to {email} or call {phone}.',
  'terms.inForce': 'In force from {day, date}',
  'terms.translated':
    'This is a machine translation. Where it differs from the English, the English governs.',
} as const;
