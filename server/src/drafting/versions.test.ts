import { hash } from 'node:crypto';
import { documentsApi } from '@mohar/domain/documents/contract';
import { draftingApi } from '@mohar/domain/drafting/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { bytesOf, download, samplePng } from '@mohar/test/support/documents';
import { addVersion, wordFile } from '@mohar/test/support/drafting';
import { fileOf } from '@mohar/test/support/papers';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { guestOf, paralegalOf } from '@mohar/test/support/teams';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { privacyApi } from '@mohar/domain/privacy/contract';

const server = await serverForFile();
const codeOf = (call) =>
  call.then(
    () => 'accepted',
    (refusal) => refusal.body.code,
  );
const answer = (person, { params }, body: object = { approves: true }) =>
  person.call(draftingApi.answerVersion, { params, body });
const statuses = async (matter, person = matter.owner) =>
  (await person.call(overviewApi.matter, { params: matter.params })).versions.map(({ status }) => status);

async function objected() {
  goToDay(server, '2031-03-03');
  const matter = await docketedMatter(server);
  await matter.record('examination_report', '2031-03-03');
  return matter;
}

test('a version stays with the firm until it is sent, however long that takes', async () => {
  const matter = await objected();
  const { owner, expert } = matter;
  const file = await wordFile('Our reply');
  const version = await addVersion({ ...matter, expert: await paralegalOf(server, expert) }, file);
  await expect(version.send()).rejects.toMatchObject({ status: 403 });
  expect((await newsFor(expert)()).at(-1)).toMatch(/^A draft is ready on .* version 1 is waiting/);
  expect(await statuses(matter)).toEqual([]);
  await expect(owner.call(draftingApi.versionText, { params: version.params })).rejects.toMatchObject({
    status: 404,
  });
  await expect(download(owner, version.documentId)).rejects.toMatchObject({ status: 404 });

  goToDay(server, '2031-04-10');
  await server.sweep();
  expect(await download(await server.signIn(expert.id), version.documentId)).toEqual(await bytesOf(file));
});

test('gaps must be acknowledged, and files that cannot be checked are refused', async () => {
  const matter = await objected();
  const version = await addVersion(matter, await wordFile('Used since [[The date]].'));
  await expect(version.send()).rejects.toMatchObject({
    body: { fields: { despiteGaps: expect.stringContaining('has a gap') } },
  });
  await version.send({ despiteGaps: true });
  expect((await matter.read()).versions[0]?.gaps).toEqual(['The date']);
  for (const file of [samplePng(), fileOf('Cut.pdf', '%PDF-1.4 cut short')])
    await expect(addVersion(matter, file)).rejects.toMatchObject({
      body: { fields: { documentId: expect.any(String) } },
    });
});

test('the record keeps who approved which file, and each version needs its own answer', async () => {
  const matter = await objected();
  const partner = await guestOf(
    server,
    matter.owner,
    'partner',
    await server.applicant({ name: 'Kiran Shetty' }),
  );
  const first = await addVersion(matter, await wordFile('First'));
  await first.send();
  const file = await wordFile('Second');
  const second = await addVersion(matter, file);
  expect((await addVersion(matter, file)).params).toEqual(second.params);
  await second.send();
  expect(await codeOf(second.send())).toBe('version_sent');
  expect(await codeOf(answer(partner, first))).toBe('version_closed');

  await answer(partner, second);
  await answer(matter.owner, second);
  expect((await matter.read()).versions[0]).toMatchObject({
    answeredBy: 'Kiran Shetty',
    sha256: hash('sha256', await bytesOf(file)),
  });
  expect(await codeOf(answer(matter.owner, second, { approves: false, askedChange: 'No' }))).toBe(
    'version_closed',
  );
  await expect(
    matter.owner.call(documentsApi.remove, { params: { documentId: second.documentId } }),
  ).rejects.toMatchObject({ status: 409 });

  const third = await addVersion(matter, await wordFile('Third'));
  await third.send();
  expect(await statuses(matter)).toEqual(['pending', 'approved', 'replaced']);
  await matter.expert.call(draftingApi.withdrawVersion, { params: third.params });
  expect(await codeOf(answer(partner, third))).toBe('version_closed');
});

test('silence is chased, and does not stop the reply from being filed', async () => {
  const matter = await objected();
  await matter.buyAddOn('examination_reply');
  await (await addVersion(matter, await wordFile('Our reply'))).send();
  expect((await matter.owner.call(overviewApi.home)).needs.items).toMatchObject([{ kind: 'version' }]);
  const news = newsFor(matter.owner);
  const chasesOn = async (day) => {
    goToDay(server, day, '11:00');
    await server.sweep();
    return (await news()).filter((line) => line.startsWith('A draft still needs')).length;
  };
  expect(await chasesOn('2031-03-04')).toBe(1);
  await matter.record('reply_filed', '2031-03-04');
  expect(await chasesOn('2031-03-06')).toBe(0);
  expect(await statuses(matter)).toEqual(['overtaken']);
});

test('a paper against one opponent neither replaces nor ends the same paper against another', async () => {
  goToDay(server, '2031-03-03');
  const matter = await docketedMatter(server);
  await matter.record('advertised', '2031-03-03');
  for (const opponent of ['Alpha Foods', 'Beta Teas'])
    await matter.record('opposed', '2031-03-03', { details: { opponent } });
  const { oppositions } = await matter.expert.call(draftingApi.desk, { params: matter.params });
  const versions = [];
  for (const { id, name } of oppositions)
    versions.push(await addVersion(matter, await wordFile(name), 'counter_statement', id));
  for (const version of versions) await version.send();
  expect(await statuses(matter)).toEqual(['pending', 'pending']);

  await matter.record('counter_statement_filed', '2031-03-03', { oppositionId: oppositions[1]!.id });
  expect((await matter.read()).versions).toMatchObject([
    { opponent: 'Beta Teas', status: 'overtaken' },
    { opponent: 'Alpha Foods', status: 'pending' },
  ]);
});

test('an unsent version shows nowhere to the client, and passes to the next expert', async () => {
  const matter = await objected();
  const { owner, expert, params } = matter;
  const version = await addVersion(matter, await wordFile('Weak case', 'Weak case.docx'));
  const seen = await Promise.all([
    owner.call(overviewApi.matter, { params }),
    owner.call(overviewApi.home),
    owner.call(documentsApi.list, { query: {} }),
    owner.call(notificationsApi.list),
  ]);
  const { url } = await owner.call(privacyApi.exportLink);
  const zip = unzipSync(new Uint8Array(await (await fetch(server.url + url)).arrayBuffer()));
  const exported = Object.entries(zip).map(([name, bytes]) => name + strFromU8(bytes));
  expect(JSON.stringify([seen, exported])).not.toMatch(new RegExp(`Weak case|${version.documentId}`));

  const next = await server.expert();
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: next.id } });
  await expect(version.send()).rejects.toMatchObject({ status: 404 });
  await expect(download(expert, version.documentId)).rejects.toMatchObject({ status: 404 });
  await next.call(draftingApi.sendVersion, { params: version.params, body: { summary: 'Ready.' } });
  expect(await statuses(matter)).toEqual(['pending']);
});

test('a wrong file that is removed leaves none of its words, and cannot be approved', async () => {
  const matter = await objected();
  const version = await addVersion(matter, await wordFile('Another client’s [[secret]]'));
  await version.send({ despiteGaps: true });
  await matter.expert.call(requestsApi.detach, {
    params: { ...matter.params, documentId: version.documentId },
  });
  expect((await matter.read()).versions).toMatchObject([{ status: 'overtaken', document: null, gaps: [] }]);
  expect(await matter.owner.call(draftingApi.versionText, { params: version.params })).toEqual({
    paragraphs: [],
  });
  expect(await codeOf(answer(matter.owner, version))).toBe('version_closed');
});

test('a withdrawn matter awaits no answer, and its unsent version stays with the firm', async () => {
  const matter = await objected();
  const sent = await addVersion(matter, await wordFile('Sent'));
  await sent.send();
  const unsent = await addVersion(matter, await wordFile('Unsent'));
  await matter.owner.call(mattersApi.withdraw, { params: matter.params, body: {} });
  expect(await statuses(matter)).toEqual(['overtaken']);
  await expect(answer(matter.owner, sent)).rejects.toMatchObject({ status: 409 });
  await expect(unsent.send()).rejects.toMatchObject({ status: 409 });
  await expect(download(matter.owner, unsent.documentId)).rejects.toMatchObject({ status: 404 });
});
