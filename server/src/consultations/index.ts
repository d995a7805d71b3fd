import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { memberLeft } from '../accounts/memberships';
import { matterMoved } from '../matters/move-matter';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { threadAssigned } from '../threads/threads';
import { assignConsultation } from './assign-consultation';
import { addDaysOff, readAvailability, removeDaysOff, setHours } from './availability';
import { bookConsultation } from './book-consultation';
import { callGrant } from './call-grant';
import { cancelConsultation } from './end-consultation';
import { listConsultations, viewConsultation } from './find-consultations';
import { findOpenings, readAllowance } from './find-openings';
import { cancelCallOfAbandoned, handOverCalls } from './follow-changes';
import { findOtherSlots, moveConsultation } from './move-consultation';
import { issueRoomPass, requireRoomToken } from './room-pass';
import { leaveSeats, markConnected, takeSeat, unseat } from './room-seats';
import { dropOldSignals, findSignal, relaySignal } from './room-signals';
import { concludeClosedCalls, sendCallReminders } from './sweeps';

export function registerConsultations({ routes, sockets, jobs, hooks, settings }: FeatureHost): Grants {
  routes.handle(consultationsApi.list, ({ work, actor, query }) => listConsultations(work, actor, query));
  routes.handle(consultationsApi.clock, async ({ work }) => ({ now: work.now }));
  routes.handle(consultationsApi.allowance, ({ work, actor }) => readAllowance(work, actor.accountId));
  routes.handle(consultationsApi.slots, ({ work, actor, query }) =>
    findOpenings(work, actor.accountId, query.matterId),
  );
  routes.handle(consultationsApi.get, ({ work, actor, params }) =>
    viewConsultation(work, actor, params.consultationId),
  );
  routes.handle(consultationsApi.book, async ({ work, actor, body }) => {
    const { id } = await bookConsultation(work, actor.accountId, body);
    return viewConsultation(work, actor, id);
  });
  routes.handle(consultationsApi.otherSlots, ({ work, actor, params }) =>
    findOtherSlots(work, actor, params.consultationId),
  );
  routes.handle(consultationsApi.move, async ({ work, actor, params, body }) => {
    await moveConsultation(work, actor, params.consultationId, new Date(body.startsAt));
    return viewConsultation(work, actor, params.consultationId);
  });
  routes.handle(consultationsApi.cancel, async ({ work, actor, params }) => {
    await cancelConsultation(work, actor, params.consultationId);
    return viewConsultation(work, actor, params.consultationId);
  });
  routes.handle(consultationsApi.listAll, ({ work, actor, query }) => listConsultations(work, actor, query));
  routes.handle(consultationsApi.assign, ({ work, actor, params, body }) =>
    assignConsultation(work, actor, params.consultationId, body.expertId),
  );

  routes.handle(availabilityApi.get, ({ work, actor }) => readAvailability(work, actor.id));
  routes.handle(availabilityApi.setHours, ({ work, actor, body }) => setHours(work, actor.id, body));
  routes.handle(availabilityApi.addDaysOff, ({ work, actor, body }) => addDaysOff(work, actor.id, body));
  routes.handle(availabilityApi.removeDaysOff, ({ work, actor, params }) =>
    removeDaysOff(work, actor.id, params.leaveId),
  );

  routes.handle(roomApi.pass, ({ work, actor, params }) =>
    issueRoomPass(work, settings, actor, params.consultationId),
  );
  sockets.on(roomEvents.join, async ({ data, ...caller }) => {
    requireRoomToken(caller.work, settings.secret, caller.actor.id, data);
    await takeSeat(caller, data.roomName, data.seatId);
  });
  sockets.on(roomEvents.signal, ({ data, ...caller }) => relaySignal(caller, data));
  sockets.on(roomEvents.connected, ({ data, ...caller }) => markConnected(caller, data.seatId));
  sockets.on(roomEvents.leave, ({ data, ...caller }) => leaveSeats(caller, data.seatId));
  sockets.onClose((caller) => leaveSeats(caller));
  sockets.load(roomEvents.relayed, findSignal);

  hooks.on(threadAssigned, handOverCalls);
  hooks.on(memberLeft, unseat);
  hooks.on(matterMoved, cancelCallOfAbandoned);

  jobs.sweep('consultations.remind', sendCallReminders);
  jobs.sweep('consultations.conclude', concludeClosedCalls);
  jobs.sweep('consultations.signals', dropOldSignals);

  return { call: callGrant };
}
