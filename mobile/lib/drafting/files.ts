import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { draftingApi } from '@mohar/domain/drafting/contract';
import { EVIDENCE_FILE_NAMES } from '@mohar/domain/drafting/evidence';
import { firstDraftName } from '@mohar/domain/drafting/manuscripts';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import type { LinkedFile } from '@/lib/files/pickedFile';
import { draftingService } from '@/services/draftingApi';

export function firstDraftFile(title: string, input: InputOf<typeof draftingApi.firstDraftLink>): LinkedFile {
  return {
    name: firstDraftName(input.params.frame, title),
    mime: MIME_TYPES.docx,
    getLink: () => draftingService.firstDraftLink(input),
  };
}

export function evidenceFile(matterId: string, of: keyof typeof EVIDENCE_FILE_NAMES): LinkedFile {
  return {
    name: EVIDENCE_FILE_NAMES[of],
    mime: MIME_TYPES.pdf,
    getLink: () => draftingService.evidenceLink({ params: { matterId }, query: { of } }),
  };
}
