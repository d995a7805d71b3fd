import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { notFound, Refusal } from '@mohar/domain/contract/refusal';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentSession } from '@/lib/api/session';
import { ACK_WAIT_MS } from '@/lib/chat/deliver';
import { keepFlushingOutbox } from '@/lib/chat/flushOutbox';
import { outbox, queueMessage } from '@/lib/chat/outbox';
import { recordStore } from '@/lib/offline/records';
import { device, fakeServer, renderApp, sessionOf } from '@mohar/test/screens/index';
import { listedBy } from '@mohar/test/screens/replies';

const client = sessionOf('applicant').user;
const expert = sessionOf('expert').user;
const threadId = '00000000-0000-4000-8000-0000000000aa';
const path = `/chat/${threadId}`;
const sentAt = '2026-03-04T18:45:00.000Z';
let stored;

function store({ body, clientId = body }, sender = client) {
  const position = stored.length + 1;
  stored.unshift({
    id: `m${position}`,
    threadId,
    position,
    clientId,
    senderId: sender.id,
    senderName: sender.name,
    body,
    attachment: null,
    card: null,
    sentAt,
  });
  return stored[0];
}

const thread = () => ({
  id: threadId,
  kind: 'matter',
  title: 'KAVERI',
  link: '/matters',
  client: { id: client.id, name: client.name },
  expert: { id: expert.id, name: expert.name, credential: 'advocate', credentialNo: 'D/1234/2015' },
  clientReadTo: 0,
  expertReadTo: 0,
  unread: 1,
  lastMessage: {
    position: stored[0].position,
    senderId: stored[0].senderId,
    senderName: stored[0].senderName,
    sentAt: stored[0].sentAt,
    preview: stored[0].body,
  },
});

function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

const frames = () => fakeServer.sent(chatEvents.send);
const expectSent = (...bodies) => waitFor(() => expect(frames().map(({ body }) => body)).toEqual(bodies));
const expectEmptyOutbox = () => waitFor(async () => expect(await outbox.list()).toEqual([]));
const deviceCache = () => recordStore('cache').get('queries');

async function openThread(role = 'applicant') {
  await renderApp({ path, role });
  await screen.findByLabelText('Message');
}

beforeEach(() => {
  stored = [];
  store({ body: 'Welcome' }, expert);
  fakeServer.on(chatApi.threads, () => ({ items: [thread()], next: null }));
  fakeServer.on(chatApi.unread, { messages: 1, threads: 1 });
  fakeServer.on(chatApi.conversation, () => ({ thread: thread(), messages: stored }));
  fakeServer.on(chatApi.markRead, {});
});

test('a thread opens from the list, and a message goes from pending to sent to read', async () => {
  await renderApp({ path: '/chat' });
  expect(await screen.findByLabelText('Chat, 1 unread')).toBeOnTheScreen();
  fireEvent.press(await screen.findByLabelText('KAVERI, Meera Iyer, 1 unread, Welcome, 5 Mar 2026'));
  expect(await screen.findByText('12:15 am')).toBeOnTheScreen();

  write('a'.repeat(4001));
  expect(screen.getByText(/up to 4,000 characters. Remove 1,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(4001);

  write(' Thanks ');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await expectSent('Thanks');
  const message = store(frames()[0]);
  fakeServer.emit(chatEvents.relayed, message);
  await screen.findByText('Sent');
  expect(screen.queryByText('Pending')).toBeNull();
  fakeServer.emit(chatEvents.ack, message);
  await expectEmptyOutbox();
  fakeServer.emit(chatEvents.read, { threadId, clientReadTo: 1, expertReadTo: 2 });
  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test("the outbox survives a restart, stays its own account's, and is sent in order from any screen", async () => {
  await openThread();
  write('First');
  await expectSent('First');
  fakeServer.setReachable(false);
  write('Second');
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
  screen.unmount();
  fakeServer.setReachable(true);

  await openThread('expert');
  expect(screen.queryByText('First')).toBeNull();
  await expectSent('First');
  screen.unmount();

  await renderApp({ path: '/more' });
  await expectSent('First', 'First');
  expect(frames()[1]).toEqual(frames()[0]);
  fakeServer.emit(chatEvents.ack, store(frames()[1]));
  await expectSent('First', 'First', 'Second');
  fakeServer.emit(chatEvents.ack, store(frames()[2]));
  await expectEmptyOutbox();
});

test('a refused message says why, holds up no other, and can be retried or discarded', async () => {
  const refuseLast = () =>
    fakeServer.emit(connectionEvents.refused, {
      event: chatEvents.send.name,
      clientId: frames().at(-1).clientId,
      status: 404,
      refusal: notFound('document').body,
    });
  await openThread();
  write('Refused');
  write('Accepted');
  await expectSent('Refused');
  refuseLast();
  expect(await screen.findByText('We could not find that document')).toBeOnTheScreen();
  await expectSent('Refused', 'Accepted');
  fakeServer.emit(chatEvents.ack, store(frames()[1]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await expectSent('Refused', 'Accepted', 'Refused');
  await screen.findByText('Pending');
  refuseLast();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard message' }));
  await expectEmptyOutbox();
});

test('a skipped message is fetched, and nothing counts as read while the app is in the background', async () => {
  const readPositions = () => fakeServer.requests(chatApi.markRead).map(({ body }) => body.position);
  await openThread();
  await waitFor(() => expect(readPositions()).toEqual([1]));

  await device.moveApp('background');
  store({ body: 'Skipped' }, expert);
  fakeServer.emit(chatEvents.relayed, store({ body: 'Latest' }, expert));
  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  expect(readPositions()).toEqual([1]);
  await device.moveApp('active');
  await waitFor(() => expect(readPositions()).toEqual([1, 3]));
});

test('a thread is kept on the device unopened, and wiped from it when reassigned', async () => {
  store({ body: 'Latest' });
  await renderApp({ path: '/more', role: 'expert' });
  await waitFor(async () => expect(await deviceCache()).toContain('Welcome'));
  fakeServer.on(chatApi.threads, { items: [], next: null });
  fakeServer.emit(connectionEvents.stale, { resources: ['threads'] });
  await waitFor(async () => expect(await deviceCache()).not.toContain('Welcome'));
});

test('with no socket the outbox goes by HTTP, and a passing server fault does not reorder it', async () => {
  jest.useFakeTimers();
  currentSession.set(sessionOf('applicant'));
  let faults = 1;
  fakeServer.on(chatApi.send, ({ body }) => {
    if (faults-- > 0 || body.body === 'Poison')
      throw new Refusal(500, { code: 'server_error', message: 'Our fault' });
    return store(body);
  });
  for (const body of ['First', 'Poison', 'Second']) await queueMessage({ threadId, body, attachment: null });
  const stop = keepFlushingOutbox({ onStored: jest.fn(), onRefused: jest.fn() });
  await jest.advanceTimersByTimeAsync(10 * ACK_WAIT_MS);
  stop();
  jest.useRealTimers();

  expect(stored.map(({ body }) => body)).toEqual(['Second', 'First', 'Welcome']);
  expect(await outbox.list()).toMatchObject([{ body: 'Poison', failure: 'Our fault' }]);
});

test('a search opens an old message among its neighbours, and reads nothing until the newest is shown', async () => {
  const old = store({ body: 'The Ludhiana bill' }, expert);
  for (let count = 0; count < 80; count++) store({ body: `Later ${count}` }, expert);
  fakeServer.on(chatApi.conversation, { thread: thread(), messages: stored.slice(0, 30) });
  fakeServer.on(chatApi.history, { items: stored.slice(-3) });
  fakeServer.on(chatApi.search, {
    items: [{ ...listedBy(chatApi.search, old), threadTitle: 'KAVERI', excerpt: old.body }],
    next: null,
  });
  await renderApp({ path: '/chat' });
  fireEvent.changeText(await screen.findByLabelText('Search chats'), 'ludhiana');
  fireEvent.press(await screen.findByText('Meera Iyer: The Ludhiana bill'));
  expect(await screen.findByText('Later 0')).toBeOnTheScreen();
  expect(fakeServer.requests(chatApi.markRead)).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Go to the newest message' }));
  expect(await screen.findByText('Later 78')).toBeOnTheScreen();
  await waitFor(() => expect(fakeServer.requests(chatApi.markRead)).toHaveLength(1));
});
