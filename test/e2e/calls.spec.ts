import { consultationsApi } from '@mohar/domain/consultations/contract';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { relayAccess } from '@mohar/server/src/consultations/room-pass';
import type { Page } from '@playwright/test';
import { bookedCall, buyCall } from '../support/calls';
import { hasCoturn, startCoturn } from '../support/coturn';
import { expectAccessible } from './accessibility';
import {
  countRelayCandidates,
  expectSilence,
  expectToHear,
  expectToSee,
  readMedia,
  watchConnections,
} from './call-media';
import { button } from './controls';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const BOTH = { permissions: ['camera', 'microphone'] };
const SETTINGS_HINT = 'Enable camera/mic in Settings';

async function join(page: Page, policy?: RTCIceTransportPolicy) {
  await watchConnections(page, policy);
  await button(page, 'Join').click();
}

test('check 11: with a booking 3 minutes away Join is enabled, and with the mic denied the call connects with the hint', async ({
  server,
  openAs,
}) => {
  const call = await bookedCall(server);
  call.goToMinute(-6);
  // The browser's own clock is many hours behind the server's.
  const asha = await openAs(call.owner, `/calls/${call.id}`, {
    permissions: ['camera'],
    timezoneId: 'America/New_York',
  });
  await expect(asha.getByText('A call can be moved or cancelled up to 2 hours before')).toBeVisible();
  await expect(asha.getByText('Join opens at 10:55 am')).toBeVisible();
  await expect(button(asha, 'Join')).toBeDisabled();

  call.goToMinute(-3);
  await asha.reload();
  await expect(button(asha, 'Join')).toBeEnabled();
  await join(asha);
  await expect(asha.getByText('Waiting for Meera Iyer')).toBeVisible();
  const meera = await openAs(call.expert, '/calls', BOTH);
  await expect(meera.getByText('Asha Rao is in the call')).toBeVisible();
  await join(meera);

  await Promise.all([expectToSee(asha, 'Meera Iyer'), expectToSee(meera, 'Asha Rao'), expectToHear(asha)]);
  await expect(asha.getByText(SETTINGS_HINT)).toBeVisible();
  await expect(asha.getByText('Mic off', { exact: true })).toBeVisible();
  await expect(meera.getByText('their mic is off')).toBeVisible();
  expect((await readMedia(meera)).energy).toBe(0);
  await expectAccessible(asha);

  await asha.context().grantPermissions(BOTH.permissions);
  await button(asha, 'Turn on mic').click();
  await expect(asha.getByText(SETTINGS_HINT)).toBeHidden();
  await expectToHear(meera);
});

test('two people on different servers see and hear each other, through a restart and a dropped call', async ({
  server,
  openAs,
}) => {
  test.slow();
  const call = await bookedCall(server);
  call.goToMinute(1);
  const second = await server.addServer();
  const [asha, meera] = await Promise.all([
    openAs(call.owner, `/calls/${call.id}`, BOTH),
    openAs(call.expert.via(second), `/calls/${call.id}`, BOTH),
  ]);
  async function expectBothWays() {
    await Promise.all([
      expectToSee(asha, 'Meera Iyer').then(() => expectToHear(asha)),
      expectToSee(meera, 'Asha Rao').then(() => expectToHear(meera)),
    ]);
  }

  await join(meera);
  await expect(meera.getByText('Waiting for Asha Rao')).toBeVisible();
  await second.close();
  await expect(meera.getByText('Connect to continue')).toBeVisible();
  const restarted = await server.addServer({ port: second.port });
  await join(asha);
  await expectBothWays();
  await expect(asha.getByRole('img', { name: 'Your picture' })).toBeVisible();

  await test.step('the call outlives its server', async () => {
    const { connections } = await readMedia(meera);
    await restarted.close();
    await expectBothWays();
    await button(meera, 'Turn off camera').click();
    await server.addServer({ port: second.port });
    await expect(asha.getByText('Their camera is off')).toBeVisible();
    await expectToHear(asha);
    expect((await readMedia(meera)).connections).toBe(connections);
  });

  await button(meera, 'Turn on camera').click();
  await button(meera, 'Turn off mic').click();
  await Promise.all([expectToSee(asha, 'Meera Iyer'), expectSilence(asha)]);
  await button(meera, 'Turn on mic').click();

  await button(asha, 'Open chat').click();
  await expect(meera.getByText('Their camera is off')).toBeVisible();
  await expectToHear(asha);
  await expect(asha.getByText('Your mic is on')).toBeVisible();
  await expectAccessible(asha);
  await button(asha, 'Mute').click();
  await expectSilence(meera);
  await asha.getByText('View matter').click();
  await button(asha, 'Unmute').click();
  await expectToHear(meera);
  await button(asha, /^Return to your call with Meera Iyer/).click();
  await expect(button(asha, 'Turn on camera')).toBeVisible();

  await asha.goto(`/calls/${call.id}`);
  await join(asha);
  await expectToSee(asha, 'Meera Iyer');
  await expectBothWays();

  await button(asha, 'Hang up').click();
  await expect(meera.getByText('Asha Rao has left')).toBeVisible();
  await button(meera, 'Hang up').click();
  await expect(asha.getByText('Done', { exact: true })).toBeVisible();
});

test('the call goes through a real coturn, for a listener too', async ({ server, openAs }) => {
  test.skip(!hasCoturn, 'turnserver is not on PATH. Install coturn to run this test.');
  const { relay, stop } = await startCoturn();
  try {
    const call = await bookedCall(server);
    call.goToMinute(1);
    const relaying = await server.addServer({ settings: { relay } });
    const [asha, meera] = await Promise.all([
      openAs(call.owner.via(relaying), `/calls/${call.id}`),
      openAs(call.expert.via(relaying), `/calls/${call.id}`, BOTH),
    ]);
    const lasting = (minutes: number) =>
      relayAccess(relay, call.roomName, addMilliseconds(new Date(), minutes * MINUTE_MS));
    expect(await countRelayCandidates(asha, lasting(1))).toBeGreaterThan(0);
    expect(await countRelayCandidates(asha, lasting(-1))).toBe(0);

    await Promise.all([join(asha, 'relay'), join(meera, 'relay')]);
    await expect(asha.getByText('You have joined as a listener')).toBeVisible();
    await expect(meera.getByText('Their camera is off')).toBeVisible();
    await Promise.all([expectToSee(asha, 'Meera Iyer'), expectToHear(asha)]);

    await asha.context().grantPermissions(BOTH.permissions);
    await button(asha, 'Turn on mic').click();
    await button(asha, 'Turn on camera').click();
    await Promise.all([expectToSee(meera, 'Asha Rao'), expectToHear(meera)]);
    for (const page of [asha, meera]) expect((await readMedia(page)).path).toEqual(['relay', 'relay']);
  } finally {
    await stop();
  }
});

test('an expert sets hours, and a client buys a call, loses a race for a slot, books and cancels', async ({
  server,
  openAs,
}) => {
  server.clock.set('2041-03-04T09:00:00+05:30');
  const [client, rival, expert] = [
    await server.applicant(),
    await server.applicant({ name: 'Ravi Nair' }),
    await server.expert(),
  ];
  const meera = await openAs(expert, '/console/hours', DESKTOP);
  await meera.getByRole('button', { name: /^Saturday/ }).click();
  await button(meera, 'Add hours').click();
  await button(meera, 'To: 6:00 pm').click();
  await meera.getByRole('radio', { name: '11:00 am' }).click();
  await button(meera, 'Save hours').click();
  await expect(meera.getByRole('button', { name: 'Saturday 10:00 am – 11:00 am' })).toBeVisible();
  await expectAccessible(meera);

  const asha = await openAs(client, '/calls');
  await button(asha, 'Book a call').click();
  await button(asha, 'Buy a call for ₹1,299.00').click();
  await asha.getByText('30-minute consultation').click();
  await payAtCheckout(asha);
  await expect(asha.getByRole('radio', { name: 'Sunday 10 March' })).toBeDisabled();
  await asha.getByRole('radio', { name: 'Saturday 9 March' }).click();
  const times = asha.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
  await expect(times).toHaveText(['10:00 am', '10:30 am']);
  await times.first().click();
  await asha.getByLabel('What is it about?').fill('Licensing my song');
  await expectAccessible(asha);

  await buyCall(server, rival);
  // The rival wins while Asha's request is on its way. Any sooner, and a refresh could take the slot off her screen.
  await asha.route(
    '**/api/consultations',
    async (route) => {
      await rival.call(consultationsApi.book, { body: { startsAt: '2041-03-09T10:00:00+05:30' } });
      await route.continue();
    },
    { times: 1 },
  );
  await button(asha, 'Book Sat 9 Mar, 10:00 am IST').click();
  await expect(asha.getByText('That time is no longer free')).toBeVisible();
  await expect(times).toHaveText(['10:30 am']);
  await times.first().click();
  await button(asha, 'Book Sat 9 Mar, 10:30 am IST').click();
  await expect(asha.getByRole('heading', { name: 'Video call' })).toBeVisible();

  await meera.getByRole('link', { name: 'Calls' }).click();
  await expect(meera.getByRole('heading', { name: 'Saturday, 9 Mar 2041' })).toBeVisible();
  await expect(meera.getByRole('group', { name: 'Call with Asha Rao' })).toContainText('Licensing my song');
  await asha.getByRole('button', { name: /^Cancel call/ }).click();
  await asha.getByRole('dialog').getByRole('button', { name: 'Cancel call' }).click();
  await expect(asha.getByText('The call that you paid for was given back')).toBeVisible();
  await expect(meera.getByRole('group', { name: 'Call with Asha Rao' })).toBeHidden();
  await asha.goto('/calls');
  await expect(asha.getByText('You have 1 call to book')).toBeVisible();
});
