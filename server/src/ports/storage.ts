import type { Readable } from 'node:stream';

/** The object is missing or damaged, so trying again will not help. */
export class LostFile extends Error {}

/** Holds files that are already encrypted. Keys are UUIDs. */
export interface Storage {
  /** All or nothing: a failed put leaves no object. No key is ever put twice. */
  put(key: string, content: Readable, sizeBytes: number): Promise<void>;
  /** Rejects with a `LostFile` when there is no such object. */
  get(key: string): Promise<Readable>;
  /** Succeeds when there is no such object. */
  delete(key: string): Promise<void>;
}
