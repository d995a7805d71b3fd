export const TRACK_KINDS = ['audio', 'video'] as const;
export type TrackKind = (typeof TRACK_KINDS)[number];

/** Each track travels in a stream of its own, so that a picture that stalls never holds up the sound. */
export type Streams = Partial<Record<TrackKind, MediaStream>>;

export type DeviceState = 'starting' | 'on' | 'off' | 'denied' | 'unavailable';

export interface OwnMedia extends Record<TrackKind, DeviceState> {
  facing: 'user' | 'environment';
  streams: Streams;
}

export interface TheirMedia {
  /** Null until they have said. */
  sending: Record<TrackKind, boolean> | null;
  streams: Streams;
}

export type CallPhase =
  'preparing' | 'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'deserted' | 'unreachable';

/** `earpiece` is also earphones, when they are plugged in. */
export type SoundOutput = 'loudspeaker' | 'earpiece';

export interface CallState {
  phase: CallPhase;
  own: OwnMedia;
  theirs: TheirMedia;
  output: SoundOutput;
  /** Why the call has ended without this person hanging up. */
  ending: string | null;
}

export const STARTING_CALL: CallState = {
  phase: 'preparing',
  own: { audio: 'starting', video: 'starting', facing: 'user', streams: {} },
  theirs: { sending: null, streams: {} },
  output: 'loudspeaker',
  ending: null,
};

export interface CallSound {
  /** Null when the call is over. */
  routeSound(output: SoundOutput | null): Promise<void>;
  /** Keeps a mic that is already open working behind other apps, until the call ends. */
  holdMic(callEnd: AbortSignal): Promise<void>;
}
