import type { abroadApi } from '@mohar/domain/abroad/contract';
import { abroadService } from '@/services/abroadApi';
import { type ApiMutation, useApiMutation } from './useApi';

const invalidates = ['overview', 'console'] as const;

export const useAskToFileAbroad = (): ApiMutation<typeof abroadApi.askForQuote> =>
  useApiMutation(abroadService.askForQuote, { invalidates });

export const useSetAbroadReminders = (): ApiMutation<typeof abroadApi.setReminders> =>
  useApiMutation(abroadService.setReminders, { invalidates });

export const useAddForeignFiling = (): ApiMutation<typeof abroadApi.addFiling> =>
  useApiMutation(abroadService.addFiling, { invalidates });

export const useCorrectForeignFiling = (): ApiMutation<typeof abroadApi.correctFiling> =>
  useApiMutation(abroadService.correctFiling, { invalidates });

export const useRemoveForeignFiling = (): ApiMutation<typeof abroadApi.removeFiling> =>
  useApiMutation(abroadService.removeFiling, { invalidates });
