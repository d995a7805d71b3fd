import { documentsApi } from '@mohar/domain/documents/contract';
import { brandsApi } from '@mohar/domain/brands/contract';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { SAMPLE_OWNER, samplePatent, sampleTrademark } from '@mohar/test/support/intakes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { currentSession } from '@/lib/api/session';
import { choosePackage } from '@/lib/drafts/draftActions';
import { createDraft, draftStore, readDraft, saveDraft } from '@/lib/drafts/drafts';
import { termsOf } from '@/lib/drafts/purchaseOf';
import { goBack } from '@/lib/navigation/navigate';
import { fileStore } from '@/lib/offline/files';
import { fakeServer, press, renderApp, sessionOf } from '@mohar/test/screens/index';
import { sampleMatter } from '@mohar/test/screens/matters';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ uri: 'file:///logo.png', name: 'logo.png', mimeType: 'image/png', size: 3 }],
  }),
}));
jest.mock('@/lib/files/deviceFiles', () => ({
  ...jest.requireActual('@/lib/files/deviceFiles'),
  readBytes: async () => new Uint8Array([1, 2, 3]),
}));

const ID = '0b6f7c1e-3a52-4f0e-9d11-5c2a8e7b4d90';
const TRADEMARK = {
  id: ID,
  serviceType: 'trademark',
  name: 'File',
  grants: 'filing',
  variant: 'mark',
  feeTier: 'small',
};

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openDraft(offer, intake) {
  currentSession.set(sessionOf('applicant'));
  const { id } = await createDraft(offer, { intake });
  await renderApp({ path: `/intake/${id}` });
  return id;
}

const expectSaved = (id, draft) => waitFor(async () => expect(await readDraft(id)).toMatchObject(draft));

test('words and a logo entered offline survive a restart, until the draft is discarded', async () => {
  fakeServer.setReachable(false);
  const id = await openDraft(TRADEMARK);
  await type('Mark text', 'Kaapi Katte');
  await press('Upload Logo');
  await press(/^Files/);
  await expectSaved(id, { title: 'Kaapi Katte', files: [{ name: 'logo.png' }] });

  screen.unmount();
  await renderApp({ path: `/intake/${id}` });
  expect(await screen.findByLabelText('Mark text')).toHaveDisplayValue('Kaapi Katte');
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Asha Rao');
  expect(screen.getByText('logo.png')).toBeOnTheScreen();

  const { logoDocumentId } = (await readDraft(id)).intake;
  expect([...(await fileStore.get(logoDocumentId))]).toEqual([1, 2, 3]);
  await press('Discard draft');
  await press('Discard');
  await waitFor(async () => expect(await readDraft(id)).toBeNull());
  expect(await fileStore.get(logoDocumentId)).toBeNull();
});

test.each([
  ['fills in an untouched owner', 'Mark text', 'Kaapi Traders'],
  ['leaves alone an owner who is being typed', 'City or town', 'Asha Rao'],
])('a late reply about the last filing %s', async (_case, typedInto, legalName) => {
  let reply;
  const replied = new Promise((resolve) => (reply = resolve));
  fakeServer.on(paperworkApi.lastOwner, () => replied);
  const id = await openDraft(TRADEMARK);
  await type(typedInto, 'Pune');
  await act(async () => {
    const owner = { ...SAMPLE_OWNER, ownerName: 'Kaapi Traders' };
    reply({ owner, recent: [owner] });
    for (let turn = 0; turn < 3; turn++) await new Promise((resolve) => setTimeout(resolve));
  });
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(legalName);
  expect(screen.getByLabelText(typedInto)).toHaveDisplayValue('Pune');
  await expectSaved(id, { intake: { ownerName: legalName } });
});

test('a copied intake says when its logo has left the vault', async () => {
  fakeServer.on(documentsApi.get, () => Promise.reject(notFound('document')));
  const id = await openDraft(TRADEMARK, sampleTrademark({ logoDocumentId: ID }));
  expect(await screen.findByText('This file is no longer in the vault.')).toBeOnTheScreen();
  await press('Choose another');
  await expectSaved(id, { intake: { logoDocumentId: null } });
});

test("a patent's draft follows its inventors and its package", async () => {
  const id = await openDraft({ ...TRADEMARK, serviceType: 'patent', variant: 'provisional' }, samplePatent());
  await press('Add an inventor');
  await type('Inventor 2 name', 'Ravi Menon');
  await press('Remove inventor 1');
  await expectSaved(id, { intake: { inventors: [{ name: 'Ravi Menon', nationality: 'Indian' }] } });
  await saveDraft(id, { variant: 'complete' });
  await expectSaved(id, { intake: { specification: 'complete' } });
});

describe('a draft with an unpaid order', () => {
  const classes = [30, 43].map((niceClass) => ({
    niceClass,
    name: true,
    description: 'Coffee of all kinds',
  }));
  const cancelled = () => fakeServer.requests(ordersApi.cancel).map(({ params }) => params.orderId);

  async function openOrdered(isBrand) {
    currentSession.set(sessionOf('applicant'));
    for (const endpoint of [ordersApi.get, ordersApi.cancel])
      fakeServer.on(endpoint, () => ({ id: ID, status: cancelled().length > 0 ? 'failed' : 'pending' }));
    fakeServer.on(ordersApi.lookUp, () => Promise.reject(conflict('provider_down', 'Try later.')));
    const brand =
      isBrand && (await createDraft(TRADEMARK, { isBrand, intake: { ...sampleTrademark(), classes } }));
    const ordered = await createDraft(TRADEMARK, { intake: sampleTrademark(), partOf: brand.id });
    await saveDraft(ordered.id, { orderId: ID, orderedTerms: termsOf(ordered) });
    await renderApp({ path: `/intake/${(brand || ordered).id}` });
    return brand || ordered;
  }

  const changePackage = (draft) => act(() => choosePackage(draft, { ...TRADEMARK, id: 'defend' }));

  test.each([
    ['a brand’s typing', true, () => type('Mark text', 'Kaapi Kattey')],
    ['a brand’s smaller budget', true, () => press('On a small budget?').then(() => press(/^Keep only/))],
    ['a brand’s new owner', true, () => press('Add another owner')],
    ['a brand’s new package', true, changePackage],
    ['one mark’s typing', false, () => type('Mark text', 'Kaapi Kattey')],
    ['one mark’s new package', false, changePackage],
  ])('loses the order to %s, even with the provider down', async (_edit, isBrand, edit) => {
    fakeServer.on(brandsApi.estimate, { offer: TRADEMARK });
    const draft = await openOrdered(isBrand);
    await screen.findByText('Draft saved on this device');
    expect(cancelled()).toEqual([]);
    await edit(draft);
    await waitFor(() => expect(cancelled()).toContain(ID));
  });

  test.each([true, false])('cannot be edited once its transfer is sent (brand: %s)', async (isBrand) => {
    fakeServer.on(transfersApi.ways, { gateway: true, transfer: true });
    fakeServer.on(transfersApi.get, { transfer: { state: 'reported' } });
    await openOrdered(isBrand);
    expect(await screen.findByText(/cannot change while we check your transfer/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mark text')).toBeNull();
    expect(cancelled()).toEqual([]);
  });
});

describe('the expert', () => {
  beforeEach(() => {
    const intake = sampleTrademark({ applicantType: 'startup', legalForm: 'company' });
    const paperwork = { paperRequests: [], amendment: { status: 'pending', askedChange: null } };
    fakeServer.on(overviewApi.matter, sampleMatter({ intake, paperwork }));
  });

  test('is warned of a changed fee, and asked before an amendment is lost', async () => {
    await renderApp({ path: `/matters/${ID}/amend`, role: 'expert' });
    await press('Review changes');
    expect(await screen.findByText('Change at least one particular first')).toBeOnTheScreen();
    await press('Applicant type: Startup');
    fireEvent.press(await screen.findByRole('radio', { name: /^Other organisation/ }));
    await press('Review changes');
    expect(await screen.findByText('The government fee changes')).toBeOnTheScreen();
    act(goBack);
    await press('Keep editing');
    expect(await screen.findByText('The government fee changes')).toBeOnTheScreen();
  });

  test('copies a value from the filing sheet', async () => {
    const sections = [{ title: 'Mark', entries: [{ label: 'Trade mark', value: 'Kaapi Katte' }] }];
    fakeServer.on(paperworkApi.filingSheet, { form: 'Form TM-A', sections });
    await renderApp({ path: `/matters/${ID}/filing-sheet`, role: 'expert' });
    await press('Copy Trade mark');
    expect(await screen.findByText('Trade mark · copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('Kaapi Katte');
    expect(await screen.findByText('Your client has not approved your amendment')).toBeOnTheScreen();
  });
});

test('a draft that is opened again while it is being saved has its latest answers', async () => {
  currentSession.set(sessionOf('applicant'));
  const { id } = await createDraft(TRADEMARK, { intake: { markText: 'Kav' } });
  void saveDraft(id, { intake: { markText: 'Kaveri' } });
  expect(await draftStore.list()).toMatchObject([{ intake: { markText: 'Kaveri' } }]);
});
