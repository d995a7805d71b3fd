import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { profileFields } from '../accounts/fields';
import { STAFF_ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, day, emailAddress, id, line, mobileNumber, optional, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

export const LONGEST_COVER_DAYS = 366;
export const MAX_COVERS_OF_A_DESK = 20;

export const namedPerson = shape({ id: reply.id, name: reply.text });
export type NamedPerson = InferType<typeof namedPerson>;

const colleagueFields = { id: reply.id, name: reply.text, role: reply.oneOf(STAFF_ROLES) };
const colleague = shape(colleagueFields);
export type Colleague = InferType<typeof colleague>;

const staffMember = shape({
  ...colleagueFields,
  phone: reply.text,
  email: reply.text.nullable(),
  /** The experts on whose teams a paralegal is. */
  teams: reply.list(namedPerson),
});
export type StaffMember = InferType<typeof staffMember>;

const cover = shape({
  id: reply.id,
  /** Whose desk is covered. */
  expert: namedPerson,
  person: namedPerson,
  startsOn: reply.day,
  endsOn: reply.day,
  hasBegun: reply.flag,
});
export type DeskCover = InferType<typeof cover>;

const coverFields = {
  personId: id('Choose who will cover'),
  startsOn: day('Enter the first day'),
  endsOn: day('Enter the last day'),
};

const desk = shape({
  expert: namedPerson,
  paralegals: reply.list(namedPerson),
  covers: reply.list(cover),
});
export type Desk = InferType<typeof desk>;

const seat = shape({ expertId: id(), personId: id() });

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/staff',
    summary: 'List the staff by name, each paralegal with their teams',
    roles: WHO_MAY.operate,
    query: shape({
      role: optional(choice(STAFF_ROLES)),
      search: optional(line('Enter a name')),
      ...pageQuery,
    }),
    response: reply.page(staffMember),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/staff',
    summary: 'Add a paralegal or a member of the accounts staff',
    roles: WHO_MAY.operate,
    body: shape({
      role: choice(['paralegal', 'accounts']),
      ...profileFields,
      phone: mobileNumber(),
      email: emailAddress(),
    }),
    response: staffMember,
  }),
  joinTeam: endpoint({
    method: 'PUT',
    path: '/admin/experts/:expertId/team/:personId',
    summary: 'Put a paralegal on an expert’s team',
    roles: WHO_MAY.operate,
    params: seat,
    response: staffMember,
  }),
  leaveTeam: endpoint({
    method: 'DELETE',
    path: '/admin/experts/:expertId/team/:personId',
    summary: 'Take a paralegal off an expert’s team',
    roles: WHO_MAY.operate,
    params: seat,
    response: staffMember,
  }),
  covers: endpoint({
    method: 'GET',
    path: '/admin/covers',
    summary: 'Cover that is running or still to come',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(cover),
  }),
  addCover: endpoint({
    method: 'POST',
    path: '/admin/covers',
    summary: 'Let an expert or paralegal work at an expert’s desk from one day to another, both included',
    roles: WHO_MAY.operate,
    body: shape({ expertId: id('Choose whose desk needs cover'), ...coverFields }),
    response: cover,
  }),
  endCover: endpoint({
    method: 'DELETE',
    path: '/admin/covers/:coverId',
    summary: 'End or call off cover',
    roles: WHO_MAY.operate,
    params: shape({ coverId: id() }),
    response: reply.nothing,
  }),
};

export const teamApi = {
  desks: endpoint({
    method: 'GET',
    path: '/team',
    summary:
      'The desks at which the caller works, with their people, and the cover that the caller is yet to give',
    roles: WHO_MAY.prepare,
    response: shape({ desks: reply.list(desk), coverToCome: reply.list(cover) }),
  }),
  colleagues: endpoint({
    method: 'GET',
    path: '/team/colleagues',
    summary: 'The experts and paralegals who could cover the caller’s desk',
    roles: WHO_MAY.arrangeCover,
    query: shape(pageQuery),
    response: reply.page(colleague),
  }),
  addCover: endpoint({
    method: 'POST',
    path: '/team/covers',
    summary: 'Arrange cover of one’s own desk',
    roles: WHO_MAY.arrangeCover,
    body: shape(coverFields),
    response: cover,
  }),
  endCover: endpoint({
    method: 'DELETE',
    path: '/team/covers/:coverId',
    summary: 'End or call off cover of one’s own desk',
    roles: WHO_MAY.arrangeCover,
    params: shape({ coverId: id() }),
    response: reply.nothing,
  }),
};
