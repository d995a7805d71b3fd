import { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { serviceFor } from '@/lib/api/service';

export const peopleService = serviceFor(peopleApi);
export const membershipsService = serviceFor(membershipsApi);
