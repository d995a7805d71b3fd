import { addDemoDataOnce } from '@mohar/dev/demo/index';
import { consoleApi } from '@mohar/domain/console/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { copiesApi } from '@mohar/domain/copies/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { FOLDERS } from '@mohar/domain/documents/folders';
import { daysBetween, SECOND_MS } from '@mohar/domain/india/dates';
import { logosApi } from '@mohar/domain/journal/logos-contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { newsApi } from '@mohar/domain/news/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { expect, test, vi } from 'vitest';
import { seedDemo } from './support/demo';
import { download } from './support/documents';
import { paidMatter } from './support/matters';
import { serverForFile } from './support/server-for-file';
import { deskApi } from '@mohar/domain/operations/desk-contract';

const server = await serverForFile();
const all = { query: { limit: 100 } };

test(
  'the demo data is added whole, once and silently, and shows every feature',
  { timeout: 120_000 },
  async () => {
    // A Monday that starts a financial year, before the morning's reminders and while it is still March in UTC.
    server.clock.set('2030-04-01T00:10:00+05:30');
    vi.spyOn(server.storage, 'put').mockRejectedValueOnce(new Error('Disk full'));
    await expect(addDemoDataOnce(server)).rejects.toThrow('Disk full');
    expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);

    await seedDemo(server);
    const { admin, owner, expert, largeOwner, busyExpert } = await seedDemo(server);
    await server.sweep();
    expect(server.inbox.messages).toEqual([]);

    const { items: matters } = await owner.call(mattersApi.list, all);
    expect(matters.map(({ type, status }) => `${type} ${status}`).sort()).toEqual([
      'copyright filed',
      'copyright registered',
      'design registered',
      'patent filed',
      'patent in_review',
      'patent registered',
      'renewal registered',
      ...['abandoned', ...Array(4).fill('filed'), 'hearing', 'in_review', 'info_needed', 'objected'].map(
        (status) => `trademark ${status}`,
      ),
      ...Array(3).fill('trademark registered'),
    ]);
    const details = await Promise.all(
      matters.map(({ id }) => owner.call(overviewApi.matter, { params: { matterId: id } })),
    );
    expect(details.flatMap(({ requests }) => requests.open)).toMatchObject([
      { label: 'Affidavit of use' },
      { label: 'Proof of first use' },
    ]);

    const { items: deadlines, today } = await owner.call(docketApi.list);
    expect(deadlines[0]).toMatchObject({ rule: 'examination_reply', isCovered: true });
    expect(daysBetween(today, deadlines[0]!.dueOn)).toBe(7);
    expect((await owner.call(renewalsApi.list)).items[0]).toMatchObject({
      title: 'Ajji’s Podi',
      group: 'open',
    });

    const { items: documents } = await owner.call(documentsApi.list, all);
    expect(new Set(documents.map(({ folder }) => folder))).toEqual(new Set(FOLDERS));
    const certificate = documents.find(({ folder }) => folder === 'certificates');
    expect((await download(owner, certificate!.id)).toString('latin1', 0, 5)).toBe('%PDF-');

    for (const [period, status] of Object.entries({ past: 'done', upcoming: 'booked' }))
      expect((await owner.call(consultationsApi.list, { query: { period } })).items).toMatchObject([
        { status },
      ]);
    expect((await owner.call(watchesApi.list)).items).toMatchObject([
      { expert: { name: 'Meera Iyer' }, counts: { new: 4, escalated: 1, dismissed: 1 } },
    ]);
    expect((await expert.call(logosApi.counts, { query: { pile: 'wordless' } })).piles).toMatchObject({
      wordless: 3,
      worded: 3,
    });
    expect((await owner.call(spendingApi.list)).summary.years).toEqual([2030, 2029, 2028]);
    expect((await owner.call(copiesApi.list)).items).toMatchObject([{ notices: [{ kind: 'takedown' }] }]);
    expect((await owner.call(newsApi.list)).items).toHaveLength(4);
    const { items: notifications } = await owner.call(notificationsApi.list, all);
    expect(notifications.filter(({ readAt }) => !readAt).length).toSatisfy(
      (count: number) => count >= 3 && count <= 16,
    );

    expect((await largeOwner.call(renewalsApi.list, all)).items).toHaveLength(40);
    const views = await busyExpert.call(consoleApi.counts);
    expect(views.queue).toBe(40);
    expect(Object.values(views)).not.toContain(0);

    const one = { count: 1 };
    expect(await admin.call(deskApi.attention)).toMatchObject({ transfers: one, held: one, refunds: one });

    const fresh = await paidMatter(server, { owner });
    server.clock.advance(server.settings.autoAssignSeconds * SECOND_MS);
    await server.sweep();
    expect((await fresh.read()).expert).toMatchObject({ name: 'Meera Iyer' });
  },
);
