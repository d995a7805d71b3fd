import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { serviceFor } from '@/lib/api/service';

export const nameCheckService = serviceFor(nameCheckApi);
