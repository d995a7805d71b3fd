import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createThrowAwayDatabase } from '@mohar/dev/database';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '@mohar/dev/demo/logins';
import { INBOX_PATH } from '@mohar/dev/stand-ins/inbox';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { expect, test } from '@playwright/test';
import { Client } from '../support/client';
import { startSmsGateway, startSmtpServer } from '../support/gateways';
import { buildRelease, productionEnvironment, runNode, runScript } from '../support/production';
import { freePort } from '../support/server';
import { field, press } from './controls';
import { giveProfile } from './steps';

const cleanUps = [];
test.afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

test('the production build runs on an empty database, with no demo login or dev page', async ({ page }) => {
  test.setTimeout(600_000);
  const [release, database, gateway, smtp] = await Promise.all([
    buildRelease(),
    createThrowAwayDatabase(),
    startSmsGateway(),
    startSmtpServer(),
  ]);
  cleanUps.push(() => rm(release, { recursive: true }), database.drop, gateway.close, smtp.close);
  const lastCode = () => JSON.parse(gateway.requests.at(-1).body).value;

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

  const environment = productionEnvironment({
    databaseUrl: database.url,
    port: await freePort(),
    smsUrl: gateway.url,
    smtpUrl: smtp.url,
  });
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
  await runScript(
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
