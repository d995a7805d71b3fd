import type { Package } from '@mohar/domain/catalogue/contract';
import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import type { AlertDetail, alertsApi } from '@mohar/domain/watch/alerts-contract';
import { type AlertStatus, OPPOSITION_PACKAGE } from '@mohar/domain/watch/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useEffect } from 'react';
import type { Action } from '@/lib/controls';
import { navigate } from '@/lib/navigation/navigate';
import { alertsService } from '@/services/watchApi';
import { useMay } from './useAccess';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';
import { useCatalogue } from './useCatalogue';
import { useOnline } from './useOnline';

const invalidates = ['watches', 'alerts', 'overview'] as const;

export const useAlerts = (watchId: string, status: AlertStatus): PagedQuery<typeof alertsApi.list> =>
  usePagedQuery(alertsService.list, { params: { watchId }, query: { status } }, { keepPrevious: false });

/** An alert counts as read once its owner has loaded it. */
export function useAlert(alertId: string): ApiQuery<typeof alertsApi.get> {
  const alert = useApiQuery(alertsService.get, { params: { alertId } });
  const { mutateAsync: markRead } = useApiMutation(alertsService.read, { invalidates });
  const isOwner = useMay('instruct');
  const isToBeMarked = useOnline() && isOwner && alert.data?.isUnread;
  useEffect(() => {
    // If this fails the alert stays unread, which needs no message.
    if (isToBeMarked) markRead({ params: { alertId } }).catch(() => undefined);
  }, [isToBeMarked, alertId, markRead]);
  return alert;
}

export const useReadAllAlerts = (): ApiMutation<typeof alertsApi.readAll> =>
  useApiMutation(alertsService.readAll, { invalidates });

export const useDismissAlert = (): ApiMutation<typeof alertsApi.dismiss> =>
  useApiMutation(alertsService.dismiss, { invalidates });

/** Sends the alert to the watch's expert and opens their chat. */
export function useAskExpert({ id: alertId, watch: { threadId } }: AlertDetail): Action {
  const escalate = useApiMutation(alertsService.escalate, { invalidates: [...invalidates, 'threads'] });
  return {
    label: say('alerts.askExpert'),
    icon: 'chatbubbles-outline',
    onPress: () => escalate.mutateAsync({ params: { alertId } }).then(() => navigate('Thread', { threadId })),
  };
}

export const useLogAlert = (): ApiMutation<typeof alertsApi.log> =>
  useApiMutation(alertsService.log, { invalidates, success: say('alerts.log.done') });

export const useCorrectAlert = (): ApiMutation<typeof alertsApi.correct> =>
  useApiMutation(alertsService.correct, { invalidates, success: say('alerts.correct.done') });

export const useWithdrawAlert = (): ApiMutation<typeof alertsApi.withdraw> =>
  useApiMutation(alertsService.withdraw, { invalidates, success: say('alerts.withdraw.done') });

export const useOppositionPackage = (): Package | undefined =>
  pickPackage(useCatalogue().data ?? [], OPPOSITION_PACKAGE);
