export const MATTER_TYPES = ['trademark', 'copyright', 'patent', 'renewal'] as const;
export type MatterType = (typeof MATTER_TYPES)[number];

/** An opposition has the type `trademark`; renewals and maintenance have the type `renewal`. */
export const MATTER_KINDS = ['application', 'opposition', 'renewal', 'maintenance'] as const;
export type MatterKind = (typeof MATTER_KINDS)[number];

const BEFORE_FILING = ['submitted', 'in_review', 'info_needed'] as const;
const ACTIVE_STATUSES = [...BEFORE_FILING, 'filed', 'objected', 'hearing'] as const;
export const MATTER_STATUSES = ['draft', ...ACTIVE_STATUSES, 'registered', 'refused', 'abandoned'] as const;
export type MatterStatus = (typeof MATTER_STATUSES)[number];

/** What a matter is, which decides its wording. */
export interface MatterNature {
  type: MatterType;
  kind: MatterKind;
}

export interface MatterState extends MatterNature {
  status: MatterStatus;
  /** A provisional whose complete specification has been filed. */
  isContinued?: boolean;
}

export function isActive(status: MatterStatus): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

/** A continued provisional keeps an active status, but the work has passed to its complete specification. */
export function isUnderWay({ status, isContinued }: Pick<MatterState, 'status' | 'isContinued'>): boolean {
  return isActive(status) && !isContinued;
}

export function awaitsFiling(status: MatterStatus): boolean {
  return BEFORE_FILING.some((early) => early === status);
}

/** The app path that opens a matter. */
export function matterLink(matterId: string): string {
  return `/matters/${matterId}`;
}
