import { baseFormOf } from '@mohar/domain/classes/base-form';
import { remembering } from '@mohar/domain/similarity/remembering';
import { stemmer } from 'stemmer';

export interface Spelling {
  base: string;
  stem: string;
}

export const spellingOf = remembering((word): Spelling => {
  const base = baseFormOf(word);
  return { base, stem: stemmer(base) };
});
