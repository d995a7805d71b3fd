import { pathOf } from '@mohar/domain/contract/endpoint';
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

test('a notification opens its post, and follows it when it is corrected, unpublished and published again', async () => {
  const post = await writePost(admin, { title: 'Fees doubled' });
  const told = async () => {
    await server.settle();
    return (await reader.call(notificationsApi.list)).items.filter(
      ({ link }) => link === `/news?postId=${post.id}`,
    );
  };
  expect(await told()).toMatchObject([{ title: 'Fees doubled' }]);
  await reader.call(notificationsApi.markAllRead);
  await edit(post, { title: 'Fees unchanged', summary: 'We were wrong.' });
  expect(await told()).toMatchObject([
    { title: 'Fees unchanged', body: 'We were wrong.', readAt: expect.any(String) },
  ]);
  for (const hidden of [{ isDraft: true }, { publishedAt: addMilliseconds(server.clock.now(), HOUR_MS) }]) {
    await edit(post, hidden);
    expect(await told()).toEqual([]);
    await edit(post, { publishedAt: server.clock.now() });
    expect(await told()).toHaveLength(1);
  }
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
  const post = await writePost(admin, { title: 'For everyone' });
  await server.settle();
  const told = server.db
    .selectFrom('notifications')
    .select('userId')
    .where('onceKey', '=', `news:${post.id}`);
  expect(await told.execute()).toHaveLength(511);
});

test('a Hindi reader gets each text that has Hindi, cleaned, and the English of the rest', async () => {
  const hi = { title: 'नई <फ़ीस>', summary: ' ', bodyHtml: '<p>अप्रैल से {लागू}</p><script>alert(1)</script>' };
  const post = await writePost(admin, { title: 'New fees', translations: { hi } });
  const read = (path, language) =>
    fetch(`${server.url}${pathOf(newsApi.list)}${path}`, { headers: { 'accept-language': language } });
  const page = async (query, language) => (await read(`/${post.id}/article${query}`, language)).text();
  await edit(post, { summary: 'From April' });

  expect((await (await read('', 'hi')).json()).items).toContainEqual(
    expect.objectContaining({ title: hi.title, summary: 'From April' }),
  );
  await server.settle();
  expect((await reader.speaking('hi').call(notificationsApi.list)).items[0].title).toBe(hi.title);
  const hindi = await page('?language=hi', 'en');
  expect(hindi).toMatch(/lang="hi".*<h1>नई &lt;फ़ीस&gt;<.*From April<\/p><p>अप्रैल से \{लागू\}<\/p><\/article>/s);
  expect(await page('', 'hi-IN')).toBe(hindi);
  const link = await admin.call(newsApi.previewLink, {
    params: { postId: post.id },
    query: { language: 'hi' },
  });
  expect(await (await fetch(server.url + link.url)).text()).toBe(hindi);
  expect(await page('?language=en', 'hi')).not.toMatch(/\p{Script=Devanagari}/u);

  await edit(post, { translations: { hi: { ...hi, bodyHtml: '<p><br></p>' } } });
  expect(await page('', 'hi')).toContain(SAMPLE_POST.bodyHtml);
});
