import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { documentRequest, matterDocument } from './contract';

export const RECENT_DOCUMENTS = 6;

/** What this feature adds to the reply for Matter detail. */
export const requestsOnMatter = shape({
  open: reply.list(documentRequest),
  /** The last few attached. */
  documents: reply.list(matterDocument),
  documentCount: reply.number,
  /** The document that the expert last added as a registered matter's certificate. */
  certificateId: reply.id.nullable(),
});
export type RequestsOnMatter = InferType<typeof requestsOnMatter>;
