import { conflict, type Refusal } from '../contract/refusal';
import { addMilliseconds, DAY_MS, type Instant } from '../india/dates';
import { counted } from '../wording/counted';
import type { Holdings } from './contract';

export const DAYS_TO_CANCEL = 14;

export function purgeTimeOf(requestedAt: Instant): Date {
  return addMilliseconds(requestedAt, DAYS_TO_CANCEL * DAY_MS);
}

export function deletionPending(): Refusal {
  return conflict('deletion_pending', 'Your account is about to be deleted. Cancel the deletion first.');
}

function oneOrMany(count: number, noun: string): string {
  return count === 1 ? noun : counted(count, noun);
}

export function withdrawFirst(activeMatters: number): string {
  return `Withdraw your ${oneOrMany(activeMatters, 'active matter')} first`;
}

export function consequencesOfDeleting({ registrations, documents, upcomingCalls }: Holdings): string[] {
  return [
    'Every device is signed out at once, and reminders and alerts stop.',
    upcomingCalls > 0 && `We cancel your ${oneOrMany(upcomingCalls, 'upcoming call')}.`,
    `Sign in within ${DAYS_TO_CANCEL} days if you change your mind.`,
    `After that we erase your profile, matters and chats${documents > 0 ? `, and the ${oneOrMany(documents, 'document')} in your vault` : ''}. Any watch or unused call ends with them.`,
    registrations > 0 &&
      `Your ${oneOrMany(registrations, 'registration')} will stay on the official register, but you must track renewals yourself.`,
    'We keep invoices and credit notes, as tax law requires.',
  ].filter((consequence) => consequence !== false);
}
