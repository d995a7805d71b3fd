import { expect, type Page } from '@playwright/test';

/** Waits until the browser holds the app's files. */
export function offlineCopyMade(page: Page) {
  return expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'), { timeout: 60_000 })
    .toBe('activated');
}
