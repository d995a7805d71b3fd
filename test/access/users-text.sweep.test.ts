import { consoleApi } from '@mohar/domain/console/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { newsApi } from '@mohar/domain/news/contract';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { parse as parseDisposition } from 'content-disposition';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { expect, test } from 'vitest';
import { bookedCall } from '../support/calls';
import { say } from '../support/chat';
import { fetchContent, upload } from '../support/documents';
import { writePost } from '../support/news';
import { placeOrder } from '../support/orders';
import { textOf } from '../support/pdf';
import { outsideRegistration } from '../support/renewals';
import { newEmail } from '../support/server';
import { serverForFile } from '../support/server-for-file';
import { watching } from '../support/watch';
import { nameOf } from './caller';
import { declaredFields } from './fields';

// Means something to a spreadsheet, a page, a PDF, a calendar, a LIKE pattern and a template.
const TYPED = String.raw`=A1,"<b>");$& {#var#} 5%_\n`;

const server = await serverForFile();
const expert = await server.expert({ name: TYPED });
const owner = await server.applicant({ name: TYPED, businessName: TYPED, email: newEmail() });
const call = await bookedCall(server, {
  owner,
  expert,
  topic: TYPED,
  intake: { markText: TYPED, ownerName: TYPED },
});
const { params, admin, orderId, threadId } = call.matter;
const { id: documentId } = await upload(owner, undefined, { name: TYPED });
const dueOn = addDays(dayInIndia(server.clock.now()), 3);
await expert.call(docketApi.addDeadline, {
  params,
  body: { title: 'Sign\r\nEND:VEVENT', dueOn, party: 'owner' },
});
await say(owner, threadId, TYPED);
await outsideRegistration(server, { owner, details: { title: TYPED } });
await watching(server, owner, TYPED);
await owner.call(transfersApi.open, {
  params: { orderId: (await placeOrder(server, owner, WATCH_PACKAGE)).id },
});

async function follow(person, endpoint, input) {
  return fetch(new URL((await person.call(endpoint, input)).url, server.url));
}

const searches = server.routes.endpoints.filter((endpoint) =>
  declaredFields(endpoint).includes('query.search'),
);

test.each(searches.map((endpoint) => [nameOf(endpoint), endpoint]))(
  '%s searches for the very text',
  async (_name, endpoint) => {
    const person = [owner, expert, admin].find(({ user }) => endpoint.roles.includes(user.role));
    async function find(search) {
      const reply = await person.call(endpoint, { query: { search } });
      return reply.items ?? reply;
    }
    const nothing = await find('nowhere');
    for (const part of [TYPED, '%_\\', '");$&']) expect(await find(part), part).not.toEqual(nothing);
    for (const pattern of ['%%', '=_1', '=A%n', '\\=', '=.*', "'or''='"])
      expect(await find(pattern), pattern).toEqual(nothing);
  },
);

test.each([
  ['an invoice', owner, invoicesApi.link, { orderId, kind: 'invoice' }],
  ['an authorisation', owner, paperworkApi.printoutLink, { ...params, printout: 'authorisation' }],
  ['a filing sheet', expert, paperworkApi.printoutLink, { ...params, printout: 'filing_sheet' }],
  ['a name report', owner, nameCheckApi.orderReportLink, params],
])('%s prints it as typed', async (_name, person, endpoint, params) => {
  const response = await follow(person, endpoint, { params });
  expect(await textOf(await response.arrayBuffer())).toContain(TYPED);
});

test("the expert's CSV holds it in one cell, and not as a formula", async () => {
  const response = await follow(expert, consoleApi.exportLink, { body: { view: 'queue' } });
  const { data } = Papa.parse(await response.text(), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([
    { Title: `'${TYPED}`, Client: `'${TYPED}`, Business: `'${TYPED}`, Class: '30' },
  ]);
});

test('a calendar feed escapes it, and gains no line from it', async () => {
  const [{ id: deadlineId }] = (await expert.call(docketApi.list)).items;
  const body = { dueOn: addDays(dueOn, 1), reason: 'Moved\r\nBEGIN:VALARM\rBEGIN:VTODO\nEND:VCALENDAR' };
  await expert.call(docketApi.overrideDeadline, { params: { ...params, deadlineId }, body });
  const feed = (await (await follow(expert, calendarApi.create)).text()).replaceAll('\r\n ', '');
  expect(feed.match(/^(BEGIN|END):.*/gm)).toEqual([
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
  expect(feed).toContain(String.raw`SUMMARY:Sign END:VEVENT: =A1\,"<b>")\;$& {#var#} 5%_\\n`);
});

test.each([
  ['a"; filename="b.exe\r\nSet-Cookie: c', 'a_; filename=_b.exe Set-Cookie_ c.pdf'],
  ['../..\\चाय %0a', '_._.._चाय _0a.pdf'],
])('the document name %j makes no header and no folder', async (name, saved) => {
  await owner.call(documentsApi.rename, { params: { documentId }, body: { name } });
  const { headers } = await fetchContent(owner, documentId);
  expect(parseDisposition(headers.get('content-disposition')).parameters.filename).toBe(saved);
  expect(headers.has('set-cookie')).toBe(false);

  const zip = new Uint8Array(await (await follow(owner, privacyApi.exportLink)).arrayBuffer());
  expect(Object.keys(unzipSync(zip)).map((path) => path.split('/').at(-1))).toContain(saved);
});

test('mail and SMS carry it as typed', async () => {
  call.goToMinute(-5);
  await server.sweep();
  const sentBy = (wanted) => server.inbox.messages.filter(({ channel }) => channel === wanted);
  expect(sentBy('sms').map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/^Your Mohar call with [A-Za-z\d]{1,40} starts at/),
  );
  expect(sentBy('mail').map(({ text }) => text)).toContainEqual(expect.stringContaining(TYPED));
  for (const { subject } of sentBy('mail')) expect(subject).not.toMatch(/[\r\n]/);
});

test('a page gains no element from it', async () => {
  const { id: postId } = await writePost(admin, { title: `</title>${TYPED}`, summary: `">${TYPED}` });
  const article = await (await follow(admin, newsApi.previewLink, { params: { postId } })).text();
  expect(article).toContain('&lt;/title&gt;=A1,&quot;&lt;b&gt;&quot;);$&amp;');
  expect(article).not.toContain('<b>');

  const returning = { window: 'popup', draftId: orderId, orderId };
  for (const key of Object.keys(returning)) {
    const refusal = await server.stranger.refusal(paymentsApi.returnPage, {
      params: { ...returning, [key]: TYPED },
    });
    expect(refusal.status).toBe(400);
  }
});
