import type { MatterSummary } from '../matters/contract';
import { phrase, type Phrase, say, word } from '../wording/phrase';
import { formOf } from './gaps';

type Named = Pick<MatterSummary, 'title' | 'niceClass' | 'isLogo'>;

/** Tells a matter from any other of its owner's. */
export function nameInFull(matter: Named): Phrase {
  return phrase('brands.together.name', {
    title: matter.title,
    niceClass: matter.niceClass ?? 0,
    form: formOf(matter),
  });
}

/** Tells a matter from those beside it. Marks with the same words differ only in form and class. */
export function nameAmong(matter: Named, all: readonly Named[]): string {
  const { title, niceClass } = matter;
  const areAlike = all.every((other) => other.title.toLowerCase() === title.toLowerCase());
  return areAlike && niceClass
    ? say('brands.mark', { form: formOf(matter), niceClass })
    : word(nameInFull(matter));
}

export function describeSize(marks: readonly Named[]): string {
  const classes = new Set(marks.flatMap(({ niceClass }) => niceClass ?? []));
  return say('brands.size', { marks: marks.length, classes: classes.size });
}
