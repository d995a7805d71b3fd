import type { DB } from '../platform/tables';

type Column<Table extends keyof DB> = keyof DB[Table] & string;

export interface ExportRule<Name extends string = string> {
  /** The JSON file that it becomes. */
  file: string;
  /** The column that holds the person's id, or with `through`, the id of a row of theirs in that table. */
  owner: Name;
  through?: keyof DB;
  /** Never null, and unique together. */
  order: Name[];
  omit?: Name[];
  /** Jobs or other people's notifications carry its rows' ids, by which a purge finds and erases them. */
  isMentioned?: true;
}

const ON_MATTER = { owner: 'matterId', through: 'matters' } as const;

// Every table is in one of these two lists, and a test fails when a new one is not.

export const EXPORTED: { [Table in keyof DB]?: ExportRule<Column<Table>> } = {
  users: { file: 'profile', owner: 'id', order: ['id'], omit: ['passwordHash'], isMentioned: true },
  sessions: { file: 'devices', owner: 'userId', order: ['createdAt', 'id'], omit: ['tokenHash'] },
  notifications: {
    file: 'notifications',
    owner: 'userId',
    order: ['position'],
    omit: ['onceKey', 'smsOwed'],
    isMentioned: true,
  },
  notificationSettings: { file: 'notification-settings', owner: 'userId', order: ['topic'] },
  orders: {
    file: 'orders',
    owner: 'userId',
    order: ['createdAt', 'id'],
    omit: ['claim', 'lookUpAt'],
    isMentioned: true,
  },
  paymentResults: {
    file: 'payments',
    owner: 'orderId',
    through: 'orders',
    order: ['receivedAt', 'reference', 'outcome'],
  },
  invoices: { file: 'invoices', owner: 'userId', order: ['issuedAt', 'serial'] },
  documents: { file: 'documents', owner: 'userId', order: ['position'], omit: ['fileId'], isMentioned: true },
  matters: { file: 'matters', owner: 'userId', order: ['createdAt', 'id'], isMentioned: true },
  timelineEvents: { file: 'matter-timelines', ...ON_MATTER, order: ['position'] },
  matterDocuments: { file: 'matter-documents', ...ON_MATTER, order: ['matterId', 'documentId'] },
  documentRequests: { file: 'document-requests', ...ON_MATTER, order: ['position'] },
  amendments: { file: 'amendments', ...ON_MATTER, order: ['matterId'] },
  patentChecklists: { file: 'patent-checklists', ...ON_MATTER, order: ['matterId'] },
  nameReports: { file: 'name-checks', owner: 'userId', order: ['createdAt', 'id'] },
  threads: { file: 'chats', owner: 'clientId', order: ['id'], isMentioned: true },
  messages: {
    file: 'chat-messages',
    owner: 'threadId',
    through: 'threads',
    order: ['threadId', 'position'],
    omit: ['clientUuid'],
  },
  consultations: {
    file: 'calls',
    owner: 'userId',
    order: ['startsAt', 'id'],
    omit: ['roomName'],
    isMentioned: true,
  },
  callCredits: { file: 'calls-bought', owner: 'userId', order: ['boughtAt', 'orderId'] },
  renewalSchedules: { file: 'renewals', owner: 'userId', order: ['matterId'] },
  renewalReminders: { file: 'renewal-reminders', ...ON_MATTER, order: ['matterId', 'dueOn', 'offsetDays'] },
  registrationUpdates: { file: 'registration-updates', ...ON_MATTER, order: ['position'] },
  docketSteps: { file: 'matter-steps', ...ON_MATTER, order: ['position'] },
  deadlines: { file: 'deadlines', ...ON_MATTER, order: ['dueOn', 'id'], isMentioned: true },
  addOnOffers: { file: 'offers', ...ON_MATTER, order: ['offeredAt', 'id'] },
  calendarFeeds: { file: 'calendar-feed', owner: 'userId', order: ['userId'], omit: ['tokenHash'] },
  watches: {
    file: 'watches',
    owner: 'userId',
    order: ['createdAt', 'id'],
    omit: ['caughtUpBy'],
    isMentioned: true,
  },
  watchTerms: { file: 'watches-bought', owner: 'userId', order: ['boughtAt', 'orderId'] },
  alerts: {
    file: 'watch-alerts',
    owner: 'watchId',
    through: 'watches',
    order: ['foundAt', 'id'],
    isMentioned: true,
  },
};

export const NOT_EXPORTED: Record<string, (keyof DB)[]> = {
  secretsAndPassingState: [
    'oneTimeCodes',
    'signInTickets',
    'deviceTokens',
    'rateLimits',
    'roomSeats',
    'roomSignals',
  ],
  expertsOwn: ['experts', 'expertHours', 'daysOff', 'privateNotes', 'digests', 'queuePlaces', 'logoReviews'],
  aboutNoClient: [
    'workerHeartbeats',
    'files',
    'packages',
    'registerImports',
    'registerEntries',
    'registerKeys',
    'registerCorrigenda',
    'journalImports',
    'journalRemarks',
    'classTermImports',
    'classTerms',
    'newsPosts',
    'adminActions',
  ],
};
