import { consoleApi } from '@mohar/domain/console/contract';
import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { expertsApi } from '@mohar/domain/experts/contract';
import { newsApi } from '@mohar/domain/news/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { SAMPLE_POST } from '@mohar/test/support/news';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { watching } from '@mohar/test/support/watch';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const [asha, meera, admin] = [await server.applicant(), await server.expert(), await server.admin()];

async function saveInTurn(person, endpoint, params, first, second) {
  await person.call(endpoint, { params, body: first });
  await (await server.signIn(person.id)).call(endpoint, { params, body: second });
  return person.call(endpoint, { params, body: {} });
}

describe('a save changes only what it names', () => {
  test('in a profile', async () => {
    const edits = [{ businessName: 'Rao Textiles' }, { name: 'Asha Menon', state: 'Goa' }];
    expect(await saveInTurn(asha, profileApi.update, {}, ...edits)).toMatchObject({
      ...edits[0],
      ...edits[1],
    });
    expect((await asha.refusal(profileApi.update, { body: { name: ' ' } })).fields).toHaveProperty('name');
  });

  test('in notification settings', async () => {
    const { topics } = await saveInTurn(
      asha,
      notificationsApi.setPreference,
      { topic: 'calls' },
      { push: false },
      { mail: false },
    );
    expect(topics).toContainEqual({ topic: 'calls', push: false, mail: false });
  });

  test('in a watch', async () => {
    const { params } = await watching(server, asha, 'Zentro');
    const edits = [{ classes: [5], ownerName: 'Rao Foods' }, { subject: 'Zentra' }];
    expect(await saveInTurn(asha, watchesApi.change, params, ...edits)).toMatchObject({
      ...edits[0],
      ...edits[1],
    });
  });

  test('in weekly hours', async () => {
    const on = (weekday) => ({ weekdays: [weekday], hours: [{ weekday, from: 540, to: 600 }] });
    const saved = await saveInTurn(
      meera,
      availabilityApi.setHours,
      {},
      { ...on(1), noticeMinutes: 120 },
      on(2),
    );
    expect(saved.noticeMinutes).toBe(120);
    expect(saved.hours.map(({ weekday, from }) => [weekday, from]).slice(0, 3)).toEqual([
      [1, 540],
      [2, 540],
      [3, 600],
    ]);
  });

  test('in a news post', async () => {
    const { id: postId } = await admin.call(newsApi.write, { body: SAMPLE_POST });
    const edits = [{ title: 'Fees rise' }, { summary: 'From April.' }];
    expect(await saveInTurn(admin, newsApi.edit, { postId }, ...edits)).toMatchObject({
      ...edits[0],
      ...edits[1],
    });
  });

  test("in an expert's practice, after a handover", async () => {
    const params = { expertId: meera.id };
    await admin.call(consoleApi.handOver, { params, body: { toExpertId: (await server.expert()).id } });
    const body = { credential: 'advocate', credentialNo: 'D/99/2016', services: ['patent'] };
    expect(await admin.call(expertsApi.change, { params, body })).toMatchObject({
      ...body,
      takesNewWork: false,
    });
  });
});
