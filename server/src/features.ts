import { registerAccounts } from './accounts';
import { registerCatalogue } from './catalogue';
import { registerChat } from './chat';
import { registerClasses } from './classes';
import { registerConsole } from './console';
import { registerConsultations } from './consultations';
import { registerDocket } from './docket';
import { registerDocuments } from './documents';
import { registerExperts } from './experts';
import { registerFiles } from './files';
import { registerInvoices } from './invoices';
import { registerJournal } from './journal';
import { registerMatters } from './matters';
import { registerNameCheck } from './name-check';
import { registerNews } from './news';
import { registerNotifications } from './notifications';
import { registerOperations } from './operations';
import { registerOrders } from './orders';
import { registerOverview } from './overview';
import { registerPaperwork } from './paperwork';
import { registerPortfolio } from './portfolio';
import { registerPrivacy } from './privacy';
import { registerProfile } from './profile';
import { registerRegister } from './register';
import { registerRenewals } from './renewals';
import { registerRequests } from './requests';
import { registerSpending } from './spending';
import { registerWatch } from './watch';
import type { FeatureHost } from './platform/feature-host';

export function registerFeatures(host: FeatureHost): void {
  // A feature that sells something returns how to check, fulfil and revoke it.
  registerOrders(host, {
    ...registerMatters(host),
    ...registerConsultations(host),
    ...registerRenewals(host),
    ...registerWatch(host),
    ...registerDocket(host),
  });

  registerNotifications(host);
  registerAccounts(host);
  registerExperts(host);
  registerFiles(host);
  registerCatalogue(host);
  registerInvoices(host);
  registerSpending(host);
  registerDocuments(host);
  registerRegister(host);
  registerClasses(host);
  registerNameCheck(host);
  registerRequests(host);
  registerPaperwork(host);
  registerChat(host);
  registerPortfolio(host);
  registerJournal(host);
  registerNews(host);
  registerConsole(host);
  registerOverview(host);
  registerProfile(host);
  registerPrivacy(host);
  registerOperations(host);
}
