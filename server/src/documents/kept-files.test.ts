import { documentsApi } from '@mohar/domain/documents/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { docketedMatter } from '@mohar/test/support/docket';
import { bytesOf, download, samplePdf, upload } from '@mohar/test/support/documents';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

const server = await serverForFile({ settings: { logLevel: 'silent' } });
const { objects } = server.storage;

describe.each([
  ['missing from storage', (key) => objects.delete(key)],
  ['damaged near its end', (key) => (objects.get(key)[190_000] ^= 1)],
])('a file that is %s', (_how, spoil) => {
  async function loseFile() {
    const owner = await server.applicant();
    const file = samplePdf({ name: 'Deed.pdf', sizeBytes: 200_000 });
    const { id } = await upload(owner, file);
    const { sha256 } = await owner.call(documentsApi.get, { params: { documentId: id } });
    spoil([...objects.keys()].at(-1));
    return {
      owner,
      file,
      id,
      copies: async () => (await owner.call(documentsApi.list, { query: { sha256 } })).items,
    };
  }

  test('is not offered as a copy, and is repaired by uploading it again', async () => {
    const { owner, file, id, copies } = await loseFile();
    expect(await copies()).toEqual([]);
    expect(await owner.call(documentsApi.upload, { file })).toMatchObject({
      document: { id },
      existing: false,
    });
    await server.sweep();
    expect((await download(owner, id)).equals(await bytesOf(file))).toBe(true);
    expect(await copies()).toMatchObject([{ id }]);
    expect(await owner.call(documentsApi.upload, { file })).toMatchObject({ existing: true });
  });

  test('is named in a note of the data download, which holds the rest', async () => {
    const { owner } = await loseFile();
    await upload(owner, samplePdf({ name: 'Later.pdf' }));
    const { url } = await owner.call(privacyApi.exportLink);
    const zip = unzipSync(await server.bytesAt(url));
    expect(Object.keys(zip).filter((path) => path.startsWith('documents/'))).toEqual([
      'documents/other/Later.pdf',
    ]);
    expect(strFromU8(zip['MISSING FILES.txt'])).toContain('\ndocuments/other/Deed.pdf\n');
  });
});

test('opening a missing file says how to repair it', async () => {
  const owner = await server.applicant();
  const params = { documentId: (await upload(owner)).id };
  objects.clear();
  expect(await owner.refusal(documentsApi.link, { params })).toMatchObject({
    status: 410,
    message: expect.stringContaining('Upload the same file again'),
  });
});

test.each(['expert', 'owner'])(
  'an examination report that the %s uploaded can be neither deleted nor detached once it is docketed',
  async (who) => {
    const matter = await docketedMatter(server);
    const { owner, threadId, params } = matter;
    const { id: documentId } = await upload(matter[who], samplePdf(), { threadId });
    await matter[who].call(requestsApi.attach, { params, body: { documentId } });
    await matter.record('examination_report', dayInIndia(server.clock.now()), { documentId });

    expect(await owner.refusal(documentsApi.remove, { params: { documentId } })).toMatchObject({
      code: 'document_in_use',
      message: expect.stringContaining('official paper'),
    });
    expect((await owner.refusal(requestsApi.detach, { params: { ...params, documentId } })).code).toBe(
      'not_detachable',
    );
  },
);
