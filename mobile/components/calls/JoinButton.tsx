import type { Consultation } from '@mohar/domain/consultations/contract';
import { roomAccess } from '@mohar/domain/consultations/timing';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useOnline } from '@/hooks/useOnline';
import { canMakeCalls } from '@/lib/call/canMakeCalls';

interface Props {
  call: Consultation;
  /** The server's time. */
  now: Date | null;
  onJoin: () => void;
  compact?: boolean;
}

export function JoinButton({ call, now, onJoin, compact }: Props): ReactNode {
  const canJoin = useOnline() && canMakeCalls() && now !== null && roomAccess(call, now) === 'open';
  if (!useMay('attendCalls')) return null;
  return (
    <Button
      label={call.status === 'done' ? say('calls.join.again') : say('calls.join')}
      icon="videocam"
      variant="accent"
      compact={compact}
      disabled={!canJoin}
      onPress={onJoin}
    />
  );
}
