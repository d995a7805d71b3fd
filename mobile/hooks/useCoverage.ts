import type { registerApi } from '@mohar/domain/register/contract';
import { registerService } from '@/services/registerApi';
import { type ApiQuery, useApiQuery } from './useApi';

export const useCoverage = (): ApiQuery<typeof registerApi.coverage> => useApiQuery(registerService.coverage);
