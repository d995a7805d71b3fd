import { setTimeout } from 'node:timers/promises';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { roomApi } from '@mohar/domain/consultations/room-contract';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { openAllHours } from '../support/calls';
import type { Client, Person } from '../support/client';
import { goToDay } from '../support/docket';
import { samplePng, upload } from '../support/documents';
import { clientOfEveryFeature } from '../support/every-feature';
import { startTestServer, type TestServer } from '../support/server';
import { Caller } from './caller';
import { commonFacts } from './common';
import { type Household, householdOf, rowOf } from './records';
import { takeSnapshot } from './snapshot';

const OWNERS_WORD = 'Zarbuka';
const NEIGHBOURS_WORD = 'Velmitra';

type AddMore = (server: TestServer, people: Record<'owner' | 'expert' | 'admin', Person>) => Promise<void>;

function seated({ seats, records, ...people }: Household, applicant: string, expert: string) {
  return {
    records,
    applicant: new Caller(applicant, people.applicant, seats.applicant.socket),
    expert: new Caller(expert, people.expert, seats.expert.socket),
  };
}

/** Two clients who have used everything, each with an expert. The owner's work began with a third expert. */
export async function buildWorld(addMore?: AddMore) {
  const server = await startTestServer();
  return populate(server, addMore).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
}

async function populate(server: TestServer, addMore?: AddMore) {
  goToDay(server, '2027-03-01');
  const admin = await server.admin();
  const stopNewWork = ({ id }: Person) =>
    server.db.updateTable('experts').set({ takesNewWork: false }).where('userId', '=', id).execute();
  const handOver = (from: Person, to: Person) =>
    admin.call(consoleApi.handOver, { params: { expertId: from.id }, body: { toExpertId: to.id } });
  async function revoked({ id }: Person): Promise<Client> {
    const session = await server.signIn(id);
    await session.call(accountsApi.signOut);
    return session;
  }

  const former = await server.expert();
  const owner = await clientOfEveryFeature(server, former, OWNERS_WORD);
  await stopNewWork(former);
  const unassigned = await server.expert();
  const neighbour = await clientOfEveryFeature(server, unassigned, NEIGHBOURS_WORD);
  await stopNewWork(unassigned);

  const matter = await rowOf(server, 'matters', { title: `${OWNERS_WORD} Gold` });
  const call = await rowOf(server, 'consultations', { matterId: matter.id });
  const justBeforeCall = addMilliseconds(call.startsAt, -4 * MINUTE_MS);
  server.clock.set(justBeforeCall);
  const keptByFormer = {
    noteId: (await rowOf(server, 'privateNotes', { authorId: former.id })).id,
    documentId: (await upload(former, samplePng(), { threadId: matter.threadId })).id,
    expertRoomToken: (await former.call(roomApi.pass, { params: { consultationId: call.id } })).token,
  };
  const expert = await server.expert();
  await openAllHours(expert);
  await handOver(former, expert);

  const [owners, neighbours] = await Promise.all([
    householdOf(server, owner, expert, OWNERS_WORD),
    householdOf(server, neighbour, unassigned, NEIGHBOURS_WORD),
  ]);
  const { expertId, ...privateRecords } = owners.records;
  const world = {
    server,
    common: await commonFacts(server, admin, owner),
    owners: { ...seated(owners, 'the owner', 'the assigned expert'), admin: new Caller('an admin', admin) },
    neighbours: seated(neighbours, 'another applicant', 'an unassigned expert'),
    former: new Caller('a former expert', former),
    keptByFormer,
    stranger: new Caller('a stranger', server.stranger),
    revoked: [
      new Caller("the owner's revoked session", await revoked(owner)),
      new Caller("the expert's revoked session", await revoked(expert)),
      new Caller("an admin's revoked session", await revoked(admin)),
    ],
    /** Matches anything that the owner typed or that names a record of theirs. */
    secrets: new RegExp(
      [OWNERS_WORD, owner.user.phone.slice(3), ...Object.values(privateRecords)].join('|'),
      'i',
    ),
    /** For after the socket events. A later sign-out would free these seats at a moment of its own. */
    async leaveCalls() {
      for (const { seats } of [owners, neighbours])
        for (const { socket } of Object.values(seats)) await socket.close();
      while (await server.db.selectFrom('roomSeats').selectAll().executeTakeFirst()) await setTimeout(15);
      await rewind();
    },
    giveBothClientsOneExpert: () => handOver(unassigned, expert),
  };
  await addMore?.(server, { owner, expert, admin });
  const { rewind } = await takeSnapshot(server);
  return { ...world, rewind };
}
