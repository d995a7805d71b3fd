import type { Day } from '@mohar/domain/india/dates';
import { linesIfAny } from '@mohar/domain/wording/compose';
import type { Phrase } from '@mohar/domain/wording/phrase';
import { inTransaction, type Work } from '../platform/work';
import { attachDocument } from './attach-document';
import { changeMatter } from './change-matter';
import type { Matter } from './find-matter';

export interface TimelineEntry {
  title: Phrase;
  /** Null when the system acted. */
  actorId: string | null;
  kind?: 'entry' | 'correction';
  /** A string is what a person typed. */
  note?: Phrase | string | null;
  /** The day on the office's paper. */
  happenedOn?: Day | null;
  /** From the vault of the matter's owner. It is attached to the matter too. */
  documentId?: string | null;
  /** An earlier entry that was a mistake. It stays, struck through. */
  undoesId?: string;
}

/** Records something that is not a change of status, and returns the event's id. It notifies nobody. */
export function addTimelineEntry(
  work: Work,
  { id }: Pick<Matter, 'id'>,
  entry: TimelineEntry,
): Promise<string> {
  return inTransaction(work, async (work) => {
    const matter = await changeMatter(work, id, {});
    if (entry.documentId) await attachDocument(work, matter, entry.documentId);
    const event = await work.db
      .insertInto('timelineEvents')
      .values({
        ...entry,
        note: linesIfAny(entry.note),
        kind: entry.kind ?? 'entry',
        matterId: id,
        at: work.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return event.id;
  });
}
