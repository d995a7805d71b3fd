import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

/** Runs Node, keeping all that it prints. */
export function runNode(args: string[], env: NodeJS.ProcessEnv, cwd = ROOT) {
  const child = spawn(process.execPath, args, { cwd, env });
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code as number | null) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

export async function runScript(args: string[], env: NodeJS.ProcessEnv = {}) {
  const run = runNode(['--import', 'tsx', ...args], { ...process.env, ...env });
  if ((await run.exitCode) !== 0) throw new Error(`${args.join(' ')} failed:\n${run.output}`);
  return run.output;
}

/** Builds, and copies the result to a folder that has no source, dev/ or test/. */
export async function buildRelease() {
  await runScript(['server/build.ts']);
  const folder = await mkdtemp(join(tmpdir(), 'mohar-release-'));
  for (const part of ['server/dist', 'server/migrations', 'server/package.json']) {
    await cp(join(ROOT, part), join(folder, part), { recursive: true });
  }
  for (const part of ['node_modules', 'server/node_modules'])
    await symlink(join(ROOT, part), join(folder, part), 'junction');
  return folder;
}

export function productionEnvironment(given: {
  databaseUrl: string;
  port: number;
  smsUrl: string;
  smtpUrl: string;
}) {
  return {
    DATABASE_URL: given.databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${given.port}`,
    PORT: String(given.port),
    TRUSTED_PROXIES: '0',
    SECRET: randomBytes(32).toString('base64'),
    FILE_KEYS: randomBytes(32).toString('base64'),
    STORAGE_DIR: 'files',
    SELLER_NAME: 'Example IP Services',
    SELLER_ADDRESS: '1 Sample Street, Mumbai, Maharashtra 400001',
    SELLER_STATE: 'Maharashtra',
    SELLER_CHARGES_GST: 'false',
    GRIEVANCE_NAME: 'Grievance Officer',
    GRIEVANCE_EMAIL: 'grievance@example.com',
    SMTP_URL: given.smtpUrl,
    MAIL_FROM: 'Mohar <no-reply@example.com>',
    SMS_URL: given.smsUrl,
    SMS_BODY: '{"to":"{to}","template":"{templateId}","value":"{value1}"}',
    SMS_TEMPLATE_CODE: '101',
    SMS_TEMPLATE_REMINDER: '102',
    SMS_TEMPLATE_CALL: '103',
    SMS_TEMPLATE_PORTFOLIO: '110',
    SMS_TEMPLATE_MOVED: '104',
    SMS_TEMPLATE_DEADLINES: '105',
    SMS_TEMPLATE_MISSED: '106',
    SMS_TEMPLATE_REQUEST: '111',
    SMS_TEMPLATE_OBJECTION: '112',
    SMS_TEMPLATE_ATTENTION: '107',
  };
}
