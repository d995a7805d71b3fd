import type { Access } from '@mohar/domain/access/permissions';
import { type Endpoint, type InputOf, pathOf } from '@mohar/domain/contract/endpoint';
import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { coverDue, readAccess } from './access/members';
import { announce } from './hooks';
import { sign, signaturesMatch } from './signatures';
import type { Work } from './work';
import { phrase } from '@mohar/domain/wording/phrase';

const LINK_LIFE_MS = 15 * MINUTE_MS;
const PROOF_NAMES = ['expires', 'by', 'signature'];

function bearerOf(personId: string, { accessVersion }: Access): string {
  return `${personId}.${accessVersion}`;
}

/** A link dies as soon as the person for whom it was made loses sight of anything. */
async function hasKeptAccess(work: Work, bearer: string): Promise<boolean> {
  const [personId = ''] = bearer.split('.');
  await announce(work, coverDue, null);
  const access = await readAccess(work, personId);
  return access !== undefined && bearer === bearerOf(personId, access);
}

/** A link's own choices, which are all that its endpoint declares. */
export function withoutProof(query: unknown): object {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([name]) => !PROOF_NAMES.includes(name)));
}

/** Links to `signed_link` endpoints, for viewers and browsers that cannot send the session token. */
export class SignedLinks {
  constructor(private readonly secret: string) {}

  /** Check the caller's right to the file first. */
  make<E extends Endpoint & { roles: 'signed_link' }>(
    endpoint: E,
    input: InputOf<E>,
    { now, caller }: Pick<Work, 'now' | 'caller'>,
  ): { url: string; expiresAt: Date } {
    const expiresAt = addMilliseconds(now, LINK_LIFE_MS);
    // A query is not signed, so it may only choose among what the path already opens.
    const [path = '', choices] = pathOf(endpoint, input).split('?');
    const expires = String(expiresAt.getTime());
    const by = caller ? [bearerOf(caller.id, caller)] : [];
    const signature = sign(this.secret, 'link', path, expires, ...by);
    const proof = `expires=${[expires, ...by].join('&by=')}&signature=${signature}`;
    return { url: choices ? `${path}?${choices}&${proof}` : `${path}?${proof}`, expiresAt };
  }

  async check(endpoint: Endpoint, params: object, query: Record<string, unknown>, work: Work): Promise<void> {
    const by = query.by === undefined ? [] : [String(query.by)];
    const expected = sign(this.secret, 'link', pathOf(endpoint, { params }), String(query.expires), ...by);
    const isFresh =
      signaturesMatch(String(query.signature), expected) && Number(query.expires) > work.now.getTime();
    if (!isFresh || (by[0] && !(await hasKeptAccess(work, by[0])))) {
      throw new Refusal(403, {
        code: 'link_expired',
        message: phrase('refusals.linkExpired'),
      });
    }
  }
}
