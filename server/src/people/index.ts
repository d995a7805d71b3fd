import { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { memberLeft } from '../accounts/memberships';
import { describeUser } from '../accounts/users';
import type { FeatureHost } from '../platform/feature-host';
import { requireProof } from '../profile/prove-identity';
import { handAccountOn } from './hand-on';
import {
  acceptInvitation,
  dropExpiredInvitations,
  dropInvitation,
  dropInvitationsBy,
  invite,
  selectReceived,
  selectSent,
} from './invitations';
import { listAccounts, listMembers, removeMember, switchAccount } from './members';

export function registerPeople({ routes, jobs, hooks }: FeatureHost): void {
  routes.handle(peopleApi.list, async ({ work, actor }) => ({
    members: await listMembers(work, actor.accountId),
    invitations: await selectSent(work, actor.accountId).execute(),
  }));
  routes.handle(peopleApi.invite, ({ work, actor, body }) => invite(work, actor, body));
  routes.handle(peopleApi.withdrawInvitation, ({ work, actor, params }) =>
    dropInvitation(work, selectSent(work, actor.accountId), params.invitationId),
  );
  routes.handle(peopleApi.remove, ({ work, actor, params }) =>
    removeMember(work, actor.id, actor.accountId, params.personId),
  );
  routes.handle(peopleApi.handOn, async ({ work, actor, params, body }) => {
    await requireProof(work, actor, body.proof);
    return handAccountOn(work, actor.id, params.personId);
  });

  routes.handle(membershipsApi.list, async ({ work, actor }) => ({
    accounts: await listAccounts(work, actor.id),
    invitations: await selectReceived(work, actor.id).execute(),
  }));
  routes.handle(membershipsApi.accept, ({ work, actor, params, body }) =>
    acceptInvitation(work, actor.id, params.invitationId, body.code),
  );
  routes.handle(membershipsApi.decline, ({ work, actor, params }) =>
    dropInvitation(work, selectReceived(work, actor.id), params.invitationId),
  );
  routes.handle(membershipsApi.switchTo, ({ work, actor, params }) =>
    switchAccount(work, actor.id, params.accountId),
  );
  routes.handle(membershipsApi.leave, async ({ work, actor, params }) => {
    await removeMember(work, actor.id, params.accountId, actor.id);
    return describeUser(work, actor.id);
  });

  hooks.on(memberLeft, dropInvitationsBy);
  jobs.sweep('people.invitations', dropExpiredInvitations);
}
