import { type Role, ROLES, STAFF_ROLES, USER_ROLES } from '../accounts/roles';

const CLIENTS = ['applicant', 'partner'] as const;
const DESK = ['expert', 'paralegal'] as const;

/** The one permission table. Endpoints, socket events, screens and buttons name a row, never a role. */
export const WHO_MAY = {
  /** One's own profile, password and devices, and the public register. */
  signIn: ROLES,
  /** The app's frame, its settings and one's own notifications. */
  openApp: [...CLIENTS, 'accountant', ...DESK],
  /** Prices, news and the name check. */
  useApp: [...CLIENTS, ...DESK],
  /** Matters, watches, deadlines and their papers. */
  followWork: [...CLIENTS, ...DESK],
  talk: [...CLIENTS, ...DESK],
  /** Joining and cancelling calls. */
  attendCalls: [...CLIENTS, 'expert'],

  /** What a client decides: answers, approvals, bookings, the vault, watches and registrations. */
  instruct: CLIENTS,
  buy: CLIENTS,
  seeSpending: [...CLIENTS, 'accountant'],
  readInvoices: [...CLIENTS, 'accountant', 'accounts', 'admin'],
  exportAccount: CLIENTS,
  deleteAccount: ['applicant'],
  /** Inviting people into the account, and removing them. */
  managePeople: CLIENTS,
  handAccountOn: ['applicant'],
  /** Joining, leaving and moving between accounts. */
  joinAccounts: [...CLIENTS, 'accountant'],
  /** Staff work in English, as the offices do. */
  chooseLanguage: [...CLIENTS, 'accountant'],

  /** Clerical work: the queue, requests, Registry steps, deadlines, notes and alerts. */
  prepare: DESK,
  /** What the expert answers for: moving a status, amending particulars and offering further work. */
  file: ['expert'],
  takeCalls: ['expert'],
  arrangeCover: ['expert'],

  /** Every client's orders, refunds and invoices. */
  keepBooks: ['accounts', 'admin'],
  operate: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof WHO_MAY;

/** Clients' records belong to an account. The firm's work on them lies on an expert's desk. */
export type Side = 'client' | 'firm';

/** What a person acts for at present. */
export interface Access {
  /** Owns what this person buys, adds and uploads as a client. */
  accountId: string;
  /** The desks at which they work as staff: their own, their teams' and those that they cover. */
  deskIds: string[];
  /** Rises whenever they lose sight of something, which voids their signed links and their devices' caches. */
  accessVersion: number;
}

export function may({ role }: { role: Role }, permission: Permission): boolean {
  return WHO_MAY[permission].some((allowed) => allowed === role);
}

/** For a query on what users are, whichever account they are working in. */
export function usersWhoMay(permission: Permission): (typeof USER_ROLES)[number][] {
  return USER_ROLES.filter((role) => may({ role }, permission));
}

export function sideOf({ role }: { role: Role }): Side {
  return STAFF_ROLES.some((staff) => staff === role) ? 'firm' : 'client';
}

export function isStaff(person: { role: Role }): boolean {
  return sideOf(person) === 'firm';
}

export function worksAt(person: { id: string; access?: Access }, deskId: string | null | undefined): boolean {
  return (person.access?.deskIds ?? [person.id]).some((id) => id === deskId);
}
