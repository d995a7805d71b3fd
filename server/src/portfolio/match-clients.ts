import { createHash } from 'node:crypto';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { ClientQuestion, ImportChoices } from '@mohar/domain/portfolio/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import type { Work } from '../platform/work';
import { findKnownClients, type KnownClient, nameKeys } from './firm-clients';
import type { ListedClient } from './read-client';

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

/** Decides whose each row is. A number and a name must agree, or a person must say that they do. */
export async function matchClients(
  work: Work,
  listings: ListedClient[],
  choices: ImportChoices,
): Promise<ClientMatches> {
  const rowsOf = new Map<ListedClient, number>();
  for (const listing of listings) rowsOf.set(listing, (rowsOf.get(listing) ?? 0) + 1);
  // Those with a number go first, and the commonest of them, since a slip is the rarer spelling.
  const distinct = [...rowsOf].sort(
    ([a, aRows], [b, bRows]) => Number(!a.phone) - Number(!b.phone) || bRows - aRows,
  );
  const [byPhone, byName] = [new Map<string, MatchedClient[]>(), new Map<string, MatchedClient[]>()];
  const questions = new Map<string, Phrased<ClientQuestion>>();

  function index(client: MatchedClient): MatchedClient {
    if (client.phone) append(byPhone, client.phone, client);
    if (client.isListed) for (const name of client.names) append(byName, name, client);
    return client;
  }

  function adopt(client: MatchedClient, { name, phone, email }: ListedClient): MatchedClient {
    const names = nameKeys(name).filter((key) => !client.names.includes(key));
    const gainsPhone = phone && !client.phone && !byPhone.has(phone);
    if (names.length > 0 || gainsPhone || !client.isListed) client.change ??= 'learnt';
    if (gainsPhone) client.phone = phone;
    client.email ??= email;
    return index(Object.assign(client, { names: [...client.names, ...names], isListed: true }));
  }

  function open(listing: ListedClient): MatchedClient {
    const blank = { names: [], phone: null, hasJoined: false, canHold: true, isListed: true };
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
    return choices.sameClient?.includes(key) ? adopt(other, listing) : undefined;
  }

  function match(listing: ListedClient, rows: number): MatchedClient | undefined {
    const holders = (byPhone.get(listing.phone ?? '') ?? []).filter(({ canHold }) => canHold);
    const namesakes = nameKeys(listing.name)
      .flatMap((key) => byName.get(key) ?? [])
      .filter(({ canHold }) => canHold);
    const known = nameKeys(listing.name, listing.contactName);
    const agreed =
      holders.find((holder) => namesakes.includes(holder)) ??
      holders.find(({ names, hasJoined }) => hasJoined && names.some((key) => known.includes(key)));
    if (agreed) return adopt(agreed, listing);
    const [[holder], [namesake]] = [holders, namesakes];
    if (holder) return namesakes.find(({ phone }) => !phone) ?? ask(listing, rows, holder, 'otherName');
    if (!namesake) return open(listing);
    const numberless = namesakes.find(({ phone }) => !phone);
    if (numberless) return adopt(numberless, listing);
    if (listing.phone && !byPhone.has(listing.phone)) return ask(listing, rows, namesake, 'otherNumber');
    // With no number to tell two namesakes apart, the row is shown to neither.
    return new Set(namesakes).size === 1 ? adopt(namesake, listing) : open(listing);
  }

  const phones = distinct.map(([{ phone }]) => phone);
  (await findKnownClients(work, { phones, names: distinct.flatMap(([{ name }]) => nameKeys(name)) })).forEach(
    index,
  );
  const byListing = new Map<ListedClient, MatchedClient>();
  for (const [listing, rows] of distinct) {
    const client = match(listing, rows);
    if (client) byListing.set(listing, client);
  }
  return { byListing, questions: [...questions.values()] };
}
