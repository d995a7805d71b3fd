import { hashKey } from '@tanstack/react-query';

/** The fields that differ from what a form opened with. Saving only these undoes nothing saved from another device. */
export function editedOf<Values extends object>(
  values: Values,
  openedWith: object | undefined,
): Partial<Values> {
  const before: Record<string, unknown> = { ...openedWith };
  const edited = Object.entries(values).filter(
    ([name, value]) => hashKey([value ?? '']) !== hashKey([before[name] ?? '']),
  );
  return Object.fromEntries(edited) as Partial<Values>;
}
