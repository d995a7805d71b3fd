import { randomInt } from 'node:crypto';
import { CODE_LIFE_MINUTES } from '@mohar/domain/accounts/fields';
import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import type { FeatureHost } from '../platform/feature-host';
import { limitSuccesses, limitTries } from '../platform/rate-limits';
import { sign } from '../platform/signatures';
import type { Work } from '../platform/work';
import { Unconfirmed } from '../ports/unconfirmed';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import type { FastifyRequest } from 'fastify';
import { languageOf } from '../platform/word-reply';

const MAX_WRONG_TRIES = 5;
const SENDS_AN_HOUR = 5;
const SENDS_A_DAY = 15;
const WHILE_THE_USER_WAITS = { retries: 2, minTimeout: 250, maxRetryTime: 5000 };

export interface CodeTarget {
  purpose: 'sign_in' | 'return' | 'sign_up' | 'reset' | 'proof' | 'new_contact';
  /** A mobile number or an e-mail address. */
  address: string;
}

/** The provider took it, so it has probably arrived. */
function allowUnconfirmed(error: unknown): void {
  if (!(error instanceof Unconfirmed)) throw error;
}

/** Use outside transactions: a wrong try must count even though it throws. */
export class OneTimeCodes {
  constructor(private readonly host: Pick<FeatureHost, 'ports' | 'settings' | 'http'>) {}

  /** `chosen` is the language of someone who is signed in. */
  async send(
    work: Work,
    target: CodeTarget,
    request: FastifyRequest,
    chosen?: Language | null,
  ): Promise<void> {
    await limitTries(work, `codes from ${request.ip}`, this.host.settings.codesPerClientHour, HOUR_MS);
    await limitSuccesses(work, `hourly codes to ${target.address}`, SENDS_AN_HOUR, HOUR_MS, () =>
      limitSuccesses(work, `daily codes to ${target.address}`, SENDS_A_DAY, DAY_MS, () =>
        this.issue(work, target, chosen ?? languageOf(request)),
      ),
    );
  }

  private async issue(work: Work, target: CodeTarget, language: Language): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    // Sent here and not by a job, whose payload would keep the code readable in the database.
    await pRetry(
      () => this.deliver(target, code, language).catch(allowUnconfirmed),
      WHILE_THE_USER_WAITS,
    ).catch((err: unknown) => {
      this.host.http.log.error({ err }, 'code could not be sent');
      throw new Refusal(424, {
        code: 'not_sent',
        message: phrase('signIn.refused.notSent'),
      });
    });

    // Only once it has gone, or each failed send would allow more guesses at no cost.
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
    if (!live) throw invalidFields({ code: phrase('signIn.refused.spentCode') });

    const { numDeletedRows } = await db
      .deleteFrom('oneTimeCodes')
      .where((where) => where.and({ ...target, codeHash: this.hash(target, code) }))
      .executeTakeFirst();
    if (numDeletedRows > 0) return;
    throw invalidFields({
      code:
        live.tries < MAX_WRONG_TRIES
          ? phrase('signIn.refused.wrongCode')
          : phrase('signIn.refused.tooManyWrong'),
    });
  }

  // Keyed, because a million plain hashes are searched in an instant.
  private hash({ purpose, address }: CodeTarget, code: string): string {
    return sign(this.host.settings.secret, 'code', purpose, address, code);
  }

  private deliver({ purpose, address }: CodeTarget, code: string, language: Language): Promise<void> {
    const { sms, mail } = this.host.ports;
    if (!address.includes('@')) return sms.send({ to: address, language, template: 'code', values: [code] });
    return mail.send(
      inLanguage(language, () => ({
        to: address,
        subject: say('mails.code.subject'),
        text: say('mails.code.text', {
          use: say(`mails.code.${purpose}`, { code }),
          minutes: CODE_LIFE_MINUTES,
        }),
      })),
    );
  }
}
