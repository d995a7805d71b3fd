import { dayInIndia, type Instant } from '../india/dates';

export function exportName(now: Instant): string {
  return `mohar-data-${dayInIndia(now)}.zip`;
}
