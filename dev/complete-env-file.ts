import { randomBytes } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { DATABASE_URL } from './database';

const HEADING =
  '# Added by npm run dev. Its database holds test logins, so never use that one in production.';

/** Saves what is unset to .env, so that `npm run ops` finds the development database and files too. */
export async function completeEnvFile(): Promise<void> {
  const defaults = {
    DATABASE_URL,
    STORAGE_DIR: '.data/files',
    FILE_KEYS: randomBytes(32).toString('base64'),
  };
  const unset = Object.entries(defaults).filter(([name]) => !process.env[name]);
  if (unset.length === 0) return;
  const lines = ['', HEADING, ...unset.map((setting) => setting.join('=')), ''];
  await appendFile(new URL('../.env', import.meta.url), lines.join('\n'), { mode: 0o600 });
  Object.assign(process.env, Object.fromEntries(unset));
  console.log(`Added ${unset.map(([name]) => name).join(', ')} to .env.`);
}
