import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '..');
const DESK_FOLDER = /(\(desk\)|components\/desk|\.\/desk)\//;

async function sourcesIn(...folders: string[]) {
  const found = await Promise.all(
    folders.map(async (folder) =>
      (await readdir(join(ROOT, folder), { recursive: true })).map(
        (file) => `${folder}/${file.replaceAll('\\', '/')}`,
      ),
    ),
  );
  const paths = found
    .flat()
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('node_modules'));
  return Promise.all(paths.map(async (path) => ({ path, text: await readFile(join(ROOT, path), 'utf8') })));
}

const app = await sourcesIn(
  'mobile/app',
  'mobile/components',
  'mobile/hooks',
  'mobile/lib',
  'mobile/services',
);

test('the desk uses every admin endpoint', async () => {
  const desk = app.filter(({ path }) => DESK_FOLDER.test(path));
  const contracts = (await sourcesIn('domain')).filter(({ text }) => text.includes("path: '/admin/"));
  const exported = await Promise.all(contracts.map(({ path }) => import(join(ROOT, path))));
  const endpoints = exported
    .flatMap((contract) => Object.entries(contract))
    .flatMap(([api, value]) =>
      Object.entries(value as object)
        .filter(([, endpoint]) => endpoint?.path?.startsWith('/admin/'))
        .map(([name]) => `${api}.${name}`),
    );

  expect(endpoints).toContain('transfersApi.confirm');
  expect(
    endpoints.filter((name) => !desk.some(({ text }) => new RegExp(`(?<!typeof )\\b${name}\\b`).test(text))),
  ).toEqual([]);
});

test('only a web twin leads to the desk, and lazily', () => {
  const waysIn = app
    .filter(({ path }) => !DESK_FOLDER.test(path))
    .flatMap(({ path, text }) =>
      [...text.matchAll(/(from |import\(|require\()'([^']+)'/g)]
        .filter(([, , target]) => DESK_FOLDER.test(target!))
        .map(([, how]) => [path, how]),
    );
  expect(waysIn).toEqual([['mobile/app/(main)/AdminScreen.web.tsx', 'import(']]);
});
