import type { Intake } from '@mohar/domain/intake/intake';
import { postalAddressOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { patentOfficeFor, trademarkOfficeFor } from '@mohar/domain/paperwork/offices';
import { describeMark, ownerSignature, type Wording } from './wording';

function termsOf(intake: Intake): { law: string; addressee: string; purpose: string } {
  switch (intake.type) {
    case 'trademark':
      return {
        law: 'Form TM-M, formerly TM-48. Trade Marks Act, 1999, section 145; Rules, 2017, rule 19',
        addressee: `The Registrar of Trade Marks, ${trademarkOfficeFor(intake.state)}`,
        purpose: `Registration of ${describeMark(intake)}`,
      };
    case 'copyright':
      return {
        law: 'Copyright Act, 1957. Power of attorney, to accompany Form XIV',
        addressee: 'The Registrar of Copyrights, New Delhi',
        purpose: `Registration of copyright in “${intake.title}”`,
      };
    case 'patent':
      return {
        law: 'Form 26. Patents Act, 1970, sections 127 and 132; Rules, 2003, rule 135',
        addressee: `The Controller of Patents, ${patentOfficeFor(intake.state)}`,
        purpose: `Grant of a patent for “${intake.title}”`,
      };
  }
}

export function authorisation({ intake, agent }: Filing): Wording {
  const { law, addressee, purpose } = termsOf(intake);
  return {
    title: 'Authorisation of an agent',
    subtitle: law,
    head: 'stamp',
    blocks: [
      { kind: 'paragraph', text: `To: ${addressee}`, style: 'strong' },
      {
        kind: 'facts',
        facts: [
          { label: 'Applicant', value: `${intake.ownerName}\n${postalAddressOf(intake)}` },
          { label: 'Agent', value: `${agent.name}, ${agent.credential}` },
          { label: 'Address for service', value: [agent.address, agent.email].filter(Boolean).join('\n') },
          { label: 'Application', value: purpose },
        ],
      },
      {
        kind: 'clauses',
        items: [
          'The applicant appoints the agent named above to prepare, file and pursue this application, and to act in every proceeding that arises from it.',
          "The agent may sign and submit forms and replies, appear at hearings, pay official fees on the applicant's behalf and receive the certificate.",
          'All notices about this application are to be sent to the address for service given above.',
          'The applicant confirms what the agent has already done in this application, and revokes every earlier authorisation for it.',
        ],
      },
      {
        kind: 'attestation',
        title: 'Execution',
        statement: `${intake.ownerName} gives this authorisation to ${agent.name}, for the application that it names.`,
        panels: [ownerSignature('Signature of the applicant', intake)],
      },
    ],
  };
}
