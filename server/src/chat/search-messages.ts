import type { chatApi, FoundMessage } from '@mohar/domain/chat/contract';
import { excerptAround } from '@mohar/domain/chat/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { sql } from 'kysely';
import { containing } from '../platform/database';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';
import { sideOf } from './sides';

const searchedText = sql<string>`concat_ws(' · ', nullif(body, ''), attachment ->> 'name', card ->> 'title')`;

export async function searchMessages(
  { db }: Work,
  actor: Actor,
  query: InputOf<typeof chatApi.search>['query'],
): Promise<Page<Sendable<FoundMessage>>> {
  const matching = db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messages.id', 'threadId', 'position', 'senderId', 'sentAt', 'threads.title as threadTitle'])
    .select(sql<string>`(select name from users where id = messages.sender_id)`.as('senderName'))
    .select(searchedText.as('text'))
    .where(`threads.${sideOf(actor).person}`, '=', actor.id)
    .where(sql<boolean>`${searchedText} ilike all(${query.search.split(' ').map(containing)}::text[])`);
  const { items, next } = await readPage(matching, query, {
    by: ['sentAt', 'position', 'messages.id'],
    direction: 'desc',
  });
  return {
    items: items.map(({ text, ...found }) => ({ ...found, excerpt: excerptAround(text, query.search) })),
    next,
  };
}
