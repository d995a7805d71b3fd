import { type Day, daysBetween } from '@mohar/domain/india/dates';
import type { AlertStatus } from '@mohar/domain/watch/contract';
import type { WatchStanding } from '@mohar/domain/watch/term';
import type { Tone } from '@/constants/colors';

const VERY_CLOSE_PERCENT = 85;
const PRESSING_DAYS = 30;

export const STANDING_TONES: Record<WatchStanding, Tone> = {
  active: 'green',
  ending: 'amber',
  ended: 'grey',
};
export const ALERT_TONES: Record<AlertStatus, Tone> = {
  new: 'orange',
  escalated: 'violet',
  dismissed: 'grey',
};

export function similarityTone(similarity: number): Tone {
  return Math.round(similarity * 100) >= VERY_CLOSE_PERCENT ? 'red' : 'amber';
}

export function oppositionTone(opposeBy: Day, today: Day): Tone {
  if (opposeBy < today) return 'grey';
  return daysBetween(today, opposeBy) <= PRESSING_DAYS ? 'red' : 'navy';
}
