import { savedFileName } from '@mohar/domain/documents/names';
import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../newId';
import type { PickedFile } from './pickedFile';

const COPIES_FOLDER = 'copies';
const PHOTOS_FOLDER = 'ImagePicker';
const PICKERS_FOLDERS = ['DocumentPicker', PHOTOS_FOLDER];

export const HAS_CAMERA: boolean = true;

export function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export async function sizeOf(uri: string): Promise<number> {
  return new File(uri).size;
}

/** React Native streams a part from its address. */
export async function formPartOf({ uri, name, mime }: PickedFile): Promise<Blob> {
  return { uri, name, type: mime } as unknown as Blob;
}

/** Each copy has a folder of its own, since other apps show the user the file's name. */
export function newCopy(name: string): File {
  const folder = new Directory(Paths.cache, COPIES_FOLDER, newId());
  folder.create({ intermediates: true });
  // expo-file-system leaves square brackets unescaped, and Android refuses an address that has them.
  return new File(folder, savedFileName(name).replaceAll('[', '(').replaceAll(']', ')'));
}

export async function withAddress<Result>(
  bytes: Uint8Array<ArrayBuffer>,
  send: (uri: string) => Promise<Result>,
): Promise<Result> {
  const copy = newCopy('upload');
  try {
    copy.write(bytes);
    return await send(copy.uri);
  } finally {
    copy.parentDirectory.delete();
  }
}

/** The addresses of the photos taken from then on, oldest first. The camera leaves an empty file when cancelled. */
export function photosSince(time: number): string[] {
  const folder = new Directory(Paths.cache, PHOTOS_FOLDER);
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .map(({ uri, size, lastModified }) => ({ uri, size, takenAt: lastModified ?? 0 }))
    .filter(({ size, takenAt }) => size > 0 && takenAt >= time)
    .sort((a, b) => a.takenAt - b.takenAt)
    .map(({ uri }) => uri);
}

/** Removes what picking, opening and sharing have left in the cache. */
export function eraseFileCopies(): void {
  for (const name of [COPIES_FOLDER, ...PICKERS_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
