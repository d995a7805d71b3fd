import type { paperworkApi } from '@mohar/domain/paperwork/contract';
import { paperworkService } from '@/services/paperworkApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

export const useLastOwner = (): ApiQuery<typeof paperworkApi.lastOwner> =>
  useApiQuery(paperworkService.lastOwner);

export const useFilingSheet = (matterId: string): ApiQuery<typeof paperworkApi.filingSheet> =>
  // Never from the device's cache, or a value could be copied from before an amendment.
  useApiQuery(paperworkService.filingSheet, { params: { matterId } }, { persist: false });

export const useRequestPapers = (): ApiMutation<typeof paperworkApi.requestPapers> =>
  useApiMutation(paperworkService.requestPapers, { success: 'Papers requested' });

export const useAmend = (): ApiMutation<typeof paperworkApi.amend> =>
  useApiMutation(paperworkService.amend, { success: 'Sent for approval' });

export const useAnswerAmendment = (): ApiMutation<typeof paperworkApi.answerAmendment> =>
  useApiMutation(paperworkService.answerAmendment, { success: 'Your expert has your answer' });

export const useSaveChecklist = (): ApiMutation<typeof paperworkApi.saveChecklist> =>
  useApiMutation(paperworkService.saveChecklist, { success: 'Checklist saved' });
