import { formatDay } from '@mohar/domain/india/dates';
import { homeStateOf, isOrganisation, nameOwners, postalAddressOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { trademarkOfficeFor } from '@mohar/domain/paperwork/offices';
import { describeMark } from '@mohar/domain/paperwork/sheets/trademark';
import { BLANK } from '../../pdf/blocks';
import { ownerSignature, type Wording } from './wording';

export function affidavit({ intake, agent }: Filing): Wording | null {
  if (intake.type !== 'trademark' || !intake.firstUsedOn) return null;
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
          `The applicant is${proprietor} of ${describeMark(intake)}, and seeks to register it for these goods or services:\n${intake.description}`,
          `The applicant first used the mark in India on ${formatDay(intake.firstUsedOn, 'D MMMM YYYY')}, and has used it for all of those goods or services without a break since then.`,
          "The documents filed with this affidavit are true copies from the applicant's records, and show that use.",
        ],
      },
      {
        kind: 'attestation',
        title: 'Verification',
        statement: `What this affidavit states about ${describeMark(intake)} is true to my own knowledge and to the applicant's records, and I have concealed nothing material.`,
        panels: [
          { title: 'Affirmed before me', lines: ["Notary's signature and seal"] },
          ownerSignature('Signature of the deponent', intake),
        ],
      },
    ],
  };
}
