import { mattersApi } from '@mohar/domain/matters/contract';
import { packageNeededBy } from '@mohar/domain/intake/intake';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { samplePng, upload } from '@mohar/test/support/documents';
import { sampleCopyright, samplePatent, sampleTrademark } from '@mohar/test/support/intakes';
import { assignedMatter, paidMatter } from '@mohar/test/support/matters';
import { openPaymentPage, orderBody, refund } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const provider = server.standIns.payments;

const bodyFor = (intake) => orderBody(server, { grants: 'filing', ...packageNeededBy(intake) }, intake);
const place = async (owner, intake) => owner.call(ordersApi.place, { body: await bodyFor(intake) });
/** Checkout's warning, which may be null, or its refusal. */
const checkout = async (owner, intake) =>
  owner.call(ordersApi.quote, { body: await bodyFor(intake) }).then(
    ({ warning }) => warning,
    ({ body }) => body,
  );
const stoppedBy = ({ id }) => ({ code: 'already_paid', details: { link: `/matters/${id}` } });

test('one mark, class and owner is paid for once, however it is typed', async () => {
  const first = await paidMatter(server);
  const mark = (changes) => checkout(first.owner, sampleTrademark(changes));
  for (const same of [{}, { markText: ' KAAPI  katte™' }, { ownerName: 'Smt. Asha Rao', city: 'Mysuru' }])
    expect(await mark(same)).toMatchObject(stoppedBy(first));
  await expect(place(first.owner, sampleTrademark())).rejects.toThrow('already paid');

  expect([await mark({ niceClass: 43 }), await mark({ markText: 'Kaapi Kattey' })]).toEqual([null, null]);
  expect(await checkout(await server.applicant(), sampleTrademark())).toBeNull();
  expect(await mark({ ownerName: 'Ravi Menon' })).toContain('in the name of Asha Rao');
  expect(await mark({ logoDocumentId: (await upload(first.owner, samplePng())).id })).toContain(
    'only the logo',
  );
});

test('an amended mark counts as amended, and one withdrawn or refunded can be filed again', async () => {
  const first = await assignedMatter(server);
  const { owner, expert, params } = first;
  const amended = sampleTrademark({ markText: 'Kaapi Gold', niceClass: 43 });
  await expert.call(paperworkApi.amend, { params, body: { intake: amended } });
  expect(await checkout(owner, amended)).toMatchObject(stoppedBy(first));
  expect(await checkout(owner, sampleTrademark())).toBeNull();

  await owner.call(mattersApi.withdraw, { params, body: {} });
  await refund(server, (await paidMatter(server, { owner, intake: amended })).orderId);
  expect(await checkout(owner, amended)).toBeNull();
});

test('of two drafts paid at once, one opens a matter and the other is refunded as a second payment', async () => {
  const [owner, admin] = [await server.applicant(), await server.admin()];
  const orders = [await place(owner, sampleTrademark()), await place(owner, sampleTrademark())];
  const pages = await Promise.all(orders.map(({ id }) => openPaymentPage(owner, id)));
  await Promise.all(pages.map((page) => provider.confirm(provider.finish(page))));
  await server.settle();
  expect((await owner.call(mattersApi.list)).items).toHaveLength(1);
  const { items } = await admin.call(booksApi.listRefunds);
  expect(items.filter(({ orderId }) => orders.some(({ id }) => id === orderId))).toMatchObject([
    { cause: 'paid_twice', amountInr: 579900, refundedAt: expect.any(String) },
  ]);
});

test('a work is paid for once, but its tune is another work than its words', async () => {
  const first = await paidMatter(server, { type: 'copyright' });
  const { owner } = first;
  const { intake } = await first.read();
  const anotherCopy = sampleCopyright((await upload(owner)).id);
  expect(await checkout(owner, anotherCopy)).toMatchObject(stoppedBy(first));
  expect(await checkout(owner, { ...anotherCopy, category: 'musical' })).toBeNull();
  expect(await checkout(owner, { ...intake, title: 'Rain Letters' })).toContain('This file is already in');
});

test('an author who is said to be the applicant must be the owner', async () => {
  const owner = await server.applicant();
  const { id } = await upload(owner);
  const work = (changes) => checkout(owner, sampleCopyright(id, changes));
  expect((await work({ ownerName: 'Rao Books ${path} LLP' })).fields).toEqual({
    authorIsApplicant: expect.stringContaining('the owner is Rao Books ${path} LLP'),
  });
  for (const agreeing of [
    { author: 'Dr. ASHA RAO' },
    { ownerName: 'Asha Rao trading as Rao Books' },
    { author: 'Ravi Menon', authorIsApplicant: false, authorAddress: '2 FC Road, Pune' },
  ])
    expect(await work(agreeing)).toBeNull();
});

test("a complete specification is queried until it is linked to the owner's provisional, and is paid for once", async () => {
  const provisional = await assignedMatter(server, { type: 'patent', intake: samplePatent() });
  const { owner, id } = provisional;
  const complete = samplePatent({ specification: 'complete' });
  const retitled = { ...complete, title: 'Rotating solar drum' };
  expect(await checkout(owner, samplePatent())).toMatchObject(stoppedBy(provisional));
  expect((await checkout(owner, complete)).code).toBe('provisional_unfiled');

  await provisional.move('filed', { applicationNo: '202741000001' });
  expect((await checkout(owner, complete)).fields).toHaveProperty('provisionalMatterId');
  expect(await checkout(owner, retitled)).toContain('not linked to your provisional');
  const linked = { ...complete, provisionalMatterId: id };
  expect(await checkout(owner, linked)).toBeNull();

  const completion = await paidMatter(server, { owner, type: 'patent', intake: linked });
  expect(await checkout(owner, complete)).toMatchObject(stoppedBy(completion));
  expect(await checkout(owner, retitled)).toBeNull();
});
