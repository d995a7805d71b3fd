import { peopleApi } from '@mohar/domain/people/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import type { Person } from '../support/client';
import { newPhone, type TestServer } from '../support/server';
import { coverFor, guestOf } from '../support/teams';

export const INVITATION_CODE = '246810';

/** The applicant has a partner and is a guest elsewhere, with an invitation each way. The expert has cover to come. */
export async function teamRecordsOf(server: TestServer, applicant: Person, expert: Person, matterId: string) {
  const invite = async (by: Person, phone: string) =>
    (await by.call(peopleApi.invite, { body: { name: 'Guest', phone, role: 'accountant' } })).id;
  const host = await server.applicant();
  // Joining by invitation would close the socket that is seated in the call.
  const joined = { holderId: host.id, personId: applicant.id, joinedAt: server.clock.now() };
  await server.db
    .insertInto('memberships')
    .values({ ...joined, role: 'accountant' })
    .execute();
  const receivedInvitationId = await invite(await server.applicant(), applicant.user.phone);
  await server.db.updateTable('invitations').set({ code: INVITATION_CODE }).execute();
  const standIn = await server.expert({ takesNewWork: false });
  const task = { matterId, title: 'Check the label', assigneeId: expert.id };
  return {
    joinedAccountId: host.id,
    receivedInvitationId,
    invitationId: await invite(applicant, newPhone()),
    partnerId: (await guestOf(server, applicant, 'partner')).id,
    coverId: (await coverFor(server, expert, standIn, '2099-01-01', '2099-01-09')).id,
    taskId: (await expert.call(tasksApi.give, { body: task })).id,
  };
}
