import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import { ARGUMENTS } from '@mohar/domain/drafting/argument-names';
import { openArguments } from '@mohar/domain/drafting/arguments';
import type { CaseFile } from '@mohar/domain/drafting/case-file';
import type { draftingApi, DraftingDesk } from '@mohar/domain/drafting/contract';
import { yearsToProve } from '@mohar/domain/drafting/evidence';
import { formSheetsFor } from '@mohar/domain/drafting/form-sheets';
import { FRAMES, framesFor } from '@mohar/domain/drafting/frames/frames';
import type { Brief } from '@mohar/domain/drafting/frames/parts';
import { type Framed, nameManuscript } from '@mohar/domain/drafting/manuscripts';
import { say, word } from '@mohar/domain/wording/phrase';
import { isolated } from '../platform/isolated';
import type { Work } from '../platform/work';
import { findYearsToAsk } from './evidence';
import { findAuthorities, findClauses } from './firm-wording';
import type writeDocxTask from './write-docx.task';

const writeDocx = isolated<typeof writeDocxTask>(import.meta.url, 'write-docx');

export async function readDesk(work: Work, matterId: string, file: CaseFile): Promise<DraftingDesk> {
  const open = openArguments(file);
  const yearsToAsk = (await findYearsToAsk(work, matterId, file)).length;
  return {
    frames: framesFor(file),
    arguments: open,
    authorities: (await findAuthorities(work)).filter(({ argument }) => open.includes(argument)),
    oppositions: file.oppositions.map(({ id, name }) => ({ id, name })),
    sheets: formSheetsFor(file),
    evidence: yearsToProve(file).length > 0 ? { yearsToAsk, exhibits: file.exhibits } : null,
  };
}

/** Refuses choices that the facts do not allow, such as those made on a stale screen. */
export async function requireBrief(
  work: Work,
  file: CaseFile,
  frame: Framed,
  { ticked, oppositionId }: InputOf<typeof draftingApi.firstDraft>['query'],
): Promise<Brief> {
  const chosen = ticked?.split(',') ?? [];
  const pleaded = ARGUMENTS.filter((argument) => chosen.includes(argument));
  const open = openArguments(file);
  const opposition = file.oppositions.find(({ id }) => !oppositionId || id === oppositionId);
  if (
    (oppositionId && !opposition) ||
    !framesFor(file).includes(frame) ||
    pleaded.some((argument) => !open.includes(argument))
  )
    throw conflict('facts_changed', say('drafting.factsChanged'));
  return {
    file: opposition ? { ...file, oppositions: [opposition], hearing: opposition.hearing } : file,
    pleaded,
    clauses: await findClauses(work),
    authorities: (await findAuthorities(work)).filter(({ id }) => chosen.includes(id)),
  };
}

export function writeFirstDraft(frame: Framed, brief: Brief): Promise<Buffer> {
  const { firmName, agent } = brief.file;
  const { write, head } = FRAMES[frame];
  const contacts = [agent.phone, agent.email].filter(Boolean).join('  ·  ');
  return writeDocx({
    title: word(nameManuscript(frame)),
    head,
    firm: { name: firmName, lines: [agent.address, contacts] },
    passages: write(brief),
  });
}
