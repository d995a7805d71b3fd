import { toast } from '../toast';
import { privacyService } from '@/services/privacyApi';
import { absoluteUrl } from '../api/address';
import { say } from '@mohar/domain/wording/phrase';

/** The browser fetches it straight to disk, since a whole vault would not fit in the page's memory. */
export async function downloadMyData(): Promise<void> {
  const { url } = await privacyService.exportLink();
  Object.assign(document.createElement('a'), { href: absoluteUrl(url), download: '' }).click();
  toast.success(say('myData.download.started'));
}
