import { mattersApi } from '@mohar/domain/matters/contract';
import { serviceFor } from '@/lib/api/service';

export const mattersService = serviceFor(mattersApi);
