import { registerApi } from '@mohar/domain/register/contract';
import { serviceFor } from '@/lib/api/service';

export const registerService = serviceFor(registerApi);
