import { chatApi } from '@mohar/domain/chat/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { matterEvents, mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { upload } from '@mohar/test/support/documents';
import { assignedMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { guestOf, paralegalOf } from '@mohar/test/support/teams';
import { watching } from '@mohar/test/support/watch';
import { expect, test } from 'vitest';

const server = await serverForFile();
const asha = await server.applicant();
const partner = await guestOf(server, asha, 'partner');
const meera = await server.expert();
const colleague = await paralegalOf(server, meera);

const items = async (person, endpoint) => (await person.call(endpoint)).items;

test('what a member buys belongs to the account, and everyone on both sides sees it and is told', async () => {
  const { id, params, read } = await assignedMatter(server, { owner: partner, expert: meera });
  await watching(server, partner, 'Zentro');
  for (const person of [asha, partner]) {
    expect(await items(person, mattersApi.list)).toMatchObject([{ id }]);
    expect(await items(person, spendingApi.list)).toHaveLength(2);
    expect(await person.call(overviewApi.home)).toMatchObject({
      matters: [{ id }],
      watch: { activeWatches: 1 },
    });
  }
  expect(await items(colleague, consoleApi.queue)).toMatchObject([{ id }]);
  expect(await items(colleague, watchesApi.list)).toHaveLength(1);

  const socket = await partner.socket();
  const { id: requestId } = await colleague.call(requestsApi.raise, {
    params,
    body: { label: 'Label photo' },
  });
  expect(await socket.next(matterEvents.statusChanged)).toMatchObject({ to: 'info_needed' });
  const hears = async (person) =>
    JSON.stringify(await items(person, notificationsApi.list)).includes('Label photo');
  expect(await Promise.all([asha, partner, meera, colleague].map(hears))).toEqual([true, true, true, false]);

  const { id: documentId } = await upload(partner);
  await partner.call(requestsApi.answer, { params: { ...params, requestId }, body: { documentId } });
  for (const person of [asha, colleague])
    expect(await person.call(documentsApi.get, { params: { documentId } })).toMatchObject({ id: documentId });
  const { client, timeline } = await read(colleague);
  expect(client.id).toBe(asha.id);
  expect(timeline.slice(0, 2).map(({ actorName }) => actorName)).toEqual(['Kiran Rao', 'Dev Nair']);
});

test('each person has an unread count of their own, and a tick needs only one of them', async () => {
  const params = {
    threadId: (await assignedMatter(server, { owner: asha, expert: meera, type: 'patent' })).threadId,
  };
  const send = (person) =>
    person.call(chatApi.send, { params, body: { clientId: crypto.randomUUID(), body: 'Hello' } });
  const unread = () =>
    Promise.all(
      [asha, partner, meera, colleague].map(async (person) => (await person.call(chatApi.unread)).messages),
    );
  await send(colleague);
  await send(colleague);
  await send(partner);
  expect(await unread()).toEqual([3, 2, 3, 1]);

  await partner.call(chatApi.markRead, { params, body: { position: 2 } });
  await asha.call(chatApi.markRead, { params, body: { position: 1 } });
  expect(await unread()).toEqual([2, 0, 3, 1]);
  const clientReadTo = async (person) =>
    (await person.call(chatApi.conversation, { params })).thread.clientReadTo;
  expect([await clientReadTo(asha), await clientReadTo(colleague)]).toEqual([1, 2]);
});
