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

export default function cleanArticle(written: string): { bodyHtml: string; readingMinutes: number } {
  const bodyHtml = sanitizeHtml(written, ARTICLE_MARKUP);
  const words = sanitizeHtml(bodyHtml, { allowedTags: [], textFilter: (text) => `${text} ` }).match(/\S+/g);
  return { bodyHtml, readingMinutes: Math.ceil((words?.length ?? 0) / WORDS_A_MINUTE) };
}
