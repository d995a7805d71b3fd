import { may } from '@mohar/domain/access/permissions';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, daysBetween } from '@mohar/domain/india/dates';
import {
  type DeskCover,
  LONGEST_COVER_DAYS,
  MAX_COVERS_OF_A_DESK,
  type staffApi,
} from '@mohar/domain/teams/contract';
import { phrase, say } from '@mohar/domain/wording/phrase';
import type { SelectQueryBuilder } from 'kysely';
import { endMembership, type Membership } from '../accounts/memberships';
import { findExpert } from '../experts/find-experts';
import { findBarToSeat } from '../experts/may-act';
import { type Notice, notifyAll } from '../notifications/notify';
import { tellStaff } from '../notifications/tell-staff';
import { logChange } from '../platform/admin-log';
import { readPage } from '../platform/paging';
import { markStale } from '../platform/realtime';
import type { DB } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { lockSeats, personNamed, requireUnbarred, takeSeat } from './seats';
import { findStaffMember } from './staff';

type NewCover = InputOf<typeof staffApi.addCover>['body'];
type News = 'arranged' | 'calledOff' | 'barred';

export function selectCovers({ db }: Work): SelectQueryBuilder<DB, 'covers', DeskCover> {
  return db
    .selectFrom('covers')
    .select(['id', 'startsOn', 'endsOn', 'hasBegun'])
    .select([personNamed('expertId').as('expert'), personNamed('personId').as('person')]);
}

export function listCovers(work: Work, page: PageQuery): Promise<Page<DeskCover>> {
  return readPage(selectCovers(work), page, { by: ['startsOn', 'id'], direction: 'asc' });
}

function seatOf({ expert, person }: DeskCover): Membership {
  return { holderId: expert.id, personId: person.id, role: 'cover' };
}

function noticeOf(
  { expert, person, startsOn, endsOn }: DeskCover,
  news: News,
): Pick<Notice, 'topic' | 'title' | 'body'> {
  return {
    topic: 'matters',
    title: phrase(`teams.cover.${news}.title`, { name: person.name, expert: expert.name }),
    body: phrase(`teams.cover.${news}.body`, { startsOn, endsOn }),
  };
}

async function tellBoth(work: Work, cover: DeskCover, news: News): Promise<void> {
  const both = [cover.expert.id, cover.person.id];
  const notice = { ...noticeOf(cover, news), isPersonal: true, link: '/team', mail: true };
  await notifyAll(
    work,
    both.map((userId) => ({ ...notice, userId })),
  );
  await markStale(work, both, 'team');
}

async function dropCover(work: Work, cover: DeskCover): Promise<void> {
  await work.db.deleteFrom('covers').where('id', '=', cover.id).execute();
  if (cover.hasBegun) await endMembership(work, seatOf(cover));
}

async function beginCover(work: Work, cover: DeskCover): Promise<void> {
  if (await findBarToSeat(work, cover.expert.id, cover.person.id)) {
    await dropCover(work, cover);
    await tellBoth(work, cover, 'barred');
    return tellStaff(work, 'operate', noticeOf(cover, 'barred'));
  }
  await work.db.updateTable('covers').set({ hasBegun: true }).where('id', '=', cover.id).execute();
  await takeSeat(work, seatOf(cover));
}

/** Begins and ends cover as its dates say. */
export async function followCoverDates(work: Work): Promise<void> {
  const today = dayInIndia(work.now);
  // The earlier of two periods that follow each other must end before the later begins.
  const findDue = (work: Work): Promise<DeskCover[]> =>
    selectCovers(work).where('changesOn', '<=', today).orderBy('startsOn').execute();
  if ((await findDue(work)).length === 0) return;
  await inTransaction(work, async (work) => {
    await lockSeats(work);
    for (const cover of await findDue(work))
      await (cover.endsOn < today ? dropCover : beginCover)(work, cover);
  });
}

function requireSensible({ expertId, personId, startsOn, endsOn }: NewCover, today: Day): void {
  if (personId === expertId) throw invalidFields({ personId: say('teams.cover.self') });
  if (endsOn < startsOn) throw invalidFields({ endsOn: say('teams.cover.backwards') });
  if (endsOn < today) throw invalidFields({ endsOn: say('teams.cover.past') });
  if (daysBetween(startsOn, endsOn) >= LONGEST_COVER_DAYS)
    throw invalidFields({ endsOn: say('teams.cover.tooLong', { days: LONGEST_COVER_DAYS }) });
}

export function addCover(work: Work, wanted: NewCover): Promise<DeskCover> {
  const { expertId, personId, startsOn, endsOn } = wanted;
  return inTransaction(work, async (work) => {
    requireSensible(wanted, dayInIndia(work.now));
    await lockSeats(work);
    await findExpert(work, expertId);
    const person = await findStaffMember(work, personId);
    if (!may(person, 'prepare')) throw invalidFields({ personId: say('teams.cover.notDeskStaff') });

    const others = await selectCovers(work).where('expertId', '=', expertId).execute();
    const clash = others.find(
      (one) => one.person.id === personId && one.startsOn <= endsOn && startsOn <= one.endsOn,
    );
    if (clash?.startsOn === startsOn && clash.endsOn === endsOn) return clash;
    if (clash)
      throw conflict(
        'cover_overlaps',
        say('teams.cover.overlaps', { name: person.name, startsOn: clash.startsOn, endsOn: clash.endsOn }),
      );
    if (others.length >= MAX_COVERS_OF_A_DESK)
      throw conflict('too_much_cover', say('teams.cover.tooMany', { count: MAX_COVERS_OF_A_DESK }));

    const { id } = await work.db
      .insertInto('covers')
      .values(wanted)
      .returning('id')
      .executeTakeFirstOrThrow();
    await requireUnbarred(work, expertId, person);
    await followCoverDates(work);
    const cover = await selectCovers(work).where('id', '=', id).executeTakeFirstOrThrow();
    await tellBoth(work, cover, 'arranged');
    await logChange(work, null, cover);
    return cover;
  });
}

/** With an `expertId`, only cover of that desk. */
export function endCover(work: Work, which: { id: string; expertId?: string }): Promise<void> {
  return inTransaction(work, async (work) => {
    await lockSeats(work);
    const cover = await selectCovers(work)
      .where((where) => where.and(which))
      .executeTakeFirstOrThrow(() => notFound('cover'));
    await dropCover(work, cover);
    await tellBoth(work, cover, 'calledOff');
    await logChange(work, cover, null);
  });
}

/** For someone who leaves the firm: the cover that they give, and that of their desk. */
export async function endCoversAround(work: Work, userId: string): Promise<void> {
  const covers = await selectCovers(work)
    .where((where) => where.or({ expertId: userId, personId: userId }))
    .execute();
  for (const { id } of covers) await endCover(work, { id });
}
