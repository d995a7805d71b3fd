import { classesApi } from '@mohar/domain/classes/contract';
import { serviceFor } from '@/lib/api/service';

export const classesService = serviceFor(classesApi);
