import type { User } from '@mohar/domain/accounts/fields';
import type { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { updateSessionUser } from '@/lib/api/session';
import { membershipsService, peopleService } from '@/services/peopleApi';
import { useMay } from './useAccess';
import { type ApiMutation, type ApiQuery, type Mutation, useApiMutation, useApiQuery } from './useApi';

/** The app starts afresh in whichever account the reply names. */
function useChangeOfAccount<Input>(change: (input: Input) => Promise<User>): Mutation<User, Input> {
  return useApiMutation(async (input: Input) => {
    const user = await change(input);
    await updateSessionUser(user);
    return user;
  });
}

export const usePeople = (): ApiQuery<typeof peopleApi.list> => useApiQuery(peopleService.list);

export const useInvite = (): ApiMutation<typeof peopleApi.invite> => useApiMutation(peopleService.invite);

export const useWithdrawInvitation = (): ApiMutation<typeof peopleApi.withdrawInvitation> =>
  useApiMutation(peopleService.withdrawInvitation);

export const useRemovePerson = (): ApiMutation<typeof peopleApi.remove> =>
  useApiMutation(peopleService.remove);

export const useHandOn = (): ApiMutation<typeof peopleApi.handOn> => useChangeOfAccount(peopleService.handOn);

/** Every screen shows this, so it is read again only when the server says that it has changed. */
export const useAccounts = (): ApiQuery<typeof membershipsApi.list> =>
  useApiQuery(membershipsService.list, undefined, { enabled: useMay('joinAccounts'), staleTime: Infinity });

export const useDeclineInvitation = (): ApiMutation<typeof membershipsApi.decline> =>
  useApiMutation(membershipsService.decline);

export const useAcceptInvitation = (): ApiMutation<typeof membershipsApi.accept> =>
  useChangeOfAccount(membershipsService.accept);

export const useSwitchAccount = (): ApiMutation<typeof membershipsApi.switchTo> =>
  useChangeOfAccount(membershipsService.switchTo);

export const useLeaveAccount = (): ApiMutation<typeof membershipsApi.leave> =>
  useChangeOfAccount(membershipsService.leave);
