import type { Readable } from 'node:stream';
import { Refusal } from '@mohar/domain/contract/refusal';
import { savedFileName } from '@mohar/domain/documents/names';
import { isViewable, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { phrase } from '@mohar/domain/wording/phrase';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange, { type Range } from 'range-parser';
import type { Work } from '../platform/work';
import type { FileStore } from './file-store';
import { transformed } from './transformed';

const UNSATISFIABLE = -1;

async function* slice(bytes: AsyncIterable<Uint8Array>, { start, end }: Range): AsyncIterable<Uint8Array> {
  let position = 0;
  for await (const chunk of bytes) {
    if (position + chunk.length > start)
      yield chunk.subarray(Math.max(0, start - position), end + 1 - position);
    position += chunk.length;
    if (position > end) return;
  }
}

/** Apple's audio player plays nothing from a server that cannot send a range. */
function rangeWanted(request: FastifyRequest, reply: FastifyReply, sizeBytes: number): Range | undefined {
  const ranges = parseRange(sizeBytes, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new Refusal(416, { code: 'bad_range', message: phrase('files.badRange') });
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Under these a browser shows or saves a file, and can never run it as a page. */
export function fileHeaders(name: string, mime: string): Record<string, string> {
  return {
    'content-disposition': contentDisposition(savedFileName(name), {
      type: isViewable(mime) ? 'inline' : 'attachment',
    }),
    // Some browsers' PDF viewers, which have a sandbox of their own, refuse to start inside this one.
    'content-security-policy': `default-src 'none'; style-src 'unsafe-inline'; ${mime === MIME_TYPES.pdf ? "object-src 'self'" : 'sandbox'}`,
  };
}

/** The body of a reply that serves a stored file. */
export async function sendFile(
  files: FileStore,
  { request, reply, work }: { request: FastifyRequest; reply: FastifyReply; work: Work },
  { fileId, name, mime }: { fileId: string; name: string; mime: string },
): Promise<Readable> {
  const { sizeBytes, open } = await files.find(work, fileId);
  const range = rangeWanted(request, reply, sizeBytes);
  const content = await open();
  reply.type(mime).headers({
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : sizeBytes,
    ...fileHeaders(name, mime),
  });
  if (!range) return content;
  reply.header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`).status(206);
  return transformed(content, (bytes) => slice(bytes, range));
}
