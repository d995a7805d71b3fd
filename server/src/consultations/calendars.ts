import { USUAL_SCHEDULE, type WeeklyHours } from '@mohar/domain/consultations/hours';
import type { Calendar } from '@mohar/domain/consultations/slots';
import { CALL_MS } from '@mohar/domain/consultations/timing';
import { addMilliseconds, dayInIndia } from '@mohar/domain/india/dates';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { desksAgainst } from '../experts/may-act';
import { takeLock, type Work } from '../platform/work';

const CONSULTANTS_OFFERED = 100;

export interface ExpertCalendar extends Calendar {
  expertId: string;
}

/**
 * Taken before anything that decides by a calendar or changes one. A booking may choose among all the experts,
 * so there is one lock for them all. Lock a matter or thread before it, and a call after it.
 */
export function lockCalendars(work: Work): Promise<void> {
  return takeLock(work, 'calendars');
}

function takenTimes(now: Date, whose: RawBuilder<unknown>): RawBuilder<number[]> {
  return sql`to_json(array(
    select extract(epoch from starts_at) * 1000 from consultations
    where ${whose} and status <> 'cancelled' and starts_at > ${addMilliseconds(now, -CALL_MS)}
  ))`;
}

export type Experts = RawBuilder<boolean>;

export const allConsultants: Experts = sql`takes_new_work and 'consult' = any(services)`;

/** This expert or, for a call with no matter, the least loaded consultants and the one who knows the question. */
export function expertsToCall(expertId: string | null, familiarId: string | null = null): Experts {
  if (expertId) return sql`experts.user_id = ${expertId}`;
  return sql`${allConsultants} and experts.user_id = any (${familiarId}::uuid || array(
    select user_id from experts where ${allConsultants} order by active_matters limit ${CONSULTANTS_OFFERED}
  ))`;
}

/** A client's own calls count as taken. */
export async function readCalendars(
  { db, now }: Work,
  experts: Experts,
  clientId: string | null,
): Promise<ExpertCalendar[]> {
  const rows = await db
    .selectFrom('experts')
    .leftJoin('expertHours', 'expertHours.expertId', 'experts.userId')
    .select(({ selectFrom }) => [
      'experts.userId as expertId',
      'hours',
      'noticeMinutes',
      jsonArrayFrom(
        selectFrom('daysOff')
          .select(['firstDay', 'lastDay'])
          .whereRef('daysOff.expertId', '=', 'experts.userId')
          .where('lastDay', '>=', dayInIndia(now)),
      ).as('daysOff'),
      takenTimes(now, sql`consultations.expert_id = experts.user_id`).as('expertBusy'),
      takenTimes(now, sql`consultations.user_id = ${clientId}`).as('clientBusy'),
    ])
    .where(experts)
    .$call((query) => (clientId ? query.where('experts.userId', 'not in', desksAgainst(clientId)) : query))
    .execute();
  return rows.map(({ hours, noticeMinutes, expertBusy, clientBusy, ...row }) => ({
    ...row,
    hours: (hours as WeeklyHours | null) ?? USUAL_SCHEDULE.hours,
    noticeMinutes: noticeMinutes ?? USUAL_SCHEDULE.noticeMinutes,
    taken: [...expertBusy, ...clientBusy],
  }));
}
