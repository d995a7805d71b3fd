import { notificationsApi } from '@mohar/domain/notifications/contract';
import { serviceFor } from '@/lib/api/service';

export const notificationsService = serviceFor(notificationsApi);
