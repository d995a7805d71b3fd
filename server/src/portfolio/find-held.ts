import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';
import { findKnownNumbers } from '../renewals/known-numbers';
import { findKnownClients, goesBy, nameKeys } from './firm-clients';
import type { Importer, Placing } from './place-entries';
import type { Entry } from './read-portfolio.task';

/** What Mohar already has under a sheet's numbers. */
export interface Held {
  /** The account's own matter, or one that the firm handles for anyone. What others merely track is their affair. */
  find(entry: Entry, userId: string): Matter | undefined;
  /** A sheet may give only the name, or only the mobile number, of the account that has the matter. */
  isSameClient(matter: Matter, userId: string, entry: Entry): boolean;
  /** Staff update what lies on their desks, and what they imported for a colleague while it holds nobody else's work. */
  isWithinReach(matter: Matter): boolean;
  /** All the work ever bought on those matters. */
  ordered: Matter[];
}

export async function findHeld(
  work: Work,
  { holderId, deskIds }: Importer,
  placings: Map<Entry, Placing>,
): Promise<Held> {
  const placed = [...placings].flatMap(([entry, placing]) =>
    'userId' in placing ? { entry, ...placing } : [],
  );
  const known = await findKnownNumbers(
    work,
    [...new Set(placed.map(({ userId }) => userId))],
    [...new Set(placed.flatMap(({ entry }) => [entry.registration.registrationNo, entry.applicationNo]))],
    { acrossFirm: deskIds !== undefined },
  );

  function find({ registration, applicationNo }: Entry, userId: string): Matter | undefined {
    const found = [
      ...known.findAll(registration),
      ...known.findAll({ ...registration, registrationNo: applicationNo }),
    ];
    const matters = found.map(({ matter }) => matter);
    return matters.find((matter) => matter.userId === userId) ?? matters.find(({ isTracked }) => !isTracked);
  }

  const matters = placed.flatMap(({ entry, userId }) => find(entry, userId) ?? []);
  const ids = sql<string>`any(${matters.map(({ id }) => id)})`;
  const owners = await findKnownClients(work, { ids: [...new Set(matters.map(({ userId }) => userId))] });
  const ownerOf = new Map(owners.map((owner) => [owner.id, owner]));
  const imported = await work.db
    .selectFrom('importedMatters')
    .innerJoin('portfolioImports', 'id', 'importId')
    .select('matterId')
    .where('holderId', '=', holderId)
    .where('former', 'is', null)
    .where(
      sql<boolean>`not exists (select from timeline_events as event
        where event.matter_id = imported_matters.matter_id and event.position > last_event
          and event.actor_id <> holder_id)`,
    )
    .execute();
  const ownImports = new Set(imported.map(({ matterId }) => matterId));

  return {
    find,
    isSameClient(matter, userId, { client }) {
      if (matter.userId === userId) return true;
      const owner = ownerOf.get(matter.userId);
      if (!owner || !client) return false;
      return goesBy(owner, nameKeys(client.name)) || (owner.hasJoined && owner.phone === client.phone);
    },
    isWithinReach: ({ id, expertId, isTracked }) =>
      !deskIds || isTracked || ownImports.has(id) || deskIds.some((deskId) => deskId === expertId),
    ordered: await work.db.selectFrom('matters').selectAll().where('parentId', '=', ids).execute(),
  };
}
