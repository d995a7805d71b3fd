import { randomUUID } from 'node:crypto';
import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { documentsApi } from '@mohar/domain/documents/contract';
import { HOUR_MS } from '@mohar/domain/india/dates';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { handThreadTo, saidIn, say, startThread, twoInThread } from '@mohar/test/support/chat';
import { bytesOf, download, samplePdf, upload } from '@mohar/test/support/documents';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { postMessage } from './post-message';

const server = await serverForFile();
const secondServer = await server.addServer();

/** The bell, once the moment for reading a message has passed. */
async function bellOf(person) {
  await sql`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()), pg_notify('jobs:insert', '{"count":4}') from graphile_worker.jobs`.execute(
    server.db,
  );
  await server.settle();
  return (await person.call(notificationsApi.list)).items;
}

describe('sending', () => {
  test("a message is acknowledged, and relayed to the other party and the sender's other device", async () => {
    const { client, expert, threadId } = await twoInThread(server);
    const [phone, tablet, desk] = await Promise.all([
      client.socket(),
      client.socket(),
      expert.via(secondServer).socket(),
    ]);
    const clientId = randomUUID();
    // 12,000 bytes, which is more than a NOTIFY can carry.
    const body = 'क'.repeat(4000);
    phone.send(chatEvents.send, { threadId, clientId, body });

    const stored = await phone.next(chatEvents.ack);
    expect(stored).toMatchObject({ threadId, clientId, body, position: 1, senderName: 'Asha Rao' });
    expect(await tablet.next(chatEvents.relayed)).toEqual(stored);
    expect(await desk.next(chatEvents.relayed)).toEqual(stored);
  });

  test('resends that race over two servers are each acknowledged, and stored and relayed once', async () => {
    const { client, expert, threadId } = await twoInThread(server);
    const [first, second, desk] = await Promise.all([
      client.socket(),
      client.via(secondServer).socket(),
      expert.socket(),
    ]);
    const texts = Array.from({ length: 12 }, (_, index) => `Message ${index}`);
    const outgoing = texts.map((body) => ({ threadId, clientId: randomUUID(), body }));
    for (const message of outgoing)
      [first, second].forEach((socket) => socket.send(chatEvents.send, message));

    for (const { clientId, body } of outgoing) {
      const stored = await first.next(chatEvents.ack);
      expect(await second.next(chatEvents.ack)).toEqual(stored);
      expect(await say(client, threadId, body, { clientId })).toEqual(stored);
    }
    expect(await saidIn(expert, threadId)).toEqual(texts);
    expect(await expert.call(chatApi.unread)).toEqual({ messages: 12, threads: 1 });

    await say(client, threadId, 'Last');
    await desk.next(chatEvents.relayed, ({ body }) => body === 'Last');
    expect(desk.frames.filter(({ event }) => event === chatEvents.relayed.name)).toHaveLength(12);
  });

  test('messages from both sides at once are numbered with no gap, and history pages through them', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    await Promise.all(
      Array.from({ length: 36 }, (_, index) =>
        say(index % 2 ? client : expert.via(secondServer), threadId, 'Hello'),
      ),
    );
    const { messages } = await client.call(chatApi.conversation, { params });
    const { items } = await client.call(chatApi.history, {
      params,
      query: { before: messages.at(-1).position },
    });
    expect(messages).toHaveLength(30);
    expect([...messages, ...items].map(({ position }) => position)).toEqual(
      Array.from({ length: 36 }, (_, index) => 36 - index),
    );
  });

  test.each([
    [{ body: 'a'.repeat(4001) }, 'Use at most 4,000 characters'],
    [{ body: ' \n ' }, 'Write a message or attach a file'],
    [{ body: 'Pay here', card: { title: 'Fee due', lines: [], link: '/' } }, 'Unknown field'],
  ])('a bad message is refused by its client id (%#)', async (content, message) => {
    const { client, threadId } = await twoInThread(server);
    const socket = await client.socket();
    const clientId = randomUUID();
    socket.send(chatEvents.send, { threadId, clientId, ...content });
    expect(await socket.next(connectionEvents.refused)).toMatchObject({
      clientId,
      status: 400,
      refusal: { message },
    });
    expect(await saidIn(client, threadId)).toEqual([]);
  });

  test('text keeps its lines, markup and joined emoji', async () => {
    const { client, threadId } = await twoInThread(server);
    const { body } = await say(client, threadId, ' <b>100%</b>\r\n👩‍⚖️\u0000 ');
    expect(body).toBe('<b>100%</b>\n👩‍⚖️');
  });

  test('the server can attach a card', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    const card = {
      title: 'Watch alert: CAUVERY',
      lines: [{ label: 'Similarity', value: '86%' }],
      link: '/alerts/1',
    };
    await postMessage(server.beginWork(), { threadId, senderId: client.id, clientId: randomUUID(), card });
    const { thread, messages } = await expert.call(chatApi.conversation, { params });
    expect(messages).toMatchObject([{ body: '', card }]);
    expect(thread.lastMessage.preview).toBe('Watch alert: CAUVERY');
  });
});

describe('threads', () => {
  test('are listed by last activity, paged, searched and filtered', async () => {
    const { client, expert, threadId } = await twoInThread(server);
    const other = await server.applicant({ name: 'Vikram Shah', businessName: 'Shah Spices' });
    await startThread(server, other, expert, '100% PURE');
    await startThread(server, other, expert, 'MASALA GHAR');
    await say(client, threadId, 'Any\nnews?');
    const titles = async (query, person = expert) =>
      (await person.call(chatApi.threads, { query })).items.map(({ title }) => title);

    const { items, next } = await expert.call(chatApi.threads, { query: { limit: 2 } });
    expect(items).toMatchObject([
      { title: 'KAVERI', unread: 1, client: { name: 'Asha Rao' }, lastMessage: { preview: 'Any news?' } },
      { title: 'MASALA GHAR', unread: 0, lastMessage: null },
    ]);
    expect(await titles({ cursor: next })).toEqual(['100% PURE']);
    expect(await titles({ search: ' spices  masala' })).toEqual(['MASALA GHAR']);
    expect(await titles({ search: '%' })).toEqual(['100% PURE']);
    expect(await titles({ unreadOnly: true })).toEqual(['KAVERI']);
    expect(await titles({ search: 'meera' }, client)).toEqual(['KAVERI']);
  });

  test('are read only as far as the reader saw, and replying reads nothing', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    const socket = await client.socket();
    for (const text of ['One', 'Two', 'Three']) await say(client, threadId, text);
    await say(expert, threadId, 'Written offline');
    const readTo = async (position) => {
      await expert.call(chatApi.markRead, { params, body: { position } });
      return (await expert.call(chatApi.conversation, { params })).thread;
    };

    expect(await readTo(2)).toMatchObject({ unread: 1, expertReadTo: 2 });
    expect(await socket.next(chatEvents.read)).toEqual({ threadId, clientReadTo: 0, expertReadTo: 2 });
    expect(await readTo(1)).toMatchObject({ unread: 1, expertReadTo: 2 });
    expect(await readTo(999)).toMatchObject({ unread: 0, expertReadTo: 4 });
    expect(await client.call(chatApi.unread)).toEqual({ messages: 1, threads: 1 });
  });

  test('with no expert keep their messages for the one who comes', async () => {
    const [client, expert] = await Promise.all([server.applicant(), server.expert()]);
    const threadId = await startThread(server, client, null);
    await say(client, threadId, 'Is anyone there?');
    await handThreadTo(server, threadId, expert);
    expect(await expert.call(chatApi.unread)).toEqual({ messages: 1, threads: 1 });
    expect(await bellOf(expert)).toMatchObject([{ body: 'Is anyone there?' }]);
  });

  test('are lost at once by a reassigned expert, on an open socket too, and never seen by strangers', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    await say(client, threadId, 'Before');
    expect(await bellOf(expert)).toHaveLength(1);
    const successor = await server.expert({ name: 'Rohan Das' });
    const [formerSocket, newSocket] = await Promise.all([expert.socket(), successor.socket()]);

    await handThreadTo(server, threadId, successor);
    await formerSocket.next(connectionEvents.stale, ({ resources }) => resources.includes('threads'));
    await say(client, threadId, 'After');
    await newSocket.next(chatEvents.relayed);
    formerSocket.send(chatEvents.send, { threadId, clientId: randomUUID(), body: 'Still here' });
    expect(await formerSocket.next(connectionEvents.refused)).toMatchObject({ status: 404 });
    expect(JSON.stringify(formerSocket.frames)).not.toContain('After');
    expect(await saidIn(successor, threadId)).toEqual(['Before', 'After']);

    for (const outsider of [expert, await server.applicant()]) {
      const refusals = await Promise.all([
        outsider.refusal(chatApi.conversation, { params }),
        outsider.refusal(chatApi.history, { params }),
        outsider.refusal(chatApi.markRead, { params, body: { position: 1 } }),
        outsider.refusal(chatApi.send, { params, body: { clientId: randomUUID(), body: 'Hello' } }),
      ]);
      expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
      expect((await outsider.call(chatApi.threads)).items).toEqual([]);
      expect(await bellOf(outsider)).toEqual([]);
    }
  });
});

describe('attachments', () => {
  test("a client's file is open to the thread's present expert only", async () => {
    const { client, expert, threadId } = await twoInThread(server);
    const document = await upload(client);
    const statusFor = async (person) =>
      (await person.fetch(documentsApi.link, { params: { documentId: document.id } })).status;
    expect(await statusFor(expert)).toBe(404);
    await expect(say(expert, threadId, '', { attachmentId: document.id })).rejects.toMatchObject({
      status: 404,
    });

    await say(client, threadId, '', { attachmentId: document.id });
    expect(await statusFor(expert)).toBe(200);

    const successor = await server.expert();
    await handThreadTo(server, threadId, successor);
    expect([await statusFor(expert), await statusFor(successor)]).toEqual([404, 200]);
  });

  test("an expert's file reaches that client and no other, and leaves its name when deleted", async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    const file = samplePdf({ name: 'Draft reply.pdf' });
    const { id } = await upload(expert, file, { threadId });
    await say(expert, threadId, '', { attachmentId: id });
    expect(await download(client, id)).toEqual(await bytesOf(file));

    const otherThreadId = await startThread(server, await server.applicant(), expert);
    await expect(say(expert, otherThreadId, '', { attachmentId: id })).rejects.toMatchObject({ status: 404 });

    await client.call(documentsApi.remove, { params: { documentId: id } });
    const { messages } = await client.call(chatApi.conversation, { params });
    expect(messages).toMatchObject([{ attachment: { documentId: null, name: 'Draft reply.pdf' } }]);
  });
});

describe('notifications', () => {
  test('a run of messages pushes once, the bell keeps one entry, and reading clears it', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    await client.call(notificationsApi.registerDevice, { body: { platform: 'android', token: client.id } });
    const pushes = () => server.inbox.sentTo(client.id).length;

    for (const text of ['One', 'Two']) await say(expert, threadId, text);
    expect(await bellOf(client)).toMatchObject([
      { title: 'Meera Iyer · KAVERI', body: 'Two', link: `/chat/${threadId}` },
    ]);
    await say(expert, threadId, 'Three');
    expect([(await bellOf(client)).length, pushes()]).toEqual([1, 1]);

    server.clock.advance(HOUR_MS);
    await say(expert, threadId, 'Did you see this?');
    expect(await bellOf(client)).toMatchObject([{ body: 'Did you see this?', readAt: null }]);
    expect(pushes()).toBe(2);

    await client.call(chatApi.markRead, { params, body: { position: 4 } });
    expect((await client.call(notificationsApi.unread)).total).toBe(0);
  });

  test('a message read as it arrives notifies nobody', async () => {
    const { client, expert, threadId, params } = await twoInThread(server);
    await say(expert, threadId, 'Hello');
    await client.call(chatApi.markRead, { params, body: { position: 1 } });
    expect([await bellOf(client), await bellOf(expert)]).toEqual([[], []]);
  });
});

test("a search finds words and file names in the caller's own threads, and follows a handover", async () => {
  const { client, expert, threadId } = await twoInThread(server);
  const other = await twoInThread(server);
  const found = async (person, search) => (await person.call(chatApi.search, { query: { search } })).items;
  await say(client, threadId, `${'As I said before. '.repeat(20)}We sold 100% of it at the Ludhiana fair`);
  await say(expert, threadId, 'मेले का बिल भेजिए, from the fair in ludhiana');
  const bill = await upload(client, samplePdf({ name: 'Stall bill.pdf' }));
  await say(client, threadId, '', { attachmentId: bill.id });
  await say(other.client, other.threadId, 'Ludhiana fair');

  expect(await found(expert, ' FAIR  ludhiana ')).toMatchObject([
    { threadId, position: 2, threadTitle: 'KAVERI' },
    { position: 1, senderName: 'Asha Rao', excerpt: '…of it at the Ludhiana fair' },
  ]);
  expect(await found(client, 'बिल')).toMatchObject([{ position: 2 }]);
  expect(await found(client, 'stall')).toMatchObject([{ excerpt: 'Stall bill.pdf' }]);
  expect(await found(client, '%')).toMatchObject([{ position: 1 }]);

  await handThreadTo(server, threadId, other.expert);
  expect(await found(expert, 'ludhiana')).toEqual([]);
  expect(await found(other.expert, 'ludhiana')).toHaveLength(3);
});
