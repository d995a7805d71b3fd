import { Refusal } from '@mohar/domain/contract/refusal';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { newId } from '../newId';
import { fileStore } from '../offline/files';
import { readBytes, withAddress } from './deviceFiles';
import type { KeptFile, PickedFile } from './pickedFile';
import { askVault, sendBytes, sha256Of, type UploadOptions } from './uploadFile';

/** Why each kept file's last try failed, by its id, so that nobody is told to wait for one that has stopped. */
export const failedUploads = new Map<string, unknown>();

export async function keepFile({ uri, ...facts }: PickedFile): Promise<KeptFile> {
  const bytes = await readBytes(uri);
  const kept = { ...facts, keptId: newId(), sha256: await sha256Of(bytes) };
  await fileStore.put(kept.keptId, bytes);
  return kept;
}

/** Safe to repeat: once the vault has the file, that document is the answer. */
export async function uploadKeptFile(kept: KeptFile, options: UploadOptions = {}): Promise<VaultDocument> {
  const copy = await askVault(kept, options.signal);
  if (copy) return copy;
  const bytes = await fileStore.get(kept.keptId);
  if (!bytes)
    throw new Refusal(410, {
      code: 'file_gone',
      message: phrase('uploads.fileGone'),
    });
  return (await withAddress(bytes, (uri) => sendBytes({ ...kept, uri }, options))).document;
}

export function discardKeptFile({ keptId }: KeptFile): Promise<void> {
  return fileStore.remove(keptId);
}
