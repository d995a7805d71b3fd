import type { User } from '@mohar/domain/accounts/fields';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { formatMobileNumber, parseMobileNumber } from '@mohar/domain/india/phone';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { endSessions } from '../accounts/sessions';
import { addUser, changeUser, describeUser, selectUsers } from '../accounts/users';
import { notify } from '../notifications/notify';
import { containing } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { numberChangedJob } from '../profile/account-notices';

export function findUsers(
  work: Work,
  { search, role, ...page }: InputOf<typeof operationsApi.findUsers>['query'],
): Promise<Page<Sendable<User>>> {
  const phone = search && parseMobileNumber(search);
  let users = selectUsers(work);
  if (role) users = users.where('role', '=', role);
  if (phone) users = users.where('phone', '=', phone);
  else if (search?.includes('@')) users = users.where('email', '=', search.toLowerCase());
  else if (search) users = users.where('name', 'ilike', containing(search));
  return readPage(users, page, { by: ['id'], direction: 'asc' });
}

export function replaceNumber(work: Work, userId: string, phone: string): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const before = await describeUser(work, userId);
    await changeUser(work, userId, { phone });
    // Whoever asked for this may not be the account's holder.
    if (phone !== before.phone)
      await enqueue(work, numberChangedJob, { userId, to: String(before.phone), newEnding: phone.slice(-4) });
    await endSessions(work, userId);
    await notify(work, {
      userId,
      topic: 'reminders',
      mail: true,
      link: '/help',
      title: 'Your mobile number was replaced',
      body: `Your account now uses ${formatMobileNumber(phone)}. If you did not ask for this, contact us at once.`,
    });
    return describeUser(work, userId);
  });
}

export async function addAdmin(
  work: Work,
  person: InputOf<typeof operationsApi.addAdmin>['body'],
): Promise<Sendable<User>> {
  return describeUser(work, (await addUser(work, { ...person, role: 'admin' })).id);
}
