import { homeStateOf } from '../../intake/owner';
import { trademarkOfficeFor } from '../../paperwork/offices';
import type { Argument } from '../argument-names';
import type { Authority } from '../authorities';
import { type CaseFile, isDisputed } from '../case-file';
import type { Clause } from '../clauses';
import { fillIn, longDay } from '../facts';
import { gap } from '../gaps';

export type Passage =
  | {
      kind: 'title' | 'centred' | 'heading' | 'page' | 'subject' | 'plain' | 'numbered' | 'signature';
      text: string;
    }
  | { kind: 'table'; shares: number[]; rows: string[][] };

/** What a first draft is written from. */
export interface Brief {
  file: CaseFile;
  clauses: Record<Clause, string>;
  pleaded: Argument[];
  authorities: Authority[];
}

/** Filled in by hand at signing, so it is no gap. */
export const BLANK = '_'.repeat(24);

export const heading = (text: string): Passage => ({ kind: 'heading', text });
export const plain = (text: string): Passage => ({ kind: 'plain', text });
export const numbered = (text: string): Passage => ({ kind: 'numbered', text });
export const signature = (...lines: string[]): Passage => ({
  kind: 'signature',
  text: [BLANK, ...lines].join('\n'),
});

export function clause({ file, clauses }: Brief, name: Clause): string {
  return fillIn(clauses[name], file);
}

export function paragraphs(brief: Brief, ...names: Clause[]): Passage[] {
  return names.map((name) => numbered(clause(brief, name)));
}

function officeOf({ office, rival, owner, agent }: CaseFile): string {
  if (office) return office;
  // An opposition goes to the office of the application opposed.
  return owner && !rival
    ? trademarkOfficeFor(homeStateOf(owner, agent.state))
    : gap('The appropriate office');
}

function applicationOf(file: CaseFile): string {
  return fillIn(
    file.rival
      ? 'No. {rivalNumber} for {rivalMark} in class {rivalClass}'
      : 'No. {number} for {mark} in class {class}',
    file,
  );
}

export function letterOpening(file: CaseFile, subject: string): Passage[] {
  return [
    plain(`${longDay(file.today)}`),
    plain(`The Registrar of Trade Marks\nTrade Marks Registry, ${officeOf(file)}`),
    { kind: 'subject', text: `Application ${applicationOf(file)}\n${fillIn(subject, file)}` },
    plain('Dear Sir or Madam,'),
  ];
}

export function caseHeading(
  file: CaseFile,
  title: string,
  proceeding: string = 'opposition No. {oppositionNo}',
): Passage[] {
  return [
    { kind: 'title', text: `Before the Registrar of Trade Marks, ${officeOf(file)}` },
    {
      kind: 'centred',
      text: `The Trade Marks Act, 1999\nIn the matter of ${fillIn(proceeding, file)} to application ${applicationOf(file)}`,
    },
    { kind: 'centred', text: fillIn('{opponent} (Opponent)\nversus\n{applicant} (Applicant)', file) },
    { kind: 'title', text: title },
  ];
}

export function agentSignature(file: CaseFile): Passage {
  return signature(fillIn('{agent}\nFor the {side}\nAddress for service: {agentAddress}', file));
}

export function verification(brief: Brief): Passage[] {
  return [
    heading('Verification'),
    plain(clause(brief, 'verification')),
    signature(fillIn('{signer}', brief.file), `Verified at ${BLANK} on ${BLANK}`),
  ];
}

export function accountOfUse(brief: Brief): Passage[] {
  const { mark, exhibits } = brief.file;
  const use = mark.isProposed
    ? paragraphs(brief, 'use.proposed')
    : [
        numbered(
          mark.firstUsedOn
            ? clause(brief, 'use.since')
            : gap('Whether the mark has been used, and since when'),
        ),
      ];
  if (exhibits.length === 0) {
    const wanted = mark.isProposed
      ? isDisputed(brief.file) && 'Any use of the mark since it was applied for'
      : mark.firstUsedOn && 'Proof of use, year by year';
    return wanted ? [...use, numbered(gap(wanted))] : use;
  }
  return [
    ...use,
    ...(mark.isProposed ? paragraphs(brief, 'use.after_filing') : []),
    numbered('True copies of these documents are annexed as proof of that use:'),
    {
      kind: 'table',
      shares: [1, 4],
      rows: [['Exhibit', 'Document'], ...exhibits.map((title, at) => [`Exhibit ${at + 1}`, title])],
    },
  ];
}
