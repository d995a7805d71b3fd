import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { assessRisk } from '@mohar/domain/name-check/assess-risk';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import { groundsForRefusal } from '../classes/grounds-for-refusal';
import { knownNames } from '../classes/known-names';
import { suggestClasses } from '../classes/suggest-classes';
import { findMatterFor } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { registerCoverage } from '../register/register-coverage';
import { findSimilarMarks, type FoundMark } from './find-similar-marks';
import type { PhrasedIn } from '@mohar/domain/wording/worded';

/** A report before links to its pictures, which soon lapse, are signed. */
export type Report = PhrasedIn<Omit<NameReport, 'similarMarks'>, 'risk' | 'warnings' | 'forgottenClasses'> & {
  similarMarks: FoundMark[] | null;
};

/** With no `userId`, no client's record is read. */
export async function checkName(
  work: Work,
  userId: string | null,
  { markText, niceClass, description = null, matterId }: NameToCheck,
): Promise<Report> {
  const ownerId =
    userId && matterId
      ? (await findMatterFor(work, work.caller ?? asAccount(userId), matterId)).userId
      : userId;
  const [coverage, advice, known] = await Promise.all([
    registerCoverage(work.db),
    suggestClasses(work, description ?? '', niceClass),
    knownNames(work),
  ]);
  const similarMarks =
    coverage.entries > 0 ? await findSimilarMarks(work, ownerId, markText, niceClass, description) : null;
  const warnings = groundsForRefusal({ mark: markText, classes: [niceClass], description }, known);
  return {
    markText,
    niceClass,
    description,
    checkedAt: work.now.toISOString(),
    risk: assessRisk({ niceClass, advice, warnings, similarMarks, recordsLoaded: coverage.entries }),
    warnings,
    similarMarks,
    coverage: { ...coverage, lastImportedAt: coverage.lastImportedAt?.toISOString() ?? null },
    forgottenClasses: forgottenClasses([niceClass], description ?? ''),
  };
}
