import { type Endpoint, type InputOf, pathOf } from '@mohar/domain/contract/endpoint';
import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { sign, signaturesMatch } from './signatures';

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
    const signature = sign(this.secret, 'link', path, expires);
    return { url: `${path}?expires=${expires}&signature=${signature}`, expiresAt };
  }

  check(endpoint: Endpoint, params: object, query: Record<string, unknown>, now: Date): void {
    const expected = sign(this.secret, 'link', pathOf(endpoint, { params }), String(query.expires));
    if (!signaturesMatch(String(query.signature), expected) || Number(query.expires) <= now.getTime()) {
      throw new Refusal(403, {
        code: 'link_expired',
        message: 'This link has expired. Open it again from the app.',
      });
    }
  }
}
