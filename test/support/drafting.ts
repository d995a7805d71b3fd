import { draftingApi } from '@mohar/domain/drafting/contract';
import type { Framed, Manuscript } from '@mohar/domain/drafting/manuscripts';
import readVersion from '@mohar/server/src/drafting/read-version.task';
import writeDocx from '@mohar/server/src/drafting/write-docx.task';
import type { Person } from './client';
import { upload } from './documents';
import { fileOf } from './papers';

interface OnMatter {
  expert: Person;
  params: { matterId: string };
  threadId: string;
}

export async function wordFile(text: string, name = 'Reply.docx') {
  const firm = { name: '', lines: [] };
  return fileOf(
    name,
    await writeDocx({ title: name, firm, head: 'plain', passages: [{ kind: 'plain', text }] }),
  );
}

export async function wordsOf(docx: Uint8Array) {
  return (await readVersion('docx', docx))!.paragraphs.join('\n');
}

export async function firstDraft({ expert, params }: OnMatter, frame: Framed, query = {}) {
  const { url } = await expert.call(draftingApi.firstDraftLink, { params: { ...params, frame }, query });
  return Buffer.from(await (await fetch(expert.url + url)).arrayBuffer());
}

export async function addVersion(
  { expert, params, threadId }: OnMatter,
  file: File,
  manuscript: Manuscript = 'examination_reply',
  oppositionId?: string,
) {
  const { id: documentId } = await upload(expert, file, { threadId });
  const { versionId } = await expert.call(draftingApi.addVersion, {
    params,
    body: { manuscript, documentId, oppositionId },
  });
  const address = { ...params, versionId };
  return {
    params: address,
    documentId,
    send: (body = {}) =>
      expert.call(draftingApi.sendVersion, {
        params: address,
        body: { summary: 'Please check it.', ...body },
      }),
  };
}
