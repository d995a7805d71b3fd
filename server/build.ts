import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, sep } from 'node:path';
import { compile } from './compile';
import { precompress } from './precompress';

const dist = join(import.meta.dirname, 'dist');
const web = join(dist, 'web');

/** The fonts that `loadEntryFonts` waits for. Named in the page, they arrive beside the script and not after it. */
const ENTRY_FONT = /Poppins_(400Regular|600SemiBold)\.\w+\.ttf$/;

async function preloadEntryFonts(): Promise<void> {
  const page = join(web, 'index.html');
  const links = (await readdir(web, { recursive: true }))
    .filter((file) => ENTRY_FONT.test(file))
    .map((file) => `<link rel="preload" as="font" href="/${file.replaceAll(sep, '/')}" crossorigin>`);
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

await rm(dist, { recursive: true, force: true });
await compile('main.ts', dist);

execFileSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    web,
  ],
  {
    cwd: join(import.meta.dirname, '../mobile'),
    // With no API address the app calls the origin that served it.
    env: { ...process.env, EXPO_PUBLIC_API_URL: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

await preloadEntryFonts();
await precompress(web);
