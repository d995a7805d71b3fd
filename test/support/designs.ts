import { drawJar } from '@mohar/dev/demo/jar';
import { fieldOf, type View } from '@mohar/domain/designs/views';
import type { DesignIntake } from '@mohar/domain/intake/design';
import type { Person } from './client';
import { upload } from './documents';
import { SAMPLE_OWNER } from './intakes';

export async function photoOf(view: View) {
  return new File([new Uint8Array(await drawJar(view))], `${view}.jpg`, { type: 'image/jpeg' });
}

/** The answers that name these views. */
export async function uploadViews(owner: Person, views: readonly View[] = ['perspective', 'front']) {
  const answers: Partial<DesignIntake> = {};
  for (const view of views) answers[fieldOf(view)] = (await upload(owner, await photoOf(view))).id;
  return answers;
}

/** Fits the `design` package at the `small` fee, once it is given its views. */
export function sampleDesign(changes: Partial<DesignIntake> = {}): DesignIntake {
  return {
    type: 'design',
    article: 'Ghee jar',
    locarno: '09-03',
    novelty: 'shape',
    disclosed: false,
    applicantType: 'individual',
    ...SAMPLE_OWNER,
    ...changes,
  };
}
