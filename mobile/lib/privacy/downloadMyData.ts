import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { exportName } from '@mohar/domain/privacy/export-name';
import { privacyService } from '@/services/privacyApi';
import { shareFile } from '../files/linkedFiles';

export function downloadMyData(): Promise<void> {
  return shareFile({
    name: exportName(new Date()),
    mime: MIME_TYPES.zip,
    getLink: () => privacyService.exportLink(),
  });
}
