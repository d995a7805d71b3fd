import { createHash } from 'node:crypto';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { ClientQuestion, ImportChoices } from '@mohar/domain/portfolio/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import { sql } from 'kysely';
import type { Work } from '../platform/work';
import { findKnownClients, goesBy, type KnownClient, nameKeys } from './firm-clients';
import type { ListedClient } from './read-client';
import type { Entry } from './read-portfolio.task';

export interface MatchedClient extends KnownClient {
  email?: string | null;
  change?: 'new' | 'learnt';
}

export interface ClientMatches {
  /** A listing is left out while its question is unanswered. */
  byListing: Map<ListedClient, MatchedClient>;
  questions: Phrased<ClientQuestion>[];
}

function append<Item>(index: Map<string, Item[]>, key: string, item: Item): void {
  const items = index.get(key) ?? [];
  if (!items.includes(item)) index.set(key, [...items, item]);
}

/** Staff may have no right to know who has an account, so they are shown only enough to recognise a name. */
export function hintAt({ name, hasJoined }: KnownClient): string {
  return hasJoined ? name.replace(/(?<=\S)\S/gu, '•') : name;
}

/** Those of these accounts for which the firm already acts, or which track one of the sheet's applications. */
async function findServed({ db }: Work, accounts: KnownClient[], entries: Entry[]): Promise<Set<string>> {
  const numbers = sql`any(${entries.map(({ registration }) => registration.registrationNo)}::text[])`;
  const served = await db
    .selectFrom('matters')
    .select('userId')
    .distinct()
    .where('userId', '=', sql<string>`any(${accounts.map(({ id }) => id)})`)
    .where(
      sql<boolean>`(expert_id is not null or registration_no = ${numbers} or application_no = ${numbers})`,
    )
    .execute();
  return new Set(served.map(({ userId }) => userId));
}

/**
 * Decides whose each row is. It goes straight into an account only if that is the firm's client already, under the
 * same name. Any other account gets its rows with an invitation, so that a slip in a number shows nobody anything.
 */
export async function matchClients(
  work: Work,
  entries: Entry[],
  choices: ImportChoices,
): Promise<ClientMatches> {
  const rowsOf = new Map<ListedClient, number>();
  for (const { client } of entries) if (client) rowsOf.set(client, (rowsOf.get(client) ?? 0) + 1);
  // Those with a number go first, and the commonest of them, since a slip is the rarer spelling.
  const distinct = [...rowsOf].sort(
    ([a, aRows], [b, bRows]) => Number(!a.phone) - Number(!b.phone) || bRows - aRows,
  );
  const known = await findKnownClients(work, {
    phones: distinct.map(([{ phone }]) => phone),
    names: distinct.flatMap(([{ name }]) => nameKeys(name)),
  });
  const served = await findServed(
    work,
    known.filter(({ hasJoined }) => hasJoined),
    entries,
  );
  const [byPhone, byName] = [new Map<string, MatchedClient[]>(), new Map<string, MatchedClient[]>()];
  const questions = new Map<string, Phrased<ClientQuestion>>();

  function index(client: MatchedClient): MatchedClient {
    if (client.phone) append(byPhone, client.phone, client);
    for (const name of client.names) append(byName, name, client);
    return client;
  }

  /** No other client is listed under it, and any account that has it could take a portfolio. */
  function isFree(phone: string | null): boolean {
    return (
      phone !== null && (byPhone.get(phone) ?? []).every(({ hasJoined, canHold }) => hasJoined && canHold)
    );
  }

  function adopt(client: MatchedClient, { name, phone, email }: ListedClient): MatchedClient {
    const names = nameKeys(name).filter((key) => !client.names.includes(key));
    const gainsPhone = !client.phone && isFree(phone);
    if (names.length > 0 || gainsPhone) client.change ??= 'learnt';
    if (gainsPhone) client.phone = phone;
    client.email ??= email;
    return index(Object.assign(client, { names: [...client.names, ...names] }));
  }

  function open(listing: ListedClient): MatchedClient {
    const blank = { names: [], ownNames: [], phone: null, hasJoined: false, canHold: true };
    return adopt({ ...blank, id: crypto.randomUUID(), name: listing.name, change: 'new' }, listing);
  }

  function ask(
    listing: ListedClient,
    rows: number,
    other: MatchedClient,
    clash: 'otherName' | 'otherNumber',
  ): MatchedClient | undefined {
    const { name, phone } = listing;
    const key = createHash('sha256')
      .update([clash, nameKeys(name), phone].join())
      .digest('hex')
      .slice(0, 10);
    const message = phrase(`portfolio.ask.${clash}`, {
      phone: formatMobileNumber(phone ?? ''),
      other: hintAt(other),
      ending: other.phone?.slice(-4) ?? '',
    });
    questions.set(key, { key, name, message, rows: rows + (questions.get(key)?.rows ?? 0) });
    if (choices.otherClient?.includes(key))
      return clash === 'otherName' ? match({ ...listing, phone: null }, rows) : open(listing);
    if (!choices.sameClient?.includes(key)) return undefined;
    return other.hasJoined && clash === 'otherName' ? open(listing) : adopt(other, listing);
  }

  function match(listing: ListedClient, rows: number): MatchedClient | undefined {
    const holders = (byPhone.get(listing.phone ?? '') ?? []).filter(({ canHold }) => canHold);
    const namesakes = nameKeys(listing.name)
      .flatMap((key) => byName.get(key) ?? [])
      .filter(({ canHold }) => canHold);
    const agreed =
      holders.find((holder) => namesakes.includes(holder)) ??
      holders.find((holder) => served.has(holder.id) && goesBy(holder, nameKeys(listing.name)));
    if (agreed) return adopt(agreed, listing);
    const expected = nameKeys(listing.name, listing.contactName);
    const holder = holders.findLast((other) => !(other.hasJoined && goesBy(other, expected)));
    const [namesake] = namesakes;
    if (holder) return namesakes.find(({ phone }) => !phone) ?? ask(listing, rows, holder, 'otherName');
    if (!namesake) return open(listing);
    const numberless = namesakes.find(({ phone }) => !phone);
    if (numberless) return adopt(numberless, listing);
    if (isFree(listing.phone)) return ask(listing, rows, namesake, 'otherNumber');
    // With no number to tell two namesakes apart, the row is shown to neither.
    return new Set(namesakes).size === 1 ? adopt(namesake, listing) : open(listing);
  }

  known.forEach(index);
  const byListing = new Map<ListedClient, MatchedClient>();
  for (const [listing, rows] of distinct) {
    const client = match(listing, rows);
    if (client) byListing.set(listing, client);
  }
  return { byListing, questions: [...questions.values()] };
}
