import type { User } from '@mohar/domain/accounts/fields';
import type { ContactKind } from '@mohar/domain/profile/contacts';
import type { profileApi } from '@mohar/domain/profile/contract';
import { say } from '@mohar/domain/wording/phrase';
import { profileService } from '@/services/profileApi';
import { type ApiMutation, type Mutation, type PagedQuery, useApiMutation, usePagedQuery } from './useApi';

export const useUpdateProfile = (): ApiMutation<typeof profileApi.update> =>
  useApiMutation(profileService.update, { success: say('profile.saved') });

export const useAcceptTerms = (): ApiMutation<typeof profileApi.acceptTerms> =>
  useApiMutation(profileService.acceptTerms, { success: say('account.terms.accepted') });

export const useProveByPassword = (): ApiMutation<typeof profileApi.proveByPassword> =>
  useApiMutation(profileService.proveByPassword);

export const useSendProofCode = (): ApiMutation<typeof profileApi.sendProofCode> =>
  useApiMutation(profileService.sendProofCode);

export const useProveByCode = (): ApiMutation<typeof profileApi.proveByCode> =>
  useApiMutation(profileService.proveByCode);

export function useChangeContact(
  kind: ContactKind,
): Mutation<User, { body: { address: string; code: string; proof?: string | null } }> {
  const phone = useApiMutation(profileService.changePhone, { success: say('profile.phone.confirmed') });
  const email = useApiMutation(profileService.changeEmail, { success: say('profile.email.confirmed') });
  return { phone, email }[kind];
}

export const useChangePassword = (): ApiMutation<typeof profileApi.changePassword> =>
  useApiMutation(profileService.changePassword, {
    invalidates: ['sessions'],
    success: say('profile.password.saved'),
  });

export const useSetPassword = (): ApiMutation<typeof profileApi.setPassword> =>
  useApiMutation(profileService.setPassword, {
    invalidates: ['sessions'],
    success: say('profile.password.saved'),
  });

export const useDevices = (): PagedQuery<typeof profileApi.devices> =>
  usePagedQuery(profileService.devices, { query: {} }, { persist: false });

export const useSignOutDevice = (): ApiMutation<typeof profileApi.signOutDevice> =>
  useApiMutation(profileService.signOutDevice, { success: say('devices.one.done') });

export const useSignOutOthers = (): ApiMutation<typeof profileApi.signOutOthers> =>
  useApiMutation(profileService.signOutOthers, { success: say('devices.others.done') });
