import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pagesOf, textOf } from '@mohar/test/support/pdf';
import { runsOf } from './fonts';
import { renderPdf } from './render-pdf';

const render = (...blocks) => renderPdf({ title: 'Sample', createdAt: new Date('2027-01-07'), blocks });

const NAMES = {
  Devanagari: 'लक्ष्मी',
  Bengali: 'রবীন্দ্রনাথ',
  Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ',
  Gujarati: 'ત્રિવેદી',
  Oriya: 'ଜଗନ୍ନାଥ',
  Tamil: 'கௌரி',
  Telugu: 'వెంకటేశ్వర్లు',
  Kannada: 'ಕೃಷ್ಣಮೂರ್ತಿ',
  Malayalam: 'കൃഷ്ണൻകുട്ടി',
  Arabic: 'محمد اقبال',
  OlChiki: 'ᱥᱟᱱᱛᱟᱲᱤ',
  MeeteiMayek: 'ꯃꯤꯇꯩ',
};

test('prints ₹, and each Indian script in its own font with no missing glyph', async () => {
  const pdf = await render({ kind: 'paragraph', text: `₹5,799.00 ${Object.values(NAMES).join(', ')}` });
  for (const family of Object.keys(NAMES)) expect(pdf.includes(`NotoSans${family}-Regular`)).toBe(true);
  const text = await textOf(pdf);
  expect(text).toContain('₹5,799.00');
  expect(text).not.toContain('\0');
});

test('embeds only the fonts that it uses, and gives the same bytes again', async () => {
  const block = { kind: 'paragraph', text: 'Asha Rao' };
  const pdf = await render(block);
  expect(pdf.includes('NotoSansTamil')).toBe(false);
  expect(pdf.equals(await render(block))).toBe(true);
});

test('a letter first met inside an accented one is still text in a later document', async () => {
  await render({ kind: 'paragraph', text: 'Žŷ' });
  expect(await textOf(await render({ kind: 'paragraph', text: 'Zy' }))).toContain('Zy');
});

test('a long table repeats its header, loses no row and numbers its pages', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => [`Row ${index}.`]);
  const pages = await pagesOf(await render({ kind: 'table', columns: [{ title: 'Particulars' }], rows }));
  expect(pages).toHaveLength(3);
  for (const [index, page] of pages.entries()) {
    expect(page).toMatch(new RegExp(`Particulars.*Page ${index + 1} of 3`));
  }
  expect(pages.join(' ').match(/Row \d+\./g)).toEqual(rows.flat());
});

test('a stamp pushes text down the first page, and a signature is never parted from its statement', async () => {
  const blocks = [
    { kind: 'clauses', items: Array(14).fill('A clause.') },
    {
      kind: 'attestation',
      title: 'Verification',
      statement: 'It is true.',
      panels: [{ title: 'Deponent', lines: [] }],
    },
  ];
  const pagesUnder = async (head) =>
    pagesOf(await renderPdf({ title: 'Sample', createdAt: new Date(), head, blocks }));
  expect(await pagesUnder('plain')).toEqual([expect.stringMatching(/^Sample/)]);
  expect(await pagesUnder('stamp')).toEqual([
    expect.stringContaining('14. A clause.'),
    expect.stringMatching(/^Verification It is true\. Place.*Date.*Deponent/),
  ]);
});

test('any jumble of letters and marks is split without loss, and prints', async () => {
  const blockStarts = [0x20, 0x600, 0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xb80, 0xc00, 0xc80, 0xd00, 0xabc0];
  const jumble = fc.constantFrom(...blockStarts).chain((start) =>
    fc.string({
      unit: fc.integer({ min: -8, max: 127 }).map((at) => String.fromCodePoint(at < 0 ? 0x200d : start + at)),
    }),
  );
  const text = fc.sample(jumble, { numRuns: 600, seed: 1 }).join(' ');
  expect(runsOf(text).reduce((joined, run) => joined + run.text, '')).toBe(text);
  expect(await textOf(await render({ kind: 'paragraph', text }))).toContain('Page 1 of');
});
