import { roomEvents, type RoomPass } from '@mohar/domain/consultations/room-contract';
import { connectionEvents, type DataOf } from '@mohar/domain/contract/socket';
import { say } from '@mohar/domain/wording/phrase';
import { roomService } from '@/services/consultationsApi';
import { online } from '../api/connectivity';
import { isRefusal } from '../api/errors';
import { onSocketEvent, sendSocketEvent, socketReady } from '../api/socket';
import { newId } from '../newId';
import { type CallPhase, type CallState, type SoundOutput, STARTING_CALL, TRACK_KINDS } from './callState';
import { Devices } from './Devices';
import { PeerLink } from './PeerLink';
import { rtc } from './rtc';

/** A permission question left unanswered must not make someone absent. */
const DEVICE_WAIT_MS = 5000;
/** A dead relay never reports failure, so an attempt is given this long. */
const ATTEMPT_MS = 20_000;
const FINAL_REFUSALS = [404, 409];

/** One person's time in a room: keeps their seat, and a connection to whoever has the other. */
export class CallSession {
  readonly devices = new Devices(() => {
    this.link?.shareOwnMedia();
    this.refresh();
  });

  private pass?: RoomPass;
  private link?: PeerLink;
  private seatId = newId();
  private room: 'outside' | 'alone' | 'together' = 'outside';
  private output = STARTING_CALL.output;
  private attempts = 0;
  private attemptTimer?: ReturnType<typeof setTimeout>;
  private isOverdue = false;
  private hasSpoken = false;
  private isOver = false;
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly consultationId: string,
    private readonly userId: string,
    private readonly onState: (state: CallState) => void,
  ) {}

  async start(): Promise<void> {
    const joinOnce = (): unknown => this.attempts === 0 && this.join();
    const deviceTimer = setTimeout(joinOnce, DEVICE_WAIT_MS);
    this.subscriptions = [
      () => clearTimeout(deviceTimer),
      online.subscribe(() => this.refresh()),
      socketReady.subscribe(() => this.followSocket()),
      onSocketEvent(roomEvents.seats, (room) => this.followSeats(room)),
      onSocketEvent(roomEvents.relayed, ({ from, to, signal }) => {
        if (to === this.seatId && from === this.link?.seatId) this.link.receive(signal);
      }),
      onSocketEvent(roomEvents.closed, ({ roomName }) => {
        if (roomName === this.pass?.roomName) this.end(say('calls.over'));
      }),
      onSocketEvent(connectionEvents.refused, ({ event, status, refusal }) => {
        if (event === roomEvents.join.name && FINAL_REFUSALS.includes(status)) this.end(refusal.message);
      }),
    ];
    await Promise.all(TRACK_KINDS.map((kind) => this.devices.set(kind, true)));
    joinOnce();
  }

  retry(): void {
    this.isOverdue = false;
    this.stopAttemptTimer();
    void this.join();
  }

  setOutput(output: SoundOutput): void {
    this.output = output;
    rtc.routeSound(output).catch(console.error);
    this.refresh();
  }

  hangUp(): void {
    if (this.isOver) return;
    this.isOver = true;
    sendSocketEvent(roomEvents.leave, { seatId: this.seatId });
    this.subscriptions.forEach((stop) => stop());
    this.stopAttemptTimer();
    this.dropLink();
    this.devices.close();
    rtc.routeSound(null).catch(console.error);
  }

  private async join(): Promise<void> {
    if (this.isOver) return;
    const attempt = ++this.attempts;
    const isLatest = (): boolean => attempt === this.attempts && !this.isOver;
    this.refresh();
    try {
      const pass = await roomService.pass({ params: { consultationId: this.consultationId } });
      if (isLatest()) this.takeSeat(pass);
    } catch (error) {
      if (!isLatest()) return;
      if (isRefusal(error) && FINAL_REFUSALS.includes(error.status)) return this.end(error.message);
      this.isOverdue = true;
    }
    this.refresh();
  }

  /** Keeping the seat lets a call outlive its socket. A new seat has both sides connect afresh. */
  private takeSeat(pass: RoomPass): void {
    if (!this.link?.isConnected) {
      this.dropLink();
      this.seatId = newId();
    }
    this.pass = pass;
    this.room = 'outside';
    sendSocketEvent(roomEvents.join, { roomName: pass.roomName, token: pass.token, seatId: this.seatId });
  }

  private followSocket(): void {
    this.room = 'outside';
    if (socketReady.get() && this.attempts > 0) void this.join();
    this.refresh();
  }

  private followSeats({ roomName, seats, hungUp }: DataOf<typeof roomEvents.seats>): void {
    if (roomName !== this.pass?.roomName) return;
    const mine = seats.find(({ userId }) => userId === this.userId);
    const theirs = seats.find(({ userId }) => userId !== this.userId);
    if (mine?.seatId !== this.seatId) {
      if (mine && this.room !== 'outside') this.end(say('calls.room.joinedElsewhere'));
      return;
    }
    this.room = theirs ? 'together' : 'alone';
    if (theirs) {
      if (theirs.seatId !== this.link?.seatId) this.openLink(theirs.seatId, mine.offers, this.pass);
      // Said again each time, because either side may have missed it while a socket was down.
      this.link?.shareOwnMedia();
      if (this.link?.isConnected) this.reportConnected();
    } else if (!this.link?.isConnected || hungUp === this.link.seatId) this.dropLink();
    this.refresh();
  }

  private openLink(to: string, offers: boolean, { iceServers }: RoomPass): void {
    const from = this.seatId;
    this.dropLink();
    this.link = new PeerLink({
      seatId: to,
      offers,
      iceServers,
      ownMedia: () => this.devices.media,
      send: (signal) => sendSocketEvent(roomEvents.signal, { from, to, signal }),
      onChange: () => this.refresh(),
      onConnected: () => {
        this.hasSpoken = true;
        this.reportConnected();
        rtc.routeSound(this.output).catch(console.error);
      },
      onLost: () => this.replaceLostLink(),
    });
  }

  private reportConnected(): void {
    sendSocketEvent(roomEvents.connected, { seatId: this.seatId });
  }

  private replaceLostLink(): void {
    const hadWorked = this.link?.hasConnected;
    this.dropLink();
    // One that never worked waits for the timer, so that failing at once cannot become a loop.
    if (!hadWorked) this.isOverdue = true;
    else if (this.room !== 'alone') void this.join();
    this.refresh();
  }

  private dropLink(): void {
    this.link?.close();
    this.link = undefined;
  }

  private stopAttemptTimer(): void {
    clearTimeout(this.attemptTimer);
    this.attemptTimer = undefined;
  }

  private phase(): CallPhase {
    if (this.link?.isConnected) return 'connected';
    if (!online.get()) return 'unreachable';
    if (this.attempts === 0) return 'preparing';
    if (this.room === 'alone') return this.hasSpoken ? 'deserted' : 'waiting';
    if (this.isOverdue) return 'unreachable';
    return this.hasSpoken ? 'reconnecting' : 'connecting';
  }

  private refresh(): void {
    if (this.isOver) return;
    if (this.link?.isConnected || this.room === 'alone') {
      this.isOverdue = false;
      this.stopAttemptTimer();
    } else {
      this.attemptTimer ??= setTimeout(() => {
        this.attemptTimer = undefined;
        this.isOverdue = true;
        void this.join();
      }, ATTEMPT_MS);
    }
    this.onState({
      phase: this.phase(),
      own: this.devices.media,
      theirs: this.link?.theirs ?? STARTING_CALL.theirs,
      output: this.output,
      ending: null,
    });
  }

  private end(ending: string): void {
    this.hangUp();
    this.onState({ ...STARTING_CALL, ending });
  }
}
