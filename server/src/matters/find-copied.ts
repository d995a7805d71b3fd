import { isInForce } from '@mohar/domain/copies/claims';
import type { NoticeIntake } from '@mohar/domain/copies/notice';
import { dayInIndia } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Work } from '../platform/work';
import type { Matter } from './find-matter';

/** The owner's application or registration that was copied: the one that they named, else the strongest of that title. */
export async function findCopied(
  { db, now }: Work,
  userId: string,
  { matterId, right, subject }: Pick<NoticeIntake, 'matterId' | 'right' | 'subject'>,
): Promise<Matter | undefined> {
  const own = await db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.and({ userId, right, kind: 'application' }))
    .where(sql<boolean>`(id = ${matterId} or lower(title) = lower(${subject}))`)
    .orderBy('createdAt', 'desc')
    .execute();
  return (
    own.find(({ id }) => id === matterId) ??
    own.find((matter) => isInForce(matter, dayInIndia(now))) ??
    own[0]
  );
}
