import { Refusal } from '../contract/refusal';
import { phrase } from '../wording/phrase';
import { type FileKind, listKinds } from './file-kinds';
import { formatSize } from './sizes';

export function fileTooLarge(maxBytes: number): Refusal {
  return new Refusal(413, {
    code: 'file_too_large',
    message: phrase('files.tooLarge', { size: formatSize(maxBytes) }),
  });
}

export function emptyFile(): Refusal {
  return new Refusal(400, { code: 'empty_file', message: phrase('files.empty') });
}

export function wrongFileKind(kinds: readonly FileKind[]): Refusal {
  return new Refusal(415, {
    code: 'wrong_file_kind',
    message: phrase('files.wrongKind', { kinds: listKinds(kinds) }),
  });
}

export function brokenUpload(): Refusal {
  return new Refusal(400, { code: 'broken_upload', message: phrase('files.broken') });
}
