import { conflict } from '@mohar/domain/contract/refusal';

export default function misbehave(
  how: 'not' | 'refuse' | 'throw' | 'spin' | 'hoard' | 'die',
  echo?: unknown,
) {
  const hoard: unknown[] = [];
  if (how === 'refuse') throw conflict('taken', 'It is taken', { by: 'Asha' });
  if (how === 'throw') throw new TypeError('A fault of ours');
  if (how === 'die') process.exit(3);
  while (how === 'spin');
  while (how === 'hoard') hoard.push(new Array(1e6).fill(0.5));
  return { echo, processId: process.pid };
}
