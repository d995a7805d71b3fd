import { accountsApi } from '@mohar/domain/accounts/contract';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { appAge } from '@/lib/api/appAge';
import { fakeServer, press, renderApp, sessionOf, shows } from '@mohar/test/screens/index';

const user = { language: 'hi' };

test.each(['mizo', 'मिजोरम'])(
  'a state is found by “%s”, shown in Hindi and saved in English',
  async (search) => {
    const update = jest.fn(({ body }) => sessionOf('applicant', { ...user, ...body }).user);
    fakeServer.on(profileApi.update, update);
    await renderApp({ path: '/more/profile', user });
    await press(/^राज्य: /);
    fireEvent.changeText(await screen.findByLabelText('खोजें'), search);
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await press('मिज़ोरम', 'radio');
    await press('सेव करें');
    await shows('प्रोफ़ाइल सेव हो गई');
    expect(update.mock.calls[0][0].body.state).toBe('Mizoram');
  },
);

test.each([
  ['श्रीमती प्रिया त्रिपाठी', 'प्रि'],
  ['ज़ोया ख़ान', 'ज़ो'],
  ['श्रीधर राव', 'श्री'],
  ['Dr. Asha K Rao', 'AR'],
])('the avatar of %s shows %s', async (name, initials) => {
  await renderApp({ path: '/more', user: { ...user, name } });
  expect(await screen.findByText(initials, { includeHiddenElements: true })).toBeTruthy();
});

test('a browser’s stored name is worded in Hindi', async () => {
  const at = '2027-01-04T19:00:00.000Z';
  const items = [{ id: 's1', name: 'Chrome on Android', isCurrent: true, signedInAt: at, lastSeenAt: at }];
  fakeServer.on(profileApi.devices, { items, next: null });
  await renderApp({ path: '/more/devices', user });
  await shows('Android पर Chrome');
  await shows('5 जनवरी 2027 को साइन इन किया');
});

test.each(['terms', 'privacy'])('the Hindi %s page says that the English governs', async (document) => {
  const grievance = { name: 'R. Nair', email: 'care@example.com', phone: null };
  fakeServer.on(privacyApi.operator, { name: 'Seal LLP', address: 'Pune', grievance });
  await renderApp({ path: `/legal/${document}`, user });
  await shows(/हमारे शिकायत अधिकारी R. Nair हैं/);
  await shows(/अंग्रेज़ी में लिखी बात ही मानी जाएगी/);
});

test('the screens that stand in for the whole app follow the language switch', async () => {
  let stored = sessionOf('applicant', user).user;
  fakeServer.on(accountsApi.me, () => stored);
  fakeServer.on(profileApi.chooseLanguage, ({ body }) => (stored = { ...stored, language: body.language }));
  await renderApp({ path: '/more', user });
  await shows('महाराष्ट्र');
  stored = { ...stored, deletionRequestedAt: '2027-01-04T19:00:00.000Z' };
  fakeServer.emit(connectionEvents.stale, { resources: ['me'] });
  await shows('अपना खाता रखना चाहते हैं?');
  await press('English', 'radio');
  await shows('Keep your account?');

  await act(async () => appAge.set('too_old'));
  await shows('Time to update Mohar');
  await press('हिन्दी', 'radio');
  await shows('मोहर को अपडेट करना होगा');
});
