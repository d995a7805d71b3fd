/** Stands in for react-native-webrtc, with the parts of its interface that a call uses. */

class Track extends EventTarget {
  enabled = true;
  isStopped = false;
  isReleased = false;

  constructor(
    readonly kind: string,
    readonly facingMode?: string,
  ) {
    super();
  }

  stop() {
    this.isStopped = true;
  }
}

export const phone = {
  denied: [] as string[],
  captured: [] as Track[],
  connections: [] as RTCPeerConnection[],
  reset: () => Object.assign(phone, { denied: [], captured: [], connections: [] }),
};

export const RTCView = 'RTCView';

export class MediaStream {
  constructor(private readonly tracks: Track[]) {}

  getTracks = () => this.tracks;
  toURL = () => `stream:${this.tracks[0].facingMode ?? 'remote'}`;
  release = () => this.tracks.forEach((track) => (track.isReleased = true));
}

export const mediaDevices = {
  async getUserMedia({ video }: { video?: { facingMode: string } }) {
    const track = new Track(video ? 'video' : 'audio', video?.facingMode);
    // The library's refusal is not an Error.
    if (phone.denied.includes(track.kind)) return Promise.reject({ name: 'SecurityError' });
    phone.captured.push(track);
    return new MediaStream([track]);
  },
};

function transceiverFor(kind: string, direction: string, track: Track | null = null) {
  const sender = { track, replaceTrack: async (next: Track | null) => void (sender.track = next) };
  return { direction, sender, receiver: { track: new Track(kind) } };
}

export class RTCPeerConnection {
  connectionState = 'new';
  candidates: object[] = [];
  ontrack?: (event: { track: Track }) => void;
  onconnectionstatechange?: () => void;
  private transceivers: Record<string, ReturnType<typeof transceiverFor>> = {};

  constructor(readonly configuration: object) {
    phone.connections.push(this);
  }

  getTransceivers = () => Object.values(this.transceivers);
  createOffer = async () => ({ type: 'offer', sdp: 'offer from the phone' });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer from the phone' });
  setLocalDescription = async () => undefined;
  addIceCandidate = async (candidate: object) => this.candidates.push(candidate);
  close = () => this.become('closed');

  addTrack(track: Track) {
    this.transceivers[track.kind] = transceiverFor(track.kind, 'sendrecv', track);
  }

  addTransceiver(kind: string, { direction }: { direction: string }) {
    this.transceivers[kind] = transceiverFor(kind, direction);
  }

  async setRemoteDescription() {
    for (const kind of ['audio', 'video']) {
      this.transceivers[kind] ??= transceiverFor(kind, 'recvonly');
      this.ontrack?.(this.transceivers[kind].receiver);
    }
  }

  become(state: string) {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }
}
