import { may } from '@mohar/domain/access/permissions';
import { notFound } from '@mohar/domain/contract/refusal';
import { describeCredential } from '@mohar/domain/experts/contract';
import { intakeOf, ownerOnRecord, requireIntake } from '@mohar/domain/matters/intake-of';
import { describeNature } from '@mohar/domain/matters/wording';
import type { Filing } from '@mohar/domain/paperwork/filing';
import { isPaperToSign, type Printout } from '@mohar/domain/paperwork/papers';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { findOwnDocuments } from '../documents/find-documents';
import { findExpert } from '../experts/find-experts';
import type { FileStore } from '../files/file-store';
import { findMatterFor, type Matter } from '../matters/find-matter';
import { renderPdf } from '../pdf/render-pdf';
import type { Actor, Work } from '../platform/work';
import { findFiling, type Office } from './find-filing';
import { affidavit } from './printouts/affidavit';
import {
  type Agent,
  authorisation,
  authorisationToMaintain,
  authorisationToOppose,
  changeOfAgent,
} from './printouts/authorisation';
import { filingSheet } from './printouts/filing-sheet';
import { noObjection } from './printouts/no-objection';
import { type ReadDocument, representation } from './printouts/representation';
import type { Wording } from './printouts/wording';

/** Each gives null for a filing that has no use for it. */
const WORDINGS: Record<
  Printout,
  (filing: Filing, read: ReadDocument) => Wording | null | Promise<Wording | null>
> = {
  authorisation,
  affidavit,
  no_objection: noObjection,
  representation,
  filing_sheet: filingSheet,
};

export interface Printer {
  office: Office;
  files: FileStore;
}

function nameRight(matter: Matter): string {
  return `No. ${matter.registrationNo ?? matter.applicationNo}, “${matter.title}” (${describeNature(matter)})`;
}

/** For whatever is not an application that the firm made. */
async function findOtherAuthorisation(work: Work, matter: Matter, office: Office): Promise<Wording | null> {
  const { kind, orderId, expertId, applicationNo, parentId } = matter;
  const expert = expertId && (await findExpert(work, expertId));
  if (!expert) return null;
  const agent: Agent = { ...expert, address: office.address, credential: describeCredential(expert) };
  if (kind === 'opposition') return authorisationToOppose(requireIntake(matter, kind), agent);
  if (kind !== 'renewal' && kind !== 'maintenance')
    return !orderId && applicationNo ? changeOfAgent(nameRight(matter), agent) : null;
  const registration = await findMatter(work, parentId);
  const change = intakeOf(matter, 'maintenance')?.change;
  const purpose = change
    ? `Recording a new ${change === 'owner' ? 'owner' : 'name or address'} for`
    : 'Renewal of';
  const owner = ownerOnRecord(matter) ?? ownerOnRecord(registration);
  return authorisationToMaintain(`${purpose} ${nameRight(registration)}`, owner, agent);
}

function findMatter({ db }: Work, matterId: string | null): Promise<Matter> {
  return db
    .selectFrom('matters')
    .selectAll()
    .where('id', '=', matterId)
    .executeTakeFirstOrThrow(() => notFound('paper'));
}

async function findWording(
  work: Work,
  matterId: string,
  printout: Printout,
  { office, files }: Printer,
): Promise<Wording & { footer: string }> {
  const matter = await findMatter(work, matterId);
  const read: ReadDocument = async (documentId) => {
    const [document] = await findOwnDocuments(work, matter.userId, [documentId]);
    if (!document) throw notFound('document');
    return files.read(work, document.fileId);
  };
  const wording =
    (printout === 'authorisation' && (await findOtherAuthorisation(work, matter, office))) ||
    (await WORDINGS[printout](await findFiling(work, matterId, office), read));
  if (!wording) throw notFound('paper');
  return { ...wording, footer: `${wording.title}: ${matter.title}` };
}

/** Refuses unless this user may have the printout and it can be made. */
export async function requirePrintout(
  work: Work,
  actor: Actor,
  { matterId, printout }: { matterId: string; printout: Printout },
  printer: Printer,
): Promise<void> {
  await findMatterFor(work, actor.id, matterId);
  if (printout === 'filing_sheet' && !may(actor, 'prepare')) throw notFound('paper');
  await findWording(work, matterId, printout, printer);
}

/** What the client prints and signs names today's expert, whoever has the matter when it comes back. */
export async function noteAuthorisedExpert({ db }: Work, matterId: string): Promise<void> {
  await db
    .updateTable('documentRequests')
    .set({ answeredFor: db.selectFrom('matters').select('expertId').where('id', '=', matterId) })
    .where((where) => where.and({ matterId, paper: 'authorisation', status: 'open' }))
    .execute();
}

/** What is being signed, for a client who does not read the paper's English. */
async function findMarginNote(
  { db }: Work,
  matterId: string,
  printout: Printout,
): Promise<string | undefined> {
  if (!isPaperToSign(printout)) return undefined;
  const { language } = await db
    .selectFrom('matters')
    .innerJoin('users', 'users.id', 'matters.userId')
    .select('users.language')
    .where('matters.id', '=', matterId)
    .executeTakeFirstOrThrow(() => notFound('paper'));
  if (!language || language === 'en') return undefined;
  return inLanguage(language, () =>
    say('paperwork.marginNote', { meaning: phrase(`paperwork.meaning.${printout}`) }),
  );
}

/** Made afresh each time, so that it follows amendments and a change of expert. */
export async function print(
  work: Work,
  matterId: string,
  printout: Printout,
  printer: Printer,
): Promise<Buffer> {
  return renderPdf({
    ...(await findWording(work, matterId, printout, printer)),
    marginNote: await findMarginNote(work, matterId, printout),
    createdAt: work.now,
  });
}
