import { isStaff } from '../access/permissions';
import type { Role } from '../accounts/roles';
import { DAYS_TO_CANCEL } from '../privacy/deletion';
import { inLanguage } from '../wording/current-language';
import { phrase, type Phrase, word } from '../wording/phrase';
import { foldSpelling, wordsOf } from '../wording/search';
import { glossary } from './glossary';

interface HelpTopic<Text> {
  title: Text;
  answers: [question: Text, answer: Text][];
}

const QUESTIONS = {
  filing: [
    'help.whichRight',
    'help.nameOrLogo',
    'help.brand',
    'help.design',
    'help.jointOwners',
    'help.highRisk',
    'help.afterPaying',
    'help.approving',
    'help.symbols',
    'help.letter',
    'help.objected',
    'help.tracking',
    'help.takeOver',
    'help.abroad',
  ],
  watching: ['help.notInPackage', 'help.watchLogo', 'help.alert', 'help.copied'],
  payments: [
    'help.governmentFees',
    'help.unpaid',
    'transfers.help',
    'quotes.help',
    'help.invoice',
    'help.cancelling',
  ],
  account: [
    'help.language',
    'help.partners',
    'help.password',
    'help.email',
    'help.newNumber',
    'help.lostPhone',
    'help.offline',
  ],
  data: ['help.download', 'help.deleting'],
} as const;

function topic(name: keyof typeof QUESTIONS): HelpTopic<Phrase> {
  return {
    title: phrase(`help.topic.${name}`),
    answers: QUESTIONS[name].map((id) => [
      phrase(`${id}.question`),
      id === 'help.deleting' ? phrase(`${id}.answer`, { days: DAYS_TO_CANCEL }) : phrase(`${id}.answer`),
    ]),
  };
}

function topicsFor(role: Role): HelpTopic<Phrase>[] {
  if (isStaff({ role })) return [topic('account')];
  return [
    ...(Object.keys(QUESTIONS) as (keyof typeof QUESTIONS)[]).map(topic),
    {
      title: phrase('glossary.title'),
      answers: glossary().map((term) => [phrase(`glossary.${term}`), phrase(`glossary.${term}.meaning`)]),
    },
  ];
}

/** Many who read another language type in English. */
function withEnglish(text: Phrase): string {
  return `${word(text)} ${inLanguage('en', () => word(text))}`;
}

/** The answers for this role that hold the most of the words searched for, and at least half of them. */
export function findHelp(role: Role, search: string): HelpTopic<string>[] {
  const fillers = wordsOf(withEnglish(phrase('help.search.fillers')));
  const wanted = wordsOf(search).filter((one) => !fillers.includes(one));
  function wordsHeld(answer: Phrase[]): number {
    const text = foldSpelling(answer.map(withEnglish).join(' '));
    return wanted.filter((one) => text.includes(one)).length;
  }

  const topics = topicsFor(role);
  const needed = Math.max(wanted.length / 2, ...topics.flatMap(({ answers }) => answers.map(wordsHeld)));
  return topics
    .map(({ title, answers }): HelpTopic<string> => ({
      title: word(title),
      answers: answers
        .filter((pair) => wordsHeld(pair) >= needed)
        .map(([question, answer]) => [word(question), word(answer)]),
    }))
    .filter(({ answers }) => answers.length > 0);
}
