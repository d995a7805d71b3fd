import type { User } from '@mohar/domain/accounts/fields';
import type { ContactKind } from '@mohar/domain/profile/contacts';
import type { profileApi } from '@mohar/domain/profile/contract';
import { profileService } from '@/services/profileApi';
import { type ApiMutation, type Mutation, type PagedQuery, useApiMutation, usePagedQuery } from './useApi';

const passwordSaved = { invalidates: ['sessions'], success: 'Password saved' };

export const useUpdateProfile = (): ApiMutation<typeof profileApi.update> =>
  useApiMutation(profileService.update, { success: 'Profile saved' });

export function useChangeContact(
  kind: ContactKind,
): Mutation<User, { body: { address: string; code: string } }> {
  const phone = useApiMutation(profileService.changePhone, { success: 'Mobile number confirmed' });
  const email = useApiMutation(profileService.changeEmail, { success: 'E-mail address confirmed' });
  return { phone, email }[kind];
}

export const useChangePassword = (): ApiMutation<typeof profileApi.changePassword> =>
  useApiMutation(profileService.changePassword, passwordSaved);

export const useSetPassword = (): ApiMutation<typeof profileApi.setPassword> =>
  useApiMutation(profileService.setPassword, passwordSaved);

export const useDevices = (): PagedQuery<typeof profileApi.devices> =>
  usePagedQuery(profileService.devices, { query: {} }, { persist: false });

export const useSignOutDevice = (): ApiMutation<typeof profileApi.signOutDevice> =>
  useApiMutation(profileService.signOutDevice, { success: 'Device signed out' });

export const useSignOutOthers = (): ApiMutation<typeof profileApi.signOutOthers> =>
  useApiMutation(profileService.signOutOthers, { success: 'Other devices signed out' });
