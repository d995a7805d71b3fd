import { abroadApi } from '@mohar/domain/abroad/contract';
import { serviceFor } from '@/lib/api/service';

export const abroadService = serviceFor(abroadApi);
