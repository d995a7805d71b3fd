import { createHash } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { brokenUpload, emptyFile, fileTooLarge } from '@mohar/domain/files/refusals';
import { KB } from '@mohar/domain/files/sizes';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyRequest } from 'fastify';
import type { FileContent } from './file-store';

export interface ReceivedFile extends FileContent {
  name: string;
  sha256: string;
  /** Its first bytes, enough to tell its type. */
  head: Buffer;
  open(): Readable;
}

const READ_BYTES = 64 * KB;
const ENVELOPE_BYTES = 16 * KB;

async function readAt(spool: FileHandle, position: number): Promise<Buffer> {
  const { buffer, bytesRead } = await spool.read({ buffer: Buffer.allocUnsafe(READ_BYTES), position });
  return buffer.subarray(0, bytesRead);
}

// The handle's own stream would close it, and a file may be read twice.
async function* readAll(spool: FileHandle, sizeBytes: number): AsyncIterable<Buffer> {
  for (let position = 0; position < sizeBytes; position += READ_BYTES) yield await readAt(spool, position);
}

async function* arriving(part: Readable): AsyncIterable<Buffer> {
  try {
    yield* part;
  } catch {
    throw brokenUpload();
  }
}

async function spoolFile(
  request: FastifyRequest,
  spool: FileHandle,
  maxBytes: number,
): Promise<ReceivedFile> {
  // The parser cuts a file off silently at its limit, so the limit that counts is the one below.
  const part = await request.file({ limits: { fileSize: maxBytes + 1 } }).catch(() => undefined);
  if (!part) throw invalidFields({ file: phrase('files.notMultipart') });
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of arriving(part.file)) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) throw fileTooLarge(maxBytes);
    hash.update(chunk);
    await spool.appendFile(chunk);
  }
  if (sizeBytes === 0) throw emptyFile();
  return {
    name: part.filename ?? '',
    sizeBytes,
    sha256: hash.digest('hex'),
    head: await readAt(spool, 0),
    open: () => Readable.from(readAll(spool, sizeBytes), { objectMode: false }),
  };
}

/** Takes a request's one file onto disk, never into memory. It lasts until `handle` is done. */
export async function receiveFile<Result>(
  request: FastifyRequest,
  maxBytes: number,
  handle: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw fileTooLarge(maxBytes);
  const path = join(tmpdir(), `mohar-upload-${crypto.randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    // With no name, the unencrypted copy cannot outlive this process, however that ends.
    await unlink(path);
    // The parser would wait for ever on a caller who has already gone.
    if (request.raw.readableAborted) throw brokenUpload();
    return await handle(await spoolFile(request, spool, maxBytes));
  } finally {
    // Many clients read no refusal until they have finished sending.
    request.raw.unpipe().resume();
    await spool.close();
  }
}
