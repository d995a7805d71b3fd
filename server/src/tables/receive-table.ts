import { buffer } from 'node:stream/consumers';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { brokenUpload } from '@mohar/domain/files/refusals';
import type { FastifyRequest } from 'fastify';
import { tooManyBytes } from './table-refusals';

/** The bytes of an upload endpoint's file, of which no more than `maxBytes` are ever held. */
export async function receiveTable(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
  if (!part) throw invalidFields({ file: 'Choose a CSV or XLSX file' });
  const file = await buffer(part.file).catch(() => {
    throw brokenUpload();
  });
  if (part.file.truncated) throw tooManyBytes(maxBytes);
  return file;
}
