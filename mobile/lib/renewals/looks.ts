import { type Day, daysBetween } from '@mohar/domain/india/dates';
import type { Period, RenewalStanding } from '@mohar/domain/renewals/standing';
import type { Tone } from '@/constants/colors';

const PRESSING_DAYS = 90;

const PERIOD_TONES: Record<Period, Tone> = {
  not_open: 'green',
  on_time: 'blue',
  late: 'red',
  restoration: 'red',
  lapsed: 'grey',
};

export function toneOf({ period, lastDay }: RenewalStanding, today: Day): Tone {
  return period === 'on_time' && daysBetween(today, lastDay) <= PRESSING_DAYS
    ? 'amber'
    : PERIOD_TONES[period];
}
