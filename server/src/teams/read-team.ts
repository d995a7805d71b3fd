import { usersWhoMay } from '@mohar/domain/access/permissions';
import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import type { Colleague, NamedPerson, teamApi } from '@mohar/domain/teams/contract';
import { sql } from 'kysely';
import { actsFor } from '../platform/access/members';
import { readPage } from '../platform/paging';
import type { Actor, Work } from '../platform/work';
import { selectCovers } from './covers';
import { personNamed } from './seats';

const paralegals = sql<NamedPerson[]>`to_json(array(
  select ${personNamed('personId')} from memberships
  where holder_id = users.id and memberships.role = 'paralegal' order by joined_at, person_id))`;

export async function readTeam(work: Work, actor: Actor): Promise<ReplyOf<typeof teamApi.desks>> {
  const [desks, covers] = await Promise.all([
    work.db
      .selectFrom('users')
      .select(['id', 'name', paralegals.as('paralegals')])
      .where(actsFor(actor, 'firm', 'id'))
      .orderBy(sql`id <> ${actor.id}`)
      .orderBy('name')
      .execute(),
    selectCovers(work)
      .where((where) => where('personId', '=', actor.id).or(actsFor(actor, 'firm', 'expertId')))
      .orderBy('startsOn')
      .execute(),
  ]);
  return {
    desks: desks.map(({ paralegals, ...expert }) => ({
      expert,
      paralegals,
      covers: covers.filter((cover) => cover.expert.id === expert.id),
    })),
    coverToCome: covers.filter(({ expert }) => !actor.deskIds.includes(expert.id)),
  };
}

export function listColleagues({ db }: Work, actor: Actor, page: PageQuery): Promise<Page<Colleague>> {
  const colleagues = db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('role', 'in', usersWhoMay('prepare'))
    .where('removedAt', 'is', null)
    .where('id', '<>', actor.id)
    .$castTo<Colleague>();
  return readPage(colleagues, page, { by: ['name', 'id'], direction: 'asc' });
}
