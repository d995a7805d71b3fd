import type { ImportChoices, ImportReport } from '@mohar/domain/portfolio/contract';
import { MAX_QUESTIONS } from '@mohar/domain/portfolio/contract';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import { selectExperts } from '../experts/find-experts';
import { readAdversity } from '../experts/may-act';
import type { Work } from '../platform/work';
import { matchAttorney } from './match-attorneys';
import { matchClients, type MatchedClient } from './match-clients';
import type { Entry } from './read-portfolio.task';

/** An owner importing their own portfolio, or a member of staff importing the firm's sheet. */
export interface Importer {
  /** Null for the operator's command. */
  actorId: string | null;
  /** The owner's account, or the member of staff. */
  holderId: string;
  /** Only for staff. Rows that name no attorney go to the first. */
  deskIds?: string[];
}

export type Placing =
  | { userId: string; expertId: string | null; client?: MatchedClient }
  | { outcome: 'faulty' | 'queried'; message: Phrase };

export interface Placer {
  place(entry: Entry): Placing;
  asked: Pick<Phrased<ImportReport>, 'attorneys' | 'experts' | 'questions'>;
}

/** Works out the account and the desk that each entry belongs to. */
export async function placerFor(
  work: Work,
  { holderId, deskIds }: Importer,
  entries: Entry[],
  choices: ImportChoices,
): Promise<Placer> {
  if (!deskIds)
    return {
      place: () => ({ userId: holderId, expertId: null }),
      asked: { attorneys: [], experts: [], questions: [] },
    };

  const experts = await selectExperts(work).orderBy('name').execute();
  const { byListing, questions } = await matchClients(work, entries, choices);
  const isAgainst = await readAdversity(work, [...new Set([...byListing.values()].map(({ id }) => id))]);
  const rowsOf = new Map<string, number>();
  for (const { attorney } of entries) rowsOf.set(attorney, (rowsOf.get(attorney) ?? 0) + 1);
  const attorneys = [...rowsOf].map(([name, rows]) => {
    const chosenId = choices.attorneys?.find((chosen) => chosen.name === name)?.expertId ?? deskIds[0];
    const matched = name ? matchAttorney(name, experts) : undefined;
    return {
      name,
      rows,
      isKnown: Boolean(matched ?? !name),
      expert: matched ?? experts.find(({ id }) => id === chosenId),
    };
  });
  const expertOf = new Map(attorneys.map(({ name, expert }) => [name, expert]));
  const unknown = attorneys.filter(({ isKnown }) => !isKnown).slice(0, MAX_QUESTIONS);
  const answered = [...(choices.sameClient ?? []), ...(choices.otherClient ?? [])].length;

  return {
    asked: {
      attorneys: unknown.map(({ name, rows }) => ({ name, rows })),
      experts: unknown.length > 0 ? experts.map(({ id, name }) => ({ id, name })) : [],
      questions: questions.slice(0, answered + MAX_QUESTIONS),
    },
    place({ client: listing, attorney, registration: { right } }) {
      const [client, expert] = [listing && byListing.get(listing), expertOf.get(attorney)];
      if (!listing) return { outcome: 'faulty', message: phrase('portfolio.noClient') };
      if (!client)
        return { outcome: 'queried', message: phrase('portfolio.awaitsAnswer', { name: listing.name }) };
      if (!expert) return { outcome: 'faulty', message: phrase('portfolio.noAttorney') };
      if (isAgainst(expert.id, client.id))
        return { outcome: 'faulty', message: phrase('assignment.barred.conflict', { name: expert.name }) };
      return RIGHTS[right].representatives.includes(expert.credential)
        ? { userId: client.id, expertId: expert.id, client }
        : { outcome: 'faulty', message: phrase('assignment.barred.credential', { name: expert.name }) };
    },
  };
}
