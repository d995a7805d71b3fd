import { createHmac, timingSafeEqual } from 'node:crypto';
import { type Endpoint, type InputOf, pathOf } from '@mohar/domain/contract/endpoint';
import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';

const LINK_LIFE_MS = 15 * MINUTE_MS;

/** Links to `signed_link` endpoints, for viewers and browsers that cannot send the session token. */
export class SignedLinks {
  constructor(private readonly secret: string) {}

  /** Check the caller's right to the file first. Only `params` are signed, so these endpoints take no query. */
  make<E extends Endpoint & { roles: 'signed_link' }>(
    endpoint: E,
    input: InputOf<E>,
    now: Date,
  ): { url: string; expiresAt: Date } {
    const expiresAt = addMilliseconds(now, LINK_LIFE_MS);
    const path = pathOf(endpoint, input);
    const expires = String(expiresAt.getTime());
    return { url: `${path}?expires=${expires}&signature=${this.sign(path, expires)}`, expiresAt };
  }

  check(endpoint: Endpoint, params: object, query: Record<string, unknown>, now: Date): void {
    const expected = Buffer.from(this.sign(pathOf(endpoint, { params }), String(query.expires)));
    const given = Buffer.from(String(query.signature));
    if (
      given.length !== expected.length ||
      !timingSafeEqual(given, expected) ||
      Number(query.expires) <= now.getTime()
    ) {
      throw new Refusal(403, {
        code: 'link_expired',
        message: 'This link has expired. Open it again from the app.',
      });
    }
  }

  private sign(path: string, expires: string): string {
    return createHmac('sha256', this.secret).update(`link\n${path}\n${expires}`).digest('base64url');
  }
}
