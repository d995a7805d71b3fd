import { type Draft, draftStore } from '@/lib/drafts/drafts';
import { useRecords } from './useRecords';

/** Newest first. Undefined while they load. */
export function useDrafts(): Draft[] | undefined {
  const drafts = useRecords(draftStore);
  return drafts && [...drafts].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

/** Undefined while it loads, and null once it is paid for or discarded. */
export function useDraft(id: string | undefined): Draft | null | undefined {
  const drafts = useRecords(draftStore);
  return drafts && (drafts.find((draft) => draft.id === id) ?? null);
}
