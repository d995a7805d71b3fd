import type { Client, ClientDetails } from '@mohar/domain/clients/contract';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import type { RegistrationDetails } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { changeUser } from '../accounts/users';
import type { Matter } from '../matters/find-matter';
import { visibleTo } from '../platform/access/visible-to';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import {
  addFirmClients,
  findKeptElsewhere,
  findKnownClients,
  lockFirmClients,
  nameKeys,
  rememberClients,
} from '../portfolio/firm-clients';
import { findKnownNumbers } from '../renewals/known-numbers';
import { addRegistration } from '../renewals/save-registration';
import { findClient } from './find-clients';

function ownDeskOf({ deskIds: [deskId] }: Actor): string {
  if (!deskId) throw conflict('no_desk', say('clients.noDesk'));
  return deskId;
}

async function requireFreeNumber(
  work: Work,
  phone: string | null | undefined,
  ownId?: string,
): Promise<void> {
  const holders = await findKnownClients(work, { phones: [phone ?? null] });
  if (holders.some(({ id, hasJoined }) => !hasJoined && id !== ownId))
    throw invalidFields({ phone: say('clients.numberListed') });
}

export function addClient(work: Work, staff: Actor, details: ClientDetails): Promise<Client> {
  return inTransaction(work, async (work) => {
    const [id, deskId] = [crypto.randomUUID(), ownDeskOf(staff)];
    await lockFirmClients(work);
    await requireFreeNumber(work, details.phone);
    const namesakes = await findKnownClients(work, { names: nameKeys(details.name) });
    if (namesakes.some(({ phone }) => !details.phone || !phone || phone === details.phone))
      throw invalidFields({ name: say('clients.nameListed') });
    await addFirmClients(work, [{ ...details, id, deskId }]);
    await markStale(work, [deskId], 'clients');
    return findClient(work, staff, id);
  });
}

export function changeClient(
  work: Work,
  staff: Actor,
  clientId: string,
  { name, phone = null, email = null }: ClientDetails,
): Promise<Client> {
  return inTransaction(work, async (work) => {
    await lockFirmClients(work);
    const client = await findClient(work, staff, clientId);
    if (client.standing === 'joined') throw conflict('already_joined', say('clients.keepsOwnDetails'));
    const keeper = (await findKeptElsewhere(work, staff, [clientId])).get(clientId);
    if (keeper) throw conflict('kept_elsewhere', say('clients.keptElsewhere', { keeper }));
    await requireFreeNumber(work, phone, clientId);
    await changeUser(work, clientId, { name });
    await rememberClients(work, [{ id: clientId, names: nameKeys(name), deskId: ownDeskOf(staff) }]);
    await work.db
      .updateTable('firmClients')
      .set({ phone, email, invitedAt: sql`case when phone = ${phone} then invited_at end` })
      .where('userId', '=', clientId)
      .execute();
    await markStale(work, staff.deskIds, 'clients', 'console', 'matters', 'threads');
    return findClient(work, staff, clientId);
  });
}

/** It goes to whichever of the person's desks has the client's latest matter. */
export function openClientMatter(
  work: Work,
  staff: Actor,
  clientId: string,
  details: RegistrationDetails,
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    await lockFirmClients(work);
    await findClient(work, staff, clientId);
    const { type: right, registrationNo, niceClass = null } = details;
    const known = await findKnownNumbers(work, [], [registrationNo], { acrossFirm: true });
    if (known.find({ right, registrationNo, niceClass, title: '' }))
      throw invalidFields({ registrationNo: say('clients.numberHandled') });
    const latest = await work.db
      .selectFrom('matters')
      .select('expertId')
      .where('userId', '=', clientId)
      .where(visibleTo(staff, 'matters', { side: 'firm' }))
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return addRegistration(work, clientId, details, latest?.expertId ?? ownDeskOf(staff));
  });
}
