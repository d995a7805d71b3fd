import { homeStateOf, LEGAL_FORMS, type MarkOwner, TRADEMARK_APPLICANTS } from '../../intake/owner';
import { MARK_USES, type TrademarkIntake } from '../../intake/trademark';
import type { FilingSheet } from '../contract';
import type { AgentAuthority, Filing } from '../filing';
import { trademarkOfficeFor } from '../offices';
import {
  agentSection,
  applicantEntries,
  type Entry,
  feeEntry,
  ownerEntries,
  portalDay,
  section,
} from './sections';
import type { IndianState } from '../../india/states';
import { word } from '../../wording/phrase';

function legalFormEntry({ legalForm }: MarkOwner): Entry {
  return ['Legal form', legalForm ? word(LEGAL_FORMS[legalForm]) : 'Individual'];
}

export function trademarkSheet(filing: Filing<TrademarkIntake>): FilingSheet {
  const { intake, agent } = filing;
  const jointOwners = intake.jointOwners ?? [];
  return {
    form: 'Form TM-A',
    sections: [
      section('Nature of the application', [
        ['Kind', 'Standard trade mark'],
        [
          'Filed as',
          jointOwners.length > 0
            ? 'Joint applicants'
            : word(TRADEMARK_APPLICANTS[intake.applicantType].label),
        ],
        ['Appropriate office', trademarkOfficeFor(homeStateOf(intake, agent.state))],
        feeEntry(filing),
      ]),
      section('Applicant', [...applicantEntries(filing), legalFormEntry(intake)]),
      ...jointOwners.map((owner, index) =>
        section(`Applicant ${index + 2}`, [...ownerEntries(owner), legalFormEntry(owner)]),
      ),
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
        ['Use', intake.firstUsedOn ? null : word(MARK_USES.proposed)],
        ['Used since', portalDay(intake.firstUsedOn)],
      ]),
      section('Priority claim', [
        ['Convention country', intake.priorityCountry],
        ['Application number', intake.priorityNo],
        ['Priority date', portalDay(intake.priorityOn)],
      ]),
    ].filter(({ entries }) => entries.length > 0),
  };
}

/** What an agent's authorisation cites. */
export const TRADEMARK_AUTHORITY =
  'Form TM-M, formerly TM-48. Trade Marks Act, 1999, section 145; Rules, 2017, rule 19';

export function describeMark({ logoDocumentId, markText, niceClass }: TrademarkIntake): string {
  return `the ${logoDocumentId ? 'device' : 'word'} mark “${markText}” in class ${niceClass}`;
}

export function trademarkAuthority(intake: TrademarkIntake, agentState: IndianState): AgentAuthority {
  return {
    law: TRADEMARK_AUTHORITY,
    addressee: `The Registrar of Trade Marks, ${trademarkOfficeFor(homeStateOf(intake, agentState))}`,
    purpose: `Registration of ${describeMark(intake)}`,
  };
}
