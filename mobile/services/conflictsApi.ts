import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { serviceFor } from '@/lib/api/service';

export const conflictsService = serviceFor({
  ask: conflictsApi.ask,
  askByNumber: conflictsApi.askByNumber,
  askAboutCopy: conflictsApi.askAboutCopy,
});
