import type { Conversation } from '@mohar/domain/chat/contract';
import { unreadIn } from '@mohar/domain/chat/conversation';
import { useState } from 'react';
import { useUser } from './useSession';

/** The position of the first message that was unread on opening. `isCurrent` is false while only the device's copy shows. */
export function useFirstUnread(conversation: Conversation, isCurrent: boolean): number | undefined {
  const position = unreadIn(conversation, useUser()).at(-1)?.position;
  const [opening, setOpening] = useState({ position, isCurrent });
  if (isCurrent && !opening.isCurrent) setOpening({ position: opening.position ?? position, isCurrent });
  return opening.position;
}
