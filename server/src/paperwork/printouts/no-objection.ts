import { postalAddressOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { classOfWork } from '@mohar/domain/paperwork/sheets/copyright';
import type { Wording } from './wording';

export function noObjection({ intake }: Filing): Wording | null {
  if (intake.type !== 'copyright' || intake.authorIsApplicant) return null;
  return {
    title: "Author's no-objection letter",
    subtitle: 'Copyright Rules, 2013, rule 70',
    head: 'plain',
    blocks: [
      { kind: 'paragraph', text: 'To: The Registrar of Copyrights, New Delhi', style: 'strong' },
      {
        kind: 'facts',
        facts: [
          { label: 'Title of the work', value: intake.title },
          { label: 'Class of work', value: classOfWork(intake) },
          { label: 'Author', value: `${intake.author}\n${intake.authorAddress}` },
          { label: 'Applicant', value: `${intake.ownerName}\n${postalAddressOf(intake)}` },
        ],
      },
      {
        kind: 'clauses',
        items: [
          'I am the author of the work named above, and it is my original work.',
          `I have had notice that ${intake.ownerName} is applying to register the copyright in it.`,
          `I have no objection to ${intake.ownerName} being entered in the Register of Copyrights as the owner of that copyright.`,
        ],
      },
      {
        kind: 'attestation',
        title: 'Declaration',
        statement: `I sign this letter about “${intake.title}” of my own free will.`,
        panels: [{ title: 'Signature of the author', lines: [intake.author] }],
      },
    ],
  };
}
