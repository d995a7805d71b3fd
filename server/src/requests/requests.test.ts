import { documentsApi } from '@mohar/domain/documents/contract';
import { VAULT_QUOTA_BYTES } from '@mohar/domain/documents/limits';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { typed } from '@mohar/domain/wording/compose';
import { worded } from '@mohar/domain/wording/worded';
import { download, samplePdf, upload } from '@mohar/test/support/documents';
import { assignedMatter, filedMatter, registeredMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { paralegalOf } from '@mohar/test/support/teams';
import { describe, expect, test } from 'vitest';
import { assignMatter } from '../matters/assign-matter';
import { raiseRequests } from './raise-requests';

const server = await serverForFile();

const at = (matter, request) => ({ ...matter.params, requestId: request.id });
const on = (document) => ({ params: { documentId: document.id } });
const raise = (matter, label, note) =>
  matter.expert.call(requestsApi.raise, { params: matter.params, body: { label, note } });
const answering = (matter, request, document) => ({
  params: at(matter, request),
  body: { documentId: document.id },
});
const attaching = (matter, document, issued) => ({
  params: matter.params,
  body: { documentId: document.id, issued },
});
const detaching = (matter, document) => ({ params: { ...matter.params, documentId: document.id } });
const statusOf = async (matter) => (await matter.read()).status;
const noticesOf = async (person) =>
  (await person.call(notificationsApi.list, { query: { topic: 'matters' } })).items;

async function answer(matter, request, document) {
  document ??= await upload(matter.owner);
  await matter.owner.call(requestsApi.answer, answering(matter, request, document));
  return document;
}

describe('requests', () => {
  test('can be met by a paralegal with a paper that came by post, but never from the client’s vault', async () => {
    const matter = await assignedMatter(server);
    const [deed, paralegal] = [
      await raise(matter, 'Partnership deed'),
      await paralegalOf(server, matter.expert),
    ];
    const unshared = answering(matter, deed, await upload(matter.owner));
    expect((await paralegal.refusal(requestsApi.answer, unshared)).status).toBe(404);
    const posted = await upload(paralegal, samplePdf(), { threadId: matter.threadId });
    for (let sent = 0; sent < 2; sent++)
      await paralegal.call(requestsApi.answer, answering(matter, deed, posted));
    expect(await matter.read()).toMatchObject({
      status: 'in_review',
      requests: { documents: [{ id: posted.id }] },
    });

    await paralegal.call(requestsApi.reject, {
      params: at(matter, deed),
      body: { reason: 'The wrong file' },
    });
    await paralegal.call(requestsApi.detach, detaching(matter, posted));
    expect(await matter.read()).toMatchObject({ status: 'info_needed', requests: { documents: [] } });
    await expect(download(matter.owner, posted.id)).rejects.toMatchObject({ status: 404 });
  });

  test('hold a matter in info_needed until the last is answered or cancelled', async () => {
    const matter = await assignedMatter(server);
    const [pan, deed] = [
      await raise(matter, 'PAN card'),
      await raise(matter, 'Partnership deed', 'All pages'),
    ];
    expect(await matter.read()).toMatchObject({
      status: 'info_needed',
      requests: { open: [{ label: 'PAN card' }, { label: 'Partnership deed', note: 'All pages' }] },
    });
    expect((await noticesOf(matter.owner)).slice(0, 2).map(({ body }) => body)).toEqual([
      'Partnership deed',
      'Document requested: PAN card',
    ]);

    const card = await answer(matter, pan);
    await answer(matter, pan, card);
    expect(await matter.read()).toMatchObject({
      status: 'info_needed',
      requests: {
        open: [{ id: deed.id }],
        documents: [{ id: card.id, answers: [{ label: 'PAN card' }] }],
        documentCount: 1,
      },
    });
    expect(
      (await noticesOf(matter.expert)).filter(({ title }) => title.startsWith('Document received')),
    ).toHaveLength(1);
    expect(await download(matter.expert, card.id)).toHaveLength(card.sizeBytes);

    await matter.expert.call(requestsApi.cancel, { params: at(matter, deed) });
    expect(await statusOf(matter)).toBe('in_review');
    expect((await matter.owner.refusal(requestsApi.answer, answering(matter, deed, card))).message).toBe(
      'This request was cancelled',
    );
  });

  test('raised and answered all at once, move the matter once each way', async () => {
    const matter = await assignedMatter(server);
    const wanted = ['authorisation', 'affidavit', 'udyam', 'consent'].map((paper) => ({
      label: typed(paper),
      paper,
    }));
    const [requests] = await Promise.all(
      [1, 2].map(() => raiseRequests(server.beginWork(), matter.expert, matter.id, wanted)),
    );
    expect((await matter.read()).requests.open).toMatchObject(worded(wanted));
    await expect(raise(matter, 'Affidavit', 'On stamp paper')).rejects.toThrow('already open');

    const document = await upload(matter.owner);
    await Promise.all(requests.map((request) => answer(matter, request, document)));
    const moves = (await matter.read()).timeline.flatMap(({ toStatus }) => toStatus ?? []);
    expect(moves).toEqual(['in_review', 'info_needed', 'in_review', 'submitted']);
  });

  test('an answer cannot be deleted until it is sent back, which opens the request again', async () => {
    const matter = await assignedMatter(server);
    const request = await raise(matter, 'Signed authorisation');
    const blurred = await answer(matter, request);
    expect((await matter.owner.refusal(documentsApi.remove, on(blurred))).code).toBe('document_in_use');
    expect((await matter.owner.refusal(requestsApi.detach, detaching(matter, blurred))).status).toBe(409);

    await matter.expert.call(requestsApi.reject, {
      params: at(matter, request),
      body: { reason: 'It is not signed.' },
    });
    expect(await matter.read()).toMatchObject({
      status: 'info_needed',
      requests: { open: [{ rejection: 'It is not signed.' }] },
    });
    expect((await noticesOf(matter.owner))[0].body).toContain('It is not signed.');
    await matter.owner.call(documentsApi.remove, on(blurred));
    await answer(matter, request);
    expect(await statusOf(matter)).toBe('in_review');
  });

  test("an answer's pages go into the filing together or not at all, and leave it together", async () => {
    const matter = await assignedMatter(server);
    const request = await raise(matter, 'Affidavit');
    const page = await upload(matter.owner);
    const first = await upload(matter.owner);
    const answerWith = ({ id }) =>
      matter.owner.call(requestsApi.answer, {
        params: at(matter, request),
        body: { documentId: first.id, furtherPageIds: [id] },
      });
    await expect(answerWith(await upload(await server.applicant()))).rejects.toMatchObject({ status: 404 });
    expect(await matter.read()).toMatchObject({ status: 'info_needed', requests: { documentCount: 0 } });
    await answerWith(page);
    await answerWith(page);
    expect((await matter.read(matter.expert)).requests.documentCount).toBe(2);
    expect((await matter.owner.refusal(documentsApi.remove, on(page))).code).toBe('document_in_use');

    const reject = (asked) =>
      matter.expert.call(requestsApi.reject, { params: at(matter, asked), body: { reason: 'Blurred' } });
    const other = await raise(matter, 'Exhibit');
    await matter.owner.call(requestsApi.answer, { params: at(matter, other), body: { documentId: page.id } });
    await reject(other);
    expect((await matter.owner.refusal(documentsApi.remove, on(page))).code).toBe('document_in_use');
    await reject(request);
    for (const freed of [first, page]) await matter.owner.call(documentsApi.remove, on(freed));
  });

  test('leave a filed matter alone, until the filing is taken back', async () => {
    const matter = await filedMatter(server);
    await raise(matter, 'Invoices showing use');
    expect(await statusOf(matter)).toBe('filed');
    await matter.expert.call(mattersApi.takeBack, {
      params: matter.params,
      body: { status: 'filed', reason: 'Wrong matter' },
    });
    expect(await statusOf(matter)).toBe('info_needed');
  });

  test('end when the matter is abandoned, which frees its papers', async () => {
    const matter = await assignedMatter(server);
    const paper = await answer(matter, await raise(matter, 'PAN card'));
    await raise(matter, 'Deed');
    await matter.move('abandoned', { note: 'No instructions' });
    expect((await matter.read()).requests.open).toEqual([]);
    await expect(raise(matter, 'Deed')).rejects.toThrow('This matter is closed');
    await matter.owner.call(documentsApi.remove, on(paper));
    await matter.expert.call(mattersApi.takeBack, {
      params: matter.params,
      body: { status: 'abandoned', reason: 'The client is back' },
    });
    expect(await statusOf(matter)).toBe('info_needed');
  });

  test("take nobody else's document, request or matter", async () => {
    const [matter, other] = [await assignedMatter(server), await assignedMatter(server)];
    const request = await raise(matter, 'PAN card');
    const [theirs, unshared] = [await upload(other.owner), await upload(matter.owner)];
    const refusals = await Promise.all([
      matter.owner.refusal(requestsApi.answer, answering(matter, request, theirs)),
      other.owner.refusal(requestsApi.answer, answering(other, request, theirs)),
      other.expert.refusal(requestsApi.cancel, { params: at(matter, request) }),
      other.expert.refusal(requestsApi.documents, { params: matter.params }),
      matter.expert.refusal(requestsApi.attach, attaching(matter, unshared)),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });
});

describe("a matter's documents", () => {
  test('a certificate reaches even a full vault, once, and can be taken back if it was the wrong one', async () => {
    const matter = await registeredMatter(server);
    const { owner, expert, threadId } = matter;
    const filler = await upload(owner);
    await server.db
      .updateTable('documents')
      .set({ sizeBytes: VAULT_QUOTA_BYTES })
      .where('id', '=', filler.id)
      .execute();
    expect((await owner.refusal(requestsApi.attach, attaching(matter, filler, 'certificate'))).status).toBe(
      400,
    );

    const certificate = await upload(expert, samplePdf({ name: 'Certificate.pdf' }), { threadId });
    await Promise.all(
      [1, 2].map(() => expert.call(requestsApi.attach, attaching(matter, certificate, 'certificate'))),
    );
    const certificates = async () =>
      (await owner.call(documentsApi.list, { query: { folder: 'certificates' } })).items;
    expect(await certificates()).toMatchObject([{ name: 'Certificate.pdf' }]);
    expect(
      (await noticesOf(owner)).filter(({ title }) => title.startsWith('Certificate added')),
    ).toHaveLength(1);
    await owner.call(requestsApi.attach, attaching(matter, filler));
    expect((await matter.read()).requests.certificateId).toBe(certificate.id);

    await expert.call(requestsApi.detach, detaching(matter, certificate));
    expect((await matter.read()).requests.certificateId).toBeNull();
    expect(await certificates()).toEqual([]);
    expect((await matter.read()).timeline[0].title).toBe('Document removed');
  });

  test('one document serves several matters, and each expert sees it only while it is on theirs', async () => {
    const first = await assignedMatter(server);
    const second = await assignedMatter(server, { owner: first.owner });
    const { owner } = first;
    const document = await upload(owner);
    for (const matter of [first, second]) await owner.call(requestsApi.attach, attaching(matter, document));
    expect((await owner.call(documentsApi.get, on(document))).uses).toHaveLength(2);
    expect((await first.expert.call(requestsApi.documents, { params: first.params })).items).toMatchObject([
      { id: document.id },
    ]);
    expect((await first.expert.refusal(requestsApi.detach, detaching(first, document))).status).toBe(409);

    await owner.call(requestsApi.detach, detaching(first, document));
    const successor = await server.expert();
    await assignMatter(server.beginWork(), second.id, successor.id, null);
    const links = await Promise.all(
      [first.expert, second.expert, successor, owner].map((person) =>
        person.fetch(documentsApi.link, on(document)),
      ),
    );
    expect(links.map(({ status }) => status)).toEqual([404, 404, 200, 200]);
  });
});
