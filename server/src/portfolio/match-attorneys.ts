import type { Expert } from '@mohar/domain/experts/contract';

const TITLES = new Set(['adv', 'advocate', 'mr', 'mrs', 'ms', 'dr', 'shri', 'smt', 'ji', 'sir', 'madam']);

function wordsOf(name: string): string[] {
  return (name.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => !TITLES.has(word));
}

/** As in "Meera", "Iyer, Meera", "M. Iyer" and "MI". */
function couldName(written: string[], name: string[]): boolean {
  const initials = name.map(([first]) => first);
  return (
    written.join('') === initials.join('') ||
    written.every((word) => name.includes(word) || (written.length > 1 && initials.includes(word)))
  );
}

/** The one expert whom a sheet's attorney can be. */
export function matchAttorney<One extends Pick<Expert, 'name' | 'email'>>(
  cell: string,
  experts: One[],
): One | undefined {
  const written = wordsOf(cell);
  const exact = experts.filter(
    ({ name, email }) => email === cell.toLowerCase() || wordsOf(name).join() === written.join(),
  );
  const [expert, another] =
    exact.length > 0
      ? exact
      : experts.filter(({ name }) => written.length > 0 && couldName(written, wordsOf(name)));
  return another ? undefined : expert;
}
