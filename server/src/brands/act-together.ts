import { nameInFull } from '@mohar/domain/brands/wording';
import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { asOneEvent } from '../notifications/as-one-event';
import type { Work } from '../platform/work';

function blame(matter: Matter, error: unknown): never {
  if (!(error instanceof Refusal) || error.status === 404) throw error;
  const { code, message, fields = {} } = error.phrased;
  const [reason = message] = Object.values(fields);
  throw conflict(code, phrase('brands.together.refused', { matter: nameInFull(matter), reason }), {
    matterId: matter.id,
  });
}

/** Does the same to several of one client's matters, or to none. A refusal names the matter that caused it. */
export function actTogether(
  work: Work,
  personId: string,
  matterIds: string[],
  act: (work: Work, matterId: string) => Promise<unknown>,
): Promise<void> {
  return asOneEvent(work, async (work) => {
    const matters: Matter[] = [];
    // Always in one order, so that two such requests cannot wait for each other.
    for (const id of [...new Set(matterIds)].sort()) matters.push(await lockMatterFor(work, personId, id));
    if (new Set(matters.map(({ userId }) => userId)).size > 1)
      throw conflict('several_clients', phrase('brands.together.oneClient'));
    matters.sort((a, b) => matterIds.indexOf(a.id) - matterIds.indexOf(b.id));
    for (const matter of matters) await act(work, matter.id).catch((error) => blame(matter, error));
  });
}
