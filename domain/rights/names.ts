export const RIGHT_NAMES = ['trademark', 'copyright', 'patent', 'design'] as const;
export type Right = (typeof RIGHT_NAMES)[number];

export function isRight(name: unknown): name is Right {
  return RIGHT_NAMES.some((right) => right === name);
}
