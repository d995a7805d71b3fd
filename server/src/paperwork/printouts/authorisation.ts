import { type KnownOwner, nameOwners, ownersOf, postalAddressOf } from '@mohar/domain/intake/owner';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { TRADEMARK_AUTHORITY } from '@mohar/domain/paperwork/sheets/trademark';
import type { OppositionIntake } from '@mohar/domain/watch/opposition';
import { BLANK, type Block } from '../../pdf/blocks';
import { ownerSignature, type Wording } from './wording';

export type Agent = Pick<Filing['agent'], 'name' | 'credential' | 'address' | 'email'>;

const SIGNATURES_ACROSS = 2;

const FOR_ONE_APPLICATION = [
  'The applicant appoints the agent named above to prepare, file and pursue this application, and to act in every proceeding that arises from it.',
  "The agent may sign and submit forms and replies, appear at hearings, pay official fees on the applicant's behalf and receive the certificate.",
  'All notices about this application are to be sent to the address for service given above.',
  'The applicant confirms what the agent has already done in this application, and revokes every earlier authorisation for it.',
];

const GENERAL = [
  'The applicant appoints the agent named above to prepare, file and pursue each application named above, and every later application before the same office that the applicant instructs the agent to make, and to act in every proceeding that arises from them.',
  "The agent may sign and submit forms and replies, appear at hearings, pay official fees on the applicant's behalf and receive the certificates.",
  'All notices about those applications are to be sent to the address for service given above.',
  'The applicant confirms what the agent has already done in those applications, and revokes every authorisation given to another agent for them. This authorisation stands until it is revoked in writing.',
];

const TO_OPPOSE = [
  'The opponent appoints the agent named above to oppose this application, and to act in every proceeding before the Registrar that arises from the opposition.',
  'The agent may sign, verify and file the notice of opposition, file evidence, appear at hearings and pay official fees on the opponent’s behalf.',
  'All notices about this opposition are to be sent to the address for service given above.',
  'The opponent confirms what the agent has already done in this opposition, and revokes every earlier authorisation for it.',
];

const JOINTLY = '“The applicant” means all the applicants named above, who apply as joint proprietors.';

function executions(owners: KnownOwner[], agentName: string, scope: string): Block[] {
  return Array.from({ length: Math.ceil(owners.length / SIGNATURES_ACROSS) }, (_, row) => {
    const signers = owners.slice(row * SIGNATURES_ACROSS, (row + 1) * SIGNATURES_ACROSS);
    return {
      kind: 'attestation',
      title: 'Execution',
      statement: `${nameOwners(signers)} ${signers.length > 1 ? 'give' : 'gives'} this authorisation to ${agentName}, for ${scope}.`,
      panels: signers.map((owner) => ownerSignature('Signature of the applicant', owner)),
    };
  });
}

export function authorisation({ intake, agent, authorised }: Filing): Wording {
  const { authority } = RIGHTS[intake.type].application;
  const { law, addressee } = authority(intake, agent.state);
  const owners = ownersOf(intake);
  const isJoint = owners.length > 1;
  const purposes = (authorised ?? [intake]).map((each) => authority(each, agent.state).purpose);
  return {
    title: 'Authorisation of an agent',
    subtitle: law,
    head: 'stamp',
    blocks: [
      { kind: 'paragraph', text: `To: ${addressee}`, style: 'strong' },
      {
        kind: 'facts',
        facts: [
          ...applicantFacts(owners),
          ...agentFacts(agent),
          { label: purposes.length > 1 ? 'Applications' : 'Application', value: purposes.join('\n') },
        ],
      },
      {
        kind: 'clauses',
        items: [...(authorised ? GENERAL : FOR_ONE_APPLICATION), ...(isJoint ? [JOINTLY] : [])],
      },
      ...executions(
        owners,
        agent.name,
        authorised ? 'the applications that it covers' : 'the application that it names',
      ),
    ],
  };
}

/** Without an owner, whom Mohar may not know as the register has them, those lines are filled in by hand. */
function singleAuthorisation(
  subtitle: string,
  application: string,
  owner: KnownOwner | null,
  agent: Agent,
): Wording {
  const scope = 'the application that it names';
  const applicants = owner
    ? applicantFacts(ownersOf(owner))
    : [{ label: 'Applicant', value: `Name: ${BLANK}\nAddress: ${BLANK}` }];
  const byHand: Block = {
    kind: 'attestation',
    title: 'Execution',
    statement: `The applicant gives this authorisation to ${agent.name}, for ${scope}.`,
    panels: [{ title: 'Signature of the applicant', lines: [`Name and post: ${BLANK}`] }],
  };
  return {
    title: 'Authorisation of an agent',
    subtitle,
    head: 'stamp',
    blocks: [
      {
        kind: 'facts',
        facts: [...applicants, ...agentFacts(agent), { label: 'Application', value: application }],
      },
      { kind: 'clauses', items: FOR_ONE_APPLICATION },
      // An order for a change does not always say whether the owner is a person or an organisation.
      ...(owner?.applicantType ? executions(ownersOf(owner), agent.name, scope) : [byHand]),
    ],
  };
}

/** For an application that began elsewhere. */
export function changeOfAgent(application: string, agent: Agent): Wording {
  return singleAuthorisation('In place of the agent on record', application, null, agent);
}

/** For a renewal, or a change to the register. */
export function authorisationToMaintain(request: string, owner: KnownOwner | null, agent: Agent): Wording {
  return singleAuthorisation('For a right that is on the register', request, owner, agent);
}

export function authorisationToOppose(intake: OppositionIntake, agent: Agent): Wording {
  const { ownerName, applicationNo, opposedMark, niceClass, proprietor } = intake;
  const facts = [
    { label: 'Opponent', value: `${ownerName}\n${postalAddressOf(intake)}` },
    ...agentFacts(agent),
    { label: 'Application opposed', value: `No. ${applicationNo}, “${opposedMark}”, in class ${niceClass}` },
    ...(proprietor ? [{ label: 'Applied for by', value: proprietor }] : []),
  ];
  return {
    title: 'Authorisation of an agent',
    subtitle: TRADEMARK_AUTHORITY,
    head: 'stamp',
    blocks: [
      { kind: 'paragraph', text: 'To: The Registrar of Trade Marks', style: 'strong' },
      { kind: 'facts', facts },
      { kind: 'clauses', items: TO_OPPOSE },
      {
        kind: 'attestation',
        title: 'Execution',
        statement: `${ownerName} gives this authorisation to ${agent.name}, for the opposition to application No. ${applicationNo}.`,
        // The order does not say whether the opponent is a person or an organisation.
        panels: [{ title: 'Signature of the opponent', lines: [`Name and any post: ${BLANK}`] }],
      },
    ],
  };
}

function applicantFacts(owners: KnownOwner[]): { label: string; value: string }[] {
  return owners.map((owner, index) => ({
    label: owners.length > 1 ? `Applicant ${index + 1}` : 'Applicant',
    value: `${owner.ownerName}\n${postalAddressOf(owner)}`,
  }));
}

function agentFacts(agent: Agent): { label: string; value: string }[] {
  return [
    { label: 'Agent', value: `${agent.name}, ${agent.credential}` },
    { label: 'Address for service', value: [agent.address, agent.email].filter(Boolean).join('\n') },
  ];
}
