import { extensionOf, type FileKind, kindOfName } from '../files/file-kinds';

export const MAX_NAME_LENGTH = 150;

/** A phone's picker converts these to JPEG but may keep the name. */
const CONVERTED_PHOTO = /\.(heic|heif|avif|webp|gif|bmp)$/i;

export function withoutExtension(name: string): string {
  return kindOfName(name) ? name.slice(0, name.lastIndexOf('.')) : name;
}

/** The name as given, ending in an extension that is true to the content, so that a saved copy opens as what it is. */
export function documentName(given: string, kind: FileKind): string {
  const stem = CONVERTED_PHOTO.test(given) ? given.replace(CONVERTED_PHOTO, '') : withoutExtension(given);
  const extension = kindOfName(given) === kind ? given.slice(stem.length) : `.${kind}`;
  return ([...stem].slice(0, MAX_NAME_LENGTH).join('').trim() || 'Document') + extension;
}

// File systems stop at 255 bytes, and a character can take four.
const MAX_SAVED_STEM_LENGTH = 60;

/** A name that is safe to save under on any device, or inside a ZIP. */
export function savedFileName(name: string): string {
  const stem = extensionOf(name) ? name.slice(0, name.lastIndexOf('.')) : name;
  const shortened = [...stem].slice(0, MAX_SAVED_STEM_LENGTH).join('') + name.slice(stem.length);
  return shortened.replace(/[\\/:*?"<>|%#]|^\./g, '_');
}
