import { clientsApi } from '@mohar/domain/clients/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { staffApi } from '@mohar/domain/teams/contract';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { paralegalOf } from '@mohar/test/support/teams';
import { expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 90_000 });
const server = await serverForFile();
server.clock.set('2027-01-15T10:00:00+05:30');
const admin = await server.admin();

async function imported(client: string, number: string) {
  const expert = await server.expert();
  const clerk = await paralegalOf(server, expert);
  const header = 'Client,Trademark,Application No,Class,Status,Exam report date';
  const importDated = (day: string) =>
    clerk.call(portfolioApi.import, {
      file: new File(
        [`${header},Attorney\n${client},Ghee,${number},29,Objected,${day},${expert.user.email}`],
        'firm.csv',
      ),
      query: { update: true },
    });
  await importDated('04/01/2027');
  expect((await importDated('05/01/2027')).counts).toMatchObject({ differs: 1 });
  const [{ id: matterId }] = (await expert.call(consoleApi.queue)).items;
  const seat = { params: { expertId: expert.id, personId: clerk.id } };
  return {
    expert,
    clerk,
    importDated,
    params: { matterId },
    leave: () => admin.call(staffApi.leaveTeam, seat),
  };
}

test('a paralegal who has left the team can neither change nor undo what they imported', async () => {
  const { expert, clerk, importDated, leave } = await imported('Das Dairy', '5400001');
  const [{ id: portfolioImportId }] = (await clerk.call(portfolioApi.imports)).items;
  await leave();
  expect((await importDated('06/01/2027')).counts).toMatchObject({ differs: 0, known: 1 });
  expect(await clerk.refusal(portfolioApi.undo, { params: { portfolioImportId } })).toMatchObject({
    status: 404,
  });
  expect((await expert.call(consoleApi.queue)).items).toMatchObject([{ title: 'Ghee' }]);
});

test('a matter that has passed to a colleague is beyond its importer, and its client beyond the former desk', async () => {
  const { expert, importDated, params } = await imported('Lobo Labs', '5400002');
  const [{ id: clientId }] = (await expert.call(clientsApi.list)).items;
  const colleague = await server.expert();
  await admin.call(mattersApi.assign, { params, body: { expertId: colleague.id } });
  expect((await importDated('06/01/2027')).counts).toMatchObject({ differs: 0, known: 1 });
  const change = { params: { clientId }, body: { name: 'Lobo Labs', phone: '6100000099' } };
  expect(await expert.refusal(clientsApi.change, change)).toMatchObject({ status: 404 });
});

test('a client with no matter yet is handed over with the desk', async () => {
  const [former, successor] = [await server.expert(), await server.expert()];
  await former.call(clientsApi.add, { body: { name: 'Nair Spices' } });
  await admin.call(consoleApi.handOver, {
    params: { expertId: former.id },
    body: { toExpertId: successor.id },
  });
  expect((await former.call(clientsApi.list)).items).toEqual([]);
  expect((await successor.call(clientsApi.list)).items).toMatchObject([{ name: 'Nair Spices' }]);
});
