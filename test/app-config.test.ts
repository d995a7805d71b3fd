import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { routesFor } from '../mobile/lib/navigation/routes';

const require = createRequire(import.meta.url);
const declared = require('../mobile/app.config.js');
let native;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('../mobile', import.meta.url),
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://mohar.example' },
    },
  );
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  native = { ...ios, ...android.manifest };
});

function permissionsOfLibrary(name: string) {
  const manifest = new URL(`../node_modules/${name}/android/src/main/AndroidManifest.xml`, import.meta.url);
  return (existsSync(manifest) && readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g)) || [];
}

test('Android gets only the permissions that the config gives a reason for', () => {
  const asked = new Set([
    ...native.manifest['uses-permission'].map(({ $ }) => $['android:name']),
    ...Object.keys(require('../mobile/package.json').dependencies).flatMap(permissionsOfLibrary),
  ]);
  for (const blocked of declared.android.blockedPermissions) expect(asked.delete(blocked)).toBe(true);
  expect(asked).toEqual(new Set(declared.android.permissions));
  expect(native.manifest.application[0].service).toMatchObject([
    { $: { 'android:foregroundServiceType': 'microphone' } },
  ]);
});

test("an iPhone's questions each give Mohar's own reason", () => {
  const reasons = Object.entries(native.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([, reason]) => reason)).toEqual(Array(5).fill(expect.stringMatching(/^Mohar /)));
});

test('a web link to any screen opens the app, and one to the API does not', () => {
  const { data } = native.manifest.application[0].activity[0]['intent-filter'].at(-1);
  const opensApp = (path: string) => data.some(({ $ }) => path.startsWith($['android:pathPrefix']));
  const paths = [...routesFor('applicant'), ...routesFor('expert')].map(({ path }) => path);
  expect(new Set([...paths, '/api/files'].filter((path) => !opensApp(path)))).toEqual(
    new Set(['/', '*', '/api/files']),
  );
  expect(native.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:mohar.example']);
});

test('an iPhone has each reason for a permission in Hindi too, and the web’s copy of the config has none', () => {
  expect(JSON.stringify(declared)).not.toMatch(/\p{Script=Devanagari}/u);
  const reasons = Object.keys(native.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(require(`../mobile/${declared.locales.hi}`).ios).toEqual(
    Object.fromEntries(reasons.map((key) => [key, expect.stringContaining('मोहर')])),
  );
});
