export interface Term {
  name: string;
  /** How the app's own sentences mention it. */
  mention: RegExp;
  meaning: string;
}

export const GLOSSARY: Term[] = [
  {
    name: 'Abandoned',
    mention: /abandoned/i,
    meaning:
      'The application has stopped, because it was withdrawn or a deadline was missed. Government fees are not returned.',
  },
  {
    name: 'Advertised',
    mention: /advertised|journal/i,
    meaning:
      'Your mark is printed in the government’s weekly Trade Marks Journal, so that others can speak up against it. It is the last stage before registration.',
  },
  {
    name: 'Affidavit',
    mention: /affidavit|notary/i,
    meaning:
      'A statement that you swear is true, signed in front of a notary. Notaries sit near most courts.',
  },
  {
    name: 'Authorisation',
    mention: /authorisation/i,
    meaning:
      'A letter that lets your expert deal with the government for you. It is also called a power of attorney, or Form TM-48. You stay the owner.',
  },
  {
    name: 'Class',
    mention: /\bclass/i,
    meaning:
      'Every kind of business falls in one of 45 numbered groups, such as 25 for clothes. A trademark is filed, and paid for, in each class that you need.',
  },
  {
    name: 'Counter-statement',
    mention: /counter-statement/i,
    meaning: 'Your written answer to someone who opposes your mark. Without it, the application is lost.',
  },
  {
    name: 'DPIIT and Udyam',
    mention: /DPIIT|Udyam/,
    meaning:
      'Free government certificates: DPIIT’s for startups, Udyam for small businesses. Either one lowers a company’s government fee. To file in your own name you need neither.',
  },
  {
    name: 'Examination report',
    mention: /examin/i,
    meaning:
      'A government officer, the examiner, checks each application against the law and earlier filings. The report lists any doubts, and needs a written reply.',
  },
  {
    name: 'Hearing',
    mention: /hearing/i,
    meaning:
      'A meeting, usually by video, where your expert argues your case before the officer who decides it.',
  },
  {
    name: 'Mark',
    mention: /\bmark\b/i,
    meaning: 'Short for trademark: the brand name or logo that you are protecting.',
  },
  {
    name: 'Matter',
    mention: /\bmatter\b/i,
    meaning:
      'One piece of work that we do for you, such as one application, with its papers, dates and chat.',
  },
  {
    name: 'Objected',
    mention: /\bobject/i,
    meaning:
      'The examiner has a doubt, such as that something similar came first. It is common and is not a refusal, but it must be answered in time.',
  },
  {
    name: 'Opposition',
    mention: /oppos/i,
    meaning:
      'Another person or business asks the government not to register an application. Both sides give evidence, and an officer decides.',
  },
  {
    name: 'Provisional and complete specification',
    mention: /provisional|specification/i,
    meaning:
      'A specification describes an invention. A provisional one holds your date for 12 months while you keep working. Only a complete one, which sets out exactly what you claim, can become a patent.',
  },
  {
    name: 'Registry',
    mention: /Registry|Registrar/,
    meaning:
      'The government office that registers trademarks. The Registrar is the officer who decides there.',
  },
  {
    name: 'Stamp paper',
    mention: /stamp/i,
    meaning:
      'Paper that shows you have paid your state’s tax on a legal document. Buy it, or an e-stamp, from a licensed vendor or an authorised bank. The value differs by state, so ask your expert first.',
  },
];

export function termsIn(texts: string[]): Term[] {
  return GLOSSARY.filter(({ mention }) => texts.some((text) => mention.test(text)));
}
