import { WHO_MAY } from '../access/permissions';
import { profileFields, user } from '../accounts/fields';
import { USER_ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, digits, emailAddress, id, line, mobileNumber, optional, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

export const operationsApi = {
  findUsers: endpoint({
    method: 'GET',
    path: '/admin/users',
    summary: 'Find users by role, name, mobile number or e-mail address',
    roles: WHO_MAY.operate,
    query: shape({
      search: optional(line('Enter what to look for')),
      role: optional(choice(USER_ROLES)),
      ...pageQuery,
    }),
    response: reply.page(user),
  }),
  replaceNumber: endpoint({
    method: 'PUT',
    path: '/admin/users/:userId/phone',
    summary: 'Replace a lost mobile number and sign the account out everywhere',
    roles: WHO_MAY.operate,
    params: shape({ userId: id() }),
    body: shape({ phone: mobileNumber() }),
    response: user,
  }),
  addAdmin: endpoint({
    method: 'POST',
    path: '/admin/admins',
    summary: 'Add an admin',
    roles: WHO_MAY.operate,
    body: shape({ ...profileFields, phone: mobileNumber(), email: emailAddress() }),
    response: user,
  }),
  correctStaff: endpoint({
    method: 'PATCH',
    path: '/admin/staff/:userId',
    summary: 'Correct a colleague’s details. A new e-mail address clears their password and signs them out',
    roles: WHO_MAY.operate,
    params: shape({ userId: id() }),
    body: shape({ name: profileFields.name.optional(), email: emailAddress().optional() }),
    response: user,
  }),
  removeStaff: endpoint({
    method: 'DELETE',
    path: '/admin/staff/:userId',
    summary: 'Remove another member of staff. An expert’s work must have been handed over',
    roles: WHO_MAY.operate,
    params: shape({ userId: id() }),
    response: reply.nothing,
  }),
  actions: endpoint({
    method: 'GET',
    path: '/admin/actions',
    summary: 'What admins have changed, newest first',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(
      shape({
        adminId: reply.id,
        adminName: reply.text,
        action: reply.text,
        path: reply.text,
        /** The fields that changed. Null where there was no record, and once its client is purged. */
        before: reply.json<object>().nullable(),
        after: reply.json<object>().nullable(),
        at: reply.instant,
        /** What each id above is called now. */
        names: reply.json<Record<string, string>>(),
      }),
    ),
  }),
  failedJobs: endpoint({
    method: 'GET',
    path: '/admin/failed-jobs',
    summary: 'Jobs whose last try failed',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(
      shape({
        id: reply.text,
        name: reply.text,
        attempts: reply.number,
        error: reply.text,
        nextTryAt: reply.instant.nullable(),
      }),
    ),
  }),
  retryJob: endpoint({
    method: 'POST',
    path: '/admin/failed-jobs/:jobId/retry',
    summary: 'Run a failed job again now',
    roles: WHO_MAY.operate,
    params: shape({ jobId: digits('Not a valid job id', /^\d{1,15}$/) }),
    response: reply.nothing,
  }),
};
