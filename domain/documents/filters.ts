import type { InputOf } from '../contract/endpoint';
import { FILE_KINDS, MIME_TYPES } from '../files/file-kinds';
import type { documentsApi, VaultDocument } from './contract';

export type DocumentFilters = Pick<InputOf<typeof documentsApi.list>['query'], 'folder' | 'search' | 'kinds'>;

/** The vault's filters, for a device that is offline. A test holds the server's query to the same answers. */
export function documentFits(document: VaultDocument, { folder, search, kinds }: DocumentFilters): boolean {
  const words = search?.toLowerCase().split(' ') ?? [];
  return (
    (!folder || document.folder === folder) &&
    (!kinds || FILE_KINDS.some((kind) => kinds.includes(kind) && MIME_TYPES[kind] === document.mime)) &&
    words.every((word) => document.name.toLowerCase().includes(word))
  );
}
