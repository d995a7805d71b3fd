import { accountsApi } from '@mohar/domain/accounts/contract';
import { chatApi } from '@mohar/domain/chat/contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import { APP_TOO_OLD } from '@mohar/domain/contract/release';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import { appAge } from '@/lib/api/appAge';
import { call, http } from '@/lib/api/client';
import { OfflineError } from '@/lib/api/errors';
import { currentSession } from '@/lib/api/session';
import { outbox } from '@/lib/chat/outbox';
import { draftStore } from '@/lib/drafts/drafts';
import { changedSinceOrder, purchaseOf } from '@/lib/drafts/purchaseOf';
import { sha256Of } from '@/lib/files/uploadFile';
import { resetToPath } from '@/lib/navigation/navigate';
import { fileStore } from '@/lib/offline/files';
import { migrate } from '@/lib/offline/migrations';
import { recordStore } from '@/lib/offline/records';
import { ordersService } from '@/services/ordersApi';
import { startDemoServer } from '@mohar/test/screens/demoServer';
import { fakeAdapter } from '@mohar/test/screens/fakeServer';
import { fakeServer, renderApp } from '@mohar/test/screens/index';
import { loadDatabaseFile } from '@mohar/test/screens/sqlite';

jest.mock('expo-audio', () => ({}));

let server;
let session;
const draftTitled = async (title) => (await draftStore.list()).find((draft) => draft.title === title);
const unsentWork = () => Promise.all([draftStore.list(), outbox.list(), recordStore('composer').list()]);

beforeAll(async () => {
  server = await startDemoServer('./serveUpgraded.ts');
  session = server.people.owner;
});
afterAll(() => server.stop());

beforeEach(async () => {
  http.defaults.adapter = fakeAdapter;
  appAge.set('current');
  loadDatabaseFile('../upgrade/0.1.0/device.sqlite');
  await migrate(await openDatabaseAsync('mohar.db'));
  currentSession.set(session);
});

test("offline, a phone updated from 0.1.0 shows its half-filled draft, and drops that release's cache", async () => {
  const cache = async () => String(await recordStore('cache').get('queries'));
  expect(await cache()).toContain('Monsoon Mug');
  const { id, files } = await draftTitled('मसाला Mornings');
  fakeServer.setReachable(false);
  await renderApp({ session, path: `/intake/${id}` });

  expect(await screen.findByLabelText('Mark text')).toHaveDisplayValue('मसाला Mornings');
  expect(screen.getByLabelText('Goods or services').props.value).toBe('Masala tea and ');
  expect(screen.getByText('लोगो.png')).toBeOnTheScreen();
  expect(await sha256Of(await fileStore.get(files[0].keptId))).toBe(files[0].sha256);
  expect(await cache()).not.toContain('Monsoon Mug');
});

test('it sends its outbox to the upgraded server, in order, and can buy each finished draft', async () => {
  const { threadId, pendingOrderId } = server.records;
  http.defaults.adapter = server.adapter;
  await renderApp({ session, path: `/chat/${threadId}` });
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought'));

  const ordered = await draftTitled('Pepper Post');
  expect(changedSinceOrder(ordered)).toBe(false);
  expect(await ordersService.place({ body: purchaseOf(ordered) })).toMatchObject({ id: pendingOrderId });
  const [, patent, ...others] = (await draftStore.list()).slice(0, -1);
  // Its owner has paid for an invention of the same title.
  const retitled = { ...patent, intake: { ...patent.intake, title: 'Folding solar collector' } };
  const orders = await Promise.all(
    [retitled, ...others].map((draft) => ordersService.place({ body: purchaseOf(draft) })),
  );
  expect(orders.map(({ amountInr }) => amountInr)).toEqual([999_900, 129_900, 129_900, 799_900]);

  await waitFor(async () => expect(await outbox.list()).toEqual([]), { timeout: 40_000 });
  const { items } = await call(chatApi.history, { params: { threadId }, query: { limit: 3 } });
  expect(items).toMatchObject([
    { body: 'Here is the invoice', attachment: { name: 'Sample.pdf' } },
    { body: 'लेबल कल भेजूँगी' },
    { body: 'Please send the label today' },
  ]);
  await act(async () => resetToPath(`/checkout/${ordered.id}`));
  expect(await screen.findByRole('button', { name: 'Pay ₹5,999.00' })).toBeOnTheScreen();
});

test('a phone that is too old is asked to update, and keeps its session and unsent work', async () => {
  const before = await unsentWork();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ session });
  fakeServer.on(accountsApi.me, () =>
    Promise.reject(new Refusal(426, { code: APP_TOO_OLD, message: 'Update' })),
  );
  await act(() => expect(call(accountsApi.me)).rejects.toBeInstanceOf(OfflineError));

  expect(await screen.findByText('Time to update Mohar')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /^Open/ }));
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apple.com' : 'play.google.com'),
  );
  expect(currentSession.get().token).toBe(session.token);
  expect(await unsentWork()).toEqual(before);
});
