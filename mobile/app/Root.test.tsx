import { accountsApi } from '@mohar/domain/accounts/contract';
import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { connectionEvents, SOCKET_SIGNED_OUT } from '@mohar/domain/contract/socket';
import { inboxApi } from '@mohar/domain/inbox/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { ChatSync } from '@/components/chat/ChatSync';
import { AlertSync } from '@/components/watch/AlertSync';
import { readSecret } from '@/lib/api/secrets';
import { readStoredSession } from '@/lib/api/sessionStorage';
import { socketReady } from '@/lib/api/socket';
import { shownLanguage } from '@/lib/language/choice';
import { navigationRef } from '@/lib/navigation/navigate';
import { withDatabase } from '@/lib/offline/database';
import { fileStore } from '@/lib/offline/files';
import { recordStore } from '@/lib/offline/records';
import { device, fakeServer, press, renderApp, sessionOf, shows } from '@mohar/test/screens/index';

const drafts = recordStore('drafts');
const draft = { id: 'd1', service: 'trademark', title: 'Kesar' };
const notification = {
  id: 'n1',
  topic: 'matters',
  title: 'Kesar is filed',
  body: 'You may now use ™',
  link: '/more/notifications',
  createdAt: '2027-01-05T04:30:00.000Z',
  readAt: null,
};

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const badGateway = () =>
  Promise.reject(new AxiosError('Bad Gateway', undefined, undefined, null, { status: 502, data: '<html>' }));
const cached = async () => String(await recordStore('cache').list());

describe('signing in', () => {
  beforeEach(() => fakeServer.on(accountsApi.sendPhoneCode, {}));

  async function enterCode(code: string) {
    await type('6-digit code', code);
  }

  test('a new number gives a profile, then lands on the link that opened the app', async () => {
    fakeServer.on(accountsApi.verifyPhoneCode, ({ body }) => {
      if (body.code !== '123456') throw invalidFields({ code: 'That code is not right' });
      return { next: 'profile', ticket: 'proof', session: null, emailHint: null };
    });
    fakeServer.on(accountsApi.createAccount, sessionOf('applicant'));
    fakeServer.on(notificationsApi.list, { items: [notification], next: null });
    await renderApp({ role: null, path: '/notifications' });

    await type('Mobile number', '098765 43210');
    await press('Send code');
    await enterCode('111111');
    await shows('That code is not right');
    await enterCode('123 456');

    await type('Your name', ' Asha  Rao ');
    await press('Create account');
    await shows('Choose your state');
    await press(/^State/);
    await type('Search', 'kera');
    await press('Kerala', 'radio');
    await press(/I accept/, 'checkbox');
    await press('Create account');

    await shows(notification.title);
    expect(fakeServer.requests(accountsApi.sendPhoneCode)[0].body).toEqual({ phone: '+919876543210' });
    expect(fakeServer.requests(accountsApi.createAccount)).toMatchObject([
      { body: { ticket: 'proof', name: 'Asha Rao', state: 'Kerala', acceptsTerms: true } },
    ]);
    expect(await readStoredSession()).toContain('applicant-token');
  });

  test('a long-idle account also gives the e-mailed code', async () => {
    fakeServer.on(accountsApi.verifyPhoneCode, {
      next: 'email_code',
      ticket: 'proof',
      session: null,
      emailHint: 'a•••@example.com',
    });
    fakeServer.on(accountsApi.confirmReturn, sessionOf('applicant'));
    await renderApp({ role: null, path: '/more' });

    await type('Mobile number', '9876543210');
    await press('Send code');
    await enterCode('123456');
    await shows(/e-mailed a code to a•••@example.com/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    await enterCode('654321');

    await shows('Asha Rao');
    expect(fakeServer.requests(accountsApi.confirmReturn)[0].body).toMatchObject({
      ticket: 'proof',
      code: '654321',
    });
  });

  if (Platform.OS === 'android') {
    test('Back undoes one step at a time, and leaves the app only from the first', async () => {
      fakeServer.on(accountsApi.verifyPhoneCode, { next: 'profile', ticket: 'proof', session: null });
      await renderApp({ role: null });
      await type('Mobile number', '9876543210');
      await press('Send code');
      await screen.findByLabelText('6-digit code');
      await device.pressBack();
      expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9876543210');

      await press('Send code');
      await enterCode('123456');
      await press(/^State/);
      await screen.findByLabelText('Search');
      expect(screen.queryByLabelText('Your name')).toBeNull();
      await device.pressBack();
      expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
      expect([await device.pressBack(), await device.pressBack()]).toEqual(['stayed', 'left']);
    });
  }

  test('an admin on a phone is told where the desk is', async () => {
    await renderApp({ role: 'admin' });
    await shows(/in a browser, at .*\/desk/);
  });
});

describe("the device's data", () => {
  test('a cold start with no connection shows the cache as offline, to its own account only', async () => {
    fakeServer.on(notificationsApi.list, { items: [notification], next: null });
    await renderApp({ path: '/notifications' });
    await waitFor(async () => expect(await cached()).toContain(notification.title));
    screen.unmount();

    fakeServer.setReachable(false);
    await renderApp({ path: '/notifications' });
    await shows('Offline');
    await shows(notification.title);
    screen.unmount();

    await renderApp({ path: '/notifications', role: 'expert' });
    await shows('Connect to continue');
    expect(screen.queryByText(notification.title)).toBeNull();
  });

  test("a proxy's 502 for only some requests counts as offline, and sets off no flood of retries", async () => {
    fakeServer.on(notificationsApi.list, badGateway);
    await renderApp({ path: '/notifications' });
    await shows('Connect to continue');

    fakeServer.on(notificationsApi.list, { items: [notification], next: null });
    await shows(notification.title);
    expect(fakeServer.requests(notificationsApi.list).length).toBeLessThan(10);
  });

  test.each([
    [
      'a 401',
      () => {
        fakeServer.on(accountsApi.me, () =>
          Promise.reject(new Refusal(401, { code: 'signed_out', message: 'Sign in' })),
        );
        fakeServer.emit(connectionEvents.stale, { resources: ['me'] });
      },
    ],
    ['a revoked socket', () => fakeServer.closeSockets(SOCKET_SIGNED_OUT)],
  ])('%s returns to Sign in, dropping the cache and keeping drafts', async (_cause, revoke) => {
    fakeServer.on(notificationsApi.list, { items: [notification], next: null });
    await renderApp({ path: '/notifications' });
    await drafts.put('d1', draft);
    await waitFor(async () => expect(socketReady.get() && (await cached())).toContain(notification.title));

    revoke();
    await shows('Sign in again');
    expect(await readStoredSession()).toBeNull();
    screen.unmount();

    fakeServer.reset();
    await renderApp({ path: '/more' });
    expect(await drafts.list()).toEqual([draft]);
    expect(await cached()).not.toContain(notification.title);
  });

  test('keystrokes that outrun the disk are saved once, and never pass a removal', async () => {
    await renderApp({ path: '/more', role: 'expert' });
    const writes = jest.spyOn(await withDatabase(async (database) => database), 'runAsync');
    await Promise.all(['t', 'te', 'tea'].map((text) => drafts.put('a', text)));
    expect(writes.mock.calls.filter(([query]) => query.includes('INTO drafts'))).toHaveLength(1);
    writes.mockRestore();
    expect(await drafts.get('a')).toBe('tea');

    await Promise.all([drafts.put('a', 'teak'), drafts.remove('a'), drafts.put('a', 'coffee')]);
    expect(await drafts.list()).toEqual(['coffee']);
  });

  test('records keep their order, and signing out warns before wiping them', async () => {
    fakeServer.on(accountsApi.signOut, {});
    await renderApp({ path: '/more', role: 'expert' });
    await Promise.all([
      drafts.put('b', 'first'),
      drafts.put('a', 'second'),
      drafts.put('b', 'first, edited'),
    ]);
    await fileStore.put('logo', new Uint8Array([1, 2, 3]));
    expect(await drafts.list()).toEqual(['first, edited', 'second']);
    expect(await fileStore.get('logo')).toEqual(new Uint8Array([1, 2, 3]));

    await recordStore('forms').put('any:copy', { files: [] });

    await press('Sign out');
    await shows(/deletes 3 drafts/);
    fireEvent.press(screen.getByLabelText('Sign out'));
    await shows('Welcome to Mohar');
    expect(fakeServer.requests(accountsApi.signOut)).toHaveLength(1);
    screen.unmount();

    await renderApp({ path: '/more', role: 'expert' });
    expect(await drafts.list()).toEqual([]);
    expect(await fileStore.get('logo')).toBeNull();
  });

  test('an app that was deleted and installed again does not take its old session from the keychain', async () => {
    await renderApp({ path: '/more' });
    new Directory(Paths.document).delete();
    expect(await readStoredSession()).toBeNull();
  });

  test('a sign-out made offline reaches the server after a restart', async () => {
    fakeServer.on(accountsApi.signOut, {});
    fakeServer.setReachable(false);
    await renderApp({ path: '/more' });
    await press('Sign out');
    await shows('Sign out?');
    fireEvent.press(screen.getByLabelText('Sign out'));
    await shows('Welcome to Mohar');
    expect(await readSecret('mohar.revocations')).toContain('applicant-token');
    screen.unmount();

    fakeServer.setReachable(true);
    await renderApp({ role: null });
    await waitFor(async () => expect(await readSecret('mohar.revocations')).toBeNull());
    expect(fakeServer.requests(accountsApi.signOut)).toHaveLength(1);
  });
});

test('a link to another record opens over the one shown, and a link to the same one does not', async () => {
  await renderApp({ path: '/legal/terms' });
  await device.openLink('mohar://legal/terms?from=sms');
  await device.openLink('http://mohar.test/legal/privacy');
  expect(navigationRef.getRootState().routes.map(({ params }) => params?.document)).toEqual([
    undefined,
    'terms',
    'privacy',
  ]);
});

test('the tap that launched the app opens its link, and push allowed in Settings counts on return', async () => {
  const requestToken = jest.fn().mockResolvedValueOnce(null).mockResolvedValue('device-1');
  const onReceive = (handler) => handler({ notificationId: 'n1', link: '/legal/terms', opened: true });
  fakeServer.on(notificationsApi.unregisterDevice, {});
  fakeServer.on(notificationsApi.registerDevice, { pushAvailable: true });
  fakeServer.on(notificationsApi.markRead, {});
  await renderApp({ path: '/more', pushGateway: { requestToken, onReceive, register: jest.fn() } });
  expect(navigationRef.getCurrentRoute().name).toBe('Legal');
  await waitFor(() => expect(fakeServer.requests(notificationsApi.unregisterDevice)).toHaveLength(1));

  for (const state of ['background', 'active', 'background', 'active']) await device.moveApp(state);
  await waitFor(() =>
    expect(requestToken.mock.calls.map(([{ mayAsk }]) => mayAsk)).toEqual([true, false, false]),
  );
  expect(fakeServer.requests(notificationsApi.registerDevice)).toHaveLength(1);
});

test('a push shows as a toast that opens its link and marks it read', async () => {
  const pushGateway = {
    requestToken: async () => 'device-1',
    register: jest.fn(),
    unregister: jest.fn(),
    onReceive: jest.fn(),
  };
  fakeServer.on(notificationsApi.registerDevice, { pushAvailable: true });
  fakeServer.on(notificationsApi.markRead, {});
  fakeServer.on(notificationsApi.preferences, { topics: [{ topic: 'news', push: true, mail: false }] });
  await renderApp({ path: '/more', pushGateway });
  await waitFor(() =>
    expect(fakeServer.requests(notificationsApi.registerDevice)).toMatchObject([
      { body: { token: 'device-1' } },
    ]),
  );

  act(() => pushGateway.onReceive.mock.lastCall[0]({ ...notification, notificationId: 'n1', opened: false }));
  await press(/Kesar is filed/);

  expect(await screen.findByLabelText('News on your phone')).toBeOnTheScreen();
  expect(fakeServer.requests(notificationsApi.markRead)).toMatchObject([
    { params: { notificationId: 'n1' } },
  ]);
});

test('a change of language leaves no moment in which chat and alerts go unheard', async () => {
  const listeners = () => [ChatSync, AlertSync].flatMap((type) => screen.UNSAFE_queryAllByType(type)).length;
  await renderApp({ path: '/more' });
  await waitFor(() => expect(listeners()).toBe(2));
  for (const language of ['hi', 'en']) {
    act(() => shownLanguage.set(language));
    expect(listeners()).toBe(2);
  }
});

test('a paralegal’s menu counts her tasks and the waiting papers, as they change', async () => {
  const page = { items: [], next: null };
  const counts = { mine: 2, given: 0, open: 5, done: 9 };
  fakeServer.on(tasksApi.list, { ...page, counts, today: '2027-01-05' });
  fakeServer.on(inboxApi.list, { ...page, waiting: 3, beingRead: 0 });
  await renderApp({ path: '/more', role: 'paralegal' });
  for (const label of ['Tasks, 2 waiting', 'More, 3 waiting', 'Inbox, 3 waiting'])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();

  await waitFor(() => expect(socketReady.get()).toBe(true));
  fakeServer.on(inboxApi.list, { ...page, waiting: 0, beingRead: 0 });
  fakeServer.emit(connectionEvents.stale, { resources: ['inbox'] });
  await waitFor(() => expect(screen.queryAllByLabelText(/3 waiting/).length).toBe(0));
});
