import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { HOUR_MS } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import { nameCheckApi, VISITOR_CHECKS_PER_HOUR } from '@mohar/domain/name-check/contract';
import { filedMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise } from '@mohar/test/support/watch';
import escapeHtml from 'escape-html';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

const webRoot = await mkdtemp(join(tmpdir(), 'mohar-web-'));
await writeFile(join(webRoot, 'index.html'), '<div id="root"></div><script src="/app.js" defer></script>');
await mkdir(join(webRoot, '.well-known'));
await writeFile(join(webRoot, '.well-known/apple-app-site-association'), '{"applinks":{}}');
afterAll(() => rm(webRoot, { recursive: true }));

const grievance = { name: 'Leela Menon', email: 'care@firm.example', phone: '+91 44 4000 1234' };
const server = await serverForFile({ settings: { webRoot, trustedProxies: 1, grievance } });
const read = async (path: string) => (await fetch(server.url + path)).text();
const name = { markText: 'Lakshmi', niceClass: 30 };

const checkFrom = (address: string) =>
  fetch(`${server.url}/api/name-checks/public`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify(name),
  });

test('the price page needs no script, and holds every package, the firm and its refund terms', async () => {
  const page = await read('/prices');
  const { items } = await server.stranger.call(catalogueApi.list, { query: { limit: 100 } });
  expect(page).not.toContain('<script');
  expect(page.match(/<\/h3><b>/g)).toHaveLength(items.length);
  const { seller } = server.settings;
  for (const words of [
    ...items.flatMap((offer) => [offer.name, formatRupees(offer.priceInr), ...offer.exclusions]),
    seller.name,
    seller.address,
    grievance.phone,
    'If you are charged twice',
  ])
    expect(page).toContain(escapeHtml(words));
});

test('both pages follow the browser’s language, and link to the other', async () => {
  const headers = { 'accept-language': 'hi-IN,hi;q=0.9,en;q=0.8' };
  for (const path of ['/', '/prices']) {
    const reply = await fetch(server.url + path, { headers });
    expect(reply.headers.get('vary')).toContain('accept-language');
    const page = await reply.text();
    expect(page).toContain('हर क़ीमत में सरकारी फ़ीस');
    expect(page).toContain('href="/prices?lang=en">English');
  }
  expect(await read('/prices?lang=hi')).toContain('<h3>ट्रेडमार्क फ़ाइलिंग</h3>');
  expect(await read('/prices?lang=xx&lang=hi')).toContain('<h3>Trademark filing</h3>');
  expect(await (await fetch(`${server.url}/prices?lang=en`, { headers })).text()).toContain('lang="en-IN"');
});

test('both pages follow the catalogue, whose words stay text', async () => {
  const admin = await server.admin();
  const { items } = await server.stranger.call(catalogueApi.list, { query: { service: 'trademark' } });
  const params = { packageId: items[0]?.id };
  await admin.call(catalogueApi.edit, { params, body: { name: '<i>Marks</i> & more', priceInr: 512_300 } });
  expect(await read('/prices')).toContain('&lt;i&gt;Marks&lt;/i&gt; &amp; more');
  expect(await read('/')).toMatch(/from ₹5,123.00.*app\.js/s);

  await admin.call(catalogueApi.edit, { params, body: { active: false } });
  expect((await read('/prices')) + (await read('/'))).not.toContain('₹5,123.00');
  await admin.call(catalogueApi.edit, { params, body: { active: true, priceInr: items[0]?.priceInr } });
});

test('the app still opens when prices cannot be read', async () => {
  await sql`alter table packages rename to packages_away`.execute(server.db);
  const page = await read('/');
  await sql`alter table packages_away rename to packages`.execute(server.db);
  expect(page).toContain('app.js');
  expect(page).not.toContain('₹');
});

test('a visitor’s check reads the same whether or not a client holds the mark', async () => {
  await advertise(server, [{ mark: 'LAXMI', classes: [30], applicationNo: '7654321' }]);
  const before = await server.stranger.call(nameCheckApi.checkAsVisitor, { body: name });
  expect(before.similarMarks).toMatchObject([{ mark: 'LAXMI' }]);

  await filedMatter(server);
  const { id: matterId } = await server.db
    .updateTable('matters')
    .set({ applicationNo: '7654321', title: 'Lakshmi' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const after = await server.stranger.call(nameCheckApi.checkAsVisitor, { body: name });
  expect(after).toEqual({ ...before, checkedAt: after.checkedAt });
  expect(JSON.stringify(after)).not.toContain(matterId);
});

test('each address has its own checks for the hour, and signing in lifts the limit', async () => {
  for (let count = 1; count <= VISITOR_CHECKS_PER_HOUR; count++)
    expect((await checkFrom(`2001:db8::${count}`)).status).toBe(200);
  const refused = await checkFrom('2001:db8::ff');
  expect(refused.status).toBe(429);
  expect((await refused.json()).message).toBe(
    'This connection has used its 30 free checks for the hour. Sign in to carry on now, or try again in 60 minutes.',
  );
  expect((await checkFrom('192.0.2.7')).status).toBe(200);
  expect(await (await server.applicant()).call(nameCheckApi.check, { body: name })).toMatchObject(name);

  server.clock.advance(HOUR_MS);
  expect((await checkFrom('2001:db8::ff')).status).toBe(200);
});

test('Apple gets its association file as JSON', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await response.json()).toEqual({ applinks: {} });
});
