import { clientsApi } from '@mohar/domain/clients/contract';
import { accountCreated } from '../accounts/sign-up';
import { findUserBy } from '../accounts/users';
import { cardOf } from '../matters/find-matter';
import type { FeatureHost } from '../platform/feature-host';
import { findClient, listClientMatters, listClients } from './find-clients';
import { takeUpInvitation } from './hand-portfolio-over';
import { invitationJob, inviteAllClients, inviteClient } from './invite-clients';
import { addClient, changeClient, openClientMatter } from './save-client';

export function registerClients({ routes, hooks, jobs, ports, settings }: FeatureHost): void {
  const firm = { name: settings.seller.name, webUrl: settings.webUrl };

  routes.handle(clientsApi.list, ({ work, actor, query }) => listClients(work, actor, query));
  routes.handle(clientsApi.get, ({ work, actor, params }) => findClient(work, actor, params.clientId));
  routes.handle(clientsApi.add, ({ work, actor, body }) => addClient(work, actor, body));
  routes.handle(clientsApi.change, ({ work, actor, params, body }) =>
    changeClient(work, actor, params.clientId, body),
  );
  routes.handle(clientsApi.matters, (call) => listClientMatters(call.work, call.actor, call));
  routes.handle(clientsApi.addMatter, ({ work, actor, params, body }) =>
    openClientMatter(work, actor, params.clientId, body).then(cardOf),
  );
  routes.handle(clientsApi.invite, ({ work, actor, params, body }) =>
    inviteClient(work, firm, actor, params.clientId, body.isSameClient),
  );
  routes.handle(clientsApi.inviteAll, ({ work, actor }) => inviteAllClients(work, firm, actor));

  hooks.on(accountCreated, takeUpInvitation);
  jobs.handle(invitationJob, async (work, { to }) => {
    const language = (await findUserBy(work, 'phone', to))?.language ?? null;
    await ports.sms.send({ to, language, template: 'portfolio', values: [firm.name] });
  });
}
