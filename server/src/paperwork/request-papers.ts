import { notFound } from '@mohar/domain/contract/refusal';
import { stateName } from '@mohar/domain/india/states';
import { homeStateOf, ownersOf } from '@mohar/domain/intake/owner';
import { ownerOnRecord } from '@mohar/domain/matters/intake-of';
import { isShared, papersNeededBy, unrequestedPapers } from '@mohar/domain/paperwork/papers';
import { sentences } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';
import { raiseRequests } from '../requests/raise-requests';
import { findAuthorised, type Office } from './find-filing';
import { paperRequestsOf } from './matter-part';
import { findStampValue } from './stamps';

async function explainAuthorisation(work: Work, matter: Matter, office: Office): Promise<Phrase> {
  const owner = ownerOnRecord(matter);
  if (!owner) return phrase('paperwork.paper.authorisation.note');
  const authorised = isShared(matter, 'authorisation') ? await findAuthorised(work, matter.id) : null;
  const state = homeStateOf(owner, office.state);
  const value = await findStampValue(work, state);
  return sentences(
    value
      ? phrase('paperwork.authorisation.stamped', { state: stateName(state), value })
      : phrase('paperwork.paper.authorisation.note'),
    authorised &&
      phrase('paperwork.authorisation.general', {
        owners: ownersOf(owner).length,
        count: authorised.length,
      }),
  );
}

export function requestPapers(work: Work, expert: Actor, matterId: string, office: Office): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expert.id, matterId);
    if (papersNeededBy(matter).length === 0) throw notFound('application');
    // Or two of one client's applications could each ask for the paper that serves both.
    await takeLock(work, `papers ${matter.userId}`);
    const { requests, owners } = await work.db
      .selectFrom('matters')
      .select((row) => [paperRequestsOf(row).as('requests'), sql<string>`owners_key(intake)`.as('owners')])
      .where('id', '=', matterId)
      .executeTakeFirstOrThrow();
    const papers = unrequestedPapers(matter, requests);
    if (papers.length === 0) return;
    const howToSign = await explainAuthorisation(work, matter, office);
    const wanted = papers.map((paper) => ({
      paper,
      label: phrase(`paperwork.paper.${paper}`),
      note: paper === 'authorisation' ? howToSign : phrase(`paperwork.paper.${paper}.note`),
      servesOwners: isShared(matter, paper) ? owners : null,
    }));
    await raiseRequests(work, expert, matterId, wanted);
  });
}
