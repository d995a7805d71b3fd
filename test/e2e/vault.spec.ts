import { readFile } from 'node:fs/promises';
import { documentsApi } from '@mohar/domain/documents/contract';
import { MB } from '@mohar/domain/files/sizes';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import type { Page } from '@playwright/test';
import { bytesOf, download, sampleMp3, samplePdf, samplePng, upload } from '../support/documents';
import { assignedMatter } from '../support/matters';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { button } from './controls';
import { DESKTOP, expect, test } from './fixtures';

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });
const UPLOADS = /\/api\/documents\?name=/;

test('check 7: a request makes the matter info_needed, and a 2 MB PDF returns it to in_review', async ({
  server,
  openAs,
}) => {
  const matter = await assignedMatter(server);
  const path = `/matters/${matter.id}`;
  const [owner, expert] = await Promise.all([
    openAs(matter.owner, path),
    openAs(matter.expert, path, DESKTOP),
  ]);
  const status = async () => (await matter.read()).status;

  await button(expert, 'Request a document').click();
  await expert.getByRole('textbox', { name: 'Document' }).fill('Partnership deed');
  await inDialog(expert, 'Send request').click();
  const uploadDeed = button(owner, 'Upload Partnership deed');
  await expect(owner.getByText('Info needed').filter({ visible: true }).first()).toBeVisible();
  expect(await status()).toBe('info_needed');

  const deed = samplePdf({ name: 'SCAN.PDF', sizeBytes: 2 * MB });
  await chooseFile(owner, uploadDeed, deed);
  await button(owner, 'Send this document').click();
  await expect(owner.getByText('Sent for: Partnership deed')).toBeVisible();
  await expect(uploadDeed).toBeHidden();
  expect(await status()).toBe('in_review');
  const [received] = (await matter.read()).requests.documents;
  expect((await download(matter.expert, received.id)).equals(await bytesOf(deed))).toBe(true);

  await test.step('sent back, then answered from the vault', async () => {
    await upload(matter.owner, samplePdf({ name: 'Signed deed.pdf' }));
    await button(expert, 'Send back Partnership deed').click();
    await expert.getByRole('textbox', { name: 'Reason' }).fill('The last page is not signed.');
    await inDialog(expert, 'Send back').click();
    await expect(owner.getByRole('group', { name: 'Partnership deed' })).toContainText(
      'The last page is not signed.',
    );
    await uploadDeed.click();
    await button(owner, /^Your vault/).click();
    await button(owner, /^Signed deed.pdf/).click();
    await button(owner, 'Send this document').click();
    await expect(button(expert, /^Signed deed.pdf/)).toBeVisible();
    expect(await status()).toBe('in_review');
  });

  await test.step("the certificate reaches the client's vault", async () => {
    await matter.move('filed', { applicationNo: '5123456' });
    await button(owner, 'Back').click();
    await owner.getByRole('link', { name: 'Vault' }).click();
    await owner.getByText('Certificates', { exact: true }).click();
    await expect(owner.getByText('Nothing in Certificates yet')).toBeVisible();
    await chooseFile(
      expert,
      button(expert, 'Upload certificate'),
      samplePdf({ name: 'Certificate 5123456.pdf' }),
    );
    await button(expert, 'Send to client').click();
    await button(owner, /^Certificate 5123456.pdf/).click();
    await expect(owner.getByText('Meera Iyer')).toBeVisible();
    await expect(button(owner, 'Kaapi Katte')).toBeVisible();
  });
});

test('check 8: a 30 MB file is rejected with "Max 25 MB" and nothing is stored', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  const page = await openAs(asha, '/vault');
  await chooseFile(page, button(page, 'Upload'), samplePdf({ name: 'Catalogue.pdf', sizeBytes: 30 * MB }));
  await expect(page.getByRole('alert')).toContainText('Max 25 MB');
  await inDialog(page, 'Close').click();
  await expect(page.getByText('Your vault is empty')).toBeVisible();
  expect((await asha.call(documentsApi.usage)).usedBytes).toBe(0);
  expect(server.storage.objects.size).toBe(0);
});

test('uploads can be dropped, cancelled and retried, and documents renamed, moved, found, saved and deleted', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/vault', DESKTOP);
  const lease = samplePdf({ name: 'किराया "अनुबंध" 2027.pdf' });

  await page.route(UPLOADS, () => undefined, { times: 1 });
  await Promise.all([
    page.waitForRequest(UPLOADS),
    chooseFile(page, button(page, 'Upload'), samplePdf({ name: 'Wrong.pdf' })),
  ]);
  await expect(page.getByRole('progressbar', { name: 'Uploading Wrong.pdf' })).toBeVisible();
  await button(page, 'Cancel Wrong.pdf').click();

  await page.route(UPLOADS, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await chooseFile(page, button(page, 'Upload'), lease);
  await button(page, `Retry ${lease.name}`).click();
  await button(page, `Options for ${lease.name}`).click();
  await inDialog(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('दुकान lease');
  await inDialog(page, 'Save').click();
  await expect(button(page, /^दुकान lease.pdf/)).toBeVisible();

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'Label.png', { type: 'image/png' }));
      return dragged;
    },
    [...(await bytesOf(samplePng()))],
  );
  await page.getByText('of 2 GB').dispatchEvent('drop', { dataTransfer });
  await expect(button(page, /^Label.png/)).toBeVisible();

  await page.route(UPLOADS, (route) => route.abort());
  await chooseFile(page, button(page, 'Upload'), lease);
  await expect(page.getByText('Already in your vault')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  expect(server.storage.objects.size).toBe(2);
  await chooseFile(page, button(page, 'Upload'), lease);

  await page.getByRole('textbox', { name: 'Search your vault' }).fill('दुकान');
  await expect(button(page, /^Label.png/)).toBeHidden();
  await button(page, /^दुकान lease.pdf Open your copy/).click();
  await button(page, 'Move to another folder').click();
  await page.getByRole('radio', { name: 'Agreements' }).click();
  await inDialog(page, 'Move').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Agreements').filter({ visible: true })).toBeVisible();
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(await readFile(await saved.path())).toEqual(await bytesOf(lease));

  await button(page, 'Delete').click();
  await inDialog(page, 'Delete').click();
  await expect(page.getByText('No documents found')).toBeVisible();
  await expect(page.getByText('Already in your vault')).toBeHidden();
  await server.sweep();
  expect(server.storage.objects.size).toBe(1);
});

test('an image and a recording renew a lapsed link unasked', async ({ server, openAs }) => {
  const asha = await server.applicant();
  const [logo, song] = [await upload(asha, samplePng()), await upload(asha, sampleMp3())];
  const page = await openAs(asha, '/vault');

  async function openTooLate(name: string) {
    await page.route(
      /\/content\?/,
      (route) => {
        server.clock.advance(15 * MINUTE_MS);
        return route.continue();
      },
      { times: 1 },
    );
    await Promise.all([
      page.waitForResponse((response) => response.status() === 403),
      button(page, new RegExp(`^${name}`)).click(),
    ]);
  }

  await openTooLate(logo.name);
  await expect(page.getByAltText(logo.name)).toHaveJSProperty('naturalWidth', 240);
  await expectAccessible(page);
  await page.goBack();

  await Promise.all([page.waitForResponse((response) => response.status() === 206), openTooLate(song.name)]);
  await button(page, 'Play').click();
  await expect(page.getByRole('progressbar', { name: 'Played' })).not.toHaveAttribute('aria-valuenow', '0');
  await button(page, 'Pause').click();
  await expect(button(page, 'Play')).toBeVisible();
});
