import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Person } from '../support/client';
import { WEB_ROOT } from '../support/export-web';
import { startTestServer, type TestServer } from '../support/server';

type OpenAs = (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** What the web app keeps after signing in. */
export function signedInState({ url, token, user }: Person) {
  return {
    cookies: [],
    origins: [
      { origin: url, localStorage: [{ name: 'mohar.session', value: JSON.stringify({ token, user }) }] },
    ],
  };
}

/** Cheaper than `storageState`, for which Playwright opens a page of its own. */
function signInOnFirstLoad(context: BrowserContext, person: Person) {
  return context.addInitScript(`{
    const [state] = ${JSON.stringify(signedInState(person).origins)};
    if (window === top && origin === state.origin && !localStorage.getItem('test.signedIn')) {
      localStorage.setItem('test.signedIn', 'once');
      for (const { name, value } of state.localStorage) localStorage.setItem(name, value);
    }
  }`);
}

export const test = base.extend<{ server: TestServer; openAs: OpenAs }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startTestServer({ settings: { webRoot: WEB_ROOT } });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** The app in a browser of this person's own, already signed in. An uncaught error fails the test. */
  openAs: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: person.url, ...options });
      await signInOnFirstLoad(context, person);
      const page = await context.newPage();
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
