import { fileTypeFromBuffer } from 'file-type';

/** To tell a DOCX from other ZIPs, the library unpacks some of it. */
export default async function detectExtension(head: Uint8Array): Promise<string | undefined> {
  return (await fileTypeFromBuffer(head).catch(() => undefined))?.ext;
}
