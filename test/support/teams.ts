import type { GuestRole } from '@mohar/domain/accounts/roles';
import { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { addCover } from '@mohar/server/src/teams/covers';
import { addStaffMember, changeTeam } from '@mohar/server/src/teams/staff';
import { Person } from './client';
import { newEmail, newPhone, type TestServer } from './server';

type Someone = { id: string };

function addStaff(server: TestServer, person: { role: 'paralegal' | 'accounts'; name: string }) {
  return addStaffMember(server.beginWork(), {
    phone: newPhone(),
    email: newEmail(),
    state: 'Delhi',
    ...person,
  });
}

export async function paralegalOf(server: TestServer, expert: Someone, details = {}) {
  const { id } = await addStaff(server, { role: 'paralegal', name: 'Dev Nair', ...details });
  await changeTeam(server.beginWork(), { expertId: expert.id, personId: id }, 'joined');
  return server.signIn(id);
}

export async function accountsStaff(server: TestServer, details = {}) {
  return server.signIn((await addStaff(server, { role: 'accounts', name: 'Lata Menon', ...details })).id);
}

/** `person` works at `expert`'s desk on both days and those between, by the server's clock. */
export function coverFor(
  server: TestServer,
  expert: Someone,
  person: Someone,
  startsOn: string,
  endsOn: string,
) {
  return addCover(server.beginWork(), { expertId: expert.id, personId: person.id, startsOn, endsOn });
}

/** Someone who has accepted the owner's invitation, and is working in that account. */
export async function guestOf(server: TestServer, owner: Person, role: GuestRole, guest?: Person) {
  guest ??= await server.applicant({ name: role === 'partner' ? 'Kiran Rao' : 'Suresh Pai' });
  const { name, phone } = guest.user;
  const { id, code } = await owner.call(peopleApi.invite, { body: { name, phone, role } });
  const user = await guest.call(membershipsApi.accept, { params: { invitationId: id }, body: { code } });
  return new Person(guest.url, guest.token as string, user);
}
