import { notFound } from '@mohar/domain/contract/refusal';
import { stateName } from '@mohar/domain/india/states';
import { homeStateOf, ownersOf } from '@mohar/domain/intake/owner';
import {
  isShared,
  type PapersIntake,
  papersIntakeOf,
  unrequestedPapers,
} from '@mohar/domain/paperwork/papers';
import { sentences } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { lockMatterFor } from '../matters/find-matter';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';
import { raiseRequests } from '../requests/raise-requests';
import { findAuthorised, type Office } from './find-filing';
import { paperRequestsOf } from './matter-part';
import { findStampValue } from './stamps';

async function explainAuthorisation(
  work: Work,
  matterId: string,
  intake: PapersIntake,
  office: Office,
): Promise<Phrase> {
  const authorised = isShared(intake, 'authorisation') ? await findAuthorised(work, matterId) : null;
  const state = homeStateOf(intake, office.state);
  const value = await findStampValue(work, state);
  return sentences(
    value
      ? phrase('paperwork.authorisation.stamped', { state: stateName(state), value })
      : phrase('paperwork.paper.authorisation.note'),
    authorised &&
      phrase('paperwork.authorisation.general', {
        owners: ownersOf(intake).length,
        count: authorised.length,
      }),
  );
}

export function requestPapers(work: Work, expert: Actor, matterId: string, office: Office): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expert.id, matterId);
    const intake = papersIntakeOf(matter);
    if (!intake) throw notFound('application');
    // Or two of one client's applications could each ask for the paper that serves both.
    await takeLock(work, `papers ${matter.userId}`);
    const { requests, owners } = await work.db
      .selectFrom('matters')
      .select((row) => [paperRequestsOf(row).as('requests'), sql<string>`owners_key(intake)`.as('owners')])
      .where('id', '=', matterId)
      .executeTakeFirstOrThrow();
    const papers = unrequestedPapers(intake, requests);
    if (papers.length === 0) return;
    const howToSign = await explainAuthorisation(work, matterId, intake, office);
    const wanted = papers.map((paper) => ({
      paper,
      label: phrase(`paperwork.paper.${paper}`),
      note: paper === 'authorisation' ? howToSign : phrase(`paperwork.paper.${paper}.note`),
      servesOwners: isShared(intake, paper) ? owners : null,
    }));
    await raiseRequests(work, expert, matterId, wanted);
  });
}
