import { isOrganisation, type KnownOwner, ownersOf } from '../../intake/owner';
import { fillIn } from '../facts';
import { gap } from '../gaps';
import { BLANK, type Brief, clause, heading, paragraphs, type Passage, plain, signature } from './parts';

/** Each joint owner signs, and an organisation does so through a person. */
function signatures(party: KnownOwner | null | undefined, role: string): Passage[] {
  if (!party) return [signature(`The ${role}`)];
  return ownersOf(party).map(({ ownerName, applicantType, signatory }) =>
    isOrganisation(applicantType)
      ? signature(signatory ?? gap(`Who signs for the ${role}`), `For ${ownerName}, the ${role}`)
      : signature(`${ownerName}, the ${role}`),
  );
}

export function assignmentDeed(brief: Brief): Passage[] {
  const filled = (text: string): string => fillIn(text, brief.file);
  return [
    { kind: 'title', text: 'Deed of assignment of a trade mark' },
    plain(clause(brief, 'deed.parties')),
    ...paragraphs(
      brief,
      'deed.recital',
      'deed.transfer',
      'deed.past_claims',
      'deed.warranty',
      'deed.assurance',
    ),
    heading('Schedule'),
    {
      kind: 'table',
      shares: [3, 2, 1, 5],
      rows: [
        ['Mark', 'Number', 'Class', 'Goods or services'],
        ['{mark}', '{number}', '{class}', '{goods}'].map(filled),
      ],
    },
    heading('Execution'),
    plain(clause(brief, 'deed.execution')),
    ...signatures(brief.file.change?.formerOwner, 'Assignor'),
    ...signatures(brief.file.owner, 'Assignee'),
    ...['First', 'Second'].map((nth) => signature(`${nth} witness. Name and address: ${BLANK}`)),
  ];
}
