import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { vaultDocument } from '../documents/contract';
import { MANUSCRIPTS, VERSION_STATUSES } from './manuscripts';

const version = shape({
  id: reply.id,
  manuscript: reply.oneOf(MANUSCRIPTS),
  number: reply.number,
  /** The opposition that the paper answers. */
  oppositionId: reply.id.nullable(),
  opponent: reply.text.nullable(),
  status: reply.oneOf(VERSION_STATUSES),
  /** It is the last one sent, and the paper is still to be filed. */
  isLive: reply.flag,
  /** Null once the file has been deleted. */
  document: vaultDocument.nullable(),
  gaps: reply.list(reply.text),
  summary: reply.text.nullable(),
  /** Of the file that was sent. */
  sha256: reply.text.nullable(),
  sentAt: reply.instant.nullable(),
  answeredBy: reply.text.nullable(),
  answeredAt: reply.instant.nullable(),
  askedChange: reply.text.nullable(),
});
export type Version = InferType<typeof version>;

/** What this feature adds to the reply for Matter detail, newest first. A client gets only those that were sent. */
export const versionsOnMatter = reply.list(version);

/** Such a draft has a card of its own, so the owner's short lists leave it out. */
export function awaitsApproval({ versions }: { versions: Version[] }, documentId?: string): boolean {
  return versions.some(
    ({ status, isLive, document }) =>
      isLive && status === 'pending' && document && document.id === documentId,
  );
}
