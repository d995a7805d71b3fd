import { createHash } from 'node:crypto';
import type { Folder } from '@mohar/domain/documents/folders';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { recordDocument } from '@mohar/server/src/documents/add-document';
import { judgeKind } from '@mohar/server/src/documents/judge-kind';
import { FileStore } from '@mohar/server/src/files/file-store';
import { renderPdf } from '@mohar/server/src/pdf/render-pdf';
import type { Actor } from '@mohar/server/src/platform/work';
import type { Stage } from '../stage';

interface Filed {
  name: string;
  folder: Folder;
  by?: Actor;
}

/** Outside the stage's transaction. If that rolls back, nothing holds the file and it is swept away. */
export function saveFile({ server }: Stage, content: Buffer): Promise<string> {
  return new FileStore(server).save(server.beginWork(), content);
}

/** Puts a file in the demo applicant's vault, and returns the document's id. */
export async function upload(stage: Stage, { name, folder, by }: Filed, content: Buffer): Promise<string> {
  const { people } = stage;
  const details = {
    name,
    folder,
    userId: people.owner.id,
    uploadedBy: (by ?? people.owner).id,
    mime: MIME_TYPES[await judgeKind(content, name)],
    sizeBytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
  };
  return String((await recordDocument(stage, details, await saveFile(stage, content))).document.id);
}

export async function uploadPaper(
  stage: Stage,
  filed: Filed,
  facts: Record<string, string | null>,
): Promise<string> {
  const content = await renderPdf({
    title: filed.name,
    subtitle: 'A made-up specimen, with no legal effect',
    createdAt: stage.now,
    blocks: [{ kind: 'facts', facts: Object.entries(facts).map(([label, value]) => ({ label, value })) }],
  });
  return upload(stage, { ...filed, name: `${filed.name}.pdf` }, content);
}
