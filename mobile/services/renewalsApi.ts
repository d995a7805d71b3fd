import { renewalsApi } from '@mohar/domain/renewals/contract';
import { serviceFor } from '@/lib/api/service';

export const renewalsService = serviceFor(renewalsApi);
