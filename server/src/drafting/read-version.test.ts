import { findTables } from '@mohar/domain/drafting/find-tables';
import {
  DeletedTextRun,
  Document,
  FootnoteReferenceRun,
  Header,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { expect, test } from 'vitest';
import readVersion from './read-version.task';

async function read(children, section = {}, parts = {}) {
  const sections = [{ ...section, children: [new Paragraph({ children })] }];
  return readVersion('docx', await Packer.toBuffer(new Document({ ...parts, sections })));
}

test('a gap is found across runs, in a footnote and in a header', async () => {
  const reading = await read(
    [new TextRun('Since [[The '), new TextRun({ text: 'date]]', bold: true }), new FootnoteReferenceRun(1)],
    { headers: { default: new Header({ children: [new Paragraph('Ref. [[Our reference]]')] }) } },
    { footnotes: { 1: { children: [new Paragraph('See [[The case]]')] } } },
  );
  expect(reading).toMatchObject({ gaps: ['The date', 'The case', 'Our reference'], hasMarkup: false });
});

test('a line break parts words', async () => {
  const reading = await read([new TextRun('Plot 1'), new TextRun({ text: '2nd Cross', break: 1 })]);
  expect(reading?.paragraphs).toEqual(['Plot 1\n2nd Cross']);
});

test('words struck out with tracked changes are not shown, and are warned of', async () => {
  const struck = new DeletedTextRun({ text: 'weak ', id: 1, author: 'Meera', date: '2031-03-03T00:00:00Z' });
  expect(await read([new TextRun('A '), struck, new TextRun('case')])).toMatchObject({
    paragraphs: ['A case'],
    hasMarkup: true,
  });
});

test('a table comes back cell by cell, and a typed bar makes none', async () => {
  const cells = [
    ['', 'The Mark', 'Cited mark'],
    ['Class', '', '30'],
    ['Goods', 'Tea and coffee', ''],
  ];
  const cellOf = (text) => new TableCell({ children: [new Paragraph(text)] });
  const table = new Table({ rows: cells.map((row) => new TableRow({ children: row.map(cellOf) })) });
  const [letterhead, ...hindi] = ['Pune | Mumbai', 'यह चाय है |', 'यह कॉफ़ी है |'];
  const children = [new Paragraph(letterhead), table, ...hindi.map((text) => new Paragraph(text))];
  const reading = await readVersion(
    'docx',
    await Packer.toBuffer(new Document({ sections: [{ children }] })),
  );
  expect(findTables(reading.paragraphs)).toEqual([letterhead, cells, hindi.join('\n\n')]);
});
