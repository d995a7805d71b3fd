import { formatDay } from '@mohar/domain/india/dates';
import { homeStateOf, isOrganisation, nameOwners, postalAddressOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { trademarkOfficeFor } from '@mohar/domain/paperwork/offices';
import { describeMark } from '@mohar/domain/paperwork/sheets/trademark';
import { BLANK } from '../../pdf/blocks';
import { ownerSignature, type Wording } from './wording';

export function affidavit({ intake, agent, orderedTogether }: Filing): Wording | null {
  const marks = orderedTogether.flatMap((mark) =>
    mark.type === 'trademark' && mark.firstUsedOn ? { ...mark, firstUsedOn: mark.firstUsedOn } : [],
  );
  if (intake.type !== 'trademark' || marks.length === 0) return null;
  const deponent = isOrganisation(intake.applicantType)
    ? `${intake.signatory ?? BLANK}, authorised to speak for the applicant, ${intake.ownerName}`
    : `${intake.ownerName}, the applicant`;
  const others = intake.jointOwners ?? [];
  const proprietor =
    others.length > 0 ? `, jointly with ${nameOwners(others)}, the proprietor` : ' the proprietor';
  return {
    title: 'Affidavit of use',
    subtitle: 'Trade Marks Rules, 2017, rule 25(2)',
    head: 'stamp',
    blocks: [
      {
        kind: 'paragraph',
        text: `Before the Registrar of Trade Marks, ${trademarkOfficeFor(homeStateOf(intake, agent.state))}`,
        style: 'strong',
      },
      { kind: 'paragraph', text: `I, ${deponent}, of ${postalAddressOf(intake)}, solemnly affirm that:` },
      {
        kind: 'clauses',
        items: [
          ...marks.flatMap((mark) => [
            `The applicant is${proprietor} of ${describeMark(mark)}, and seeks to register it for these goods or services:\n${mark.description}`,
            `The applicant first used that mark in India on ${formatDay(mark.firstUsedOn, 'D MMMM YYYY')}, and has used it for all of those goods or services without a break since then.`,
          ]),
          "The documents filed with this affidavit are true copies from the applicant's records, and show that use.",
        ],
      },
      {
        kind: 'attestation',
        title: 'Verification',
        statement: `What this affidavit states about ${marks.length > 1 ? 'each mark that it names' : marks.map(describeMark).join()} is true to my own knowledge and to the applicant's records, and I have concealed nothing material.`,
        panels: [
          { title: 'Affirmed before me', lines: ["Notary's signature and seal"] },
          ownerSignature('Signature of the deponent', intake),
        ],
      },
    ],
  };
}
