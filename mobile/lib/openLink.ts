import { openBrowserAsync } from 'expo-web-browser';
import { THEMES } from '@/constants/colors';
import { absoluteUrl } from './api/address';

/** Opens one of the server's pages or files, or any other address, in the in-app browser. */
export async function openLink(path: string): Promise<void> {
  const { header, onHeader } = THEMES.light.colors;
  await openBrowserAsync(absoluteUrl(path), { toolbarColor: header, controlsColor: onHeader });
}
