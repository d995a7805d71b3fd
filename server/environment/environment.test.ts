import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { productionEnvironment } from '@mohar/test/support/production';
import dotenv from 'dotenv';
import { afterAll, expect, test } from 'vitest';
import { refuseCutValues } from './env-file';
import { loadPayments, loadPush } from './providers';
import { readProductionSettings } from './settings';

const sound = productionEnvironment({
  databaseUrl: 'postgres://localhost/mohar',
  port: 4000,
  smsUrl: 'https://sms.example/send',
  smtpUrl: 'smtps://mail.example',
});

const folder = await mkdtemp(join(tmpdir(), 'mohar-modules-'));
afterAll(() => rm(folder, { recursive: true }));

async function moduleOf(source: string) {
  const path = join(folder, `${crypto.randomUUID()}.mjs`);
  await writeFile(path, source);
  return path;
}

async function faultsOf(read: () => unknown) {
  try {
    await read();
    return {};
  } catch (error) {
    return error.body.fields;
  }
}

test('settings are tidied as people type them', () => {
  const typed = {
    SELLER_ADDRESS: 'Office #12, MG Road, Bengaluru-560 001',
    SELLER_CHARGES_GST: 'true',
    SELLER_GSTIN: '27aaaaa0000a 1z2',
    PUBLIC_URL: 'https://Mohar.example/',
  };
  expect(readProductionSettings({ ...sound, ...typed })).toMatchObject({
    publicUrl: 'https://mohar.example',
    seller: { gstin: '27AAAAA0000A1Z2', chargesGst: true },
  });
});

test.each([
  [{ SELLER_CHARGES_GST: 'true' }, 'SELLER_GSTIN', /GSTIN/],
  [{ SELLER_GSTIN: '27AAAAA0000A1Z3' }, 'SELLER_GSTIN', /typing mistake/],
  [{ SELLER_GSTIN: '27AAAAA0000A1Z2', SELLER_STATE: 'Kerala' }, 'SELLER_GSTIN', /SELLER_STATE/],
  [{ SELLER_ADDRESS: 'Office' }, 'SELLER_ADDRESS', /PIN code.*quotes/],
  [{ PUBLIC_URL: 'https://firm.example/mohar' }, 'PUBLIC_URL', /no path/],
  [{ BANK_UPI_ID: 'firm@bank' }, 'BANK_ACCOUNT_NUMBER', /other bank details/],
  [{ PUSH_MODULE: 'nowhere.mjs' }, 'PUSH_MODULE', /exists/],
  [{ SMS_URL: '' }, 'SMS_URL', /gateway's address/],
  [{ SMS_BODY: 'to={mobile}&text={text}' }, 'SMS_URL', /\{mobile\}/],
  [{ SMS_BODY: 'text={text}' }, 'SMS_URL', /\{to\}/],
  [{ SMS_BODY: 'to={to}' }, 'SMS_URL', /\{text\}/],
  [{ SMS_BODY: '{"to":"{to}","text":"{text}",}' }, 'SMS_URL', /JSON/],
  [{ SMS_URL: 'https://me:secret@sms.example' }, 'SMS_URL', /SMS_HEADERS/],
])('%o stops the start, along with every other fault', async (changes, name, message) => {
  expect(await faultsOf(() => readProductionSettings({ ...sound, SECRET: '', ...changes }))).toEqual({
    SECRET: expect.any(String),
    [name]: expect.stringMatching(message),
  });
});

const cutIn = async (envFile, given = {}) =>
  Object.keys(await faultsOf(() => refuseCutValues(envFile, { ...dotenv.parse(envFile), ...given })));

test.each([
  'SELLER_ADDRESS=Office #12, MG Road, Bengaluru 560001',
  'SELLER_ADDRESS=#12, MG Road, Bengaluru 560001',
  'SELLER_NAME = C# Legal',
  'DATABASE_URL=postgres://mohar:pass#word@db/mohar',
  'SMS_BODY={"text":"{#var#}"}',
  'TURN_SECRET=ends-so#',
])('`%s` in .env is refused, as it would be cut short', async (line) => {
  const [name] = line.match(/\w+/);
  expect(await cutIn(`PORT=4000\r\n${line}\r\n`)).toEqual([name]);
  expect(await cutIn(line, { [name]: 'set in the environment' })).toEqual([]);
});

test('quoted values and comments in .env pass', async () => {
  expect(
    await cutIn(`A='Office #12' #home\nB = "#1"\nPORT=4000 # usual\n#C=a#b\n# D=a#b\nE=\n#note`),
  ).toEqual([]);
});

test("an operator's module is given the environment", async () => {
  const PUSH_MODULE = await moduleOf('export default async (env) => ({ send: async () => env.ANSWER })');
  const push = await loadPush({ PUSH_MODULE, ANSWER: 'accepted' });
  expect(await push.send({})).toBe('accepted');
});

test.each([
  ['export default { start() {} }', /not a function/],
  ['export default () => ({ start() {}, lookUp() {} })', /lacks readConfirmation, refund/],
  [
    'export default () => ({ start() {}, readConfirmation() {}, lookUp() {}, refund() {} })',
    /lacks lookUpRefund.*upgrade steps/,
  ],
  ['export default () => { throw new Error("Set PAY_KEY") }', /Set PAY_KEY/],
])('the module `%s` stops the start, with the cause', async (source, message) => {
  const PAYMENTS_MODULE = await moduleOf(source);
  expect(await faultsOf(() => loadPayments({ PAYMENTS_MODULE }))).toEqual({
    PAYMENTS_MODULE: expect.stringMatching(message),
  });
});
