import { chatApi } from '@mohar/domain/chat/contract';
import { classesApi } from '@mohar/domain/classes/contract';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { assignedMatter } from '@mohar/test/support/matters';
import { textOf } from '@mohar/test/support/pdf';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { expect, test } from 'vitest';

const server = await serverForFile();
await advertise(server, [{ mark: 'KAPI KATTE' }]);
const { owner, expert, params } = await assignedMatter(server);
await server.settle();
const inHindi = owner.speaking('hi');

test('the class finder names classes in Hindi, and says which words led to each English wording', async () => {
  const { suggestions, forgotten } = await inHindi.call(classesApi.suggest, {
    body: { description: 'घी और अचार' },
  });
  expect(suggestions[0].title).toBe('डेयरी, तेल और डिब्बाबंद खाना');
  expect(suggestions[0].wordingSources).toContainEqual({ wording: 'Pickles', words: ['अचार'] });
  expect(forgotten[0].reason).toContain('क्लास 30');
});

test('the report saved with an order reads and prints in each reader’s language', async () => {
  const read = async (person) =>
    (await person.call(nameCheckApi.orderReport, { params })).similarMarks[0].reasons[0];
  expect(await read(inHindi)).toBe('बोलने में दोनों एक जैसे हैं');
  expect(await read(expert)).toBe('They sound the same');

  async function print(person) {
    const { url } = await person.call(nameCheckApi.orderReportLink, { params });
    return textOf(await server.bytesAt(url));
  }
  const printed = await print(inHindi);
  expect(printed).toContain('नाम');
  expect(printed).not.toMatch(/risk|class|page|search /i);
  expect(await print(expert)).toContain('High risk');
});

test('an alert reads in each reader’s language', async () => {
  const watch = await watching(server, owner, 'कावेरी');
  await advertise(server, [{ mark: 'KAVERI', journalPage: 1412 }], { journalNo: 2900 });
  const [{ id: alertId }] = await watch.alerts();
  expect(await inHindi.call(alertsApi.get, { params: { alertId } })).toMatchObject({
    source: 'ट्रेडमार्क जर्नल 2900, पेज 1412',
    reasons: ['लिखावट देवनागरी और अंग्रेज़ी में है, पर बोलने में दोनों एक जैसे हैं', 'दोनों क्लास 30 में हैं'],
  });
  expect((await expert.call(alertsApi.get, { params: { alertId } })).source).toBe(
    'Trade Marks Journal 2900, page 1412',
  );
  const { items } = await inHindi.call(chatApi.threads, { query: { search: 'kaveri' } });
  expect(items.map(({ title }) => title)).toEqual(['निगरानी: कावेरी']);
});
