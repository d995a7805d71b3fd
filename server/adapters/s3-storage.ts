import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsV4Signer } from 'aws4fetch';
import { LostFile, type Storage } from '../src/ports/storage';

export interface S3Settings {
  /** The service's address, without the bucket. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage({ endpoint, bucket, ...credentials }: S3Settings): Storage {
  const signingKeys = new Map<string, ArrayBuffer>();

  async function send(method: string, key: string, body?: Readable, sizeBytes?: number): Promise<Response> {
    const { url, headers } = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      cache: signingKeys,
      method,
      url: `${endpoint.replace(/\/+$/, '')}/${bucket}/${key}`,
      headers: body ? { 'content-length': String(sizeBytes) } : {},
    }).sign();
    // To be able to follow a redirect, fetch would keep a copy of the whole body in memory.
    const streaming = { duplex: 'half', redirect: 'error', window: null };
    const response = await fetch(url, { method, headers, body, ...streaming } as RequestInit);
    if (response.ok) return response;
    const code = /<Code>(\w+)/.exec(await response.text())?.[1];
    if (method === 'DELETE' && code === 'NoSuchKey') return response;
    if (code === 'NoSuchKey') throw new LostFile(`Object ${key} is missing from storage`);
    throw new Error(`Storage answered ${method} with ${response.status} ${code ?? response.statusText}`);
  }

  return {
    async put(key, content, sizeBytes) {
      await send('PUT', key, content, sizeBytes);
    },

    async get(key) {
      return Readable.fromWeb((await send('GET', key)).body as ReadableStream);
    },

    async delete(key) {
      await send('DELETE', key);
    },
  };
}
