import { type Spelling, spellingOf } from './spelling';
import {
  CONJUNCTIONS,
  EXCLUSIONS,
  FILLERS,
  LIST_OPENERS,
  PREPOSITIONS,
  VAGUE_HEADS,
} from '@mohar/domain/classes/vocabulary/grammar';

export interface Word extends Spelling {
  typed: string;
  /** From 0 to 1: how far the word names the thing itself rather than describing it. */
  weight: number;
  followsAnd: boolean;
}

const WEIGHTS = { head: 1, beforeAnd: 0.75, modifier: 0.5, vague: 0.25 };
const AFTER_PREPOSITION = 0.4;

const CLAUSE_BREAK = /[,;:\n।|!?]|\.\s/;
/** The classification sorts much by whether it is metal, so the denial becomes one word. */
const NOT_OF_METAL = /,? ?\b(?:non[- ]?metal(?:lic)?|not (?:made )?of metal)\b/gi;
const FREE_OF = /\b(?!toll|duty|hands)[a-z]+[- ]free\b/gi;
/** In "it is" and "we can", neither information technology nor tins are meant. */
const FALSE_FRIENDS =
  /\bit(?= (?:is|was|has|will|to|in|on|at|for)\b|['’]s)|\b(?:i|we|you|they|people) can\b|\b(?:sell|make|do) it\b/gi;
const TOKEN = /[\p{L}\p{M}\p{N}]+|[&/+([]/gu;
const SYMBOL_MEANINGS: Record<string, string> = { '&': 'and', '/': 'and', '+': 'and', '(': 'as', '[': 'as' };

/** In English and Hindi alike a phrase ends with what it is about: "coconut oil" is an oil. */
function weighPhrase(words: Omit<Word, 'weight'>[], scale: number, headWeight: number): Word[] {
  const head = words.findLastIndex(({ base }) => !VAGUE_HEADS.has(base));
  return words.map((word, index) => {
    const other = VAGUE_HEADS.has(word.base) ? WEIGHTS.vague : WEIGHTS.modifier;
    return { ...word, weight: scale * (index === head ? headWeight : other) };
  });
}

function readClause(clause: string): Word[] {
  const words: Word[] = [];
  let phrase: Omit<Word, 'weight'>[] = [];
  let followsAnd = false;
  let scale = 1;
  const endPhrase = (headWeight: number): void => {
    words.push(...weighPhrase(phrase, scale, headWeight));
    phrase = [];
  };

  for (const typed of clause.match(TOKEN) ?? []) {
    const token = typed.replace(/^[&/+([]$/, (symbol) => SYMBOL_MEANINGS[symbol] ?? '').toLowerCase();
    if (EXCLUSIONS.has(token) && words.length + phrase.length > 0) break;
    if (CONJUNCTIONS.has(token)) {
      endPhrase(WEIGHTS.beforeAnd);
      followsAnd = true;
    } else if (LIST_OPENERS.has(token)) {
      endPhrase(WEIGHTS.head);
      scale = 1;
    } else if (PREPOSITIONS.has(token)) {
      endPhrase(WEIGHTS.head);
      if (words.some(({ weight }) => weight > WEIGHTS.vague)) scale = AFTER_PREPOSITION;
    } else if (!FILLERS.has(token) && !EXCLUSIONS.has(token)) {
      phrase.push({ typed, followsAnd, ...spellingOf(typed) });
      followsAnd = false;
    }
  }
  endPhrase(WEIGHTS.head);
  return words;
}

/** The meaningful words of each item in a description. */
export function readClauses(text: string): Word[][] {
  return text
    .replace(NOT_OF_METAL, ' of nonmetal ')
    .replace(FREE_OF, '')
    .replace(FALSE_FRIENDS, '')
    .split(CLAUSE_BREAK)
    .map(readClause)
    .filter((words) => words.length > 0);
}
