import { disclaimers, noveltyStatement, representationOf } from '../../designs/representation';
import type { DesignIntake } from '../../intake/design';
import type { FilingSheet } from '../contract';
import type { AgentAuthority, Filing } from '../filing';
import { agentSection, applicantEntries, feeEntry, portalDay, section } from './sections';

const CATEGORIES: Record<DesignIntake['applicantType'], string> = {
  individual: 'Natural person',
  startup: 'Startup',
  small_enterprise: 'Small entity',
  other: 'Others',
};

export function designSheet(filing: Filing<DesignIntake>): FilingSheet {
  const { intake } = filing;
  const [locarnoClass, subclass] = intake.locarno?.split('-') ?? [];
  const needsProof = intake.applicantType === 'startup' || intake.applicantType === 'small_enterprise';
  return {
    form: 'Form 1',
    sections: [
      section('Application', [
        ['Class', locarnoClass ?? 'Not chosen yet. Add it under Amend particulars'],
        ['Subclass', subclass],
        feeEntry(filing),
      ]),
      section('Applicant', [
        ...applicantEntries(filing),
        ['Category', CATEGORIES[intake.applicantType]],
        ['Proof of category', needsProof ? 'Form 24' : null],
      ]),
      section('Design', [
        ['Name of article', intake.article],
        ['Representation sheets', String(representationOf(intake).views.length)],
        ['Statement of novelty', noveltyStatement(intake)],
        ['Disclaimers', disclaimers(intake).join('\n')],
        ['First disclosed on', portalDay(intake.disclosedOn)],
        ['How it was disclosed', intake.disclosedHow],
      ]),
      section('Priority', [
        ['Convention country', intake.priorityCountry],
        ['Date of filing', portalDay(intake.priorityOn)],
        ['Application number', intake.priorityNo],
      ]),
      agentSection(filing),
    ].filter(({ entries }) => entries.length > 0),
  };
}

export function designAuthority({ article, locarno }: DesignIntake): AgentAuthority {
  return {
    law: 'Form 21. Designs Act, 2000, section 43',
    addressee: 'The Controller of Designs, The Patent Office, Kolkata',
    purpose: `Registration of a design for “${article}”${locarno ? ` in class ${locarno}` : ''}`,
  };
}
