import { formatInstant, type Instant } from '../india/dates';
import type { HomeOverview } from './contract';

export function greetingAt(now: Instant): string {
  const hour = Number(formatInstant(now, 'H'));
  if (hour < 4 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

/** Where things stand, in one sentence. */
export function describeStanding({ all, active, infoNeeded }: HomeOverview['counts']): string {
  if (infoNeeded > 0)
    return `${infoNeeded} ${infoNeeded === 1 ? 'matter needs' : 'matters need'} a document from you.`;
  if (active > 0) return `${active} ${active === 1 ? 'matter is' : 'matters are'} under way.`;
  return all > 0
    ? 'No filing is under way just now.'
    : 'Protect your name, work or invention, with no office visit.';
}
