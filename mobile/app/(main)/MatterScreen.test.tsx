import { consoleApi } from '@mohar/domain/console/contract';
import { notFound } from '@mohar/domain/contract/refusal';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi, RECENT_EVENTS } from '@mohar/domain/overview/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServer, press, renderApp, shows } from '@mohar/test/screens/index';
import { sampleHome, sampleMatter } from '@mohar/test/screens/matters';
import { listedBy } from '@mohar/test/screens/replies';

const filed = sampleMatter({ status: 'filed', applicationNo: '5123456', filedAt: '2026-01-04T19:00:00Z' });

beforeEach(() => {
  fakeServer.on(overviewApi.home, sampleHome());
  fakeServer.on(overviewApi.matter, filed);
  fakeServer.on(mattersApi.list, { items: [listedBy(mattersApi.list, filed)], next: null });
  fakeServer.on(mattersApi.counts, { counts: [{ type: 'trademark', status: 'filed', count: 1 }] });
});

test('Home invites a first filing, and promises SMS when notifications are denied', async () => {
  fakeServer.on(notificationsApi.unregisterDevice, {});
  await renderApp({
    pushGateway: { requestToken: async () => null, unregister: jest.fn(), onReceive: () => jest.fn() },
  });
  await shows('Start your first filing');
  await shows('Reminders will also arrive by SMS');
});

test('a link filters the list, which opens the matter and its whole timeline', async () => {
  const event = (title) => ({ id: title, kind: 'entry', toStatus: null, title, at: filed.updatedAt });
  const timeline = Array.from({ length: RECENT_EVENTS }, (_, index) => event(`Entry ${index}`));
  fakeServer.on(overviewApi.matter, { ...filed, timeline });
  fakeServer.on(mattersApi.timeline, { items: [...timeline, event('The first entry')], next: null });
  await renderApp({ path: '/matters?status=filed&type=nonsense' });
  await press(/Kaapi Katte/);
  expect(fakeServer.requests(mattersApi.list).map(({ query }) => query)).toContainEqual({ status: 'filed' });
  await shows('You may now use ™ with this mark');
  expect(screen.getByLabelText('Examination, in progress')).toBeOnTheScreen();
  expect(screen.queryByText('Entry 3')).toBeNull();
  await press('View all of the timeline');
  await shows('The first entry');
});

test('an expert saves an unusual number despite the warning, and loses a reassigned matter', async () => {
  fakeServer.on(mattersApi.correct, listedBy(mattersApi.list, filed));
  const queued = {
    ...listedBy(consoleApi.queue, filed),
    band: 'no_date',
    deadline: null,
    hoursUnfiled: null,
  };
  fakeServer.on(consoleApi.queue, { items: [queued], next: null });
  await renderApp({ path: '/console', role: 'expert' });
  await press(/Kaapi Katte/);
  await press('More actions');
  await press('Correct a number or date');
  fireEvent.changeText(await screen.findByLabelText('Application number'), 'tm 77');
  await shows(/usually seven digits/);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'As on the receipt');
  await press('Save correction');
  await waitFor(() =>
    expect(fakeServer.requests(mattersApi.correct).map(({ body }) => body)).toEqual([
      { applicationNo: 'TM77', reason: 'As on the receipt' },
    ]),
  );

  fakeServer.on(overviewApi.matter, () => Promise.reject(notFound('matter')));
  fakeServer.emit(connectionEvents.stale, { resources: ['matters'] });
  await shows('We could not find that matter');
  expect(screen.queryByText('Chat with client')).toBeNull();
});

test('opening a matter reads its notifications, and its legal words are explained', async () => {
  fakeServer.on(overviewApi.matter, { ...filed, status: 'objected', hasUnreadNotifications: true });
  fakeServer.on(notificationsApi.markAllRead, {});
  const link = `/matters/${filed.id}`;
  await renderApp({ path: link });
  await press('Explain these words');
  await shows(/is not a refusal/);
  expect(screen.queryByText('Stamp paper')).toBeNull();
  expect(fakeServer.requests(notificationsApi.markAllRead)).toMatchObject([{ query: { link } }]);
});

test('an advertised mark leads with that stage, though its status is still Objected', async () => {
  const steps = [{ id: 's1', step: 'advertised', happenedOn: '2027-01-04' }];
  fakeServer.on(overviewApi.matter, {
    ...filed,
    status: 'objected',
    docketStage: 'advertised',
    docket: { ...filed.docket, steps },
  });
  await renderApp({ path: `/matters/${filed.id}` });
  await shows('Advertised');
  expect(screen.queryByText('Objected')).toBeNull();
});
