import type { draftingApi } from '@mohar/domain/drafting/contract';
import { say } from '@mohar/domain/wording/phrase';
import { draftingService } from '@/services/draftingApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

export const useDraftingDesk = (matterId: string): ApiQuery<typeof draftingApi.desk> =>
  useApiQuery(draftingService.desk, { params: { matterId } }, { persist: false });

export const useVersionText = (
  matterId: string,
  versionId: string,
): ApiQuery<typeof draftingApi.versionText> =>
  useApiQuery(draftingService.versionText, { params: { matterId, versionId } });

export const useAddVersion = (): ApiMutation<typeof draftingApi.addVersion> =>
  useApiMutation(draftingService.addVersion);

export const useRemoveVersion = (): ApiMutation<typeof draftingApi.removeVersion> =>
  useApiMutation(draftingService.removeVersion);

export const useSendVersion = (): ApiMutation<typeof draftingApi.sendVersion> =>
  useApiMutation(draftingService.sendVersion, { success: say('drafting.sent') });

export const useWithdrawVersion = (): ApiMutation<typeof draftingApi.withdrawVersion> =>
  useApiMutation(draftingService.withdrawVersion);

export const useAnswerVersion = (): ApiMutation<typeof draftingApi.answerVersion> =>
  useApiMutation(draftingService.answerVersion, { success: say('drafting.answered') });

export const useAskForProof = (): ApiMutation<typeof draftingApi.askForProof> =>
  useApiMutation(draftingService.askForProof, { success: say('drafting.evidence.asked') });

export const useDisclosure = (matterId: string): ApiQuery<typeof draftingApi.disclosure> =>
  useApiQuery(draftingService.disclosure, { params: { matterId } });

export const useSendDisclosure = (): ApiMutation<typeof draftingApi.sendDisclosure> =>
  useApiMutation(draftingService.sendDisclosure, { success: say('drafting.disclosure.sent') });
