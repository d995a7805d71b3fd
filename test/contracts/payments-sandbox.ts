import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Confirmation, PaymentPage, PaymentResult, Payments } from '@mohar/server/src/ports/payments';
import { SHAPES, startGateway } from './gateways/gateway';
import { moduleFor } from './gateways/module';

/** Plays the payer's and the provider's parts in a provider's test mode. */
export interface PaymentsSandbox {
  /** Pays or declines on the page, and gives the confirmation that the provider sends for it. */
  finish(page: PaymentPage, outcome: PaymentResult['outcome']): Promise<Confirmation>;
  /** The paise that the provider has returned of this charge, in all. */
  refunded(reference: string): Promise<number>;
}

interface Subject {
  name: string;
  payments: Payments;
  sandbox: PaymentsSandbox;
  close?: () => Promise<void>;
}

async function load(path: string) {
  return (await import(pathToFileURL(resolve(path)).href)).default(process.env);
}

/** The operator's module when `PAYMENTS_SANDBOX` is set, so that no ordinary test run reaches a provider. */
export async function paymentsUnderTest(): Promise<Subject[]> {
  const modulePath = process.env.PAYMENTS_MODULE;
  const sandboxPath = process.env.PAYMENTS_SANDBOX;
  if (sandboxPath) {
    if (!modulePath) throw new Error('Set PAYMENTS_MODULE to the module to test');
    return [{ name: modulePath, payments: await load(modulePath), sandbox: await load(sandboxPath) }];
  }
  if (modulePath) throw new Error('Set PAYMENTS_SANDBOX too, or unset PAYMENTS_MODULE to test the stand-ins');
  return Promise.all(
    SHAPES.map(async (name) => {
      const { url, sandbox, close } = await startGateway(name);
      return { name, payments: moduleFor(name, url), sandbox, close };
    }),
  );
}
