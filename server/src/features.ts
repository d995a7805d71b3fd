import { registerAbroad } from './abroad';
import { registerAccounts } from './accounts';
import { registerBrands } from './brands';
import { registerCatalogue } from './catalogue';
import { registerChat } from './chat';
import { registerClasses } from './classes';
import { registerClients } from './clients';
import { registerConsole } from './console';
import { registerConsultations } from './consultations';
import { registerCopies } from './copies';
import { registerDocket } from './docket';
import { registerDocuments } from './documents';
import { registerDrafting } from './drafting';
import { registerExperts } from './experts';
import { registerFiles } from './files';
import { registerFrontDoor } from './front-door';
import { registerInbox } from './inbox';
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
import { registerPeople } from './people';
import { registerPortfolio } from './portfolio';
import { registerPrivacy } from './privacy';
import { registerProfile } from './profile';
import { registerRegister } from './register';
import { registerRenewals } from './renewals';
import { registerRequests } from './requests';
import { registerSpending } from './spending';
import { registerTeams } from './teams';
import { registerTransfers } from './transfers';
import { registerWatch } from './watch';
import type { FeatureHost } from './platform/feature-host';

export function registerFeatures(host: FeatureHost): void {
  // A feature that sells something returns how to check, fulfil and revoke it.
  const grants = {
    ...registerMatters(host),
    ...registerConsultations(host),
    ...registerRenewals(host),
    ...registerWatch(host),
    ...registerCopies(host),
    ...registerDocket(host),
    ...registerPortfolio(host),
  };
  registerOrders(host, grants);
  registerTransfers(host, grants);

  registerNotifications(host);
  registerAccounts(host);
  registerExperts(host);
  registerFiles(host);
  registerCatalogue(host);
  registerFrontDoor(host);
  registerInvoices(host);
  registerSpending(host);
  registerDocuments(host);
  registerRegister(host);
  registerClasses(host);
  registerNameCheck(host);
  registerRequests(host);
  registerPaperwork(host);
  registerDrafting(host);
  registerChat(host);
  registerClients(host);
  registerJournal(host);
  registerInbox(host);
  registerNews(host);
  registerAbroad(host);
  registerBrands(host);
  registerConsole(host);
  registerTeams(host);
  registerPeople(host);
  registerOverview(host);
  registerProfile(host);
  registerPrivacy(host);
  registerOperations(host);
}
