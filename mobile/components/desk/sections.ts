import { may, type Permission } from '@mohar/domain/access/permissions';
import type { Role } from '@mohar/domain/accounts/roles';
import type { Attention } from '@mohar/domain/operations/desk-contract';
import type { Tone } from '@/constants/colors';
import { DESK_PATH, type IconName, navigationRef } from './kit';

type Row = [
  group: string,
  label: string,
  icon: IconName,
  tone: Tone,
  needs: Permission,
  ...(keyof Attention)[],
];

/** Each screen under the last part of its path, ending with the kinds of waiting work that it settles. */
const ROWS = {
  today: ['Work', 'Today', 'grid', 'blue', 'keepBooks'],
  assignments: [
    'Work',
    'Assignments',
    'briefcase',
    'violet',
    'operate',
    'unassigned',
    'unwatched',
    'overdue',
  ],
  conflicts: ['Work', 'Conflicts', 'git-compare', 'red', 'operate', 'conflicts', 'misassigned'],
  imports: ['Work', 'Imports', 'cloud-upload', 'orange', 'operate', 'journals'],
  failures: ['Work', 'Failures', 'warning', 'red', 'operate', 'undelivered', 'failedJobs'],
  transfers: ['Money', 'Transfers', 'swap-horizontal', 'green', 'keepBooks', 'transfers'],
  orders: ['Money', 'Orders', 'cart', 'blue', 'keepBooks'],
  refunds: ['Money', 'Refunds', 'arrow-undo', 'pink', 'keepBooks', 'refunds'],
  held: ['Money', 'Held charges', 'pause-circle', 'amber', 'keepBooks', 'held'],
  invoices: ['Money', 'Invoices', 'receipt', 'teal', 'keepBooks'],
  staff: ['Firm', 'Staff', 'people', 'violet', 'operate'],
  accounts: ['Firm', 'People', 'person-circle', 'green', 'operate'],
  packages: ['Firm', 'Packages', 'pricetags', 'orange', 'operate'],
  news: ['Firm', 'News', 'newspaper', 'blue', 'operate'],
  papers: ['Firm', 'Papers', 'document-text', 'teal', 'operate'],
  log: ['Firm', 'Admin log', 'time', 'violet', 'operate'],
  'set-up': ['Firm', 'Set-up', 'checkmark-done-circle', 'green', 'operate'],
} satisfies Record<string, Row>;

export type DeskScreen = keyof typeof ROWS;

export interface DeskParams {
  /** The open tab. */
  show?: string;
  search?: string;
}

export const SECTIONS = Object.entries<Row>(ROWS).map(
  ([screen, [group, label, icon, tone, needs, ...settles]]) => ({
    screen: screen as DeskScreen,
    path: screen === 'today' ? DESK_PATH : `${DESK_PATH}/${screen}`,
    ...{ group, label, icon, tone, needs, settles },
  }),
);

export function sectionsFor(person: { role: Role }): typeof SECTIONS {
  return SECTIONS.filter(({ needs }) => may(person, needs));
}

export function goTo(screen: DeskScreen, params: DeskParams = {}): void {
  navigationRef.navigate(screen, params);
}
