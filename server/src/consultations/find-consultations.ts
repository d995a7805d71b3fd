import { may, type Side, sideOf } from '@mohar/domain/access/permissions';
import type { Consultation, Period } from '@mohar/domain/consultations/contract';
import type { NextCall } from '@mohar/domain/consultations/home-part';
import { CALL_MINUTES } from '@mohar/domain/consultations/timing';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { expertCardOf } from '../experts/find-experts';
import { nameOf, namesStaff, visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Consultations, DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';

export type CallRow = Selectable<Consultations>;
export type CallView = Omit<Consultation, 'startsAt' | 'roomClosesAt'> &
  Pick<CallRow, 'startsAt' | 'roomClosesAt'>;
export type Participant = Pick<Actor, 'id' | 'role'>;

export const callIsUpcoming = sql<boolean>`consultations.status in ('booked', 'live')`;

/** An expert who loses a thread loses sight of its calls too. */
function callIsVisibleTo(person: Participant): RawBuilder<boolean> {
  if (may(person, 'operate')) return sql`true`;
  return sql`${visibleTo(person.id, 'consultations', { side: sideOf(person) })} and (
    select ${visibleTo(person.id, 'threads')} from threads where id = consultations.thread_id)`;
}

function otherIsInRoom(side: Side): RawBuilder<boolean> {
  return sql`exists (select from room_seats where consultation_id = consultations.id and ${namesStaff('roomSeats.userId')} = ${sql.lit(side === 'client')})`;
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
      'isHeld',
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
      otherIsInRoom(sideOf(viewer)).as('otherIsInRoom'),
      sql<string | null>`case when changed_by <> ${viewer.id} then ${nameOf('changedBy')} end`.as(
        'changedBy',
      ),
    ])
    .where(callIsVisibleTo(viewer));
}

export function selectNextCall(
  clientId: Expression<string>,
): SelectQueryBuilder<DB, 'consultations', Sendable<NonNullable<NextCall>>> {
  return expressionBuilder<DB>()
    .selectFrom('consultations')
    .select([
      'consultations.id',
      'startsAt',
      sql<string>`(select name from users where id = consultations.expert_id)`.as('expertName'),
      otherIsInRoom('client').as('expertIsInRoom'),
    ])
    .where(visibleTo(clientId, 'consultations', { side: 'client' }))
    .where(callIsUpcoming)
    .orderBy('startsAt')
    .limit(1);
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
    .where(callIsVisibleTo(person))
    .executeTakeFirstOrThrow(() => notFound('call'));
}
