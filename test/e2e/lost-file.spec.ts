import { samplePdf, upload } from '../support/documents';
import { chooseFile } from './choose-file';
import { button } from './controls';
import { expect, test } from './fixtures';

test('a lost file says so, and choosing it again in the vault repairs it', async ({ server, openAs }) => {
  const owner = await server.applicant();
  const deed = samplePdf({ name: 'Deed.pdf' });
  const { id } = await upload(owner, deed);
  server.storage.objects.clear();

  const page = await openAs(owner, `/documents/${id}`);
  await expect(page.getByText(/missing or damaged. Upload the same file again/)).toBeVisible();

  await page.goto('/vault');
  await chooseFile(page, button(page, 'Upload'), deed);
  await expect(page.getByText('Saved in Other')).toBeVisible();
  expect(server.storage.objects.size).toBe(1);
});
