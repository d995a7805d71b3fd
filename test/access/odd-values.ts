import fc from 'fast-check';

/** `ODD_SEED=2 ODD_EFFORT=10 npx vitest run test/access` searches elsewhere, and ten times as long. */
export const SEED = Number(process.env.ODD_SEED ?? 1);
export const EFFORT = Number(process.env.ODD_EFFORT ?? 1);

const DEPTH = 20_000;

/** JSON that no JavaScript value turns into. `writeJson` puts each in place of its name. */
const RAW_JSON: Record<string, string> = {
  'raw:infinity': '1e999',
  'raw:long-number': '9'.repeat(400),
  'raw:deep-list': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  'raw:deep-object': `${'{"a":'.repeat(DEPTH / 2)}1${'}'.repeat(DEPTH / 2)}`,
  'raw:long-list': `[${'0,'.repeat(DEPTH)}0]`,
  'raw:proto': '{"__proto__":{"role":"admin"}}',
};

export function writeJson(value: unknown) {
  return JSON.stringify(value).replace(
    /"(raw:[a-z-]+)"/g,
    (quoted, name: string) => RAW_JSON[name] ?? quoted,
  );
}

const oddPiece = fc.constantFrom(
  ...[
    '\0',
    '\r\n',
    '\t',
    ' ',
    '\ud83d',
    '\u202e',
    '\u200d',
    '\u0301',
    '\u2028',
    '\u0085',
    '\uffff',
    '👩‍⚖️',
    '𠮷',
    'İ',
    'ß',
    'ﷺ',
  ],
  ...[
    'क्ष',
    '्',
    '१२',
    'அ',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '${path}',
    '$&',
    '{}',
    '(',
    '[',
    '*',
    '-',
    '.',
    ',',
    '/',
    '<b>',
    'a',
  ],
  ...['constructor', '__proto__', 'toString', 'null', 'NaN', '0', '1e9'],
);

const oddText = fc.oneof(
  oddPiece,
  fc.string({ unit: oddPiece, maxLength: 6 }),
  fc.string({ unit: 'binary' }),
  fc
    .tuple(oddPiece, fc.constantFrom(40, 100, 200, 1000, 4000))
    .map(([piece, length]) => ''.padEnd(length, piece)),
);

const oddNumber = fc.constantFrom(
  0,
  -1,
  1,
  0.5,
  1e-300,
  45,
  100,
  1440,
  2199,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  1e9,
  2 ** 53,
  1e308,
);

const oddDay = fc.constantFrom(
  '0000-00-00',
  '0001-01-01',
  '1850-01-01',
  '1969-12-31',
  '2024-02-29',
  '2027-02-29',
  '2199-12-31',
  '9999-12-31',
);

const oddTime = fc
  .tuple(
    oddDay,
    fc.constantFrom('00:00:00Z', '24:00:00Z', '23:59:60Z', '10:00:00+23:59', '10:00:00.1234567891-16:00'),
  )
  .map((parts) => parts.join('T'));

const wrongType = fc.oneof(
  fc.constantFrom<unknown>(
    undefined,
    null,
    true,
    '',
    [],
    {},
    [null],
    [[]],
    [{}],
    { toString: 1, valueOf: 1 },
    [{ toString: 1 }],
    { constructor: 1 },
    { length: 1e9 },
  ),
  fc.constantFrom(...Object.keys(RAW_JSON)),
  fc.jsonValue({ maxDepth: 2 }),
);

const oddCursor = fc
  .array(fc.oneof(oddPiece, oddDay, oddNumber.map(String), fc.uuid()), { minLength: 1, maxLength: 4 })
  .map((keys) =>
    Buffer.from(String(new URLSearchParams(keys.map((key): [string, string] => ['k', key])))).toString(
      'base64url',
    ),
  );

/** Odd values of the field's own kind, which get past its schema more often than others do. */
function ofSameKind(field: string, valid: unknown): fc.Arbitrary<unknown> {
  if (field.endsWith('cursor')) return oddCursor;
  if (field.endsWith('Id')) return fc.oneof(fc.uuid(), fc.constant(` ${String(valid).toUpperCase()}\0`));
  if (field.endsWith('At')) return oddTime;
  if (/(On|Day|Until|For|From|query\.from|query\.to)$/.test(field)) return oddDay;
  if (typeof valid === 'number' || /(limit|year|before)$/.test(field)) return oddNumber;
  if (typeof valid === 'boolean') return fc.boolean();
  if (Array.isArray(valid)) return fc.constantFrom([], [...valid, ...valid], [...valid, null]);
  if (typeof valid === 'object') return wrongType;
  return fc.oneof(
    oddText,
    oddPiece.map((piece) => `${valid ?? ''}${piece}`),
  );
}

export function oddValueFor(field: string, valid: unknown) {
  return fc.oneof(
    { arbitrary: ofSameKind(field, valid), weight: 4 },
    { arbitrary: wrongType, weight: 2 },
    oddText,
    oddNumber,
  );
}

export const oddCell = fc.oneof(oddText, oddDay, oddNumber.map(String));
