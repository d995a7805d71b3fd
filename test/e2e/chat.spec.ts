import { randomUUID } from 'node:crypto';
import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { SOCKET_PATH } from '@mohar/domain/contract/socket';
import { documentsApi } from '@mohar/domain/documents/contract';
import { postMessage } from '@mohar/server/src/chat/post-message';
import type { Page, WebSocketRoute } from '@playwright/test';
import { handThreadTo, saidIn, say, startThread, twoInThread } from '../support/chat';
import { samplePdf, upload } from '../support/documents';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { DESKTOP, expect, test } from './fixtures';

const bubble = (page: Page, text: string) =>
  page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const sendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await field(page).press('Enter');
}

/** A browser's offline mode can leave an open socket working, so the page's sockets pass through here. */
async function tapConnection(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isCut = false;
  const connection = {
    sentBodies: [] as string[],
    losesReplies: false,
    async cut() {
      isCut = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    mend() {
      isCut = connection.losesReplies = false;
    },
  };
  await page.route('**/api/**', (route) => (isCut ? route.abort('internetdisconnected') : route.continue()));
  await page.routeWebSocket(`**${SOCKET_PATH}`, (app) => {
    if (isCut) return app.close();
    const server = app.connectToServer();
    sockets.push(app, server);
    app.onMessage((frame) => {
      connection.sentBodies.push(JSON.parse(String(frame)).data.body);
      server.send(frame);
    });
    return server.onMessage((frame) => connection.losesReplies || app.send(frame));
  });
  return connection;
}

test('check 10: a message sent in airplane mode shows pending, then sent after reconnecting, once only', async ({
  server,
  openAs,
}) => {
  const { client, expert, threadId } = await twoInThread(server);
  const desk = await expert.socket();
  const page = await openAs(client, 'about:blank');
  const connection = await tapConnection(page);
  await page.goto('/chat');
  await page.getByRole('button', { name: /^KAVERI, Meera Iyer/ }).click();
  await write(page, 'Hello');
  await expect(bubble(page, 'Hello')).toContainText('Sent');

  await page.context().setOffline(true);
  await connection.cut();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await write(page, 'Is my mark filed?');
  await expect(bubble(page, 'Is my mark filed?')).toContainText('Pending');
  expect(await saidIn(expert, threadId)).toEqual(['Hello']);

  connection.mend();
  await page.context().setOffline(false);
  await expect(bubble(page, 'Is my mark filed?')).toContainText('Sent');
  await desk.next(chatEvents.relayed, ({ body }) => body === 'Is my mark filed?');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await saidIn(expert, threadId)).toEqual(['Hello', 'Is my mark filed?']);
  expect(connection.sentBodies).toEqual(['Hello', 'Is my mark filed?']);
});

test('a lost ack and a restart offline lose nothing, and catching up leaves no gap', async ({
  server,
  openAs,
}) => {
  const { client, expert, threadId } = await twoInThread(server);
  await say(expert, threadId, 'Welcome');
  const page = await openAs(client, 'about:blank');
  const connection = await tapConnection(page);
  await page.goto(`/chat/${threadId}`);
  await write(page, 'Thanks');
  await expect(bubble(page, 'Thanks')).toContainText('Sent');

  connection.losesReplies = true;
  await write(page, 'First');
  await expect.poll(() => saidIn(expert, threadId)).toContain('First');
  await connection.cut();
  await write(page, 'Second');
  await field(page).fill('Half a thought');
  const missed = Array.from({ length: 45 }, (_, index) => `Missed ${index}`);
  for (const text of missed) await say(expert, threadId, text);

  await page.reload();
  await expect(bubble(page, 'Welcome')).toBeVisible();
  await expect(bubble(page, 'First')).toContainText('Pending');
  await expect(field(page)).toHaveValue('Half a thought');

  connection.mend();
  await expect(bubble(page, 'Second')).toContainText('Sent');
  const everything = ['Welcome', 'Thanks', 'First', ...missed, 'Second'];
  expect(await saidIn(expert, threadId)).toEqual(everything);
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(bubble(page, 'Welcome')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(page.getByRole('article')).toContainText(everything.reverse());
  await expect(page.getByRole('article')).toHaveCount(everything.length);
});

test('a client and an expert trade files live, until the thread is reassigned', async ({
  server,
  openAs,
}) => {
  const [client, expert] = await Promise.all([server.applicant(), server.expert()]);
  const threadId = await startThread(server, client, null);
  await upload(client, samplePdf({ name: 'First invoice.pdf' }));
  const card = {
    title: 'Watch alert: CAUVERY',
    lines: [{ label: 'Similarity', value: '86%' }],
    link: '/more',
  };
  await postMessage(server.beginWork(), { threadId, senderId: client.id, clientId: randomUUID(), card });
  const [phone, desk] = await Promise.all([
    openAs(client, `/chat/${threadId}`),
    openAs(expert, '/chat', DESKTOP),
  ]);

  await expect(phone.getByText('We are assigning your expert')).toBeVisible();
  await phone.getByRole('button', { name: 'Attach a file' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: /vault/i }).click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /First invoice/ })
    .click();
  await sendButton(phone).click();
  await expect(bubble(phone, 'First invoice.pdf')).toContainText('Sent');

  await handThreadTo(server, threadId, expert);
  await expect(phone.getByRole('heading', { name: 'Meera Iyer' })).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Chat, 2 unread' })).toBeVisible();
  await desk.getByRole('button', { name: /^KAVERI, Asha Rao, 2 unread/ }).click();
  await expect(bubble(desk, card.title)).toContainText('86%');
  await expect(bubble(phone, 'First invoice.pdf')).toContainText('Read');
  await expect(desk.getByRole('link', { name: 'Chat', exact: true })).toBeVisible();

  await chooseFile(
    desk,
    desk.getByRole('button', { name: 'Attach a file' }),
    samplePdf({ name: 'Draft reply.pdf' }),
  );
  await expect(desk.getByText('Ready to send')).toBeVisible();
  await field(desk).fill('Please read');
  await field(desk).press('Shift+Enter');
  await field(desk).pressSequentially('<b>today</b>\n');
  await expect(bubble(phone, 'Draft reply.pdf')).toContainText(/Please read\n<b>today<\/b>/);
  await Promise.all([expectAccessible(phone), expectAccessible(desk)]);

  await handThreadTo(server, threadId, await server.expert({ name: 'Rohan Das' }));
  await expect(desk.getByText('This conversation is not available')).toBeVisible();
  await expect(desk.getByRole('article')).toHaveCount(0);
  await expect(desk.getByText('No conversations yet')).toBeVisible();

  await phone.getByRole('link', { name: card.title }).click();
  await expect(phone).toHaveURL(card.link);
});

test('a file that was on its way when the app closed is named, until it is removed or cancelled', async ({
  server,
  openAs,
}) => {
  const { client } = await twoInThread(server);
  const page = await openAs(client, '/chat');
  await page.route('**/api/documents?name=*', () => {});
  await page.getByRole('button', { name: /^KAVERI/ }).click();
  async function startUpload() {
    const sending = page.waitForRequest('**/api/documents?name=*');
    await chooseFile(
      page,
      page.getByRole('button', { name: 'Attach a file' }),
      samplePdf({ name: 'Bill.pdf' }),
    );
    await sending;
  }
  await field(page).fill('Here it is');
  await startUpload();
  await page.getByRole('button', { name: 'Cancel Bill.pdf' }).click();
  await expect(sendButton(page)).toBeEnabled();
  await startUpload();
  // Nothing on the screen shows when the device's store has been written.
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(page.getByText('“Bill.pdf” had not finished uploading')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Remove Bill.pdf' }).click();
  await sendButton(page).click();
  await expect(bubble(page, 'Here it is')).toContainText('Sent');
});

test('an upload on a slow link carries on while the chat is left, and goes with the message', async ({
  server,
  openAs,
}) => {
  const { client } = await twoInThread(server);
  const page = await openAs(client, '/chat');
  let letThrough;
  const slowLink = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/api/documents?name=*', (route) => slowLink.then(() => route.continue()));
  const openThread = () => page.getByRole('button', { name: /^KAVERI/ }).click();
  await openThread();
  await field(page).fill('Here it is');
  await chooseFile(
    page,
    page.getByRole('button', { name: 'Attach a file' }),
    samplePdf({ name: 'Bill.pdf' }),
  );
  const progress = page.getByRole('progressbar', { name: 'Uploading Bill.pdf' });
  await expect(progress).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openThread();
  await expect(progress).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  letThrough();
  await sendButton(page).click();
  await expect(bubble(page, 'Here it is')).toContainText(/Bill\.pdf.*Sent/);
});

test('a staged file that is deleted from the vault is named, and the words can still go', async ({
  server,
  openAs,
}) => {
  const { client, expert, threadId } = await twoInThread(server);
  const page = await openAs(client, 'about:blank');
  const connection = await tapConnection(page);
  await page.goto(`/chat/${threadId}`);
  async function stage(name: string) {
    await chooseFile(page, page.getByRole('button', { name: 'Attach a file' }), samplePdf({ name }));
    await expect(page.getByText('Ready to send')).toBeVisible();
    const [{ id }] = (await client.call(documentsApi.list, { query: {} })).items;
    return () => client.call(documentsApi.remove, { params: { documentId: id } });
  }

  const deleteBill = await stage('Bill.pdf');
  await deleteBill();
  await expect(page.getByText('“Bill.pdf” has been deleted')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();

  const deleteLease = await stage('Lease.pdf');
  await connection.cut();
  await write(page, 'Please read');
  await deleteLease();
  connection.mend();
  await expect(page.getByText('“Lease.pdf” was deleted before this message could be sent.')).toBeVisible();
  await page.getByRole('button', { name: 'Send without the file' }).click();
  await expect.poll(() => saidIn(expert, threadId)).toEqual(['Please read']);
});

test('a thread opens at its first unread message, even beyond the newest page', async ({
  server,
  openAs,
}) => {
  const { client, expert, threadId, params } = await twoInThread(server);
  for (let count = 1; count <= 60; count++) await say(expert, threadId, `Point ${count}`);
  await client.call(chatApi.markRead, { params, body: { position: 15 } });
  const page = await openAs(client, '/chat');
  await page.getByRole('button', { name: /^KAVERI/ }).click();
  await expect(page.getByText('New messages', { exact: true })).toBeInViewport();
  await expect(bubble(page, 'Point 16')).toBeInViewport();
  await page.getByRole('button', { name: 'Go to the newest message' }).click();
  await expect(bubble(page, 'Point 60')).toBeInViewport();
});
