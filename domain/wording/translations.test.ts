import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { IntlMessageFormat } from 'intl-messageformat';
import { describe, expect, test } from 'vitest';
import { ENGLISH } from './en';
import { staff } from './en/staff';
import { LANGUAGE_CODES, LANGUAGES } from './languages';

const LITERAL = 0;
const SELECT = 5;
const KINDS = { 1: 'text', 2: 'number', 3: 'date', 4: 'time', 5: 'text', 6: 'number' };

function* elementsOf(elements) {
  for (const element of elements) {
    yield element;
    for (const option of Object.values(element.options ?? {})) yield* elementsOf(option.value);
  }
}

function parse(message: string) {
  const elements = [...elementsOf(new IntlMessageFormat(message, 'en', {}, { ignoreTag: true }).getAst())];
  const text = elements.flatMap(({ type, value }) => (type === LITERAL ? [value] : [])).join('\n');
  return {
    text,
    figures: text.match(/\d+/g) ?? [],
    placeholders: elements.flatMap(({ type, value, style }) =>
      KINDS[type] ? [`{${[value, KINDS[type], style].filter(Boolean).join(', ')}}`] : [],
    ),
    cases: elements.flatMap(({ type, value, options }) =>
      type === SELECT ? Object.keys(options).map((option) => `${value}=${option}`) : [],
    ),
  };
}

function faultsIn(id: string, english: string, translation: string) {
  const [from, to] = [parse(english), parse(translation)];
  const lacking = (wanted, found) => [...new Set(wanted)].filter((item) => !found.includes(item));
  // An SMS slot takes only Latin letters, so a translation may leave out one that holds English words.
  const needed = [...(id.startsWith('sms.') ? [] : from.placeholders), ...from.cases, ...from.figures];
  return [
    ...lacking(needed, [...to.placeholders, ...to.cases, ...to.figures]).map((item) => `${id} lacks ${item}`),
    ...lacking(to.placeholders, from.placeholders).map((item) => `${id} adds ${item}`),
    ...(/[a-z]+ [a-z]+ [a-z]+/.test(to.text) ? [`${id} is still English`] : []),
  ];
}

test('a changed placeholder, a lost case or figure, and untranslated words are each found', () => {
  const english = '{who, select, owner {Pay {fee, number, currency}} other {Reply}} within 30 days';
  expect(faultsIn('a', english, '{who, select, other {{fee} is due in 60 दिन}}')).toEqual([
    'a lacks {fee, number, currency}',
    'a lacks who=owner',
    'a lacks 30',
    'a adds {fee, text}',
    'a is still English',
  ]);
});

test.each(LANGUAGE_CODES)('no file of %s hides another’s message under the same id', (code) => {
  const folder = join(import.meta.dirname, code);
  const ids = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').match(/^ {2}'[^']+':/gm) ?? []);
  expect(ids.length).toBeGreaterThan(1000);
  expect(ids.filter((id, at) => ids.indexOf(id) < at)).toEqual([]);
});

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('%s', async (code) => {
  const catalogue = await LANGUAGES[code].load();

  test('has every message that an owner may read, and no others', () => {
    const isWanted = (id: string) => id in ENGLISH && !(id in staff);
    expect({
      missing: Object.keys(ENGLISH).filter((id) => isWanted(id) && !catalogue[id]),
      spare: Object.keys(catalogue).filter((id) => !isWanted(id)),
    }).toEqual({ missing: [], spare: [] });
  });

  test('lets no word of the narrow owner switch break at its hyphen', () => {
    expect(catalogue['checkout.packages.owner.kind']).not.toMatch(/-\p{L}/u);
  });

  test('keeps each message’s placeholders, cases and figures', () => {
    const faults = Object.entries(catalogue).flatMap(([id, text]) => faultsIn(id, ENGLISH[id] ?? '', text));
    expect(faults).toEqual([]);
  });
});
