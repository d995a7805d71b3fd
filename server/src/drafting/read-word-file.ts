import { MB } from '@mohar/domain/files/sizes';
import { strFromU8, unzipSync } from 'fflate';
import { convert, type SelectorDefinition } from 'html-to-text';
import mammoth from 'mammoth';

export interface Words {
  body: string;
  /** Headers and footers. */
  margins: string;
  /** Comments or tracked changes, which may be the firm's private notes. */
  hasMarkup: boolean;
}

const TEXT_PART = /^word\/[^/]+\.xml$/;
const MARGIN_PART = /^word\/(header|footer)/;
const MARKUP = /<w:(commentReference|ins|del|moveFrom) /;
const MOST_UNPACKED = 50 * MB;

const selectors: SelectorDefinition[] = [
  // Word's own numbers are not in the HTML, and wrong ones would mislead.
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ol', 'li', 'tr'].map((selector) => ({
    selector,
    format: 'paragraph',
  })),
  ...['td > p', 'th > p'].map((selector) => ({
    selector,
    format: 'inlineSurround',
    options: { suffix: ' ' },
  })),
  ...['td + td', 'th + th'].map((selector) => ({
    selector,
    format: 'inlineSurround',
    options: { prefix: '| ' },
  })),
  { selector: 'a', format: 'inline' },
  { selector: 'a[href*="note-ref-"]', format: 'skip' },
  { selector: 'img', format: 'skip' },
];

export async function readWordFile(bytes: Uint8Array): Promise<Words> {
  let unpacked = 0;
  const parts = Object.entries(
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!TEXT_PART.test(name)) return false;
        unpacked += originalSize;
        if (unpacked > MOST_UNPACKED) throw new RangeError('Too much text to be a paper');
        return true;
      },
    }),
  ).map(([name, xml]) => ({ name, xml: strFromU8(xml) }));
  const { value: html } = await mammoth.convertToHtml(
    { buffer: Buffer.from(bytes) },
    { includeEmbeddedStyleMap: false, convertImage: mammoth.images.imgElement(async () => ({ src: '' })) },
  );
  return {
    body: convert(html, { wordwrap: false, selectors }),
    margins: parts.flatMap(({ name, xml }) => (MARGIN_PART.test(name) ? convert(xml) : [])).join('\n'),
    hasMarkup: parts.some(({ xml }) => MARKUP.test(xml)),
  };
}
