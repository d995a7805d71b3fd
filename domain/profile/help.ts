import type { Role } from '../accounts/roles';
import { GLOSSARY } from './glossary';

interface HelpTopic {
  title: string;
  isForApplicants?: true;
  answers: [question: string, answer: string][];
}

const TOPICS: HelpTopic[] = [
  {
    title: 'Filing',
    isForApplicants: true,
    answers: [
      [
        'Do I need a trademark, a copyright or a patent?',
        'A trademark protects the name or logo that you trade under. Copyright protects writing, music, art, films and software. A patent protects a new invention. If you are unsure, choose Consult on Home to talk to an expert.',
      ],
      [
        'What happens after I pay?',
        'Your matter opens at once and is given to an expert. They check your details, ask for any papers that are needed and then file. You are told of each step, and can chat with them throughout.',
      ],
      [
        'When can I use ™ and ®?',
        'Your matter shows ™ once the application is filed. Use ® only after the mark is registered, and only while the registration is in force.',
      ],
      [
        'My application was objected to. Is it over?',
        'No. An objection is the examiner’s first view, and you can reply. The time to reply is short, so open the matter to see the date and talk to your expert.',
      ],
      [
        'Can I track a registration that I got elsewhere?',
        'Yes. Add it under Renewals and we will remind you before it is due.',
      ],
    ],
  },
  {
    title: 'Deadlines and Watch',
    isForApplicants: true,
    answers: [
      [
        'A deadline says “Not in your package”',
        'That step is not paid for yet, and its date keeps running. Add it from the deadline, or ask your expert there.',
      ],
      [
        'I got a watch alert. What should I do?',
        'Open it and compare the two marks. Dismiss it if they would not be confused, or choose Ask expert. An advertised mark can be opposed for four months, and the alert shows the last day.',
      ],
    ],
  },
  {
    title: 'Payments',
    isForApplicants: true,
    answers: [
      [
        'Are government fees included?',
        'Yes. Each price includes the government fee shown and any GST. The package also lists what it does not cover.',
      ],
      [
        'Money left my account, but the order is not paid',
        'Do not pay again. We keep checking with the payment provider and complete the order when it confirms. If you are charged twice, the second charge is refunded automatically.',
      ],
      [
        'Where is my invoice?',
        'Under Spending. It is also e-mailed to you if your profile has an address. To have your GSTIN on it, enter that at checkout, because an invoice cannot be changed once it is issued.',
      ],
    ],
  },
  {
    title: 'Your account',
    answers: [
      [
        'I have a new mobile number',
        'Change it under Profile; we send a code to the new one. If you have lost the old number and cannot sign in, write to us and we will replace it.',
      ],
      [
        'I lost my phone',
        'Sign in on another device, open Devices under More, and sign the lost one out. It can then no longer reach your account.',
      ],
      [
        'What works without a connection?',
        'You can read the matters, document list and news headlines that were last loaded. Drafts and chat messages wait on your device. Payments, uploads and calls need a connection.',
      ],
    ],
  },
  {
    title: 'Words explained',
    isForApplicants: true,
    answers: GLOSSARY.map(({ name, meaning }) => [name, meaning]),
  },
];

const FILLER =
  /^(what|whats|how|why|when|where|is|are|do|does|can|get|i|my|an?|the|to|of|means?|meaning|kya|hai)$/;

/** The answers for this role that hold every word searched for. */
export function findHelp(role: Role, search: string): HelpTopic[] {
  const words = (search.toLowerCase().match(/[^\s?!.,'"‘’“”]+/g) ?? []).filter((word) => !FILLER.test(word));
  return TOPICS.filter(({ isForApplicants }) => !isForApplicants || role === 'applicant')
    .map((topic) => ({
      ...topic,
      answers: topic.answers.filter((pair) =>
        words.every((word) => pair.join(' ').toLowerCase().includes(word)),
      ),
    }))
    .filter(({ answers }) => answers.length > 0);
}
