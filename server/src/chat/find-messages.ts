import {
  type chatApi,
  type Conversation,
  type Message,
  MESSAGES_PER_PAGE,
  type StoredCard,
} from '@mohar/domain/chat/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Words } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { findThreadFor } from '../threads/threads';
import { summariseThread } from './find-threads';
import { senderName } from './sides';

type HistoryQuery = InputOf<typeof chatApi.history>['query'];

export type StoredMessage = Omit<Message, 'senderName' | 'card' | 'sentAt'> & {
  senderName: Words;
  card: StoredCard | null;
  sentAt: Date;
};

export function selectMessages({ db }: Work): SelectQueryBuilder<DB, 'messages', StoredMessage> {
  return db
    .selectFrom('messages')
    .select(['id', 'threadId', 'position', 'clientUuid as clientId', 'senderId', 'body', 'sentAt'])
    .select([
      senderName('messages.senderId').as('senderName'),
      sql<Message['attachment']>`attachment || jsonb_build_object('documentId', attachment_id)`.as(
        'attachment',
      ),
      sql<StoredCard | null>`card - 'searchedAs'`.as('card'),
    ]);
}

export function findMessage(work: Work, messageId: string): Promise<StoredMessage | undefined> {
  return selectMessages(work).where('id', '=', messageId).executeTakeFirst();
}

function readRun(work: Work, threadId: string, { before, limit }: HistoryQuery): Promise<StoredMessage[]> {
  const messages = selectMessages(work).where('threadId', '=', threadId);
  return (before ? messages.where('position', '<', before) : messages)
    .orderBy('position', 'desc')
    .limit(limit ?? MESSAGES_PER_PAGE)
    .execute();
}

export async function readConversation(
  work: Work,
  actor: Actor,
  threadId: string,
): Promise<Sendable<Conversation>> {
  const thread = await summariseThread(work, actor, threadId);
  // Stops at the last message that existed while the caller was known to have the thread.
  const before = (thread.lastMessage?.position ?? 0) + 1;
  return { thread, messages: await readRun(work, threadId, { before }) };
}

export async function readHistory(
  work: Work,
  actor: Actor,
  threadId: string,
  query: HistoryQuery,
): Promise<{ items: StoredMessage[] }> {
  await findThreadFor(work, actor.id, threadId);
  return { items: await readRun(work, threadId, query) };
}
