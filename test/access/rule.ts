import type { Role } from '@mohar/domain/accounts/roles';
import type { Input } from '../support/client';
import { isEndpoint, type Target } from './caller';
import type { Common } from './common';
import type { Records } from './records';

/** Rules are written for these. */
export type BasicRole = Extract<Role, 'applicant' | 'expert' | 'admin'>;
export type Facts = Records & Common;
export type Sample = Input | ((facts: Facts) => Input);

interface Exceptions {
  /** The code of the refusal that even a rightful caller gets, which is about neither access nor shape. */
  stoppedBy?: string;
  /** What someone else's record gets in place of 404. It must still be what an unknown record gets. */
  refusedWith?: number;
  /** What the other person on the matter gets, who may know of the record. */
  partnerGets?: number;
  /** It lists what the caller was told or took part in, which a former expert keeps. */
  isHistory?: true;
}

/**
 * Who may call something, written apart from the contract so that a slip in either shows.
 * A sample that reads any of `Records` is for those records' people alone. Any other serves each caller their own.
 */
export interface Rule extends Exceptions {
  target: Target;
  allowed: readonly BasicRole[] | 'public' | 'signed_link';
  sample: Sample;
}

function allow(allowed: Rule['allowed']) {
  return (target: Target, sample: Sample = {}, exceptions: Exceptions = {}): Rule => ({
    target,
    allowed,
    sample,
    ...exceptions,
  });
}

export const anyone = allow('public');
export const linkHolder = allow('signed_link');
export const signedIn = allow(['applicant', 'expert', 'admin']);
export const applicant = allow(['applicant']);
export const expert = allow(['expert']);
export const either = allow(['applicant', 'expert']);
export const applicantOrAdmin = allow(['applicant', 'admin']);
export const admin = allow(['admin']);

/** The sample's input, and the records that it names. A path's ids default to the facts of the same names. */
export function fillIn({ target, sample }: Rule, records: Records, common: Common) {
  const named = new Set<keyof Records>();
  const facts = new Proxy(
    { ...common, ...records },
    {
      get(known, key: keyof Records) {
        if (key in records) named.add(key);
        return known[key];
      },
    },
  );
  const given = typeof sample === 'function' ? sample(facts) : sample;
  const params: Record<string, unknown> = { ...given.params };
  for (const name of (isEndpoint(target) && target.path.match(/(?<=:)\w+/g)) || [])
    params[name] ??= facts[name as keyof Facts];
  return { input: { ...given, params }, named: [...named] };
}
