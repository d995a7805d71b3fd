import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { conflict } from '@mohar/domain/contract/refusal';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { type AlertDetail, alertEvents, alertsApi } from '@mohar/domain/watch/alerts-contract';
import { type AlertSummary, OPPOSITION_PACKAGE, type Watch, watchesApi } from '@mohar/domain/watch/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServer, press, renderApp } from '@mohar/test/screens/index';
import { sampleHome, sampleMatter } from '@mohar/test/screens/matters';
import { listedBy } from '@mohar/test/screens/replies';

const today = '2027-01-07';
const WATCHED = {
  id: '00000000-0000-4000-8000-000000000001',
  kind: 'trademark' as const,
  subject: 'Lakshmi',
  classes: [30],
  threadId: 'thread',
};
const SUMMARY: AlertSummary = {
  id: '00000000-0000-4000-8000-000000000002',
  watchId: WATCHED.id,
  conflictingName: 'LAXMI',
  source: 'Trade Marks Journal 2294, page 412',
  similarity: 0.94,
  foundAt: '2027-01-04T06:00:00Z',
  status: 'new',
  isUnread: true,
  opposeBy: '2027-05-04',
  isOpposed: false,
};
const WATCH: Watch = {
  ...WATCHED,
  ownerName: null,
  active: true,
  endsOn: '2027-01-20',
  createdAt: '2026-01-21T06:00:00Z',
  clientName: 'Asha Rao',
  expert: null,
  counts: { new: 1, escalated: 0, dismissed: 0, unread: 1 },
  latestAlerts: [],
  today,
};
const ALERT: AlertDetail = {
  ...SUMMARY,
  reasons: ['They sound the same'],
  note: null,
  loggedBy: null,
  applicationNo: '6100002',
  classes: [29, 30],
  advertisedOn: '2027-01-04',
  entry: {
    id: 'entry',
    proprietor: 'Rival',
    goods: 'Tea',
    status: null,
    filedOn: null,
    readFromPicture: true,
    pictureUrl: '/api/picture',
  },
  watch: { ...WATCHED, expertId: null, logoDocumentId: null },
  oppositions: [],
  today,
};

beforeEach(() => {
  fakeServer.on(watchesApi.list, { items: [WATCH], next: null });
  fakeServer.on(watchesApi.get, WATCH);
  fakeServer.on(watchesApi.unspent, { terms: 1 });
  fakeServer.on(alertsApi.list, { items: [SUMMARY], next: null });
  fakeServer.on(alertsApi.get, ALERT);
  fakeServer.on(alertsApi.read, {});
});

test('an alert arrives live, and opening it shows the logo and marks it read', async () => {
  await renderApp({ path: '/watch', role: 'applicant' });
  await screen.findByText('Ends soon');
  fakeServer.on(watchesApi.list, { items: [{ ...WATCH, latestAlerts: [SUMMARY] }], next: null });
  await fakeServer.emit(alertEvents.raised, SUMMARY);
  await press(/^LAXMI, 94% similar, New, unread/);
  expect(await screen.findByLabelText('The advertised logo')).toBeOnTheScreen();
  await screen.findByText('Last day to oppose: 4 May 2027');
  expect(fakeServer.requests(alertsApi.read)).toHaveLength(1);
});

test('Home leads to the watches with unread alerts, and from the last of them to all', async () => {
  fakeServer.on(
    overviewApi.home,
    sampleHome({ hasPaid: true, watch: { unreadAlerts: 1, activeWatches: 9 } }),
  );
  fakeServer.on(watchesApi.list, ({ query }) => ({ items: query.unreadOnly ? [] : [WATCH], next: null }));
  await renderApp({ path: '/', role: 'applicant' });
  await press(/Unread alerts/);
  await press('Show all watches');
  expect(await screen.findByText('Ends soon')).toBeOnTheScreen();
});

test('a watch on a mark starts with every class that the mark is held in', async () => {
  const held = (niceClass, rest = {}) => sampleMatter({ title: 'Lakshmi', niceClass, ...rest });
  fakeServer.on(overviewApi.matter, held(30));
  fakeServer.on(mattersApi.list, {
    items: [
      held(35, { title: 'LAKSHMI' }),
      held(3, { status: 'refused' }),
      held(9, { title: 'Lakshmi Gold' }),
    ].map((matter) => listedBy(mattersApi.list, matter)),
    next: null,
  });
  await renderApp({ path: `/watch/add?matterId=${held(30).id}`, role: 'applicant' });
  await screen.findByRole('checkbox', { name: /^Class 35/ });
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test.each(['', '/oppose'])(
  'a correction is shown before an opposition is bought, at alert%s',
  async (end) => {
    fakeServer.on(paperworkApi.lastOwner, { owner: null, recent: [] });
    fakeServer.on(alertsApi.get, { ...ALERT, corrigenda: 'Journal 2295: Class 35' });
    await renderApp({ path: `/alerts/${ALERT.id}${end}`, role: 'applicant' });
    await screen.findByText('A later Journal corrected this application');
    expect(screen.getByText('Journal 2295: Class 35')).toBeOnTheScreen();
    expect(screen.queryByText('There may be nothing to oppose')).toBeNull();
  },
);

test('a cancelled advertisement leads with Ask expert, on the alert and on the form, and keeps its last day', async () => {
  const offer = { ...OPPOSITION_PACKAGE, id: 'opposition', priceInr: 799900, active: true };
  fakeServer.on(catalogueApi.list, { items: [offer], next: null });
  fakeServer.on(paperworkApi.lastOwner, { owner: null, recent: [] });
  fakeServer.on(alertsApi.get, { ...ALERT, corrigenda: 'Journal 2295: Treated as cancelled' });
  fakeServer.on(alertsApi.escalate, { threadId: WATCHED.threadId });
  await renderApp({ path: `/alerts/${ALERT.id}`, role: 'applicant' });
  await screen.findByRole('button', { name: 'Oppose anyway' });
  expect(screen.getByText('There may be nothing to oppose')).toBeOnTheScreen();
  expect(screen.getByText(/last day to oppose is still 4 May 2027/)).toBeOnTheScreen();
  expect(screen.queryByText(/Oppose this mark|₹7,999/)).toBeNull();

  await press('Oppose anyway');
  await screen.findByRole('button', { name: 'Review and pay anyway' });
  expect(screen.getByText('There may be nothing to oppose')).toBeOnTheScreen();
  await press('Ask expert');
  await waitFor(() =>
    expect(fakeServer.requests(alertsApi.escalate)).toMatchObject([{ params: { alertId: ALERT.id } }]),
  );
});

test("the watched mark's owner opposes, not whoever filed last", async () => {
  const person = { ownerName: 'Asha Rao', address: '14, 3rd Cross' };
  const business = { ownerName: 'Rao Foods Private Limited', address: '4 Fort Road' };
  fakeServer.on(paperworkApi.lastOwner, { owner: person, recent: [person, business] });
  fakeServer.on(alertsApi.get, { ...ALERT, watch: { ...ALERT.watch, ownerName: 'Rao Foods Pvt. Ltd.' } });
  await renderApp({ path: `/alerts/${ALERT.id}/oppose`, role: 'applicant' });
  await screen.findByDisplayValue(business.address);
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(business.ownerName);
});

test('a paid term can be spent on a new watch or on a renewal', async () => {
  fakeServer.on(watchesApi.add, WATCH);
  fakeServer.on(watchesApi.renew, WATCH);
  await renderApp({ path: '/watch/add', role: 'applicant' });
  await fireEvent.changeText(await screen.findByLabelText('Mark'), ' Lakshmi ');
  await press('Choose classes');
  await fireEvent.changeText(await screen.findByLabelText('Search classes'), '30');
  await fireEvent.press(screen.getByRole('checkbox'));
  await press('Done');
  await press('Start watching');
  await press('Renew the watch on Lakshmi');
  await press('Use it');
  expect(await screen.findByText('Watch renewed')).toBeOnTheScreen();
  expect(fakeServer.requests(watchesApi.add)).toMatchObject([
    { body: { subject: 'Lakshmi', classes: [30] } },
  ]);
});

test('an opposition starts on the watched class and needs an address', async () => {
  fakeServer.on(paperworkApi.lastOwner, { owner: null, recent: [] });
  await renderApp({ path: `/alerts/${ALERT.id}/oppose`, role: 'applicant' });
  await screen.findByRole('button', { name: /^Class to oppose: Class 30/ });
  await press('Review and pay');
  expect(await screen.findByText('Enter the 6-digit PIN code')).toBeOnTheScreen();
});

test.each(['/console/watches', '/matters/matter'])(
  'from %s, a refused alert keeps what the expert typed',
  async (path) => {
    const { id, subject, endsOn } = WATCH;
    fakeServer.on(
      overviewApi.matter,
      sampleMatter({ today, watch: { watches: [{ id, subject, endsOn, newAlerts: 0 }] } }),
    );
    fakeServer.on(alertsApi.log, () => {
      throw conflict('watch_ended', 'This watch has just ended');
    });
    await renderApp({ path, role: 'expert' });
    if (path.startsWith('/matters')) await press('More actions');
    await press(/^Log an alert/);
    for (const [label, text] of Object.entries({
      'Conflicting name or title': 'Luxmi',
      Source: 'A shop',
      Similarity: '.9',
    }))
      await fireEvent.changeText(await screen.findByLabelText(label), text);
    await press('Send alert');
    await screen.findByText('This watch has just ended');
    expect(screen.getByDisplayValue('Luxmi')).toBeOnTheScreen();
    expect(fakeServer.requests(alertsApi.log)).toMatchObject([{ body: { watchId: id, similarity: 0.9 } }]);
  },
);
