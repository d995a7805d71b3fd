import { copiesApi } from '@mohar/domain/copies/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { draftingApi } from '@mohar/domain/drafting/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { orderedNotice, reportedCopy } from '@mohar/test/support/copies';
import { upload } from '@mohar/test/support/documents';
import { wordFile } from '@mohar/test/support/drafting';
import { assignedMatter } from '@mohar/test/support/matters';
import { pagesOf } from '@mohar/test/support/pdf';
import { serverForFile } from '@mohar/test/support/server-for-file';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function picture(name: string, background: string) {
  const png = sharp({ create: { width: 300, height: 600, channels: 3, background } }).png();
  return new File([await png.toBuffer()], name);
}

async function noticeWith(...files: File[]) {
  const owner = await server.applicant();
  const documentIds = [];
  for (const file of files) documentIds.push((await upload(owner, file)).id);
  const copy = await reportedCopy(owner, { documentIds });
  return { copy, ...(await orderedNotice(server, copy, 'takedown')) };
}

async function bound({ expert, params }) {
  const { url } = await expert.call(draftingApi.evidenceLink, { params, query: { of: 'copy' } });
  return pagesOf(await server.bytesAt(url));
}

test('annexures are bound under the notice’s numbers, even around a file that will not bind', async () => {
  const notice = await noticeWith(
    await picture('Listing.png', 'red'),
    await wordFile('Their price list', 'Prices.docx'),
    await picture('Pouch.png', 'blue'),
  );
  const [index, ...pages] = await bound(notice);
  expect(index).toMatch(/Index of annexures.*Listing.png 1.*Prices.docx Enclosed separately.*Pouch.png 2/);
  expect(pages).toEqual(['Annexure 1, page 1', 'Annexure 3, page 2']);
  await expect(bound(await assignedMatter(server))).rejects.toMatchObject({ status: 404 });
});

test('evidence added after a notice ended reaches its expert only if it is reopened', async () => {
  const notice = await noticeWith(await picture('Listing.png', 'red'));
  const { copy, expert, params, record } = notice;
  const seen = async () =>
    (await expert.call(overviewApi.matter, { params })).evidence.map(({ name }) => name);
  await record('takedown_sent');
  await record('copy_stopped');
  const later = await upload(copy.owner, await picture('Later.png', 'green'));
  await copy.owner.call(copiesApi.addEvidence, { params: copy.params, body: { documentIds: [later.id] } });
  expect(await seen()).toEqual(['Listing.png']);
  expect(await bound(notice)).toHaveLength(2);

  const stepId = (await notice.read()).docket.steps[0].id;
  await expert.call(docketApi.takeBackStep, {
    params: { ...params, stepId },
    body: { reason: 'It is back' },
  });
  expect(await seen()).toEqual(['Listing.png', 'Later.png']);
  expect(await bound(notice)).toHaveLength(3);
});
