import type { CopyrightIntake } from '../intake/copyright';

// As the Copyright Act names them. Section 2(o) counts a computer programme as a literary work.
const KINDS = {
  literary: 'an original literary work',
  musical: 'an original musical work',
  artistic: 'an original artistic work',
  software: 'a computer programme, and so an original literary work',
  dramatic: 'an original dramatic work',
  sound_recording: 'a sound recording',
  film: 'a cinematograph film',
  other: undefined,
};

export function kindOfWork({ category, otherWork }: CopyrightIntake): string | undefined {
  return KINDS[otherWork ?? category];
}

/** Unknown for a work that was unpublished when it was filed, since it may have been published since. */
export function publicationOf({
  published,
  publishedYear,
  publishedCountry,
}: CopyrightIntake): string | undefined {
  return published ? `It was first published in ${publishedCountry} in ${publishedYear}.` : undefined;
}
