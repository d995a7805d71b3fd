import { overviewApi } from '@mohar/domain/overview/contract';
import { membershipsApi } from '@mohar/domain/people/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeServer, renderApp, renderScreen } from '@mohar/test/screens/index';
import { sampleHome } from '@mohar/test/screens/matters';
import HomeScreen from './HomeScreen';

test('“Needs you” shows three matters, and unfolds the rest in place', async () => {
  const items = [1, 2, 3, 4, 5].map((n) => ({ matterId: `m${n}`, title: `Mark ${n}`, kind: 'version' }));
  const counts = { all: 5, active: 5, infoNeeded: 0, registered: 0 };
  fakeServer.on(overviewApi.home, sampleHome({ needs: { count: 5, items }, counts }));
  await renderScreen(<HomeScreen />);
  expect(await screen.findAllByText(/^Mark \d/)).toHaveLength(3);
  fireEvent.press(screen.getByRole('button', { name: '2 more matters need you' }));
  expect(screen.getAllByText(/^Mark \d/)).toHaveLength(5);
  expect(screen.queryByText(/more matters? needs? you/)).toBeNull();
});

test('More leaves out a password with no address to go with it, and a switch with one account', async () => {
  fakeServer.on(membershipsApi.list, { accounts: [{ id: 'a1' }], invitations: [] });
  await renderApp({ path: '/more', user: { email: null } });
  await screen.findByText('Devices');
  expect(screen.queryByText(/^(Password|Switch account)$/)).toBeNull();
});

test('More offers both to someone who can use them', async () => {
  fakeServer.on(membershipsApi.list, { accounts: [{ id: 'a1' }, { id: 'a2' }], invitations: [] });
  await renderApp({ path: '/more', user: { email: 'asha@example.com' } });
  expect(await screen.findByText('Switch account')).toBeOnTheScreen();
  expect(screen.getByText('Password')).toBeOnTheScreen();
});
