import type { Instant } from '@mohar/domain/india/dates';
import type { Clock } from '@mohar/server/src/ports/clock';

/** Ticks like the real clock, from wherever it is set. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(instant: Instant): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
