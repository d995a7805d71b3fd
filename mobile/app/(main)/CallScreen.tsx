import { callLink } from '@mohar/domain/consultations/status';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useState } from 'react';
import { CallLobby } from '@/components/calls/CallLobby';
import { QueryState, Screen } from '@/components/common';
import { hasUsableData } from '@/components/common/States';
import { lazyWithRetry } from '@/components/shell/lazyWithRetry';
import { useConsultation } from '@/hooks/useConsultations';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { callToJoin } from '@/lib/call/joinCall';
import type { ScreenProps } from '@/lib/navigation/screens';

// Loaded only on joining, because it imports WebRTC, which Expo Go lacks.
const CallRoom = lazyWithRetry(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- app/deferred.ts says why this is no import()
  async (): Promise<typeof import('@/components/calls/CallRoom')> => require('@/components/calls/CallRoom'),
);

export default function CallScreen({ route }: ScreenProps<'Call'>): ReactNode {
  const consultation = useConsultation(route.params.consultationId);
  const [joinedId, setJoinedId] = useState(callToJoin.get);
  useEffect(() => callToJoin.set(null), []);
  useMarkSeen(callLink(route.params.consultationId), consultation.isSuccess);

  if (!hasUsableData(consultation)) {
    return (
      <Screen title={say('screens.Call')} narrow>
        <QueryState query={consultation}>{() => null}</QueryState>
      </Screen>
    );
  }
  const call = consultation.data;
  return joinedId === call.id ? (
    <CallRoom call={call} onLeave={() => setJoinedId(null)} />
  ) : (
    <CallLobby call={call} onJoin={() => setJoinedId(call.id)} onRefresh={consultation.refetch} />
  );
}
