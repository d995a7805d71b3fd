import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createThrowAwayDatabase } from '@mohar/dev/database';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '@mohar/dev/demo/logins';
import { INBOX_PATH } from '@mohar/dev/stand-ins/inbox';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { expect, type Page, test } from '@playwright/test';
import { Client } from '../support/client';
import { startSmsGateway, startSmtpServer } from '../support/gateways';
import { buildRelease, productionEnvironment, runNode, runScript } from '../support/production';
import { freePort } from '../support/server';
import { button, field, press } from './controls';
import { act, fillPerson, openSection, row, submit, tile } from './desk-steps';
import { chip, fillTrademarkIntake, reviewAndPay } from './fill-intake';
import { DESKTOP } from './fixtures';
import { giveProfile } from './steps';

const cleanUps = [];
test.afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

// In one worker, so that the tests share a build.
test.describe.configure({ mode: 'default', timeout: 600_000 });

let release: string;
test.beforeAll(async () => {
  test.setTimeout(600_000);
  release = await buildRelease();
  cleanUps.push(() => rm(release, { recursive: true }));
});

async function startRelease(settings = {}) {
  const [database, gateway, smtp] = await Promise.all([
    createThrowAwayDatabase(),
    startSmsGateway(),
    startSmtpServer(),
  ]);
  cleanUps.push(database.drop, gateway.close, smtp.close);
  const environment = {
    ...settings,
    ...productionEnvironment({
      databaseUrl: database.url,
      port: await freePort(),
      smsUrl: gateway.url,
      smtpUrl: smtp.url,
    }),
  };
  const url = environment.PUBLIC_URL;
  const server = runNode(['server/dist/main.js'], environment, release);
  cleanUps.push(() => server.child.kill('SIGKILL'));
  await expect
    .poll(() =>
      fetch(`${url}/ready`).then(
        ({ status }) => status,
        () => server.output,
      ),
    )
    .toBe(200);

  const lastCode = () =>
    gateway.requests
      .map(({ body }) => JSON.parse(body))
      .findLast(({ template }) => template === environment.SMS_TEMPLATE_CODE).value;
  const createAdmin = (phone: string) =>
    runScript(
      [
        'server/ops.ts',
        'create-admin',
        '--name',
        'First Admin',
        '--phone',
        phone,
        '--email',
        'ops@example.com',
      ],
      environment,
    );
  return { url, server, gateway, smtp, lastCode, createAdmin };
}

test('the production build runs on an empty database, with no demo login or dev page', async ({ page }) => {
  const scripts = (await readdir(join(release, 'server/dist'), { recursive: true })).filter((file) =>
    file.endsWith('.js'),
  );
  expect(scripts).toContain('main.js');
  for (const script of scripts) {
    const source = await readFile(join(release, 'server/dist', script), 'utf8');
    expect(
      [DEMO_PASSWORD, INBOX_PATH].filter((text) => source.includes(text)),
      script,
    ).toEqual([]);
  }

  const unset = runNode(['server/dist/main.js'], {}, release);
  expect(await unset.exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'SECRET', 'FILE_KEYS', 'SMS_URL', 'SMTP_URL', 'STORAGE_DIR'])
    expect(unset.output).toContain(`  ${name}: `);

  const { url, server, lastCode, createAdmin } = await startRelease();
  const stranger = new Client(url);
  for (const { email } of Object.values(DEMO_PEOPLE)) {
    expect(
      (await stranger.refusal(accountsApi.signInWithPassword, { body: { email, password: DEMO_PASSWORD } }))
        .status,
    ).toBe(400);
  }
  for (const path of [INBOX_PATH, '/dev/payments']) expect((await fetch(url + path)).status).toBe(404);

  await page.goto(url);
  await field(page, 'Mobile number').fill('98765 43210');
  await press(page, 'Send code');
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(lastCode());
  await giveProfile(page);
  await expect(page.getByText('Start your first filing')).toBeVisible();
  await expect(page.getByText('Reminders will also arrive by SMS')).toBeVisible();

  const phone = '9123456789';
  await createAdmin(phone);
  await stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  const { session } = await stranger.call(accountsApi.verifyPhoneCode, { body: { phone, code: lastCode() } });
  const { items } = await new Client(url, session.token).call(operationsApi.findUsers);
  expect(items.map(({ role, name }) => `${role} ${name}`).sort()).toEqual([
    'admin First Admin',
    'applicant Asha Rao',
  ]);

  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  expect(server.output).toContain('/api/auth/phone/verify');
  for (const secret of [session.token, phone, '9876543210', 'Asha'])
    expect(server.output).not.toContain(secret);
});

test('journey 20: with no payments module, a firm adds an expert, takes a transfer less TDS, assigns the matter and refunds part', async ({
  page: phone,
  browser,
}) => {
  const { url, gateway, smtp, lastCode, createAdmin } = await startRelease({
    BANK_ACCOUNT_NAME: 'Example IP Services',
    BANK_ACCOUNT_NUMBER: '50200012345678',
    BANK_IFSC: 'HDFC0001234',
  });
  async function signIn(page: Page, path: string, number: string) {
    await page.goto(url + path);
    await field(page, 'Mobile number').fill(number);
    await press(page, 'Send code');
    await field(page, '6-digit code').waitFor();
    await field(page, '6-digit code').fill(lastCode());
  }

  await createAdmin('9123456789');
  const desk = await browser.newPage(DESKTOP);
  await signIn(desk, '/desk/set-up', '91234 56789');
  await press(desk, 'Send a test SMS');
  await press(desk, 'Send a test e-mail');
  await expect(desk.getByText('Your provider accepted a test')).toHaveCount(2);
  expect(JSON.parse(gateway.requests.at(-1).body)).toMatchObject({ to: '+919123456789', value: 'ThisTest' });
  expect(smtp.received).toMatchObject([{ to: ['ops@example.com'] }]);

  await press(desk, 'Add an expert');
  await fillPerson(desk, 'Meera Iyer', '9811122233');
  await chip(desk, 'Credential', 'Advocate').click();
  await desk.getByRole('checkbox', { name: 'Trademark', exact: true }).click();
  await submit(desk, 'Add', { 'Enrolment or agent number': 'D/1234/2015' });

  const scripts = new Set<string>();
  phone.on('request', (request) => scripts.add(/(\w+)-\w{32}\.js$/.exec(request.url())?.[1] ?? 'index'));
  await signIn(phone, '/', '98765 43210');
  await giveProfile(phone);
  await expect(phone.getByText('Start your first filing')).toBeVisible();
  await phone.goto(`${url}/packages/trademark`);
  await phone.getByRole('radio').filter({ hasText: '₹5,799.00' }).click();
  await fillTrademarkIntake(phone);
  await reviewAndPay(phone);
  await phone.getByRole('button', { name: 'by bank transfer' }).click();
  await button(phone.getByRole('dialog'), 'Enter the UTR').click();
  await phone.getByRole('textbox', { name: 'UTR' }).fill('hdfc n520 2701 0812');
  await phone.getByRole('textbox', { name: 'Tax deducted' }).fill('129.90');
  await press(phone, 'Send for checking');
  await expect(phone.getByText('We will tell you once HDFCN52027010812')).toBeVisible();

  await openSection(desk, 'Today');
  await expect(tile(desk, 'Transfers to confirm')).toContainText('₹5,799.00');
  await tile(desk, 'Transfers to confirm').click();
  await expect(row(desk, 'Asha Rao')).toContainText('₹5,669.10after ₹129.90 TDS');
  await act(desk, 'Asha Rao', 'Confirm');
  await submit(desk, 'Confirm', { 'Amount received': '5,669.10' });
  await expect(phone).toHaveURL(/\/matters\/[\w-]+$/);

  await openSection(desk, 'Today');
  await tile(desk, 'Unassigned matters').click();
  await act(desk, 'Asha Rao', 'Assign');
  await desk.getByRole('radio', { name: 'Meera Iyer' }).click();
  await submit(desk, 'Assign');
  await expect(phone.getByRole('main')).toContainText('Meera Iyer');

  await openSection(desk, 'Orders');
  await act(desk, 'Asha Rao', 'Refund part');
  await submit(desk, 'Refund', { Amount: '500', Reason: 'As agreed' });
  await openSection(desk, 'Refunds');
  await act(desk, '₹500.00', 'Mark paid');
  await submit(desk, 'Record', { 'Bank’s reference': 'HDFCN52027010999' });
  await openSection(desk, 'Invoices');
  await expect(row(desk, 'Asha Rao')).toContainText([
    /Credit note.*-₹500.00/,
    /Invoice.*₹5,799.00₹129.90\sTDS/,
  ]);
  await phone.goto(`${url}/spending`);
  await expect(phone.getByRole('group', { name: 'Total for the year' })).toContainText('₹5,299.00');

  // A `__common` script means that the desk imports something that it should borrow through deskKit.ts.
  expect([...scripts].filter((name) => name !== 'worker').sort()).toEqual(['deferred', 'index']);
  await desk.close();
});
