import type { calendarApi } from '@mohar/domain/docket/calendar-contract';
import type { docketApi } from '@mohar/domain/docket/contract';
import type { DocketFilters } from '@mohar/domain/docket/filters';
import type { quotesApi } from '@mohar/domain/docket/quotes';
import { say } from '@mohar/domain/wording/phrase';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { calendarService, docketService, quotesService } from '@/services/docketApi';

const invalidates = ['overview', 'console'] as const;

export const useDocket = (filters: DocketFilters = {}): PagedQuery<typeof docketApi.list> =>
  usePagedQuery(docketService.list, { query: filters });

export const useHearings = (): PagedQuery<typeof docketApi.hearings> =>
  usePagedQuery(docketService.hearings, { query: {} });

export const useRecordStep = (): ApiMutation<typeof docketApi.recordStep> =>
  useApiMutation(docketService.recordStep, { invalidates, success: say('docket.done.recorded') });

export const useCorrectStep = (): ApiMutation<typeof docketApi.correctStep> =>
  useApiMutation(docketService.correctStep, { invalidates, success: say('docket.done.recounted') });

export const useTakeBackStep = (): ApiMutation<typeof docketApi.takeBackStep> =>
  useApiMutation(docketService.takeBackStep, { invalidates, success: say('docket.done.takenBack') });

export const useAddDeadline = (): ApiMutation<typeof docketApi.addDeadline> =>
  useApiMutation(docketService.addDeadline, { invalidates, success: say('docket.deadlineAdded') });

export const useOverrideDeadline = (): ApiMutation<typeof docketApi.overrideDeadline> =>
  useApiMutation(docketService.overrideDeadline, { invalidates, success: say('docket.deadlineMoved') });

export const useCloseDeadline = (): ApiMutation<typeof docketApi.closeDeadline> =>
  useApiMutation(docketService.closeDeadline, { invalidates, success: say('docket.deadlineClosed') });

export const useReopenDeadline = (): ApiMutation<typeof docketApi.reopenDeadline> =>
  useApiMutation(docketService.reopenDeadline, { invalidates, success: say('docket.deadlineReopened') });

export const useOfferAddOn = (): ApiMutation<typeof docketApi.offerAddOn> =>
  useApiMutation(docketService.offerAddOn, { invalidates, success: say('docket.done.offered') });

export const useDropOffer = (): ApiMutation<typeof docketApi.dropOffer> =>
  useApiMutation(docketService.dropOffer, { invalidates });

export const useAskForQuote = (): ApiMutation<typeof quotesApi.ask> =>
  useApiMutation(quotesService.ask, { invalidates });

export const useGiveQuote = (): ApiMutation<typeof quotesApi.price> =>
  useApiMutation(quotesService.price, { invalidates });

export const useDeclineQuoteRequest = (): ApiMutation<typeof quotesApi.decline> =>
  useApiMutation(quotesService.decline, { invalidates });

export const useDropQuoteRequest = (): ApiMutation<typeof quotesApi.drop> =>
  useApiMutation(quotesService.drop, { invalidates });

export const useCalendarFeed = (): ApiQuery<typeof calendarApi.status> =>
  useApiQuery(calendarService.status, undefined, { persist: false });

export const useCreateFeed = (): ApiMutation<typeof calendarApi.create> =>
  useApiMutation(calendarService.create);

export const useRevokeFeed = (): ApiMutation<typeof calendarApi.revoke> =>
  useApiMutation(calendarService.revoke, { success: say('docket.feed.turnedOff') });
