import { conflict } from '@mohar/domain/contract/refusal';
import type { CaseFile } from '@mohar/domain/drafting/case-file';
import {
  MAX_EVIDENCE_BYTES,
  MAX_EVIDENCE_MB,
  PROOF_OF_USE,
  yearsToProve,
} from '@mohar/domain/drafting/evidence';
import { isImage } from '@mohar/domain/files/file-kinds';
import { financialYearName } from '@mohar/domain/spending/financial-year';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { type DocumentRow, findOwnDocuments } from '../documents/find-documents';
import type { FileStore } from '../files/file-store';
import { findMatterFor, type Matter } from '../matters/find-matter';
import { isolated } from '../platform/isolated';
import type { Actor, Work } from '../platform/work';
import { raiseRequests } from '../requests/raise-requests';
import { gatherAnnexures } from './annexures';
import type bindExhibitsTask from './bind-exhibits.task';
import { findExhibits, findProofs } from './find-exhibits';
import { type Firm, readCaseFile } from './read-case-file';
import type tryExhibitTask from './try-exhibit.task';

const tryExhibit = isolated<typeof tryExhibitTask>(import.meta.url, 'try-exhibit');
const bindExhibits = isolated<typeof bindExhibitsTask>(import.meta.url, 'bind-exhibits');

export async function findYearsToAsk(work: Work, matterId: string, file: CaseFile): Promise<number[]> {
  const asked = (await findProofs(work, matterId)).map(({ year }) => year);
  return yearsToProve(file).filter((year) => !asked.includes(year));
}

export async function askForProof(work: Work, actor: Actor, matterId: string, firm: Firm): Promise<void> {
  const file = await readCaseFile(work, await findMatterFor(work, actor.id, matterId), firm);
  if (yearsToProve(file).length === 0) throw conflict('no_use', say('drafting.evidence.noUse'));
  const wanted = (await findYearsToAsk(work, matterId, file)).map((year) => ({
    paper: `${PROOF_OF_USE}${year}`,
    label: phrase('drafting.evidence.request', { year: financialYearName(year) }),
    note: phrase('drafting.evidence.requestNote', { from: String(year), to: String(year + 1) }),
  }));
  await raiseRequests(work, actor, matterId, wanted);
}

async function requireExhibits(
  work: Work,
  matter: Matter,
): Promise<{ title: string; documents: DocumentRow[] }[]> {
  const exhibits = await findExhibits(work, matter.id);
  if (exhibits.length === 0) throw conflict('no_exhibits', say('drafting.evidence.none'));
  const all = await findOwnDocuments(
    work,
    matter.userId,
    exhibits.flatMap(({ documentIds }) => documentIds),
  );
  const found = exhibits.map(({ title, documentIds }) => ({
    title,
    documents: documentIds.flatMap((wanted) => all.filter(({ id }) => id === wanted)),
  }));
  if (
    found.flatMap(({ documents }) => documents).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) >
    MAX_EVIDENCE_BYTES
  )
    throw conflict('too_much_evidence', say('drafting.evidence.tooLarge', { megabytes: MAX_EVIDENCE_MB }));
  return found;
}

/** Before the link is given, since a download that fails cannot show which file has a password. */
export async function requireBindable(work: Work, store: FileStore, matter: Matter): Promise<void> {
  for (const { name, mime, fileId } of (await requireExhibits(work, matter)).flatMap(
    ({ documents }) => documents,
  ))
    if (!isImage(mime)) await tryExhibit({ name, mime, bytes: await store.read(work, fileId) });
}

export async function bindEvidence(work: Work, store: FileStore, matter: Matter): Promise<Buffer> {
  const exhibits = [];
  for (const { title, documents } of await requireExhibits(work, matter)) {
    const files = [];
    for (const { name, mime, fileId } of documents)
      files.push({ name, mime, bytes: await store.read(work, fileId) });
    exhibits.push({ title, files });
  }
  const subtitle = matter.applicationNo ? `${matter.title}, No. ${matter.applicationNo}` : matter.title;
  return bindExhibits({ noun: 'Exhibit', subtitle, createdAt: work.now, exhibits });
}

export async function bindAnnexures(work: Work, store: FileStore, matter: Matter): Promise<Buffer> {
  return bindExhibits(await gatherAnnexures(work, store, matter));
}
