import { pendingChallenge } from '../docket/docket-stage';
import { likelyNext } from '../docket/likely-next';
import type { RecordedStep } from '../docket/matter-part';
import { standingOppositions } from '../docket/oppositions';
import { isWait } from '../docket/reminders';
import { needsFiling, sinceReopening, STEPS } from '../docket/steps';
import { isPastHearing, type Reader } from '../docket/wording';
import { addMonths, type Day, dayInIndia } from '../india/dates';
import { intakeOf } from '../matters/intake-of';
import { type Stage, stageOf } from '../matters/stage';
import { awaitsFiling, isLost, isNotice, isWithOffice, matterLink } from '../matters/status';
import { expertsNext, statusMeaning } from '../matters/status-meaning';
import { statusName } from '../matters/wording';
import { restoresPatent } from '../renewals/standing';
import { say, word } from '../wording/phrase';
import type { MatterDetail } from './contract';
import { type StoryAction, type Waiting, WAITING } from './waiting';

export interface Story {
  stage: Stage;
  happened: string;
  happenedOn: Day | null;
  meaning: string;
  /** What the matter waits for most: the reader's own turn, if there is one. */
  next: Waiting | undefined;
  later: Waiting[];
  action: StoryAction | undefined;
}

/** The step that the matter now stands on, where one says more than the status. */
function latestStep({ kind, status, isClosed, docket }: MatterDetail): RecordedStep | undefined {
  if (isNotice(kind)) return isClosed ? undefined : docket.steps[0];
  if (isWithOffice(status)) return docket.steps.find(({ step }) => needsFiling(step));
  if (status === 'registered') {
    const isAfterGrant = docket.steps.some(({ step }) => STEPS[step].when === 'after_grant');
    return isAfterGrant ? docket.steps[0] : undefined;
  }
  if (!isLost(status) || isClosed) return undefined;
  const pending = pendingChallenge(docket.steps);
  return sinceReopening(docket.steps).find(({ step }) =>
    pending ? step === pending : STEPS[step].when === 'after_loss',
  );
}

function whatHappened(matter: MatterDetail, latest?: RecordedStep): Pick<Story, 'happened' | 'happenedOn'> {
  if (latest)
    return { happened: say(`steps.${latest.step}`), happenedOn: latest.isAssumed ? null : latest.happenedOn };
  const { status, filedAt, registeredOn, docket } = matter;
  const order = docket.steps.find(({ movedTo, isAssumed }) => movedTo === status && !isAssumed);
  const days: Partial<Record<Stage, Day | null>> = {
    filed: filedAt && dayInIndia(filedAt),
    registered: registeredOn,
  };
  return {
    happened: say(isNotice(matter.kind) ? 'notice.happened' : 'story.happened', {
      status,
      name: statusName(matter),
    }),
    happenedOn: days[status] ?? order?.happenedOn ?? null,
  };
}

function whatItMeans(matter: MatterDetail, reader: Reader, latest?: RecordedStep): string {
  const { status, docket, today } = matter;
  const stage = stageOf(matter);
  const hearing = docket.running.find((deadline) => isPastHearing(deadline, today));
  if (hearing) return say('story.hearingPassed', { reader, day: hearing.dueOn });
  if (stage === 'advertised' && !docket.running.some(({ rule }) => rule === 'opposition_window'))
    return say('story.unopposed', { reader });
  if (stage === 'opposed' && latest?.step === 'opposition_ended')
    return say('story.stillOpposed', {
      count: Math.max(1, standingOppositions(docket.steps).length - Number(!latest.oppositionId)),
    });
  if (reader === 'owner' && matter.renewals.underWay.length > 0) return say('story.renewalPaid');
  const renewal = intakeOf(matter, 'renewal');
  if (renewal && restoresPatent(renewal) && (status === 'in_review' || status === 'filed'))
    return say(`renewals.restoration.${reader}`);
  if (reader === 'owner' || matter.isContinued)
    return latest ? say(`steps.${latest.step}.meaning`) : word(statusMeaning(matter, today));
  return word(expertsNext(matter, stage === 'abandoned' && !matter.isClosed ? 'refused' : stage));
}

/** When nothing that waits has an action of its own. */
function usualAction(matter: MatterDetail, reader: Reader): StoryAction | undefined {
  const completion =
    matter.isProvisional &&
    matter.related.find(({ status, applicationNo }) => applicationNo || status !== 'abandoned');
  if (completion) return { to: 'open', label: say('story.openCompletion'), link: matterLink(completion.id) };
  if (reader === 'expert') return matter.status === 'registered' ? undefined : likelyNext(matter)[0];
  const { certificateId } = matter.requests;
  return certificateId
    ? { to: 'open', label: say('story.openCertificate'), link: `/documents/${certificateId}` }
    : undefined;
}

/** A matter's stage and its story: what happened, what that means, who must do what by when, and the one action. */
export function storyOf(matter: MatterDetail, reader: Reader): Story {
  const stage = stageOf(matter);
  // What has no date ranks as if due in a month, and a date beyond three months can wait for anything nearer.
  const [undated, distant] = [addMonths(matter.today, 1), addMonths(matter.today, 3)];
  const rankOf = ({ party, deadline }: Waiting): string => {
    const day = deadline?.dueOn ?? undated;
    return [Number(day > distant), Number(isWait({ party })), Number(party !== reader), day].join();
  };
  const waiting = WAITING.flatMap((source) => source(matter, reader)).sort((a, b) =>
    rankOf(a).localeCompare(rankOf(b)),
  );
  const [next, ...later] = waiting;
  const latest = latestStep(matter);
  const holdsUpFiling = awaitsFiling(matter.status) ? waiting.find(({ hasCard }) => hasCard) : undefined;
  // While a review is pending, its result matters more than the choice to appeal.
  const ownAction = stage === 'contested' && next?.deadline ? undefined : next?.action;
  // With work due, the office's next step is not what comes next.
  const isWorkDue = next?.deadline?.party === 'expert' && isWithOffice(matter.status);
  return {
    stage,
    ...whatHappened(matter, latest),
    meaning: holdsUpFiling?.task ?? whatItMeans(matter, reader, latest),
    next,
    later,
    action: ownAction ?? (isWorkDue ? undefined : usualAction(matter, reader)),
  };
}
