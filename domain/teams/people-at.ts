import type { Desk, NamedPerson } from './contract';

/** Everyone who works at these desks today, once each. */
export function peopleAt(desks: Desk[]): NamedPerson[] {
  const people = desks.flatMap(({ expert, paralegals, covers }) => [
    expert,
    ...paralegals,
    ...covers.filter(({ hasBegun }) => hasBegun).map(({ person }) => person),
  ]);
  return [...new Map(people.map((person) => [person.id, person])).values()];
}
