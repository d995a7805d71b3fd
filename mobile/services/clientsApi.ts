import { clientsApi } from '@mohar/domain/clients/contract';
import { serviceFor } from '@/lib/api/service';

export const clientsService = serviceFor(clientsApi);
