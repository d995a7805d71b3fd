import { reworded } from '@mohar/domain/wording/worded';
import type { QueryClient } from '@tanstack/react-query';
import { refreshResources } from '../api/queries';
import { shownLanguage } from './choice';

/** Words the kept replies again as the language changes, so that a change needs no connection. */
export function keepCacheInLanguage(client: QueryClient): () => void {
  let language = shownLanguage.get();
  return shownLanguage.subscribe(() => {
    for (const { queryKey, state } of client.getQueryCache().getAll())
      client.setQueryData(queryKey, reworded(state.data, language), { updatedAt: state.dataUpdatedAt });
    language = shownLanguage.get();
    void refreshResources(client);
  });
}
