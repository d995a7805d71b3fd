import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { markThreadRead } from '@mohar/server/src/chat/mark-thread-read';
import { noticeIfUnread } from '@mohar/server/src/chat/notices';
import { postMessage } from '@mohar/server/src/chat/post-message';
import type { Actor } from '@mohar/server/src/platform/work';
import type { Stage, Story } from '../stage';

export interface Conversation {
  threadId: string;
  owner: Actor;
  expert: Actor;
}

type Line = [speaker: 'owner' | 'expert', body: string, attachmentId?: string];

const REPLY_MS = 7 * MINUTE_MS;

export async function* talk(
  stage: Stage,
  { threadId, owner, expert }: Conversation,
  lines: Line[],
  lastLine: 'read' | 'unread' = 'read',
): Story {
  for (const line of lines) {
    const [speaker, body, attachmentId] = line;
    const [sender, reader] = speaker === 'owner' ? [owner, expert] : [expert, owner];
    yield addMilliseconds(stage.now, REPLY_MS);
    const message = { threadId, senderId: sender.id, clientId: crypto.randomUUID(), body, attachmentId };
    const { position } = await postMessage(stage, message);
    if (lastLine === 'unread' && line === lines.at(-1))
      await noticeIfUnread(stage, { threadId, userId: reader.id });
    else await markThreadRead(stage, reader, threadId, position);
  }
}
