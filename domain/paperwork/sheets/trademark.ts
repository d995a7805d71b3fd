import { LEGAL_FORMS, TRADEMARK_APPLICANTS } from '../../intake/owner';
import { MARK_USES, type TrademarkIntake } from '../../intake/trademark';
import type { FilingSheet } from '../contract';
import type { Filing } from '../filing';
import { trademarkOfficeFor } from '../offices';
import { agentSection, applicantEntries, feeEntry, portalDay, section } from './sections';

export function trademarkSheet(filing: Filing<TrademarkIntake>): FilingSheet {
  const { intake } = filing;
  return {
    form: 'Form TM-A',
    sections: [
      section('Nature of the application', [
        ['Kind', 'Standard trade mark'],
        ['Filed as', TRADEMARK_APPLICANTS[intake.applicantType].label],
        ['Appropriate office', trademarkOfficeFor(intake.state)],
        feeEntry(filing),
      ]),
      section('Applicant', [
        ...applicantEntries(filing),
        ['Legal form', intake.legalForm ? LEGAL_FORMS[intake.legalForm] : 'Individual'],
      ]),
      agentSection(filing),
      section('Mark', [
        ['Category', intake.logoDocumentId ? 'Device mark' : 'Word mark'],
        ['Trade mark', intake.markText],
        ['Language', intake.language],
        ['Transliteration', intake.transliteration],
        ['Translation', intake.translation],
      ]),
      section('Goods or services', [
        ['Class', String(intake.niceClass)],
        ['Description', intake.description],
      ]),
      section('Statement of use', [
        ['Use', intake.firstUsedOn ? null : MARK_USES.proposed],
        ['Used since', portalDay(intake.firstUsedOn)],
      ]),
    ],
  };
}
