import type { calendarApi, docketApi } from '@mohar/domain/docket/contract';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { calendarService, docketService } from '@/services/docketApi';

const invalidates = ['overview', 'console'];

export const useDocket = (): PagedQuery<typeof docketApi.list> =>
  usePagedQuery(docketService.list, { query: {} });

export const useRecordStep = (): ApiMutation<typeof docketApi.recordStep> =>
  useApiMutation(docketService.recordStep, { invalidates, success: 'Step recorded' });

export const useCorrectStep = (): ApiMutation<typeof docketApi.correctStep> =>
  useApiMutation(docketService.correctStep, { invalidates, success: 'Deadlines counted again' });

export const useTakeBackStep = (): ApiMutation<typeof docketApi.takeBackStep> =>
  useApiMutation(docketService.takeBackStep, { invalidates, success: 'Step taken back' });

export const useAddDeadline = (): ApiMutation<typeof docketApi.addDeadline> =>
  useApiMutation(docketService.addDeadline, { invalidates, success: 'Deadline added' });

export const useOverrideDeadline = (): ApiMutation<typeof docketApi.overrideDeadline> =>
  useApiMutation(docketService.overrideDeadline, { invalidates, success: 'Deadline moved' });

export const useCloseDeadline = (): ApiMutation<typeof docketApi.closeDeadline> =>
  useApiMutation(docketService.closeDeadline, { invalidates, success: 'Deadline closed' });

export const useReopenDeadline = (): ApiMutation<typeof docketApi.reopenDeadline> =>
  useApiMutation(docketService.reopenDeadline, { invalidates, success: 'Deadline reopened' });

export const useOfferAddOn = (): ApiMutation<typeof docketApi.offerAddOn> =>
  useApiMutation(docketService.offerAddOn, { invalidates, success: 'Offer sent' });

export const useDropOffer = (): ApiMutation<typeof docketApi.dropOffer> =>
  useApiMutation(docketService.dropOffer, { invalidates });

export const useCalendarFeed = (): ApiQuery<typeof calendarApi.status> =>
  useApiQuery(calendarService.status, undefined, { persist: false });

export const useCreateFeed = (): ApiMutation<typeof calendarApi.create> =>
  useApiMutation(calendarService.create);

export const useRevokeFeed = (): ApiMutation<typeof calendarApi.revoke> =>
  useApiMutation(calendarService.revoke, { success: 'Calendar link turned off' });
