import { RIGHTS } from '../rights/rights';
import { phrase, type Phrase, type Words } from '../wording/phrase';
import type { Intake } from './intake';
import { describeAddress, LEGAL_FORMS, type MarkOwner, ownerOf, PATENT_APPLICANTS } from './owner';
import { listed } from '../wording/compose';

export interface Particular {
  label: Phrase;
  value: Words;
  /** Long enough to want a whole row. */
  wide: boolean;
}

export type Entry = [label: Phrase, value: Words | null | undefined, width?: 'wide'];

function describeJointOwner(owner: MarkOwner): Phrase {
  const { ownerName, applicantType, legalForm, signatory } = owner;
  const nature = [PATENT_APPLICANTS[applicantType].label, legalForm && LEGAL_FORMS[legalForm], signatory];
  return phrase('owners.described', {
    name: ownerName,
    nature: listed(
      nature.flatMap((part) => part || []),
      'commas',
    ),
    address: describeAddress(owner),
  });
}

/** The intake as people read it. Questions that did not apply are left out. */
export function particularsOf(intake: Intake): Particular[] {
  const { applicantType, legalForm, signatory, jointOwners } = ownerOf(intake);
  const entries: Entry[] = [
    ...RIGHTS[intake.type].application.particulars(intake),
    [phrase('owners.type'), applicantType && PATENT_APPLICANTS[applicantType].label],
    [phrase('owners.form'), legalForm && LEGAL_FORMS[legalForm]],
    [phrase('owners.signatory'), signatory],
    [phrase('owners.owner'), intake.ownerName],
    [phrase('owners.address'), describeAddress(intake), 'wide'],
    ...(jointOwners ?? []).map((joint, index): Entry => [
      phrase('owners.nth', { number: index + 2 }),
      describeJointOwner(joint),
      'wide',
    ]),
  ];
  return entries.flatMap(([label, value, width]) => (value ? { label, value, wide: width === 'wide' } : []));
}
