import { foldSpelling } from '../wording/search';
import { ARTICLES } from './articles';

export interface Subclass {
  code: string;
  name: string;
}

const MOST_SUGGESTIONS = 4;
const MOST_WORDS = 20;
/** In "cap for bottles", the product is what comes before this. */
const PURPOSE = /\s(?:for|with|of|to)\s/i;

/** Rough, but the same for a word and its plural. */
function stem(word: string): string {
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/ve$/, 'f')
    .replace(/e+$/, '')
    .replace(/y$/, 'i')
    .replace(/िय(ां|ों)$/, 'ी')
    .replace(/(?<=..)(ों|ें|े|ा)$/, '');
}

function stemsOf(text: string): string[] {
  return (foldSpelling(text).match(/[\p{Letter}\p{Mark}\p{Number}]+/gu) ?? []).slice(0, MOST_WORDS).map(stem);
}

const SUBCLASSES = ARTICLES.trim()
  .split('\n')
  .map((line) => {
    const [name = '', articles = ''] = line.slice(6).split(': ');
    return { code: line.slice(0, 5), name, articles: articles.split(', ').map(stemsOf) };
  });

/** Likeliest first. A longer name beats a shorter one, and the last word says most: a "table lamp" is a lamp. */
export function suggestLocarno(typed: string): Subclass[] {
  const words = stemsOf(typed);
  const head = stemsOf(typed.split(PURPOSE)[0] ?? '').pop();
  // "Tooth brush" and "lunchbox" are each written both ways.
  const joined = new Set(words.flatMap((word, at) => [word, word + (words[at + 1] ?? '')]));
  function scoreOf(article: string[]): number {
    const whole = article.join('');
    if (!joined.has(whole) && !article.every((word) => words.includes(word))) return 0;
    return whole.length + (head && whole.endsWith(head) ? 100 : 0);
  }
  return SUBCLASSES.map(({ code, name, articles }) => ({
    code,
    name,
    score: Math.max(...articles.map(scoreOf)),
  }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ code, name }) => ({ code, name }));
}
