import type { TableColumn } from '../tables/find-header';

export function numberHeaders(...names: string[]): string[] {
  return names.flatMap((name) => [`${name} number`, `${name} no`]);
}

export function dateHeaders(...names: string[]): string[] {
  return names.flatMap((name) => [
    `${name} date`,
    `${name} dt`,
    `${name} on`,
    `${name} dated`,
    `Date of ${name}`,
  ]);
}

export function named(...names: string[]): string[] {
  return names.flatMap((name) => [
    name,
    `${name} name`,
    `${name}'s name`,
    `Name of ${name}`,
    `Name of the ${name}`,
  ]);
}

export function column(first: string, ...others: string[]): TableColumn {
  return { headers: [first, ...others], optional: true };
}
