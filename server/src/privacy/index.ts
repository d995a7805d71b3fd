import { privacyApi } from '@mohar/domain/privacy/contract';
import { exportName } from '@mohar/domain/privacy/export-name';
import { create as contentDisposition } from 'content-disposition';
import { FileStore } from '../files/file-store';
import type { FeatureHost } from '../platform/feature-host';
import { countHoldings } from './count-holdings';
import { exportData, limitExports } from './export-data';
import { purgeDueAccounts } from './purge-accounts';
import { cancelDeletion, requestDeletion } from './request-deletion';

export function registerPrivacy(host: FeatureHost): void {
  const { routes, jobs, links } = host;
  const { seller, grievance } = host.settings;
  const files = new FileStore(host);

  routes.handle(privacyApi.operator, async () => ({ name: seller.name, address: seller.address, grievance }));
  routes.handle(privacyApi.holdings, ({ work, actor }) => countHoldings(work, actor.accountId));
  routes.handle(privacyApi.exportLink, async ({ work, actor }) => {
    await limitExports(work, 'links', actor.id);
    return links.make(privacyApi.export, { params: { sessionId: actor.sessionId } }, work);
  });
  routes.handle(privacyApi.export, async ({ work, params, reply }) => {
    const zip = await exportData(work, files, params.sessionId);
    reply.header('content-disposition', contentDisposition(exportName(work.now)));
    return zip;
  });
  routes.handle(privacyApi.requestDeletion, ({ work, actor }) => requestDeletion(work, actor.accountId));
  routes.handle(privacyApi.cancelDeletion, ({ work, actor }) => cancelDeletion(work, actor.accountId));

  jobs.sweep('privacy.purge', purgeDueAccounts);
}
