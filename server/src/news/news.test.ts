import { addMilliseconds, HOUR_MS } from '@mohar/domain/india/dates';
import { newsApi } from '@mohar/domain/news/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { SAMPLE_POST, writePost } from '@mohar/test/support/news';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = await serverForFile();
const admin = await server.admin();
const reader = await server.applicant();

const titlesIn = async (list) => (await reader.call(list)).items.map(({ title }) => title);
const timesTold = async (title) =>
  (await titlesIn(notificationsApi.list)).filter((told) => told === title).length;
const open = ({ id }) => server.stranger.fetch(newsApi.article, { params: { postId: id } });
const edit = ({ id, title }, changes) =>
  admin.call(newsApi.edit, { params: { postId: id }, body: { ...SAMPLE_POST, title, ...changes } });

test('a scheduled post stays hidden until its time, and is announced once', async () => {
  const publishedAt = addMilliseconds(server.clock.now(), HOUR_MS);
  const post = await writePost(admin, { title: 'Scheduled', publishedAt });
  await server.sweep();
  expect(await titlesIn(newsApi.list)).not.toContain('Scheduled');
  expect((await open(post)).status).toBe(404);
  expect(await timesTold('Scheduled')).toBe(0);

  server.clock.set(publishedAt);
  await Promise.all([server.sweep(), server.sweep()]);
  expect(await edit(post, { summary: 'Corrected' })).toMatchObject({ publishedAt: post.publishedAt });
  await server.sweep();
  expect(await titlesIn(newsApi.list)).toContain('Scheduled');
  expect(await (await open(post)).text()).toContain('Corrected');
  expect(await timesTold('Scheduled')).toBe(1);
});

test('a draft is previewed, stays a draft when edited, and leaves no notification once removed', async () => {
  const post = await writePost(admin, { title: 'Unfinished', isDraft: true });
  const params = { postId: post.id };
  expect(await edit(post, {})).toMatchObject({ publishedAt: null });
  const { url } = await admin.call(newsApi.previewLink, { params });
  expect(await (await fetch(server.url + url)).text()).toContain('<h1>Unfinished</h1>');

  await edit(post, { isDraft: false });
  await writePost(admin, { title: 'Quiet', isQuiet: true });
  await server.settle();
  expect([await timesTold('Unfinished'), await timesTold('Quiet')]).toEqual([1, 0]);

  await admin.call(newsApi.remove, { params });
  expect(await timesTold('Unfinished')).toBe(0);
  expect(await (await open(post)).text()).toContain('This article is not available');
  expect(await reader.refusal(newsApi.write, { body: SAMPLE_POST })).toMatchObject({ status: 403 });
});

test('an article keeps its text and structure, and nothing that runs or tracks', async () => {
  const post = await writePost(admin, {
    title: '<b>™ & ®</b>',
    bodyHtml:
      '<h1 onclick="x()">मोहर</h1><script>x()</script><img src="/p.gif" onerror="x()"><iframe src="/"></iframe>' +
      '<a href="javascript:x()" style="color:red">a</a><a href="https://example.com/">b</a></article>',
  });
  expect(post.bodyHtml).toBe('<h2>मोहर</h2><a>a</a><a href="https://example.com/">b</a>');
  const page = await open(post);
  expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(await page.text()).toContain('<h1>&lt;b&gt;™ &amp; ®&lt;/b&gt;</h1>');
  await expect(writePost(admin, { bodyHtml: '<p> </p><script>x()</script>' })).rejects.toThrow('no text');
  expect(await writePost(admin, { bodyHtml: '<p>word</p>'.repeat(450) })).toMatchObject({
    readingMinutes: 3,
  });
});

test('every reader is told, however many pages of them there are', async () => {
  const crowd = sql`insert into users (role, name, phone, state, created_at, last_active_at)
    select 'applicant', 'Reader', '+91' || (6000000000 + n), 'Goa', now(), now() from generate_series(1, 510) n`;
  await server.settle();
  await crowd.execute(server.db);
  await writePost(admin, { title: 'For everyone' });
  await server.settle();
  const told = server.db.selectFrom('notifications').select('userId').where('title', '=', 'For everyone');
  expect(await told.execute()).toHaveLength(511);
});
