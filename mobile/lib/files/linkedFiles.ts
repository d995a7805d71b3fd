import { isViewable, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { IconName } from '@/constants/icons';
import { absoluteUrl } from '../api/address';
import { openLink } from '../openLink';
import { newCopy } from './deviceFiles';
import type { LinkedFile } from './pickedFile';

export const SHARE_ICON: IconName = Platform.OS === 'ios' ? 'share-outline' : 'share-social-outline';

export function shareLabel(name?: string): string {
  return name ? say('files.share.named', { name }) : say('files.share');
}

const GRANT_READ_URI_PERMISSION = 1;

async function download({ name, getLink }: LinkedFile): Promise<File> {
  return File.downloadFileAsync(absoluteUrl((await getLink()).url), newCopy(name));
}

export async function shareFile(file: LinkedFile): Promise<void> {
  await shareAsync((await download(file)).uri, { mimeType: file.mime, dialogTitle: file.name });
}

export async function openFile(file: LinkedFile): Promise<void> {
  if (file.mime === MIME_TYPES.zip) return shareFile(file);
  // The server lets a browser show only pictures and PDFs. An iPhone's share sheet opens the rest in their apps.
  if (Platform.OS === 'ios')
    return isViewable(file.mime) ? openLink((await file.getLink()).url) : shareFile(file);
  // Android's web view cannot show a PDF. With no app that can either, the user can still send it on.
  const copy = await download(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: copy.contentUri,
    type: file.mime,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => shareAsync(copy.uri, { mimeType: file.mime }));
}
