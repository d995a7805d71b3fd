import { AppState, type AppStateStatus, Platform } from 'react-native';
import { type OwnMedia, STARTING_CALL, TRACK_KINDS, type TrackKind } from './callState';
import { rtc } from './rtc';

// Browsers say the first, and react-native-webrtc the second.
const DENIALS = ['NotAllowedError', 'SecurityError'];
// Enough to read a label held up to the camera, and light enough for a mobile connection.
const PICTURE = { width: 960, height: 540, frameRate: 24 };

/** This person's camera and mic. They are asked for separately, since one denial would fail both. */
export class Devices {
  media: OwnMedia = STARTING_CALL.own;
  private turns: Promise<void> = Promise.resolve();
  private readonly closing = new AbortController();
  private micHold?: Promise<void>;
  private isCameraPaused = false;
  private readonly appState =
    Platform.OS === 'web' ? undefined : AppState.addEventListener('change', (state) => this.followApp(state));

  constructor(private readonly onChange: () => void) {}

  set(kind: TrackKind, wanted: boolean): Promise<void> {
    return this.inTurn(async () => {
      const [track] = this.media.streams[kind]?.getTracks() ?? [];
      if (!track) return wanted ? this.capture(kind) : undefined;
      track.enabled = wanted;
      // The mic stays open so that unmuting is instant. The camera is let go so that its light goes out.
      if (kind === 'video' && !wanted) this.release(kind);
      this.update({ [kind]: wanted ? 'on' : 'off' });
    });
  }

  flipCamera(): Promise<void> {
    return this.inTurn(async () => {
      // Most phones can open only one camera at a time.
      this.release('video');
      this.update({ facing: this.media.facing === 'user' ? 'environment' : 'user' });
      await this.capture('video');
    });
  }

  close(): void {
    this.closing.abort();
    this.appState?.remove();
    TRACK_KINDS.forEach((kind) => this.release(kind));
  }

  /** A phone takes the camera from an app in the background, which would leave the other person a frozen face. */
  private followApp(state: AppStateStatus): void {
    const leaves = state === 'background' && this.media.video === 'on';
    const returns = state === 'active' && this.isCameraPaused;
    if (!leaves && !returns) return;
    this.isCameraPaused = leaves;
    void this.set('video', returns);
  }

  private inTurn(change: () => Promise<void>): Promise<void> {
    this.turns = this.turns.then(() => (this.closing.signal.aborted ? undefined : change()));
    return this.turns;
  }

  private async capture(kind: TrackKind): Promise<void> {
    try {
      const stream = await rtc.capture(
        kind === 'audio' ? { audio: true } : { video: { ...PICTURE, facingMode: this.media.facing } },
      );
      if (this.closing.signal.aborted) return rtc.release(stream);
      stream.getTracks()[0]?.addEventListener('ended', () => {
        this.release(kind);
        this.update({ [kind]: 'unavailable' });
      });
      this.update({ [kind]: 'on', streams: { ...this.media.streams, [kind]: stream } });
      // Awaited, because it may ask a question, and Android asks one at a time.
      if (kind === 'audio') await (this.micHold ??= rtc.holdMic(this.closing.signal).catch(console.error));
    } catch (error) {
      this.update({ [kind]: DENIALS.includes((error as Error).name) ? 'denied' : 'unavailable' });
    }
  }

  private release(kind: TrackKind): void {
    const { [kind]: stream, ...streams } = this.media.streams;
    this.media = { ...this.media, streams };
    if (stream) rtc.release(stream);
  }

  private update(changes: Partial<OwnMedia>): void {
    this.media = { ...this.media, ...changes };
    this.onChange();
  }
}
