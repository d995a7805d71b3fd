import { addMonths, type Day, formatDay } from '../india/dates';
import type { Deadline } from './contract';
import { RULES } from './rules';

/** Only a warning, because a court or a late receipt can give more time than the table knows of. */
export function overrideWarning(
  { rule, countedOn }: Pick<Deadline, 'rule' | 'countedOn'>,
  movedTo: Day,
): string | null {
  const extension = rule && RULES[rule].extension;
  if (!extension) return null;
  const latest = addMonths(countedOn, extension.mostMonths);
  return movedTo > latest ? `Check this date: the rules allow ${formatDay(latest)} at the latest` : null;
}
