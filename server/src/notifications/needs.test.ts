import { chatApi } from '@mohar/domain/chat/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { addDays } from '@mohar/domain/india/dates';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { say } from '@mohar/test/support/chat';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter } from '@mohar/test/support/matters';
import { buyRenewal, completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await serverForFile();
const START = '2027-01-07';

beforeEach(() => goToDay(server, START));

/** Gives a function that sweeps, on a later day if given, and returns what the person was sent since last time. */
function follow({ user }) {
  let seen = server.inbox.messages.length;
  return async (day?: number, time?: string) => {
    await server.settle();
    if (day !== undefined) goToDay(server, addDays(START, day), time);
    await server.sweep();
    const fresh = server.inbox.messages.slice(seen).filter(({ to }) => [user.phone, user.email].includes(to));
    seen = server.inbox.messages.length;
    return fresh.map(({ channel, subject, text }) => `${channel}: ${subject ?? text}`).sort();
  };
}

const REQUEST = 'sms: Mohar: your expert needs a document from you for KaapiKatte. Open the app to send it.';
const OBJECTION =
  'sms: Mohar: an official notice has come for KaapiKatte. The time to answer is short, so open the app today.';
const attention = (what, title = 'KaapiKatte') =>
  `sms: Mohar: ${title} needs your attention. Open the app to see the ${what} waiting for you.`;
const request = ({ expert, params }, label = 'PAN card') =>
  expert.call(requestsApi.raise, { params, body: { label } });
const cancel = ({ expert, params }, { id }) =>
  expert.call(requestsApi.cancel, { params: { ...params, requestId: id } });
const addDeadline = ({ expert, params }, days) =>
  expert.call(docketApi.addDeadline, {
    params,
    body: { title: 'File the complete specification', dueOn: addDays(START, days), party: 'owner' },
  });

describe('an owner with only a mobile number', () => {
  test('hears of a request, and is chased on days 1, 3 and 7, then weekly, until it is settled', async () => {
    const matter = await assignedMatter(server);
    const sent = follow(matter.owner);
    const raised = await request(matter);
    expect(await sent()).toEqual([REQUEST]);
    for (const day of [1, 2, 3, 4, 6, 7, 8, 13, 14, 21])
      expect(await sent(day), `day ${day}`).toEqual([1, 3, 7, 14, 21].includes(day) ? [REQUEST] : []);
    await cancel(matter, raised);
    expect(await sent(28)).toEqual([]);
  });

  test('hears of an amendment, and after downtime is chased once, until they answer', async () => {
    const { owner, expert, params, read } = await assignedMatter(server);
    const sent = follow(owner);
    const intake = { ...(await read()).intake, description: 'Roasted coffee and chicory' };
    const { amendmentId } = await expert.call(paperworkApi.amend, { params, body: { intake } });
    expect([await sent(), await sent(5), await sent(6)]).toEqual([
      [attention('approval')],
      [attention('approval')],
      [],
    ]);
    await owner.call(paperworkApi.answerAmendment, {
      params: { ...params, amendmentId },
      body: { approves: true },
    });
    expect(await sent(7)).toEqual([]);
  });

  test('hears of an objection and of an offer', async () => {
    const { owner, expert, params, move } = await docketedMatter(server);
    const sent = follow(owner);
    await move('objected');
    expect(await sent()).toEqual([OBJECTION]);
    const { id: packageId } = await server.db
      .selectFrom('packages')
      .select('id')
      .where((where) => where.and({ variant: 'examination_reply', serviceType: 'trademark' }))
      .executeTakeFirstOrThrow();
    await expert.call(docketApi.offerAddOn, { params, body: { packageId } });
    expect(await sent()).toEqual([attention('offer')]);
  });

  test('hears of an alert on a mark in Devanagari', async () => {
    const owner = await server.applicant();
    await watching(server, owner, 'कमल');
    const sent = follow(owner);
    await advertise(server, [{ mark: 'KAMAL' }]);
    expect(await sent()).toEqual([attention('alert', 'Kamal')]);
  });

  test('hears once of a message that is unread for a day, however many follow it', async () => {
    const [absent, reader] = [await assignedMatter(server), await assignedMatter(server)];
    const [toAbsent, toReader] = [follow(absent.owner), follow(reader.owner)];
    await say(absent.expert, absent.threadId, 'Please call me');
    const { position } = await say(reader.expert, reader.threadId, 'Please call me');
    await reader.owner.call(chatApi.markRead, { params: { threadId: reader.threadId }, body: { position } });
    expect(await toAbsent(1, '08:30')).toEqual([]);
    await say(absent.expert, absent.threadId, 'Are you there?');
    expect([await toAbsent(1, '09:30'), await toAbsent(3), await toReader()]).toEqual([
      [attention('message')],
      [],
      [],
    ]);
  });
});

test('an owner whom a push or an e-mail can reach gets no SMS about a request', async () => {
  const [pushed, mailed] = [await server.applicant(), await server.applicant({ email: newEmail() })];
  await pushed.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: pushed.id } });
  const matters = [
    await assignedMatter(server, { owner: pushed }),
    await assignedMatter(server, { owner: mailed }),
  ];
  await server.settle();
  const [toPushed, toMailed] = [follow(pushed), follow(mailed)];
  for (const matter of matters) await request(matter);
  expect([await toPushed(), await toMailed()]).toEqual([[], [expect.stringMatching(/^mail: .*Kaapi Katte/)]]);
});

test('each kind goes once a day, between 8 am and 9 pm, and not at all if settled overnight', async () => {
  const [matter, settled] = [await assignedMatter(server), await assignedMatter(server)];
  const [sent, toSettled] = [follow(matter.owner), follow(settled.owner)];
  goToDay(server, START, '21:00');
  await request(matter);
  await cancel(settled, await request(settled));
  expect([await sent(), await sent(1, '07:55'), await sent(1, '08:00')]).toEqual([[], [], [REQUEST]]);
  await request(matter, 'Udyam certificate');
  expect([await sent(1, '20:00'), await sent(2), await toSettled()]).toEqual([[], [REQUEST], []]);
});

test('one mark in 20 classes falls due with one SMS and one mail, which lists them all', async () => {
  const [owner, expert] = [await server.applicant({ email: newEmail() }), await server.expert()];
  for (let niceClass = 1; niceClass <= 20; niceClass++)
    await addDeadline(
      await assignedMatter(server, { owner, expert, intake: { niceClass, markText: 'Kaapi Katte' } }),
      10,
    );
  const sent = follow(owner);
  await sent(1);
  expect(await sent(3)).toEqual([
    'mail: 7 days left: Kaapi Katte, and 19 more',
    'sms: Mohar reminder: FileTheCompleteSpecification for KaapiKatte is due by 17Jan2027. Open the app to act in time.',
  ]);
  const { text } = server.inbox.messages.findLast(({ to }) => to === owner.user.email);
  expect(new Set(text.match(/\/matters\/\S+/g)).size).toBe(20);
  expect(await sent(4)).toEqual([]);
}, 90_000);

test('a deadline that has passed is called missed, but a hearing that nobody has recorded yet is not', async () => {
  const [late, heard] = [await assignedMatter(server), await docketedMatter(server)];
  await addDeadline(late, 2);
  await heard.move('objected');
  await heard.record('reply_filed', START);
  await heard.record('hearing_fixed', START, { fixedFor: addDays(START, 2) });
  const [toLate, toHeard] = [follow(late.owner), follow(heard.owner)];
  await toLate(1);
  await toHeard();
  expect(await toLate(10)).toEqual([
    'sms: Mohar: FileTheCompleteSpecification for KaapiKatte was due by 9Jan2027 and was missed. Open the app now to see what can be done.',
  ]);
  expect(await toHeard()).toEqual([]);
});

test('the Renewed notice gives the new expiry', async () => {
  const mark = await outsideRegistration(server, { expiresInDays: 90 });
  const { matterId } = await buyRenewal(server, mark);
  await completeWork(server, await server.expert(), matterId);
  expect(await newsFor(mark.owner)()).toContainEqual(
    expect.stringMatching(/^Renewed: .* now expires on 7 Apr 2037/),
  );
});
