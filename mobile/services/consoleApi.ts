import { consoleApi } from '@mohar/domain/console/contract';
import { serviceFor } from '@/lib/api/service';

export const consoleService = serviceFor(consoleApi);
