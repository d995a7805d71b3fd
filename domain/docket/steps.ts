import type { Day } from '../india/dates';
import { expertMoves } from '../matters/moves';
import { awaitsFiling, isActive, type MatterState, type MatterStatus } from '../matters/status';
import { type Track, trackOf } from '../matters/wording';

/** Something that an office or a party does on a given day. */
interface StepKind {
  title: string;
  /** For the owner. */
  meaning: string;
  dateLabel: string;
  tracks: readonly Track[];
  /** Names the later day that the notice itself sets. */
  fixes?: string;
  /** The status that recording it moves a matter to, on `leadsOn` or else on all its tracks. */
  leadsTo?: MatterStatus;
  leadsOn?: Track;
  /** Left out for a step that comes between filing and the decision. */
  when?: 'before_filing' | 'any_time' | 'after_refusal';
  once?: true;
  /** Trade Marks Rules r.36 gives written grounds, and so a fresh time to appeal, only for an examiner's refusal. */
  unopposedOnly?: true;
}

export const MARK = ['trademark'] as const;
export const DISPUTE = ['trademark', 'opposition'] as const;
export const EVERY_TRACK = [...DISPUTE, 'patent', 'copyright', 'renewal', 'maintenance'] as const;

// An e-mail counts as served when it is sent (Trade Marks Rules r.18), so periods count from that day.
const SENT = 'Date it was sent';
const FILED = 'Date it was filed';

const KINDS = {
  priority_claimed: {
    title: 'Priority claimed',
    meaning:
      'The application takes its priority from an earlier one, so examination must be requested sooner.',
    dateLabel: 'Earliest priority date',
    tracks: ['patent'],
    when: 'any_time',
    once: true,
  },
  rival_advertised: {
    title: 'Other mark advertised',
    meaning: 'The mark that you oppose is in the Journal, and can be opposed for four months.',
    dateLabel: 'Date of the Journal',
    tracks: ['opposition'],
    when: 'before_filing',
  },
  formalities_notice: {
    title: 'Formal defect notified',
    meaning: 'The Registry wants something in the paperwork put right before it examines the mark.',
    dateLabel: SENT,
    tracks: MARK,
  },
  formalities_cured: {
    title: 'Formal defect put right',
    meaning: 'The paperwork is put right. The Registry examines the mark next.',
    dateLabel: FILED,
    tracks: MARK,
  },
  examination_requested: {
    title: 'Examination requested',
    meaning: 'The application is in the queue for an examiner. A first report can take a year or more.',
    dateLabel: FILED,
    tracks: ['patent'],
    once: true,
  },
  examination_report: {
    title: 'Examination report issued',
    meaning: 'The examiner has raised an objection, which is common. It is answered in writing.',
    dateLabel: SENT,
    tracks: MARK,
    leadsTo: 'objected',
  },
  first_examination_report: {
    title: 'First examination report issued',
    meaning: 'The examiner has sent objections, as for most applications. They are answered in writing.',
    dateLabel: SENT,
    tracks: ['patent'],
    leadsTo: 'objected',
    once: true,
  },
  office_query: {
    title: 'Query from the office',
    meaning: 'The office has asked a question and set a day for the answer.',
    dateLabel: SENT,
    fixes: 'Last day to answer',
    tracks: ['patent', 'copyright', 'renewal', 'maintenance'],
    leadsTo: 'objected',
  },
  reply_filed: {
    title: 'Reply filed',
    meaning: 'The office reads the reply next. It can accept it or call a hearing.',
    dateLabel: FILED,
    tracks: ['trademark', 'patent', 'copyright', 'renewal', 'maintenance'],
  },
  accepted: {
    title: 'Accepted',
    meaning: 'The Registry has accepted the mark, and will advertise it in the Trade Marks Journal.',
    dateLabel: 'Date of the order',
    tracks: MARK,
  },
  advertised: {
    title: 'Advertised in the Journal',
    meaning: 'Anyone may oppose the mark for four months. If nobody does, it can be registered.',
    dateLabel: 'Date of the Journal',
    tracks: MARK,
  },
  opposed: {
    title: 'Opposed',
    meaning:
      'Someone has opposed the mark. The application goes on only if you answer with a counter-statement.',
    dateLabel: SENT,
    tracks: MARK,
  },
  opposition_served: {
    title: 'Opposition served on the applicant',
    meaning: 'The other side has two months to answer your opposition or lose its application.',
    dateLabel: SENT,
    tracks: ['opposition'],
  },
  counter_statement_filed: {
    title: 'Counter-statement filed',
    meaning: 'The Registry sends your answer to the opponent, whose evidence comes next.',
    dateLabel: FILED,
    tracks: MARK,
  },
  counter_statement_served: {
    title: 'Counter-statement served on the opponent',
    meaning: 'Each side now files evidence, starting with the side that opposes.',
    dateLabel: SENT,
    tracks: DISPUTE,
    leadsTo: 'objected',
    leadsOn: 'opposition',
  },
  opponent_evidence: {
    title: 'Opponent’s evidence served',
    meaning: 'The evidence against the mark is in. The evidence for it comes next.',
    dateLabel: SENT,
    tracks: DISPUTE,
  },
  applicant_evidence: {
    title: 'Applicant’s evidence served',
    meaning: 'The evidence for the mark is in. The side that opposes may reply to it.',
    dateLabel: SENT,
    tracks: DISPUTE,
  },
  reply_evidence: {
    title: 'Evidence in reply served',
    meaning: 'The evidence is complete. The Registry fixes a hearing next.',
    dateLabel: SENT,
    tracks: DISPUTE,
  },
  hearing_fixed: {
    title: 'Hearing fixed',
    meaning: 'The office will hear the case and then decide. Your expert can appear for you.',
    dateLabel: SENT,
    fixes: 'Hearing date',
    tracks: EVERY_TRACK,
    leadsTo: 'hearing',
  },
  hearing_adjourned: {
    title: 'Hearing adjourned',
    meaning: 'The hearing has moved to another day.',
    dateLabel: SENT,
    fixes: 'New hearing date',
    tracks: EVERY_TRACK,
  },
  hearing_held: {
    title: 'Hearing held',
    meaning: 'The case has been heard. The decision follows in writing.',
    dateLabel: 'Date it was held',
    tracks: EVERY_TRACK,
  },
  opposition_ended: {
    title: 'Opposition dismissed or withdrawn',
    meaning: 'This opposition no longer stands in the way of the mark.',
    dateLabel: 'Date of the order',
    tracks: MARK,
  },
  adverse_order: {
    title: 'Adverse order issued',
    meaning: 'The office has decided against you. The time to appeal is short, so ask your expert soon.',
    dateLabel: 'Date of the order',
    tracks: EVERY_TRACK,
    leadsTo: 'refused',
  },
  grounds_requested: {
    title: 'Written grounds requested',
    meaning: 'The Registrar has been asked for the reasons. The time to appeal restarts when they arrive.',
    unopposedOnly: true,
    dateLabel: FILED,
    tracks: MARK,
    when: 'after_refusal',
    once: true,
  },
  grounds_received: {
    title: 'Written grounds received',
    meaning: 'The Registrar has given the reasons. The time to appeal counts from this day.',
    unopposedOnly: true,
    dateLabel: SENT,
    tracks: MARK,
    when: 'after_refusal',
    once: true,
  },
  appeal_filed: {
    title: 'Appeal filed',
    meaning: 'The decision is now before the High Court.',
    dateLabel: FILED,
    tracks: EVERY_TRACK,
    when: 'after_refusal',
    once: true,
  },
} satisfies Record<string, StepKind>;

export type Step = keyof typeof KINDS;
export const STEPS: Record<Step, StepKind> = KINDS;
export const STEP_NAMES = Object.keys(KINDS) as Step[];

type Standing = MatterState & { isProvisional: boolean };

function statusAfter(step: Step, track: Track): MatterStatus | undefined {
  const { tracks, leadsTo, leadsOn = track } = STEPS[step];
  return tracks.includes(track) && leadsOn === track ? leadsTo : undefined;
}

/** The step that a move to this status stands for. */
export function stepBehind(matter: MatterState, status: MatterStatus): Step | undefined {
  return STEP_NAMES.find((step) => statusAfter(step, trackOf(matter)) === status);
}

/** The move that comes with recording this step now. */
export function moveWith(matter: Standing, step: Step): MatterStatus | undefined {
  return expertMoves(matter).find((to) => to === statusAfter(step, trackOf(matter)));
}

/** What the expert can record now. A provisional is never examined, so it has no steps. */
export function stepsOpenTo(matter: Standing, recorded: { step: Step; isAssumed: boolean }[]): Step[] {
  const { status, isProvisional } = matter;
  const isTime = {
    before_filing: awaitsFiling(status),
    after_filing: isActive(status) && !awaitsFiling(status),
    any_time: isActive(status),
    after_refusal: status === 'refused',
  };
  const wasOpposed = recorded.some(({ step }) => step === 'opposed');
  return STEP_NAMES.filter((step) => {
    const { tracks, when = 'after_filing', once, unopposedOnly } = STEPS[step];
    const earlier = recorded.filter((event) => event.step === step);
    if (isProvisional || !tracks.includes(trackOf(matter)) || (unopposedOnly && wasOpposed)) return false;
    if (status === 'refused' && step === 'adverse_order') return earlier.some(({ isAssumed }) => isAssumed);
    return isTime[when] && !(once && earlier.some(({ isAssumed }) => !isAssumed));
  });
}

/** The expert's own filing is mostly recorded on its day. A notice's date must be read from the paper. */
export function likelyDayOf(step: Step, today: Day, dueOn?: Day): Day | undefined {
  if (step === 'hearing_held' && dueOn && dueOn <= today) return dueOn;
  return STEPS[step].dateLabel === FILED ? today : undefined;
}
