import { SERVICE_TYPES } from '@mohar/domain/catalogue/kinds';
import { DAY_MINUTES, WEEKDAYS, withSpans } from '@mohar/domain/consultations/hours';
import { hashPassword } from '@mohar/server/src/accounts/passwords';
import { addUser, changeUser, findUserBy, type UserRow } from '@mohar/server/src/accounts/users';
import { setHours } from '@mohar/server/src/consultations/availability';
import { addExpert } from '@mohar/server/src/experts/save-expert';
import type { Actor, Work } from '@mohar/server/src/platform/work';
import { DEMO_PASSWORD, DEMO_PEOPLE, type DemoLogin } from './logins';

export type People = Record<DemoLogin, Actor>;

/** As the demo applicant gives them on every filing. */
export const OWNER_PARTICULARS = {
  ownerName: DEMO_PEOPLE.owner.name,
  address: '14, 3rd Cross, Malleswaram',
  city: 'Bengaluru',
  state: 'Karnataka',
  pin: '560003',
} as const;

export function actorOf({ id, role }: UserRow): Actor {
  return {
    id,
    role,
    sessionId: crypto.randomUUID(),
    accountId: id,
    deskIds: role === 'expert' ? [id] : [],
    accessVersion: 0,
  };
}

export async function findPeople(work: Work): Promise<People | undefined> {
  const people: Record<string, Actor> = {};
  for (const [login, { email }] of Object.entries(DEMO_PEOPLE)) {
    const user = await findUserBy(work, 'email', email);
    if (!user) return undefined;
    people[login] = actorOf(user);
  }
  return people as People;
}

export async function addPeople(work: Work): Promise<People> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const withPassword = async (added: Promise<{ id: string }>): Promise<Actor> =>
    actorOf(await changeUser(work, (await added).id, { passwordHash }));
  const advocate = { credential: 'advocate' as const, services: [...SERVICE_TYPES] };
  const { owner, expert, admin, largeOwner, busyExpert } = DEMO_PEOPLE;

  const add = (login: DemoLogin): Promise<Actor> =>
    withPassword(addUser(work, { ...DEMO_PEOPLE[login], state: 'Karnataka' }));

  const people = {
    admin: await withPassword(addUser(work, { ...admin, state: 'Maharashtra' })),
    owner: await withPassword(
      addUser(work, { ...owner, state: 'Karnataka', businessName: 'Kaveri Kitchen' }),
    ),
    largeOwner: await withPassword(
      addUser(work, { ...largeOwner, state: 'Punjab', businessName: 'Gill Agro Foods' }),
    ),
    expert: await withPassword(
      addExpert(work, {
        ...expert,
        ...advocate,
        state: 'Delhi',
        credentialNo: 'D/1234/2015',
        takesNewWork: true,
      }),
    ),
    busyExpert: await withPassword(
      addExpert(work, {
        ...busyExpert,
        ...advocate,
        state: 'Maharashtra',
        credentialNo: 'MAH/4321/2008',
        takesNewWork: false,
      }),
    ),
    paralegal: await add('paralegal'),
    accounts: await add('accounts'),
    partner: await add('partner'),
    accountant: await add('accountant'),
  };
  // Any hour and no notice, so that a call can be tried at once.
  const hours = withSpans([], WEEKDAYS, [{ from: 0, to: DAY_MINUTES }]);
  await setHours(work, people.expert.id, { hours, noticeMinutes: 0 });
  return people;
}
