import { Refusal } from '../contract/refusal';
import { type FileKind, listKinds } from './file-kinds';
import { formatSize } from './sizes';

export function fileTooLarge(maxBytes: number): Refusal {
  return new Refusal(413, { code: 'file_too_large', message: `Max ${formatSize(maxBytes)}` });
}

export function emptyFile(): Refusal {
  return new Refusal(400, { code: 'empty_file', message: 'This file is empty' });
}

export function wrongFileKind(kinds: readonly FileKind[]): Refusal {
  return new Refusal(415, { code: 'wrong_file_kind', message: `This is not a ${listKinds(kinds)} file` });
}

export function brokenUpload(): Refusal {
  return new Refusal(400, { code: 'broken_upload', message: 'The file did not arrive whole. Try again.' });
}
