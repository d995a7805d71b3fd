import { privacyApi } from '@mohar/domain/privacy/contract';
import { serviceFor } from '@/lib/api/service';

export const privacyService = serviceFor(privacyApi);
