import { createHmac, timingSafeEqual } from 'node:crypto';

/** The purpose is signed too, so that a signature made for one cannot serve another. */
export function sign(secret: string, purpose: 'code' | 'link' | 'room', ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update([purpose, ...parts].join('\n'))
    .digest('base64url');
}

export function signaturesMatch(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
