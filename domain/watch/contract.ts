import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { expertCard } from '../experts/contract';
import { niceClassField } from '../intake/trademark';
import { phrase } from '../wording/phrase';

export const WATCH_KINDS = ['trademark', 'copyright'] as const;
export type WatchKind = (typeof WATCH_KINDS)[number];

export const ALERT_STATUSES = ['new', 'escalated', 'dismissed'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

export const WATCH_PACKAGE = { grants: 'watch', variant: 'year' } as const;
export const OPPOSITION_PACKAGE = { grants: 'opposition', variant: 'opposition' } as const;

export const WATCHES_LINK = '/watch';
export const watchLink = (watchId: string): string => `/watches/${watchId}`;
export const alertLink = (alertId: string): string => `/alerts/${alertId}`;
export const addWatchLink = (matterId?: string | null): string =>
  `/watch/add${matterId ? `?matterId=${matterId}` : ''}`;

export const alertFields = {
  id: reply.id,
  watchId: reply.id,
  conflictingName: reply.text,
  source: reply.text,
  similarity: reply.number,
  foundAt: reply.instant,
  status: reply.oneOf(ALERT_STATUSES),
  isUnread: reply.flag,
  opposeBy: reply.day.nullable(),
  /** The owner has an opposition to it that was not abandoned. */
  isOpposed: reply.flag,
  /** Taken back by an expert. It stays dismissed. */
  isWithdrawn: reply.flag,
};
export const alertSummary = shape(alertFields);
export type AlertSummary = InferType<typeof alertSummary>;

export const watchFields = {
  id: reply.id,
  kind: reply.oneOf(WATCH_KINDS),
  subject: reply.text,
  classes: reply.list(reply.number),
  threadId: reply.id,
};

const watch = shape({
  ...watchFields,
  ownerName: reply.text.nullable(),
  /** The logo given to the watch itself. Without one, its matter's logo is watched. */
  logoDocumentId: reply.id.nullable(),
  active: reply.flag,
  endsOn: reply.day,
  createdAt: reply.instant,
  clientName: reply.text,
  expert: expertCard.nullable(),
  counts: shape({
    new: reply.number,
    escalated: reply.number,
    dismissed: reply.number,
    unread: reply.number,
  }),
  /** A few that are not dismissed, unread ones first. */
  latestAlerts: reply.list(alertSummary),
  today: reply.day,
});
export type Watch = InferType<typeof watch>;

export const classesField = listOf(niceClassField, 45);

export function distinctClasses(classes: readonly number[]): number[] {
  return [...new Set(classes)].sort((a, b) => a - b);
}

const particulars = {
  subject: line(phrase('watch.subject.missing')).matches(/[\p{L}\p{N}]/u, {
    message: phrase('watch.subject.noLetters'),
    excludeEmptyString: true,
  }),
  classes: classesField.default([]),
  ownerName: optional(line(phrase('watch.owner.missing'), 150)),
  logoDocumentId: optional(id()),
};

/** A watch order renews `watchId`. Otherwise it buys a term to spend later, perhaps on `matterId`. */
export const watchPurchase = shape({ watchId: optional(id()), matterId: optional(id()) });
export type WatchPurchase = InferType<typeof watchPurchase>;

export const watchParams = shape({ watchId: id() });
const listQuery = { search: optional(line(phrase('watch.search.missing'), 100)), ...pageQuery };

export const watchesApi = {
  list: endpoint({
    method: 'GET',
    path: '/watches',
    summary: 'Your own or assigned watches with their latest alerts, most recently alerted first',
    roles: WHO_MAY.followWork,
    query: shape({ unreadOnly: optional(yesOrNo()), ...listQuery }),
    response: reply.page(watch),
  }),
  unspent: endpoint({
    method: 'GET',
    path: '/watches/unspent',
    summary: 'How many paid terms are waiting for a mark or work',
    roles: WHO_MAY.instruct,
    response: shape({ terms: reply.number }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/watches',
    summary: 'Spend a paid term on a new watch',
    roles: WHO_MAY.instruct,
    body: shape({
      kind: choice(WATCH_KINDS, phrase('watch.kind.missing')),
      ...particulars,
      matterId: optional(id()),
    }),
    response: watch,
  }),
  get: endpoint({
    method: 'GET',
    path: '/watches/:watchId',
    summary: 'One watch',
    roles: WHO_MAY.followWork,
    params: watchParams,
    response: watch,
  }),
  change: endpoint({
    method: 'PUT',
    path: '/watches/:watchId',
    summary:
      "Change a watch's classes, owner or logo, or in its first week its words. A field left out stays as it is",
    roles: WHO_MAY.instruct,
    params: watchParams,
    body: shape({ ...particulars, classes: classesField }).partial(),
    response: watch,
  }),
  renew: endpoint({
    method: 'POST',
    path: '/watches/:watchId/renew',
    summary: 'Spend a paid term on renewing a watch',
    roles: WHO_MAY.instruct,
    params: watchParams,
    response: watch,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/watches',
    summary: 'List every watch, or those of one expert',
    roles: WHO_MAY.operate,
    query: shape({ expertId: optional(id()), unassigned: optional(yesOrNo()), ...listQuery }),
    response: reply.page(watch),
  }),
  assign: endpoint({
    method: 'POST',
    path: '/admin/watches/:watchId/assign',
    summary: 'Give a watch to an expert',
    roles: WHO_MAY.operate,
    params: watchParams,
    body: shape({ expertId: id(), ifUnassigned: optional(yesOrNo()) }),
    response: reply.nothing,
  }),
};
