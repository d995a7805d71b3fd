import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { ErrorState } from '@/components/common/States';
import { http } from '@/lib/api/client';
import { createDraft } from '@/lib/drafts/drafts';
import { navigationRef, resetToPath } from '@/lib/navigation/navigate';
import { fetchCatalogue } from '@/services/catalogueApi';
import { startDemoServer } from '@mohar/test/screens/demoServer';
import { renderApp } from '@mohar/test/screens/index';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { ENTRY_PATHS, routesFor } from '@/lib/navigation/routes';

jest.mock('expo-audio', () => ({}));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };
// Between the two presets, each role has a turn on each.
const WINDOWS =
  Platform.OS === 'ios' ? { applicant: TABLET, expert: PHONE } : { applicant: PHONE, expert: TABLET };

/** Without these, the screens would only ask which record is meant. */
const QUERIES = { BookCall: '?matterId=:matterId', LogAlert: '?watchId=:watchId' };

let demo;
beforeAll(async () => {
  demo = await startDemoServer();
  http.defaults.adapter = demo.adapter;
});
afterAll(() => demo.stop());

/** A record for each parameter of a path, and words of that record which its screen must show. */
function examplesFor(screenName: string, draft) {
  const { objected, unfiled, registered, drafted, watch, alert, picture, call, withoutCall, client } =
    demo.records;
  const matter =
    {
      Renew: registered,
      Maintain: registered,
      AmendParticulars: unfiled,
      FilingSheet: unfiled,
      BookCall: withoutCall,
      Drafting: drafted,
      Version: drafted,
    }[screenName] ?? objected;
  return {
    matterId: [matter.id, matter.title],
    threadId: [matter.threadId, matter.title],
    clientId: [client.id, client.name],
    versionId: [drafted.versionId, 'Waiting for approval'],
    watchId: [watch.id, watch.subject],
    alertId: [alert.id, alert.conflictingName],
    copyId: [demo.records.copy.id, demo.records.copy.seller],
    documentId: [picture.id, picture.name],
    consultationId: [call.id, 'Join'],
    draftId: [draft?.id, draft?.packageName],
    service: ['trademark', draft?.packageName],
    document: ['privacy', 'Privacy'],
  };
}

/** The words that a screen reader can reach. Words outside a Text only warn in a browser, but fail on a phone. */
function wordsIn(node, parentType?: string): string[] {
  if (typeof node === 'string') {
    if (parentType !== 'Text') throw new Error(`“${node}” is outside a Text`);
    return [node];
  }
  if (node.props['aria-hidden']) return [];
  if (node.props.role === 'progressbar' && node.props['aria-valuenow'] === undefined)
    throw new Error('Still loading');
  return node.children.flatMap((child) =>
    wordsIn(child, typeof node.type === 'string' ? node.type : parentType),
  );
}

async function expectToOpen({ name, path }, draft?) {
  const examples = examplesFor(name, draft);
  const needed = [];
  const link = (path + (QUERIES[name] ?? '')).replace(/:(\w+)/g, (_whole, parameter) => {
    if (!examples[parameter]) throw new Error(`${name} needs an example of ${parameter}`);
    needed.push(examples[parameter][1]);
    return examples[parameter][0];
  });
  await act(async () => resetToPath(link));
  await waitFor(() => {
    expect([navigationRef.getCurrentRoute().name, demo.traffic.waiting]).toEqual([name, 0]);
    const { key } = navigationRef.getCurrentRoute();
    const [scene] = screen.root.findAll(({ props }) => props.route?.key === key, { deep: false });
    const words = wordsIn(scene);
    expect(words.length).toBeGreaterThan(2);
    for (const text of needed) expect(words.join('')).toContain(text);
    expect(scene.findAllByType(ErrorState).map(({ props }) => props.error)).toEqual([]);
  }).catch((error) => {
    throw new Error(`${name}: ${error.message}`);
  });
}

let complaints;
beforeEach(() => {
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});
afterEach(() => {
  const logged = complaints.flatMap(({ mock }) => mock.calls.splice(0).map(([message]) => String(message)));
  expect(logged.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
  expect(demo.traffic.refusals.splice(0)).toEqual([]);
});

test.each(['applicant', 'expert'])(
  "each of an %s's screens shows the real server's demo data",
  async (role) => {
    Dimensions.set({ window: WINDOWS[role] });
    await renderApp({ session: demo[role] });
    const offer = (await fetchCatalogue()).find(
      ({ variant, feeTier }) => variant === 'mark' && feeTier === 'small',
    );
    const draft = await createDraft(offer, { intake: sampleTrademark() });
    const brand = await createDraft(offer, {
      isBrand: true,
      intake: { classes: [{ niceClass: 30, name: true }] },
    });
    await createDraft(offer, { intake: sampleTrademark(), partOf: brand.id });
    for (const route of routesFor(role))
      await expectToOpen(route, route.name === 'BrandCheckout' ? brand : draft);
  },
);

test('each screen that needs no sign-in opens', async () => {
  await renderApp({ role: null });
  const entries = Object.entries(ENTRY_PATHS).map(([name, path]) => ({ name, path }));
  for (const route of [...entries, ...routesFor(undefined)]) await expectToOpen(route);
});
