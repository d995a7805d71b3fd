import { type KnownOwner, ownersOf } from '../intake/owner';
import type { FilingSheet, SheetSection } from '../paperwork/contract';
import { agentSection, type Entry, ownerEntries, portalDay, section } from '../paperwork/sheets/sections';
import { type Period, renewalStanding } from '../renewals/standing';
import { type CaseFile, isDisputed } from './case-file';
import { word } from '../wording/phrase';

const RENEWAL_REQUESTS: Partial<Record<Period, string>> = {
  on_time: 'Renewal',
  late: 'Renewal with surcharge',
  restoration: 'Restoration and renewal',
};

function markEntries({ mark }: CaseFile): Entry[] {
  return [
    ['Number', mark.number],
    ['Mark', mark.text],
    ['Class', mark.niceClass?.toString()],
    ['Date of application', portalDay(mark.filedOn)],
    ['Goods or services', mark.goods],
  ];
}

function parties(title: string, owner: KnownOwner | null | undefined): SheetSection[] {
  return (owner ? ownersOf(owner) : []).map((each, at) =>
    section(at > 0 ? `${title} ${at + 1}` : title, ownerEntries(each)),
  );
}

function opposition(file: CaseFile): SheetSection[] {
  const { rival, owner, oppositions } = file;
  if (!rival)
    return [
      section('Request', [
        ['Nature', 'Counter-statement'],
        ...oppositions.map(({ name, number }): Entry => [name, number]),
      ]),
      section('Application', markEntries(file)),
      ...parties('Applicant', owner),
    ];
  return [
    section('Request', [['Nature', 'Notice of opposition']]),
    ...parties('Opponent', owner),
    section('Application opposed', [
      ['Number', rival.applicationNo],
      ['Mark', rival.opposedMark],
      ['Class', String(rival.niceClass)],
      ['Applicant', rival.proprietor],
      ['Goods or services', rival.goods],
      ['Advertised in', word(rival.source)],
      ['Advertised on', portalDay(rival.advertisedOn)],
    ]),
    section('Earlier mark', markEntries(file)),
  ];
}

function renewal(file: CaseFile): SheetSection[] {
  const { right, mark, today } = file;
  const standing = renewalStanding(
    { right, expiresOn: mark.expiresOn ?? null, registeredOn: null, paidUntil: null },
    today,
  );
  const nature = standing && RENEWAL_REQUESTS[standing.period];
  return [
    ...(nature ? [section('Request', [['Nature, if filed today', nature]])] : []),
    ...parties('Proprietor', file.owner),
    section('Registration', [...markEntries(file), ['Valid until', portalDay(file.mark.expiresOn)]]),
  ];
}

function changeOfProprietor(file: CaseFile): SheetSection[] {
  const nature =
    file.change?.change === 'owner'
      ? 'Registration of a subsequent proprietor'
      : 'Change of the proprietor’s name or address';
  return [
    section('Request', [['Nature', nature]]),
    section('Registration', markEntries(file)),
    ...parties('On the register now', file.change?.formerOwner),
    ...parties('To be entered', file.owner),
  ];
}

function adjournment({ rival, mark, hearing, owner, oppositions }: CaseFile): SheetSection[] {
  const proceedings =
    oppositions.length > 0 ? oppositions : [{ name: 'Request', number: rival?.oppositionNo, hearing }];
  return [
    ...proceedings
      .filter((each) => each.hearing)
      .map((each) =>
        section(each.name, [
          ['Nature', 'Adjournment of a hearing'],
          ['Application number', rival?.applicationNo ?? mark.number],
          ['Opposition number', each.number],
          ['Date of the hearing', portalDay(each.hearing?.fixedFor)],
        ]),
      ),
    ...parties(rival ? 'Opponent' : 'Applicant', owner),
  ];
}

/** The particulars for each Registry form that this matter calls for after the first filing. */
export function formSheetsFor(file: CaseFile): FilingSheet[] {
  if (file.right !== 'trademark') return [];
  const forms = {
    'Form TM-O': isDisputed(file) && opposition(file),
    'Form TM-R': file.kind === 'renewal' && renewal(file),
    'Form TM-P': file.change && changeOfProprietor(file),
    'Form TM-M': file.hearing && adjournment(file),
  };
  return Object.entries(forms).flatMap(([form, sections]) =>
    sections ? { form, sections: [...sections, agentSection(file)] } : [],
  );
}
