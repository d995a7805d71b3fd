import { writeFile } from 'node:fs/promises';
import { MB } from '@mohar/domain/files/sizes';
import { type Locator, type Page, test } from '@playwright/test';
import { bytesOf } from '../support/documents';

async function inMemory(file: File) {
  return { name: file.name, mimeType: file.type, buffer: await bytesOf(file) };
}

async function onDisk(file: File) {
  const path = test.info().outputPath(file.name);
  await writeFile(path, await bytesOf(file));
  return path;
}

/** Taps an upload control, takes "Files" in the sheet that opens, and picks these files. */
export async function chooseFile(page: Page, control: Locator, ...files: File[]) {
  await control.click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^Files/ })
      .click(),
  ]);
  // Playwright takes many seconds to hand a large buffer to the browser.
  const anyLarge = files.some(({ size }) => size > MB);
  await chooser.setFiles(
    await (anyLarge ? Promise.all(files.map(onDisk)) : Promise.all(files.map(inMemory))),
  );
}
