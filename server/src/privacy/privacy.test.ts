import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { Readable } from 'node:stream';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { addDays, addMilliseconds, DAY_MS, dayInIndia, MINUTE_MS } from '@mohar/domain/india/dates';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { typed } from '@mohar/domain/wording/compose';
import { buyCall, openAllHours } from '@mohar/test/support/calls';
import { bytesOf, download, samplePdf, upload } from '@mohar/test/support/documents';
import { clientOfEveryFeature, withdrawEverything } from '@mohar/test/support/every-feature';
import { paidMatter } from '@mohar/test/support/matters';
import { openPaymentPage, placeOrder } from '@mohar/test/support/orders';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { issueTicket } from '../accounts/tickets';
import { streamZip } from '../files/stream-zip';
import { notify } from '../notifications/notify';
import { EXPORTED, NOT_EXPORTED } from './personal-tables';

const server = await serverForFile();
const CONFIRMED = { body: { understands: true } };

const rowsOf = async (query) => (await query.execute(server.db)).rows;
const tables = (
  await rowsOf(sql`select tablename from pg_tables where schemaname = 'public' and tablename !~ 'migration'`)
).map(({ tablename }) => tablename);

async function exportOf(person) {
  const { url } = await person.call(privacyApi.exportLink);
  return unzipSync(await server.bytesAt(url));
}

function recordsIn(zip) {
  return Object.fromEntries(
    Object.values(EXPORTED).map(({ file }) => [file, JSON.parse(strFromU8(zip[`records/${file}.json`]))]),
  );
}

async function tablesMentioning(traces) {
  const patterns = traces.map((trace) => `%${trace}%`);
  const found = [];
  for (const table of [...tables, 'graphile_worker.jobs']) {
    const rows = await rowsOf(
      sql`select from ${sql.raw(table)} whole where whole::text ilike any(${patterns})`,
    );
    if (rows.length > 0) found.push(table);
  }
  return found;
}

test('every table is listed in personal-tables.ts, once', () => {
  const listed = [...Object.keys(EXPORTED), ...Object.values(NOT_EXPORTED).flat()];
  const snakeCase = (name) => name.replace(/[A-Z]/g, '_$&').toLowerCase();
  expect(listed.map(snakeCase).sort()).toEqual(tables.toSorted());
});

test("the export holds all of one person's data, and no secret or anyone else's", async () => {
  await clientOfEveryFeature(server, await server.expert(), 'Bystander');
  const owner = await clientOfEveryFeature(server, await server.expert(), 'Zafrani');
  const sheet = (number) => ({
    file: new File(
      [`Client,Contact,Trademark,Number,Status\nZafrani Rao,${owner.user.phone},Zafrani,${number},Accepted`],
      'marks.csv',
    ),
  });
  await owner.call(portfolioApi.import, sheet(4100001));
  await (await server.expert()).call(portfolioApi.import, sheet(4100002));
  const namesakes = [samplePdf({ name: 'लेबल a.pdf', sizeBytes: 300_000 }), samplePdf({ name: 'लेबल A.pdf' })];
  for (const file of [...namesakes, samplePdf({ name: '../up.pdf' })])
    await upload(owner, file, { folder: 'evidence' });
  await rowsOf(sql`insert into notifications (user_id, topic, title, body, link, created_at)
    select ${owner.id}, 'news', ${typed('One of many')}, ${typed('')}, '/news', now() from generate_series(1, 1100)`);

  const zip = await exportOf(owner);
  const records = recordsIn(zip);
  expect(
    Object.keys(records).filter((file) => records[file].length === 0),
    'unused in every-feature.ts',
  ).toEqual([]);
  expect(records.profile).toMatchObject([{ name: 'Zafrani Rao', phone: owner.user.phone }]);
  expect(records['chat-messages'].map(({ body }) => body)).toContain('Thank you, Zafrani');
  expect(records.notifications.filter(({ title }) => title === 'One of many')).toHaveLength(1100);
  expect(
    JSON.stringify(records).match(/"\w*(hash|token|secret)\w*":|argon2|push-|bystander|private note/gi),
  ).toBeNull();

  expect(Buffer.compare(zip['documents/evidence/लेबल a.pdf'], await bytesOf(namesakes[0]))).toBe(0);
  expect(Buffer.compare(zip['documents/evidence/लेबल A (2).pdf'], await bytesOf(namesakes[1]))).toBe(0);
  const pathsLike = (pattern) => Object.keys(zip).filter((path) => pattern.test(path));
  expect(pathsLike(/^documents\/\w+\/[^/]+$/)).toHaveLength(records.documents.length);
  expect(pathsLike(/^invoices\/.+\.pdf$/)).toHaveLength(records.invoices.length);
});

test('an export link dies with its session, and storage that is down breaks the download', async () => {
  const owner = await server.applicant();
  await upload(owner);
  vi.spyOn(server.storage, 'get').mockRejectedValue(new Error('Storage is down'));
  await expect(exportOf(owner)).rejects.toThrow('terminated');
  const { url } = await owner.call(privacyApi.exportLink);
  await owner.call(accountsApi.signOut);
  expect((await fetch(server.url + url)).status).toBe(404);
});

test('a ZIP opens one file at a time, and closes it when its reader leaves', async () => {
  const opened = [];
  async function* endlessFiles() {
    for (;;) {
      const content = new Readable({ read: () => content.push(Buffer.alloc(65_536)) });
      yield { path: `file-${opened.push(content)}`, content, compress: false };
    }
  }
  let received = 0;
  for await (const chunk of streamZip(endlessFiles())) if ((received += chunk.length) > 1e6) break;
  await vi.waitFor(() => expect(opened.map(({ destroyed }) => destroyed)).toEqual([true]));
});

test('deletion is refused while a matter is active, and names it', async () => {
  const { owner, id } = await paidMatter(server);
  expect(await owner.refusal(privacyApi.requestDeletion, CONFIRMED)).toMatchObject({
    message: 'Withdraw your active matter first',
    details: { matters: [{ id }] },
  });
  expect(await owner.call(accountsApi.me)).toMatchObject({ deletionRequestedAt: null });
});

test('a request signs everyone out, frees calls, and stops buying and sending until it is cancelled', async () => {
  await openAllHours(await server.expert());
  const email = newEmail();
  const owner = await server.applicant({ email });
  const tablet = await server.signIn(owner.id);
  await buyCall(server, owner);
  const booking = { body: { startsAt: `${addDays(dayInIndia(server.clock.now()), 3)}T03:00:00+05:30` } };
  const call = await owner.call(consultationsApi.book, booking);
  const unpaid = await placeOrder(server, owner, { grants: 'call', variant: 'half_hour' });
  const paymentPage = await openPaymentPage(owner, unpaid.id);
  await server.settle();
  const sentBefore = server.inbox.messages.length;

  const { purgeAt } = await owner.call(privacyApi.requestDeletion, CONFIRMED);
  for (const device of [owner, tablet]) expect((await device.refusal(accountsApi.me)).status).toBe(401);
  await server.standIns.payments.confirm(server.standIns.payments.finish(paymentPage));
  const sms = { template: 'reminder', values: ['a', 'b', 'c'] };
  await notify(server.beginWork(), {
    userId: owner.id,
    topic: 'reminders',
    title: typed('Renew'),
    body: typed(''),
    link: '/',
    mail: true,
    sms,
  });
  await server.settle();
  expect(
    server.inbox.messages.slice(sentBefore).filter(({ to }) => [email, owner.user.phone].includes(to)),
  ).toMatchObject([{ subject: 'Your Mohar account will be deleted' }]);
  expect(await rowsOf(sql`select refunded_at from refunds where order_id = ${unpaid.id}`)).toEqual([
    { refundedAt: expect.any(Date) },
  ]);

  const returned = await server.signIn(owner.id);
  expect(returned.user.deletionRequestedAt).not.toBeNull();
  expect(await returned.call(consultationsApi.get, { params: { consultationId: call.id } })).toMatchObject({
    status: 'cancelled',
  });
  await expect(buyCall(server, returned)).rejects.toThrow('Cancel the deletion first');
  expect(await returned.refusal(consultationsApi.book, booking)).toMatchObject({ code: 'deletion_pending' });

  await returned.call(privacyApi.cancelDeletion);
  expect(await returned.call(consultationsApi.book, booking)).toMatchObject({ status: 'booked' });
  server.clock.set(addMilliseconds(purgeAt, DAY_MS));
  await server.sweep();
  expect(await returned.call(accountsApi.me)).toMatchObject({ deletionRequestedAt: null });
});

test('after 14 days nothing of the person is left in any table or in storage, outside the invoices', async () => {
  const bystander = await server.applicant();
  const kept = await upload(bystander);
  const storedBefore = [...server.storage.objects.keys()];
  const owner = await clientOfEveryFeature(server, await server.expert(), 'Kesariya');
  const { phone, email } = owner.user;
  const { orders, ...records } = recordsIn(await exportOf(owner));
  const ids = Object.values(records).flatMap((rows) => rows.flatMap(({ id }) => id ?? []));
  // Failed jobs stay in the queue, with errors that quote the address.
  vi.spyOn(server.inbox.mail, 'send').mockImplementation(({ to }) =>
    Promise.reject(new Error(`No mailbox ${to}`)),
  );
  await withdrawEverything(owner);
  const { purgeAt } = await owner.call(privacyApi.requestDeletion, CONFIRMED);

  server.clock.set(addMilliseconds(purgeAt, -MINUTE_MS));
  await server.stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  await issueTicket(server.beginWork(), 'email_code', { userId: owner.id, email });
  await server.sweep();
  const person = ['Kesariya', phone, owner.id];
  expect(await tablesMentioning(person)).toEqual(
    expect.arrayContaining([
      'users',
      'one_time_codes',
      'sign_in_tickets',
      'admin_actions',
      'graphile_worker.jobs',
    ]),
  );

  server.clock.set(new Date(purgeAt));
  await server.sweep();
  await server.sweep();
  expect(await tablesMentioning(person)).toEqual(['invoices']);
  // The admin's log still says that a matter with some id was assigned, which no longer leads to anyone.
  expect((await tablesMentioning(ids)).sort()).toEqual(['admin_actions', 'invoices']);
  expect(await rowsOf(sql`select from invoices where user_id = ${owner.id}`)).toHaveLength(orders.length);
  expect([...server.storage.objects.keys()]).toEqual(storedBefore);
  expect((await download(bystander, kept.id)).length).toBe(kept.sizeBytes);
});
