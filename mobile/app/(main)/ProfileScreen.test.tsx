import { accountsApi } from '@mohar/domain/accounts/contract';
import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { newsApi } from '@mohar/domain/news/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { disk } from '@mohar/test/screens/fileSystem';
import { fakeServer, press, renderApp, shows } from '@mohar/test/screens/index';
import { sessionOf } from '@mohar/test/screens/people';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('an article opens in the in-app browser', async () => {
  const post = {
    id: 'p1',
    title: 'Fees change',
    summary: 'In April.',
    readingMinutes: 2,
    publishedAt: '2027-01-04T19:00:00Z',
  };
  fakeServer.on(newsApi.list, { items: [post], next: null });
  await renderApp({ path: '/news' });
  await shows('5 Jan 2027 · 2 min read');
  await press(/Fees change/);
  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/api\/news\/p1\/article\?language=en$/),
    expect.anything(),
  );
});

test('a number that has an account is explained, and another can be tried', async () => {
  fakeServer.on(profileApi.sendPhoneCode, {});
  fakeServer.on(profileApi.changePhone, () => {
    throw invalidFields({ phone: 'This number already has an account' });
  });
  await renderApp({ path: '/more/profile' });
  fakeServer.on(profileApi.sendProofCode, {});
  fakeServer.on(profileApi.proveByCode, { proof: 'a-proof' });
  await press('Change mobile number');
  await press('Send a code to +91 98765 43210');
  await type('6-digit code', '654321');
  await press('Continue');
  await type('New mobile number', '98765 43210');
  await press('Send code');
  await shows(/already uses this one/);
  await type('New mobile number', '07012345678');
  await press('Send code');
  await type('6-digit code', '123 456');
  await press('Confirm');
  await shows('This number already has an account');
  expect(fakeServer.requests(profileApi.changePhone)[0].body).toEqual({
    address: '+917012345678',
    code: '123456',
    proof: 'a-proof',
  });

  await press('Use another mobile number');
  await type('New mobile number', '7012345679');
  await press('Send code');
  await shows(/sent to \+91 70123 45679/);
  expect(screen.queryByText('This number already has an account')).toBeNull();
});

test('Profile sends only what was edited', async () => {
  fakeServer.on(profileApi.update, sessionOf('applicant', { name: 'Asha Menon' }).user);
  await renderApp({ path: '/more/profile', user: { businessName: 'Rao Textiles' } });
  await type('Your name', 'Asha Menon');
  await press('Save');
  await waitFor(() => expect(fakeServer.requests(profileApi.update)[0].body).toEqual({ name: 'Asha Menon' }));
});

test('new terms are put to someone who accepted older ones', async () => {
  fakeServer.on(profileApi.acceptTerms, sessionOf('applicant').user);
  await renderApp({ path: '/more', user: { termsToAccept: TERMS_VERSION } });
  await shows('Our terms have changed');
  fakeServer.on(accountsApi.me, sessionOf('applicant').user);
  await press('I accept');
  await waitFor(() => expect(screen.queryByText('Our terms have changed')).toBeNull());
  expect(fakeServer.requests(profileApi.acceptTerms)[0].body).toEqual({ version: TERMS_VERSION });
});

test('a short password is refused beside its field', async () => {
  await renderApp({ path: '/more/password', user: { email: 'asha@example.com', hasPassword: true } });
  await type('Current password', 'the old secret');
  await type('New password', 'short');
  await press('Change password');
  await shows('Use at least 8 characters');
});

test('other devices are signed out after a question', async () => {
  const times = { signedInAt: '2027-01-01T05:00:00Z', lastSeenAt: '2027-01-02T05:00:00Z' };
  const items = ['Pixel 8', 'iPad'].map((name, index) => ({
    id: name,
    name,
    isCurrent: index === 0,
    ...times,
  }));
  fakeServer.on(profileApi.devices, () => ({ items, next: null }));
  fakeServer.on(profileApi.signOutOthers, () => void items.pop());
  await renderApp({ path: '/more/devices' });
  await press('Sign out all others');
  await press('Sign them out');
  await waitFor(() => expect(screen.queryAllByText('iPad')).toHaveLength(0));
});

test('help, and the terms when signed out, name the operator and its grievance contact', async () => {
  const grievance = { name: 'R. Nair', email: 'care@example.com', phone: null };
  fakeServer.on(privacyApi.operator, { name: 'Seal LLP', address: 'Pune', grievance });
  await renderApp({ path: '/help' });
  await shows('Write to R. Nair');
  await press('Payments');
  await press(/Where is my invoice/);
  await shows(/^Under Spending/);
  screen.unmount();
  await renderApp({ path: '/legal/terms', role: null });
  await shows(/between you and Seal LLP, Pune/);
});

test('the export goes to the share sheet, and deleting needs a tick and then signs out', async () => {
  fakeServer.on(privacyApi.holdings, {
    activeMatters: 0,
    registrations: 2,
    documents: 0,
    upcomingCalls: 1,
    guests: 0,
    accountsJoined: 1,
  });
  fakeServer.on(privacyApi.exportLink, { url: '/api/exports/1' });
  fakeServer.on(privacyApi.requestDeletion, { purgeAt: '2027-01-21T05:00:00Z' });
  await renderApp({ path: '/more' });
  await press(/My data/);
  await press('Download my data');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    ),
  );
  expect(String(disk.get(shareAsync.mock.lastCall[0]))).toContain('/api/exports/1');
  await press('Delete my account');
  await shows('We cancel your upcoming call.');
  await shows('You leave the account that is shared with you.');
  expect(screen.queryByText(/are removed/)).toBeNull();

  await press('Delete my account');
  const submit = () => fireEvent.press(screen.getAllByRole('button', { name: 'Delete my account' }).at(-1));
  submit();
  await shows('Tick the box to confirm');
  fireEvent.press(screen.getByRole('checkbox'));
  submit();
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('someone who asked to be deleted is offered the way back, whatever link they open', async () => {
  await renderApp({ path: '/vault' });
  fakeServer.on(accountsApi.me, sessionOf('applicant', { deletionRequestedAt: '2027-01-07T19:00:00Z' }).user);
  fakeServer.emit(connectionEvents.stale, { resources: ['me'] });
  await shows(/erased on 22 January 2027/);
  expect(screen.getByRole('button', { name: 'Keep my account' })).toBeOnTheScreen();
});
