import type { Variant } from '../catalogue/kinds';
import type { AnyObjectSchema } from 'yup';
import type { Credential } from '../experts/credentials';
import type { Day } from '../india/dates';
import type { IndianState } from '../india/states';
import type { Intake } from '../intake/intake';
import type { NeededPackage } from '../intake/needed-package';
import type { ApplicantType } from '../intake/owner';
import type { Entry } from '../intake/particulars';
import type { NumberField } from '../matters/numbers';
import type { FilingSheet } from '../paperwork/contract';
import type { AgentAuthority, Filing } from '../paperwork/filing';
import type { Paper } from '../paperwork/papers';
import type { DateFault, ExpiryDoubt, RegisterDates } from '../renewals/registration';
import type { OpenPeriod, Renewable, RenewalStanding, Term } from '../renewals/standing';
import type { WatchKind } from '../watch/contract';
import type { Phrase } from '../wording/phrase';

/** All that differs from one kind of right to another, but its words, which are in `wording/en/tracks`. */
export interface RightDefinition<Answers extends Intake = Intake> {
  application: ApplicationRules<Answers>;
  /** Who may act for an owner before its office. */
  representatives: readonly Credential[];
  /** How the office's numbers usually look. */
  numbers: Record<NumberField, RegExp>;
  keepsApplicationNumber: boolean;
  hasNiceClass: boolean;
  /** Its owner may use ™, and then ®. */
  hasSymbols: boolean;
  watchedAs: WatchKind | null;
  /** Null when the term depends on a life, so that there is nothing to count or renew. */
  term: TermRules | null;
}

export type AnswerName<Answers = Intake> = Answers extends unknown ? keyof Answers : never;

export interface ApplicationRules<Answers extends Intake> {
  schema: AnyObjectSchema;
  /** Null when the form does not ask what kind of person applies. */
  applicants: Partial<Record<ApplicantType, { label: Phrase; hint: Phrase }>> | null;
  /** The answers that hold a document's id, or a list of them. */
  files: { fields: readonly AnswerName[]; arePictures: boolean };
  /** Answers that the package decides, so that no amendment can change them. */
  fixedAnswers: readonly AnswerName[];
  hasChecklist: boolean;
  /** Its office takes one general authorisation, and one proof for the lower fee, for all of an owner's applications. */
  sharesPapers?: true;
  titleOf(answers: Answers): string;
  classOf(answers: Answers): number | null;
  packageFor(answers: Answers): NeededPackage;
  /** Null when the two protect different things. Who owns them is left aside. */
  overlap(answers: Answers, earlier: Answers): Overlap | null;
  /** What the buyer should know about these answers before paying. */
  warning?(answers: Answers): Phrase | null;
  particulars(answers: Answers): Entry[];
  /** Those beyond the authorisation and the proof for a lower fee. */
  papers(answers: Answers): (Paper | false)[];
  authority(answers: Answers, agentState: IndianState): AgentAuthority;
  /** The values that the office's form asks for, in its order and its words. */
  filingSheet(filing: Filing<Answers>): FilingSheet;
  /** For a right that is claimed in pictures. */
  representation?(answers: Answers): Representation;
}

/** One sheet for each view. `caption` and `statements` are in the office's words, and `name` in the reader's. */
export interface Representation {
  views: { name: Phrase; caption: string; documentId: string }[];
  /** Views that the office usually wants, and that were not given. */
  missing: Phrase[];
  /** Endorsed on every sheet. */
  statements: string[];
}

/** A repeat is not sold. Anything less is only queried. */
export interface Overlap {
  isRepeat: boolean;
  message: Phrase;
}

export interface TermRules {
  /** The first term, which runs from the filing date and not from the certificate. */
  years: number;
  yearsPerRenewal: number;
  /** A renewal then moves the paid-until date, and never the expiry. */
  hasYearlyFees: boolean;
  /** The law dates its registration back to the application. */
  isRegisteredAsOfFiling: boolean;
  /** The date that the owner of a registration obtained elsewhere is asked for. */
  askedDate: 'filedOn' | 'expiresOn';
  dateFault(dates: RegisterDates): DateFault | null;
  expiryDoubt(dates: RegisterDates, today: Day): ExpiryDoubt | null;
  /** Null once it cannot be renewed again. */
  next(expiresOn: Day, registration: Renewable): Term | null;
  packageFor(period: OpenPeriod, term: Term): Variant<'renewal'>;
  explain(standing: RenewalStanding): Phrase;
}
