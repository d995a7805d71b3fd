import { type Seller, splitPrice } from '@mohar/domain/invoices/gst';
import { SERVICE_ACCOUNTING_CODES } from '@mohar/domain/invoices/invoice';
import type { Billing } from '@mohar/domain/orders/contract';
import type { BankAccount } from '@mohar/domain/transfers/contract';
import { payeeDetails } from '@mohar/domain/transfers/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { charges, parties } from '../invoices/render-invoice';
import { readBasket } from '../orders/basket';
import { readBuyer } from '../orders/buyer';
import { subjectOf } from '../orders/order-views';
import { renderPdf } from '../pdf/render-pdf';
import type { Work } from '../platform/work';
import { readTransfer } from './find-transfers';

export async function renderProforma(
  work: Work,
  seller: Seller,
  bank: BankAccount,
  basketId: string,
): Promise<Buffer> {
  const { code } = await readTransfer(work, basketId);
  const basket = await readBasket(work, { basketId });
  const [{ userId, billing, createdAt }] = basket;
  const { buyer, placeOfSupply } = await readBuyer(work, userId, billing as Billing | null);
  const items = basket.map((order) => ({
    packageName: order.packageName,
    subject: word(subjectOf(order)),
    sac: SERVICE_ACCOUNTING_CODES[order.grants],
    fees: splitPrice(order, seller, placeOfSupply),
  }));
  return renderPdf({
    title: say('transfers.proforma.title'),
    subtitle: say('transfers.proforma.subtitle'),
    footer: `${code} · ${seller.name}`,
    createdAt,
    blocks: [
      parties({ seller, buyer, placeOfSupply }),
      charges(items, say('transfers.proforma.total')),
      { kind: 'facts', facts: payeeDetails(bank, code) },
      {
        kind: 'paragraph',
        style: 'note',
        text: say('transfers.proforma.note', { at: createdAt.toISOString() }),
      },
    ],
  });
}
