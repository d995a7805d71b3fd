import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { type GrantKind } from '@mohar/domain/catalogue/kinds';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { SAMPLE_OWNER, sampleCopyright, samplePatent, sampleTrademark } from '../../support/intakes';
import { DAYS_TO_EXPIRY } from '../records';
import { admin, anyone, applicant, applicantOrAdmin, type Facts, linkHolder } from '../rule';
import { noticeFor } from '../../support/copies';

type Purchase = [offer: keyof Facts['packages'], intake: (facts: Facts) => object];

// The contract leaves an order's intake to the feature that sells it, so each has its samples here.
const PURCHASES: Record<GrantKind, Purchase[]> = {
  filing: [
    ['mark', ({ ownLogoId }) => sampleTrademark({ logoDocumentId: ownLogoId })],
    ['work', ({ documentId }) => sampleCopyright(documentId)],
    [
      'patent',
      ({ provisionalId, documentId }) =>
        samplePatent({
          title: 'Folding solar collector',
          specification: 'complete',
          provisionalMatterId: provisionalId,
          drawingDocumentIds: [documentId],
        }),
    ],
  ],
  add_on: [['reply', ({ objectedId }) => ({ matterId: objectedId })]],
  opposition: [
    ['opposition', ({ alertId }) => ({ alertId, niceClass: 30, grounds: 'Too close', ...SAMPLE_OWNER })],
  ],
  notice: [['notice', ({ copyId }) => noticeFor(copyId)]],
  renewal: [
    ['renewal', ({ registrationId, inDays }) => ({ registrationId, runsFrom: inDays(DAYS_TO_EXPIRY) })],
  ],
  maintenance: [
    [
      'change',
      ({ registrationId, documentId }) => ({
        registrationId,
        proofDocumentId: documentId,
        change: 'owner',
        applicantType: 'individual',
        ...SAMPLE_OWNER,
      }),
    ],
  ],
  watch: [
    ['watch', ({ watchId }) => ({ watchId })],
    ['watch', ({ matterId }) => ({ matterId })],
  ],
  call: [['call', () => ({})]],
};

// A file or provisional that is not the buyer's is a fault in one field of the form, as a deleted one is.
const AT_THE_FIELD = { refusedWith: 400 };

const unpaid = ({ unpaidOrderId }: Facts) => ({ params: { orderId: unpaidOrderId } });
const utr = '123456789012';
const invoice = { params: { kind: 'invoice' } };

export const MONEY_RULES = [
  anyone(catalogueApi.list),
  ...[ordersApi.quote, ordersApi.place].flatMap((endpoint) =>
    Object.values(PURCHASES)
      .flat()
      .map(([offer, intakeOf]) =>
        applicant(
          endpoint,
          (facts) => ({
            body: { draftId: crypto.randomUUID(), packageId: facts.packages[offer], intake: intakeOf(facts) },
          }),
          AT_THE_FIELD,
        ),
      ),
  ),
  applicant(ordersApi.quoteBasket, ({ packages }) => ({
    body: { items: [{ draftId: crypto.randomUUID(), packageId: packages.watch, intake: {} }] },
  })),
  applicant(ordersApi.placeBasket, ({ packages, matterId }) => ({
    body: { items: [{ draftId: crypto.randomUUID(), packageId: packages.watch, intake: { matterId } }] },
  })),
  applicant(ordersApi.get),
  applicant(ordersApi.startPayment, (facts) => ({ ...unpaid(facts), body: { window: 'popup' } })),
  applicant(ordersApi.lookUp, unpaid),
  applicant(ordersApi.cancel, unpaid),
  anyone(paymentsApi.confirm, { body: { outcome: 'paid' } }, { stoppedBy: 'bad_signature' }),
  anyone(paymentsApi.returnPage, { params: { window: 'popup', draftId: crypto.randomUUID() } }),
  anyone(paymentsApi.returnByPost, { params: { window: 'popup', draftId: crypto.randomUUID() } }),
  linkHolder(paymentsApi.launchPage, unpaid),
  admin(
    booksApi.settleRefund,
    { body: { refund: 'none', bankReference: 'N123' } },
    { stoppedBy: 'not_stuck' },
  ),
  applicant(transfersApi.ways),
  applicant(transfersApi.open, unpaid),
  applicant(transfersApi.get, unpaid),
  applicant(transfersApi.report, (facts) => ({ ...unpaid(facts), body: { utr, tdsInr: 100 } })),
  applicant(transfersApi.proformaLink, unpaid),
  linkHolder(transfersApi.proforma, unpaid),
  admin(transfersApi.list),
  admin(transfersApi.confirm, (facts) => ({ ...unpaid(facts), body: { utr, receivedInr: 100, hold: true } })),
  admin(transfersApi.deny, (facts) => ({ ...unpaid(facts), body: { utr: '999999999999' } }), {
    stoppedBy: 'changed',
  }),
  admin(transfersApi.correctUtr, () => ({ body: { mistypedUtr: '999999999998', utr: '999999999997' } }), {
    stoppedBy: 'changed',
  }),
  admin(booksApi.listHeld),
  admin(
    booksApi.settleHeld,
    ({ heldReference, orderId }) => ({ body: { reference: heldReference, hold: 'applied', orderId } }),
    { stoppedBy: 'paid_twice' },
  ),
  applicantOrAdmin(invoicesApi.link, invoice),
  linkHolder(invoicesApi.file, { params: { kind: 'invoice', part: 1 } }),
  linkHolder(invoicesApi.accountsCopy, { params: { kind: 'invoice', part: 1 } }),
  applicant(spendingApi.list),
  applicant(spendingApi.packLink, { body: { year: 2026 } }),
  linkHolder(spendingApi.pack, { params: { year: 2026 } }),
];
