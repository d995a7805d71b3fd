import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { documentsApi } from '@mohar/domain/documents/contract';
import { MAX_DOCUMENT_BYTES, VAULT_QUOTA_BYTES } from '@mohar/domain/documents/limits';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { KB, MB } from '@mohar/domain/files/sizes';
import { HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import {
  bytesOf,
  download,
  fetchContent,
  sampleMp3,
  samplePdf,
  samplePng,
  upload,
} from '@mohar/test/support/documents';
import { sampleCopyright } from '@mohar/test/support/intakes';
import { placeOrder } from '@mohar/test/support/orders';
import { say } from '@mohar/test/support/chat';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { parse } from 'content-disposition';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { FileStore } from '../files/file-store';
import { reEncryptFiles } from '../files/re-encrypt-files';
import { documentUsesWanted } from './document-uses';

const server = await serverForFile();
const { objects } = server.storage;
let asha;

beforeEach(async () => {
  await server.db.deleteFrom('users').where('role', '=', 'applicant').execute();
  await server.sweep();
  asha = await server.applicant();
});

const on = ({ id }) => ({ params: { documentId: id } });
const names = async (query = {}) =>
  (await asha.call(documentsApi.list, { query })).items.map(({ name }) => name);

/** An upload of unstated length, sent piece by piece. */
function startUpload() {
  const sending = request(server.url + pathOf(documentsApi.upload), {
    method: 'POST',
    headers: { authorization: `Bearer ${asha.token}`, 'content-type': 'multipart/form-data; boundary=edge' },
  });
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n');
  return sending;
}

async function answerTo(sending) {
  const [response] = await once(sending, 'response');
  return { status: response.statusCode, ...(await json(response)) };
}

const contentTypes = (type) =>
  strToU8(`<Types><Override PartName="/main.xml" ContentType="${type}.main+xml"/></Types>`);
const wordFile = zipSync({
  '[Content_Types].xml': contentTypes(MIME_TYPES.docx),
  'word/document.xml': strToU8('<w/>'),
});
// LibreOffice and Google Docs write the list of types last.
const exportedWordFile = zipSync({
  'word/media/a.png': randomBytes(200 * KB),
  '[Content_Types].xml': contentTypes(MIME_TYPES.docx),
});
const workbook = zipSync({
  '[Content_Types].xml': contentTypes('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'),
});
const javaSource = zipSync({ 'META-INF/MANIFEST.MF': strToU8('Manifest-Version: 1.0') });
const photo = await sharp(await bytesOf(samplePng()))
  .jpeg()
  .toBuffer();
const coverArt = Buffer.concat([Buffer.from('ID3\x03\0\0\0\x10\0\0', 'latin1')], 10 + 256 * KB);

describe('uploading', () => {
  test.each([
    ['SCAN.PDF', [samplePdf()], 'SCAN.PDF', 'pdf'],
    ['shop front.jpeg', [photo], 'shop front.jpeg', 'jpg'],
    ['IMG_0042.HEIC', [photo], 'IMG_0042.jpg', 'jpg'],
    ['20270105.heif', [photo], '20270105.jpg', 'jpg'],
    ['really a photo.png', [photo], 'really a photo.jpg', 'jpg'],
    ['किराया "अनुबंध" 50%.pdf', [samplePdf()], 'किराया "अनुबंध" 50%.pdf', 'pdf'],
    [' Invoice 12.03.2024\r\n', [samplePdf()], 'Invoice 12.03.2024.pdf', 'pdf'],
    ['page.html', ['%PDF-<script>alert(1)</script>'], 'page.html.pdf', 'pdf'],
    ['from a portal.pdf', ['\r\n\r\n', samplePdf()], 'from a portal.pdf', 'pdf'],
    ['with a mark.pdf', ['\ufeff', samplePdf()], 'with a mark.pdf', 'pdf'],
    ['Song.mp3', [sampleMp3()], 'Song.mp3', 'mp3'],
    ['With cover.mp3', [coverArt, sampleMp3()], 'With cover.mp3', 'mp3'],
    ['Retagged.mp3', ['ID3\x03', Buffer.alloc(600), sampleMp3()], 'Retagged.mp3', 'mp3'],
    ['Deed', [wordFile], 'Deed.docx', 'docx'],
    ['Exported.docx', [exportedWordFile], 'Exported.docx', 'docx'],
    ['source.zip', [javaSource], 'source.zip', 'zip'],
  ])('%j comes back byte for byte', async (given, parts, name, kind) => {
    const file = new File(parts, given);
    const document = await upload(asha, file);
    expect(document).toMatchObject({ name, mime: MIME_TYPES[kind], sizeBytes: file.size, folder: 'other' });
    expect((await download(asha, document.id)).equals(await bytesOf(file))).toBe(true);
  });

  test("takes the part's own name when none is given", async () => {
    const { document } = await asha.call(documentsApi.upload, { file: samplePdf({ name: 'प्रमाण पत्र.pdf' }) });
    expect(document.name).toBe('प्रमाण पत्र.pdf');
  });

  test.each([
    ['page.pdf', '<html><script>alert(1)</script>', 415, 'This is not a PDF file'],
    [
      'logo.svg',
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      415,
      'This is not a PDF, JPG, PNG, MP3, DOCX or ZIP file',
    ],
    ['sales.xlsx', workbook, 415, 'This is not a PDF, JPG, PNG, MP3, DOCX or ZIP file'],
    ['sales.docx', workbook, 415, 'This is not a DOCX file'],
    [
      'notes.txt',
      Buffer.from('\ufeffSaved by Notepad', 'utf16le'),
      415,
      'This is not a PDF, JPG, PNG, MP3, DOCX or ZIP file',
    ],
    ['empty.pdf', '', 400, 'This file is empty'],
  ])('refuses %s and stores nothing', async (name, content, status, message) => {
    expect(await asha.refusal(documentsApi.upload, { file: new File([content], name) })).toMatchObject({
      status,
      message,
    });
    expect(objects.size).toBe(0);
  });

  test('takes exactly 25 MB and not a byte more', async () => {
    for (const sizeBytes of [MAX_DOCUMENT_BYTES + 1, 30 * MB]) {
      const refusal = await asha.refusal(documentsApi.upload, { file: samplePdf({ sizeBytes }) });
      expect(refusal).toMatchObject({ status: 413, message: 'Max 25 MB' });
    }
    expect(objects.size).toBe(0);
    expect((await upload(asha, samplePdf({ sizeBytes: MAX_DOCUMENT_BYTES }))).sizeBytes).toBe(25 * MB);
  });

  test('refuses a stream as it passes the limit, without waiting for its end', async () => {
    const sending = startUpload();
    sending.write(Buffer.alloc(26 * MB));
    expect(await answerTo(sending)).toMatchObject({ status: 413, message: 'Max 25 MB' });
    await once(sending.end(Buffer.alloc(20 * MB)), 'finish');
  });

  test('an upload that is cut short, or has no file, stores nothing', async () => {
    expect(await answerTo(startUpload().end('half a file'))).toMatchObject({
      status: 400,
      code: 'broken_upload',
    });
    expect((await asha.refusal(documentsApi.upload, { body: {} })).fields).toHaveProperty('file');
    expect(objects.size).toBe(0);
  });

  test('a caller who hangs up, or storage that fails, leaves no document', async () => {
    const sending = startUpload();
    sending.write(Buffer.alloc(10 * MB), () => sending.destroy());
    await once(sending, 'error');
    vi.spyOn(server.storage, 'put').mockRejectedValueOnce(new Error('Storage is down'));
    const file = samplePdf();
    expect((await asha.refusal(documentsApi.upload, { file })).status).toBe(503);
    await upload(asha, file);
    expect([await names(), objects.size]).toEqual([[file.name], 1]);
  });

  test('the same file is kept once in a vault, even when sent at once, and apart from other vaults', async () => {
    const file = samplePdf();
    const replies = await Promise.all([1, 2, 3, 4].map(() => asha.call(documentsApi.upload, { file })));
    expect(replies.filter(({ existing }) => !existing)).toHaveLength(1);
    expect(new Set(replies.map(({ document }) => document.id)).size).toBe(1);
    expect(objects.size).toBe(1);

    const sha256 = createHash('sha256')
      .update(await bytesOf(file))
      .digest('hex');
    expect(await names({ sha256: sha256.toUpperCase() })).toEqual([file.name]);
    const ravi = await server.applicant();
    expect((await ravi.call(documentsApi.list, { query: { sha256 } })).items).toEqual([]);
    expect((await ravi.call(documentsApi.upload, { file })).existing).toBe(false);
  });

  test('parallel uploads cannot overshoot the quota', async () => {
    await upload(asha);
    await server.db
      .updateTable('documents')
      .set({ sizeBytes: VAULT_QUOTA_BYTES - 30 * KB })
      .execute();
    const replies = await Promise.all(
      Array.from({ length: 12 }, () =>
        asha.fetch(documentsApi.upload, { file: samplePdf({ sizeBytes: 10 * KB }) }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(3).fill(200),
      ...Array(9).fill(413),
    ]);
    expect((await asha.call(documentsApi.usage)).usedBytes).toBe(VAULT_QUOTA_BYTES);
    expect(objects.size).toBe(4);
  });
});

describe('the vault', () => {
  test('lists, searches, renames, moves and deletes', async () => {
    const rent = await upload(asha, samplePdf({ name: 'Rent_Agreement.pdf', sizeBytes: 2000 }));
    const logo = await upload(asha, samplePng({ name: '100% cotton.png' }), { folder: 'evidence' });
    expect(await names()).toEqual([logo.name, rent.name]);
    expect(await names({ search: ' agreement  RENT ' })).toEqual([rent.name]);
    expect(await names({ kinds: 'jpg,png' })).toEqual([logo.name]);
    expect(await names({ search: '%' })).toEqual([logo.name]);

    await asha.call(documentsApi.rename, { ...on(rent), body: { name: 'Lease, M/s Rao & Co.' } });
    await asha.call(documentsApi.move, { ...on(rent), body: { folder: 'agreements' } });
    expect(await names({ folder: 'agreements' })).toEqual(['Lease, M/s Rao & Co..pdf']);

    await asha.call(documentsApi.remove, on(logo));
    const { usedBytes, folders } = await asha.call(documentsApi.usage);
    expect([usedBytes, folders.map(({ count }) => count)]).toEqual([2000, [0, 0, 1, 0, 0]]);
  });

  test('keeps a document while an order that names it waits for payment', async () => {
    const work = await upload(asha);
    await placeOrder(
      server,
      asha,
      { serviceType: 'copyright', grants: 'filing', variant: 'work' },
      sampleCopyright(work.id),
    );
    expect((await asha.refusal(documentsApi.remove, on(work))).message).toContain('waiting for payment');
    server.clock.advance(HOUR_MS);
    await server.sweep();
    await asha.call(documentsApi.remove, on(work));
    expect(await names()).toEqual([]);
  });

  test("someone else's document does not exist", async () => {
    const document = await upload(asha);
    const ravi = await server.applicant();
    for (const [endpoint, body] of [
      [documentsApi.get],
      [documentsApi.link],
      [documentsApi.rename, { name: 'Mine' }],
      [documentsApi.move, { folder: 'evidence' }],
      [documentsApi.remove],
    ]) {
      expect((await ravi.refusal(endpoint, { ...on(document), body })).status).toBe(404);
    }
  });

  test('an expert reads what they were given or added, and only while they act for the client', async () => {
    const meera = await server.expert();
    const { id: threadId } = await server.db
      .insertInto('threads')
      .values({
        kind: 'watch',
        clientId: asha.id,
        expertId: meera.id,
        title: 'Kesari',
        link: '/watch',
        activeAt: new Date(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const secret = samplePdf({ name: 'Secret plan.pdf' });
    const [kept, given] = [await upload(asha, secret), await upload(asha)];
    server.hooks.on(documentUsesWanted, async (_work, { documentId, uses }) => {
      if (documentId !== given.id) return;
      uses.push({ title: 'Kesari', link: '/watch', expertId: meera.id, keptBecause: null });
      uses.push({ title: 'Another matter', link: '/matters', expertId: null, keptBecause: 'It is filed.' });
    });
    expect(await meera.call(documentsApi.get, on(given))).toMatchObject({
      uses: [{ title: 'Kesari' }],
      keptBecause: null,
    });
    expect((await meera.refusal(documentsApi.link, on(kept))).status).toBe(404);

    await server.db.updateTable('documents').set({ sizeBytes: VAULT_QUOTA_BYTES }).execute();
    const added = await upload(meera, secret, { threadId, name: 'Note.pdf' });
    expect(added.name).toBe('Note.pdf');
    await say(meera, threadId, '', { attachmentId: added.id });
    expect((await asha.call(documentsApi.get, on(added))).addedBy).toBe('Meera Iyer');
    expect(await download(meera, added.id)).toEqual(await bytesOf(secret));

    await server.db.updateTable('threads').set({ expertId: null }).execute();
    expect((await meera.refusal(documentsApi.link, on(added))).status).toBe(404);
    expect((await meera.refusal(documentsApi.upload, { file: secret, query: { threadId } })).status).toBe(
      404,
    );
  });
});

describe('links', () => {
  test('last 15 minutes and fit one document', async () => {
    const [first, second] = [await upload(asha), await upload(asha)];
    const { url } = await asha.call(documentsApi.link, on(first));
    expect((await fetch(server.url + url.replace(first.id, second.id))).status).toBe(403);
    server.clock.advance(14 * MINUTE_MS);
    expect((await fetch(server.url + url)).status).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect((await fetch(server.url + url)).status).toBe(403);
  });

  test('serve a file under its own name, and never as a page', async () => {
    const { headers } = await fetchContent(
      asha,
      (await upload(asha, samplePng({ name: '../मोहर "1";.png' }))).id,
    );
    expect(parse(headers.get('content-disposition'))).toMatchObject({
      type: 'inline',
      parameters: { filename: '_._मोहर _1_;.png' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/png',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
      'cache-control': 'no-store',
    });
    const archive = await fetchContent(asha, (await upload(asha, new File([javaSource], 'a.zip'))).id);
    expect(parse(archive.headers.get('content-disposition')).type).toBe('attachment');
  });

  test('serve ranges', async () => {
    const file = samplePdf({ sizeBytes: 200_000 });
    const [{ id }, bytes] = [await upload(asha, file), await bytesOf(file)];
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['65535-131072', 65535, 131072],
      ['199000-', 199000, 199999],
      ['-300', 199700, 199999],
    ]) {
      const response = await fetchContent(asha, id, { range: `bytes=${range}` });
      expect([response.status, response.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/200000`,
      ]);
      expect((await bytesOf(response)).equals(bytes.subarray(start, end + 1))).toBe(true);
    }
    expect((await fetchContent(asha, id, { range: 'bytes=200000-' })).status).toBe(416);
  });
});

describe('stored files', () => {
  const files = new FileStore(server);
  const firstFileId = async () =>
    (await server.db.selectFrom('documents').select('fileId').orderBy('position').executeTakeFirst()).fileId;

  test('cannot be read, altered, cut short or swapped in storage', async () => {
    await upload(asha, samplePdf({ sizeBytes: 128 * KB }));
    await upload(asha);
    const [[key, stored], [, other]] = objects;
    const id = await firstFileId();
    expect([stored.includes('%PDF'), stored.includes('Sample document')]).toEqual([false, false]);
    expect(await files.read(server.beginWork(), id)).toHaveLength(128 * KB);

    const altered = Buffer.from(stored);
    altered[70_000] ^= 1;
    for (const damaged of [altered, stored.subarray(0, -17), stored.subarray(0, 20), other]) {
      objects.set(key, damaged);
      await expect(files.read(server.beginWork(), id)).rejects.toThrow('damaged');
    }
  });

  test('are swept away after a deletion, a purge, and an upload that died', async () => {
    const [deleted, staying] = [await upload(asha), await upload(asha)];
    const ravi = await server.applicant();
    await upload(ravi);
    await files.save(server.beginWork(), Buffer.from('saved just before a crash'));
    await asha.call(documentsApi.remove, on(deleted));
    await server.db.deleteFrom('users').where('id', '=', ravi.id).execute();

    vi.spyOn(server.storage, 'delete').mockRejectedValueOnce(new Error('Storage is down'));
    await expect(server.sweep()).rejects.toThrow('Storage is down');
    await server.sweep();
    expect(objects.size).toBe(2);
    server.clock.advance(HOUR_MS);
    await server.sweep();
    expect(objects.size).toBe(1);
    expect(await download(asha, staying.id)).toHaveLength(staying.sizeBytes);
  });

  test('move to a new key, after which the old one can go', async () => {
    const file = samplePdf({ sizeBytes: 200 * KB });
    await upload(asha, file);
    await upload(asha);
    const id = await firstFileId();
    const oldObjects = [...objects.keys()];
    const newKey = randomBytes(32);
    const withKeys = (...fileKeys) => new FileStore({ ports: server.ports, settings: { fileKeys } });
    const both = withKeys(newKey, ...server.settings.fileKeys);
    await expect(withKeys(newKey).read(server.beginWork(), id)).rejects.toThrow('no longer in the settings');

    vi.spyOn(server.storage, 'put').mockRejectedValueOnce(new Error('Storage is down'));
    expect(await reEncryptFiles(server.beginWork(), both)).toMatchObject({
      rewritten: 1,
      failures: [{ reason: 'Storage is down' }],
    });
    expect(await reEncryptFiles(server.beginWork(), both)).toEqual({ rewritten: 1, failures: [] });
    await server.sweep();
    expect([objects.size, oldObjects.some((key) => objects.has(key))]).toEqual([2, false]);
    expect((await withKeys(newKey).read(server.beginWork(), id)).equals(await bytesOf(file))).toBe(true);
  });
});
