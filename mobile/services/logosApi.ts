import { logosApi } from '@mohar/domain/journal/logos-contract';
import { logoCheckApi } from '@mohar/domain/logos/contract';
import { serviceFor } from '@/lib/api/service';

export const logosService = serviceFor({ ...logosApi, ...logoCheckApi });
