import { formatDay } from '../india/dates';
import { type KnownOwner, PATENT_APPLICANTS, postalAddressOf } from '../intake/owner';
import { recordOf } from '../matters/record';
import { recordLabels, TRACK_NAMES } from '../matters/wording';
import { counted } from '../wording/counted';
import { type ChangeIntake, CHANGES, WORK_KINDS } from './changes';
import type { RenewalIntake } from './purchases';
import { DATE_FIELDS, type Registration } from './registration';
import { restoresPatent } from './standing';
import { PAID_UNTIL_LABEL, renewalName } from './wording';

interface Particular {
  label: string;
  value: string;
}

function present(values: Record<string, string | null | undefined>): Particular[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function renewalParticulars(intake: RenewalIntake): Particular[] {
  const { year, applicantType, monthsLate } = intake;
  const verb = year ? 'Pays' : 'Renews';
  const term = restoresPatent(intake)
    ? { [PAID_UNTIL_LABEL]: formatDay(intake.runsFrom), 'First unpaid year': String(year) }
    : { [`${verb} from`]: formatDay(intake.runsFrom), [`${verb} until`]: formatDay(intake.runsTo) };
  return present({
    Request: renewalName(intake),
    [year ? 'Patent number' : 'Registration number']: intake.registrationNo,
    ...term,
    'Late charge for': monthsLate ? counted(monthsLate, 'month') : null,
    'To be filed by': formatDay(intake.lastDay),
    Owner: applicantType && PATENT_APPLICANTS[applicantType].label,
  });
}

export function changeParticulars(intake: ChangeIntake): Particular[] {
  const { formerOwner, applicantType, workKind } = intake;
  return present({
    Request: CHANGES[intake.change],
    [intake.type === 'patent' ? 'Patent number' : 'Registration number']: intake.registrationNo,
    'Kind of work': workKind && WORK_KINDS[workKind],
    'Name to record': intake.ownerName,
    'Applicant type': applicantType && PATENT_APPLICANTS[applicantType].label,
    'Address to record': postalAddressOf(intake),
    'In place of': formerOwner && describeOwner(formerOwner),
  });
}

export function describeOwner(owner: KnownOwner): string {
  return `${owner.ownerName}, ${postalAddressOf(owner)}`;
}

type Stored = Omit<Registration, 'filedOn'> & Parameters<typeof recordOf>[0];

/** One line for each value that differs, for the timeline. */
export function describeEdits(former: Stored, edited: Stored): string[] {
  const before = { ...former, ...recordOf(former) };
  const after = { ...edited, ...recordOf(edited) };
  const labels = {
    ...recordLabels(edited),
    type: 'Type',
    title: 'Title',
    niceClass: 'Class',
    paidUntil: PAID_UNTIL_LABEL,
  };
  const show = (registration: Registration, field: keyof Registration): string => {
    const value = registration[field];
    if (value === null) return 'not set';
    if (field === 'type') return TRACK_NAMES[registration.type];
    return DATE_FIELDS.some((date) => date === field) ? formatDay(String(value)) : String(value);
  };
  return (['type', 'title', 'registrationNo', 'niceClass', ...DATE_FIELDS] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) => `${labels[field]}: ${show(after, field)} (was ${show(before, field)})`);
}
