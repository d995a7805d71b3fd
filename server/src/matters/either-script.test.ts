import { chatApi } from '@mohar/domain/chat/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { assignedMatter } from '@mohar/test/support/matters';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { watching } from '@mohar/test/support/watch';
import { expect, test } from 'vitest';
import { deriveTitleSounds } from './derive-title-sounds';

const server = await serverForFile();
const { owner, expert } = await assignedMatter(server);
await outsideRegistration(server, { owner, details: { title: 'कावेरी' } });
const watch = await watching(server, owner, 'KAMAL');

const found = async (person, endpoint, search) => (await person.call(endpoint, { query: { search } })).items;
const titles = async (...asked) => (await found(...asked)).map(({ title, subject }) => title ?? subject);

const SEARCHES = [
  [owner, mattersApi.list, 'kaveri', 'कावेरी'],
  [owner, mattersApi.list, 'कापी', 'Kaapi Katte'],
  [owner, renewalsApi.list, 'Cauvery', 'कावेरी'],
  [owner, watchesApi.list, 'कमल', 'KAMAL'],
  [owner, chatApi.threads, 'कमल', 'Watch: KAMAL'],
  [owner, chatApi.threads, 'kaveri', 'कावेरी'],
  [expert, consoleApi.queue, 'कापी कट्टे', 'Kaapi Katte'],
];
const searchAll = () => Promise.all(SEARCHES.map((asked) => titles(...asked)));
const EXPECTED = SEARCHES.map((asked) => [asked.at(-1)]);

test('every list finds a mark that is typed in the other script', async () => {
  expect(await searchAll()).toEqual(EXPECTED);
});

test('titles from before an upgrade are found once their sounds are derived', async () => {
  await server.db.updateTable('matters').set({ titleSounds: '' }).execute();
  await server.db.updateTable('threads').set({ titleSounds: '' }).execute();
  await server.db.updateTable('watches').set({ subjectSounds: '' }).execute();
  expect((await searchAll()).flat()).toEqual([]);

  let cursor = null;
  do cursor = await deriveTitleSounds(server.beginWork(), cursor);
  while (cursor);
  expect(await searchAll()).toEqual(EXPECTED);
});

test('a renamed mark is found by its new name only', async () => {
  const [{ id: matterId, registrationNo, registeredOn, expiresOn }] = await found(
    owner,
    renewalsApi.list,
    'kaveri',
  );
  const body = { type: 'trademark', title: 'गुलाब', niceClass: 30, registrationNo, registeredOn, expiresOn };
  await owner.call(renewalsApi.correct, { params: { matterId }, body });
  await owner.call(watchesApi.change, { params: watch.params, body: { subject: 'GULAB' } });

  const counts = (search) =>
    Promise.all(
      [mattersApi.list, watchesApi.list, chatApi.threads].map(
        async (list) => (await found(owner, list, search)).length,
      ),
    );
  expect(await Promise.all(['gulab', 'गुलाब', 'kaveri', 'कमल'].map(counts))).toEqual([
    [1, 1, 2],
    [1, 1, 2],
    [0, 0, 0],
    [0, 0, 0],
  ]);
});
