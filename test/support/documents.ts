import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { documentsApi } from '@mohar/domain/documents/contract';
import type { Client } from './client';

// Each sample is a real file that viewers open, and no two have the same content.

interface Sample {
  name?: string;
  sizeBytes?: number;
}

function padded(content: Buffer, sizeBytes = content.length) {
  return Buffer.concat([content], Math.max(sizeBytes, content.length));
}

export function samplePdf({ name = 'Sample.pdf', sizeBytes = 0 }: Sample = {}) {
  const page = `BT /F1 24 Tf 72 760 Td (Sample document) Tj /F1 11 Tf 0 -28 Td (${randomUUID()}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${page.length} >>\nstream\n${page}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const write = (padding: number) => {
    const tenDigits = (offset: number) => String(offset).padStart(10, '0');
    let body = `%PDF-1.4\n${' '.repeat(padding)}\n`;
    let index = 'xref\n0 6\n0000000000 65535 f \n';
    objects.forEach((object, number) => {
      index += `${tenDigits(body.length)} 00000 n \n`;
      body += `${number + 1} 0 obj\n${object}\nendobj\n`;
    });
    return `${body}${index}trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${tenDigits(body.length)}\n%%EOF\n`;
  };
  return new File([write(Math.max(0, sizeBytes - write(0).length))], name, { type: 'application/pdf' });
}

function pngChunk(type: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** An orange ring on white, 240 pixels square. */
export function samplePng({ name = 'Logo.png', sizeBytes }: Sample = {}) {
  const side = 240;
  const rows = Array.from({ length: side }, (_, y) => [
    0,
    ...Array.from({ length: side }, (_, x) => Number(Math.abs(Math.hypot(x - 120, y - 120) - 70) < 22)),
  ]);
  const png = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', Buffer.from([0, 0, 0, side, 0, 0, 0, side, 8, 3, 0, 0, 0])),
    pngChunk('PLTE', Buffer.from('fffffff97316', 'hex')),
    pngChunk('tEXt', Buffer.from(`Comment\0${randomUUID()}`)),
    pngChunk('IDAT', deflateSync(Buffer.from(rows.flat()))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
  return new File([padded(png, sizeBytes)], name, { type: 'image/png' });
}

/** Silence at 128 kbit/s: ten seconds of it by default. */
export function sampleMp3({ name = 'Song.mp3', sizeBytes = 160_000 }: Sample = {}) {
  const frame = padded(Buffer.from('fffb9064', 'hex'), 417);
  const tag = padded(Buffer.from(`TAG${randomUUID()}`), 128);
  return new File([Buffer.alloc(sizeBytes - tag.length, frame), tag], name, { type: 'audio/mpeg' });
}

export async function bytesOf(file: File) {
  return Buffer.from(await file.arrayBuffer());
}

export async function upload(person: Client, file = samplePdf(), query: object = {}) {
  return (await person.call(documentsApi.upload, { file, query: { name: file.name, ...query } })).document;
}

/** Follows a fresh signed link. */
export async function fetchContent(person: Client, documentId: string, headers = {}) {
  const { url } = await person.call(documentsApi.link, { params: { documentId } });
  return fetch(person.url + url, { headers });
}

export async function download(person: Client, documentId: string) {
  return Buffer.from(await (await fetchContent(person, documentId)).arrayBuffer());
}
