import type { ThreadSummary } from '@mohar/domain/chat/contract';
import { describeOtherParty } from '@mohar/domain/chat/wording';
import type { ReactNode } from 'react';
import { Avatar, IconSquare } from '@/components/common';
import { useUser } from '@/hooks/useSession';

export function PartyAvatar({ thread, size }: { thread: ThreadSummary; size: number }): ReactNode {
  const user = useUser();
  if (!thread.expert) return <IconSquare icon="hourglass-outline" tone="amber" size={size} round />;
  return <Avatar name={describeOtherParty(thread, user).name} size={size} />;
}
