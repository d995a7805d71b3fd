import { sentences } from '@mohar/domain/wording/compose';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import { type CallPhase, type OwnMedia, TRACK_KINDS } from './callState';

interface Explanation {
  title: string;
  message?: string;
}

export function describePhase(phase: CallPhase, otherName: string): Explanation {
  const words: Record<CallPhase, Explanation> = {
    preparing: { title: say('calls.phase.preparing'), message: say('calls.phase.preparing.message') },
    connecting: { title: say('calls.phase.connecting') },
    waiting: {
      title: say('calls.phase.waiting', { name: otherName }),
      message: say('calls.phase.waiting.message'),
    },
    connected: { title: otherName },
    reconnecting: {
      title: say('calls.phase.reconnecting'),
      message: say('calls.phase.reconnecting.message'),
    },
    deserted: {
      title: say('calls.phase.deserted', { name: otherName }),
      message: say('calls.phase.deserted.message'),
    },
    unreachable: {
      title: say('offline.connect'),
      message: say('calls.phase.unreachable.message'),
    },
  };
  return words[phase];
}

export function describeDeviceTrouble(own: OwnMedia): (Explanation & { isDenied: boolean }) | null {
  const [first, second] = TRACK_KINDS.filter((kind) => own[kind] === 'denied' || own[kind] === 'unavailable');
  if (!first) return null;
  const devices = second ? 'both' : first;
  const isDenied = TRACK_KINDS.some((kind) => own[kind] === 'denied');
  return {
    isDenied,
    title: isDenied ? say('calls.device.denied') : say('calls.device.failed', { devices }),
    message: word(
      sentences(
        phrase(`calls.device.without.${devices}`),
        phrase(isDenied ? 'calls.device.allow' : 'calls.device.closeOthers', { devices }),
      ),
    ),
  };
}
