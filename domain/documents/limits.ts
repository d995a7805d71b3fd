import { Refusal } from '../contract/refusal';
import {
  extensionOf,
  FILE_KINDS,
  type FileKind,
  kindOfMime,
  kindOfName,
  listKinds,
} from '../files/file-kinds';
import { emptyFile, fileTooLarge, wrongFileKind } from '../files/refusals';
import { formatSize, GB, MB } from '../files/sizes';
import { phrase, say } from '../wording/phrase';

export const MAX_DOCUMENT_BYTES = 25 * MB;
export const VAULT_QUOTA_BYTES = 2 * GB;

export function checkRoom(usedBytes: number, sizeBytes: number): void {
  if (usedBytes + sizeBytes <= VAULT_QUOTA_BYTES) return;
  throw new Refusal(413, {
    code: 'vault_full',
    message: phrase('vault.full', { size: formatSize(VAULT_QUOTA_BYTES) }),
  });
}

/** What can be told before a file is sent. The server judges its content. */
export function faultInPickedFile(
  { name, mime, sizeBytes }: { name: string; mime: string; sizeBytes: number },
  kinds: readonly FileKind[] = FILE_KINDS,
): Refusal | undefined {
  if (sizeBytes > MAX_DOCUMENT_BYTES) return fileTooLarge(MAX_DOCUMENT_BYTES);
  if (sizeBytes === 0) return emptyFile();
  const kind = kindOfName(name) ?? kindOfMime(mime);
  const mayFit = kind ? kinds.includes(kind) : extensionOf(name) === '';
  return mayFit ? undefined : wrongFileKind(kinds);
}

export function requireFit(...[file, kinds]: Parameters<typeof faultInPickedFile>): void {
  const fault = faultInPickedFile(file, kinds);
  if (fault) throw fault;
}

/** "JPG or PNG, up to 25 MB". */
export function describeLimits(kinds: readonly FileKind[] = FILE_KINDS): string {
  const size = formatSize(MAX_DOCUMENT_BYTES).replace(' ', '\u00a0');
  return say('files.limits', { kinds: listKinds(kinds), size });
}
