import { notFound } from '../contract/refusal';
import type { Intake } from '../intake/intake';
import { type KnownOwner, ownerOf } from '../intake/owner';
import type { TrademarkIntake } from '../intake/trademark';
import type { ChangeIntake } from '../renewals/changes';
import type { RenewalIntake } from '../renewals/purchases';
import type { OppositionIntake } from '../watch/opposition';
import type { MatterKind } from './status';
import type { NoticeIntake } from '../copies/notice';

/** What each proceeding stores. A matter's `kind` is the tag of its intake. */
interface Intakes {
  application: Intake;
  opposition: OppositionIntake;
  renewal: RenewalIntake;
  maintenance: ChangeIntake;
  takedown: NoticeIntake;
  legal_notice: NoticeIntake;
}

export interface MatterWithIntake {
  kind: MatterKind;
  intake: object;
}

/** Undefined for another proceeding, and for a registration obtained elsewhere, which nobody applied for here. */
export function intakeOf<Kind extends MatterKind>(
  { kind, intake }: MatterWithIntake,
  wanted: Kind,
): Intakes[Kind] | undefined {
  const wasOrdered = kind !== 'application' || 'type' in intake;
  return kind === wanted && wasOrdered ? (intake as Intakes[Kind]) : undefined;
}

export function requireIntake<Kind extends MatterKind>(
  matter: MatterWithIntake,
  wanted: Kind,
): Intakes[Kind] {
  const intake = intakeOf(matter, wanted);
  if (!intake) throw notFound(wanted);
  return intake;
}

/** For what only marks have: a name check, a logo and classes. */
export function markAppliedFor(matter: MatterWithIntake): TrademarkIntake | undefined {
  const intake = intakeOf(matter, 'application');
  return intake?.type === 'trademark' ? intake : undefined;
}

export function noticeOrdered(matter: MatterWithIntake): NoticeIntake | undefined {
  return intakeOf(matter, 'takedown') ?? intakeOf(matter, 'legal_notice');
}

/** A registration obtained elsewhere has none until a change is recorded on it. */
export function ownerOnRecord({ intake }: Pick<MatterWithIntake, 'intake'>): KnownOwner | null {
  return 'ownerName' in intake ? ownerOf(intake as KnownOwner) : null;
}
