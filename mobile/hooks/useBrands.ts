import { type BrandForm, tickedIn } from '@mohar/domain/brands/brand-form';
import type { brandsApi, togetherApi } from '@mohar/domain/brands/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { say } from '@mohar/domain/wording/phrase';
import { makeParts } from '@/lib/drafts/brandDrafts';
import type { Draft } from '@/lib/drafts/drafts';
import { navigate } from '@/lib/navigation/navigate';
import { brandsService, togetherService } from '@/services/brandsApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

export type PricedAnswers = Partial<Pick<BrandForm, 'classes' | 'applicantType' | 'jointOwners'>>;

function estimateFor(
  { packageId }: Draft,
  { classes = [], applicantType, jointOwners }: PricedAnswers,
): Pick<InputOf<typeof brandsApi.estimate>, 'params' | 'body'> {
  return {
    params: { packageId },
    body: {
      applications: tickedIn(classes).length,
      applicantType: applicantType ?? 'other',
      isJoint: Boolean(jointOwners?.length),
    },
  };
}

export const useEstimate = (draft: Draft, answers: PricedAnswers): ApiQuery<typeof brandsApi.estimate> =>
  useApiQuery(brandsService.estimate, estimateFor(draft, answers), { keepPrevious: true, persist: false });

/** Leads from a brand form to its checkout, with the package whose fee fits the owners. */
export async function reviewBrand(draft: Draft, answers: BrandForm): Promise<void> {
  const { offer } = await brandsService.estimate(estimateFor(draft, answers));
  await makeParts(draft.id, answers, offer);
  navigate('BrandCheckout', { draftId: draft.id });
}

export const useBrand = (matterId: string): ApiQuery<typeof brandsApi.get> =>
  useApiQuery(brandsService.get, { params: { matterId } });

export const useRegroupMark = (): ApiMutation<typeof brandsApi.regroup> =>
  useApiMutation(brandsService.regroup, { invalidates: ['overview'] });

const invalidates = ['matters'] as const;

export const useRequestPapersTogether = (): ApiMutation<typeof togetherApi.requestPapers> =>
  useApiMutation(togetherService.requestPapers, { invalidates, success: say('brands.together.papers.done') });

export const useFileTogether = (): ApiMutation<typeof togetherApi.file> =>
  useApiMutation(togetherService.file, { invalidates, success: say('brands.together.saved') });

export const useRecordStepTogether = (): ApiMutation<typeof togetherApi.recordStep> =>
  useApiMutation(togetherService.recordStep, { invalidates, success: say('brands.together.saved') });
