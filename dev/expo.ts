import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** Runs Expo's command line on the development app, which is the real one with the local push gateway. */
export function runExpo(args: string[], env: Record<string, string>, stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
    stdio,
  });
}
