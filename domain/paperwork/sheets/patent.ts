import { type ApplicantType, postalAddressOf } from '../../intake/owner';
import type { PatentIntake } from '../../intake/patent';
import type { FilingSheet } from '../contract';
import type { AgentAuthority, Filing } from '../filing';
import { patentOfficeFor } from '../offices';
import { say } from '../../wording/phrase';
import { agentSection, applicantEntries, feeEntry, portalDay, section } from './sections';

const CATEGORIES: Record<ApplicantType, string> = {
  individual: 'Natural person',
  startup: 'Startup',
  small_enterprise: 'Small entity',
  educational_institution: 'Educational institution',
  other: 'Others',
};

export function patentSheet(filing: Filing<PatentIntake>): FilingSheet {
  const { intake, provisional } = filing;
  return {
    form: 'Forms 1 and 2',
    sections: [
      section('Type of application', [
        ['Type', 'Ordinary'],
        ['Appropriate office', patentOfficeFor(intake.state)],
        feeEntry(filing),
      ]),
      section('Applicant', [...applicantEntries(filing), ['Category', CATEGORIES[intake.applicantType]]]),
      ...intake.inventors.map(({ name, nationality, address }, index) =>
        section(`Inventor ${index + 1}`, [
          ['Name', name],
          ['Nationality', nationality],
          ['Address', address ?? postalAddressOf(intake)],
        ]),
      ),
      section('Invention', [['Title', intake.title]]),
      agentSection(filing),
      section('Specification', [
        ['Kind', say(`intake.specification.${intake.specification}`)],
        ['Provisional application number', provisional?.applicationNo],
        ['Provisional filing date', portalDay(provisional?.filedOn)],
        ['Abstract', intake.abstract],
        ['Drawing files', String(intake.drawingDocumentIds.length)],
        ['First disclosed on', portalDay(intake.disclosedOn)],
        ['How it was disclosed', intake.disclosedHow],
      ]),
    ],
  };
}

export function patentAuthority({ state, title }: PatentIntake): AgentAuthority {
  return {
    law: 'Form 26. Patents Act, 1970, sections 127 and 132; Rules, 2003, rule 135',
    addressee: `The Controller of Patents, ${patentOfficeFor(state)}`,
    purpose: `Grant of a patent for “${title}”`,
  };
}
