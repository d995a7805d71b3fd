import { logosApi } from '@mohar/domain/journal/logos-contract';
import { serviceFor } from '@/lib/api/service';

export const logosService = serviceFor(logosApi);
