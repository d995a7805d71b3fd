import type { Step } from './steps';

interface Tied {
  id: string;
  step: Step;
  /** The step that opened the opposition which this one belongs to. */
  oppositionId?: string | null;
}

const OPENERS: Step[] = ['opposed', 'pre_grant_opposed', 'post_grant_opposed'];

/** The steps that can belong to one opposition among several. */
export const WITHIN_OPPOSITION: Step[] = [
  'pre_grant_reply_filed',
  'post_grant_reply_filed',
  'counter_statement_filed',
  'counter_statement_served',
  'opponent_evidence',
  'applicant_evidence',
  'reply_evidence',
  'hearing_fixed',
  'hearing_adjourned',
  'hearing_held',
  'opposition_ended',
];

export function oppositionOf(event: Tied | undefined): string | null {
  return event && OPENERS.includes(event.step) ? event.id : (event?.oppositionId ?? null);
}

export function areApart(first: Tied | undefined, second: Tied | undefined): boolean {
  const [one, other] = [oppositionOf(first), oppositionOf(second)];
  return one !== null && other !== null && one !== other;
}

/** The opening steps of those that may still stand. An ending that names no opposition settles them only when it is the last. */
export function standingOppositions<Event extends Tied>(steps: Event[]): Event[] {
  const endings = steps.filter(({ step }) => step === 'opposition_ended');
  const opened = steps.filter(({ step }) => OPENERS.includes(step));
  if (endings.length >= opened.length) return [];
  return opened.filter(({ id }) => !endings.some(({ oppositionId }) => oppositionId === id));
}
