import { isStaff } from '../access/permissions';
import type { Role } from '../accounts/roles';
import { DAYS_TO_CANCEL } from '../privacy/deletion';
import { inLanguage } from '../wording/current-language';
import { phrase, type Phrase, word } from '../wording/phrase';
import { wordsOf } from '../wording/search';
import { glossary } from './glossary';

const QUESTIONS = {
  choosing: [
    'help.whichRight',
    'help.nameOrLogo',
    'help.design',
    'help.jointOwners',
    'help.highRisk',
    'help.tracking',
    'help.takeOver',
    'help.abroad',
  ],
  filing: [
    'help.afterPaying',
    'help.howLong',
    'help.request',
    'help.authorisation',
    'help.approving',
    'help.call',
    'help.symbols',
    'help.letter',
    'help.objected',
    'help.brand',
  ],
  watching: [
    'help.reminders',
    'help.notInPackage',
    'help.renewing',
    'help.watchLogo',
    'help.alert',
    'help.copied',
  ],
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
    'help.code',
    'help.password',
    'help.email',
    'help.newNumber',
    'help.lostPhone',
    'help.offline',
    'help.reachUs',
    'help.download',
    'help.deleting',
  ],
} as const;

type Question = (typeof QUESTIONS)[keyof typeof QUESTIONS][number];
const FOR_STAFF: Question[] = [
  'help.code',
  'help.password',
  'help.email',
  'help.newNumber',
  'help.lostPhone',
  'help.offline',
];

export type HelpTopicId = keyof typeof QUESTIONS | 'glossary';
export type HelpAnswer<Text = string> = [question: Text, answer: Text];

interface HelpTopic<Text> {
  id: HelpTopicId;
  title: Text;
  answers: HelpAnswer<Text>[];
}

function topic(
  id: keyof typeof QUESTIONS,
  questions: readonly Question[] = QUESTIONS[id],
): HelpTopic<Phrase> {
  return {
    id,
    title: phrase(`help.topic.${id}`),
    answers: questions.map((one) => [
      phrase(`${one}.question`),
      one === 'help.deleting' ? phrase(`${one}.answer`, { days: DAYS_TO_CANCEL }) : phrase(`${one}.answer`),
    ]),
  };
}

function topicsFor(role: Role): HelpTopic<Phrase>[] {
  if (isStaff({ role })) return [topic('account', FOR_STAFF)];
  return [
    ...(Object.keys(QUESTIONS) as (keyof typeof QUESTIONS)[]).map((id) => topic(id)),
    {
      id: 'glossary',
      title: phrase('glossary.title'),
      answers: glossary().map((term) => [phrase(`glossary.${term}`), phrase(`glossary.${term}.meaning`)]),
    },
  ];
}

function worded([question, answer]: HelpAnswer<Phrase>): HelpAnswer {
  return [word(question), word(answer)];
}

export function helpTopics(role: Role): HelpTopic<string>[] {
  return topicsFor(role).map(({ id, title, answers }) => ({
    id,
    title: word(title),
    answers: answers.map(worded),
  }));
}

/** Many who read another language type in English. */
function withEnglish(text: Phrase): string {
  return `${word(text)};${inLanguage('en', () => word(text))}`;
}

/** With no doubled letters, which people often miss. */
function keysOf(text: string): string[] {
  return wordsOf(text).map((one) => one.replace(/([a-z])\1/g, '$1'));
}

const SHORTEST_STEM = 5;

function holdsAny(keys: string[], spellings: string[]): boolean {
  return keys.some((held) =>
    spellings.some((one) => held.startsWith(one) || (held.length >= SHORTEST_STEM && one.startsWith(held))),
  );
}

/** The answers that hold the most of the words searched for, and at least half. Those that ask about them come first. */
export function findHelp(role: Role, search: string): HelpAnswer[] {
  const fillers = keysOf(withEnglish(phrase('help.search.fillers')));
  const synonyms = withEnglish(phrase('help.search.synonyms')).split(';').map(keysOf);
  const wanted = keysOf(search)
    .filter((one) => !fillers.includes(one))
    .map((one) => [one, ...synonyms.filter((group) => group.includes(one)).flat()]);
  function countIn(texts: Phrase[]): number {
    const keys = keysOf(texts.map(withEnglish).join(' '));
    return wanted.filter((spellings) => holdsAny(keys, spellings)).length;
  }

  const scored = topicsFor(role)
    .flatMap(({ answers }) => answers)
    .map((answer) => ({ answer, held: countIn(answer), asked: countIn([answer[0]]) }));
  const needed = Math.max(wanted.length / 2, ...scored.map(({ held }) => held));
  return scored
    .filter(({ held }) => held >= needed)
    .sort((a, b) => b.asked - a.asked)
    .map(({ answer }) => worded(answer));
}
