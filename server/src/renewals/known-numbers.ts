import type { Registration } from '@mohar/domain/renewals/registration';
import { sql } from 'kysely';
import { takeLock, type Work } from '../platform/work';

type Numbered = Pick<Registration, 'type' | 'registrationNo' | 'niceClass' | 'title'>;

/** Registrations by number. One with no class stands for every class under its number. */
export class KnownNumbers<Entry extends Numbered> {
  private readonly byNumber = new Map<string | null, Entry[]>();

  add(entry: Entry): void {
    this.byNumber.set(entry.registrationNo, [...(this.byNumber.get(entry.registrationNo) ?? []), entry]);
  }

  find({ type, registrationNo, niceClass }: Numbered): Entry | undefined {
    return this.byNumber
      .get(registrationNo)
      ?.find(
        (known) => known.type === type && (!niceClass || !known.niceClass || known.niceClass === niceClass),
      );
  }
}

/** Keeps an owner's numbers as they are until the transaction ends. */
export function lockPortfolio(work: Work, userId: string): Promise<void> {
  return takeLock(work, `portfolio:${userId}`);
}

/** The owner's matters with any of these numbers, those filed through Mohar included. */
export async function findKnownNumbers(
  { db }: Work,
  userId: string,
  wanted: Numbered[],
  exceptId?: string,
): Promise<KnownNumbers<Numbered>> {
  // A mark is registered under its application number.
  const number = sql<string>`coalesce(registration_no, application_no)`;
  const matters = await db
    .selectFrom('matters')
    .select(['id', 'type', 'title', 'niceClass', number.as('registrationNo')])
    .where((where) => where.and({ userId, kind: 'application' }))
    .where('status', '<=', 'registered')
    .where(sql<boolean>`${number} = any(${wanted.map(({ registrationNo }) => registrationNo)}::text[])`)
    .execute();
  const known = new KnownNumbers();
  for (const matter of matters) if (matter.id !== exceptId) known.add(matter);
  return known;
}
