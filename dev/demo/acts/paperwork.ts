import { addMilliseconds, formatInstant, HOUR_MS } from '@mohar/domain/india/dates';
import { ISSUED, type IssuedPaper } from '@mohar/domain/requests/rules';
import { word } from '@mohar/domain/wording/phrase';
import { requestPapers } from '@mohar/server/src/paperwork/request-papers';
import { attachToMatter } from '@mohar/server/src/requests/attach-to-matter';
import { findOpenRequests } from '@mohar/server/src/requests/find-requests';
import { answerRequest } from '@mohar/server/src/requests/settle-request';
import type { Stage, Story } from '../stage';
import { uploadPaper } from './documents';
import { type DemoMatter, file, markRegistered } from './matters';

async function deliver(
  stage: Stage,
  { id, title, expert }: DemoMatter,
  issued: IssuedPaper,
  number: string,
): Promise<void> {
  const { folder } = ISSUED[issued];
  const label = word(ISSUED[issued].label);
  const facts = { For: title, Number: number, Date: formatInstant(stage.now, 'D MMMM YYYY') };
  const documentId = await uploadPaper(stage, { name: `${label}, ${title}`, folder, by: expert }, facts);
  await attachToMatter(stage, expert, id, { documentId, issued });
}

/** The expert asks for the papers, gets them within hours, and files the next day. */
export async function* signAndFile(stage: Stage, matter: DemoMatter, applicationNo: string): Story {
  const { id: matterId, title, owner, expert } = matter;
  await requestPapers(stage, expert, matterId, stage.server.settings.seller);

  yield addMilliseconds(stage.now, 4 * HOUR_MS);
  for (const { id: requestId, label } of await findOpenRequests(stage, matterId)) {
    const documentId = await uploadPaper(
      stage,
      { name: `${word(label)}, ${title}`, folder: 'applications' },
      { For: title },
    );
    await answerRequest(stage, owner, { matterId, requestId }, documentId);
  }

  yield addMilliseconds(stage.now, 19 * HOUR_MS);
  await file(stage, matter, applicationNo);
  await deliver(stage, matter, 'receipt', applicationNo);
}

export async function registerWithCertificate(
  stage: Stage,
  matter: DemoMatter,
  registrationNo: string,
): Promise<void> {
  await markRegistered(stage, matter, registrationNo);
  await deliver(stage, matter, 'certificate', registrationNo);
}
