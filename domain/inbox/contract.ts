import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, listOf, optional, shape, wholeNumber } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import type { StepDetails } from '../docket/step-details';
import { askedWhen, pastDay } from '../intake/fields';
import { matterCardFields } from '../matters/contract';
import { officeNumber } from '../matters/numbers';
import { needsDate, needsFixedDay, PAPER_ACTIONS } from './actions';
import { type Highlight, PAPER_KINDS } from './finding';
import { MAX_PAPER_PAGES, MAX_SETTLED_AT_ONCE } from './limits';

export const INBOX_PILES = ['waiting', 'done'] as const;
export type InboxPile = (typeof INBOX_PILES)[number];

/** In the order shown: first what needs a person. */
export const PROPOSAL_STATES = ['check', 'unmatched', 'ready', 'repeat', 'docketed', 'dismissed'] as const;
export type ProposalState = (typeof PROPOSAL_STATES)[number];

const proposal = shape({
  id: reply.id,
  /** Rises with each change, so that nobody confirms values that they have not seen. */
  revision: reply.number,
  state: reply.oneOf(PROPOSAL_STATES),
  /** The file's name, or the issue of the Journal. */
  source: reply.text,
  kind: reply.oneOf(PAPER_KINDS),
  applicationNo: reply.text.nullable(),
  registrationNo: reply.text.nullable(),
  action: reply.oneOf(PAPER_ACTIONS).nullable(),
  happenedOn: reply.day.nullable(),
  fixedFor: reply.day.nullable(),
  details: reply.json<StepDetails>(),
  matter: shape({
    id: reply.id,
    title: reply.text,
    right: matterCardFields.right,
    niceClass: matterCardFields.niceClass,
    clientName: reply.text,
  }).nullable(),
  /** The deadlines and the change of status that confirming it brings. */
  follows: reply.list(reply.text),
  /** Why it is not ready. */
  remark: reply.text.nullable(),
});
export type Proposal = InferType<typeof proposal>;

const shownPage = shape({
  number: reply.number,
  /** A link to its picture. An e-mail, a saved page or a spreadsheet has `lines` instead. */
  url: reply.text.nullable(),
  lines: reply.list(shape({ row: reply.number, text: reply.text })),
  highlights: reply.json<Highlight[]>(),
});
export type ShownPage = InferType<typeof shownPage>;

export const LETTER_KINDS = ['pdf', 'jpg', 'png'] as const;

const letter = shape({
  title: reply.text,
  meaning: reply.text,
  dates: reply.list(reply.text),
  warning: reply.text.nullable(),
});
export type ExplainedLetter = InferType<typeof letter>;

const revision = wholeNumber('Not a valid revision', 0, 1_000_000);
const onProposal = { roles: WHO_MAY.prepare, params: shape({ proposalId: id() }) } as const;

export const inboxApi = {
  add: endpoint({
    method: 'POST',
    path: '/inbox/papers',
    summary: 'Drop in a PDF, photo, saved e-mail or page, cause list or ZIP. It is read in the background',
    roles: WHO_MAY.prepare,
    upload: true,
    query: shape({ name: optional(line('Name the file', 255)) }),
    response: shape({ added: reply.number, repeats: reply.number, skipped: reply.list(reply.text) }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/inbox',
    summary: "What the papers and the Journal propose for the caller's matters, newest first",
    roles: WHO_MAY.prepare,
    query: shape({ pile: optional(choice(INBOX_PILES)), ...pageQuery }),
    response: reply.page(proposal, { waiting: reply.number, beingRead: reply.number }),
  }),
  pages: endpoint({
    ...onProposal,
    method: 'GET',
    path: '/inbox/proposals/:proposalId/pages',
    summary: "A proposal's pages, with the words that it relies on",
    response: shape({ pages: reply.list(shownPage) }),
  }),
  picture: endpoint({
    method: 'GET',
    path: '/inbox/proposals/:proposalId/pages/:page',
    summary: 'A picture of one page',
    roles: 'signed_link',
    params: shape({ proposalId: id(), page: wholeNumber('Not a valid page', 1, MAX_PAPER_PAGES) }),
    response: 'image/jpeg',
  }),
  correct: endpoint({
    ...onProposal,
    method: 'PUT',
    path: '/inbox/proposals/:proposalId',
    summary: 'Fill in or correct what was read. Nothing is docketed',
    body: shape({
      revision,
      applicationNo: officeNumber('Enter the application number'),
      action: choice(PAPER_ACTIONS, 'Choose what the paper is'),
      happenedOn: askedWhen('action', needsDate, pastDay('Enter the date on the paper')),
      fixedFor: askedWhen('action', needsFixedDay, day('Enter the day that the notice sets')),
      registrationNo: optional(officeNumber('Enter the number on the certificate')),
    }),
    response: reply.nothing,
  }),
  docket: endpoint({
    method: 'POST',
    path: '/inbox/confirmation',
    summary:
      'Docket those of these proposals that are ready, file their papers, tell the clients and clear the repeats',
    roles: WHO_MAY.prepare,
    body: shape({ proposals: listOf(shape({ id: id(), revision }), MAX_SETTLED_AT_ONCE) }),
    response: shape({ docketed: reply.number, repeats: reply.number, left: reply.number }),
  }),
  dismiss: endpoint({
    ...onProposal,
    method: 'PUT',
    path: '/inbox/proposals/:proposalId/dismissal',
    summary: 'Set a proposal aside',
    response: reply.nothing,
  }),
  restore: endpoint({
    ...onProposal,
    method: 'DELETE',
    path: '/inbox/proposals/:proposalId/dismissal',
    summary: 'Bring back a proposal that was set aside',
    response: reply.nothing,
  }),
  explain: endpoint({
    method: 'POST',
    path: '/inbox/explanation',
    summary:
      "Say what an office's letter in the vault means for one of the caller's applications, and by when to act",
    roles: WHO_MAY.instruct,
    body: shape({ matterId: id(), documentId: id() }),
    response: letter,
  }),
};
