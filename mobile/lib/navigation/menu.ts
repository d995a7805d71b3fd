import { isStaff } from '@mohar/domain/access/permissions';
import type { Role } from '@mohar/domain/accounts/roles';
import { say } from '@mohar/domain/wording/phrase';
import { routesFor } from './routes';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/colors';
import type { ScreenName, ScreenParams } from './screens';

const GROUPS = ['general', 'portfolio', 'practice', 'explore', 'account'] as const;

type Destination = { [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never }[ScreenName];
type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface MenuEntry {
  screen: Destination;
  label: string;
  icon: WithOutline<IconName>;
  tone: Tone;
  group: (typeof GROUPS)[number];
}

export interface MenuGroup {
  title: string;
  entries: MenuEntry[];
}

const ROWS = {
  general: [
    ['Home', 'home', 'blue'],
    ['Console', 'grid', 'blue'],
    ['Matters', 'briefcase', 'violet'],
    ['Vault', 'folder', 'orange'],
    ['Chat', 'chatbubbles', 'teal'],
    ['Calls', 'videocam', 'pink'],
  ],
  portfolio: [
    ['Deadlines', 'calendar', 'red'],
    ['Renewals', 'refresh-circle', 'green'],
    ['Watches', 'eye', 'amber'],
    ['Copies', 'shield', 'pink'],
    ['Spending', 'wallet', 'teal'],
  ],
  practice: [
    ['Inbox', 'file-tray-full', 'orange'],
    ['Clients', 'business', 'teal'],
    ['Tasks', 'checkbox', 'teal'],
    ['Hearings', 'people', 'pink'],
    ['AssignedWatches', 'eye', 'amber'],
    ['LogoReview', 'images', 'violet'],
    ['Availability', 'time', 'green'],
  ],
  explore: [
    ['NameCheck', 'search', 'blue'],
    ['Classes', 'shapes', 'violet'],
    ['News', 'newspaper', 'orange'],
  ],
  account: [
    ['More', 'person-circle', 'green'],
    ['Help', 'help-buoy', 'violet'],
    ['Profile', 'person', 'blue'],
    ['Team', 'people', 'blue'],
    ['People', 'people', 'pink'],
    ['Accounts', 'swap-horizontal', 'green'],
    ['NotificationSettings', 'notifications', 'orange'],
    ['Password', 'key', 'violet'],
    ['Devices', 'phone-portrait', 'teal'],
    ['MyData', 'download', 'blue'],
  ],
} satisfies Record<MenuEntry['group'], [Destination, MenuEntry['icon'], Tone][]>;

const TABS: Record<Role, Destination[]> = {
  applicant: ['Home', 'Matters', 'Vault', 'Chat', 'More'],
  partner: ['Home', 'Matters', 'Vault', 'Chat', 'More'],
  accountant: ['Spending', 'More'],
  expert: ['Console', 'Calls', 'Chat', 'More'],
  paralegal: ['Console', 'Deadlines', 'Tasks', 'Chat', 'More'],
  accounts: [],
  admin: [],
};

const MENU = GROUPS.flatMap((group) =>
  ROWS[group].map(([screen, icon, tone]) => ({ screen, icon, tone, group })),
);

export function menuEntryOf(screen: string): Omit<MenuEntry, 'label'> | undefined {
  return MENU.find((entry) => entry.screen === screen);
}

function canOpen(screen: ScreenName, role: Role): boolean {
  return routesFor(role).some(({ name }) => name === screen);
}

function entriesFor(role: Role): MenuEntry[] {
  return MENU.filter(({ screen }) => canOpen(screen, role)).map((entry) => ({
    ...entry,
    group: entry.group === 'portfolio' && isStaff({ role }) ? 'practice' : entry.group,
    label: say(`screens.${entry.screen}`),
  }));
}

function grouped(entries: MenuEntry[]): MenuGroup[] {
  return GROUPS.map((id) => ({
    title: say(`menu.${id}`),
    entries: entries.filter(({ group }) => group === id),
  })).filter((group) => group.entries.length > 0);
}

export function isTab(screen: string, role: Role | undefined): boolean {
  return role !== undefined && TABS[role].some((tab) => tab === screen);
}

export function tabsFor(role: Role): MenuEntry[] {
  const entries = entriesFor(role);
  return TABS[role].flatMap((tab) => entries.filter(({ screen }) => screen === tab));
}

/** Settings, and what staff seldom open, stay behind More, so that the sidebar fits a laptop's screen. */
function inSidebar({ screen, group }: Pick<MenuEntry, 'screen' | 'group'>, role: Role): boolean {
  if (isStaff({ role }) && (group === 'explore' || screen === 'Availability')) return false;
  return screen === 'More' || group !== 'account';
}

export function sidebarMenuFor(role: Role): MenuGroup[] {
  return grouped(entriesFor(role).filter((entry) => inSidebar(entry, role)));
}

const COPY_SCREENS: string[] = ['Copy', 'ReportCopy', 'OrderNotice'];
const WATCH_SCREENS: string[] = ['Watch', 'Alert', 'Oppose', 'OpposeByNumber', 'LogAlert'];

/** The sidebar entry that a screen belongs under: its own, or the one whose path leads to it. */
export function sectionOf(screen: string, role: Role): string | undefined {
  const own = menuEntryOf(screen);
  if (own) return inSidebar(own, role) ? screen : 'More';
  if (WATCH_SCREENS.includes(screen)) return isStaff({ role }) ? 'AssignedWatches' : 'Watches';
  if (COPY_SCREENS.includes(screen)) return 'Copies';
  if (screen === 'BookCall') return 'Calls';
  const routes = routesFor(role);
  const path = routes.find(({ name }) => name === screen)?.path;
  return routes.find((route) => path?.startsWith(`${route.path}/`) && menuEntryOf(route.name))?.name;
}

/** Whatever the tabs, or the sidebar, leave out. */
export function moreMenuFor(role: Role, hasSidebar: boolean): MenuEntry[] {
  return entriesFor(role).filter(
    (entry) => !(hasSidebar ? inSidebar(entry, role) : isTab(entry.screen, role)),
  );
}
