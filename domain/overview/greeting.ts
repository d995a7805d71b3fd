import { formatInstant, type Instant } from '../india/dates';
import { say } from '../wording/phrase';

export function greetingAt(now: Instant, name: string): string {
  const hour = Number(formatInstant(now, 'H'));
  if (hour < 4 || hour >= 17) return say('home.evening', { name });
  return say(hour < 12 ? 'home.morning' : 'home.afternoon', { name });
}
