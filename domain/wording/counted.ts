import { formatCount } from '../india/money';

/** Such as "1 day" or "1,20,000 records". */
export function counted(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}
