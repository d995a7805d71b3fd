import { STAFF_ROLES } from '@mohar/domain/accounts/roles';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import type { staffApi, StaffMember } from '@mohar/domain/teams/contract';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import { endMembership } from '../accounts/memberships';
import { addUser, isNamed } from '../accounts/users';
import { findExpert } from '../experts/find-experts';
import { notify } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { lockSeats, personNamed, requireUnbarred, takeSeat } from './seats';

type Seat = InputOf<typeof staffApi.joinTeam>['params'];

const teams = sql<StaffMember['teams']>`to_json(array(
  select ${personNamed('holderId')} from memberships
  where person_id = users.id and memberships.role = 'paralegal' order by joined_at, holder_id))`;

function selectStaff({ db }: Work): SelectQueryBuilder<DB, 'users', StaffMember> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'phone', 'email', teams.as('teams')])
    .where('role', 'in', STAFF_ROLES)
    .where('removedAt', 'is', null)
    .$castTo();
}

export function listStaff(
  work: Work,
  { role, search, ...page }: InputOf<typeof staffApi.list>['query'],
): Promise<Page<StaffMember>> {
  const staff = search ? selectStaff(work).where(isNamed(search)) : selectStaff(work);
  return readPage(role ? staff.where('role', '=', role) : staff, page, {
    by: ['name', 'id'],
    direction: 'asc',
  });
}

export function findStaffMember(work: Work, personId: string): Promise<StaffMember> {
  return selectStaff(work)
    .where('id', '=', personId)
    .executeTakeFirstOrThrow(() => notFound('member of staff'));
}

export function addStaffMember(
  work: Work,
  person: InputOf<typeof staffApi.add>['body'],
): Promise<StaffMember> {
  return inTransaction(work, async (work) => {
    const added = await findStaffMember(work, (await addUser(work, person)).id);
    await logChange(work, null, added);
    return added;
  });
}

export function changeTeam(
  work: Work,
  { expertId, personId }: Seat,
  change: 'joined' | 'left',
): Promise<StaffMember> {
  return inTransaction(work, async (work) => {
    await lockSeats(work);
    const expert = await findExpert(work, expertId);
    const before = await findStaffMember(work, personId);
    if (before.role !== 'paralegal') throw conflict('not_a_paralegal', say('teams.notParalegal'));
    const apply = change === 'joined' ? takeSeat : endMembership;
    if (!(await apply(work, { holderId: expertId, personId, role: 'paralegal' }))) return before;
    if (change === 'joined') await requireUnbarred(work, expertId, before);

    await notify(work, {
      userId: personId,
      isPersonal: true,
      topic: 'matters',
      title: phrase(`teams.${change}.title`, { expert: expert.name }),
      body: phrase(`teams.${change}.body`),
      link: '/console',
      mail: true,
    });
    const after = await findStaffMember(work, personId);
    await logChange(work, before, after);
    return after;
  });
}
