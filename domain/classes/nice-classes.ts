import { type MessageId, type Phrase, say } from '../wording/phrase';

/** The 45 classes of the Nice Classification. The catalogue describes each in plain words. */
export const NICE_CLASSES: readonly number[] = Array.from({ length: 45 }, (_, index) => index + 1);

function describe(part: 'title' | 'summary' | 'examples'): (niceClass: number) => Phrase {
  return (niceClass) => {
    if (!NICE_CLASSES.includes(niceClass)) throw new RangeError(`There is no class ${niceClass}`);
    return { id: `classes.${niceClass}.${part}` as MessageId };
  };
}

export const classTitle = describe('title');
export const classSummary = describe('summary');
export const classExamples = describe('examples');

/** Classes 1 to 34 hold goods, and the rest hold services. */
export function isServiceClass(number: number): boolean {
  return number >= 35;
}

export function classLabel(niceClass: number): string {
  return say('classes.label', { niceClass, title: classTitle(niceClass) });
}

export function nameClasses(classes: readonly number[]): string | null {
  return classes.length === 0
    ? null
    : say('classes.named', { count: classes.length, classes: classes.join(', ') });
}
