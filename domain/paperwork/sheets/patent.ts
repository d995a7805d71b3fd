import { type ApplicantType, postalAddressOf } from '../../intake/owner';
import { type PatentIntake, SPECIFICATIONS } from '../../intake/patent';
import type { FilingSheet } from '../contract';
import type { Filing } from '../filing';
import { patentOfficeFor } from '../offices';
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
        ['Kind', SPECIFICATIONS[intake.specification].label],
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
