import { listed } from '../wording/compose';
import type { Phrase } from '../wording/phrase';

export const FILE_KINDS = ['pdf', 'jpg', 'png', 'mp3', 'docx', 'zip'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const IMAGE_KINDS: readonly FileKind[] = ['jpg', 'png'];

export const MIME_TYPES: Record<FileKind, string> = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  mp3: 'audio/mpeg',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  zip: 'application/zip',
};

const OTHER_JPG_EXTENSIONS = ['jpeg', 'jpe', 'jfif'];

/** In lower case, without its dot. Empty when the name has none, as in "Form 48.1". */
export function extensionOf(name: string): string {
  return /\.([a-z][a-z\d]{1,4})$/i.exec(name.trim())?.[1]?.toLowerCase() ?? '';
}

export function kindOfName(name: string): FileKind | undefined {
  const extension = extensionOf(name);
  return OTHER_JPG_EXTENSIONS.includes(extension) ? 'jpg' : FILE_KINDS.find((kind) => kind === extension);
}

export function kindOfMime(mime: string | undefined): FileKind | undefined {
  return FILE_KINDS.find((kind) => MIME_TYPES[kind] === mime);
}

export function isImage(mime: string): boolean {
  return IMAGE_KINDS.some((kind) => MIME_TYPES[kind] === mime);
}

/** "PDF, JPG or PNG". */
export function listKinds(kinds: readonly FileKind[]): Phrase {
  return listed(
    kinds.map((kind) => kind.toUpperCase()),
    'or',
  );
}

/** Whether a browser can show it in a tab, rather than only save it. */
export function isViewable(mime: string): boolean {
  return isImage(mime) || mime === MIME_TYPES.pdf;
}
