import { describeAddress, type KnownOwner, PATENT_APPLICANTS } from '../intake/owner';
import { recordOf, showValue } from '../matters/record';
import { recordPhrases } from '../matters/wording';
import { meaningOf } from '../portfolio/register-status';
import type { Right } from '../rights/names';
import { phrase, type Phrase, type Words } from '../wording/phrase';
import { type ChangeIntake, CHANGES, WORK_KINDS } from './changes';
import type { RenewalIntake } from './purchases';
import { DATE_FIELDS, type Progress, PROGRESS_DATES, type Registration } from './registration';
import { restoresPatent } from './standing';
import { renewalPhrase } from './wording';

interface Particular {
  label: Phrase;
  value: Words;
}

function present(...facts: [label: Phrase, value: Words | null | undefined][]): Particular[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function renewalParticulars(right: Right, intake: RenewalIntake): Particular[] {
  const { year, applicantType, monthsLate: months } = intake;
  const on = (day: string): Phrase => phrase('common.day', { day });
  const verb = year ? 'pays' : 'renews';
  const term: Parameters<typeof present> = restoresPatent(intake)
    ? [
        [phrase('matters.field.paidUntil'), on(intake.runsFrom)],
        [phrase('renewals.fact.firstUnpaidYear'), String(year)],
      ]
    : [
        [phrase(`renewals.fact.${verb}From`), on(intake.runsFrom)],
        [phrase(`renewals.fact.${verb}Until`), on(intake.runsTo)],
      ];
  return present(
    [phrase('renewals.fact.request'), renewalPhrase(intake)],
    [phrase(`${right}.registrationNo`), intake.registrationNo],
    ...term,
    [phrase('renewals.fact.lateCharge'), months ? phrase('renewals.fact.months', { months }) : null],
    [phrase('renewals.fact.fileBy'), on(intake.lastDay)],
    [phrase('renewals.owner'), applicantType && PATENT_APPLICANTS[applicantType].label],
  );
}

export function changeParticulars(intake: ChangeIntake): Particular[] {
  const { formerOwner, applicantType, workKind } = intake;
  return present(
    [phrase('renewals.fact.request'), CHANGES[intake.change]],
    [phrase(`${intake.type}.registrationNo`), intake.registrationNo],
    [phrase('renewals.fact.workKind'), workKind && WORK_KINDS[workKind]],
    [phrase('renewals.fact.name'), intake.ownerName],
    [phrase('renewals.fact.applicantType'), applicantType && PATENT_APPLICANTS[applicantType].label],
    [phrase('renewals.fact.address'), describeAddress(intake)],
    [phrase('renewals.fact.formerOwner'), formerOwner && describeOwner(formerOwner)],
  );
}

export function describeOwner(owner: KnownOwner): Phrase {
  return phrase('owners.withAddress', { name: owner.ownerName, address: describeAddress(owner) });
}

type Stored = Omit<Registration, 'filedOn' | 'progress'> &
  Parameters<typeof recordOf>[0] & { status: string; entered: Progress | null };

const REGISTERED: Progress = {
  status: 'registered',
  noticeOn: null,
  hearingOn: null,
  dueOn: null,
  nextAction: null,
};

/** A matter that began elsewhere, as it would be entered. */
export function registrationOf(matter: Stored): Registration {
  const { right, title, niceClass, locarno, paidUntil, reference, entered } = matter;
  const { applicationNo, registrationNo, ...dates } = recordOf(matter);
  const hasRegisteredSince =
    matter.status === 'registered' && meaningOf(entered?.status).status !== 'registered';
  const progress = entered && !hasRegisteredSince ? entered : REGISTERED;
  return {
    ...dates,
    right,
    title,
    niceClass,
    locarno,
    paidUntil,
    reference,
    progress,
    registrationNo: registrationNo ?? applicationNo,
  };
}

const EDITABLE = [
  'right',
  'title',
  'registrationNo',
  'niceClass',
  'locarno',
  'status',
  ...DATE_FIELDS,
  ...PROGRESS_DATES,
  'nextAction',
  'reference',
] as const;

/** One line for each value that differs. */
export function describeEdits(former: Registration, edited: Registration): Phrase[] {
  const [before, after] = [
    { locarno: null, ...former, ...former.progress },
    { locarno: null, ...edited, ...edited.progress },
  ];
  const labelOf = (field: (typeof EDITABLE)[number]): Phrase => {
    if (field === 'locarno') return phrase('design.locarno');
    if (field === 'right' || field === 'title' || field === 'niceClass' || field === 'paidUntil')
      return phrase(`matters.field.${field}`);
    return field === 'registrationNo' ||
      field === 'filedOn' ||
      field === 'registeredOn' ||
      field === 'expiresOn'
      ? recordPhrases({ right: edited.right, kind: 'application' })[field]
      : phrase(`tracking.field.${field}`);
  };
  const show = (values: typeof before, field: (typeof EDITABLE)[number]): Phrase => {
    if (field === 'status') return phrase(`tracking.status.${values.status}`);
    return field === 'right' ? phrase(`${values.right}.name`) : showValue(field, values[field]);
  };
  return EDITABLE.filter((field) => before[field] !== after[field]).map((field) =>
    phrase('matters.changed', { label: labelOf(field), to: show(after, field), from: show(before, field) }),
  );
}
