import type { InferType } from 'yup';
import { forgottenClass } from '../classes/contract';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { groundWarning } from '../grounds/warning';
import { coverage } from '../register/contract';
import type { PhrasedIn } from '../wording/worded';

/** The gravest first. */
export const RISK_LEVELS = ['high', 'medium', 'unknown', 'lower'] as const;

const risk = shape({
  /** `unknown` when nothing was found and no other marks could be searched. */
  level: reply.oneOf(RISK_LEVELS),
  title: reply.text,
  /** The gravest first. */
  reasons: reply.list(reply.text),
});
export type Risk = InferType<typeof risk>;

/** In the order in which they matter. A mark is `own` when one of the applicant's matters has its number. */
export const CLOSENESSES = ['very_close', 'close', 'ended', 'own', 'faint'] as const;
export type Closeness = (typeof CLOSENESSES)[number];

const similarMark = shape({
  /** Of the register's entry. */
  id: reply.id,
  applicationNo: reply.text,
  mark: reply.text,
  readFromPicture: reply.flag,
  classes: reply.list(reply.number),
  classRelation: reply.oneOf(['same', 'related', 'unrelated', 'unknown']),
  proprietor: reply.text,
  goods: reply.text,
  status: reply.text.nullable(),
  filedOn: reply.day.nullable(),
  journalNo: reply.number.nullable(),
  corrigenda: reply.text.nullable(),
  score: reply.number,
  reasons: reply.list(reply.text),
  closeness: reply.oneOf(CLOSENESSES),
  pictureUrl: reply.text.nullable(),
});
export type PicturedMark = InferType<typeof similarMark>;
export type SimilarMark = PhrasedIn<Omit<PicturedMark, 'pictureUrl'>, 'reasons'>;

export const reportSummaryFields = {
  markText: reply.text,
  niceClass: reply.number,
  description: reply.text.nullable(),
  checkedAt: reply.instant,
  risk,
};

export const nameReport = shape({
  ...reportSummaryFields,
  warnings: reply.list(groundWarning),
  /** Those in the same and related classes first. Null when no search could be made. */
  similarMarks: reply.list(similarMark).nullable(),
  coverage,
  forgottenClasses: reply.list(forgottenClass),
});
export type NameReport = InferType<typeof nameReport>;
