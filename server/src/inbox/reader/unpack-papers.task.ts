import { extensionOf } from '@mohar/domain/files/file-kinds';
import { emptyFile, fileTooLarge } from '@mohar/domain/files/refusals';
import { formatSize } from '@mohar/domain/files/sizes';
import { MAX_DROP_BYTES, MAX_PAPERS_AT_ONCE } from '@mohar/domain/inbox/limits';
import { say } from '@mohar/domain/wording/phrase';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { openMail } from './open-mail';
import { type PaperFile, type PaperFormat, tooMuchPaper, unreadablePaper } from './paper-file';

export interface Unpacked {
  papers: PaperFile[];
  /** Names of the files inside it that are no papers. */
  skipped: string[];
}

type Format = PaperFormat | 'zip' | 'mail';

const BY_CONTENT: Record<string, Format> = {
  pdf: 'pdf',
  jpg: 'picture',
  png: 'picture',
  webp: 'picture',
  tif: 'picture',
  xlsx: 'table',
  zip: 'zip',
};
const BY_NAME: Record<string, Format> = {
  pdf: 'pdf',
  eml: 'mail',
  mht: 'mail',
  mhtml: 'mail',
  html: 'page',
  htm: 'page',
  csv: 'table',
  tsv: 'table',
  txt: 'text',
};
const NOT_CONTENT = /\/$|(^|\/)(\.[^./]|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/i;
const DEEPEST = 3;

async function formatOf(name: string, bytes: Uint8Array): Promise<Format | undefined> {
  const byContent = BY_CONTENT[(await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? ''];
  if (byContent === 'zip' && extensionOf(name) === 'xlsx') return 'table';
  const isPage = /<html|<!doctype html/i.test(new TextDecoder().decode(bytes.subarray(0, 1000)));
  return byContent ?? BY_NAME[extensionOf(name)] ?? (isPage ? 'page' : undefined);
}

function unzip(
  name: string,
  zip: Uint8Array,
  filter: (entry: UnzipFileInfo) => boolean,
): [string, Uint8Array][] {
  try {
    return Object.entries(
      unzipSync(zip, { filter: (entry) => !NOT_CONTENT.test(entry.name) && filter(entry) }),
    );
  } catch {
    throw unreadablePaper(say('inbox.damagedZip', { name }));
  }
}

/** The papers in a file: itself, or all that a ZIP or an e-mail holds. */
export default async function unpackPapers(fileName: string, file: Uint8Array): Promise<Unpacked> {
  if (file.length === 0) throw emptyFile();
  if (file.length > MAX_DROP_BYTES) throw fileTooLarge(MAX_DROP_BYTES);
  const { papers, skipped }: Unpacked = { papers: [], skipped: [] };
  let unpackedBytes = 0;

  function makeRoom(sizes: number[]): void {
    unpackedBytes += sizes.reduce((sum, size) => sum + size, 0);
    if (papers.length + skipped.length + sizes.length > MAX_PAPERS_AT_ONCE || unpackedBytes > MAX_DROP_BYTES)
      throw tooMuchPaper(
        say('inbox.holdsTooMuch', { most: MAX_PAPERS_AT_ONCE, size: formatSize(MAX_DROP_BYTES) }),
      );
  }

  async function unpack(name: string, bytes: Uint8Array, depth: number): Promise<void> {
    const format = depth <= DEEPEST && bytes.length > 0 && (await formatOf(name, bytes));
    if (!format) skipped.push(name);
    else if (format === 'zip') {
      const sizes: number[] = [];
      // The first pass only reads the table of contents.
      unzip(name, bytes, ({ originalSize, size }) => sizes.push(Math.max(size, originalSize)) < 0);
      makeRoom(sizes);
      for (const [path, entry] of unzip(name, bytes, () => true))
        await unpack(`${name}/${path}`, entry, depth + 1);
    } else if (format === 'mail') {
      const { body, attachments } = await openMail(bytes).catch(() => {
        throw unreadablePaper(say('inbox.damagedMail', { name }));
      });
      makeRoom(attachments.map(() => 0));
      if (body) papers.push({ name, format: 'text', bytes: Buffer.from(body) });
      for (const part of attachments) await unpack(`${name}/${part.name}`, part.bytes, depth + 1);
    } else papers.push({ name, format, bytes });
  }

  await unpack(fileName, file, 0);
  if (papers.length === 0) throw unreadablePaper(say('inbox.noPapers'));
  return { papers, skipped };
}
