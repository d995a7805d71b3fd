import { draftingApi } from '@mohar/domain/drafting/contract';
import { serviceFor } from '@/lib/api/service';

export const draftingService = serviceFor(draftingApi);
