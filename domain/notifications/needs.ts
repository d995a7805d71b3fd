import type { Day } from '../india/dates';
import type { Phrase } from '../wording/phrase';

interface About {
  /** Names the record, so that nobody is told of a need that has since been met. */
  key: string;
  /** The mark, work or invention, as its owner knows it. */
  about: string;
}

/** Goes by SMS when neither push nor e-mail can reach the reader. */
export interface WaitingNeed extends About {
  kind:
    | 'request'
    | 'approval'
    | 'description'
    | 'objection'
    | 'offer'
    | 'alert'
    | 'message'
    | 'new_date'
    | 'quote';
}

/** Goes by SMS unless a push reaches the reader, and then too if it is unopened a day later. */
export interface DatedNeed extends About {
  kind: 'deadline' | 'missed' | 'renewal' | 'opposition' | 'watch_term';
  /** What is due, in a word or two. */
  task: Phrase;
  lastDay: Day;
}

/** Worth an e-mail, but no SMS. */
interface MildNeed extends About {
  kind: 'period_over' | 'option';
}

/** What a notice needs its reader to see to. A person gets at most one mail and one SMS a day for each kind. */
export type Need = WaitingNeed | DatedNeed | MildNeed;
export type NeedKind = Need['kind'];

export function isDated(need: Need): need is DatedNeed {
  return 'lastDay' in need;
}

export function goesBySms({ kind }: Need): boolean {
  return kind !== 'period_over' && kind !== 'option';
}

export function isWaiting(need: Need): need is WaitingNeed {
  return goesBySms(need) && !isDated(need);
}

/** Telling someone to act by a day that has passed would mislead them. */
export function isTooLate(need: Need, today: Day): boolean {
  return isDated(need) && need.kind !== 'missed' && need.lastDay < today;
}

/** A key that stops matching when the record's date moves. */
export function datedKey(recordId: string, day: Day): string {
  return `${recordId}:${day}`;
}

export function recordIdsIn(keys: string[]): string[] {
  return keys.map((key) => key.replace(/:.*/, ''));
}
