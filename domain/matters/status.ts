import { type Right, RIGHT_NAMES } from '../rights/names';

/** The service that a matter was bought under. Renewals and changes of every right share one. */
export const MATTER_TYPES = [...RIGHT_NAMES, 'renewal'] as const;
export type MatterType = (typeof MATTER_TYPES)[number];

/** Proceedings against a copier, in which no office has a part. */
export const NOTICE_KINDS = ['takedown', 'legal_notice'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export function isNotice(kind: string): kind is NoticeKind {
  return NOTICE_KINDS.some((each) => each === kind);
}

/** The proceedings that a right can go through. */
export const MATTER_KINDS = ['application', 'opposition', 'renewal', 'maintenance', ...NOTICE_KINDS] as const;
export type MatterKind = (typeof MATTER_KINDS)[number];

/** Every rule and query that groups statuses follows from this table. */
const PHASES = {
  draft: 'unpaid',
  submitted: 'before_filing',
  in_review: 'before_filing',
  info_needed: 'before_filing',
  filed: 'with_office',
  objected: 'with_office',
  hearing: 'with_office',
  registered: 'won',
  refused: 'lost',
  abandoned: 'lost',
} as const;
export type MatterStatus = keyof typeof PHASES;
export const MATTER_STATUSES = Object.keys(PHASES) as MatterStatus[];

/** What a matter is, which decides its wording. */
export interface MatterNature {
  right: Right;
  kind: MatterKind;
}

export function serviceOf({ right, kind }: MatterNature): MatterType {
  return kind === 'renewal' || kind === 'maintenance' ? 'renewal' : right;
}

export interface MatterState extends MatterNature {
  status: MatterStatus;
  /** A provisional whose complete specification has been filed. */
  isContinued?: boolean;
  /** The engagement has ended. An application that the office abandoned stays open. */
  isClosed?: boolean;
  /** Followed from what its owner entered, and not handled by the firm. */
  isTracked?: boolean;
}

export function awaitsFiling(status: MatterStatus): boolean {
  return PHASES[status] === 'before_filing';
}

export function isWithOffice(status: MatterStatus): boolean {
  return PHASES[status] === 'with_office';
}

export function isRegistered(status: MatterStatus): boolean {
  return PHASES[status] === 'won';
}

export function isLost(status: MatterStatus): boolean {
  return PHASES[status] === 'lost';
}

export function isActive(status: MatterStatus): boolean {
  return awaitsFiling(status) || isWithOffice(status);
}

/** A continued provisional keeps an active status, but the work has passed to its complete specification. */
export function isUnderWay({ status, isContinued }: Pick<MatterState, 'status' | 'isContinued'>): boolean {
  return isActive(status) && !isContinued;
}

/** Offers and calls go on while a loss can still be reviewed or appealed. */
export function isEngaged(
  matter: Pick<MatterState, 'status' | 'isContinued' | 'isClosed' | 'isTracked'>,
): boolean {
  return !matter.isTracked && (isUnderWay(matter) || (isLost(matter.status) && !matter.isClosed));
}

/** The app path that opens a matter. */
export function matterLink(matterId: string): string {
  return `/matters/${matterId}`;
}
