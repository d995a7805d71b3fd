import { invalidFields } from '@mohar/domain/contract/refusal';
import sanitizeHtml from 'sanitize-html';

const WORDS_A_MINUTE = 200;

// The default tags are text, lists and tables. A picture from elsewhere would tell its host who is reading.
const ARTICLE_MARKUP: sanitizeHtml.IOptions = {
  allowedAttributes: {
    a: ['href'],
    ol: ['start'],
    th: ['colspan', 'rowspan', 'scope'],
    td: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'xmp', 'title'],
  transformTags: { h1: 'h2', main: 'div' },
};

export function cleanArticle(written: string): { bodyHtml: string; readingMinutes: number } {
  const bodyHtml = sanitizeHtml(written, ARTICLE_MARKUP);
  const words = sanitizeHtml(bodyHtml, { allowedTags: [], textFilter: (text) => `${text} ` }).match(/\S+/g);
  if (!words) throw invalidFields({ bodyHtml: 'The article has no text once unsafe markup is removed' });
  return { bodyHtml, readingMinutes: Math.ceil(words.length / WORDS_A_MINUTE) };
}
