import type { VaultDocument } from '@mohar/domain/documents/contract';

export interface FileFacts {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Straight from a picker. Its address may not outlast this run of the app. */
export interface PickedFile extends FileFacts {
  uri: string;
}

/** Its bytes are on the device, waiting to be uploaded. Plain JSON, for a draft or the outbox. */
export interface KeptFile extends FileFacts {
  keptId: string;
  sha256: string;
}

export type FileChoice = VaultDocument | KeptFile;

export function isKept(choice: FileChoice): choice is KeptFile {
  return 'keptId' in choice;
}

/** A file on the server. Its link is asked for at each use, so it has never lapsed. */
export interface LinkedFile {
  name: string;
  mime: string;
  getLink: () => Promise<{ url: string }>;
}
