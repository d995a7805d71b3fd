import { useEffect, useRef, useState } from 'react';
import { CallSession } from '@/lib/call/CallSession';
import { type CallState, type SoundOutput, STARTING_CALL, type TrackKind } from '@/lib/call/callState';
import { useUser } from './useSession';

export interface CallInProgress extends CallState {
  setSending: (kind: TrackKind, wanted: boolean) => void;
  flipCamera: () => void;
  setOutput: (output: SoundOutput) => void;
  retry: () => void;
}

/** Joins the call, and hangs up when the component leaves the screen. */
export function useCallSession(consultationId: string): CallInProgress {
  const { id: userId } = useUser();
  const [state, setState] = useState(STARTING_CALL);
  const session = useRef<CallSession>(null);

  useEffect(() => {
    const started = new CallSession(consultationId, userId, setState);
    session.current = started;
    void started.start();
    return () => started.hangUp();
  }, [consultationId, userId]);

  return {
    ...state,
    setSending: (kind, wanted) => void session.current?.devices.set(kind, wanted),
    flipCamera: () => void session.current?.devices.flipCamera(),
    setOutput: (output) => session.current?.setOutput(output),
    retry: () => session.current?.retry(),
  };
}
