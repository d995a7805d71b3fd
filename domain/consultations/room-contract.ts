import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, shape, verbatim, wholeNumber, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { clientEvent, serverEvent } from '../contract/socket';
import { consultationParams } from './contract';

const roomPass = shape({
  roomName: reply.text,
  token: reply.text,
  expiresAt: reply.instant,
  iceServers: reply.list(
    shape({ urls: reply.list(reply.text), username: reply.text, credential: reply.text }),
  ),
});
export type RoomPass = InferType<typeof roomPass>;

export const roomApi = {
  pass: endpoint({
    method: 'POST',
    path: '/consultations/:consultationId/room-token',
    summary: "A short-lived token for the call's room, with the relay's credentials",
    roles: WHO_MAY.attendCalls,
    params: consultationParams,
    response: roomPass,
  }),
};

const signal = shape({
  description: shape({
    type: choice(['offer', 'answer']),
    sdp: verbatim('Give the session description', 32_000),
  })
    .optional()
    .default(undefined),
  candidate: shape({
    candidate: verbatim('Give the candidate', 1000),
    sdpMid: verbatim("Give the candidate's media id", 64),
    sdpMLineIndex: wholeNumber("Give the candidate's media line", 0, 16),
  })
    .optional()
    .default(undefined),
  sending: shape({ audio: yesOrNo(), video: yesOrNo() }).optional().default(undefined),
});
export type Signal = InferType<typeof signal>;

/** A device names its own seat, and takes a new one whenever it needs a new connection to the other person. */
const seat = shape({ userId: reply.id, seatId: reply.id, offers: reply.flag });
export type Seat = InferType<typeof seat>;

const roles = WHO_MAY.attendCalls;

export const roomEvents = {
  join: clientEvent({
    name: 'room.join',
    roles,
    data: shape({ roomName: id(), token: verbatim('Give the room token'), seatId: id() }),
  }),
  signal: clientEvent({ name: 'room.signal', roles, data: shape({ from: id(), to: id(), signal }) }),
  /** Sound and picture can now travel between the two. */
  connected: clientEvent({ name: 'room.connected', roles, data: shape({ seatId: id() }) }),
  leave: clientEvent({ name: 'room.leave', roles, data: shape({ seatId: id() }) }),

  /** `hungUp` tells a seat that was given up from one whose socket dropped while its call may go on. */
  seats: serverEvent({
    name: 'room.seats',
    data: shape({ roomName: reply.text, seats: reply.list(seat), hungUp: reply.id.nullable() }),
  }),
  relayed: serverEvent({ name: 'room.signal', data: shape({ from: reply.id, to: reply.id, signal }) }),
  closed: serverEvent({ name: 'room.closed', data: shape({ roomName: reply.text }) }),
};
