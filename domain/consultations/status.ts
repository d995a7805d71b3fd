export const CONSULTATION_STATUSES = ['booked', 'live', 'done', 'cancelled', 'missed'] as const;
export type ConsultationStatus = (typeof CONSULTATION_STATUSES)[number];

const CANCELLATIONS = [
  'client_cancelled',
  'expert_cancelled',
  'expert_changed',
  'matter_closed',
  'refunded',
] as const;
const ABSENCES = [
  'client_absent',
  'expert_absent',
  'nobody_came',
  'never_connected',
  'nobody_waited',
  'cut_short',
] as const;

/** Why a call was cancelled or missed. */
export const SETBACKS = [...CANCELLATIONS, ...ABSENCES] as const;
export type Cancellation = (typeof CANCELLATIONS)[number];
export type Absence = (typeof ABSENCES)[number];
export type Setback = Cancellation | Absence;

/** Why no call can be booked just now. */
export const OBSTACLES = ['no_credit', 'no_expert', 'matter_closed', 'already_booked'] as const;
export type Obstacle = (typeof OBSTACLES)[number];

export const CALLS_LINK = '/calls';

export function callLink(consultationId: string): string {
  return `${CALLS_LINK}/${consultationId}`;
}

export function isUpcoming(status: ConsultationStatus): boolean {
  return status === 'booked' || status === 'live';
}

/** Whether a bought call can be booked again after this. */
export function givesCallBack(setback: Setback): boolean {
  return setback !== 'client_absent' && setback !== 'refunded';
}
