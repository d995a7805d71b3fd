import { DAYS_TO_CANCEL } from './deletion';
import { howToComplain, type LegalDocument } from './legal-document';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  inBrief:
    'You buy a package at the price shown, and an expert does the work that it lists. The government office decides the result, so nobody can promise a registration.',
  sections: (operator) => [
    {
      heading: 'Who we are',
      text: `These terms are between you and ${operator.name}, ${operator.address}, who runs Mohar. Mohar connects you with advocates and registered agents for trademark, copyright and patent work in India. It is not a government service.`,
    },
    {
      heading: 'Your account',
      points: [
        'You must be 18 or over, and have the authority of anyone for whom you file.',
        'Keep your codes and password to yourself, and your number and e-mail address up to date.',
        'Upload only what you have the right to use, and nothing unlawful or harmful.',
      ],
    },
    {
      heading: 'Packages and prices',
      points: [
        'One order buys one package, for one class or one work. Each package lists what it includes and what it leaves out.',
        'The price includes the government fee shown and any GST. Further work is a separate package, which you are free to decline.',
        'A lower government fee depends on who the owner is. If the office refuses that rate, the difference is yours to pay.',
        'Nothing renews or charges you automatically.',
      ],
    },
    {
      heading: 'Your part',
      text: 'Your expert relies on what you tell them, so give true and complete details and answer requests in good time. An office can treat an application as abandoned when a deadline passes.',
    },
    {
      heading: 'What we cannot promise',
      points: [
        'Whether and when an application is registered is for the office to decide.',
        'Name checks and watches cover only the records that we have loaded. Finding no conflict does not mean that there is none.',
        'Dates and reminders are worked out from the details on record. Where an office’s notice gives a different date, follow the notice.',
        'News, help and suggested classes are general information. For advice, ask your expert.',
      ],
    },
    {
      heading: 'Cancelling and refunds',
      points: [
        'If you are charged twice, or for an order that we cannot fulfil, we refund it without your asking.',
        'You can cancel a call up to 2 hours before it starts and book it again.',
        'You can withdraw a matter. That ends our work on it, but the office’s deadlines keep running, and it is not by itself a refund.',
        'For any other refund, write to our grievance contact. We cannot recover a fee already paid to an office.',
      ],
    },
    {
      heading: 'Your work stays yours',
      text: 'We gain no right in your marks, works, inventions or documents. You allow us to store and use them only to give you the service.',
    },
    {
      heading: 'Leaving',
      text: `You can delete your account once no matter is active, and have ${DAYS_TO_CANCEL} days to change your mind. The privacy notice says what is erased and what is kept.`,
    },
    {
      heading: 'Complaints and the law',
      text: `${howToComplain(operator)} Indian law governs these terms, and nothing in them takes away your rights as a consumer.`,
    },
  ],
};
