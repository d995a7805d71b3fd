import { Refusal } from '@mohar/domain/contract/refusal';
import { requirePossibleHistory } from '@mohar/domain/docket/possible-history';
import { previewStep } from '@mohar/domain/docket/preview';
import { moveWith, sinceReopening, type Step, stepsOpenTo } from '@mohar/domain/docket/steps';
import { isStep, needsFixedDay, type PaperAction } from '@mohar/domain/inbox/actions';
import type { Proposal } from '@mohar/domain/inbox/contract';
import { addMonths, type Day } from '@mohar/domain/india/dates';
import { expertMoves } from '@mohar/domain/matters/moves';
import { recordOf } from '@mohar/domain/matters/record';
import { statusName } from '@mohar/domain/matters/wording';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say } from '@mohar/domain/wording/phrase';
import type { StepRow } from '../docket/read-facts';
import type { Matter } from '../matters/find-matter';
import type { ProposalRow } from './find-proposals';

export type Verdict = Pick<Proposal, 'state' | 'follows' | 'remark'> & { action?: PaperAction };

export interface Circumstances {
  matter: Matter;
  /** Newest first. */
  steps: StepRow[];
  /** The matter's other proposals that are docketed, or about to be. */
  others: ProposalRow[];
  today: Day;
  mayFile: boolean;
}

/** A registration that runs longer than this has had its renewal recorded. */
const RENEWAL_WINDOW_MONTHS = 12;

const check = (remark: string): Verdict => ({ state: 'check', follows: [], remark });
const repeat = (remark: string = say('inbox.why.recorded')): Verdict => ({
  state: 'repeat',
  follows: [],
  remark,
});
const ready = (...follows: string[]): Verdict => ({ state: 'ready', follows, remark: null });
const unfitting = (matter: Matter): Verdict =>
  check(say('inbox.why.doesNotFit', { status: statusName(matter) }));

export function describeRefusal({ message, body }: Refusal): string {
  return Object.values(body.fields ?? {})[0] ?? message;
}

function undated({ happenedOn, finding }: ProposalRow): Verdict {
  return check(
    say(happenedOn ? 'inbox.why.future' : finding.reports ? 'inbox.why.undated' : 'inbox.why.noDate'),
  );
}

function sayTheSame(one: ProposalRow, other: ProposalRow): boolean {
  if (one.action !== other.action || one.action === 'file_only') return false;
  if (one.fixedFor) return one.fixedFor === other.fixedFor;
  // A certificate is still wanted for the vault after a status page has reported it.
  if (one.action === 'registered' && other.finding.reports && !one.finding.reports) return false;
  if (one.finding.reports && !one.happenedOn && one.finding.kind !== 'opposition') return true;
  const [own, theirs] = [one, other].map(
    ({ finding: { details } }) => details.oppositionNo ?? details.opponent,
  );
  return one.happenedOn === other.happenedOn && own === theirs;
}

function judgeStep(proposal: ProposalRow, action: Step, { matter, steps, today }: Circumstances): Verdict {
  const { happenedOn, fixedFor, finding, isChecked } = proposal;
  const dated = sinceReopening(steps).filter(({ isAssumed }) => !isAssumed);
  const hearing =
    action === 'hearing_fixed' ? dated.find(({ step }) => step.startsWith('hearing_')) : undefined;
  const step = hearing?.fixedFor ? 'hearing_adjourned' : action;
  const { oppositionNo } = finding.details;
  const alike = dated.filter(
    (other) =>
      other.step === action &&
      !(oppositionNo && other.details.oppositionNo && other.details.oppositionNo !== oppositionNo),
  );
  const isRecorded = fixedFor
    ? dated.some((other) => other.fixedFor === fixedFor)
    : alike.some(
        (other) => (finding.kind === 'status_page' && !happenedOn) || other.happenedOn === happenedOn,
      );
  if (isRecorded) return repeat();
  if (!stepsOpenTo(matter, steps).includes(step)) return unfitting(matter);
  if (!happenedOn || happenedOn > today) return undated(proposal);
  if (needsFixedDay(step) && !fixedFor) return check(say('inbox.why.noFixedDay'));
  if (fixedFor && fixedFor < happenedOn) return check(say('inbox.why.fixedTooEarly'));

  const dates = { step, happenedOn, fixedFor };
  const draft = {
    ...dates,
    id: 'new',
    position: Infinity,
    isAssumed: false,
    meets: null,
    movedTo: moveWith(matter, step),
  };
  const history = { ...recordOf(matter), steps };
  requirePossibleHistory(history, { ...history, steps: [draft, ...steps] });
  const follows = previewStep(matter, steps, dates);
  if (isChecked) return { ...ready(...follows), action: step };

  if (
    hearing?.fixedFor &&
    hearing.fixedFor >= today &&
    (finding.isListed || hearing.happenedOn >= happenedOn)
  )
    return check(say('inbox.why.otherHearing', { day: hearing.fixedFor }));
  if (alike[0] && !fixedFor) return check(say('inbox.why.otherDay', { day: alike[0].happenedOn }));
  const { dueOn } = finding;
  if (dueOn && !fixedFor && !follows.some((line) => line.includes(say('common.day', { day: dueOn }))))
    return check(say('inbox.why.otherLastDay', { day: dueOn }));
  return { ...ready(...follows), action: step };
}

function judgeWin(proposal: ProposalRow, { matter, steps, today, mayFile }: Circumstances): Verdict {
  const { action, happenedOn, registrationNo, finding } = proposal;
  if (action === 'renewed' && matter.kind !== 'renewal')
    return (matter.expiresOn ?? '') > addMonths(today, RENEWAL_WINDOW_MONTHS)
      ? repeat()
      : check(say('inbox.why.noRenewal'));
  if (matter.status === 'registered') return finding.reports ? repeat() : ready(say('inbox.follows.filed'));
  if (!expertMoves(matter).includes('registered') || matter.kind === 'opposition') return unfitting(matter);
  if (matter.kind === 'application') {
    if (!happenedOn || happenedOn > today) return undated(proposal);
    if (!registrationNo && !RIGHTS[matter.right].keepsApplicationNumber)
      return check(say('inbox.why.noRegistrationNo'));
    const history = { ...recordOf(matter), steps };
    requirePossibleHistory(history, { ...history, registeredOn: happenedOn });
  }
  if (!mayFile) return check(say('inbox.why.forExpert'));
  return ready(say('inbox.follows.status', { status: statusName({ ...matter, status: 'registered' }) }));
}

/** Whether a proposal can be docketed as it stands, and what would follow. */
export function judgeProposal(proposal: ProposalRow, circumstances: Circumstances): Verdict {
  const { action, fault, finding, isChecked } = proposal;
  const twin = circumstances.others.find((other) => other.id !== proposal.id && sayTheSame(proposal, other));
  if (circumstances.matter.isClosed) return check(say('matters.closed'));
  if (!action) return check(fault ?? say('inbox.why.noAction'));
  if (twin && !twin.outcome) return repeat(say('inbox.why.twin'));
  // A step or a move can be taken back, so for those only the matter itself can say that this is a repeat.
  if (twin && !isStep(action) && (action === 'receipt' || circumstances.matter.status === 'registered'))
    return repeat();
  try {
    const verdict = isStep(action)
      ? judgeStep(proposal, action, circumstances)
      : action === 'registered' || action === 'renewed'
        ? judgeWin(proposal, circumstances)
        : ready(say('inbox.follows.filed'));
    if (verdict.state !== 'ready') return verdict;
    if (fault) return check(fault);
    const number = finding.otherApplicationNo;
    return number && !isChecked ? check(say('inbox.why.otherApplication', { number })) : verdict;
  } catch (error) {
    if (error instanceof Refusal) return check(describeRefusal(error));
    throw error;
  }
}
