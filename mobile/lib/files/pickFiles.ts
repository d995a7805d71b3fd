import { FILE_KINDS, type FileKind, kindOfName, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { formatInstant } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { sizeOf } from './deviceFiles';
import type { PickedFile } from './pickedFile';

const UNKNOWN_MIME = 'application/octet-stream';
const WINDOWS_ZIP_MIME = 'application/x-zip-compressed';
// Below 1, Android saves a HEIC photo again as JPEG.
const PHOTO_QUALITY = 0.9;

export function pickFromFiles(
  multiple: boolean,
  kinds: readonly FileKind[] = FILE_KINDS,
): Promise<PickedFile[]> {
  const type = kinds.flatMap((kind) =>
    kind === 'zip' ? [MIME_TYPES.zip, WINDOWS_ZIP_MIME] : MIME_TYPES[kind],
  );
  return pickOfTypes(multiple, type);
}

export async function pickOfTypes(multiple: boolean, type: string[]): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mime: mimeType || UNKNOWN_MIME,
      sizeBytes: size || (await sizeOf(uri)),
    })),
  );
}

// A converted photo may still be described by its original's type and size, so the copy itself is asked.
export async function photoOf({
  uri,
  fileName,
  mimeType,
}: Pick<ImagePickerAsset, 'uri' | 'fileName' | 'mimeType'>): Promise<PickedFile> {
  // Android saves all but PNG as JPEG, even under the ending .webp, .gif or .bmp.
  const kind = kindOfName(uri) ?? (Platform.OS === 'android' ? 'jpg' : undefined);
  return {
    uri,
    name: fileName ?? say('uploads.photoName', { when: formatInstant(new Date(), 'D MMM YYYY, h.mm.ss a') }),
    mime: kind ? MIME_TYPES[kind] : (mimeType ?? UNKNOWN_MIME),
    sizeBytes: await sizeOf(uri),
  };
}

export async function pickFromPhotos(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    quality: PHOTO_QUALITY,
    allowsMultipleSelection: multiple,
    orderedSelection: multiple,
    // Otherwise an iPhone hands over HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return Promise.all((assets ?? []).map(photoOf));
}

export async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchCameraAsync({ quality: PHOTO_QUALITY });
  // A new photo's own name is a random id.
  return Promise.all((assets ?? []).map((asset) => photoOf({ ...asset, fileName: null })));
}
