import { SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { addYears } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import { trackName } from '@mohar/domain/matters/wording';
import { ordersApi } from '@mohar/domain/orders/contract';
import type { Right } from '@mohar/domain/rights/names';
import { buyCall } from '../support/calls';
import { registeredMatter } from '../support/matters';
import { buyRenewal, completeWork, outsideRegistration } from '../support/renewals';
import { advertise, watching } from '../support/watch';
import { expect, test } from './fixtures';

/** The buttons between a tile and its price. */
const WAYS_TO_BUY: Record<ServiceType, string[]> = {
  trademark: [],
  copyright: [],
  patent: [],
  design: [],
  watch: ['Watch a mark or work'],
  renewal: ['Renew Nilgiri Mist (class 30)'],
  consult: ['Book a call'],
};

test('every tile on Home leads to something that can be bought and fulfilled', async ({ server, openAs }) => {
  const expert = await server.expert();
  const mark = await outsideRegistration(server);
  const { owner } = mark;

  async function register(type: Right) {
    const matter = await registeredMatter(server, { owner, expert, type });
    expect((await matter.read()).status).toBe('registered');
    return matter.orderId;
  }
  const buyAndFulfil: Record<ServiceType, () => Promise<string>> = {
    trademark: () => register('trademark'),
    copyright: () => register('copyright'),
    patent: () => register('patent'),
    design: () => register('design'),
    async watch() {
      const watch = await watching(server, owner, 'Chai Ghar');
      await advertise(server, [{ mark: 'CHAI GHAR' }]);
      expect(await watch.alerts()).toHaveLength(1);
      return watch.orderId;
    },
    async renewal() {
      const order = await buyRenewal(server, mark);
      await completeWork(server, expert, order.matterId);
      expect((await mark.read()).expiresOn).toBe(addYears(mark.body.expiresOn, 10));
      return order.id;
    },
    async consult() {
      const order = await buyCall(server, owner);
      const { days } = await owner.call(consultationsApi.slots, { query: {} });
      const body = { startsAt: days.flatMap(({ slots }) => slots).at(-1) };
      expect((await owner.call(consultationsApi.book, { body })).expert.id).toBe(expert.id);
      return order.id;
    },
  };

  const page = await openAs(owner);
  for (const service of SERVICE_TYPES) {
    const tile = service === 'design' ? 'Register a design' : trackName(service);
    const taps = [new RegExp(`^${tile} `), ...WAYS_TO_BUY[service]];
    if (service === 'design') await page.getByRole('button', { name: 'More services' }).click();
    for (const name of taps) await page.getByRole('button', { name, exact: true }).click();
    const offers = page.getByRole('radio').or(page.getByRole('button')).filter({ hasText: '₹' });
    await expect(offers.first()).toBeEnabled();
    const offered = (await offers.allTextContents()).join();
    for (let depth = taps.length; depth > 0; depth--)
      await page.getByRole('button', { name: 'Back', exact: true }).click();

    const order = await owner.call(ordersApi.get, { params: { orderId: await buyAndFulfil[service]() } });
    expect(offered).toContain(formatRupees(order.amountInr));
  }
});
