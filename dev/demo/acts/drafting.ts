import { sendVersion } from '@mohar/server/src/drafting/approve-versions';
import { addVersion } from '@mohar/server/src/drafting/keep-versions';
import { readCaseFile } from '@mohar/server/src/drafting/read-case-file';
import { requireBrief, writeFirstDraft } from '@mohar/server/src/drafting/write-first-draft';
import { FileStore } from '@mohar/server/src/files/file-store';
import { lockMatter } from '@mohar/server/src/matters/find-matter';
import type { Stage } from '../stage';
import { upload } from './documents';
import type { DemoMatter } from './matters';

export async function sendReplyForApproval(
  stage: Stage,
  { id: matterId, expert }: DemoMatter,
  summary: string,
): Promise<void> {
  const manuscript = 'examination_reply';
  const file = await readCaseFile(stage, await lockMatter(stage, matterId), stage.server.settings.seller);
  const brief = await requireBrief(stage, file, manuscript, { ticked: 'dissimilar,amritdhara' });
  const filed = { name: `Reply, ${file.mark.text}.docx`, folder: 'applications', by: expert } as const;
  const documentId = await upload(stage, filed, await writeFirstDraft(manuscript, brief));
  const { versionId } = await addVersion(stage, new FileStore(stage.server), expert, matterId, {
    manuscript,
    documentId,
  });
  await sendVersion(stage, expert, { matterId, versionId }, { summary });
}
