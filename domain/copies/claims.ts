import type { Day } from '../india/dates';
import type { MatterNature, MatterStatus } from '../matters/status';
import { hasExpired } from '../matters/term';
import { type Right, RIGHT_NAMES } from '../rights/names';

export const CLAIMS = ['infringement', 'passing_off', 'copyright', 'piracy'] as const;
export type Claim = (typeof CLAIMS)[number];

// Trade Marks Act s.27, Copyright Act s.51 and Designs Act s.22. A patent's claims need an opinion first.
const BY_RIGHT: Partial<Record<string, { inForce: Claim; otherwise?: Claim }>> = {
  trademark: { inForce: 'infringement', otherwise: 'passing_off' },
  copyright: { inForce: 'copyright', otherwise: 'copyright' },
  design: { inForce: 'piracy' },
};

export const REPORTABLE_RIGHTS = RIGHT_NAMES.filter((right) => BY_RIGHT[right]);

export function canBeCopied({ kind, right }: MatterNature): boolean {
  return kind === 'application' && REPORTABLE_RIGHTS.includes(right);
}

type Registration = { status: MatterStatus; expiresOn: Day | null } | undefined;

export function isInForce(own: Registration, today: Day): boolean {
  return own?.status === 'registered' && !hasExpired(own, today);
}

/** What a notice may allege today. Null when there is nothing to send one on. */
export function claimOf(right: Right, own: Registration, today: Day): Claim | null {
  return BY_RIGHT[right]?.[isInForce(own, today) ? 'inForce' : 'otherwise'] ?? null;
}
