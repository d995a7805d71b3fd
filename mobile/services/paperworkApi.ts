import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { serviceFor } from '@/lib/api/service';

export const paperworkService = serviceFor(paperworkApi);
