import type { Side } from '@mohar/domain/access/permissions';
import { STAFF_ROLES } from '@mohar/domain/accounts/roles';
import { type RawBuilder, sql } from 'kysely';
import type { DB } from '../tables';
import { actsFor, type Person } from './members';

/** The columns that name each record's account and desk. Other tables are reached through one of these. */
const HOLDERS = {
  matters: { client: 'userId', firm: 'expertId' },
  threads: { client: 'clientId', firm: 'expertId' },
  addOnOffers: { client: 'ownerId' },
  consultations: { client: 'userId', firm: 'expertId' },
  copyReports: { client: 'userId' },
  deadlines: { client: 'ownerId' },
  documents: { client: 'userId' },
  inboxPapers: { firm: 'deskId' },
  orders: { client: 'userId' },
  renewalSchedules: { client: 'userId' },
  watches: { client: 'userId' },
} as const satisfies { [Table in keyof DB]?: Partial<Record<Side, keyof DB[Table]>> };

/** A condition: the person in this column is on the firm's side. */
export function namesStaff(personColumn: string): RawBuilder<boolean> {
  return sql`exists (select from users as person where person.id = ${sql.ref(personColumn)} and role = any (${STAFF_ROLES}))`;
}

/** A column: the name of the person in this column, or null once they have gone. */
export function nameOf(personColumn: string): RawBuilder<string | null> {
  return sql`(select person.name from users as person where person.id = ${sql.ref(personColumn)})`;
}

/**
 * The one rule for which rows a person can see. A list names its side, so that one index gives its order.
 * `as` is the table's alias in the query.
 */
export function visibleTo<Table extends keyof typeof HOLDERS>(
  person: Person,
  table: Table,
  { side, as = table }: { side?: keyof (typeof HOLDERS)[Table]; as?: string } = {},
): RawBuilder<boolean> {
  const ways = Object.entries(HOLDERS[table])
    .filter(([holder]) => !side || holder === side)
    .map(([holder, column]) => actsFor(person, holder as Side, `${as}.${column}`));
  return sql`(${sql.join(ways, sql` or `)})`;
}
