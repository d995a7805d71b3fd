import { conflict, type Refusal } from '../contract/refusal';
import { addMilliseconds, DAY_MS, type Instant } from '../india/dates';
import { type Phrase, phrase, say } from '../wording/phrase';
import type { Holdings } from './contract';

export const DAYS_TO_CANCEL = 14;

export function purgeTimeOf(requestedAt: Instant): Date {
  return addMilliseconds(requestedAt, DAYS_TO_CANCEL * DAY_MS);
}

export function deletionPending(): Refusal {
  return conflict('deletion_pending', phrase('myData.pending.refused'));
}

export function withdrawFirst(activeMatters: number): Phrase {
  return phrase('myData.delete.withdrawFirst', { count: activeMatters });
}

export function consequencesOfDeleting(holdings: Holdings): string[] {
  const { registrations, documents, upcomingCalls, guests, accountsJoined } = holdings;
  return [
    say('myData.effect.signOut'),
    guests > 0 && say('people.onDeleting'),
    accountsJoined > 0 && say('people.onDeleting.joined', { count: accountsJoined }),
    upcomingCalls > 0 && say('myData.effect.calls', { count: upcomingCalls }),
    say('myData.effect.grace', { days: DAYS_TO_CANCEL }),
    say('myData.effect.erase', { documents }),
    registrations > 0 && say('myData.effect.registrations', { count: registrations }),
    say('myData.effect.invoices'),
  ].filter((consequence) => consequence !== false);
}
