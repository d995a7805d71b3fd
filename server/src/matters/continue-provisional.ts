import type { Work } from '../platform/work';
import { changeMatter } from './change-matter';
import type { Matter } from './find-matter';

/** Filing a complete specification ends the work on its provisional, and taking the filing back resumes it. */
export async function continueProvisional(
  work: Work,
  { before, matter }: { before: Matter; matter: Matter },
): Promise<void> {
  const isContinued = matter.filedAt !== null;
  if (matter.kind === 'application' && matter.parentId && isContinued !== (before.filedAt !== null))
    await changeMatter(work, matter.parentId, { isContinued });
}
