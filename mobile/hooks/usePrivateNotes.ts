import type { consoleApi } from '@mohar/domain/console/contract';
import { type ApiMutation, type PagedQuery, useApiMutation, usePagedQuery } from '@/hooks/useApi';
import { consoleService } from '@/services/consoleApi';

const NOTES_PAGE = 5;

export const useNotes = (matterId: string): PagedQuery<typeof consoleApi.notes> =>
  usePagedQuery(
    consoleService.notes,
    { params: { matterId }, query: { limit: NOTES_PAGE } },
    { keepPrevious: false },
  );

export const useAddNote = (): ApiMutation<typeof consoleApi.addNote> =>
  useApiMutation(consoleService.addNote);

export const useEditNote = (): ApiMutation<typeof consoleApi.editNote> =>
  useApiMutation(consoleService.editNote);

export const useDeleteNote = (): ApiMutation<typeof consoleApi.deleteNote> =>
  useApiMutation(consoleService.deleteNote);
