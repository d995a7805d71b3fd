import { documentsApi } from '@mohar/domain/documents/contract';
import { documentFits } from '@mohar/domain/documents/filters';
import { mattersApi } from '@mohar/domain/matters/contract';
import { matterFits } from '@mohar/domain/matters/filters';
import { samplePdf, samplePng, upload } from '@mohar/test/support/documents';
import { filedMatter } from '@mohar/test/support/matters';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const { owner } = await filedMatter(server, { applicationNo: '5123456' });
await outsideRegistration(server, {
  owner,
  details: { title: '100% Café_चाय', registrationNo: 'IRDI-3999999' },
});
await upload(owner, samplePdf({ name: 'Rent_Agreement.pdf' }), { folder: 'agreements' });
await upload(owner, await samplePng({ name: '100% दुकान.png' }));

async function expectSameAnswer(endpoint, fits, query, count) {
  const read = async (query) => (await owner.call(endpoint, { query })).items;
  const onDevice = (await read({})).filter((item) => fits(item, endpoint.query.cast(query)));
  expect(onDevice).toEqual(await read(query));
  expect(onDevice).toHaveLength(count);
}

test.each([
  [{ search: '  KAAPI   katte ' }, 1],
  [{ search: 'katte kaapi' }, 0],
  [{ search: '512 34' }, 1],
  [{ search: '५१२३४५६' }, 1],
  [{ search: 'irdi - 39' }, 1],
  [{ search: '%' }, 1],
  [{ search: 'चाय' }, 1],
  [{ search: 'chai' }, 1],
  [{ search: 'कापी कट्टे' }, 1],
  [{ search: 'कापी चाय' }, 0],
  [{ status: 'active' }, 1],
  [{ status: 'registered', search: 'kaapi' }, 0],
  [{ type: 'trademark' }, 2],
  [{ type: 'renewal' }, 0],
])('the device and the server find the same matters for %j', (query, count) =>
  expectSameAnswer(mattersApi.list, matterFits, query, count),
);

test.each([
  [{ search: 'AGREEMENT  rent' }, 1],
  [{ search: '_' }, 1],
  [{ search: 'दुकान' }, 1],
  [{ folder: 'agreements' }, 1],
  [{ folder: 'other', search: 'rent' }, 0],
  [{ kinds: 'jpg,png' }, 1],
])('the device and the server find the same documents for %j', (query, count) =>
  expectSameAnswer(documentsApi.list, documentFits, query, count),
);
