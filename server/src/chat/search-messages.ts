import { sideOf } from '@mohar/domain/access/permissions';
import type { chatApi, FoundMessage } from '@mohar/domain/chat/contract';
import { excerptAround } from '@mohar/domain/chat/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import type { Words } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { visibleTo } from '../platform/access/visible-to';
import { holds } from '../platform/database';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';
import { senderName } from './sides';
import { threadTitle } from './thread-title';

const searchedText = sql<string>`concat_ws(' · ', nullif(body, ''), attachment ->> 'name', coalesce(card ->> 'searchedAs', card ->> 'title'))`;

export async function searchMessages(
  { db }: Work,
  actor: Actor,
  query: InputOf<typeof chatApi.search>['query'],
): Promise<Page<Sendable<FoundMessage>>> {
  const matching = db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['messages.id', 'threadId', 'position', 'senderId', 'sentAt', threadTitle().as('threadTitle')])
    .select(senderName('messages.senderId').as('senderName'))
    .select(searchedText.as('text'))
    .select(sql<Words | null>`case when body = '' then card -> 'title' end`.as('cardTitle'))
    .where(visibleTo(actor.id, 'threads', { side: sideOf(actor) }))
    .where(holds(searchedText, ...query.search.split(' ')));
  const { items, next } = await readPage(matching, query, {
    by: ['sentAt', 'position', 'messages.id'],
    direction: 'desc',
  });
  return {
    items: items.map(({ text, cardTitle, ...found }) => ({
      ...found,
      excerpt: cardTitle ?? excerptAround(text, query.search),
    })),
    next,
  };
}
