import { conflict, notFound, type Refusal } from '@mohar/domain/contract/refusal';
import { MAX_OPEN_REQUESTS } from '@mohar/domain/requests/rules';
import type { Actor, Work } from '../platform/work';
import { findOpenRequests, onLiveMatter, type OpenRequest, REQUEST_COLUMNS } from './find-requests';
import { followRequests } from './follow-requests';

export interface Wanted {
  label: string;
  note?: string | null;
  paper?: string | null;
}

export function asksTheSame(one: Wanted, other: Wanted): boolean {
  return (
    one.label.toLowerCase() === other.label.toLowerCase() || (Boolean(one.paper) && one.paper === other.paper)
  );
}

/** Raises those that are not open already, with one notice for all. Returns the open request for each. */
export function raiseRequests(
  work: Work,
  expert: Pick<Actor, 'id'>,
  matterId: string,
  wanted: readonly Wanted[],
): Promise<OpenRequest[]> {
  return onLiveMatter(work, expert.id, matterId, async (work, matter) => {
    if (matter.expertId !== expert.id) throw notFound('matter');
    const open = await findOpenRequests(work, matterId);
    const standing = open.filter((request) => wanted.some((one) => asksTheSame(one, request)));
    const fresh = wanted.filter((one) => !open.some((request) => asksTheSame(one, request)));
    if (fresh.length === 0) return standing;
    if (open.length + fresh.length > MAX_OPEN_REQUESTS) {
      throw conflict(
        'too_many_requests',
        `A matter can have ${MAX_OPEN_REQUESTS} open requests. Cancel one first.`,
      );
    }
    const raised = await work.db
      .insertInto('documentRequests')
      .values(
        fresh.map(({ label, note, paper }) => ({
          label,
          note,
          paper,
          matterId,
          status: 'open' as const,
          raisedAt: work.now,
        })),
      )
      .returning(REQUEST_COLUMNS)
      .execute();
    await followRequests(work, matter, expert.id, {
      headline: raised.length === 1 ? 'Document requested' : 'Documents requested',
      detail: raised.map(({ label }) => label).join('; '),
      mail: true,
    });
    return [...standing, ...raised];
  });
}

export async function raiseRequest(
  work: Work,
  expert: Actor,
  matterId: string,
  wanted: Wanted,
): Promise<OpenRequest> {
  const [request] = await raiseRequests(work, expert, matterId, [wanted]);
  // A repeat is harmless, but a new note would be lost without a word.
  if (!request || (wanted.note && request.note !== wanted.note)) throw alreadyOpen(wanted);
  return request;
}

export function alreadyOpen({ label }: Wanted): Refusal {
  return conflict('already_requested', `A request for “${label}” is already open. Cancel it first.`);
}
