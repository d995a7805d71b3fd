import { isServiceClass } from '@mohar/domain/classes/nice-classes';
import type { Closeness, Risk } from '@mohar/domain/name-check/report';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/colors';

/** None is green, which would read as an all-clear. */
export const RISK_LOOKS: Record<Risk['level'], { icon: IconName; tone: Tone }> = {
  high: { icon: 'alert-circle', tone: 'red' },
  medium: { icon: 'warning', tone: 'amber' },
  lower: { icon: 'information-circle', tone: 'blue' },
  unknown: { icon: 'help-circle', tone: 'violet' },
};

export const CLOSENESS_TONES: Record<Closeness, Tone> = {
  very_close: 'red',
  close: 'amber',
  ended: 'grey',
  own: 'blue',
  faint: 'grey',
};

// In order of class, five to a line.
// prettier-ignore
const CLASS_ICONS: readonly IconName[] = [
  'flask', 'color-palette', 'sparkles', 'flame', 'medkit',
  'link', 'cog', 'hammer', 'phone-portrait', 'thermometer',
  'bulb', 'car', 'rocket', 'diamond', 'musical-notes',
  'book', 'layers', 'bag-handle', 'business', 'bed',
  'cafe', 'bag', 'infinite', 'grid', 'shirt',
  'ribbon', 'apps', 'football', 'egg', 'ice-cream',
  'leaf', 'water', 'wine', 'cloud', 'storefront',
  'cash', 'construct', 'radio', 'bus', 'print',
  'school', 'code-slash', 'restaurant', 'fitness', 'shield',
];

export function looksOfClass(number: number): { icon: IconName; tone: Tone } {
  return { icon: CLASS_ICONS[number - 1] ?? 'pricetag', tone: isServiceClass(number) ? 'violet' : 'orange' };
}
