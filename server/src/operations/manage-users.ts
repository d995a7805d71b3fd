import { isStaff } from '@mohar/domain/access/permissions';
import type { User } from '@mohar/domain/accounts/fields';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { formatMobileNumber, parseMobileNumber } from '@mohar/domain/india/phone';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { numberChangedJob } from '../accounts/account-notices';
import { endSessions } from '../accounts/sessions';
import { addUser, changeProfile, describeUser, isNamed, lockUser, selectUsers } from '../accounts/users';
import { notify } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { enqueue } from '../platform/jobs';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { leaveContact } from '../profile/change-contact';

export function findUsers(
  work: Work,
  { search, role, ...page }: InputOf<typeof operationsApi.findUsers>['query'],
): Promise<Page<Sendable<User>>> {
  const phone = search && parseMobileNumber(search);
  let users = selectUsers(work);
  if (role) users = users.where('role', '=', role);
  if (phone) users = users.where('phone', '=', phone);
  else if (search?.includes('@')) users = users.where('email', '=', search.toLowerCase());
  else if (search) users = users.where(isNamed(search));
  return readPage(users, page, { by: ['name', 'id'], direction: 'asc' });
}

export function replaceNumber(work: Work, userId: string, phone: string): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const before = await lockUser(work, userId);
    const after = await changeProfile(work, userId, { phone });
    // Whoever asked for this may not be the account's holder.
    if (phone !== before.phone)
      await enqueue(work, numberChangedJob, { userId, to: before.phone, newEnding: phone.slice(-4) });
    await endSessions(work, userId);
    await notify(work, {
      userId,
      isPersonal: true,
      topic: 'reminders',
      mail: true,
      link: '/help',
      title: phrase('account.numberReplaced.title'),
      body: phrase('account.numberReplaced.body', { phone: formatMobileNumber(phone) }),
    });
    return after;
  });
}

export function correctStaff(
  work: Work,
  userId: string,
  details: InputOf<typeof operationsApi.correctStaff>['body'],
): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const before = await lockUser(work, userId);
    if (!isStaff(before)) throw notFound('member of staff');
    const { email } = details;
    if (!email || email === before.email) return changeProfile(work, userId, details);
    // Whoever holds the mistyped address could have set a password through it.
    const after = await changeProfile(work, userId, { ...details, passwordHash: null });
    await leaveContact(work, before, 'email', email);
    await endSessions(work, userId);
    return after;
  });
}

export function addAdmin(
  work: Work,
  person: InputOf<typeof operationsApi.addAdmin>['body'],
): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const admin = await describeUser(work, (await addUser(work, { ...person, role: 'admin' })).id);
    await logChange(work, null, admin);
    return admin;
  });
}
