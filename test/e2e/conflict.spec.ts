import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { filedMatter, paidMatter } from '../support/matters';
import { advertise, watching } from '../support/watch';
import { expectAccessible } from './accessibility';
import { press } from './controls';
import { fillFields } from './fill-intake';
import { expect, test } from './fixtures';
import { payAtCheckout } from './pay';

test('an opposition to another client’s mark keeps its draft until the office confirms it', async ({
  server,
  openAs,
}) => {
  const { owner } = await paidMatter(server, {
    owner: await server.applicant({ name: 'Bela Shah' }),
    intake: { ownerName: 'Bela Shah' },
  });
  await server.expert({ name: 'Vikram Sen' });
  const watch = await watching(server, owner, 'Nimbara');
  const { applicationNo, admin } = await filedMatter(server);
  await advertise(server, [{ mark: 'NYMBARA', applicationNo }]);

  const page = await openAs(owner, `/alerts/${(await watch.alerts())[0]?.id}`);
  await press(page, 'Oppose this mark');
  await fillFields(page, { 'Why you object': 'We have used ours since 2019' });
  await press(page, 'Review and pay');
  await expect(page.getByText('You pay nothing until it has.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Ask the office to confirm');
  await expect(page.getByText('We have your request')).toBeVisible();
  await press(page, 'Go to Home');

  const [review] = (await admin.call(conflictsApi.list)).items;
  await admin.call(conflictsApi.decide, { params: { reviewId: review?.id }, body: { decision: 'accepted' } });
  await press(page, 'Continue NYMBARA');
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\//);
  await expect(page.getByRole('main')).toContainText('We have used ours since 2019');
});
