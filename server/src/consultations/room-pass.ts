import { createHmac } from 'node:crypto';
import type { RoomPass } from '@mohar/domain/consultations/room-contract';
import { cutOffAt, joinOpensAt, roomAccess } from '@mohar/domain/consultations/timing';
import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Sendable } from '../platform/sendable';
import type { Settings } from '../platform/settings';
import { sign, signaturesMatch } from '../platform/signatures';
import type { Work } from '../platform/work';
import { type CallRow, type Participant, viewConsultation } from './find-consultations';

const TOKEN_LIFE_MS = 2 * MINUTE_MS;

function roomToken(secret: string, roomName: string, userId: string, expires: number): string {
  return `${expires}.${sign(secret, 'room', roomName, userId, String(expires))}`;
}

/** What coturn checks with `use-auth-secret`: the name starts with its own expiry, and the password signs the name. */
export function relayAccess(
  { urls, secret }: NonNullable<Settings['relay']>,
  roomName: string,
  until: Date,
): RoomPass['iceServers'][number] {
  const username = `${Math.ceil(until.getTime() / SECOND_MS)}:${roomName}`;
  return { urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

export function requireOpenRoom(
  call: Pick<CallRow, 'startsAt' | 'roomClosesAt' | 'setback'>,
  now: Date,
): void {
  const access = roomAccess(call, now);
  if (access === 'closed') throw conflict('call_over', phrase('calls.over'));
  if (access === 'early')
    throw conflict('too_early', phrase('calls.refused.tooEarly', { at: joinOpensAt(call).toISOString() }));
}

export async function issueRoomPass(
  work: Work,
  { secret, relay }: Settings,
  person: Participant,
  id: string,
): Promise<Sendable<RoomPass>> {
  const call = await viewConsultation(work, person, id);
  requireOpenRoom(call, work.now);
  const { roomName } = call;
  const expiresAt = addMilliseconds(work.now, TOKEN_LIFE_MS);
  return {
    roomName,
    token: roomToken(secret, roomName, person.id, expiresAt.getTime()),
    expiresAt,
    iceServers: relay ? [relayAccess(relay, roomName, cutOffAt(call))] : [],
  };
}

export function requireRoomToken(
  { now }: Work,
  secret: string,
  userId: string,
  { roomName, token }: { roomName: string; token: string },
): void {
  const expires = Number.parseInt(token, 10);
  if (signaturesMatch(token, roomToken(secret, roomName, userId, expires)) && expires > now.getTime()) return;
  throw new Refusal(403, { code: 'bad_room_token', message: phrase('calls.refused.stalePass') });
}
