import { HOUR_MS } from '@mohar/domain/india/dates';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { SHAPES, startGateway } from '../contracts/gateways/gateway';
import { moduleFor } from '../contracts/gateways/module';
import { sampleTrademark } from '../support/intakes';
import { openPaymentPage, placeOrder } from '../support/orders';
import { expect, test } from './fixtures';

for (const shape of SHAPES) {
  test(`a gateway with a ${shape} takes a payment and completes a part refund`, async ({ server, page }) => {
    const { url, sandbox, close } = await startGateway(shape);
    Object.assign(server.standIns.payments.port, moduleFor(shape, url));
    const asha = await server.applicant({ name: 'आशा </script> "Rao" & Co' });
    const order = await placeOrder(server, asha, { grants: 'filing', variant: 'mark' }, sampleTrademark());
    const params = { orderId: order.id };

    await page.goto(await openPaymentPage(asha, order.id));
    const returning = page.waitForResponse(/payments\/return/);
    await page.getByRole('button', { name: 'Pay now' }).click();
    const returned = await returning;
    expect([returned.request().method(), returned.status()]).toEqual([
      shape === 'posted form' ? 'POST' : 'GET',
      200,
    ]);
    const { status, pspReference } = await asha.call(ordersApi.lookUp, { params });
    expect(status).toBe('paid');

    const admin = await server.admin();
    const refunds = async () => (await admin.call(booksApi.listRefunds)).items;
    await admin.call(booksApi.refund, { params, body: { reason: 'Agreed', amountInr: 50_001 } });
    await server.settle();
    expect(await refunds()).toMatchObject([{ state: 'pending' }]);
    expect(await sandbox.refunded(String(pspReference))).toBe(50_001);
    server.clock.advance(HOUR_MS);
    await server.sweep();
    expect(await refunds()).toMatchObject([{ state: 'done' }]);
    await close();
  });
}

test('a payer is told when the gateway’s script does not load', async ({ server, page }) => {
  const { url, close } = await startGateway('script');
  Object.assign(server.standIns.payments.port, moduleFor('script', url));
  const asha = await server.applicant();
  const order = await placeOrder(server, asha, { grants: 'filing', variant: 'mark' }, sampleTrademark());
  await page.route('**/checkout.js', (route) => route.abort());
  await page.goto(await openPaymentPage(asha, order.id));
  await expect(page.getByRole('heading')).toContainText('did not load');
  await close();
});
