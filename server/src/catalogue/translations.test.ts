import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { orderBody, pay } from '@mohar/test/support/orders';
import { textOf } from '@mohar/test/support/pdf';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile({ features: moneyFeatures });
const admin = await server.admin();
const starting = await server.db.selectFrom('packages').selectAll().orderBy('position').execute();
const named = (name: string) => starting.find((offer) => offer.name === name);
const edit = ({ id }, body: object) => admin.call(catalogueApi.edit, { params: { packageId: id }, body });

test('every text of every starting package is in Hindi, with the same figures', () => {
  const textsOf = (texts) => [texts.name, texts.audience, ...texts.inclusions, ...texts.exclusions];
  const figures = (text: string) => text.match(/\d+/g)?.sort();
  expect(starting.length).toBeGreaterThanOrEqual(100);
  for (const offer of starting) {
    expect(offer.translations, offer.name).toHaveProperty('hi');
    const hindi = textsOf(offer.translations.hi);
    for (const text of hindi) expect(String(text), offer.name).toMatch(/\p{Script=Devanagari}/u);
    expect(hindi.map(figures), offer.name).toEqual(textsOf(offer).map(figures));
  }
});

test('English that changes takes the place of its Hindi, and the rest stays', async () => {
  const offer = named('File and defend');
  const { hi } = offer.translations;
  expect((await edit(offer, { priceInr: offer.priceInr + 100 })).translations).toEqual({ hi });

  const inclusions = [offer.inclusions[1], 'No hearing', offer.inclusions[0]];
  const { translations } = await edit(offer, { name: 'File and reply', inclusions });
  expect(translations.hi).toEqual({
    ...hi,
    name: null,
    inclusions: [hi.inclusions[1], 'No hearing', hi.inclusions[0]],
  });

  const put = { ...hi, name: 'फ़ाइलिंग और जवाब', inclusions: translations.hi.inclusions.with(1, 'सुनवाई नहीं') };
  expect((await edit(offer, { translations: { hi: put } })).translations.hi).toEqual(put);
});

test('translating one changed line does not keep the old Hindi of another', async () => {
  const offer = named('Film or video');
  const { hi } = offer.translations;
  const { translations } = await edit(offer, {
    inclusions: offer.inclusions.with(0, 'Two films').with(1, 'No checks'),
    translations: { hi: { inclusions: hi.inclusions.with(0, 'दो फ़िल्में') } },
  });
  expect(translations.hi).toEqual({ ...hi, inclusions: ['दो फ़िल्में', 'No checks', ...hi.inclusions.slice(2)] });
});

test('a Hindi list must have as many lines as the English', async () => {
  await expect(
    edit(named('Sound recording'), { translations: { hi: { inclusions: ['सब कुछ'] } } }),
  ).rejects.toThrow('Give one line for each English line');
});

test('a purchase reads in Hindi under the name it was bought by, and its invoice in English', async () => {
  const email = newEmail();
  const asha = await server.applicant({ email });
  await server.db.updateTable('users').set({ language: 'hi' }).where('id', '=', asha.user.id).execute();
  const headers = {
    authorization: `Bearer ${asha.token}`,
    'accept-language': 'hi',
    'content-type': 'application/json',
  };
  const inHindi = async (path: string, body?: object) =>
    (
      await fetch(`${server.url}/api${path}`, {
        headers,
        method: body ? 'POST' : 'GET',
        body: JSON.stringify(body),
      })
    ).json();

  const offer = named('Trademark filing');
  const { name: packageName, exclusions } = offer.translations.hi;
  const body = await orderBody(server, offer, { title: 'Kaveri' });
  expect(await inHindi('/quotes', body)).toMatchObject({ packageName, exclusions });
  const order = await pay(server, asha, (await asha.call(ordersApi.place, { body })).id);
  await edit(offer, { name: 'Renamed' });

  expect(order.packageName).toBe('Trademark filing');
  expect(await inHindi(`/orders/${order.id}`)).toMatchObject({ packageName });
  expect(await inHindi('/spending')).toMatchObject({ items: [{ packageName }] });
  expect(await inHindi('/quotes/baskets', { items: [body] })).toMatchObject({
    items: [{ refusal: { message: 'आप इसका पेमेंट कर चुके हैं।' } }],
  });
  const back = await fetch(`${server.url}/api/payments/return/popup/${body.draftId}/${order.id}`);
  expect(await back.text()).toContain('<h1>मोहर पर लौटें</h1>');

  await server.settle();
  const letter = server.inbox.messages.find(({ to }) => to === email);
  expect(letter.text).toContain(`${packageName}: Kaveri`);
  expect(await textOf(letter.attachments[0].content)).toContain('Trademark filing: Kaveri');
});
