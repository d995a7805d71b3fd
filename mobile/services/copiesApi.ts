import { copiesApi } from '@mohar/domain/copies/contract';
import { serviceFor } from '@/lib/api/service';

export const copiesService = serviceFor(copiesApi);
