import { profileApi } from '@mohar/domain/profile/contract';
import { serviceFor } from '@/lib/api/service';

export const profileService = serviceFor(profileApi);
