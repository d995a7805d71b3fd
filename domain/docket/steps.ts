import type { Day } from '../india/dates';
import { expertMoves } from '../matters/moves';
import {
  awaitsFiling,
  isActive,
  isLost,
  isWithOffice,
  type MatterState,
  type MatterStatus,
} from '../matters/status';
import { type Track, trackOf } from '../matters/wording';
import { RIGHT_NAMES } from '../rights/names';
import { phrase, type Phrase } from '../wording/phrase';
import { NOTICE_STEPS } from './notice-rules';

/** Something that an office or a party does on a given day. */
export interface StepKind {
  /** An e-mail counts as served when it is sent (Trade Marks Rules r.18), so periods count from that day. */
  dated: 'sent' | 'filed' | 'priority' | 'journal' | 'order' | 'held' | 'seen';
  tracks: readonly Track[];
  /** Names the later day that the notice itself sets. */
  fixes?: 'answer' | 'hearing' | 'newHearing';
  /** The status that recording it moves a matter to, on `leadsOn` or else on all its tracks. */
  leadsTo?: MatterStatus;
  leadsOn?: Track;
  /** Left out for a step that comes between filing and the decision. */
  when?: 'before_filing' | 'any_time' | 'after_loss' | 'after_grant';
  /** The review or appeal of which it is the result. */
  decides?: 'review_filed' | 'appeal_filed';
  /** It sets a loss aside, and the matter is with the office again. */
  reopens?: true;
  /** How often it can come. One that follows a loss comes once for each loss. */
  once?: true | 'per_opponent';
  /** Trade Marks Rules r.36 gives written grounds, and so a fresh time to appeal, only for an examiner's refusal. */
  unopposedOnly?: true;
}

export const MARK = ['trademark'] as const;
export const DISPUTE = ['trademark', 'opposition'] as const;
const REQUESTS = [...RIGHT_NAMES, 'renewal', 'maintenance'] as const;
export const EVERY_TRACK = [...REQUESTS, 'opposition'] as const;

const REVIEWABLE = [...DISPUTE, 'patent'] as const;
const RESULT = { dated: 'order', when: 'after_loss', once: true } as const;
const REVIEW_RESULT = { ...RESULT, tracks: REVIEWABLE, decides: 'review_filed' } as const;
const APPEAL_RESULT = { ...RESULT, tracks: EVERY_TRACK, decides: 'appeal_filed' } as const;

const KINDS = {
  priority_claimed: { dated: 'priority', tracks: ['patent'], when: 'any_time', once: true },
  pct_claimed: { dated: 'priority', tracks: ['patent'], when: 'any_time', once: true },
  rival_advertised: { dated: 'journal', tracks: ['opposition'], when: 'before_filing' },
  formalities_notice: { dated: 'sent', tracks: MARK },
  formalities_cured: { dated: 'filed', tracks: MARK },
  examination_requested: { dated: 'filed', tracks: ['patent'], once: true },
  examination_report: { dated: 'sent', tracks: MARK, leadsTo: 'objected' },
  first_examination_report: { dated: 'sent', tracks: ['patent', 'design'], leadsTo: 'objected', once: true },
  office_query: {
    dated: 'sent',
    fixes: 'answer',
    tracks: REQUESTS.filter((track) => track !== 'trademark'),
    leadsTo: 'objected',
  },
  discrepancy_letter: { dated: 'sent', tracks: ['copyright'], leadsTo: 'objected' },
  reply_filed: { dated: 'filed', tracks: REQUESTS },
  accepted: { dated: 'order', tracks: MARK },
  advertised: { dated: 'journal', tracks: MARK },
  opposed: { dated: 'sent', tracks: MARK },
  opposition_served: { dated: 'sent', tracks: ['opposition'], once: 'per_opponent' },
  counter_statement_filed: { dated: 'filed', tracks: MARK },
  counter_statement_served: {
    dated: 'sent',
    tracks: DISPUTE,
    leadsTo: 'objected',
    leadsOn: 'opposition',
    once: 'per_opponent',
  },
  opponent_evidence: { dated: 'sent', tracks: DISPUTE, once: 'per_opponent' },
  applicant_evidence: { dated: 'sent', tracks: DISPUTE, once: 'per_opponent' },
  reply_evidence: { dated: 'sent', tracks: DISPUTE },
  hearing_fixed: { dated: 'sent', fixes: 'hearing', tracks: EVERY_TRACK, leadsTo: 'hearing' },
  hearing_adjourned: { dated: 'sent', fixes: 'newHearing', tracks: EVERY_TRACK },
  hearing_held: { dated: 'held', tracks: EVERY_TRACK },
  submissions_filed: { dated: 'filed', tracks: ['patent'] },
  filed_abroad: { dated: 'filed', tracks: ['patent'], once: true },
  foreign_details_demanded: { dated: 'sent', tracks: ['patent'] },
  foreign_details_filed: { dated: 'filed', tracks: ['patent'] },
  published: { dated: 'journal', tracks: ['patent'], once: true },
  pre_grant_opposed: { dated: 'sent', tracks: ['patent'] },
  pre_grant_reply_filed: { dated: 'filed', tracks: ['patent'] },
  grant_published: { dated: 'journal', tracks: ['patent'], when: 'after_grant', once: true },
  post_grant_opposed: { dated: 'sent', tracks: ['patent'], when: 'after_grant' },
  post_grant_reply_filed: { dated: 'filed', tracks: ['patent'], when: 'after_grant' },
  working_statement_filed: { dated: 'filed', tracks: ['patent'], when: 'after_grant' },
  opposition_ended: { dated: 'order', tracks: ['trademark', 'patent'] },
  adverse_order: { dated: 'order', tracks: EVERY_TRACK, leadsTo: 'refused' },
  abandonment_order: { dated: 'order', tracks: [...RIGHT_NAMES, 'opposition'], leadsTo: 'abandoned' },
  grounds_requested: { unopposedOnly: true, dated: 'filed', tracks: MARK, when: 'after_loss', once: true },
  grounds_received: { unopposedOnly: true, dated: 'sent', tracks: MARK, when: 'after_loss', once: true },
  review_filed: { dated: 'filed', tracks: REVIEWABLE, when: 'after_loss', once: true },
  review_allowed: { ...REVIEW_RESULT, reopens: true },
  review_dismissed: { ...REVIEW_RESULT },
  appeal_filed: { dated: 'filed', tracks: EVERY_TRACK, when: 'after_loss', once: true },
  appeal_allowed: { ...APPEAL_RESULT, reopens: true },
  appeal_dismissed: { ...APPEAL_RESULT },
  ...NOTICE_STEPS,
} satisfies Record<string, StepKind>;

export type Step = keyof typeof KINDS;
export const STEPS: Record<Step, StepKind> = KINDS;
export const STEP_NAMES = Object.keys(KINDS) as Step[];

export function stepTitle(step: Step): Phrase {
  return phrase(`steps.${step}`);
}

type Standing = MatterState & { isProvisional: boolean };

function statusAfter(step: Step, track: Track): MatterStatus | undefined {
  const { tracks, leadsTo, leadsOn = track } = STEPS[step];
  return tracks.includes(track) && leadsOn === track ? leadsTo : undefined;
}

export function needsFiling(step: Step): boolean {
  return STEPS[step].when !== 'before_filing' && STEPS[step].when !== 'any_time';
}

/** The step that a move to this status stands for. */
export function stepBehind(matter: MatterState, status: MatterStatus): Step | undefined {
  return STEP_NAMES.find((step) => statusAfter(step, trackOf(matter)) === status);
}

/** The move that comes with recording this step now. */
export function moveWith(matter: Standing, step: Step): MatterStatus | undefined {
  if (STEPS[step].reopens) return 'filed';
  return expertMoves(matter).find((to) => to === statusAfter(step, trackOf(matter)));
}

/** What the expert can record now. A provisional is never examined, so it has no steps. */
export function stepsOpenTo(matter: Standing, newestFirst: { step: Step; isAssumed: boolean }[]): Step[] {
  const { status, isProvisional, isClosed } = matter;
  if (isProvisional || isClosed) return [];
  const isTime = {
    before_filing: awaitsFiling(status),
    after_filing: isWithOffice(status),
    any_time: isActive(status),
    after_loss: isLost(status),
    after_grant: status === 'registered',
  };
  const opponents = newestFirst.filter(({ step }) => step === 'opposed').length;
  const thisRound = sinceReopening(newestFirst);
  return STEP_NAMES.filter((step) => {
    const { tracks, when = 'after_filing', once, decides, leadsTo, unopposedOnly } = STEPS[step];
    if (!tracks.includes(trackOf(matter)) || (unopposedOnly && opponents > 0)) return false;
    if (step === 'opposition_ended' && isTime.after_grant)
      return newestFirst.some((event) => event.step === 'post_grant_opposed');
    if (leadsTo === 'filed') return moveWith(matter, step) !== undefined;
    if (decides && !thisRound.some((event) => event.step === decides)) return false;
    if (isLost(status) && leadsTo === status)
      return thisRound.some((event) => event.step === step && event.isAssumed);
    const earlier = (when === 'after_loss' ? thisRound : newestFirst).filter(
      (event) => event.step === step && !event.isAssumed,
    );
    const most = once === 'per_opponent' ? Math.max(1, opponents) : once ? 1 : Infinity;
    return isTime[when] && earlier.length < most;
  });
}

/** The steps since a review or appeal last reopened the matter, or all of them. */
export function sinceReopening<Event extends { step: Step }>(newestFirst: Event[]): Event[] {
  const reopening = newestFirst.findIndex(({ step }) => STEPS[step].reopens);
  return reopening < 0 ? newestFirst : newestFirst.slice(0, reopening);
}

/** The expert's own filing is mostly recorded on its day. A notice's date must be read from the paper. */
export function likelyDayOf(step: Step, today: Day, dueOn?: Day): Day | undefined {
  if (step === 'hearing_held' && dueOn && dueOn <= today) return dueOn;
  return STEPS[step].dated === 'filed' ? today : undefined;
}
