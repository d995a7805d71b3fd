import { invalidFields } from '@mohar/domain/contract/refusal';
import { naturePhrase } from '@mohar/domain/matters/wording';
import { phrase } from '@mohar/domain/wording/phrase';
import { takeLock, type Work } from '../platform/work';
import type { Matter } from './find-matter';
import type { MatterMove } from './move-matter';

/** One application can cover a mark in several classes, and a complete specification keeps its provisional's number. */
function areOneApplication(one: Matter, other: Matter): boolean {
  if (one.parentId === other.id || other.parentId === one.id) return true;
  const isSameMark = one.userId === other.userId && one.title.toLowerCase() === other.title.toLowerCase();
  return isSameMark && one.niceClass !== other.niceClass;
}

/** Refuses a newly recorded number that another application has. What an owner typed for themselves blocks nothing. */
export async function requireOwnNumbers(work: Work, { before, matter }: MatterMove): Promise<void> {
  if (matter.kind !== 'application' || !matter.orderId) return;
  for (const field of ['applicationNo', 'registrationNo'] as const) {
    const number = matter[field];
    if (!number || number === before[field]) continue;
    await takeLock(work, `${field}:${number}`);
    const others = await work.db
      .selectFrom('matters')
      .innerJoin('users as expert', 'expert.id', 'matters.expertId')
      .selectAll('matters')
      .select('expert.name as expert')
      .where((where) => where.and({ right: matter.right, kind: matter.kind, [field]: number }))
      .where('orderId', 'is not', null)
      .where('matters.id', '!=', matter.id)
      .execute();
    const other = others.find((each) => !areOneApplication(matter, each));
    if (!other) continue;
    throw invalidFields({
      [field]:
        other.expertId === matter.expertId
          ? phrase('matters.numberTaken', { title: other.title, nature: naturePhrase(other) })
          : phrase('matters.numberTakenElsewhere', { expert: other.expert }),
    });
  }
}
