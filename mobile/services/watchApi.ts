import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { serviceFor } from '@/lib/api/service';

export const watchesService = serviceFor(watchesApi);
export const alertsService = serviceFor(alertsApi);
