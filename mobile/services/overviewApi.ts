import { overviewApi } from '@mohar/domain/overview/contract';
import { serviceFor } from '@/lib/api/service';

export const overviewService = serviceFor(overviewApi);
