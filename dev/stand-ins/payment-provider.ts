import { createHmac, randomBytes } from 'node:crypto';
import type { PaymentRequest, PaymentResult, Payments } from '@mohar/server/src/ports/payments';

export const PAYMENT_PAGE_PATH = '/dev/pay';

const SIGNATURE_HEADER = 'x-stand-in-signature';

export interface Attempt extends PaymentRequest {
  reference: string;
  result?: PaymentResult;
}

export type Ending = Partial<Pick<PaymentResult, 'outcome' | 'amountPaise'>>;

/** Stands in for a payment provider. Its ledger is in memory, so it forgets at a restart. */
export class PaymentProvider {
  /** Money taken. */
  readonly charges: PaymentResult[] = [];
  /** Paise returned, by the charge's reference. */
  readonly refunds = new Map<string, number>();

  private readonly attempts = new Map<string, Attempt>();
  private readonly resultsByOrder = new Map<string, PaymentResult[]>();
  private readonly refundIds = new Set<string>();
  private readonly key = randomBytes(32);

  readonly port: Payments = {
    start: async (request) => {
      const reference = `pay_${randomBytes(9).toString('hex')}`;
      this.attempts.set(reference, { ...request, reference });
      return { pageUrl: new URL(`${PAYMENT_PAGE_PATH}/${reference}`, request.returnUrl).href };
    },
    readConfirmation: async ({ headers, body }) =>
      headers[SIGNATURE_HEADER] === this.sign(body) ? [JSON.parse(body.toString())] : null,
    lookUp: async ({ orderId }) => this.resultsByOrder.get(orderId) ?? [],
    refund: async ({ refundId, reference, amountPaise }) => {
      if (!this.refundIds.has(refundId))
        this.refunds.set(reference, (this.refunds.get(reference) ?? 0) + amountPaise);
      this.refundIds.add(refundId);
      return { state: 'done' };
    },
    lookUpRefund: async ({ refundId }) => (this.refundIds.has(refundId) ? { state: 'done' } : null),
  };

  /** By its reference, or by its page's address. */
  attemptAt(page: string): Attempt | undefined {
    return this.attempts.get(page.slice(page.lastIndexOf('/') + 1));
  }

  /** Pays or declines an attempt, once, and tells nobody. */
  finish(page: string, { outcome = 'paid', amountPaise }: Ending = {}): PaymentResult {
    const attempt = this.requireAttempt(page);
    if (attempt.result) return attempt.result;
    const { orderId, attemptId, reference } = attempt;
    const result = {
      orderId,
      attemptId,
      reference,
      outcome,
      amountPaise: amountPaise ?? attempt.amountPaise,
    };
    attempt.result = result;
    this.resultsByOrder.set(orderId, [...(this.resultsByOrder.get(orderId) ?? []), result]);
    if (outcome === 'paid') this.charges.push(result);
    return result;
  }

  confirmationOf(result: PaymentResult): { headers: Record<string, string>; body: Buffer<ArrayBuffer> } {
    const body = Buffer.from(JSON.stringify(result));
    return { headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: this.sign(body) }, body };
  }

  /** Posts the signed confirmation, by default to the server that opened the attempt. */
  confirm(
    result: PaymentResult,
    url: string = this.requireAttempt(result.reference).confirmationUrl,
  ): Promise<Response> {
    return fetch(url, { method: 'POST', ...this.confirmationOf(result) });
  }

  private requireAttempt(page: string): Attempt {
    const attempt = this.attemptAt(page);
    if (!attempt) throw new Error(`No payment was opened at ${page}`);
    return attempt;
  }

  private sign(body: Buffer): string {
    return createHmac('sha256', this.key).update(body).digest('hex');
  }
}
