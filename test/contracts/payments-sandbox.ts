import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PaymentProvider } from '@mohar/dev/stand-ins/payment-provider';
import type { Confirmation, PaymentResult, Payments } from '@mohar/server/src/ports/payments';

/** Plays the payer's and the provider's parts in a provider's test mode. */
export interface PaymentsSandbox {
  /** Pays or declines on the page, and gives the confirmation that the provider sends for it. */
  finish(pageUrl: string, outcome: PaymentResult['outcome']): Promise<Confirmation>;
  /** The paise that the provider has returned of this charge, in all. */
  refunded(reference: string): Promise<number>;
}

async function load(path: string) {
  return (await import(pathToFileURL(resolve(path)).href)).default(process.env);
}

/** The operator's module when `PAYMENTS_SANDBOX` is set, so that no ordinary test run reaches a provider. */
export async function paymentsUnderTest(): Promise<{ payments: Payments; sandbox: PaymentsSandbox }> {
  const modulePath = process.env.PAYMENTS_MODULE;
  const sandboxPath = process.env.PAYMENTS_SANDBOX;
  if (sandboxPath) {
    if (!modulePath) throw new Error('Set PAYMENTS_MODULE to the module to test');
    return { payments: await load(modulePath), sandbox: await load(sandboxPath) };
  }
  if (modulePath) throw new Error('Set PAYMENTS_SANDBOX too, or unset PAYMENTS_MODULE to test the stand-in');
  const provider = new PaymentProvider();
  return {
    payments: provider.port,
    sandbox: {
      finish: async (pageUrl, outcome) => provider.confirmationOf(provider.finish(pageUrl, { outcome })),
      refunded: async (reference) => provider.refunds.get(reference) ?? 0,
    },
  };
}
