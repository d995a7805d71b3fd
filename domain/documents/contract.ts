import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { FILE_KINDS } from '../files/file-kinds';
import { phrase } from '../wording/phrase';
import { FOLDERS } from './folders';
import { MAX_NAME_LENGTH } from './names';

export const documentFields = {
  id: reply.id,
  name: reply.text,
  mime: reply.text,
  sizeBytes: reply.number,
  folder: reply.oneOf(FOLDERS),
  uploadedAt: reply.instant,
};

/** A document wherever one is shown: in the vault, on a matter, in a message. */
export const vaultDocument = shape(documentFields);
export type VaultDocument = InferType<typeof vaultDocument>;

const documentDetail = shape({
  ...documentFields,
  sha256: reply.text,
  /** The expert who added it. Null when the vault's owner did. */
  addedBy: reply.text.nullable(),
  /** The matters, chats and orders that hold it, each with its app path. */
  uses: reply.list(shape({ title: reply.text, link: reply.text })),
  /** Why it cannot be deleted yet. */
  keptBecause: reply.text.nullable(),
});
export type DocumentDetail = InferType<typeof documentDetail>;

const params = shape({ documentId: id() });
const folder = choice(FOLDERS, phrase('vault.input.folder'));
const NOT_KINDS = phrase('vault.input.kinds', { kinds: FILE_KINDS.join(',') });
const NOT_A_HASH = phrase('vault.input.hash');

export const documentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/documents',
    summary: 'The vault, newest first. Ask by sha256 to find a copy before uploading',
    roles: WHO_MAY.instruct,
    query: shape({
      folder: optional(folder),
      search: optional(line(phrase('vault.input.name'))),
      kinds: optional(
        line(NOT_KINDS).matches(new RegExp(`^((${FILE_KINDS.join('|')})(,|$))+$`), { message: NOT_KINDS }),
      ),
      sha256: optional(
        line(NOT_A_HASH)
          .lowercase()
          .matches(/^[\da-f]{64}$/, { message: NOT_A_HASH }),
      ),
      ...pageQuery,
    }),
    response: reply.page(vaultDocument),
  }),
  usage: endpoint({
    method: 'GET',
    path: '/documents/usage',
    summary: 'Storage used, and how many documents each folder holds',
    roles: WHO_MAY.instruct,
    response: shape({
      usedBytes: reply.number,
      folders: reply.list(shape({ folder: reply.oneOf(FOLDERS), count: reply.number })),
    }),
  }),
  upload: endpoint({
    method: 'POST',
    path: '/documents',
    summary:
      "Upload a document. An expert names a thread, and the file enters that client's vault once it is sent or attached",
    roles: WHO_MAY.followWork,
    upload: true,
    query: shape({
      name: optional(line(phrase('vault.input.name'), 1000)),
      folder: optional(folder),
      threadId: optional(id()),
    }),
    /** `existing` means that the vault had this file already, and nothing was stored. A lost copy is repaired. */
    response: shape({ document: vaultDocument, existing: reply.flag }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/documents/:documentId',
    summary: 'A document, and where it is used',
    roles: WHO_MAY.followWork,
    params,
    response: documentDetail,
  }),
  link: endpoint({
    method: 'GET',
    path: '/documents/:documentId/link',
    summary: "A link to a document's content, good for 15 minutes",
    roles: WHO_MAY.followWork,
    params,
    response: reply.signedLink,
  }),
  content: endpoint({
    method: 'GET',
    path: '/documents/:documentId/content',
    summary: "A document's content, whole or by range",
    roles: 'signed_link',
    params,
    response: 'application/octet-stream',
  }),
  rename: endpoint({
    method: 'PUT',
    path: '/documents/:documentId/name',
    summary: 'Rename a document. It keeps its extension',
    roles: WHO_MAY.instruct,
    params,
    body: shape({ name: line(phrase('vault.input.name'), MAX_NAME_LENGTH) }),
    response: vaultDocument,
  }),
  move: endpoint({
    method: 'PUT',
    path: '/documents/:documentId/folder',
    summary: 'Move a document to another folder',
    roles: WHO_MAY.instruct,
    params,
    body: shape({ folder }),
    response: vaultDocument,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/documents/:documentId',
    summary: 'Delete a document, unless an active filing needs it',
    roles: WHO_MAY.instruct,
    params,
    response: reply.nothing,
  }),
};
