/** Where the payment page was opened. The server builds the way back from this, and never takes an address. */
export const PAYMENT_WINDOWS = ['app', 'popup', 'tab'] as const;
export type PaymentWindowKind = (typeof PAYMENT_WINDOWS)[number];

/** Every link that brings a payer back to the phone app starts with this. */
export const APP_CHECKOUT_LINK = 'mohar://checkout';
