import { quotesApi } from '@mohar/domain/docket/quotes';
import { ordersApi } from '@mohar/domain/orders/contract';
import type { assignedMatter } from './matters';

type Matter = Awaited<ReturnType<typeof assignedMatter>>;

export const QUOTE_TERMS = {
  priceInr: 2_500_000,
  govFeeInr: 1_320_000,
  note: 'One class, with no objections',
};

export async function askForQuote({ owner, params, read }: Matter, subject: string) {
  await owner.call(quotesApi.ask, { params, body: { subject, particulars: 'For tea alone' } });
  const request = (await read()).docket.quoteRequests.find((each) => each.subject === subject);
  return { ...params, quoteRequestId: request?.id };
}

export async function quoteOn(matter: Matter, name: string) {
  await matter.expert.call(quotesApi.price, {
    params: await askForQuote(matter, name),
    body: { ...QUOTE_TERMS, name },
  });
  const offer = (await matter.read()).docket.offers.find((each) => each.name === name);
  const order = (buyer = matter.owner) =>
    buyer.call(ordersApi.place, {
      body: { draftId: crypto.randomUUID(), packageId: offer?.packageId, intake: matter.params },
    });
  return { offer, order };
}
