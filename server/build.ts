import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compile } from './compile';
import { finishWebBuild } from './finish-web-build';
import { precompress } from './precompress';

const dist = join(import.meta.dirname, 'dist');
const web = join(dist, 'web');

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

await finishWebBuild(web);
await precompress(web);
