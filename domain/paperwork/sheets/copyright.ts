import type { CopyrightIntake } from '../../intake/copyright';
import { postalAddressOf } from '../../intake/owner';
import type { FilingSheet } from '../contract';
import type { AgentAuthority, Filing } from '../filing';
import { agentSection, applicantEntries, feeEntry, section } from './sections';

const CLASSES_OF_WORK = {
  literary: 'Literary work',
  musical: 'Musical work',
  artistic: 'Artistic work',
  software: 'Computer software',
  dramatic: 'Dramatic work',
  sound_recording: 'Sound recording',
  film: 'Cinematograph film',
  other: 'Other work',
} as const;

/** In the Copyright Office's words. */
export function classOfWork({ category, otherWork }: CopyrightIntake): string {
  return CLASSES_OF_WORK[otherWork ?? category];
}

export function copyrightSheet(filing: Filing<CopyrightIntake>): FilingSheet {
  const { intake } = filing;
  return {
    form: 'Form XIV',
    sections: [
      section('Applicant', [
        ...applicantEntries(filing),
        ['Interest in the copyright', intake.authorIsApplicant ? 'Author' : 'Owner'],
      ]),
      section('Work', [
        ['Class of work', classOfWork(intake)],
        ['Title', intake.title],
        ['Language', intake.language],
      ]),
      section('Author', [
        ['Name', intake.author],
        ['Address', intake.authorAddress ?? postalAddressOf(intake)],
      ]),
      section('Publication', [
        ['Status', intake.published ? 'Published' : 'Unpublished'],
        ['Year of first publication', intake.publishedYear?.toString()],
        ['Country of first publication', intake.publishedCountry],
      ]),
      section('Rights and fee', [
        ['Owner of the rights', intake.ownerName],
        [
          'Used on goods or services',
          intake.usedOnGoods ? 'Yes. Search certificate (TM-C) to be enclosed' : null,
        ],
        feeEntry(filing),
      ]),
      agentSection(filing),
    ],
  };
}

export function copyrightAuthority({ title }: CopyrightIntake): AgentAuthority {
  return {
    law: 'Copyright Act, 1957. Power of attorney, to accompany Form XIV',
    addressee: 'The Registrar of Copyrights, New Delhi',
    purpose: `Registration of copyright in “${title}”`,
  };
}
