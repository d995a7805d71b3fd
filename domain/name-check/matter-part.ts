import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reportSummaryFields } from './report';

/** What this feature adds to the reply for Matter detail: the gist of the report saved with the order. */
export const nameCheckOnMatter = shape(reportSummaryFields).nullable();
export type NameCheckOnMatter = InferType<typeof nameCheckOnMatter>;
