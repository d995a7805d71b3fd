import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { notify } from '../notifications/notify';
import { announce } from '../platform/hooks';
import type { Work } from '../platform/work';
import { addTimelineEntry } from './add-timeline-entry';
import type { Matter } from './find-matter';
import { matterNotice } from './matter-notice';
import { matterMoved } from './move-matter';

interface SavedCorrection {
  before: Matter;
  matter: Matter;
  title: Phrase;
  /** One line for each value that changed. */
  edits: Phrase[];
  reason: string;
  actorId: string;
}

/** Puts a correction on the timeline, tells the owner, and lets later features follow it. */
export async function announceCorrection(
  work: Work,
  { before, matter, title, edits, reason, actorId }: SavedCorrection,
): Promise<void> {
  const note = lines(...edits, phrase('matters.reason', { reason }));
  await addTimelineEntry(work, matter, { kind: 'correction', title, note, actorId });
  await notify(work, { ...matterNotice(matter, matter.userId, title, note), mail: true });
  await announce(work, matterMoved, { before, matter, how: 'correction', actorId });
}
