import { logosApi } from '@mohar/domain/journal/logos-contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServer, renderApp } from '@mohar/test/screens/index';

const logo = {
  id: '3f0c8a52-6f0e-4c59-9a51-0d5c1f1f7a01',
  applicationNo: '7100003',
  mark: '',
  readFromPicture: false,
  classes: [30],
  proprietor: 'Rival Foods LLP',
  goods: 'Tea',
  journalNo: 2290,
  journalPage: 12,
  publishedOn: '2026-12-07',
  pictureUrl: '/api/picture',
};

test('an expert opens a logo and types its words', async () => {
  fakeServer.on(logosApi.list, { items: [logo], next: null });
  fakeServer.on(logosApi.counts, {
    piles: { wordless: 1, worded: 0, reviewed: 0 },
    classes: [{ niceClass: 30, count: 1 }],
    hasWatches: true,
  });
  fakeServer.on(logosApi.watches, { items: [], next: null });
  fakeServer.on(logosApi.typeWords, {});
  await renderApp({ path: '/console/logos', role: 'expert' });

  expect(await screen.findByText('Journal 2290 · oppose by 7 Apr 2027')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Rival Foods LLP'));
  fireEvent.press(await screen.findByText('Type its words'));
  fireEvent.changeText(await screen.findByLabelText('Words'), ' लक्ष्मी ');
  fireEvent.press(screen.getByText('Save and check'));
  await waitFor(() => expect(screen.queryByText('Save and check')).toBeNull());
  expect(fakeServer.requests(logosApi.typeWords)).toMatchObject([{ body: { words: 'लक्ष्मी' } }]);
});
