import { catalogueApi, type Package } from '@mohar/domain/catalogue/contract';
import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { startSession } from '@/lib/api/session';
import { createDraft, discardDraft, draftStore, readDraft, saveDraft } from '@/lib/drafts/drafts';
import { fileStore } from '@/lib/offline/files';
import { recordStore } from '@/lib/offline/records';
import { fakeServer, press, renderApp } from '@mohar/test/screens/index';
import { listedBy } from '@mohar/test/screens/replies';
import { sessionOf } from '@mohar/test/screens/people';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), dismissAuthSession: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CALL: Package = {
  id: 'call',
  serviceType: 'consult',
  grants: 'call',
  variant: 'half_hour',
  feeTier: null,
  feeBand: null,
  covers: [],
  name: '30-minute consultation',
  audience: 'For anyone',
  inclusions: ['One call'],
  exclusions: ['Drafting'],
  priceInr: 129900,
  govFeeInr: 0,
  active: true,
};
const SMALL: Package = {
  ...CALL,
  id: 'small',
  serviceType: 'trademark',
  grants: 'filing',
  name: 'Trademark filing',
};
const COMPANY: Package = { ...SMALL, id: 'company', name: 'Filing for companies', priceInr: 1029900 };
const feesOf = (amountInr: number) => ({ amountInr, serviceFeeInr: amountInr, govFeeInr: 0, taxes: [] });
const quoteOf = ({ name, priceInr }: Package) => ({
  title: 'Kaveri',
  packageName: name,
  summary: [],
  exclusions: [],
  fees: feesOf(priceInr),
});
const PENDING = { id: 'order', title: 'Kaveri', amountInr: 129900, status: 'pending', setback: null };
const PAID = { ...PENDING, status: 'paid', paidAt: '2027-01-05T10:00:00Z', link: '/spending' };

let closeBrowser = () => {};

beforeEach(async () => {
  jest.clearAllMocks();
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(
      () =>
        new Promise(
          (resolve) => (closeBrowser = () => resolve({ type: 'success', url: 'mohar://checkout' })),
        ),
    );
  fakeServer.on(catalogueApi.list, { items: [CALL, SMALL, COMPANY], next: null });
  fakeServer.on(ordersApi.quote, quoteOf(CALL));
  for (const endpoint of [ordersApi.place, ordersApi.get, ordersApi.lookUp]) fakeServer.on(endpoint, PENDING);
  fakeServer.on(ordersApi.startPayment, { pageUrl: 'https://pay.test/1' });
  fakeServer.on(invoicesApi.link, { url: '/invoice' });
  fakeServer.on(spendingApi.list, {
    items: [
      {
        ...listedBy(spendingApi.list, PAID),
        serviceType: 'consult',
        fees: feesOf(129900),
        invoiceSerial: 'INV/26-27/000001',
      },
    ],
    next: null,
    summary: {
      year: 2026,
      years: [2026],
      totalInr: 129900,
      govFeesInr: 0,
      serviceFeesInr: 129900,
      orderCount: 1,
      months: [{ month: '2027-01-01', totalInr: 129900 }],
    },
  });
  await startSession(sessionOf('applicant'));
});

test('pays in the in-app browser, believes only the server, and shares the invoice', async () => {
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  await press('Pay ₹1,299.00');
  await waitFor(() =>
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://pay.test/1',
      'mohar://checkout',
      expect.anything(),
    ),
  );
  expect(await draftStore.list()).toMatchObject([{ orderId: 'order' }]);
  closeBrowser();
  expect(await screen.findByText('No payment received yet')).toBeOnTheScreen();

  await press('Pay ₹1,299.00');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalledTimes(2));
  fakeServer.on(ordersApi.get, PAID);
  fakeServer.emit(connectionEvents.stale, { resources: ['orders'] });
  await waitFor(async () => expect(await draftStore.list()).toEqual([]));
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  closeBrowser();

  await press(/Kaveri/);
  await press('Share invoice');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/INV-26-27-000001\.pdf$/),
      expect.anything(),
    ),
  );
});

test('offers the package that fits, keeps the draft, and opens no page at a price that was not shown', async () => {
  const { id } = await createDraft(SMALL, { intake: { markText: 'Kaveri' } });
  fakeServer.on(ordersApi.quote, ({ body }) => {
    if (body.packageId === SMALL.id)
      throw conflict('wrong_package', 'Companies pay more.', { packageId: COMPANY.id });
    return quoteOf(COMPANY);
  });
  await renderApp({ path: `/checkout/${id}` });
  await press('Switch to this package');
  await press('Pay ₹10,299.00');
  expect(await screen.findByText(/price has just changed to ₹1,299.00/)).toBeOnTheScreen();
  expect(fakeServer.requests(ordersApi.place)).toMatchObject([
    { body: { draftId: id, packageId: COMPANY.id, intake: { markText: 'Kaveri' } } },
  ]);
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('when no payment page has opened, nobody is told that they may have paid', async () => {
  fakeServer.on(ordersApi.startPayment, () => {
    throw conflict('provider_down', 'The payment page could not be opened.');
  });
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  await press('Pay ₹1,299.00');
  await screen.findByText('The payment page could not be opened.');
  await waitFor(() => expect(fakeServer.requests(ordersApi.get)).not.toEqual([]));
  await screen.findByRole('button', { name: 'Pay ₹1,299.00' });
  expect(screen.queryByText(/If you have just paid/)).toBeNull();

  fakeServer.setReachable(false);
  await press('Pay ₹1,299.00');
  expect(await screen.findByText('Your draft is saved on this device.')).toBeOnTheScreen();
});

test('a package tapped before the draft has loaded still changes that draft', async () => {
  const { id } = await createDraft(SMALL, { title: 'Kaveri', intake: { markText: 'Kaveri' } });
  const slowList = jest.spyOn(draftStore, 'list').mockReturnValue(new Promise(() => {}));
  await renderApp({ path: `/packages/trademark?draftId=${id}` });
  await press(/Filing for companies/, 'radio');
  slowList.mockRestore();
  await waitFor(async () => expect(await draftStore.list()).toMatchObject([{ id, packageId: COMPANY.id }]));
});

test('says when payments are not set up, and keeps no draft for a mere look', async () => {
  fakeServer.on(ordersApi.quote, () => {
    throw new Refusal(503, { code: 'payments_not_set_up', message: 'Payments are not set up yet.' });
  });
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  expect(await screen.findByText('Payments are not set up yet.')).toBeOnTheScreen();
  await press('Back');
  await waitFor(async () => expect(await draftStore.list()).toEqual([]));
});

test('the picker opens offline from what an earlier start kept, and Checkout asks for a connection', async () => {
  await renderApp({ path: '/more' });
  await waitFor(async () => expect(String(await recordStore('cache').list())).toContain(CALL.name));
  screen.unmount();
  fakeServer.setReachable(false);
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
});

test('at the next start a paid draft goes with its files, also when an earlier order took the payment', async () => {
  const [paid, unpaid] = [await createDraft(SMALL), await createDraft(SMALL)];
  await fileStore.put('logo', new Uint8Array([1]));
  await saveDraft(paid.id, {
    orderId: 'retry',
    files: [{ keptId: 'logo', name: 'logo.png', mime: 'image/png', sizeBytes: 1, sha256: '' }],
  });
  await saveDraft(unpaid.id, { orderId: 'timed-out' });
  const orders: Record<string, object> = {
    order: PAID,
    retry: { status: 'failed', setback: 'superseded', supersededBy: 'order' },
    'timed-out': { status: 'failed', setback: 'timed_out' },
  };
  fakeServer.on(ordersApi.get, ({ params }) => orders[params.orderId]);
  await renderApp({ path: '/more' });
  await waitFor(async () => expect(await draftStore.list()).toMatchObject([{ id: unpaid.id }]));
  expect(await fileStore.get('logo')).toBeNull();
});

test('a burst of typing shares one write, and a late save does not bring a draft back', async () => {
  const { id } = await createDraft(SMALL);
  const writing = jest.spyOn(draftStore, 'put');
  void saveDraft(id, { orderId: 'order' });
  for (const title of ['K', 'Ka', 'Kav']) void saveDraft(id, { title });
  expect(await readDraft(id)).toMatchObject({ title: 'Kav', orderId: 'order' });
  expect(writing).toHaveBeenCalledTimes(1);
  await Promise.all([saveDraft(id, { title: 'Kave' }), discardDraft(id), saveDraft(id, { title: 'Kaver' })]);
  expect(await readDraft(id)).toBeNull();
});

test('someone who loses the signal on the payment page is told not to pay again', async () => {
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  await press('Pay ₹1,299.00');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(fakeServer.requests(ordersApi.get)).not.toEqual([]));
  fakeServer.setReachable(false);
  closeBrowser();
  expect(await screen.findByText(/do not pay again/)).toBeOnTheScreen();
});

test('Checkout, opened again after paying, does not ask for the price of the paid draft', async () => {
  const { id } = await createDraft(CALL);
  await saveDraft(id, { orderId: 'order' });
  fakeServer.on(ordersApi.get, PAID);
  await renderApp({ path: `/checkout/${id}` });
  await screen.findByRole('button', { name: /Kaveri/ });
  expect(fakeServer.requests(ordersApi.quote)).toEqual([]);
});

test('the price is not asked again when news of the payment overtakes the reading of its order', async () => {
  await renderApp({ path: '/packages/consult' });
  await press(/30-minute consultation/, 'radio');
  await press('Pay ₹1,299.00');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(fakeServer.requests(ordersApi.get)).not.toEqual([]));
  const quotes = fakeServer.requests(ordersApi.quote).length;
  const answers: (() => void)[] = [];
  fakeServer.on(ordersApi.get, () => new Promise((resolve) => answers.push(() => resolve(PAID))));
  closeBrowser();
  await waitFor(() => expect(answers).not.toEqual([]));
  await fakeServer.emit(connectionEvents.stale, { resources: ['orders'] });
  await waitFor(() => expect(screen.queryByText('Waiting for your payment')).toBeNull());
  fakeServer.on(ordersApi.get, PAID);
  for (const answer of answers) answer();
  await screen.findByRole('button', { name: /Kaveri/ });
  expect(fakeServer.requests(ordersApi.quote)).toHaveLength(quotes);
});
