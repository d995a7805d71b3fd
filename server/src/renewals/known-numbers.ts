import type { Registration } from '@mohar/domain/renewals/registration';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import { takeLock, type Work } from '../platform/work';

type Numbered = Pick<Registration, 'right' | 'registrationNo' | 'niceClass' | 'title'>;

/** Registrations by number. One with no class stands for every class under its number. */
export class KnownNumbers<Entry extends Numbered> {
  private readonly byNumber = new Map<string | null, Entry[]>();

  add(entry: Entry): void {
    this.byNumber.set(entry.registrationNo, [...(this.byNumber.get(entry.registrationNo) ?? []), entry]);
  }

  findAll({ right, registrationNo, niceClass }: Numbered): Entry[] {
    return (this.byNumber.get(registrationNo) ?? []).filter(
      (known) => known.right === right && (!niceClass || !known.niceClass || known.niceClass === niceClass),
    );
  }

  find(wanted: Numbered): Entry | undefined {
    return this.findAll(wanted)[0];
  }
}

/** Keeps an owner's numbers as they are until the transaction ends. */
export function lockPortfolio(work: Work, userId: string): Promise<void> {
  return takeLock(work, `portfolio:${userId}`);
}

export type HeldNumber = Numbered & { matter: Matter };

/** The applications with any of these numbers: these owners', and `acrossFirm` all that the firm handles too. */
export async function findKnownNumbers(
  { db }: Work,
  ownerIds: string[],
  numbers: (string | null)[],
  { exceptId, acrossFirm }: { exceptId?: string; acrossFirm?: boolean } = {},
): Promise<KnownNumbers<HeldNumber>> {
  const wanted = sql`any(${numbers}::text[])`;
  const matters = await db
    .selectFrom('matters')
    .selectAll()
    .where('kind', '=', 'application')
    .where(sql<boolean>`(user_id = any(${ownerIds}::uuid[]) or (${Boolean(acrossFirm)} and not is_tracked))`)
    // Whoever took a case away from the firm can still track it.
    .where(sql<boolean>`not (is_closed and order_id is not null)`)
    .where(sql<boolean>`(registration_no = ${wanted} or application_no = ${wanted})`)
    .orderBy('isTracked')
    .execute();
  const known = new KnownNumbers<HeldNumber>();
  for (const matter of matters.filter(({ id }) => id !== exceptId)) {
    const { right, title, niceClass } = matter;
    for (const registrationNo of new Set([matter.registrationNo, matter.applicationNo]))
      if (registrationNo) known.add({ right, title, niceClass, registrationNo, matter });
  }
  return known;
}
