import { say } from '../wording/phrase';
import { wordsOf } from '../wording/search';

/** Explained beside any text that mentions them. */
const LEGAL_TERMS = [
  'abandoned',
  'addressForService',
  'advertised',
  'affidavit',
  'assignment',
  'authorisation',
  'class',
  'counterStatement',
  'dpiit',
  'examination',
  'geographicalIndication',
  'hearing',
  'infringement',
  'mark',
  'matter',
  'objected',
  'opposition',
  'priority',
  'specification',
  'registry',
  'restoration',
  'stampPaper',
  'wellKnown',
] as const;
/** Too common for that, so only Help lists them. */
const EVERYDAY_TERMS = [
  'agent',
  'application',
  'copyright',
  'design',
  'evidence',
  'patent',
  'proprietor',
  'registration',
  'renewal',
] as const;

export type Term = (typeof LEGAL_TERMS | typeof EVERYDAY_TERMS)[number];

/** Every term, in the order of the reader's alphabet. */
export function glossary(): Term[] {
  const nameOf = (term: Term): string => say(`glossary.${term}`);
  return [...LEGAL_TERMS, ...EVERYDAY_TERMS].sort((one, other) => nameOf(one).localeCompare(nameOf(other)));
}

export function termsIn(texts: string[]): Term[] {
  const spaced = ` ${texts.flatMap(wordsOf).join(' ')} `;
  return LEGAL_TERMS.filter((term) =>
    say(`glossary.${term}.mentions`)
      .split(',')
      .some((mention) => spaced.includes(` ${wordsOf(mention).join(' ')} `.replace('* ', ''))),
  );
}
