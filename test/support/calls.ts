import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { DAY_MINUTES, WEEKDAYS, withSpans } from '@mohar/domain/consultations/hours';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { addDays, addMilliseconds, dayInIndia, MINUTE_MS } from '@mohar/domain/india/dates';
import type { Person } from './client';
import { assignedMatter, type MatterOptions } from './matters';
import { buy } from './orders';
import type { TestServer } from './server';

export function buyCall(server: TestServer, person: Person) {
  return buy(server, person, { grants: 'call', variant: 'half_hour' });
}

/** Lets clients book this expert at any hour, with no notice. */
export function openAllHours(expert: Person) {
  const hours = withSpans([], WEEKDAYS, [{ from: 0, to: DAY_MINUTES }]);
  return expert.call(availabilityApi.setHours, { body: { hours, noticeMinutes: 0 } });
}

/** A call on a new matter, by default at 11 tomorrow morning in India. */
export async function bookedCall(
  server: TestServer,
  options: MatterOptions & { startsAt?: string; topic?: string } = {},
) {
  const { topic, startsAt = `${addDays(dayInIndia(server.clock.now()), 1)}T11:00:00+05:30` } = options;
  const matter = await assignedMatter(server, options);
  const { owner, expert } = matter;
  await openAllHours(expert);
  const { id, roomName } = await owner.call(consultationsApi.book, {
    body: { matterId: matter.id, startsAt, topic },
  });
  const params = { consultationId: id };
  return {
    id,
    roomName,
    startsAt,
    params,
    matter,
    owner,
    expert,
    read: (viewer = owner) => viewer.call(consultationsApi.get, { params }),
    /** Sets the server's clock. Negative minutes are before the start. */
    goToMinute: (minutes: number) => server.clock.set(addMilliseconds(startsAt, minutes * MINUTE_MS)),
  };
}

/** Takes a seat in a call's room over a new socket, as the app does. */
export async function enterRoom(person: Person, consultationId: string) {
  const { roomName, token } = await person.call(roomApi.pass, { params: { consultationId } });
  const socket = await person.socket();
  const seatId = crypto.randomUUID();
  socket.send(roomEvents.join, { roomName, token, seatId });
  const { seats } = await socket.next(roomEvents.seats, (room) =>
    room.seats.some((seat) => seat.seatId === seatId),
  );
  return {
    socket,
    seatId,
    seats,
    async hangUp() {
      socket.send(roomEvents.leave, { seatId });
      await socket.next(roomEvents.seats, ({ hungUp }) => hungUp === seatId);
    },
  };
}
