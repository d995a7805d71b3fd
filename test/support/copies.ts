import { CHOICE_PACKAGES } from '@mohar/domain/copies/choices';
import { copiesApi } from '@mohar/domain/copies/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import type { NoticeKind } from '@mohar/domain/matters/status';
import { overviewApi } from '@mohar/domain/overview/contract';
import type { Person } from './client';
import { samplePng, upload } from './documents';
import { sampleTrademark } from './intakes';
import { buy } from './orders';
import type { TestServer } from './server';

export const SIGHTING = {
  link: 'https://www.bazaar.example/p/kapi-katte-500g?seller=91',
  seller: 'Hosur Traders',
  sellerAddress: '4 Market Road, Hosur 635109',
  account: 'They sell filter coffee in a brown pouch that looks like ours.',
  seenOn: '2024-02-09',
};

export function noticeFor(reportId: string) {
  const { ownerName, address, city, state, pin } = sampleTrademark();
  return { reportId, ownerName, address, city, state, pin, isDeclared: true };
}

export async function reportedCopy(owner: Person, details: object = {}) {
  const screenshot = samplePng({ name: 'Listing.png' });
  const { id: documentId } = await upload(owner, screenshot);
  const body = {
    right: 'trademark',
    subject: 'Kaapi Katte',
    ...SIGHTING,
    documentIds: [documentId],
    ...details,
  };
  const { id } = await owner.call(copiesApi.report, { body });
  const params = { copyId: id };
  return {
    id,
    params,
    owner,
    body,
    screenshot,
    documentId,
    read: () => owner.call(copiesApi.get, { params }),
  };
}

/** An `in_review` matter. */
export async function orderedNotice(
  server: TestServer,
  { id: copyId, owner }: { id: string; owner: Person },
  kind: NoticeKind,
  sender: object = {},
) {
  const order = await buy(server, owner, CHOICE_PACKAGES[kind], { ...noticeFor(copyId), ...sender });
  const params = { matterId: order.matterId };
  const expert = await server.expert();
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  const read = () => owner.call(overviewApi.matter, { params });
  const record = (step: string, details = {}) =>
    expert.call(docketApi.recordStep, {
      params,
      body: { step, happenedOn: dayInIndia(server.clock.now()), ...details },
    });
  return {
    id: order.matterId,
    orderId: order.id,
    threadId: (await read()).threadId,
    params,
    expert,
    read,
    record,
  };
}
