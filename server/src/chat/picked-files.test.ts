import { documentsApi } from '@mohar/domain/documents/contract';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { say, startThread, twoInThread } from '@mohar/test/support/chat';
import { samplePdf, upload } from '@mohar/test/support/documents';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

const vaultOf = async (client) =>
  (await client.call(documentsApi.list, { query: {} })).items.map(({ name }) => name);
const statusOf = async (person, { id }) =>
  (await person.fetch(documentsApi.link, { params: { documentId: id } })).status;

test("a file that an expert picks stays out of the client's vault until it is sent", async () => {
  const { client, expert, threadId } = await twoInThread(server);
  const picked = await upload(expert, samplePdf({ name: 'Opinion.pdf' }), { threadId });
  expect(await vaultOf(client)).toEqual([]);
  expect((await client.call(documentsApi.usage)).usedBytes).toBe(0);
  expect([await statusOf(client, picked), await statusOf(expert, picked)]).toEqual([404, 200]);

  await upload(client, samplePdf({ name: 'Lease.pdf' }));
  await say(expert, threadId, '', { attachmentId: picked.id });
  expect(await vaultOf(client)).toEqual(['Opinion.pdf', 'Lease.pdf']);
  expect([await statusOf(client, picked), await statusOf(expert, picked)]).toEqual([200, 200]);
});

test('one file picked for two clients reaches only the one to whom it is sent, and the other copy goes', async () => {
  const { client, expert, threadId } = await twoInThread(server);
  const other = await server.applicant();
  const otherThreadId = await startThread(server, other, expert);
  const file = samplePdf({ name: 'Opinion.pdf' });
  const mistaken = await upload(expert, file, { threadId: otherThreadId });
  const meant = await upload(expert, file, { threadId });
  expect((await upload(expert, file, { threadId })).id).toBe(meant.id);
  await expect(say(expert, threadId, '', { attachmentId: mistaken.id })).rejects.toThrow('could not find');
  await say(expert, threadId, '', { attachmentId: meant.id });

  server.clock.set(addMilliseconds(server.clock.now(), 31 * DAY_MS));
  await server.sweep();
  expect([await vaultOf(client), await vaultOf(other)]).toEqual([['Opinion.pdf'], []]);
  expect(await statusOf(expert, mistaken)).toBe(404);
});
