import { BOOKING_DAYS } from '@mohar/domain/consultations/slots';
import { CALL_MINUTES } from '@mohar/domain/consultations/timing';
import { shape } from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Grant } from '../orders/grant';
import { markStale } from '../platform/realtime';
import { lockCalendars } from './calendars';
import { callOff } from './end-consultation';
import { lockCalls } from './find-consultations';

/** Sells one call, to be booked whenever the buyer likes. */
export const callGrant: Grant = {
  async check(work, { intake }) {
    return {
      intake: parseInput(shape({}), intake, work),
      title: phrase('orders.subject.call'),
      summary: [
        {
          label: phrase('calls.order.length'),
          value: phrase('calls.order.minutes', { minutes: CALL_MINUTES }),
        },
        {
          label: phrase('calls.slots.time'),
          value: phrase('calls.order.timeChosenLater', { days: BOOKING_DAYS }),
        },
      ],
    };
  },

  async fulfil(work, { id, userId }) {
    await work.db.insertInto('callCredits').values({ orderId: id, userId, boughtAt: work.now }).execute();
    await markStale(work, [userId], 'consultations');
    return { link: '/book-call' };
  },

  async revoke(work, { id, userId }) {
    await lockCalendars(work);
    const call = await lockCalls(work)
      .where('id', '=', work.db.selectFrom('callCredits').select('consultationId').where('orderId', '=', id))
      .where('roomClosesAt', '>', work.now)
      .executeTakeFirst();
    if (call) await callOff(work, call, 'refunded');
    await work.db.deleteFrom('callCredits').where('orderId', '=', id).execute();
    await markStale(work, [userId], 'consultations');
  },
};
