import { requestsApi } from '@mohar/domain/requests/contract';
import { serviceFor } from '@/lib/api/service';

export const requestsService = serviceFor(requestsApi);
