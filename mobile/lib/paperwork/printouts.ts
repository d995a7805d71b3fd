import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { type Printout, PRINTOUT_NAMES } from '@mohar/domain/paperwork/papers';
import type { LinkedFile } from '@/lib/files/pickedFile';
import { paperworkService } from '@/services/paperworkApi';

export function printoutFile(matterId: string, printout: Printout): LinkedFile {
  return {
    name: PRINTOUT_NAMES[printout],
    mime: MIME_TYPES.pdf,
    getLink: () => paperworkService.printoutLink({ params: { matterId, printout } }),
  };
}
