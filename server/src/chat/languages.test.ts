import { chatApi } from '@mohar/domain/chat/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { say, twoInThread } from '@mohar/test/support/chat';
import { samplePdf, upload } from '@mohar/test/support/documents';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';
import { postMessage } from './post-message';

const server = await serverForFile();
const previewFor = async (person) => (await person.call(chatApi.threads)).items[0].lastMessage.preview;

test('each side reads a preview in their own language, and typed words as they were typed', async () => {
  const { client, expert, threadId } = await twoInThread(server);
  const { id } = await upload(client, samplePdf({ name: 'Lease.pdf' }));
  await say(client, threadId, '', { attachmentId: id });
  expect(await previewFor(client.speaking('hi'))).toBe('फ़ाइल: Lease.pdf');
  expect(await previewFor(expert)).toBe('File: Lease.pdf');

  await say(client, threadId, '{"id":"chat.you"}');
  expect(await previewFor(client.speaking('hi'))).toBe('{"id":"chat.you"}');
});

test('a card is worded for its reader, and a search finds the name on it', async () => {
  const { client, expert, threadId, params } = await twoInThread(server);
  const card = {
    title: phrase('notices.alert.title', { count: 1, name: 'KAVERY' }),
    lines: [],
    link: '/watch',
  };
  await postMessage(server.beginWork(), {
    threadId,
    senderId: expert.id,
    clientId: crypto.randomUUID(),
    card,
  });
  const found = async (search) => (await expert.call(chatApi.search, { query: { search } })).items;

  const { items } = await client.speaking('hi').call(chatApi.history, { params, query: {} });
  expect(items[0].card).toEqual({ ...card, title: 'निगरानी का अलर्ट: KAVERY' });
  expect(await found('kavery')).toMatchObject([{ excerpt: 'Watch alert: KAVERY' }]);
  expect(await found('notices.alert')).toEqual([]);
});
