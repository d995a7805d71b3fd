import { addDays } from '@mohar/domain/india/dates';
import { acceptInvitation, invite } from '@mohar/server/src/people/invitations';
import { giveTask } from '@mohar/server/src/teams/change-tasks';
import { addCover } from '@mohar/server/src/teams/covers';
import { changeTeam } from '@mohar/server/src/teams/staff';
import { DEMO_PEOPLE } from '../logins';
import { daysAgo, type Stage, type Story } from '../stage';

const GUESTS = [
  ['owner', 'partner'],
  ['largeOwner', 'accountant'],
  ['owner', 'accountant'],
] as const;

export async function* teams(stage: Stage): Story {
  const { people, today } = stage;
  const { expert, paralegal, busyExpert } = people;
  yield daysAgo(stage, 1);
  for (const [host, role] of GUESTS) {
    const { name, phone } = DEMO_PEOPLE[role];
    const { id, code } = await invite(stage, people[host], { name, phone, role });
    await acceptInvitation(stage, people[role].id, id, code);
  }

  await changeTeam(stage, { expertId: expert.id, personId: paralegal.id }, 'joined');
  await addCover(stage, {
    expertId: expert.id,
    personId: busyExpert.id,
    startsOn: addDays(today, 20),
    endsOn: addDays(today, 27),
  });
  const { id: matterId } = await stage.db
    .selectFrom('matters')
    .select('id')
    .where((where) => where.and({ expertId: expert.id, status: 'objected' }))
    .executeTakeFirstOrThrow();
  await giveTask(stage, expert, {
    matterId,
    title: 'Collect the earliest invoices and number them as exhibits',
    assigneeId: paralegal.id,
    dueOn: addDays(today, 2),
  });
  await giveTask(
    stage,
    { ...paralegal, deskIds: [expert.id] },
    { matterId, title: 'Read the draft reply', assigneeId: expert.id },
  );
}
