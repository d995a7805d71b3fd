import { formatInstant, type Instant } from '../india/dates';
import { say } from '../wording/phrase';
import type { HomeOverview } from './contract';

export function greetingAt(now: Instant): string {
  const hour = Number(formatInstant(now, 'H'));
  if (hour < 4 || hour >= 17) return say('home.evening');
  return hour < 12 ? say('home.morning') : say('home.afternoon');
}

/** Where things stand, in one sentence. */
export function describeStanding({ counts: { all, active }, needs }: HomeOverview): string {
  if (needs.count > 0) return say('story.needs.count', { count: needs.count });
  if (active > 0) return say('home.underWay', { count: active });
  return all > 0 ? say('home.noneUnderWay') : say('home.welcome');
}
