import { byCloseness, closenessOf } from '@mohar/domain/name-check/closeness';
import type { SimilarMark } from '@mohar/domain/name-check/report';
import { readWords } from '@mohar/domain/similarity/read-words';
import type { Work } from '../platform/work';
import { searchRegister } from '../register/search-register';

export type FoundMark = SimilarMark & { pictureId: string | null };

// Far more are read than shown, so that dead marks and copies in other trades crowd out no nearer rival.
const MARKS_READ = 100;
const SHOWN_FROM_NEAR_CLASSES = 15;
const SHOWN_FROM_OTHER_CLASSES = 5;
const GOODS_LETTERS = 240;

function shortened(goods: string): string {
  const letters = [...goods];
  return letters.length > GOODS_LETTERS ? `${letters.slice(0, GOODS_LETTERS).join('').trimEnd()}…` : goods;
}

async function ownNumbersAmong(
  { db }: Work,
  userId: string | null,
  numbers: string[],
): Promise<(string | null)[]> {
  if (!userId || numbers.length === 0) return [];
  const own = await db
    .selectFrom('matters')
    .select(['applicationNo', 'registrationNo'])
    .where((where) => where.and({ userId, type: 'trademark', kind: 'application' }))
    .where((where) => where('applicationNo', 'in', numbers).or('registrationNo', 'in', numbers))
    .execute();
  return own.flatMap(({ applicationNo, registrationNo }) => [applicationNo, registrationNo]);
}

/** Null for a name that holds nothing to compare. */
export async function findSimilarMarks(
  work: Work,
  ownerId: string | null,
  text: string,
  niceClass: number,
  goods: string | null,
): Promise<FoundMark[] | null> {
  if (readWords(text).length === 0) return null;
  const matches = await searchRegister(work.db, { text, classes: [niceClass], goods, limit: MARKS_READ });
  const ownNumbers = await ownNumbersAmong(
    work,
    ownerId,
    matches.map(({ applicationNo }) => applicationNo),
  );
  const found = matches
    .map(({ journalPage: _page, publishedOn: _published, ...match }) => ({
      ...match,
      closeness: closenessOf(match, ownNumbers.includes(match.applicationNo)),
    }))
    .sort(byCloseness);
  return [
    ...found.filter(({ classRelation }) => classRelation !== 'unrelated').slice(0, SHOWN_FROM_NEAR_CLASSES),
    ...found.filter(({ classRelation }) => classRelation === 'unrelated').slice(0, SHOWN_FROM_OTHER_CLASSES),
  ].map((mark) => ({ ...mark, goods: shortened(mark.goods) }));
}
