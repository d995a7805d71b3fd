import { randomUUID } from 'node:crypto';
import { chatApi } from '@mohar/domain/chat/contract';
import { inTransaction } from '@mohar/server/src/platform/work';
import { assignThread, openThread } from '@mohar/server/src/threads/threads';
import type { Person } from './client';
import type { TestServer } from './server';

/** A thread with no matter behind it. Gives its id. */
export async function startThread(
  server: TestServer,
  client: Person,
  expert: Person | null,
  title = 'KAVERI',
) {
  const thread = {
    kind: 'matter',
    clientId: client.id,
    expertId: expert?.id ?? null,
    title,
    link: '/matters',
  } as const;
  return (await openThread(server.beginWork(), thread)).id;
}

/** A new client and a new expert, with a thread between them. */
export async function twoInThread(server: TestServer) {
  const [client, expert] = await Promise.all([server.applicant(), server.expert()]);
  const threadId = await startThread(server, client, expert);
  return { client, expert, threadId, params: { threadId } };
}

export function handThreadTo(server: TestServer, threadId: string, expert: Person) {
  return inTransaction(server.beginWork(), (work) => assignThread(work, threadId, expert.id));
}

export function say(person: Person, threadId: string, body: string, extra: object = {}) {
  return person.call(chatApi.send, {
    params: { threadId },
    body: { clientId: randomUUID(), body, ...extra },
  });
}

/** The texts of a thread's last hundred messages, oldest first. */
export async function saidIn(person: Person, threadId: string) {
  const { items } = await person.call(chatApi.history, { params: { threadId }, query: { limit: 100 } });
  return items.map(({ body }) => body).reverse();
}
