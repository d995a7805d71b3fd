import type { Signal } from '@mohar/domain/consultations/room-contract';
import { type OwnMedia, STARTING_CALL, type TheirMedia, TRACK_KINDS, type TrackKind } from './callState';
import { rtc } from './rtc';

/** A connection that falters for less than this usually recovers by itself. */
const FALTER_LIMIT_MS = 5000;

interface Setup {
  /** The other person's seat. */
  seatId: string;
  offers: boolean;
  iceServers: RTCIceServer[];
  ownMedia: () => OwnMedia;
  send: (signal: Signal) => void;
  onChange: () => void;
  onConnected: () => void;
  onLost: () => void;
}

/**
 * One connection to the other person. Sound and picture are negotiated once, in both directions, so a camera or
 * mic can come and go without another offer.
 */
export class PeerLink {
  readonly seatId: string;
  theirs: TheirMedia = STARTING_CALL.theirs;
  hasConnected = false;
  private readonly connection: RTCPeerConnection;
  /** Tracks sent under one stream's name are played in step. */
  private readonly outgoing = rtc.streamOf([]);
  private steps: Promise<void> = Promise.resolve();
  private falterTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly setup: Setup) {
    this.seatId = setup.seatId;
    this.connection = rtc.connect({ iceServers: setup.iceServers, bundlePolicy: 'max-bundle' });
    this.connection.onconnectionstatechange = () => this.followConnection();
    this.connection.onicecandidate = ({ candidate: found }) => {
      if (!found?.candidate) return;
      setup.send({
        candidate: {
          candidate: found.candidate,
          sdpMid: found.sdpMid ?? '0',
          sdpMLineIndex: found.sdpMLineIndex ?? 0,
        },
      });
    };
    this.connection.ontrack = ({ track }) =>
      this.update({ streams: { ...this.theirs.streams, [track.kind]: rtc.streamOf([track]) } });
    this.inTurn(() => this.open());
  }

  get isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  receive({ description, candidate, sending }: Signal): void {
    if (sending) this.update({ sending });
    if (description) this.inTurn(() => this.accept(description));
    // One unusable address does not spoil the others.
    if (candidate) this.inTurn(() => Promise.allSettled([this.connection.addIceCandidate(candidate)]));
  }

  /** Sends whatever the camera and mic now give, and says so. */
  shareOwnMedia(): void {
    const { audio, video } = this.setup.ownMedia();
    this.setup.send({ sending: { audio: audio === 'on', video: video === 'on' } });
    this.inTurn(() => this.attachTracks());
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.falterTimer);
    Object.assign(this.connection, { onconnectionstatechange: null, onicecandidate: null, ontrack: null });
    [this.outgoing, ...Object.values(this.theirs.streams)].forEach((stream) => rtc.release(stream));
    this.connection.close();
  }

  private inTurn(step: () => Promise<unknown>): void {
    this.steps = this.steps
      .then(async () => {
        if (!this.isClosed) await step();
      })
      .catch(() => {
        if (!this.isClosed) this.setup.onLost();
      });
  }

  private ownTrack(kind: TrackKind): MediaStreamTrack | null {
    return this.setup.ownMedia().streams[kind]?.getTracks()[0] ?? null;
  }

  private async open(): Promise<void> {
    for (const kind of TRACK_KINDS) {
      const track = this.ownTrack(kind);
      if (track) this.connection.addTrack(track, this.outgoing);
      else if (this.setup.offers)
        this.connection.addTransceiver(kind, { direction: 'sendrecv', streams: [this.outgoing] });
    }
    if (this.setup.offers) await this.describe('offer', await this.connection.createOffer());
  }

  private async accept(description: RTCSessionDescriptionInit): Promise<void> {
    await this.connection.setRemoteDescription(description);
    if (description.type !== 'offer') return;
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await this.attachTracks();
    await this.describe('answer', await this.connection.createAnswer());
  }

  private async describe(type: 'offer' | 'answer', { sdp = '' }: RTCSessionDescriptionInit): Promise<void> {
    // Sent before it is set, because setting it starts the candidates, which must follow it.
    this.setup.send({ description: { type, sdp } });
    await this.connection.setLocalDescription({ type, sdp });
  }

  private async attachTracks(): Promise<void> {
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      const track = this.ownTrack(receiver.track.kind as TrackKind);
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  private followConnection(): void {
    clearTimeout(this.falterTimer);
    const state = this.connection.connectionState;
    if (state === 'failed' || state === 'closed') return this.setup.onLost();
    if (state === 'disconnected') this.falterTimer = setTimeout(this.setup.onLost, FALTER_LIMIT_MS);
    if (state === 'connected') {
      this.hasConnected = true;
      this.setup.onConnected();
    }
    this.setup.onChange();
  }

  private update(changes: Partial<TheirMedia>): void {
    this.theirs = { ...this.theirs, ...changes };
    this.setup.onChange();
  }
}
