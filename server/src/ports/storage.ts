import type { Readable } from 'node:stream';

/** Holds files that are already encrypted. Keys are UUIDs. */
export interface Storage {
  /** All or nothing: a failed put leaves no object. No key is ever put twice. */
  put(key: string, content: Readable, sizeBytes: number): Promise<void>;
  /** Rejects when there is no such object. */
  get(key: string): Promise<Readable>;
  /** Succeeds when there is no such object. */
  delete(key: string): Promise<void>;
}
