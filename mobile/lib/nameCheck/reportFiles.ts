import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { LinkedFile } from '@/lib/files/pickedFile';
import { nameCheckService } from '@/services/nameCheckApi';
import { say } from '@mohar/domain/wording/phrase';

function reportFile(markText: string, getLink: LinkedFile['getLink']): LinkedFile {
  return { name: `${say('names.report.title')} - ${markText}.pdf`, mime: MIME_TYPES.pdf, getLink };
}

export function checkFile(body: NameToCheck): LinkedFile {
  return reportFile(body.markText, () => nameCheckService.checkLink({ body }));
}

export function orderReportFile(matterId: string, markText: string): LinkedFile {
  return reportFile(markText, () => nameCheckService.orderReportLink({ params: { matterId } }));
}
