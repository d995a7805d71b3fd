import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { WEEKDAYS, withSpans } from '@mohar/domain/consultations/hours';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { applicant, either, expert, type Facts } from '../rule';

const message = ({ documentId }: Facts) => ({
  clientId: crypto.randomUUID(),
  body: 'Please see this',
  attachmentId: documentId,
});
const signal = {
  description: { type: 'offer', sdp: 'v=0' },
  candidate: { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
  sending: { audio: true, video: false },
};
// A seat can be lost at any moment, so a frame about one that the socket does not hold is dropped in silence.
const IGNORED = { refusedWith: 200 };

export const TALK_RULES = [
  either(chatApi.threads),
  either(chatApi.threads, { query: { search: 'Gold' } }),
  either(chatApi.unread),
  either(chatApi.search, { query: { search: 'e' } }),
  either(chatApi.conversation),
  either(chatApi.history),
  either(chatApi.send, (facts) => ({ body: message(facts) })),
  either(chatApi.markRead, { body: { position: 1 } }),
  either(chatEvents.send, (facts) => ({ body: { threadId: facts.threadId, ...message(facts) } })),

  either(consultationsApi.list, { query: { period: 'upcoming' } }),
  either(consultationsApi.list, { query: { period: 'past' } }),
  either(consultationsApi.clock),
  applicant(consultationsApi.allowance),
  applicant(consultationsApi.slots),
  applicant(consultationsApi.slots, ({ matterId }) => ({ query: { matterId } })),
  applicant(consultationsApi.book, ({ patentId, inDays }) => ({
    body: { matterId: patentId, startsAt: `${inDays(2)}T15:00:00+05:30` },
  })),
  either(consultationsApi.get),
  applicant(consultationsApi.otherSlots),
  applicant(consultationsApi.move, ({ laterCallId, inDays }) => ({
    params: { consultationId: laterCallId },
    body: { startsAt: `${inDays(2)}T16:00:00+05:30` },
  })),
  either(consultationsApi.cancel, ({ laterCallId }) => ({ params: { consultationId: laterCallId } })),

  expert(availabilityApi.get),
  expert(availabilityApi.setHours, {
    body: { hours: withSpans([], WEEKDAYS.slice(0, 1), [{ from: 600, to: 720 }]), noticeMinutes: 0 },
  }),
  expert(availabilityApi.addDaysOff, ({ today, inDays }) => ({
    body: { firstDay: today, lastDay: inDays(4), cancelCalls: true },
  })),
  expert(availabilityApi.removeDaysOff),

  either(roomApi.pass),
  applicant(roomEvents.join, ({ roomName, roomToken }) => ({
    body: { roomName, token: roomToken, seatId: crypto.randomUUID() },
  })),
  expert(roomEvents.join, ({ roomName, expertRoomToken }) => ({
    body: { roomName, token: expertRoomToken, seatId: crypto.randomUUID() },
  })),
  applicant(roomEvents.signal, ({ seatId, expertSeatId }) => ({
    body: { from: seatId, to: expertSeatId, signal },
  })),
  expert(roomEvents.signal, ({ seatId, expertSeatId }) => ({
    body: { from: expertSeatId, to: seatId, signal },
  })),
  ...[roomEvents.connected, roomEvents.leave].flatMap((event) => [
    applicant(event, ({ seatId }) => ({ body: { seatId } }), IGNORED),
    expert(event, ({ expertSeatId }) => ({ body: { seatId: expertSeatId } }), IGNORED),
  ]),
];
