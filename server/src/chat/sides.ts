import type { Side } from '@mohar/domain/access/permissions';
import { phrase, type Words } from '@mohar/domain/wording/phrase';
import { type RawBuilder, sql } from 'kysely';
import { nameOf, namesStaff } from '../platform/access/visible-to';
import { toJson } from '../platform/database';

/** Each side's columns of a thread. A new expert takes over the firm's side as it stands. */
export const SIDE_COLUMNS = {
  client: { holder: 'clientId', readTo: 'clientReadTo', unread: 'clientUnread' },
  firm: { holder: 'expertId', readTo: 'expertReadTo', unread: 'expertUnread' },
} as const satisfies Record<Side, object>;

/** A condition on messages: those that the other side wrote. */
export function sentTo(side: Side): RawBuilder<boolean> {
  return sql`${namesStaff('messages.senderId')} = ${side === 'client'}`;
}

export function senderName(senderColumn: string): RawBuilder<Words> {
  return sql`coalesce(to_jsonb(${nameOf(senderColumn)}), ${toJson(phrase('people.departed'))})`;
}
