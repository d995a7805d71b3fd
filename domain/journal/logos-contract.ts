import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { niceClassField } from '../intake/trademark';
import { alertNoteField, similarityField } from '../watch/alerts-contract';

export const LOGO_PILES = ['wordless', 'worded', 'reviewed'] as const;
export type LogoPile = (typeof LOGO_PILES)[number];

export const MAX_REVIEWED_AT_ONCE = 1000;

const logo = shape({
  id: reply.id,
  applicationNo: reply.text,
  /** Empty until its words have been read or typed. */
  mark: reply.text,
  readFromPicture: reply.flag,
  /** Its words are missing, or may be misread. */
  isUnsure: reply.flag,
  /** It comes near a client's mark, in picture or in spelling. */
  isWorrying: reply.flag,
  problem: reply.oneOf(['damaged', 'lost'] as const).nullable(),
  classes: reply.list(reply.number),
  proprietor: reply.text,
  goods: reply.text,
  journalNo: reply.number.nullable(),
  journalPage: reply.number.nullable(),
  publishedOn: reply.day,
  pictureUrl: reply.text.nullable(),
});
export type Logo = InferType<typeof logo>;

const logoCounts = shape({
  piles: shape({ wordless: reply.number, worded: reply.number, reviewed: reply.number }),
  /** The watched classes that have logos in the pile asked for. */
  classes: reply.list(shape({ niceClass: reply.number, count: reply.number })),
  hasWatches: reply.flag,
});
export type LogoCounts = InferType<typeof logoCounts>;

const concernedWatch = shape({
  id: reply.id,
  subject: reply.text,
  clientName: reply.text,
  logoDocumentId: reply.id.nullable(),
  isAlerted: reply.flag,
});
export type ConcernedWatch = InferType<typeof concernedWatch>;

const params = shape({ entryId: id() });
const pile = choice(LOGO_PILES).default('wordless');

export const logosApi = {
  list: endpoint({
    method: 'GET',
    path: '/logos',
    summary:
      'Advertised logos in the classes that your clients watch: the most worrying first, then by last day to oppose',
    roles: WHO_MAY.prepare,
    query: shape({ pile, niceClass: optional(niceClassField), ...pageQuery }),
    response: reply.page(logo),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/logos/counts',
    summary: 'How many logos lie in each pile, and in each class of one pile',
    roles: WHO_MAY.prepare,
    query: shape({ pile }),
    response: logoCounts,
  }),
  review: endpoint({
    method: 'PUT',
    path: '/logos/reviewed',
    summary: 'Mark logos as reviewed by you, or put them back',
    roles: WHO_MAY.prepare,
    body: shape({
      entryIds: listOf(id(), MAX_REVIEWED_AT_ONCE).min(1, 'Choose a logo'),
      isReviewed: yesOrNo(),
    }),
    response: reply.nothing,
  }),
  typeWords: endpoint({
    method: 'PUT',
    path: '/logos/:entryId/words',
    summary: 'Give the words in a logo, which are then matched against every watch',
    roles: WHO_MAY.prepare,
    params,
    body: shape({ words: line('Type the words in the logo') }),
    response: reply.nothing,
  }),
  watches: endpoint({
    method: 'GET',
    path: '/logos/:entryId/watches',
    summary: "Your clients' watches in a logo's classes",
    roles: WHO_MAY.prepare,
    params,
    query: shape(pageQuery),
    response: reply.page(concernedWatch),
  }),
  alert: endpoint({
    method: 'POST',
    path: '/logos/:entryId/alerts',
    summary: "Alert a watch's owner to a logo",
    roles: WHO_MAY.prepare,
    params,
    body: shape({ watchId: id('Choose the watch'), similarity: similarityField, note: alertNoteField }),
    response: shape({ id: reply.id }),
  }),
};
