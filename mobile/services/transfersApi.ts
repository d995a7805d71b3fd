import { transfersApi } from '@mohar/domain/transfers/contract';
import { serviceFor } from '@/lib/api/service';

export const transfersService = serviceFor(transfersApi);
