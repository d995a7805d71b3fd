import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, paragraph, shape, verbatim } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { deadline } from '../docket/contract';
import { matterCardFields, matterParams } from '../matters/contract';
import { BAND_NAMES, type View, VIEW_NAMES } from './views';

const queueItem = shape({
  ...matterCardFields,
  clientName: reply.text,
  businessName: reply.text.nullable(),
  band: reply.oneOf(BAND_NAMES),
  deadline: deadline.pick(['title', 'dueOn', 'party', 'isCovered', 'isEstimate']).nullable(),
  /** Whole hours since payment. Null once it is filed or closed. */
  hoursUnfiled: reply.number.nullable(),
  waitsOnClient: reply.flag,
  unread: reply.number,
});
export type QueueItem = InferType<typeof queueItem>;

const note = shape({
  id: reply.id,
  body: reply.text,
  authorId: reply.id,
  authorName: reply.text,
  writtenAt: reply.instant,
});
export type Note = InferType<typeof note>;

const view = choice(VIEW_NAMES);
const search = optional(line('Enter a mark, client or number', 100));
const noteBody = shape({ body: paragraph('Write the note', 4000) });
const noteParams = shape({ matterId: id(), noteId: id() });
const countFields = Object.fromEntries(VIEW_NAMES.map((name) => [name, reply.number]));

export const consoleApi = {
  queue: endpoint({
    method: 'GET',
    path: '/console/matters',
    summary:
      "One view of the expert's matters, ordered by what is due. A search of the queue finds closed ones too",
    roles: WHO_MAY.prepare,
    query: shape({ view: optional(view), search, ...pageQuery }),
    response: reply.page(queueItem, { today: reply.day }),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/console/counts',
    summary: 'How many matters each view holds',
    roles: WHO_MAY.prepare,
    query: shape({ search }),
    response: shape(countFields as Record<View, typeof reply.number>),
  }),
  exportLink: endpoint({
    method: 'POST',
    path: '/console/exports',
    summary: 'A link to one whole view, or a search of it, as CSV',
    roles: WHO_MAY.prepare,
    body: shape({ view, search }),
    response: reply.signedLink,
  }),
  export: endpoint({
    method: 'GET',
    path: '/console/exports/:expertId/:view',
    summary: 'One whole view as CSV',
    roles: 'signed_link',
    params: shape({ expertId: id(), view }),
    response: 'text/csv; charset=utf-8',
  }),
  exportSearch: endpoint({
    method: 'GET',
    path: '/console/exports/:expertId/:view/:search',
    summary: 'A search of one view as CSV. The search is in base64url',
    roles: 'signed_link',
    params: shape({ expertId: id(), view, search: verbatim('Not a search', 600) }),
    response: 'text/csv; charset=utf-8',
  }),
  notes: endpoint({
    method: 'GET',
    path: '/console/matters/:matterId/notes',
    summary: "A matter's private notes, newest first",
    roles: WHO_MAY.prepare,
    params: matterParams,
    query: shape(pageQuery),
    response: reply.page(note),
  }),
  addNote: endpoint({
    method: 'POST',
    path: '/console/matters/:matterId/notes',
    summary: 'Add a note that the client never sees',
    roles: WHO_MAY.prepare,
    params: matterParams,
    body: noteBody,
    response: reply.nothing,
  }),
  editNote: endpoint({
    method: 'PUT',
    path: '/console/matters/:matterId/notes/:noteId',
    summary: "Rewrite one of the caller's own notes",
    roles: WHO_MAY.prepare,
    params: noteParams,
    body: noteBody,
    response: reply.nothing,
  }),
  deleteNote: endpoint({
    method: 'DELETE',
    path: '/console/matters/:matterId/notes/:noteId',
    summary: "Delete one of the caller's own notes",
    roles: WHO_MAY.prepare,
    params: noteParams,
    response: reply.nothing,
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/admin/experts/:expertId/handover',
    summary:
      "Move all of an expert's matters, watches and consultations to another, and stop giving them new work. What the other may not hold is left, and counted",
    roles: WHO_MAY.operate,
    params: shape({ expertId: id() }),
    body: shape({ toExpertId: id() }),
    response: shape({ matters: reply.number, otherThreads: reply.number, left: reply.number }),
  }),
};
