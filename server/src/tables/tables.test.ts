import { workbook } from '@mohar/test/support/workbook';
import { expect, test } from 'vitest';
import { readTable } from './read-table';
import { writeCsv } from './write-csv';

const layout = {
  columns: {
    mark: { headers: ['Mark', 'TM Applied For'] },
    number: { headers: ['Number', 'TM Application No.'] },
    filedOn: { headers: ['Filed on'], optional: true },
  },
  maxRows: 12_000,
  maxBytes: 2 ** 20,
};
const read = (file) => readTable(Buffer.from(file), layout);
const KAMAL = { mark: 'कमल, Gold', number: '5123456', filedOn: '2021-03-05' };

test.each([
  ['plain', 'Mark,Number,Filed on\n"कमल, Gold",5123456,2021-03-05', 2],
  ['semicolons and a BOM', '\ufeffMARK;number;Filed_On\r\nकमल, Gold; 5123456 ;2021-03-05\r\n', 2],
  [
    'titles and gaps',
    'Our marks, 2027, all\n\nMark\tNumber\tFiled on\n\t\t\nकमल, Gold\t5123456\t2021-03-05\n\n',
    5,
  ],
  ['other names', 'S.No|Filed on|TM Application No|TM Applied For\r1|2021-03-05|5123456|कमल, Gold', 2],
  ['a repeated header', 'Mark;Number;Filed on\nMark;Number;Filed on\nकमल, Gold;5123456;2021-03-05', 3],
])('a text file reads the same with %s', async (_name, file, line) => {
  expect(await read(file)).toEqual([{ line, cells: KAMAL }]);
});

test.each([
  ['"Kids"s wear\t1\n12" PIPE\t2', ['"Kids"s wear', '12" PIPE']],
  ['"12"" PIPE"\t1', ['12" PIPE']],
])('quotation marks in a tab-separated file are kept: %j', async (rows, marks) => {
  expect((await read(`Mark\tNumber\n${rows}`)).map(({ cells }) => cells.mark)).toEqual(marks);
});

test('line numbers stay true past line breaks in cells, through a long file', async () => {
  const rows = Array.from({ length: 11_000 }, (_, index) => [`two\nlines`, index]);
  const found = await read(writeCsv(['Mark', 'Number'], rows));
  expect(found.map(({ line, cells }) => `${line} ${cells.number}`)).toEqual(
    rows.map((_, index) => `${2 + 2 * index} ${index}`),
  );
});

test('a workbook gives the sheet that holds the table, with date cells as days', async () => {
  const file = await workbook({
    Notes: [['Read me']],
    Marks: [
      ['Our marks'],
      [],
      [null, 'Mark', 'Number', 'Filed on'],
      [null, KAMAL.mark, 5123456, new Date('2021-03-05')],
    ],
  });
  expect(await read(file)).toEqual([{ line: 4, cells: KAMAL }]);
});

const table = [
  ['Mark', 'Number'],
  ['A', 1],
];

test.each(
  [
    ['', 'This file is empty'],
    ['A,1\nB,2', 'No header row was found. Add one that names “Mark”, “Number”'],
    ['Mark,Class\nA,1', 'The header row lacks “Number”'],
    ['Mark,Number,number\nA,1,2', 'Two columns are named “Number”'],
    ['Mark,Number\nA,1\n"B,2\nC,3', 'A quotation mark on line 3'],
    ['Mark,Number\nSalt, Pepper,1', 'Line 2 has more cells than the header'],
    [Buffer.from('Mark,Number\nCafé,1', 'latin1'), 'not an XLSX or UTF-8 file'],
    ['PK\x03\x04 cut short', 'damaged'],
    [`Mark,Number\n${'A,1\n'.repeat(12_001)}`, 'Max 12,000 rows'],
    ['x'.repeat(2 ** 20 + 1), 'Max 1 MB'],
    [workbook({ Marks: [table[0], ...Array(25_000).fill(table[1])] }), 'Max 12,000 rows'],
    [workbook({ Old: table, New: table }), '“Old” and “New” both hold rows'],
    [workbook({ Marks: [...table, ['x'.repeat(9 * 2 ** 20)]] }), 'holds too much'],
    [
      workbook({ Marks: Object.assign([...table], { 999_999: Object.assign([], { 16_000: 'x' }) }) }),
      'far outside',
    ],
  ].map(([file, message]) => ({ file, message })),
)('refusal: $message', async ({ file, message }) => {
  await expect(read(await file)).rejects.toThrow(message);
});

test('written text never becomes a formula, and reads back unchanged', async () => {
  const marks = ['=1+1\n+2', '+91', '-x', '@home', 'a "b", c'];
  const csv = writeCsv(
    ['Mark', 'Number'],
    marks.map((mark) => [mark, -5]),
  );
  expect(csv).toBe(
    `\ufeffMark,Number\r\n"'=1+1\n+2",-5\r\n"'+91",-5\r\n"'-x",-5\r\n"'@home",-5\r\n"a ""b"", c",-5\r\n`,
  );
  expect((await read(csv)).map(({ cells }) => cells.mark)).toEqual(marks);
});
