import { notificationsApi } from '@mohar/domain/notifications/contract';
import { say, startThread } from '@mohar/test/support/chat';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';
import { noticeIfUnread } from './notices';

const server = await serverForFile();

test('an unread message is e-mailed without its words, until that is switched off', async () => {
  const [client, expert] = [await server.applicant({ email: 'reader@example.com' }), await server.expert()];
  for (const mail of [true, false]) {
    await client.call(notificationsApi.setPreference, {
      params: { topic: 'messages' },
      body: { push: true, mail },
    });
    const threadId = await startThread(server, client, expert);
    await say(expert, threadId, 'Your secret process');
    await noticeIfUnread(server.beginWork(), { threadId, userId: client.id });
    await server.settle();
  }
  const mails = server.inbox.sentTo(client.user.email);
  expect(mails).toMatchObject([{ text: expect.stringContaining('You have a new message') }]);
  expect(JSON.stringify(mails)).not.toContain('secret');
});
