import type { Client } from '@mohar/domain/clients/contract';
import { conflict } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { type NotNull, sql } from 'kysely';
import { accountMailJob } from '../accounts/account-notices';
import { notify } from '../notifications/notify';
import { enqueueAll, type Job } from '../platform/jobs';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { findKnownClients, goesBy, type KnownClient, lockFirmClients } from '../portfolio/firm-clients';
import { hintAt } from '../portfolio/match-clients';
import { clientsOf, findClient, invitationStands } from './find-clients';
import { handPortfolioOver } from './hand-portfolio-over';

export const invitationJob: Job<{ userId: string; to: string }> = { name: 'clients.invite', channel: 'sms' };

/** Who invites, and where the app opens in a browser. */
export interface Firm {
  name: string;
  webUrl: string;
}

interface Invitee {
  id: string;
  names: string[];
  phone: string;
  email: string | null;
  invitedAt: Date | null;
  /** The account that already has the number. */
  account?: KnownClient;
}

async function findInvitees(work: Work, clients: ReturnType<typeof clientsOf>): Promise<Invitee[]> {
  const invitees = await clients
    .select(['users.id', 'names', 'firmClients.phone', 'firmClients.email', 'invitedAt'])
    .where('firmClients.phone', 'is not', null)
    .$narrowType<{ phone: NotNull }>()
    .execute();
  const holders = await findKnownClients(work, { phones: invitees.map(({ phone }) => phone) });
  const accounts = new Map(
    holders.filter(({ hasJoined }) => hasJoined).map((holder) => [holder.phone, holder]),
  );
  return invitees.map((invitee) => ({ ...invitee, account: accounts.get(invitee.phone) }));
}

function isInAnotherName({ names, account }: Invitee): boolean {
  return account !== undefined && !(account.canHold && goesBy(account, names));
}

async function invite(work: Work, firm: Firm, invitees: Invitee[]): Promise<void> {
  const title = phrase('clients.invitation.title', { firm: firm.name });
  for (const { id, account } of invitees) {
    if (!account) continue;
    await handPortfolioOver(work, id, account.id);
    await notify(work, {
      userId: account.id,
      topic: 'matters',
      title,
      body: phrase('clients.invitation.added'),
      link: '/matters',
      mail: true,
    });
  }
  const newcomers = invitees.filter(({ account }) => !account);
  await work.db
    .updateTable('firmClients')
    .set({ invitedAt: work.now })
    .where('userId', '=', sql<string>`any(${newcomers.map(({ id }) => id)})`)
    .execute();
  // Neither message names a mark, since the number and the address are not proved yet.
  const texts = newcomers.map(({ id, phone }) => ({ userId: id, to: phone }));
  const mails = newcomers.flatMap(({ id, phone, email }) => {
    const text = phrase('clients.invitation.text', { ending: phone.slice(-4), url: firm.webUrl });
    return email ? { userId: id, to: email, subject: title, text } : [];
  });
  await enqueueAll(work, invitationJob, texts);
  await enqueueAll(work, accountMailJob, mails);
}

export function inviteClient(
  work: Work,
  firm: Firm,
  staff: Actor,
  clientId: string,
  isSameClient?: boolean | null,
): Promise<Client> {
  return inTransaction(work, async (work) => {
    await lockFirmClients(work);
    const client = await findClient(work, staff, clientId);
    if (client.standing === 'joined') return client;
    const [invitee] = await findInvitees(work, clientsOf(work, staff).where('users.id', '=', clientId));
    if (!invitee) throw conflict('no_number', say('clients.needsNumber'));
    const { account, invitedAt } = invitee;
    if (account && !account.canHold) throw conflict('cannot_hold', say('clients.cannotHold'));
    if (account && isInAnotherName(invitee) && !isSameClient)
      throw conflict('other_name', say('clients.otherName', { other: hintAt(account), name: client.name }));
    if (!account && invitedAt && addMilliseconds(invitedAt, DAY_MS) > work.now)
      throw conflict('just_invited', say('clients.justInvited'));
    await markStale(work, staff.deskIds, 'clients');
    await invite(work, firm, [invitee]);
    return findClient(work, staff, account?.id ?? clientId);
  });
}

export function inviteAllClients(
  work: Work,
  firm: Firm,
  staff: Actor,
): Promise<{ invited: number; heldBack: number }> {
  return inTransaction(work, async (work) => {
    await lockFirmClients(work);
    const waiting = await findInvitees(
      work,
      clientsOf(work, staff).where(sql<boolean>`(${invitationStands(work.now)}) is not true`),
    );
    const plain = waiting.filter((invitee) => !isInAnotherName(invitee));
    await invite(work, firm, plain);
    await markStale(work, staff.deskIds, 'clients');
    return { invited: plain.length, heldBack: waiting.length - plain.length };
  });
}
