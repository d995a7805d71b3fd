import { accountsApi } from '@mohar/domain/accounts/contract';
import { serviceFor } from '@/lib/api/service';

export const accountsService = serviceFor(accountsApi);
