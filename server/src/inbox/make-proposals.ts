import { propose } from '@mohar/domain/inbox/actions';
import type { Finding } from '@mohar/domain/inbox/finding';
import { dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Insertable } from 'kysely';
import type { Matter } from '../matters/find-matter';
import { notifyAll } from '../notifications/notify';
import { markStale } from '../platform/realtime';
import type { InboxProposals } from '../platform/tables';
import type { Work } from '../platform/work';
import type { PaperRow } from './find-proposals';
import { readMatches, type Subject } from './match-matters';

export interface Matched {
  finding: Finding;
  matter?: Matter;
  fault?: string;
}

export function blankFinding(known: Partial<Finding> = {}): Finding {
  return {
    kind: 'unknown',
    right: 'trademark',
    applicationNo: null,
    datedOn: null,
    hearingOn: null,
    details: {},
    pages: [],
    highlights: [],
    ...known,
  };
}

export function subjectOf(finding: Finding): Subject {
  const { applicationNo, right, details } = finding;
  return { applicationNo, right, oppositionNo: details.oppositionNo, action: propose(finding).action };
}

/** Each finding once for every matter that it is about, or once with none. */
export async function matchFindings(
  work: Work,
  findings: Finding[],
  droppedAt?: Subject['droppedAt'],
): Promise<Matched[]> {
  const mattersOf = await readMatches(work, findings.map(subjectOf));
  return findings.flatMap((finding) => {
    const matters = mattersOf({ ...subjectOf(finding), droppedAt: finding.isListed ? undefined : droppedAt });
    return matters.length > 0 ? matters.map((matter) => ({ finding, matter })) : [{ finding }];
  });
}

/** Puts them in the inbox, and tells each desk that would not otherwise know. */
export async function makeProposals(work: Work, matched: Matched[], paper?: PaperRow): Promise<void> {
  if (matched.length === 0) return;
  const today = dayInIndia(work.now);
  const rows = matched.map(({ finding, matter, fault }): Insertable<InboxProposals> => {
    const proposed = propose(finding);
    // A cause list is sent to nobody, so it is dated when the firm saw it.
    const seenOn = paper && finding.isListed ? dayInIndia(paper.addedAt) : null;
    return {
      ...proposed,
      happenedOn: proposed.happenedOn ?? seenOn,
      applicationNo: finding.applicationNo,
      registrationNo: finding.registrationNo,
      finding,
      fault,
      paperId: paper?.id,
      matterId: matter?.id,
      createdAt: work.now,
    };
  });
  const made = await work.db
    .insertInto('inboxProposals')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('matterId')
    .execute();
  const matterIds = new Set(made.map(({ matterId }) => matterId));
  const deskIds = [
    ...new Set(
      matched.flatMap(({ matter }) => (matter && matterIds.has(matter.id) && matter.expertId) || []),
    ),
  ];
  await markStale(work, deskIds, 'inbox');
  await notifyAll(
    work,
    deskIds
      .filter((deskId) => deskId !== paper?.deskId)
      .map((userId) => ({
        userId,
        topic: 'matters',
        title: phrase('inbox.notice.title'),
        body: phrase('inbox.notice.body'),
        link: '/inbox',
        onceKey: `inbox:${today}`,
      })),
  );
}
