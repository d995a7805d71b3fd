import { abroad } from './abroad';
import { account } from './account';
import { alerts } from './alerts';
import { assignment } from './assignment';
import { basket } from './basket';
import { brands } from './brands';
import { calendar } from './calendar';
import { calls } from './calls';
import { chat } from './chat';
import { checkout } from './checkout';
import { classes } from './classes';
import { clients } from './clients';
import { common } from './common';
import { composer } from './composer';
import { copies } from './copies';
import { coverage } from './coverage';
import { deadlines } from './deadlines';
import { details } from './details';
import { devices } from './devices';
import { docket } from './docket';
import { door } from './door';
import { drafting } from './drafting';
import { files } from './files';
import { glossary } from './glossary';
import { grounds } from './grounds';
import { help } from './help';
import { guide } from './guide';
import { home } from './home';
import { inbox } from './inbox';
import { input } from './input';
import { intake } from './intake';
import { logos } from './logos';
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
import { reminders } from './reminders';
import { renewals } from './renewals';
import { requests } from './requests';
import { screens } from './screens';
import { shell } from './shell';
import { signIn } from './signIn';
import { sms } from './sms';
import { spending } from './spending';
import { staff } from './staff';
import { states } from './states';
import { steps } from './steps';
import { story } from './story';
import { tables } from './tables';
import { teams } from './teams';
import { terms } from './terms';
import { tracking } from './tracking';
import { tracks } from './tracks';
import { transfers } from './transfers';
import { upgrade } from './upgrade';
import { uploads } from './uploads';
import { vault } from './vault';
import { watch } from './watch';

/** Every message in ICU MessageFormat, by an id that starts with its file's name. */
export const ENGLISH = {
  ...abroad,
  ...account,
  ...alerts,
  ...assignment,
  ...basket,
  ...brands,
  ...calendar,
  ...calls,
  ...chat,
  ...checkout,
  ...classes,
  ...clients,
  ...common,
  ...composer,
  ...copies,
  ...coverage,
  ...devices,
  ...glossary,
  ...help,
  ...home,
  ...intake,
  ...myData,
  ...offline,
  ...opposing,
  ...orders,
  ...privacy,
  ...profile,
  ...provisions,
  ...quotes,
  ...refunds,
  ...renewals,
  ...screens,
  ...shell,
  ...signIn,
  ...spending,
  ...deadlines,
  ...details,
  ...docket,
  ...door,
  ...drafting,
  ...files,
  ...grounds,
  ...guide,
  ...inbox,
  ...input,
  ...logos,
  ...mails,
  ...matters,
  ...menu,
  ...names,
  ...news,
  ...notices,
  ...owners,
  ...paperwork,
  ...people,
  ...pictures,
  ...portfolio,
  ...refusals,
  ...reminders,
  ...requests,
  ...sms,
  ...staff,
  ...states,
  ...steps,
  ...story,
  ...tables,
  ...teams,
  ...terms,
  ...tracking,
  ...tracks,
  ...transfers,
  ...upgrade,
  ...uploads,
  ...vault,
  ...watch,
} as const;
