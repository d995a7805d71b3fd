import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, instant, line, optional, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { expertCard } from '../experts/contract';
import { phrase } from '../wording/phrase';
import { CONSULTATION_STATUSES, OBSTACLES, SETBACKS } from './status';

const status = reply.oneOf(CONSULTATION_STATUSES);

const consultation = shape({
  id: reply.id,
  /** Null for a call that was bought by itself. */
  matterId: reply.id.nullable(),
  matterTitle: reply.text.nullable(),
  threadId: reply.id,
  topic: reply.text.nullable(),
  client: shape({ id: reply.id, name: reply.text }),
  expert: expertCard,
  startsAt: reply.instant,
  minutes: reply.number,
  status,
  setback: reply.oneOf(SETBACKS).nullable(),
  /** The two have had their talk, so the call can no longer be cancelled or given back. */
  isHeld: reply.flag,
  roomName: reply.text,
  roomClosesAt: reply.instant,
  otherIsInRoom: reply.flag,
  /** Who booked, moved or cancelled it last, unless the reader did. */
  changedBy: reply.text.nullable(),
});
export type Consultation = InferType<typeof consultation>;

const openings = shape({
  matterTitle: reply.text.nullable(),
  /** Null when the call goes to whichever expert is free. */
  expert: expertCard.nullable(),
  obstacle: reply.oneOf(OBSTACLES).nullable(),
  /** The matter's call that is already booked. */
  upcomingId: reply.id.nullable(),
  days: reply.list(shape({ day: reply.day, slots: reply.list(reply.instant) })),
});
export type Openings = InferType<typeof openings>;

const allowance = shape({
  /** Calls bought and not yet booked. */
  credits: reply.number,
  matters: reply.list(shape({ id: reply.id, title: reply.text, expertName: reply.text })),
});
export type Allowance = InferType<typeof allowance>;

const PERIODS = ['upcoming', 'past'] as const;
export type Period = (typeof PERIODS)[number];

export const consultationParams = shape({ consultationId: id() });

export const consultationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/consultations',
    summary: 'Upcoming calls, soonest first, or past calls, latest first',
    roles: WHO_MAY.talk,
    query: shape({ period: choice(PERIODS), ...pageQuery }),
    response: reply.page(consultation),
  }),
  clock: endpoint({
    method: 'GET',
    path: '/clock',
    summary: "The server's time, by which calls open and close",
    roles: WHO_MAY.talk,
    response: shape({ now: reply.instant }),
  }),
  allowance: endpoint({
    method: 'GET',
    path: '/consultations/allowance',
    summary: 'Unused calls, and the latest matters on which a call can be booked',
    roles: WHO_MAY.instruct,
    response: allowance,
  }),
  slots: endpoint({
    method: 'GET',
    path: '/consultations/slots',
    summary: "Free slots for 14 days, with a matter's expert or with any consulting expert",
    roles: WHO_MAY.instruct,
    query: shape({ matterId: optional(id()) }),
    response: openings,
  }),
  book: endpoint({
    method: 'POST',
    path: '/consultations',
    summary: 'Book a call on a matter, or with a bought call',
    roles: WHO_MAY.instruct,
    body: shape({
      matterId: optional(id()),
      startsAt: instant(phrase('calls.slots.chooseTime')),
      topic: optional(line(phrase('calls.input.topic'), 120)),
    }),
    response: consultation,
  }),
  get: endpoint({
    method: 'GET',
    path: '/consultations/:consultationId',
    summary: 'One call',
    roles: WHO_MAY.talk,
    params: consultationParams,
    response: consultation,
  }),
  otherSlots: endpoint({
    method: 'GET',
    path: '/consultations/:consultationId/slots',
    summary: 'The free slots that a call can move to, with the same expert',
    roles: WHO_MAY.instruct,
    params: consultationParams,
    response: openings.pick(['days']),
  }),
  move: endpoint({
    method: 'PUT',
    path: '/consultations/:consultationId/time',
    summary: 'Move a call to another time, while it could still be cancelled',
    roles: WHO_MAY.instruct,
    params: consultationParams,
    body: shape({ startsAt: instant(phrase('calls.slots.chooseTime')) }),
    response: consultation,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/consultations/:consultationId/cancel',
    summary: 'Cancel a call',
    roles: WHO_MAY.attendCalls,
    params: consultationParams,
    response: consultation,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/consultations',
    summary: 'List every call, or those of one expert',
    roles: WHO_MAY.operate,
    query: shape({ period: choice(PERIODS), expertId: optional(id()), ...pageQuery }),
    response: reply.page(consultation),
  }),
  assign: endpoint({
    method: 'PUT',
    path: '/admin/consultations/:consultationId/expert',
    summary: 'Give a call that has no matter, and its chat, to an expert who is free then',
    roles: WHO_MAY.operate,
    params: consultationParams,
    body: shape({ expertId: id() }),
    response: consultation,
  }),
};

export const consultationEvents = {
  updated: serverEvent({ name: 'consultation.updated', data: shape({ consultationId: reply.id, status }) }),
};
