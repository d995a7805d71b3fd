export interface PaymentRequest {
  orderId: string;
  amountPaise: number;
  description: string;
  /** Most Indian providers ask for these. */
  payer: { name: string; phone: string; email: string | null };
  /** Where the payment page sends the payer afterwards, by GET, paid or not. */
  returnUrl: string;
  /** Where the provider posts its confirmation. */
  confirmationUrl: string;
}

export interface PaymentResult {
  orderId: string;
  /** The provider's id for this attempt. */
  reference: string;
  /** What was really charged. */
  amountPaise: number;
  /** `paid` means captured, not merely authorised. */
  outcome: 'paid' | 'declined';
}

export interface Confirmation {
  headers: Record<string, string | string[] | undefined>;
  /** Exactly as it was sent. */
  body: Buffer;
}

export interface Payments {
  /** Opens an attempt, and gives the address of the page that takes card or UPI. An order can have many. */
  start(request: PaymentRequest): Promise<{ pageUrl: string }>;
  /**
   * Null when the request is not provably the provider's. Empty when it is about something else, such as a
   * payment that `start` did not open: a charge that is reported for an unknown order gets refunded.
   */
  readConfirmation(confirmation: Confirmation): Promise<PaymentResult[] | null>;
  /** Every finished attempt for the order. */
  lookUp(orderId: string): Promise<PaymentResult[]>;
  /** Returns the whole charge. Asking again must succeed, and must not return it twice. */
  refund(charge: { reference: string; amountPaise: number }): Promise<void>;
}

/** The default export of an operator's payments module. */
export type PaymentsModule = (environment: NodeJS.ProcessEnv) => Payments | Promise<Payments>;
