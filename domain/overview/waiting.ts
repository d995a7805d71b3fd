import type { Deadline } from '../docket/contract';
import { recording, type Update } from '../docket/likely-next';
import type { Party } from '../docket/rule';
import { RULES } from '../docket/rules';
import { awaitsPayment, isPastHearing, type Reader } from '../docket/wording';
import { nameVersion, versionLink } from '../drafting/manuscripts';
import { intakeOf, noticeOrdered } from '../matters/intake-of';
import { awaitsFiling, isNotice, matterLink } from '../matters/status';
import { say } from '../wording/phrase';
import type { MatterDetail } from './contract';
import { copyLink } from '../copies/contract';
import { setbackOf } from '../copies/progress';

/** `link` is a path in the app. */
export type StoryAction = Update | { to: 'open'; label: string; link: string };

/** Something that a person has to do before the matter moves on. */
export interface Waiting {
  party: Party;
  /** A whole sentence for this reader, or the deadline's title. */
  task: string;
  deadline?: Deadline;
  action?: StoryAction;
  /** A card of its own follows the story, and holds the action. */
  hasCard?: true;
}

type Source = (matter: MatterDetail, reader: Reader) => Waiting[];

const requests: Source = ({ requests: { open } }, reader) =>
  open.length > 0
    ? [{ party: 'owner', task: say('story.waits.requests', { reader, count: open.length }), hasCard: true }]
    : [];

const sharedPapers: Source = ({ paperwork: { awaitedOn }, status }, reader) =>
  awaitedOn && awaitsFiling(status)
    ? [
        {
          party: 'owner',
          task: say('paperwork.awaitedElsewhere', { reader }),
          action: { to: 'open', label: say('paperwork.awaitedElsewhere.open'), link: matterLink(awaitedOn) },
        },
      ]
    : [];

const amendment: Source = ({ paperwork, status }, reader) => {
  const answer = paperwork.amendment?.status;
  if (!answer || answer === 'approved' || !awaitsFiling(status)) return [];
  const party = answer === 'pending' ? 'owner' : 'expert';
  return [{ party, task: say(`story.waits.amendment.${answer}`, { reader }), hasCard: true }];
};

const versions: Source = ({ id, versions }, reader) =>
  (['pending', 'change_asked'] as const).flatMap((answer): Waiting[] => {
    const waiting = versions.filter(({ status, isLive }) => isLive && status === answer);
    if (reader === 'owner' && answer === 'pending')
      return waiting.map((version) => ({
        party: 'owner',
        task: say('drafting.waits.yours', { version: nameVersion(version) }),
        action: { to: 'open', label: say('drafting.card.read'), link: versionLink(id, version.id) },
      }));
    if (waiting.length === 0) return [];
    const party = answer === 'pending' ? 'owner' : 'expert';
    return [
      { party, task: say(`drafting.waits.${answer}`, { reader }), hasCard: reader === 'expert' || undefined },
    ];
  });

const description: Source = ({ awaitsDescription }, reader) =>
  awaitsDescription
    ? [{ party: 'owner', task: say('drafting.waits.description', { reader }), hasCard: true }]
    : [];

const offers: Source = (matter, reader) => {
  if (matter.docket.offers.length === 0 || matter.docket.running.some(awaitsPayment)) return [];
  const isLateCharge = intakeOf(matter, 'renewal')?.monthsLate && awaitsFiling(matter.status);
  const task = isLateCharge ? say(`renewals.lateCharge.${reader}`) : say('story.waits.offer', { reader });
  return [{ party: 'owner', task, hasCard: true }];
};

const deadlines: Source = ({ docket, today }, reader) =>
  docket.running
    .filter(({ rule }) => !(rule && RULES[rule].isMinor) || (reader === 'expert' && rule === 'missing_date'))
    .map((deadline) => {
      const metBy = reader === 'expert' && deadline.rule && RULES[deadline.rule].metBy;
      const isYetToBeHeard = metBy === 'hearing_held' && deadline.dueOn > today;
      const isOwnersToPay = reader === 'owner' && awaitsPayment(deadline) && !isPastHearing(deadline, today);
      return {
        party: isOwnersToPay ? 'owner' : deadline.party,
        task: deadline.title,
        deadline,
        action: metBy && !isYetToBeHeard ? recording(metBy, deadline.id) : undefined,
      };
    });

const ignoredNotice: Source = (matter, reader) => {
  const [setback, notice] = [setbackOf(matter), noticeOrdered(matter)];
  if (!setback || !notice) return [];
  const task = say(`notice.waits.${setback}`, { reader });
  if (reader === 'owner')
    return [
      {
        party: 'owner',
        task,
        action: { to: 'open', label: say('notice.chooseNext'), link: copyLink(notice.reportId) },
      },
    ];
  return [
    setback === 'unanswered'
      ? { party: 'expert', task, action: recording('notice_ignored') }
      : { party: 'owner', task },
  ];
};

const undraftedNotice: Source = ({ id, kind, status, versions }, reader) =>
  reader === 'expert' && isNotice(kind) && status === 'in_review' && !versions.some(({ isLive }) => isLive)
    ? [
        {
          party: 'expert',
          task: say('notice.waits.draft'),
          action: { to: 'open', label: say('notice.draft'), link: `${matterLink(id)}/drafting` },
        },
      ]
    : [];

/** Each feature that can hold a matter up adds a line. */
export const WAITING: Source[] = [
  requests,
  sharedPapers,
  amendment,
  versions,
  description,
  offers,
  undraftedNotice,
  ignoredNotice,
  deadlines,
];
