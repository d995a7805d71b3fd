import { createHash } from 'node:crypto';
import { CHOICE_PACKAGES, choicesFor } from '@mohar/domain/copies/choices';
import { copiesApi } from '@mohar/domain/copies/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { noticeFor, orderedNotice, reportedCopy, SIGHTING } from '@mohar/test/support/copies';
import { goToDay } from '@mohar/test/support/docket';
import { bytesOf, download, upload } from '@mohar/test/support/documents';
import { filedMatter, paidMatter } from '@mohar/test/support/matters';
import { placeOrder } from '@mohar/test/support/orders';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { watching } from '@mohar/test/support/watch';
import { expect, test } from 'vitest';

const server = await serverForFile();
const today = () => dayInIndia(server.clock.now());

test('evidence keeps its time and hash with nothing bought, and stays as it is until its report goes', async () => {
  const { owner, params, documentId, screenshot, read } = await reportedCopy(await server.applicant());
  const document = { params: { documentId } };
  const { uploadedAt } = await owner.call(documentsApi.get, document);
  goToDay(server, addDays(today(), 1));
  await owner.call(documentsApi.rename, { ...document, body: { name: 'Other' } });
  await owner.call(copiesApi.addEvidence, { params, body: { documentIds: [documentId] } });
  const sha256 = createHash('sha256')
    .update(await bytesOf(screenshot))
    .digest('hex');
  const { evidence } = await read();
  expect(evidence).toMatchObject([{ name: 'Listing.png', sha256 }]);
  expect(new Date(evidence[0]!.receivedAt)).toEqual(new Date(uploadedAt));

  expect(await owner.refusal(documentsApi.remove, document)).toMatchObject({ code: 'document_in_use' });
  await expect(server.db.updateTable('copyEvidence').set({ sha256: '0' }).execute()).rejects.toThrow(
    'cannot be changed',
  );
  await expect(server.db.deleteFrom('copyEvidence').execute()).rejects.toThrow('cannot be changed');

  await owner.call(copiesApi.remove, { params });
  expect(await download(owner, documentId)).toEqual(await bytesOf(screenshot));
  await owner.call(documentsApi.remove, document);
});

test('a form that is sent twice at once makes one report', async () => {
  const { owner, body } = await reportedCopy(await server.applicant());
  const send = () => owner.call(copiesApi.report, { body: { ...body, seller: 'Salem Stores' } });
  await Promise.all([send(), send()]);
  const { items } = await owner.call(copiesApi.list);
  expect(items.map(({ seller }) => seller).sort()).toEqual(['Hosur Traders', 'Salem Stores']);
});

test('a link is taken as people paste it, and only a web address is', async () => {
  const { owner, params, read } = await reportedCopy(await server.applicant());
  for (const [link, kept] of [
    ['Look what I found!\nhttps://bz.example/d/4Xy via Bazaar', 'https://bz.example/d/4Xy'],
    [' bazaar.example/p/1 ', 'bazaar.example/p/1'],
    ['https://दुकान.example/कॉफ़ी', 'https://दुकान.example/कॉफ़ी'.normalize()],
    ['', null],
  ]) {
    await owner.call(copiesApi.correct, { params, body: { ...SIGHTING, link } });
    expect((await read()).link).toBe(kept);
  }
  const faultsIn = async (changes: object) =>
    Object.keys(
      (await owner.refusal(copiesApi.correct, { params, body: { ...SIGHTING, ...changes } })).fields!,
    );
  for (const link of ['javascript:alert(1)', 'on the bazaar app', 'https://a.example/1 https://a.example/2'])
    expect(await faultsIn({ link })).toEqual(['link']);
  expect(await faultsIn({ link: '', sellerAddress: ' ' })).toEqual(['sellerAddress']);
});

test('a report whose file has gone keeps nothing, and a patent is not reported', async () => {
  const { owner, body } = await reportedCopy(await server.applicant());
  const refusalOf = (changes: object) => owner.refusal(copiesApi.report, { body: { ...body, ...changes } });
  expect((await refusalOf({ seller: 'Other', documentIds: [crypto.randomUUID()] })).fields).toHaveProperty(
    'documentIds',
  );
  const patent = await paidMatter(server, { owner, type: 'patent' });
  expect(await refusalOf({ matterId: patent.id })).toMatchObject({ code: 'not_reportable' });
  expect((await owner.call(copiesApi.list)).items).toHaveLength(1);
});

test('the claim is infringement only while a registration is in force', async () => {
  const mark = await filedMatter(server);
  const byName = await reportedCopy(mark.owner, { subject: 'KAAPI KATTE' });
  expect((await byName.read()).claim).toBe('passing_off');
  await mark.move('registered', { registrationNo: mark.registrationNo, registeredOn: today() });
  expect((await byName.read()).claim).toBe('infringement');

  const { id: matterId, owner } = await outsideRegistration(server, { expiresInDays: 0 });
  const lapsing = await reportedCopy(owner, { matterId });
  expect((await lapsing.read()).claim).toBe('infringement');
  goToDay(server, addDays(today(), 1));
  expect((await lapsing.read()).claim).toBe('passing_off');
});

test('only the choices that fit are offered, or sold', async () => {
  const owner = await server.applicant();
  const inShop = await reportedCopy(owner, { link: null });
  expect(choicesFor(await inShop.read())).toEqual(['legal_notice', 'call']);
  await expect(placeOrder(server, owner, CHOICE_PACKAGES.takedown, noticeFor(inShop.id))).rejects.toThrow(
    'needs the link',
  );

  await server.expert();
  const watch = await watching(server, owner, 'Kaapi Katte');
  const expert = await server.signIn(watch.expert!.id);
  const { id: alertId } = await expert.call(alertsApi.log, {
    body: {
      watchId: watch.id,
      conflictingName: 'Kapi Katte',
      source: 'Journal',
      similarity: 0.9,
      isAdvertised: true,
      applicationNo: '7001001',
      advertisedOn: today(),
      classes: [30],
    },
  });
  const advertised = await reportedCopy(owner, { alertId });
  expect(choicesFor(await advertised.read())).toEqual(['opposition', 'takedown', 'legal_notice', 'call']);
  await expert.call(alertsApi.withdraw, { params: { alertId } });
  await (await orderedNotice(server, advertised, 'takedown')).record('takedown_sent');
  expect(choicesFor(await advertised.read())).toEqual(['legal_notice', 'court', 'call']);
});

test('an ordered or live notice holds its report, and its expert sees evidence that comes later', async () => {
  const unpaid = await reportedCopy(await server.applicant());
  await placeOrder(server, unpaid.owner, CHOICE_PACKAGES.takedown, noticeFor(unpaid.id));
  const copy = await reportedCopy(await server.applicant());
  const notice = await orderedNotice(server, copy, 'legal_notice');
  for (const { owner, params } of [unpaid, copy]) {
    expect(await owner.refusal(copiesApi.remove, { params })).toMatchObject({ code: 'report_in_use' });
    expect(await owner.refusal(copiesApi.correct, { params, body: SIGHTING })).toMatchObject({
      code: 'report_in_use',
    });
  }

  const { owner, params } = copy;
  const bill = await upload(owner);
  expect(await notice.expert.refusal(documentsApi.get, { params: { documentId: bill.id } })).toMatchObject({
    status: 404,
  });
  await owner.call(copiesApi.addEvidence, { params, body: { documentIds: [bill.id] } });
  expect((await notice.read()).evidence).toMatchObject([{ name: 'Listing.png' }, { name: bill.name }]);
  for (const id of [copy.documentId, bill.id])
    expect(await download(notice.expert, id)).toEqual(await download(owner, id));

  await owner.call(mattersApi.withdraw, { params: notice.params, body: {} });
  await owner.call(copiesApi.remove, { params });
  expect(await notice.read()).toMatchObject({ evidence: [], intake: { seller: 'Hosur Traders' } });
});
