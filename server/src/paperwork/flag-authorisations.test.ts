import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { progressOfPapers } from '@mohar/domain/paperwork/papers';
import { requestsApi } from '@mohar/domain/requests/contract';
import { upload } from '@mohar/test/support/documents';
import { assignedMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('an authorisation counts only while its expert has the matter, and both experts are told', async () => {
  const { owner, expert: meera, admin, params, read } = await assignedMatter(server);
  const vikram = await server.expert({ name: 'Vikram Sen' });
  const assign = ({ id }) => admin.call(mattersApi.assign, { params, body: { expertId: id } });
  const told = async (person) => (await person.call(notificationsApi.list)).items.map(({ title }) => title);
  async function progress() {
    const detail = await read();
    return progressOfPapers(detail, detail.paperwork.paperRequests)[0].progress;
  }
  async function getSigned(expert, meanwhile?) {
    await expert.call(paperworkApi.requestPapers, { params });
    await owner.call(paperworkApi.printoutLink, { params: { ...params, printout: 'authorisation' } });
    await meanwhile?.();
    const [{ id: requestId }] = (await read()).requests.open;
    const body = { documentId: (await upload(owner)).id };
    await owner.call(requestsApi.answer, { params: { ...params, requestId }, body });
  }

  await getSigned(meera);
  await assign(vikram);
  expect(await progress()).toBe('outdated');
  expect(await told(vikram)).toContainEqual(expect.stringContaining('A new authorisation is needed'));
  expect(await told(meera)).toContainEqual(expect.stringContaining('Moved to another expert'));

  await assign(meera);
  expect(await progress()).toBe('received');
  await assign(vikram);
  const nisha = await server.expert();
  await getSigned(vikram, () => assign(nisha));
  expect(await progress()).toBe('outdated');
  await assign(vikram);
  expect(await progress()).toBe('received');
});
