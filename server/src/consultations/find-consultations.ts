import type { Consultation, Period } from '@mohar/domain/consultations/contract';
import { CALL_MINUTES } from '@mohar/domain/consultations/timing';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { expertCardOf } from '../experts/find-experts';
import { readPage } from '../platform/paging';
import type { Consultations, DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';

export type CallRow = Selectable<Consultations>;
export type CallView = Omit<Consultation, 'startsAt' | 'roomClosesAt'> &
  Pick<CallRow, 'startsAt' | 'roomClosesAt'>;
export type Participant = Pick<Actor, 'id' | 'role'>;

export const callIsUpcoming = sql<boolean>`consultations.status in ('booked', 'live')`;

/** An expert who loses a thread loses sight of its calls too. */
function visibleTo({ id, role }: Participant): RawBuilder<boolean> {
  if (role === 'admin') return sql`true`;
  return role === 'expert'
    ? sql`consultations.expert_id = ${id} and (select expert_id from threads where id = consultations.thread_id) = ${id}`
    : sql`consultations.user_id = ${id}`;
}

function selectViews({ db }: Work, viewer: Participant): SelectQueryBuilder<DB, 'consultations', CallView> {
  return db
    .selectFrom('consultations')
    .select([
      'id',
      'matterId',
      'threadId',
      'topic',
      'startsAt',
      'status',
      'setback',
      'roomName',
      'roomClosesAt',
    ])
    .select(({ ref }) => [
      sql.lit<number>(CALL_MINUTES).as('minutes'),
      sql<string | null>`(select title from matters where id = consultations.matter_id)`.as('matterTitle'),
      sql<CallView['client']>`(
        select json_build_object('id', id, 'name', name) from users where id = consultations.user_id
      )`.as('client'),
      expertCardOf(ref('consultations.expertId')).$notNull().as('expert'),
      sql<boolean>`exists (
        select from room_seats where consultation_id = consultations.id and user_id <> ${viewer.id}
      )`.as('otherIsInRoom'),
    ])
    .where(visibleTo(viewer));
}

export function listConsultations(
  work: Work,
  viewer: Participant,
  query: PageQuery & { period: Period; expertId?: string | null },
): Promise<Page<CallView>> {
  const upcoming = query.period === 'upcoming';
  let calls = selectViews(work, viewer).where(({ not }) => (upcoming ? callIsUpcoming : not(callIsUpcoming)));
  if (query.expertId) calls = calls.where('expertId', '=', query.expertId);
  return readPage(calls, query, { by: ['startsAt', 'id'], direction: upcoming ? 'asc' : 'desc' });
}

export function viewConsultation(work: Work, viewer: Participant, id: string): Promise<CallView> {
  return selectViews(work, viewer)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('call'));
}

/** Narrow it with `where`. Every change to a call or its room is made under this lock. */
export function lockCalls({ db }: Work): SelectQueryBuilder<DB, 'consultations', CallRow> {
  return db.selectFrom('consultations').selectAll().orderBy('id').forNoKeyUpdate();
}

export function lockCallFor(
  work: Work,
  person: Participant,
  key: { id: string } | { roomName: string },
): Promise<CallRow> {
  return lockCalls(work)
    .where((where) => where.and(key))
    .where(visibleTo(person))
    .executeTakeFirstOrThrow(() => notFound('call'));
}
