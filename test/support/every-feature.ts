import { abroadApi } from '@mohar/domain/abroad/contract';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { draftingApi } from '@mohar/domain/drafting/contract';
import { addMilliseconds, HOUR_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { peopleApi } from '@mohar/domain/people/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { MADRID } from './abroad';
import { bookedCall, buyCall } from './calls';
import { say } from './chat';
import type { Person } from './client';
import { samplePdf, upload } from './documents';
import { addVersion, wordFile } from './drafting';
import { assignedMatter, filedMatter } from './matters';
import { orderBody, pay, placeOrder } from './orders';
import { askForQuote, quoteOn } from './quotes';
import { buyRenewal, completeWork, outsideRegistration } from './renewals';
import { newPhone, type TestServer } from './server';
import { guestOf } from './teams';
import { advertise, watching } from './watch';
import { reportedCopy } from './copies';

/** A client with rows in every table that can hold a client's. All that they type contains `word`. */
export async function clientOfEveryFeature(server: TestServer, expert: Person, word: string) {
  const email = `${word.toLowerCase()}@example.com`;
  const { id: userId } = await server.applicant({ name: `${word} Rao`, businessName: `${word} Teas`, email });
  const admin = await server.admin();
  await admin.call(operationsApi.replaceNumber, { params: { userId }, body: { phone: newPhone() } });
  const owner = await server.signIn(userId);
  await owner.call(accountsApi.sendResetCode, { body: { email } });
  await owner.call(profileApi.setPassword, {
    body: { code: server.inbox.codeFor(email), password: 'a long secret' },
  });
  await owner.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: `push-${word}` } });
  await owner.call(notificationsApi.setPreference, {
    params: { topic: 'news' },
    body: { push: false, mail: false },
  });

  const { matter, startsAt } = await bookedCall(server, {
    owner,
    expert,
    topic: word,
    intake: { markText: word },
  });
  const { params, threadId } = matter;
  await buyCall(server, owner);
  await owner.call(consultationsApi.book, {
    body: { startsAt: addMilliseconds(startsAt, HOUR_MS), topic: word },
  });

  const { id: documentId } = await upload(owner, samplePdf({ name: `${word}.pdf` }));
  await owner.call(requestsApi.attach, { params, body: { documentId } });
  await expert.call(requestsApi.raise, { params, body: { label: `Proof that ${word} is in use` } });
  await say(owner, threadId, `Here is ${word}'s label`, { attachmentId: documentId });
  await say(expert, threadId, `Thank you, ${word}`);
  const intake = { ...(await matter.read()).intake, markText: `${word} Gold` };
  await expert.call(paperworkApi.amend, { params, body: { intake } });

  const patent = await assignedMatter(server, { owner, expert, type: 'patent' });
  await owner.call(draftingApi.sendDisclosure, { params: patent.params, body: { problem: `${word} leaks` } });
  await expert.call(paperworkApi.saveChecklist, {
    params: patent.params,
    body: { novelty: { verdict: 'met' } },
  });

  const registration = await outsideRegistration(server, {
    owner,
    expiresInDays: 20,
    details: { title: word },
  });
  await server.sweep();
  await completeWork(server, expert, (await buyRenewal(server, registration)).matterId);

  await expert.call(consoleApi.addNote, { params, body: { body: `A private note on ${word}` } });
  const filed = await filedMatter(server, { owner, expert, intake: { markText: `${word} Chai` } });
  await filed.move('objected');
  const { packageId } = await orderBody(server, { grants: 'add_on', variant: 'examination_reply' });
  await expert.call(docketApi.offerAddOn, { params: filed.params, body: { packageId } });
  await pay(server, owner, (await (await quoteOn(filed, `${word} in Nepal`)).order()).id);
  await quoteOn(filed, `${word} in Kenya`);
  await askForQuote(filed, `${word} in Bhutan`);
  await owner.call(abroadApi.askForQuote, { params: filed.params, body: { countries: ['Oman'] } });
  await owner.call(abroadApi.addFiling, { params: filed.params, body: MADRID });
  await (await addVersion(filed, await wordFile(`A reply for ${word}`))).send();
  await addVersion(filed, await wordFile(`A better reply for ${word}`));
  await owner.call(calendarApi.create);
  await admin.call(booksApi.refund, {
    params: { orderId: filed.orderId },
    body: { reason: 'Agreed', amountInr: 10_000 },
  });
  await owner.call(transfersApi.open, {
    params: { orderId: (await placeOrder(server, owner, WATCH_PACKAGE)).id },
  });

  await reportedCopy(owner, { subject: word });
  await watching(server, owner, word);
  await advertise(server, [{ mark: `${word.slice(0, -1)}o` }]);

  await server.sweep();
  await guestOf(server, owner, 'accountant');
  await owner.call(peopleApi.invite, { body: { name: 'Kiran', phone: newPhone(), role: 'partner' } });
  return owner;
}

export async function withdrawEverything(owner: Person) {
  const { items } = await owner.call(mattersApi.list, { query: { status: 'active' } });
  for (const { id } of items) await owner.call(mattersApi.withdraw, { params: { matterId: id }, body: {} });
}
