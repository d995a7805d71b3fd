export interface PaymentRequest {
  /** Every result must give it back, so put it in the provider's notes or tags. */
  orderId: string;
  /** 20 letters and digits, never used twice. */
  attemptId: string;
  amountPaise: number;
  description: string;
  /** Most Indian providers ask for these. */
  payer: { name: string; phone: string; email: string | null };
  /** When the page should stop taking money, in ISO 8601. */
  expiresAt: string;
  /** Where the payment page sends the payer afterwards, by GET or POST, paid or not. */
  returnUrl: string;
  /** Where the provider posts its confirmation. */
  confirmationUrl: string;
}

/** A form for the payer's browser to post, or the provider's script with the JavaScript that starts it. */
export type Launch =
  { form: { action: string; fields: Record<string, string> } } | { script: { src: string; run: string } };

export type PaymentPage = { pageUrl: string } | Launch;

export interface RefundRequest {
  /** The same each time that this refund is asked for. */
  refundId: string;
  /** The charge's. */
  reference: string;
  /** Null for a charge whose result had none. */
  attemptId: string | null;
  /** All of the charge, or part. */
  amountPaise: number;
}

export interface RefundProgress {
  state: 'pending' | 'done' | 'failed';
  /** Why it failed, for the accounts staff. */
  reason?: string;
}

export interface RefundReport extends RefundProgress {
  /** Mohar's id where Mohar asked for it, and otherwise the provider's. */
  refundId: string;
  amountPaise: number;
  isChargeback?: boolean;
}

export interface PaymentResult {
  orderId: string;
  attemptId?: string;
  /** The provider's id for this charge. */
  reference: string;
  /** What was really charged. */
  amountPaise: number;
  /** `paid` means captured, not merely authorised. It stays so after a refund. */
  outcome: 'paid' | 'declined';
  /** Any of the charge's refunds and chargebacks, whoever began them. */
  refunds?: RefundReport[];
}

export interface Confirmation {
  headers: Record<string, string | string[] | undefined>;
  /** Exactly as it was sent. */
  body: Buffer;
}

export interface Payments {
  /** Opens an attempt, and gives the way to the page that takes card or UPI. An order can have many. */
  start(request: PaymentRequest): Promise<PaymentPage>;
  /**
   * Null when the request is not provably the provider's. Empty when it is about something else, such as a
   * payment that `start` did not open: a charge that is reported for an unknown order is held for the admin.
   */
  readConfirmation(confirmation: Confirmation): Promise<PaymentResult[] | null>;
  /** Every finished attempt for the order. The provider may never have heard of some. */
  lookUp(order: { orderId: string; attemptIds: string[] }): Promise<PaymentResult[]>;
  /** `failed` is the provider's refusal. When there is no clear answer, throw. One id must never pay twice. */
  refund(request: RefundRequest): Promise<RefundProgress>;
  /** Null when the provider has no such refund. */
  lookUpRefund(request: RefundRequest): Promise<RefundProgress | null>;
}

/** The default export of an operator's payments module. */
export type PaymentsModule = (environment: NodeJS.ProcessEnv) => Payments | Promise<Payments>;
