import { randomInt } from 'node:crypto';
import { CODE_LIFE_MINUTES } from '@mohar/domain/accounts/fields';
import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import type { FeatureHost } from '../platform/feature-host';
import { limitTries } from '../platform/rate-limits';
import { sign } from '../platform/signatures';
import type { Work } from '../platform/work';

const MAX_WRONG_TRIES = 5;
const SENDS_AN_HOUR = 5;
const SENDS_A_DAY = 15;
const WHILE_THE_USER_WAITS = { retries: 2, minTimeout: 250, maxRetryTime: 5000 };

const PURPOSES = {
  sign_in: 'sign in',
  return: 'sign in after a long time away',
  sign_up: 'confirm your e-mail address',
  reset: 'reset your password',
  new_contact: 'confirm your new contact details',
};

export interface CodeTarget {
  purpose: keyof typeof PURPOSES;
  /** A mobile number or an e-mail address. */
  address: string;
}

/** Use outside transactions: a wrong try must count even though it throws. */
export class OneTimeCodes {
  constructor(private readonly host: Pick<FeatureHost, 'ports' | 'settings' | 'http'>) {}

  async send(work: Work, target: CodeTarget, clientAddress: string): Promise<void> {
    await limitTries(work, `codes from ${clientAddress}`, this.host.settings.codesPerClientHour, HOUR_MS);
    await limitTries(work, `hourly codes to ${target.address}`, SENDS_AN_HOUR, HOUR_MS);
    await limitTries(work, `daily codes to ${target.address}`, SENDS_A_DAY, DAY_MS);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: this.hash(target, code),
      tries: 0,
      expiresAt: addMilliseconds(work.now, CODE_LIFE_MINUTES * MINUTE_MS),
    };
    await work.db
      .insertInto('oneTimeCodes')
      .values({ ...target, ...fresh })
      .onConflict((conflict) => conflict.columns(['purpose', 'address']).doUpdateSet(fresh))
      .execute();

    // Sent here and not by a job, whose payload would keep the code readable in the database.
    await pRetry(() => this.deliver(target, code), WHILE_THE_USER_WAITS).catch((err: unknown) => {
      this.host.http.log.error({ err }, 'code could not be sent');
      throw new Refusal(424, {
        code: 'not_sent',
        message: 'We could not send the code. Try again in a moment.',
      });
    });
  }

  async spend({ db, now }: Work, target: CodeTarget, code: string): Promise<void> {
    const live = await db
      .updateTable('oneTimeCodes')
      .set({ tries: sql`tries + 1` })
      .where((where) => where.and(target))
      .where('tries', '<', MAX_WRONG_TRIES)
      .where('expiresAt', '>', now)
      .returning('tries')
      .executeTakeFirst();
    if (!live) throw invalidFields({ code: 'This code is used up or has expired. Ask for a new one.' });

    const { numDeletedRows } = await db
      .deleteFrom('oneTimeCodes')
      .where((where) => where.and({ ...target, codeHash: this.hash(target, code) }))
      .executeTakeFirst();
    if (numDeletedRows > 0) return;
    throw invalidFields({
      code:
        live.tries < MAX_WRONG_TRIES ? 'That code is not right' : 'Too many wrong tries. Ask for a new code.',
    });
  }

  // Keyed, because a million plain hashes are searched in an instant.
  private hash({ purpose, address }: CodeTarget, code: string): string {
    return sign(this.host.settings.secret, 'code', purpose, address, code);
  }

  private deliver({ purpose, address }: CodeTarget, code: string): Promise<void> {
    const { sms, mail } = this.host.ports;
    if (!address.includes('@')) return sms.send({ to: address, template: 'code', values: [code] });
    return mail.send({
      to: address,
      subject: 'Your Mohar code',
      text: `Use ${code} to ${PURPOSES[purpose]}. It lasts ${CODE_LIFE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this message and share the code with nobody.`,
    });
  }
}
