import type { Day } from '../india/dates';
import { RIGHTS } from '../rights/rights';
import { say } from '../wording/phrase';
import { isWithOffice, type MatterState } from './status';
import { hasExpired } from './term';

export interface SymbolNotice {
  symbol: 'trademark' | 'registered';
  title: string;
  message: string;
}

function noticeOf(symbol: SymbolNotice['symbol']): SymbolNotice {
  return { symbol, title: say(`matters.symbol.${symbol}`), message: say(`matters.symbol.${symbol}.use`) };
}

/** The symbol that the owner may put beside their own mark today. */
export function symbolNotice(
  matter: MatterState & { expiresOn: Day | null },
  today: Day,
): SymbolNotice | null {
  if (matter.kind !== 'application' || !RIGHTS[matter.right].hasSymbols) return null;
  if (matter.status === 'registered') return hasExpired(matter, today) ? null : noticeOf('registered');
  return isWithOffice(matter.status) ? noticeOf('trademark') : null;
}
