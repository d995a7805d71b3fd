import { abroad } from './abroad';
import { account } from './account';
import { alerts } from './alerts';
import { assignment } from './assignment';
import { basket } from './basket';
import { brands } from './brands';
import { calendar } from './calendar';
import { calls } from './calls';
import { chat } from './chat';
import { classes } from './classes';
import { checkout } from './checkout';
import { clients } from './clients';
import { common } from './common';
import { composer } from './composer';
import { copies } from './copies';
import { coverage } from './coverage';
import { devices } from './devices';
import { door } from './door';
import { files } from './files';
import { deadlines } from './deadlines';
import { details } from './details';
import { docket } from './docket';
import { drafting } from './drafting';
import { glossary } from './glossary';
import { grounds } from './grounds';
import { guide } from './guide';
import { help } from './help';
import { home } from './home';
import { inbox } from './inbox';
import { input } from './input';
import { logos } from './logos';
import { intake } from './intake';
import { mails } from './mails';
import { matters } from './matters';
import { menu } from './menu';
import { myData } from './myData';
import { names } from './names';
import { news } from './news';
import { notices } from './notices';
import { offline } from './offline';
import { opposing } from './opposing';
import { orders } from './orders';
import { owners } from './owners';
import { paperwork } from './paperwork';
import { people } from './people';
import { pictures } from './pictures';
import { portfolio } from './portfolio';
import { privacy } from './privacy';
import { profile } from './profile';
import { provisions } from './provisions';
import { quotes } from './quotes';
import { refunds } from './refunds';
import { refusals } from './refusals';
import { requests } from './requests';
import { reminders } from './reminders';
import { renewals } from './renewals';
import { screens } from './screens';
import { shell } from './shell';
import { signIn } from './signIn';
import { sms } from './sms';
import { spending } from './spending';
import { states } from './states';
import { steps } from './steps';
import { story } from './story';
import { tables } from './tables';
import { teams } from './teams';
import { terms } from './terms';
import { tracking } from './tracking';
import { transfers } from './transfers';
import { tracks } from './tracks';
import { upgrade } from './upgrade';
import { uploads } from './uploads';
import { vault } from './vault';
import { watch } from './watch';

export const HINDI = {
  ...abroad,
  ...account,
  ...alerts,
  ...assignment,
  ...basket,
  ...brands,
  ...calendar,
  ...calls,
  ...chat,
  ...classes,
  ...checkout,
  ...clients,
  ...common,
  ...composer,
  ...copies,
  ...coverage,
  ...devices,
  ...door,
  ...files,
  ...deadlines,
  ...details,
  ...docket,
  ...drafting,
  ...glossary,
  ...grounds,
  ...guide,
  ...help,
  ...home,
  ...inbox,
  ...input,
  ...logos,
  ...intake,
  ...mails,
  ...matters,
  ...menu,
  ...myData,
  ...names,
  ...news,
  ...notices,
  ...offline,
  ...opposing,
  ...orders,
  ...owners,
  ...paperwork,
  ...people,
  ...pictures,
  ...portfolio,
  ...privacy,
  ...profile,
  ...provisions,
  ...quotes,
  ...refunds,
  ...refusals,
  ...requests,
  ...reminders,
  ...renewals,
  ...screens,
  ...shell,
  ...signIn,
  ...sms,
  ...spending,
  ...states,
  ...steps,
  ...story,
  ...tables,
  ...teams,
  ...terms,
  ...tracking,
  ...transfers,
  ...tracks,
  ...upgrade,
  ...uploads,
  ...vault,
  ...watch,
};
