import { API_PREFIX } from '@mohar/domain/contract/endpoint';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { screen } from '@testing-library/react-native';
import { http } from '@/lib/api/client';
import { fakeServer, renderScreen } from '@mohar/test/screens/index';
import { sampleHome, sampleMatter } from '@mohar/test/screens/matters';
import { listedBy } from '@mohar/test/screens/replies';
import HomeScreen from './(main)/HomeScreen';
import MatterScreen from './(main)/MatterScreen';

/** The app asks for these whichever screen it shows. */
const SHELL = ['/me', '/me/accounts', '/notifications/unread'];

const nextCall = { id: 'c1', startsAt: '2027-01-08T05:30:00Z', expertName: 'Meera', expertIsInRoom: false };
const matter = sampleMatter({ nextCall });

const asked = new Set<string>();
const askedByScreen = () => [...asked].filter((path) => !SHELL.includes(path));

beforeAll(() => {
  http.interceptors.request.use((config) => {
    asked.add(String(config.url).replace(API_PREFIX, '').split('?')[0]);
    return config;
  });
});
beforeEach(() => {
  asked.clear();
  fakeServer.on(notificationsApi.unread, { total: 2, topics: [] });
});

test('Home is one request', async () => {
  const counts = { all: 1, active: 1, infoNeeded: 0, registered: 0 };
  fakeServer.on(
    overviewApi.home,
    sampleHome({ hasPaid: true, matters: [listedBy(mattersApi.list, matter)], counts, nextCall }),
  );
  await renderScreen(<HomeScreen />);
  await screen.findByText('Your call with Meera');
  await screen.findByText('Next renewal');
  expect(askedByScreen()).toEqual(['/overview']);
});

test('Matter detail is one request, and leaves unread what comes while it stands open', async () => {
  fakeServer.on(overviewApi.matter, matter);
  await renderScreen(<MatterScreen route={{ params: { matterId: matter.id } }} />);
  await screen.findByText('Your call with Meera');

  const waiting = { ...nextCall, expertIsInRoom: true };
  fakeServer.on(overviewApi.matter, { ...matter, nextCall: waiting, hasUnreadNotifications: true });
  fakeServer.emit(connectionEvents.stale, { resources: ['matters'] });
  await screen.findByText('Waiting for you now');
  expect(askedByScreen()).toEqual([`/matters/${matter.id}`]);
});
