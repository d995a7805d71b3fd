import { buffer } from 'node:stream/consumers';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { brokenUpload } from '@mohar/domain/files/refusals';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyRequest } from 'fastify';
import { tooManyBytes } from './table-refusals';

/** The bytes of an upload endpoint's file, of which no more than `maxBytes` are ever held. */
export async function receiveTable(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Buffer & { fileName: string }> {
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
  if (!part) throw invalidFields({ file: phrase('tables.choose') });
  const file = await buffer(part.file).catch(() => {
    throw brokenUpload();
  });
  if (part.file.truncated) throw tooManyBytes(maxBytes);
  return Object.assign(file, { fileName: part.filename });
}
