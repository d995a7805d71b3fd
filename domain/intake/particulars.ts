import { niceClassOf } from '../classes/nice-classes';
import { formatDay } from '../india/dates';
import { type CopyrightIntake, OTHER_WORKS, WORK_CATEGORIES } from './copyright';
import type { Intake } from './intake';
import { LEGAL_FORMS, PATENT_APPLICANTS, postalAddressOf } from './owner';
import { type PatentIntake, SPECIFICATIONS } from './patent';
import { MARK_USES, type TrademarkIntake } from './trademark';

export interface Particular {
  label: string;
  value: string;
  /** Long enough to want a whole row. */
  wide: boolean;
}

type Entry = [label: string, value: string | null | undefined, width?: 'wide'];

function yesNo(answer: boolean | null | undefined): string | null {
  if (typeof answer !== 'boolean') return null;
  return answer ? 'Yes' : 'No';
}

function trademarkEntries(intake: TrademarkIntake): Entry[] {
  return [
    ['Mark', intake.markText],
    ['Logo', intake.logoDocumentId && 'Attached'],
    ['Language', intake.language],
    ['In English letters', intake.transliteration],
    ['Meaning in English', intake.translation],
    ['Class', `${intake.niceClass} · ${niceClassOf(intake.niceClass).title}`],
    ['Goods or services', intake.description, 'wide'],
    ['Use', intake.firstUsedOn ? `Used since ${formatDay(intake.firstUsedOn)}` : MARK_USES.proposed],
  ];
}

function copyrightEntries(intake: CopyrightIntake): Entry[] {
  return [
    ['Title', intake.title],
    ['Category', intake.otherWork ? OTHER_WORKS[intake.otherWork] : WORK_CATEGORIES[intake.category].label],
    ['Used on goods or services', yesNo(intake.usedOnGoods)],
    ['Language', intake.language],
    ['Published', intake.published ? `${intake.publishedYear}, ${intake.publishedCountry}` : 'Not yet'],
    ['Author', intake.author],
    ['Author is the applicant', yesNo(intake.authorIsApplicant)],
    ["Author's address", intake.authorAddress, 'wide'],
  ];
}

function patentEntries(intake: PatentIntake): Entry[] {
  const inventors = intake.inventors.map(({ name, nationality, address }) =>
    [`${name} (${nationality})`, address].filter(Boolean).join(', '),
  );
  const drawings = intake.drawingDocumentIds.length;
  return [
    ['Title', intake.title, 'wide'],
    ['Specification', SPECIFICATIONS[intake.specification].label],
    ['Drawings', drawings > 0 ? `${drawings} attached` : 'None'],
    ['Abstract', intake.abstract, 'wide'],
    ['Inventors', inventors.join('\n'), 'wide'],
    ['Disclosed', intake.disclosedOn ? `Yes, on ${formatDay(intake.disclosedOn)}` : 'No'],
    ['How it was disclosed', intake.disclosedHow, 'wide'],
  ];
}

function applicantEntries(intake: TrademarkIntake | PatentIntake): Entry[] {
  return [
    ['Applicant type', PATENT_APPLICANTS[intake.applicantType].label],
    ['Legal form', intake.legalForm && LEGAL_FORMS[intake.legalForm]],
    ['Signatory', intake.signatory],
  ];
}

function entriesOf(intake: Intake): Entry[] {
  switch (intake.type) {
    case 'trademark':
      return [...trademarkEntries(intake), ...applicantEntries(intake)];
    case 'copyright':
      return copyrightEntries(intake);
    case 'patent':
      return [...patentEntries(intake), ...applicantEntries(intake)];
  }
}

/** The intake as people read it. Questions that did not apply are left out. */
export function particularsOf(intake: Intake): Particular[] {
  const entries: Entry[] = [
    ...entriesOf(intake),
    ['Owner', intake.ownerName],
    ["Owner's address", postalAddressOf(intake), 'wide'],
  ];
  return entries.flatMap(([label, value, width]) => (value ? { label, value, wide: width === 'wide' } : []));
}
