import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { assessRisk } from '@mohar/domain/name-check/assess-risk';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import { groundsForRefusal } from '../classes/grounds-for-refusal';
import { suggestClasses } from '../classes/suggest-classes';
import { findMatterFor } from '../matters/find-matter';
import type { Work } from '../platform/work';
import { registerCoverage } from '../register/register-coverage';
import { findSimilarMarks, type FoundMark } from './find-similar-marks';

/** A report before links to its pictures, which soon lapse, are signed. */
export type Report = Omit<NameReport, 'similarMarks'> & { similarMarks: FoundMark[] | null };

export async function checkName(
  work: Work,
  userId: string,
  { markText, niceClass, description = null, matterId }: NameToCheck,
): Promise<Report> {
  const ownerId = matterId ? (await findMatterFor(work, userId, matterId)).userId : userId;
  const [coverage, { suggestions }] = await Promise.all([
    registerCoverage(work.db),
    suggestClasses(work, description ?? ''),
  ]);
  const similarMarks =
    coverage.entries > 0 ? await findSimilarMarks(work, ownerId, markText, niceClass) : null;
  const warnings = groundsForRefusal({ mark: markText, classes: [niceClass], description });
  return {
    markText,
    niceClass,
    description,
    checkedAt: work.now.toISOString(),
    risk: assessRisk({ niceClass, suggestions, warnings, similarMarks, recordsLoaded: coverage.entries }),
    warnings,
    similarMarks,
    coverage: { ...coverage, lastImportedAt: coverage.lastImportedAt?.toISOString() ?? null },
    forgottenClasses: forgottenClasses([niceClass], description ?? ''),
  };
}
