import { documentsApi } from '@mohar/domain/documents/contract';
import { MB } from '@mohar/domain/files/sizes';
import { dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { chromium, type Page } from '@playwright/test';
import type { Person } from '../support/client';
import { sampleMp3, samplePdf, samplePng } from '../support/documents';
import { filedMatter } from '../support/matters';
import type { TestServer } from '../support/server';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { button, field } from './controls';
import { chip, fillFields, fillOwner, fillTrademarkIntake, reviewAndPay, select } from './fill-intake';
import { DESKTOP, expect, signedInState, test } from './fixtures';
import { offlineCopyMade } from './offline-copy';
import { payAtCheckout, payButton } from './pay';

const choosePackage = (page: Page, price: string) =>
  page.getByRole('radio').filter({ hasText: price }).click();

async function namesInVault(owner: Person, folder: string) {
  const { items } = await owner.call(documentsApi.list, { query: { folder } });
  return items.map(({ name }) => name).sort();
}

/** Pays, and gives the new matter to a new expert. */
async function payAndAssign(server: TestServer, page: Page) {
  await payAtCheckout(page);
  await page.waitForURL(/\/matters\/[\w-]+$/);
  const path = new URL(page.url()).pathname;
  const [expert, admin] = [await server.expert(), await server.admin()];
  await admin.call(mattersApi.assign, {
    params: { matterId: path.split('/')[2] },
    body: { expertId: expert.id },
  });
  return { expert, path };
}

async function moveOn(desk: Page, action: string, record: Record<string, string>) {
  await button(desk, action).click();
  await fillFields(desk, record);
  await button(desk, 'Save and tell the client').click();
}

test('check 2: class 46 shows "Class must be 1–45" and blocks checkout', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await choosePackage(page, '₹5,799.00');
  await fillTrademarkIntake(page, { niceClass: 46 });
  await button(page, 'Review and pay').click();

  await expect(page.getByText('Class must be 1–45')).toBeInViewport();
  await expect(page).toHaveURL(/\/intake\//);
  await expectAccessible(page);
  await page.goto(page.url().replace('intake', 'checkout'));
  await expect(page.getByText('Class must be 1–45')).toBeVisible();
  await expect(payButton(page)).toBeHidden();

  await button(page, 'Edit details').click();
  await field(page, 'Class').fill('43');
  await expect(page.getByRole('radio', { name: /^Class 43 / })).toBeChecked();
  await button(page, 'Change package').click();
  await expect(page.getByRole('radio', { name: '₹5,799.00' })).toBeChecked();
  await choosePackage(page, '₹9,999.00');
  await expect(field(page, 'Mark text')).toHaveValue('Kaapi Katte');
  await button(page, 'Review and pay').click();
  await button(page, 'Keep as typed').click();
  await expect(payButton(page)).toContainText('₹9,999.00');
});

test('no field moves when the classes, the name check or the logo check arrive', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  let answer = () => {};
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/api\/.*(class|check)/, (route) => answering.then(() => route.continue()));
  await choosePackage(page, '₹5,799.00');
  await chooseFile(page, button(page, 'Upload Logo'), samplePng());
  await fillFields(page, {
    'Mark text': 'AMUL',
    'Goods or services': 'milk, a café and an online store',
    Class: '29',
  });
  const waiting = page.getByText(/^(Checking the name|We are comparing your logo)/);
  await expect(waiting).toHaveCount(2);
  const top = async (name: string) => (await field(page, name).boundingBox())!.y;
  const length = async () => (await top('Legal name')) - (await top('Mark text'));
  const before = await length();

  answer();
  await expect(waiting).toHaveCount(0, { timeout: 30_000 });
  await expect(page.getByText('famous brand Amul')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Class 35/ })).toBeAttached();
  expect(await length()).toBe(before);
});

test('check 3: a half-filled draft and its 25 MB file survive going offline and closing the browser', async ({
  server,
  launchOptions,
}, testInfo) => {
  const api = await server.addServer();
  const asha = (await server.applicant()).via(api);
  const openBrowser = async () => {
    const profile = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      baseURL: api.url,
      serviceWorkers: 'allow',
    });
    return profile.newPage();
  };

  const page = await openBrowser();
  await page.context().setStorageState(signedInState(asha));
  await page.goto('/packages/trademark');
  await choosePackage(page, '₹5,799.00');
  await fillFields(page, { 'Mark text': 'चाय Chowk', Class: '30' });

  await offlineCopyMade(page);
  await api.close();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await chooseFile(page, button(page, 'Upload Logo'), samplePng({ name: 'लोगो.png', sizeBytes: 25 * MB }));
  await expect(page.getByText('It uploads when you are online')).toBeVisible();
  await field(page, 'Goods or services').pressSequentially('Masala tea and ');
  await expect(page.getByText('Draft saved on this device')).toBeVisible();
  await page.context().close();

  const reopened = await openBrowser();
  await reopened.goto('/');
  await expect(reopened.getByText(/^Offline/)).toBeVisible();
  await button(reopened, 'Continue चाय Chowk').click();
  await expect(field(reopened, 'Mark text')).toHaveValue('चाय Chowk');
  await expect(field(reopened, 'Class')).toHaveValue('30');
  await expect(field(reopened, 'Goods or services')).toHaveValue('Masala tea and ');
  await expect(reopened.getByText('लोगो.png')).toBeVisible();

  await chip(reopened, 'Use of the mark', 'Proposed to be used').click();
  await fillOwner(reopened);
  await button(reopened, 'Review and pay').click();
  await expect(reopened.getByRole('alert').filter({ hasText: 'Connect to continue' })).toBeVisible();

  await server.addServer({ port: api.port });
  await expect(reopened.getByText('Uploaded · 25 MB')).toBeVisible();
  await reviewAndPay(reopened);
  await expect(payButton(reopened)).toBeEnabled();
  expect(await namesInVault(asha, 'applications')).toEqual(['लोगो.png']);

  const fileStores = () =>
    reopened.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('mohar.files')));
  expect(await fileStores()).toHaveLength(1);
  await reopened.goto('/more');
  await button(reopened, /Sign out/).click();
  await reopened.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(fileStores).toEqual([]);
  await reopened.context().close();
});

test('a copyright goes from intake to certificate', async ({ server, openAs }) => {
  const asha = await server.applicant();
  const page = await openAs(asha, '/packages/copyright');
  await choosePackage(page, '₹1,299.00');
  await field(page, 'Work title').fill('Monsoon Raga');
  await chip(page, 'Category', 'Other').click();
  await chip(page, 'Kind of work', 'Sound recording').click();
  await chip(page, 'Has it been published?', 'Yes').click();
  await chip(page, 'Is the author the applicant?', 'No').click();
  await fillFields(page, {
    'Year first published': '2024',
    Author: 'Ravi Menon',
    "Author's address": '2 Fort Road, Kochi',
  });
  await fillOwner(page);
  await button(page, 'Review and pay').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Add a copy of the work' })).toBeInViewport();

  const uploads = /\/api\/documents\?.*folder=/;
  const json = { code: 'vault_full', message: 'The vault is full' };
  await page.route(uploads, (route) => route.fulfill({ status: 413, json }), { times: 1 });
  await chooseFile(page, button(page, 'Upload Work file'), sampleMp3({ name: 'long.mp3' }));
  await expect(page.getByText(json.message)).toBeVisible();
  await button(page, 'Review and pay').click();
  await expect(page.getByText('long.mp3 was not uploaded.')).toBeVisible();
  await button(page, /^(Remove|Cancel) long.mp3/).click();

  // On a slow connection, Checkout opens by itself once the upload is done.
  const slowUpload = new Promise<() => Promise<void>>((arrive) => {
    void page.route(uploads, (route) => arrive(() => route.continue()), { times: 1 });
  });
  await chooseFile(page, button(page, 'Upload Work file'), sampleMp3({ name: 'raga.mp3' }));
  const finishUpload = await slowUpload;
  await button(page, 'Review and pay').click();
  await expect(page.getByText('Waiting for your upload')).toBeVisible();
  await finishUpload();

  await expect(page.getByText('A sound recording has its own government fee')).toBeVisible();
  await button(page, /^Switch/).click();
  await expect(payButton(page)).toContainText('₹3,299.00');
  const { expert, path } = await payAndAssign(server, page);

  const desk = await openAs(expert, path, DESKTOP);
  await expect(desk.getByText('raga.mp3')).toBeVisible();
  await expect(desk.getByText('Author’s no-objection letter')).toBeVisible();
  await moveOn(desk, 'Mark as filed', { 'Diary number': '12345/2027-CO/L' });
  await button(desk, 'More actions').click();
  await moveOn(desk, 'Mark as registered', {
    'Registration number': 'SR-54321/2027',
    'Registration date': dayInIndia(new Date()),
  });
  await chooseFile(desk, button(desk, 'Upload certificate'), samplePdf({ name: 'Extract.pdf' }));
  await button(desk, 'Send to client').click();

  await expect(page.getByRole('main')).toContainText('SR-54321/2027');
  await expect(page.getByRole('main')).toContainText('Extract.pdf');
  expect(await namesInVault(asha, 'certificates')).toEqual(['Extract.pdf']);
});

test('a patent goes from intake to certificate', async ({ server, openAs }) => {
  const provisional = await filedMatter(server, { type: 'patent', intake: { specification: 'provisional' } });
  const page = await openAs(provisional.owner, '/packages/patent');
  await choosePackage(page, '₹29,999.00');
  await expect(field(page, 'PIN code')).toHaveValue('560038');
  await select(page, 'Provisional application', 'Solar dryer');

  await fillFields(page, { 'Invention title': 'Folding solar dryer', Abstract: 'word '.repeat(151) });
  await expect(page.getByText('151 of 150 words')).toBeVisible();
  await chooseFile(page, button(page, 'Upload Drawing 1'), samplePng({ name: 'drum.png' }));
  await chooseFile(page, button(page, 'Upload Drawing 2'), samplePdf({ name: 'hinge.pdf' }));
  await chip(page, 'Has the invention been disclosed?', 'Yes').click();
  await expect(page.getByText('India has no general grace period')).toBeVisible();
  await button(page, 'Add an inventor').click();
  await fillFields(page, {
    'First disclosed on': '5/3/2025',
    'How it was disclosed': 'Shown to one grower',
    'Inventor 2 name': 'Ravi Menon',
  });
  await button(page, 'Review and pay').click();
  await expect(page.getByText('Abstract must be at most 150 words')).toBeInViewport();
  await field(page, 'Abstract').fill('A drum dries coffee with air from a folding collector.');
  await reviewAndPay(page);
  const { expert, path } = await payAndAssign(server, page);
  expect((await provisional.read()).related).toMatchObject([{ title: 'Folding solar dryer' }]);

  const desk = await openAs(expert, path, DESKTOP);
  await expect(desk.getByText(/^(drum.png|hinge.pdf)$/)).toHaveCount(2);
  await button(desk, 'Record checklist').click();
  await chip(desk, 'It is new', 'Met').click();
  await chip(desk, 'No harmful disclosure', 'Concern').click();
  await field(desk, 'Concern: No harmful disclosure').fill('Did the grower promise secrecy?');
  await button(desk, 'Save checklist').click();
  await expect(page.getByRole('group', { name: 'It is new' })).toContainText('Met');
  await expect(page.getByText('Did the grower promise secrecy?')).toBeVisible();

  await moveOn(desk, 'Mark as filed', { 'Application number': '202741012345' });
  await button(desk, 'More actions').click();
  await moveOn(desk, 'Mark as granted', {
    'Patent number': '412345',
    'Date of grant': dayInIndia(new Date()),
  });
  await chooseFile(desk, button(desk, 'Upload certificate'), samplePdf({ name: 'Letters patent.pdf' }));
  await button(desk, 'Send to client').click();
  await expect(page.getByRole('main')).toContainText('Granted');
  await expect(page.getByRole('main')).toContainText('Letters patent.pdf');
  expect(await namesInVault(provisional.owner, 'certificates')).toEqual(['Letters patent.pdf']);
});
