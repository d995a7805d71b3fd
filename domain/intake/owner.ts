import type { InferType } from 'yup';
import { choice, digits, line, optional, shape } from '../contract/fields';
import { INDIAN_STATES } from '../india/states';
import { askedWhen, labelledChoice } from './fields';

export const ownerFields = {
  ownerName: line("Enter the owner's legal name", 150),
  address: line('Enter the building, street and area', 250),
  city: line('Enter the city, town or village', 80),
  state: choice(INDIAN_STATES, 'Choose the state'),
  pin: digits('Enter the 6-digit PIN code', /^[1-9]\d{5}$/),
};

export const owner = shape(ownerFields);
export type Owner = InferType<typeof owner>;

export function postalAddressOf({ address, city, state, pin }: Owner): string {
  return `${address}, ${city}, ${state} ${pin}`;
}

export const TRADEMARK_APPLICANTS = {
  individual: { label: 'Individual', hint: 'A person or sole proprietor' },
  startup: { label: 'Startup', hint: 'Holds a DPIIT recognition certificate' },
  small_enterprise: { label: 'Small enterprise', hint: 'Holds an Udyam (MSME) certificate' },
  other: { label: 'Other organisation', hint: 'Any other company, firm, trust or society' },
} as const;

const { other, ...lowerFeeApplicants } = TRADEMARK_APPLICANTS;

export const PATENT_APPLICANTS = {
  ...lowerFeeApplicants,
  educational_institution: { label: 'Educational institution', hint: 'A recognised university or college' },
  other,
} as const;
export type ApplicantType = keyof typeof PATENT_APPLICANTS;

export const LEGAL_FORMS = {
  company: 'Company',
  llp: 'Limited liability partnership',
  partnership: 'Partnership firm',
  proprietorship: 'Sole proprietorship',
  trust: 'Trust',
  society: 'Society',
  huf: 'Hindu undivided family',
  association: 'Association of persons',
  statutory_body: 'Statutory body',
  government: 'Government department',
} as const;

export function isOrganisation(applicantType: unknown): boolean {
  return Boolean(applicantType) && applicantType !== 'individual';
}

export const organisationFields = {
  legalForm: askedWhen('applicantType', isOrganisation, labelledChoice(LEGAL_FORMS, 'Choose the legal form')),
  signatory: askedWhen('applicantType', isOrganisation, optional(line('Enter who signs', 150))),
};

/** What one filing passes on to the next. A copyright has no applicant type. */
export type KnownOwner = Owner & {
  applicantType?: ApplicantType | null;
  legalForm?: keyof typeof LEGAL_FORMS | null;
  signatory?: string | null;
};

export function ownerOf(intake: KnownOwner): KnownOwner {
  const { ownerName, address, city, state, pin, applicantType, legalForm, signatory } = intake;
  return { ownerName, address, city, state, pin, applicantType, legalForm, signatory };
}
