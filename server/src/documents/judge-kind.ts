import { extensionOf, FILE_KINDS, type FileKind, kindOfName } from '@mohar/domain/files/file-kinds';
import { wrongFileKind } from '@mohar/domain/files/refusals';
import { isolated } from '../platform/isolated';
import type detectExtensionTask from './detect-extension.task';

const detectExtension = isolated<typeof detectExtensionTask>(import.meta.url, 'detect-extension');

const ZIP_SIGNATURE = 'PK\x03\x04';
const ID3_SIGNATURES = ['ID3\x02', 'ID3\x03', 'ID3\x04'];

/** By content. The name only settles what the content leaves open: a DOCX, for one, is a ZIP too. */
export async function judgeKind(head: Buffer, name: string): Promise<FileKind> {
  const opening = head.toString('utf8', 0, 1024);
  // Web portals often send blank lines ahead of a PDF, and every reader accepts them.
  if (opening.trimStart().startsWith('%PDF-')) return 'pdf';
  const named = kindOfName(name);
  if (opening.startsWith(ZIP_SIGNATURE) && named === 'zip') return named;
  // Tag editors leave padding between the tag and the sound, where the detector stops looking.
  if (ID3_SIGNATURES.includes(opening.slice(0, 4)) && named === 'mp3') return named;
  const detected = await detectExtension(head);
  const kind = FILE_KINDS.find((known) => known === detected);
  // A spreadsheet or an app can pass for a plain ZIP.
  const isOtherFormat = kind === 'zip' && !named && extensionOf(name) !== '';
  if (!kind || isOtherFormat) throw wrongFileKind(named ? [named] : FILE_KINDS);
  return kind === 'zip' && named === 'docx' ? named : kind;
}
