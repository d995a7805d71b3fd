import { expect, type Page } from '@playwright/test';

/** Runs in the page: those of these texts that have reached the files of the device's database. */
async function storedTexts(texts: string[]) {
  async function read(entry): Promise<string> {
    if (entry.kind === 'file')
      return entry
        .getFile()
        .then((file) => file.text())
        .catch(() => '');
    return (await Array.fromAsync(entry.values(), read)).join('');
  }
  const stored = await read(await navigator.storage.getDirectory());
  return texts.filter((text) => stored.includes(text));
}

export function savedOnDevice(page: Page, texts: string[]) {
  return expect.poll(() => page.evaluate(storedTexts, texts)).toEqual(texts);
}
