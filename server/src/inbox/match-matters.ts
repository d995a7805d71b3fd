import type { PaperAction } from '@mohar/domain/inbox/actions';
import { isWithOffice } from '@mohar/domain/matters/status';
import type { Right } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';

export interface Subject {
  applicationNo: string | null;
  action: PaperAction | null;
  /** Left out where a person typed the number. */
  right?: Right;
  oppositionNo?: string | null;
  /** The desks of whoever dropped the paper in. Left out for what is public: the Journal and cause lists. */
  droppedAt?: ReadonlySet<string | null>;
}

function hasNumber(matter: Matter, number: string | null | undefined): boolean {
  const registrationNo = RIGHTS[matter.right].keepsApplicationNumber && matter.registrationNo;
  return Boolean(number) && (matter.applicationNo === number || registrationNo === number);
}

/** Answers, for any of these subjects, which of the firm's matters it is about: one for each class of a mark. */
export async function readMatches(
  { db }: Work,
  subjects: Subject[],
): Promise<(subject: Subject) => Matter[]> {
  const numbers = subjects.flatMap(({ applicationNo, oppositionNo }) => [
    applicationNo ?? '',
    oppositionNo ?? '',
  ]);
  const numbered = await db
    .selectFrom('matters')
    .selectAll()
    .where(sql<boolean>`application_no = any (${numbers}) or registration_no = any (${numbers})`)
    .orderBy(sql`order_id is null`)
    .orderBy('createdAt')
    .execute();
  const renewals = await db
    .selectFrom('matters')
    .selectAll()
    .where(sql<boolean>`parent_id = any (${numbered.map(({ id }) => id)}::uuid[])`)
    .where('kind', '=', 'renewal')
    .execute();
  const opposed = await db
    .selectFrom('matters')
    .select(sql<string>`intake ->> 'applicationNo'`.as('number'))
    .where('kind', '=', 'opposition')
    .where(sql<boolean>`intake ->> 'applicationNo' = any (${numbers})`)
    .execute();
  const onDesks = numbered.filter(
    ({ expertId, isContinued, isTracked }) => expertId && !isContinued && !isTracked,
  );

  return ({ applicationNo, oppositionNo, action, right, droppedAt }) => {
    // The firm may act for both sides, and neither side's post may reach the other.
    const staysPut = droppedAt && opposed.some(({ number }) => number === applicationNo);
    const isIt = (matter: Matter): boolean =>
      matter.kind === 'application' &&
      (right ?? matter.right) === matter.right &&
      hasNumber(matter, applicationNo);
    const [best = []] = [
      renewals.filter(
        ({ parentId, status }) =>
          action === 'renewed' &&
          isWithOffice(status) &&
          numbered.some((parent) => parent.id === parentId && isIt(parent)),
      ),
      onDesks.filter(isIt),
      onDesks.filter(
        (matter) => matter.kind === 'opposition' && hasNumber(matter, right ? oppositionNo : applicationNo),
      ),
    ]
      .map((matters) => matters.filter(({ expertId }) => !staysPut || droppedAt.has(expertId)))
      .filter(({ length }) => length > 0);
    // Anyone can type a number into their own portfolio, which must not bring them another client's papers.
    return best.filter(({ userId }) => userId === best[0]?.userId);
  };
}
