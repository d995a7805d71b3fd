import type { Role } from '@mohar/domain/accounts/roles';
import { routesFor } from '@/app/routes';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import type { ScreenName, ScreenParams } from './screens';

const GROUPS = ['General', 'Portfolio', 'Practice', 'Explore', 'Account', 'Support'] as const;

type Destination = { [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never }[ScreenName];
type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface MenuEntry {
  screen: Destination;
  label: string;
  hint: string;
  icon: WithOutline<IconName>;
  tone: Tone;
  group: (typeof GROUPS)[number];
}

export interface MenuGroup {
  title: string;
  entries: MenuEntry[];
}

type MenuRow = [Destination, label: string, hint: string, MenuEntry['icon'], Tone];

const ROWS: Record<MenuEntry['group'], MenuRow[]> = {
  General: [
    ['Home', 'Home', 'Where things stand', 'home', 'blue'],
    ['Console', 'Console', 'Your queue of matters', 'grid', 'blue'],
    ['Matters', 'Matters', 'Filings and registrations', 'briefcase', 'violet'],
    ['Vault', 'Vault', 'Your documents', 'folder', 'orange'],
    ['Chat', 'Chat', 'Messages about your matters', 'chatbubbles', 'teal'],
    ['Calls', 'Calls', 'Video consultations', 'videocam', 'pink'],
  ],
  Portfolio: [
    ['Deadlines', 'Deadlines', 'Every date that matters', 'calendar', 'red'],
    ['Renewals', 'Renewals', 'Keep your rights in force', 'refresh-circle', 'green'],
    ['Watches', 'Watch', 'Alerts about lookalikes', 'eye', 'amber'],
    ['Spending', 'Spending', 'Payments and invoices', 'wallet', 'teal'],
  ],
  Practice: [
    ['AssignedWatches', 'Watches', 'Marks and works that you watch', 'eye', 'amber'],
    ['LogoReview', 'Logo review', 'New logos in the Journal', 'images', 'violet'],
    ['Availability', 'Hours', 'When clients can book you', 'time', 'green'],
  ],
  Explore: [
    ['NameCheck', 'Check a name', 'Look for similar marks', 'search', 'blue'],
    ['Classes', 'Find a class', 'The 45 classes of goods and services', 'shapes', 'violet'],
    ['News', 'News', 'IP news and insights', 'newspaper', 'orange'],
  ],
  Account: [
    ['More', 'More', 'Account, settings and help', 'person-circle', 'green'],
    ['Profile', 'Profile', 'Name and contact details', 'person', 'blue'],
    ['NotificationSettings', 'Notification settings', 'What reaches you, and how', 'notifications', 'orange'],
    ['Password', 'Password', 'For signing in by e-mail', 'key', 'violet'],
    ['Devices', 'Devices', 'Where you are signed in', 'phone-portrait', 'teal'],
  ],
  Support: [['Help', 'Help', 'Answers, and how to reach us', 'help-buoy', 'violet']],
};

const TABS: Record<Role, Destination[]> = {
  applicant: ['Home', 'Matters', 'Vault', 'Chat', 'More'],
  expert: ['Console', 'Calls', 'Chat', 'More'],
  admin: [],
};

const MENU: MenuEntry[] = GROUPS.flatMap((group) =>
  ROWS[group].map(([screen, label, hint, icon, tone]) => ({ screen, label, hint, icon, tone, group })),
);

export function menuEntryOf(screen: string): MenuEntry | undefined {
  return MENU.find((entry) => entry.screen === screen);
}

export function canOpen(screen: ScreenName, role: Role): boolean {
  return routesFor(role).some(({ name }) => name === screen);
}

function entriesFor(role: Role): MenuEntry[] {
  return MENU.filter(({ screen }) => canOpen(screen, role));
}

function grouped(entries: MenuEntry[]): MenuGroup[] {
  return GROUPS.map((title) => ({ title, entries: entries.filter(({ group }) => group === title) })).filter(
    (group) => group.entries.length > 0,
  );
}

export function isTab(screen: string, role: Role | undefined): boolean {
  return role !== undefined && TABS[role].some((tab) => tab === screen);
}

export function tabsFor(role: Role): MenuEntry[] {
  const entries = entriesFor(role);
  return TABS[role].flatMap((tab) => entries.filter(({ screen }) => screen === tab));
}

/** Settings and help stay behind More, so that the sidebar fits a laptop's screen. */
function inSidebar({ screen, group }: MenuEntry): boolean {
  return screen === 'More' || (group !== 'Account' && group !== 'Support');
}

export function sidebarMenuFor(role: Role): MenuGroup[] {
  return grouped(entriesFor(role).filter(inSidebar));
}

const WATCH_SCREENS: string[] = ['Watch', 'Alert', 'Oppose', 'LogAlert'];

/** The sidebar entry that a screen belongs under: its own, or the one whose path leads to it. */
export function sectionOf(screen: string, role: Role): string | undefined {
  const own = menuEntryOf(screen);
  if (own) return inSidebar(own) ? screen : 'More';
  if (WATCH_SCREENS.includes(screen)) return role === 'expert' ? 'AssignedWatches' : 'Watches';
  if (screen === 'BookCall') return 'Calls';
  const routes = routesFor(role);
  const path = routes.find(({ name }) => name === screen)?.path;
  return routes.find((route) => path?.startsWith(`${route.path}/`) && menuEntryOf(route.name))?.name;
}

/** Whatever the tabs, or the sidebar, leave out. */
export function moreMenuFor(role: Role, hasSidebar: boolean): MenuGroup[] {
  return grouped(
    entriesFor(role).filter((entry) => !(hasSidebar ? inSidebar(entry) : isTab(entry.screen, role))),
  );
}
