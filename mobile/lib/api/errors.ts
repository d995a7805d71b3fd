import { Refusal } from '@mohar/domain/contract/refusal';
import { say } from '@mohar/domain/wording/phrase';

/** The server could not be reached. */
export class OfflineError extends Error {
  constructor() {
    super(say('offline.connect'));
    this.name = 'OfflineError';
  }
}

export function isRefusal(error: unknown, code?: string): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.body.code === code);
}

/** The record is gone or no longer the user's, so a cached copy must not stand in for it. */
export function isWithdrawn(error: unknown): boolean {
  return isRefusal(error) && (error.status === 403 || error.status === 404);
}

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  // The language may have changed since it was thrown.
  if (error instanceof OfflineError) return say('offline.connect');
  return isRefusal(error) ? error.message : say('refusals.unknownFault');
}
