import { docketApi } from '@mohar/domain/docket/contract';
import { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { staffApi, teamApi } from '@mohar/domain/teams/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import { newEmail, newPhone } from '../../support/server';
import { admin, applicant, either, expert } from '../rule';
import { INVITATION_CODE } from '../team-records';

export const TEAM_RULES = [
  admin(staffApi.list),
  admin(staffApi.add, {
    body: { role: 'paralegal', name: 'Dev Nair', state: 'Delhi', phone: newPhone(), email: newEmail() },
  }),
  admin(staffApi.joinTeam, ({ expertId, spareTeam }) => ({
    params: { expertId, personId: spareTeam.personId },
  })),
  admin(staffApi.leaveTeam, ({ spareTeam }) => ({ params: spareTeam })),
  admin(staffApi.covers),
  admin(staffApi.addCover, ({ expertId, spareExpertId, today, inDays }) => ({
    body: { expertId, personId: spareExpertId, startsOn: today, endsOn: inDays(7) },
  })),
  admin(staffApi.endCover, ({ spareCoverId }) => ({ params: { coverId: spareCoverId } })),

  expert(teamApi.desks),
  expert(teamApi.colleagues),
  expert(teamApi.addCover, ({ spareExpertId, inDays }) => ({
    body: { personId: spareExpertId, startsOn: inDays(1), endsOn: inDays(7) },
  })),
  expert(teamApi.endCover),
  expert(tasksApi.list, { query: { view: 'open' } }),
  expert(tasksApi.list, ({ matterId }) => ({ query: { view: 'open', matterId } })),
  expert(tasksApi.give, ({ matterId, assigneeId }) => ({
    body: { matterId, title: 'Ring the Registry', assigneeId },
  })),
  expert(tasksApi.change, ({ assigneeId, today }) => ({
    body: { title: 'Ring the Registry', assigneeId, dueOn: today },
  })),
  expert(tasksApi.setDone, { body: { isDone: true } }),
  expert(tasksApi.remove),
  either(docketApi.list, ({ assigneeId }) => ({ query: { personId: assigneeId } })),

  applicant(peopleApi.list),
  applicant(peopleApi.invite, { body: { name: 'Kiran Rao', phone: newPhone(), role: 'partner' } }),
  applicant(peopleApi.withdrawInvitation),
  applicant(peopleApi.remove, ({ partnerId }) => ({ params: { personId: partnerId } })),
  applicant(
    peopleApi.handOn,
    ({ partnerId, proofs }) => ({ params: { personId: partnerId }, body: { proof: proofs.nextPhone.proof } }),
    { refusedWith: 400 },
  ),
  applicant(membershipsApi.list),
  applicant(membershipsApi.accept, ({ receivedInvitationId }) => ({
    params: { invitationId: receivedInvitationId },
    body: { code: INVITATION_CODE },
  })),
  applicant(membershipsApi.decline, ({ receivedInvitationId }) => ({
    params: { invitationId: receivedInvitationId },
  })),
  applicant(membershipsApi.switchTo, ({ joinedAccountId }) => ({ params: { accountId: joinedAccountId } })),
  applicant(membershipsApi.leave, ({ joinedAccountId }) => ({ params: { accountId: joinedAccountId } })),
];
