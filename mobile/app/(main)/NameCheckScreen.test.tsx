import { accountsApi } from '@mohar/domain/accounts/contract';
import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { classesApi } from '@mohar/domain/classes/contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { OFFICIAL_SEARCH_URL } from '@mohar/domain/name-check/wording';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { MatterNameCheck } from '@/components/nameCheck/MatterNameCheck';
import { fakeServer, press, renderApp, renderScreen, sessionOf } from '@mohar/test/screens/index';
import { sampleMatter } from '@mohar/test/screens/matters';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const NAME = { markText: 'Zorvia', niceClass: 30, description: 'chai' };
const SUMMARY = {
  ...NAME,
  checkedAt: '2027-01-07T05:00:00Z',
  risk: { level: 'unknown', title: 'Risk unknown', reasons: [] },
};
const REPORT = {
  ...SUMMARY,
  warnings: [],
  similarMarks: null,
  forgottenClasses: [],
  coverage: { entries: 0, missingJournals: [] },
};

const checked = () => fakeServer.requests(nameCheckApi.check).map(({ body }) => body);

test('a check waits for the suggested class, folds remote ones away and shares its PDF', async () => {
  fakeServer.on(classesApi.suggest, {
    suggestions: [
      { niceClass: 30, fit: 'likely', matchedWords: ['chai'], wordings: ['Tea'] },
      { niceClass: 21, fit: 'remote', matchedWords: [], wordings: [] },
    ],
  });
  fakeServer.on(nameCheckApi.check, REPORT);
  fakeServer.on(nameCheckApi.checkLink, { url: '/report' });
  await renderApp({ path: '/check-name', role: 'applicant' });
  await press('Check this name');
  expect(await screen.findByText('Enter the name that you want to check')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Brand name'), ' Zorvia ');
  fireEvent.changeText(screen.getByLabelText('What you sell or do'), 'chai');
  await press('Check this name');
  await press('Open IP India’s own search');
  expect(checked().at(0)).toEqual(NAME);
  expect(openBrowserAsync).toHaveBeenCalledWith(OFFICIAL_SEARCH_URL, expect.anything());

  expect(screen.queryByText(/^Class 21/)).toBeNull();
  await press('Less likely classes (1)');
  expect(screen.getByText(/^Class 21/)).toBeOnTheScreen();

  await press('Share PDF');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
      mimeType: 'application/pdf',
      dialogTitle: 'Name check - Zorvia.pdf',
    }),
  );
});

test('a visitor who is out of checks can still file, and finds the name in the form after signing in', async () => {
  fakeServer.on(nameCheckApi.checkAsVisitor, () => {
    throw new Refusal(429, { code: 'too_many_checks', message: 'Sign in to carry on now' });
  });
  fakeServer.on(nameCheckApi.check, REPORT);
  fakeServer.on(accountsApi.sendPhoneCode, {});
  fakeServer.on(accountsApi.verifyPhoneCode, { next: 'home', session: sessionOf('applicant') });
  fakeServer.on(catalogueApi.list, {
    items: [{ serviceType: 'trademark', grants: 'filing', variant: 'mark', feeTier: null, active: true }],
    next: null,
  });
  await renderApp({ path: '/check-name?niceClass=30', role: null });
  fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Zorvia');
  await press('Check this name');
  expect(await screen.findByText('Sign in to carry on now')).toBeOnTheScreen();
  expect(checked()).toEqual([]);

  await press('File this name');
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '9876543210');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  expect(await screen.findByLabelText('Mark text')).toHaveDisplayValue('Zorvia');
});

test('a check with no class asks for one', async () => {
  fakeServer.on(nameCheckApi.check, REPORT);
  await renderApp({ path: '/check-name?niceClass=46', role: 'expert' });
  fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Zorvia');
  await press('Check this name');
  fireEvent.press(await screen.findByText(/^Class 25/));
  expect(await screen.findByText('Risk unknown')).toBeOnTheScreen();
  expect(checked().at(0)).toEqual({ markText: 'Zorvia', niceClass: 25, description: null });
  expect(screen.queryByText('File this name')).toBeNull();
});

test('all 45 classes open with no server', async () => {
  fakeServer.setReachable(false);
  await renderApp({ path: '/classes', role: 'applicant' });
  expect(await screen.findAllByText(/^Class \d+ ·/)).toHaveLength(45);
});

test('an amended matter says that its report is of the mark as ordered, and checks the new one', async () => {
  fakeServer.on(nameCheckApi.check, { ...REPORT, markText: 'Velmora' });
  const intake = { ...NAME, type: 'trademark', markText: 'Velmora', ownerName: 'Asha Rao', pin: '560038' };
  const matter = sampleMatter({ intake, nameCheck: SUMMARY });
  await renderScreen(<MatterNameCheck matter={matter} />, { role: 'expert' });
  expect(await screen.findByText(/has changed since/)).toBeOnTheScreen();
  await press('Check again');
  expect(await screen.findByText('For “Velmora” in class 30')).toBeOnTheScreen();
  expect(checked().at(0)).toEqual({ ...NAME, markText: 'Velmora', matterId: matter.id });
});
