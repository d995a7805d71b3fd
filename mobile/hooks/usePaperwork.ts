import type { paperworkApi } from '@mohar/domain/paperwork/contract';
import { say } from '@mohar/domain/wording/phrase';
import { paperworkService } from '@/services/paperworkApi';
import { useMay } from './useAccess';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

export const useLastOwner = (): ApiQuery<typeof paperworkApi.lastOwner> =>
  useApiQuery(paperworkService.lastOwner, undefined, { enabled: useMay('instruct') });

export const useFilingSheet = (matterId: string): ApiQuery<typeof paperworkApi.filingSheet> =>
  // Never from the device's cache, or a value could be copied from before an amendment.
  useApiQuery(paperworkService.filingSheet, { params: { matterId } }, { persist: false });

export const useRequestPapers = (): ApiMutation<typeof paperworkApi.requestPapers> =>
  useApiMutation(paperworkService.requestPapers, { success: say('paperwork.requested') });

export const useAttachStamp = (): ApiMutation<typeof paperworkApi.attachStamp> =>
  useApiMutation(paperworkService.attachStamp);

export const useAmend = (): ApiMutation<typeof paperworkApi.amend> =>
  useApiMutation(paperworkService.amend, { success: say('drafting.sent') });

export const useAnswerAmendment = (): ApiMutation<typeof paperworkApi.answerAmendment> =>
  useApiMutation(paperworkService.answerAmendment, { success: say('drafting.answered') });

export const useSaveChecklist = (): ApiMutation<typeof paperworkApi.saveChecklist> =>
  useApiMutation(paperworkService.saveChecklist, { success: say('paperwork.checks.saved') });
