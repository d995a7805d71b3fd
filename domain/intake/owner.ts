import type { InferType } from 'yup';
import { choice, digits, line, listOf, optional, shape, yesOrNo } from '../contract/fields';
import { isSameName } from '../india/names';
import { INDIAN_STATES, type IndianState, stateName } from '../india/states';
import { phrase, say, type Words } from '../wording/phrase';
import { askedIf, askedWhen, foreignCode, foreignCountry, labelledChoice } from './fields';

export const ownerFields = {
  ownerName: line(phrase('owners.name.missing'), 150),
  address: line(phrase('owners.address.missing'), 250),
  city: line(phrase('owners.city.missing'), 80),
  state: choice(INDIAN_STATES, phrase('owners.state.missing')),
  pin: digits(phrase('owners.pin.wrong'), /^[1-9]\d{5}$/),
};

export const owner = shape(ownerFields);
export type Owner = InferType<typeof owner>;

/** As it goes on papers for the offices. */
export function postalAddressOf({ address, city, state, pin, country }: KnownOwner): string {
  if (!country) return `${address}, ${city}, ${state} ${pin}`;
  return `${address}, ${pin ? `${city} ${pin}` : city}, ${country}`;
}

/** The same, with the state's name in the reader's language. */
export function describeAddress(known: KnownOwner): Words {
  const { address, city, state, pin, country } = known;
  if (country || !state || !pin) return postalAddressOf(known);
  return phrase('owners.address.inIndia', { address, city, state: stateName(state), pin });
}

export const TRADEMARK_APPLICANTS = {
  individual: { label: phrase('owners.type.individual'), hint: phrase('owners.type.individual.hint') },
  startup: { label: phrase('owners.type.startup'), hint: phrase('owners.type.startup.hint') },
  small_enterprise: {
    label: phrase('owners.type.small_enterprise'),
    hint: phrase('owners.type.small_enterprise.hint'),
  },
  other: { label: phrase('owners.type.other'), hint: phrase('owners.type.other.hint') },
} as const;

const { other, ...lowerFeeApplicants } = TRADEMARK_APPLICANTS;

export const PATENT_APPLICANTS = {
  ...lowerFeeApplicants,
  educational_institution: {
    label: phrase('owners.type.educational_institution'),
    hint: phrase('owners.type.educational_institution.hint'),
  },
  other,
} as const;
export type ApplicantType = keyof typeof PATENT_APPLICANTS;

export const LEGAL_FORMS = {
  company: phrase('owners.form.company'),
  llp: phrase('owners.form.llp'),
  partnership: phrase('owners.form.partnership'),
  proprietorship: phrase('owners.form.proprietorship'),
  trust: phrase('owners.form.trust'),
  society: phrase('owners.form.society'),
  huf: phrase('owners.form.huf'),
  association: phrase('owners.form.association'),
  statutory_body: phrase('owners.form.statutory_body'),
  government: phrase('owners.form.government'),
} as const;

export function isOrganisation(applicantType: unknown): boolean {
  return Boolean(applicantType) && applicantType !== 'individual';
}

export const organisationFields = {
  legalForm: askedWhen(
    'applicantType',
    isOrganisation,
    labelledChoice(LEGAL_FORMS, phrase('owners.form.missing')),
  ),
  signatory: askedWhen(
    'applicantType',
    isOrganisation,
    optional(line(phrase('owners.signatory.missing'), 150)),
  ),
};

/** An owner of a mark, who may live abroad. */
export const markOwnerFields = {
  applicantType: labelledChoice(TRADEMARK_APPLICANTS, phrase('owners.type.missing')),
  ...organisationFields,
  ...ownerFields,
  isAbroad: optional(yesOrNo()),
  country: askedIf('isAbroad', foreignCountry()),
  state: askedWhen('isAbroad', (isAbroad) => !isAbroad, ownerFields.state),
  pin: optional(foreignCode(phrase('owners.postalCode.missing'), 20)).when(
    'isAbroad',
    ([isAbroad], anyCode) => (isAbroad ? anyCode : ownerFields.pin),
  ),
};

const markOwner = shape(markOwnerFields);
export type MarkOwner = InferType<typeof markOwner>;

export const MAX_JOINT_OWNERS = 5;

/** Those who own a mark together with the owner named first. */
export const jointOwnersField = optional(listOf(markOwner, MAX_JOINT_OWNERS)).test(
  'each-once',
  (others, { parent, path, createError }) => {
    const names = [parent, ...(others ?? [])].map((each) => String(each?.ownerName ?? ''));
    const repeat = names.findIndex(
      (name, at) => name && names.slice(0, at).some((earlier) => isSameName(earlier, name)),
    );
    return (
      repeat < 0 || createError({ path: `${path}[${repeat - 1}].ownerName`, message: phrase('owners.twice') })
    );
  },
);

/** What one filing passes on to the next. A copyright has no applicant type. */
export type KnownOwner = Omit<MarkOwner, 'applicantType'> & {
  applicantType?: ApplicantType | null;
  jointOwners?: MarkOwner[] | null;
};

/** For forms that ask about one owner in India. */
export function soleOwnerOf(intake: KnownOwner): KnownOwner {
  const { ownerName, address, city, state, pin, applicantType, legalForm, signatory } = intake;
  return { ownerName, address, city, state, pin, applicantType, legalForm, signatory };
}

export function ownerOf(intake: KnownOwner): KnownOwner {
  return { ...soleOwnerOf(intake), ...addressOf(intake), jointOwners: intake.jointOwners };
}

export type Address = Pick<MarkOwner, 'address' | 'city' | 'state' | 'pin' | 'isAbroad' | 'country'>;

export function addressOf({ address, city, state, pin, isAbroad, country }: Address): Address {
  return { address, city, state, pin, isAbroad, country };
}

/** In the order in which the form names them. */
export function ownersOf(intake: KnownOwner): KnownOwner[] {
  return [intake, ...(intake.jointOwners ?? [])];
}

export function nameOwners(owners: KnownOwner[]): string {
  const names = owners.map(({ ownerName }) => ownerName);
  const last = names.pop() ?? '';
  return names.length === 0 ? last : say('owners.names', { others: names.join(', '), last });
}

/** The state of the first owner in India, or else that of the address for service (Trade Marks Act s.18(3)). */
export function homeStateOf(intake: KnownOwner, agentState: IndianState): IndianState {
  return ownersOf(intake).find(({ state }) => state)?.state ?? agentState;
}
