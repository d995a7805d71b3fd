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
  /** Columns that hold a phrase, which is exported as it reads. */
  worded?: Name[];
  /** Jobs or other people's notifications carry its rows' ids, by which a purge finds and erases them. */
  isMentioned?: true;
  /** It belongs to the person. The rest belongs to the account, and goes with it when it is handed on. */
  isPersonal?: true;
}

const ON_MATTER = { owner: 'matterId', through: 'matters' } as const;

// Every table is in one of these two lists, and a test fails when a new one is not.

export const EXPORTED: { [Table in keyof DB]?: ExportRule<Column<Table>> } = {
  users: {
    file: 'profile',
    isPersonal: true,
    owner: 'id',
    order: ['id'],
    omit: ['passwordHash'],
    isMentioned: true,
  },
  sessions: {
    file: 'devices',
    isPersonal: true,
    owner: 'userId',
    order: ['createdAt', 'id'],
    omit: ['tokenHash'],
  },
  notifications: {
    file: 'notifications',
    isPersonal: true,
    owner: 'userId',
    order: ['position'],
    omit: ['onceKey', 'smsOwed', 'needs'],
    worded: ['title', 'body'],
    isMentioned: true,
  },
  invitations: { file: 'invitations', owner: 'accountId', order: ['id'], omit: ['code'], isMentioned: true },
  memberships: { file: 'people', owner: 'holderId', order: ['personId', 'role'], omit: ['isCurrent'] },
  notificationSettings: {
    file: 'notification-settings',
    isPersonal: true,
    owner: 'userId',
    order: ['topic'],
  },
  orders: {
    file: 'orders',
    owner: 'userId',
    order: ['createdAt', 'id'],
    omit: ['claim', 'lookUpAt', 'paymentPage'],
    worded: ['subject'],
    isMentioned: true,
  },
  paymentResults: {
    file: 'payments',
    owner: 'orderId',
    through: 'orders',
    order: ['receivedAt', 'reference', 'outcome'],
  },
  refunds: {
    file: 'refunds',
    owner: 'orderId',
    through: 'orders',
    order: ['createdAt', 'id'],
    omit: ['id', 'askAt'],
  },
  transfers: { file: 'transfers', owner: 'orderId', through: 'orders', order: ['createdAt', 'orderId'] },
  invoices: { file: 'invoices', owner: 'userId', order: ['issuedAt', 'serial'] },
  documents: {
    file: 'documents',
    owner: 'userId',
    order: ['position'],
    omit: ['fileId', 'pickedFor'],
    isMentioned: true,
  },
  matters: {
    file: 'matters',
    omit: ['titleSounds'],
    owner: 'userId',
    order: ['createdAt', 'id'],
    isMentioned: true,
  },
  copyReports: { file: 'reported-copies', owner: 'userId', order: ['reportedAt', 'id'], isMentioned: true },
  copyEvidence: {
    file: 'evidence-of-copies',
    owner: 'reportId',
    through: 'copyReports',
    order: ['position'],
  },
  timelineEvents: { file: 'matter-timelines', ...ON_MATTER, order: ['position'], worded: ['title', 'note'] },
  matterDocuments: { file: 'matter-documents', ...ON_MATTER, order: ['matterId', 'documentId'] },
  documentRequests: {
    file: 'document-requests',
    ...ON_MATTER,
    order: ['position'],
    worded: ['label', 'note'],
  },
  amendments: { file: 'amendments', ...ON_MATTER, order: ['matterId'] },
  manuscriptApprovals: {
    file: 'draft-approvals',
    ...ON_MATTER,
    order: ['sentAt', 'versionId'],
    omit: ['filedAs', 'afterStep', 'precedesFiling'],
  },
  patentDisclosures: { file: 'invention-descriptions', ...ON_MATTER, order: ['matterId'] },
  patentChecklists: { file: 'patent-checklists', ...ON_MATTER, order: ['matterId'] },
  nameReports: { file: 'name-checks', owner: 'userId', order: ['createdAt', 'id'] },
  threads: { file: 'chats', omit: ['titleSounds'], owner: 'clientId', order: ['id'], isMentioned: true },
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
  firmClients: {
    file: 'listing-at-the-firm',
    owner: 'userId',
    order: ['userId'],
    omit: ['names', 'importId', 'learnt'],
  },
  portfolioImports: { file: 'imports', owner: 'holderId', order: ['position'] },
  renewalSchedules: { file: 'renewals', owner: 'userId', order: ['matterId'] },
  renewalReminders: { file: 'renewal-reminders', ...ON_MATTER, order: ['matterId', 'dueOn', 'offsetDays'] },
  registrationUpdates: { file: 'registration-updates', ...ON_MATTER, order: ['position'] },
  docketSteps: { file: 'matter-steps', ...ON_MATTER, order: ['position'] },
  deadlines: {
    file: 'deadlines',
    ...ON_MATTER,
    order: ['dueOn', 'id'],
    isMentioned: true,
    worded: ['title', 'basis', 'ifMissed', 'outcome'],
  },
  abroadPlans: { file: 'plans-abroad', ...ON_MATTER, order: ['matterId'] },
  foreignFilings: { file: 'foreign-filings', ...ON_MATTER, order: ['filedOn', 'id'] },
  quoteRequests: { file: 'quote-requests', ...ON_MATTER, order: ['askedAt', 'id'] },
  packages: { file: 'quotes', owner: 'clientId', order: ['position'] },
  addOnOffers: { file: 'offers', ...ON_MATTER, order: ['offeredAt', 'id'], worded: ['note'] },
  calendarFeeds: {
    file: 'calendar-feed',
    isPersonal: true,
    owner: 'userId',
    order: ['userId'],
    omit: ['tokenHash'],
  },
  watches: {
    file: 'watches',
    owner: 'userId',
    order: ['createdAt', 'id'],
    omit: ['caughtUpBy', 'subjectSounds'],
    isMentioned: true,
  },
  watchTerms: { file: 'watches-bought', owner: 'userId', order: ['boughtAt', 'orderId'] },
  alerts: {
    file: 'watch-alerts',
    worded: ['source', 'reasons'],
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
    'deliveries',
    'dailyTurns',
    'chases',
    'importedMatters',
    'importRows',
    'rateLimits',
    'unreadThreads',
    'roomSeats',
    'roomSignals',
  ],
  expertsOwn: ['experts', 'expertHours', 'daysOff', 'privateNotes', 'digests', 'queuePlaces', 'logoReviews'],
  // A file here can hold several clients' letters. Once docketed, each client's own is among their documents.
  firmsPost: ['inboxPapers', 'inboxProposals'],
  // A version that was sent is among the client's documents.
  firmsDrafts: ['manuscriptVersions'],
  teamsOwn: ['covers', 'tasks'],
  // They would tell one client that another is a client too.
  conflictChecks: ['engagements', 'conflictReviews'],
  // Worked out from a watch and its logo, which are exported.
  logoIndexes: ['watchedShapes', 'logoConcerns'],
  emptiedByPurge: ['adminActions'],
  aboutNoClient: [
    'workerHeartbeats',
    'derivations',
    'logoReadings',
    'files',
    'stampValues',
    'firmClauses',
    'firmAuthorities',
    'registerImports',
    'registerEntries',
    'registerKeys',
    'registerUsage',
    'registerCorrigenda',
    'journalImports',
    'journalRemarks',
    'classTermImports',
    'classTerms',
    'nameLists',
    'newsPosts',
  ],
};
