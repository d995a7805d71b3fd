import { addBusyPracticeOnce, addDemoDataOnce } from '@mohar/dev/demo/index';
import { DEMO_PASSWORD, DEMO_PEOPLE, type DemoLogin } from '@mohar/dev/demo/logins';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { Person } from './client';
import type { TestServer } from './server';

/** What `npm run dev` adds, by default with a tenth of the busy expert's matters. Gives everyone, signed in. */
export async function seedDemo(server: TestServer, { oneIn = 10 } = {}) {
  await addDemoDataOnce(server);
  await addBusyPracticeOnce(server, { oneIn });
  await server.settle();
  const signedIn = Object.entries(DEMO_PEOPLE).map(async ([login, { email }]) => {
    const body = { email, password: DEMO_PASSWORD };
    const { token, user } = await server.stranger.call(accountsApi.signInWithPassword, { body });
    return [login, new Person(server.url, token, user)];
  });
  return Object.fromEntries(await Promise.all(signedIn)) as Record<DemoLogin, Person>;
}
