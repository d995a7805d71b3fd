import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGLISH } from '@mohar/domain/wording/en/index';
import { IntlMessageFormat } from 'intl-messageformat';
import { expect, test } from 'vitest';
import STORED from './stored-wording.json';

// Databases hold message ids with their values, so each one listed must keep its name and its placeholders.
// `npx vitest run stored-wording -u` lists new messages. Remove a line only if no release ever had it.

const ARGUMENT_TYPES = { 1: 'text', 2: 'number', 3: 'date', 4: 'date', 5: 'text', 6: 'number' };

function* argumentsIn(elements) {
  for (const { type, value, options = {} } of elements) {
    if (ARGUMENT_TYPES[type]) yield `${value}:${ARGUMENT_TYPES[type]}`;
    for (const option of Object.values(options)) yield* argumentsIn(option.value);
  }
}

function placeholdersOf(message: string) {
  const elements = new IntlMessageFormat(message, 'en', {}, { ignoreTag: true }).getAst();
  return [...new Set(argumentsIn(elements))].sort().join(' ');
}

function sourceIn(...folders: string[]) {
  return folders
    .flatMap((folder) =>
      readdirSync(join(import.meta.dirname, '..', folder), { recursive: true, withFileTypes: true }),
    )
    .map(({ parentPath, name }) => join(parentPath, name))
    .filter((path) => /\.(tsx?|sql)$/.test(path) && !/\.test\.|node_modules|wording.\w+[\\/]/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

const current = Object.fromEntries(
  Object.entries(ENGLISH).map(([id, message]) => [id, placeholdersOf(message)]),
);

test('placeholders are found at any depth, with their types', () => {
  expect(placeholdersOf('{n, plural, one {{name}} other {# by {day, date}}}')).toBe(
    'day:date n:number name:text',
  );
});

test('no message that may be stored has vanished, or changed its placeholders', () => {
  expect(Object.fromEntries(Object.keys(STORED).map((id) => [id, current[id]]))).toEqual(STORED);
});

test('every message that may be stored is listed', async () => {
  const server = sourceIn('domain', 'server/src', 'server/migrations');
  const everywhere = server + sourceIn('mobile/app', 'mobile/components', 'mobile/hooks', 'mobile/lib');
  const storing = server.replace(/\bsay\(\s*'[^']+'/g, '');
  const isOnlyShown = (id: string) => everywhere.includes(`'${id}'`) && !storing.includes(`'${id}'`);
  const storable = Object.entries(current).filter(([id]) => !isOnlyShown(id));
  const listed = Object.entries({ ...Object.fromEntries(storable), ...STORED }).sort();
  await expect(`${JSON.stringify(Object.fromEntries(listed), null, 2)}\n`).toMatchFileSnapshot(
    'stored-wording.json',
  );
});
