import type { Page } from '@playwright/test';

const PLAYWRIGHTS_OWN = 'Service Worker registration blocked by Playwright';

/** A list that gains each error and warning that the page logs from now on. */
export function consoleFaults(page: Page) {
  const faults: string[] = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && message.text() !== PLAYWRIGHTS_OWN)
      faults.push(`${page.url()}: ${message.text()}`);
  });
  return faults;
}
