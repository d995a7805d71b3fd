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
  await pickFiles(page, page.getByRole('dialog').getByRole('button', { name: /^Files/ }), ...files);
}

/** Taps what opens the browser's own picker, and picks these files. */
export async function pickFiles(page: Page, opener: Locator, ...files: File[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  // Playwright takes many seconds to hand a large buffer to the browser.
  const anyLarge = files.some(({ size }) => size > MB);
  await chooser.setFiles(
    await (anyLarge ? Promise.all(files.map(onDisk)) : Promise.all(files.map(inMemory))),
  );
}
