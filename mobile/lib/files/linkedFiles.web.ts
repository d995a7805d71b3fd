import { savedFileName } from '@mohar/domain/documents/names';
import { isViewable } from '@mohar/domain/files/file-kinds';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { IconName } from '@/constants/icons';
import { absoluteUrl } from '../api/address';
import { http } from '../api/client';
import type { LinkedFile } from './pickedFile';

export const SHARE_ICON: IconName = 'download-outline';

export function shareLabel(name?: string): string {
  return name ? say('files.download.named', { name }) : say('files.download');
}

export async function shareFile({ name, getLink }: LinkedFile): Promise<void> {
  const { data } = await http.get<Blob>((await getLink()).url, { responseType: 'blob' });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: savedFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export async function openFile(file: LinkedFile): Promise<void> {
  // Opened before the link is asked for, since a browser blocks a tab that does not follow a tap at once.
  const tab = isViewable(file.mime) && window.open();
  if (!tab) return shareFile(file);
  try {
    tab.opener = null;
    tab.location.replace(absoluteUrl((await file.getLink()).url));
  } catch (error) {
    tab.close();
    throw error;
  }
}
