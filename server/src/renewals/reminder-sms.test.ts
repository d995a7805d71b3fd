import { notificationsApi } from '@mohar/domain/notifications/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { goToDay } from '@mohar/test/support/docket';
import { buyRenewal, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();

beforeEach(() => goToDay(server, '2027-01-07'));

test('an unopened push does not follow by SMS once the owner has paid, corrected, muted or removed', async () => {
  const owner = await server.applicant();
  await owner.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: owner.id } });
  const [paid, corrected, muted, removed] = await Promise.all(
    ['Paid', 'Corrected', 'Muted', 'Removed', 'Ignored'].map((title) =>
      outsideRegistration(server, { owner, expiresInDays: 80, details: { title } }),
    ),
  );
  await server.settle();
  await buyRenewal(server, paid);
  await owner.call(renewalsApi.correct, {
    params: corrected.params,
    body: { ...corrected.body, expiresOn: '2030-01-01' },
  });
  await owner.call(renewalsApi.mute, { params: muted.params, body: { isMuted: true } });
  await owner.call(renewalsApi.remove, { params: removed.params });
  goToDay(server, '2027-01-08', '11:00');
  await server.sweep();
  expect(server.inbox.sentTo(owner.user.phone)).toMatchObject([{ text: expect.stringContaining('Ignored') }]);
});

test.each([
  [1, [expect.stringContaining('you have 2 deadlines. The first is for NilgiriMist and falls on 13Jul2027')]],
  [3, []],
])('the SMS after an unopened digest of three leaves out the %i paid for', async (paid, texts) => {
  const owner = await server.applicant();
  await owner.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: owner.id } });
  const marks = [];
  for (const expiresInDays of [186, 187, 188])
    marks.push(await outsideRegistration(server, { owner, expiresInDays }));
  goToDay(server, '2027-01-16');
  await server.sweep();
  for (const mark of marks.slice(0, paid)) await buyRenewal(server, mark);
  goToDay(server, '2027-01-17', '11:00');
  await server.sweep();
  expect(server.inbox.sentTo(owner.user.phone).map(({ text }) => text)).toEqual(texts);
});
