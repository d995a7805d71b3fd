import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const require = createRequire(import.meta.url);
const inRepo = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const project = await mkdtemp(join(tmpdir(), 'mohar-prebuild-'));
const written = (path: string) => readFile(join(project, path), 'utf8');

beforeAll(async () => {
  await symlink(inRepo('node_modules'), join(project, 'node_modules'));
  await symlink(inRepo('mobile/assets'), join(project, 'assets'));
  await copyFile(inRepo('mobile/package.json'), join(project, 'package.json'));
  await writeFile(
    join(project, 'app.config.js'),
    `module.exports = require(${JSON.stringify(inRepo('mobile/app.config.js'))});`,
  );
  const template = inRepo('node_modules/expo/template.tgz');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    { cwd: project, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}, 240_000);
afterAll(() => rm(project, { recursive: true }));

test('a later build has a higher number, on both phones', async () => {
  const android = Number(/versionCode (\d+)/.exec(await written('android/app/build.gradle'))?.[1]);
  expect(android).toBeGreaterThan(1);
  expect(await written('ios/Mohar/Info.plist')).toMatch(
    new RegExp(`CFBundleVersion</key>\\s*<string>${android}<`),
  );

  vi.setSystemTime(Date.now() + 60_000);
  const next = require('../mobile/describeApp.js')('.');
  vi.useRealTimers();
  expect(next.android.versionCode).toBeGreaterThan(android);
  expect(Number(next.ios.buildNumber)).toBeGreaterThan(android);
});

test('the iPhone app starts in a scene, and still keeps its documents out of backups', async () => {
  expect(await written('ios/Mohar/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
  );
  const delegate = await written('ios/Mohar/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
  expect(delegate).toContain('isExcludedFromBackup = true');
});
