import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, type Refusal } from '@mohar/domain/contract/refusal';
import type { requestsApi } from '@mohar/domain/requests/contract';
import { MAX_OPEN_REQUESTS } from '@mohar/domain/requests/rules';
import { linesIfAny, typed } from '@mohar/domain/wording/compose';
import { phrase, word, type Phrase } from '@mohar/domain/wording/phrase';
import { worded, type Worded } from '@mohar/domain/wording/worded';
import type { Actor, Work } from '../platform/work';
import { findOpenRequests, onLiveMatter, type OpenRequest, REQUEST_COLUMNS } from './find-requests';
import { followRequests } from './follow-requests';

export interface Wanted {
  label: Phrase;
  note?: Phrase | null;
  paper?: string | null;
  servesOwners?: string | null;
}

/** The same paper, or two names that the owner could not tell apart. */
export function asksTheSame(one: Wanted, other: Wanted): boolean {
  return (
    word(one.label).toLowerCase() === word(other.label).toLowerCase() ||
    (Boolean(one.paper) && one.paper === other.paper)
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
    const open = await findOpenRequests(work, matterId);
    const standing = open.filter((request) => wanted.some((one) => asksTheSame(one, request)));
    const fresh = wanted.filter((one) => !open.some((request) => asksTheSame(one, request)));
    if (fresh.length === 0) return standing;
    if (open.length + fresh.length > MAX_OPEN_REQUESTS) {
      throw conflict('too_many_requests', phrase('requests.refused.tooMany', { most: MAX_OPEN_REQUESTS }));
    }
    const raised = await work.db
      .insertInto('documentRequests')
      .values(
        fresh.map(({ label, note, paper, servesOwners }) => ({
          label,
          note,
          paper,
          servesOwners,
          matterId,
          status: 'open' as const,
          raisedAt: work.now,
        })),
      )
      .returning(REQUEST_COLUMNS)
      .execute();
    await followRequests(work, matter, expert.id, {
      headline: phrase('requests.raised', { count: raised.length }),
      detail: raised
        .map(({ label }) => label)
        .reduce((first, second) => phrase('requests.list', { first, second })),
      asksOwner: true,
    });
    return [...standing, ...raised];
  });
}

export async function raiseRequest(
  work: Work,
  expert: Actor,
  matterId: string,
  { label, note }: InputOf<typeof requestsApi.raise>['body'],
): Promise<Worded<OpenRequest>> {
  const wanted = { label: typed(label), note: linesIfAny(note) };
  const [request] = worded(await raiseRequests(work, expert, matterId, [wanted]));
  // A repeat is harmless, but a new note would be lost without a word.
  if (!request || (note && request.note !== note)) throw alreadyOpen(wanted);
  return request;
}

export function alreadyOpen({ label }: Wanted): Refusal {
  return conflict('already_requested', phrase('requests.refused.alreadyOpen', { label }));
}
