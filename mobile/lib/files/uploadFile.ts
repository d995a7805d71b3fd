import { isStaff } from '@mohar/domain/access/permissions';
import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { documentsApi, VaultDocument } from '@mohar/domain/documents/contract';
import type { Folder } from '@mohar/domain/documents/folders';
import { checkRoom } from '@mohar/domain/documents/limits';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { documentsService } from '@/services/documentsApi';
import { currentSession } from '../api/session';
import { formPartOf, readBytes } from './deviceFiles';
import type { PickedFile } from './pickedFile';

export interface Destination {
  folder?: Folder;
  /** An expert's upload goes to the vault of this thread's client, once it is sent or attached. */
  threadId?: string;
}

export interface UploadOptions extends Destination {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

export type Uploaded = ReplyOf<typeof documentsApi.upload>;

export async function sha256Of(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Before any bytes are sent: the vault's own copy of this file, or a refusal if it would not fit. */
export async function askVault(
  { sha256, sizeBytes }: { sha256: string; sizeBytes: number },
  signal?: AbortSignal,
): Promise<VaultDocument | undefined> {
  const user = currentSession.get()?.user;
  if (!user || isStaff(user)) return undefined;
  const [{ items }, { usedBytes }] = await Promise.all([
    documentsService.list({ query: { sha256 } }, { signal }),
    documentsService.usage(undefined, { signal }),
  ]);
  if (items.length === 0) checkRoom(usedBytes, sizeBytes);
  return items[0];
}

export async function sendBytes(
  file: PickedFile,
  { folder, threadId, onProgress, signal }: UploadOptions,
): Promise<Uploaded> {
  const data = new FormData();
  data.append('file', await formPartOf(file));
  return documentsService.upload(
    // Browsers and phones each escape a part's own name in their own way.
    { query: { name: file.name, folder, threadId } },
    { data, signal, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) },
  );
}

export async function uploadFile(file: PickedFile, options: UploadOptions = {}): Promise<Uploaded> {
  const copy = await askVault({ ...file, sha256: await sha256Of(await readBytes(file.uri)) }, options.signal);
  return copy ? { document: copy, existing: true } : sendBytes(file, options);
}
