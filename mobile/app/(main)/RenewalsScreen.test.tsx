import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { fakeServer, press, renderApp, shows } from '@mohar/test/screens/index';
import { sampleHome, sampleMatter } from '@mohar/test/screens/matters';
import { listedBy } from '@mohar/test/screens/replies';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const patent = sampleMatter({
  type: 'patent',
  right: 'patent',
  title: 'Solar dryer',
  niceClass: null,
  status: 'registered',
  orderId: null,
  registrationNo: '412345',
  registeredOn: '2021-01-10',
  expiresOn: '2040-03-05',
  paidUntil: '2027-03-05',
});
const yearlyFee = (feeTier, priceInr) => ({
  id: feeTier,
  serviceType: 'renewal',
  grants: 'renewal',
  variant: 'years_7_to_10',
  feeTier,
  name: 'Patent yearly fee',
  covers: [],
  inclusions: [],
  exclusions: [],
  priceInr,
  govFeeInr: priceInr - 129_900,
});

beforeEach(() => {
  fakeServer.on(overviewApi.home, sampleHome());
  fakeServer.on(overviewApi.matter, patent);
  fakeServer.on(catalogueApi.list, {
    items: [yearlyFee('small', 369_900), yearlyFee('other', 1_329_900)],
    next: null,
  });
  fakeServer.on(renewalsApi.list, {
    items: [listedBy(renewalsApi.list, { ...patent, group: 'open' })],
    next: null,
    today: patent.today,
    counts: [{ group: 'open', count: 1 }],
  });
});

test("a patent's yearly fee is priced by who owns it", async () => {
  fakeServer.on(ordersApi.quote, () => Promise.reject(conflict('off_sale', 'Not on sale now')));
  await renderApp({ path: '/renewals' });
  await shows('57 days left');
  await press('Pay year 8 Solar dryer');
  await press('Other organisation', 'radio');
  await shows('₹13,299.00');
  await press('Review and pay');
  await waitFor(() =>
    expect(fakeServer.requests(ordersApi.quote)[0].body).toMatchObject({
      packageId: 'other',
      intake: { registrationId: patent.id, runsFrom: '2027-03-05', applicantType: 'other' },
    }),
  );
});

test('a change that no package covers leads to a quote', async () => {
  await renderApp({ path: `/matters/${patent.id}/maintain` });
  await press('Ask for a quote');
  await shows('Send the request');
});

test.each([
  [{}, '12 GT Road'],
  [{ ownerName: 'Gill Agro', address: '3 Mall Road' }, '3 Mall Road'],
])('a change starts from the owner on record, or else from the last one given', async (intake, address) => {
  const mark = sampleMatter({ status: 'registered', expiresOn: '2031-03-05', intake });
  const offer = {
    ...yearlyFee(null, 219_900),
    id: 'change',
    grants: 'maintenance',
    variant: 'name_or_address',
  };
  fakeServer.on(overviewApi.matter, mark);
  fakeServer.on(catalogueApi.list, { items: [offer], next: null });
  const owner = { ownerName: 'Gill Foods', address: '12 GT Road' };
  fakeServer.on(paperworkApi.lastOwner, { owner, recent: [owner] });
  await renderApp({ path: `/matters/${mark.id}/maintain` });
  await press('Review and pay');
  await shows('Choose what has changed');
  expect(await screen.findByDisplayValue(address)).toBeOnTheScreen();
});

test('the form offers the expiry that fits, and keeps what was typed when the number is refused', async () => {
  fakeServer.on(renewalsApi.add, () =>
    Promise.reject(invalidFields({ registrationNo: 'You already have this number' })),
  );
  await renderApp({ path: '/renewals/add' });
  fireEvent.changeText(await screen.findByLabelText('Registration number'), '345 6789');
  fireEvent.changeText(screen.getByLabelText('Filing date'), '5/3/2018');
  fireEvent.changeText(screen.getByLabelText('Registration date'), '1/2/2020');
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '1/2/2030');
  await press('Use 5 Mar 2028');
  await press('Save registration');
  await shows('You already have this number');
  expect(fakeServer.requests(renewalsApi.add)).toMatchObject([
    { body: { registrationNo: '3456789', expiresOn: '2028-03-05' } },
  ]);
  expect(screen.getByDisplayValue('345 6789')).toBeOnTheScreen();
});

test("a file from the phone's picker is previewed and then imported, unless it is too large", async () => {
  const report = {
    counts: { faulty: 0, differs: 0, doubtful: 0, ready: 1, known: 0, queried: 0, undated: 0 },
    ...{ columns: [], statuses: [], attorneys: [], experts: [], questions: [], newClients: 0 },
    rows: [{ line: 2, sheet: null, outcome: 'ready', title: 'Chai Ghar', message: 'Trademark' }],
  };
  fakeServer.on(portfolioApi.imports, { items: [] });
  fakeServer.on(mattersApi.list, { items: [], next: null });
  fakeServer.on(mattersApi.counts, { counts: [] });
  fakeServer.on(portfolioApi.preview, report);
  fakeServer.on(portfolioApi.import, report);
  for (const size of [11e6, 900])
    getDocumentAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///marks.csv', name: 'marks.csv', size }],
    });
  await renderApp({ path: '/renewals/import' });
  await press(/Choose a spreadsheet/);
  await shows('Max 10 MB');
  expect(fakeServer.requests(portfolioApi.preview)).toEqual([]);
  await press(/Choose a spreadsheet/);
  await press('Add 1 matter');
  await shows('Added 1 matter');
  expect(fakeServer.requests(portfolioApi.import)).toHaveLength(1);
});

test('a paid renewal leads on to the one whose fee rises soonest', async () => {
  const mark = (title, expiresOn, group) => ({
    ...listedBy(renewalsApi.list, patent),
    id: title,
    type: 'trademark',
    right: 'trademark',
    title,
    paidUntil: null,
    underWay: [],
    expiresOn,
    group,
  });
  const items = [mark('Expired', '2026-12-01', 'overdue'), mark('Pressing', '2027-01-20', 'open')];
  const renewals = { underWay: [], isMuted: false, due: { today: patent.today, count: 2, items } };
  const intake = {
    registrationNo: '1234567',
    runsFrom: '2027-02-01',
    runsTo: '2037-02-01',
    period: 'on_time',
    lastDay: '2027-02-01',
  };
  const paid = sampleMatter({ type: 'renewal', kind: 'renewal', status: 'submitted', intake, renewals });
  fakeServer.on(overviewApi.matter, paid);
  await renderApp({ path: `/matters/${paid.id}` });
  expect(await screen.findByRole('button', { name: /^Renew / })).toHaveAccessibleName('Renew Pressing');
});

test('an expired mark stops asking to be renewed once that is paid for', async () => {
  const underWay = [{ id: patent.id, runsFrom: '2026-12-01', period: 'late' }];
  fakeServer.on(overviewApi.matter, {
    ...patent,
    type: 'trademark',
    right: 'trademark',
    paidUntil: null,
    expiresOn: '2026-12-01',
    renewals: { ...patent.renewals, underWay },
  });
  await renderApp({ path: `/matters/${patent.id}` });
  await shows(/^You have paid for its renewal/);
  expect(screen.queryByText(/can be renewed late/)).toBeNull();
});
