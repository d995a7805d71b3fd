import { tradeRelation } from '@mohar/domain/similarity/compare-goods';
import type { Similarity } from '@mohar/domain/similarity/compare-marks';
import { explainLikeness } from '@mohar/domain/similarity/explain-likeness';
import { type PreparedMark, prepareMark } from '@mohar/domain/similarity/prepare-mark';
import type { ClassRelation } from '@mohar/domain/similarity/related-classes';
import { FAINTEST_SCORE, scoreMarks } from '@mohar/domain/similarity/score-marks';
import type { Usage } from '@mohar/domain/similarity/usage';
import { type Selectable, sql } from 'kysely';
import { type Database, keepPlanOf } from '../platform/database';
import type { RegisterEntries } from '../platform/tables';
import { corrigendaTo } from './corrigenda';
import { type Candidate, findCandidates } from './find-candidates';
import { registerUsage } from './register-usage';

export interface RegisterSearch {
  text: string;
  /** These and their related classes are searched more closely, and listed first. */
  classes?: readonly number[];
  goods?: string | null;
  onlyTheseClasses?: boolean;
  limit?: number;
  leastScore?: number;
}

export type RegisterEntry = Omit<Selectable<RegisterEntries>, 'importId' | 'asOf'>;
type Application = RegisterEntry & { corrigenda: string | null };
export type RegisterMatch = Application & Similarity & { classRelation: ClassRelation };

interface Scored {
  candidate: Candidate;
  theirs: PreparedMark;
  score: number;
}

const DEFAULT_LIMIT = 20;

function bestApplications(
  ours: PreparedMark,
  candidates: readonly Candidate[],
  usage: Usage,
  limit: number,
): Scored[] {
  const ranked = candidates
    .map((candidate) => {
      const { mark: text, classes, goods, proprietor: owner } = candidate;
      const theirs = prepareMark({ text, classes, goods, owner }, usage);
      return { candidate, theirs, score: scoreMarks(ours, theirs) };
    })
    .sort((a, b) => b.score - a.score || (a.candidate.applicationNo < b.candidate.applicationNo ? -1 : 1));
  const best = new Map<string, Scored>();
  for (const scored of ranked) {
    if (best.size < limit && !best.has(scored.candidate.applicationNo))
      best.set(scored.candidate.applicationNo, scored);
  }
  return [...best.values()];
}

/** One record for each application, in which later entries overrule earlier ones wherever they say anything. */
async function readApplications(
  db: Database,
  applicationNos: readonly string[],
): Promise<Map<string, Application>> {
  const statement = sql<Application>`
    select id, application_no, mark, read_from_picture, classes, filed_on, proprietor, goods, status,
      journal_no, journal_page, published_on, picture_id,
      ${corrigendaTo('registerEntries.applicationNo')} as corrigenda
    from register_entries
    where application_no = any (${applicationNos})
    order by as_of, journal_no`.compile(db);
  keepPlanOf(statement.sql);
  const { rows } = await db.executeQuery(statement);
  const applications = new Map<string, Application>();
  for (const entry of rows) {
    const stated = Object.entries(entry).filter(([, value]) => value !== null && value !== '');
    applications.set(entry.applicationNo, {
      ...(applications.get(entry.applicationNo) ?? entry),
      ...Object.fromEntries(stated),
    });
  }
  return applications;
}

/** The applications most like a name: those in its own and related classes first, and then the closest first. */
export async function searchRegister(
  db: Database,
  {
    text,
    classes = [],
    goods,
    onlyTheseClasses = false,
    limit = DEFAULT_LIMIT,
    leastScore = FAINTEST_SCORE,
  }: RegisterSearch,
): Promise<RegisterMatch[]> {
  const mark = { text, classes, goods };
  const [usage, candidates] = await Promise.all([
    registerUsage(db),
    findCandidates(db, prepareMark(mark), onlyTheseClasses),
  ]);
  const ours = prepareMark(mark, usage);
  const best = bestApplications(ours, candidates, usage, limit).filter(({ score }) => score >= leastScore);
  if (best.length === 0) return [];
  const applications = await readApplications(
    db,
    best.map(({ candidate }) => candidate.applicationNo),
  );
  return best
    .flatMap(({ candidate, theirs, score }) => {
      const application = applications.get(candidate.applicationNo);
      if (!application) return [];
      const reasons = explainLikeness(ours, theirs);
      return {
        ...application,
        mark: candidate.mark,
        readFromPicture: candidate.readFromPicture,
        classes: candidate.classes,
        score,
        reasons,
        classRelation: tradeRelation(ours, theirs),
      };
    })
    .sort((a, b) => Number(a.classRelation === 'unrelated') - Number(b.classRelation === 'unrelated'));
}
