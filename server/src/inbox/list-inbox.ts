import { may } from '@mohar/domain/access/permissions';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { byDocketingOrder } from '@mohar/domain/inbox/actions';
import type { inboxApi } from '@mohar/domain/inbox/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { readSteps } from '../docket/read-facts';
import { readPage } from '../platform/paging';
import type { Actor, Work } from '../platform/work';
import { countBeingRead } from './add-papers';
import { type ProposalRow, proposalsFor } from './find-proposals';
import { type Circumstances, judgeProposal, type Verdict } from './judge-proposal';

export async function readCircumstances(
  work: Work,
  actor: Actor,
  proposals: ProposalRow[],
): Promise<Map<string | null, Circumstances & { matter: { clientName: string } }>> {
  const matterIds = proposals.flatMap(({ matterId }) => matterId ?? []);
  if (matterIds.length === 0) return new Map();
  const matters = await work.db
    .selectFrom('matters')
    .innerJoin('users', 'users.id', 'matters.userId')
    .selectAll('matters')
    .select('users.name as clientName')
    .where('matters.id', 'in', matterIds)
    .execute();
  const steps = await readSteps(work, ...matterIds);
  const docketed = await work.db
    .selectFrom('inboxProposals')
    .selectAll()
    .where('matterId', 'in', matterIds)
    .where('outcome', '=', 'docketed')
    .execute();
  return new Map(
    matters.map((matter) => [
      matter.id,
      {
        matter,
        steps: steps.filter(({ matterId }) => matterId === matter.id),
        others: docketed.filter(({ matterId }) => matterId === matter.id),
        today: dayInIndia(work.now),
        mayFile: may(actor, 'file'),
      },
    ]),
  );
}

function verdictOn(proposal: ProposalRow, circumstances: Circumstances | undefined): Verdict {
  const { outcome, fault, applicationNo } = proposal;
  if (outcome) return { state: outcome, follows: [], remark: null };
  if (!circumstances)
    return {
      state: 'unmatched',
      follows: [],
      remark: fault ?? say(applicationNo ? 'inbox.why.noMatter' : 'inbox.why.noNumber'),
    };
  const verdict = judgeProposal(proposal, circumstances);
  if (verdict.state === 'ready') circumstances.others.push(proposal);
  return verdict;
}

export async function listInbox(
  work: Work,
  actor: Actor,
  { pile, ...page }: InputOf<typeof inboxApi.list>['query'],
): Promise<ReplyOf<typeof inboxApi.list>> {
  // Counted first, so that a paper which is finishing is never missing from both.
  const beingRead = await countBeingRead(work, actor.id);
  const unsettled = proposalsFor(work, actor.id, sql`settled_at is null`);
  const { waiting } = await unsettled.select(sql<number>`count(*)`.as('waiting')).executeTakeFirstOrThrow();
  const { items: rows, next } = await readPage(
    (pile === 'done' ? proposalsFor(work, actor.id, sql`settled_at is not null`) : unsettled)
      .leftJoin('inboxPapers', 'inboxPapers.id', 'paperId')
      .selectAll('inboxProposals')
      .select('inboxPapers.name'),
    page,
    { by: ['inboxProposals.position'], direction: 'desc' },
  );
  const known = await readCircumstances(work, actor, rows);
  const verdicts = new Map(
    rows
      .toReversed()
      .sort(byDocketingOrder)
      .map((row) => [row, verdictOn(row, known.get(row.matterId))]),
  );
  const items = rows.map((row) => {
    const { id, revision, applicationNo, registrationNo, action, happenedOn, fixedFor, name } = row;
    const { kind, details } = row.finding;
    const matter = known.get(row.matterId)?.matter;
    return {
      ...{ id, revision, kind, details, applicationNo, registrationNo, action, happenedOn, fixedFor },
      source: name ?? say('inbox.journal', { journalNo: details.journalNo ?? '' }),
      matter: matter
        ? {
            id: matter.id,
            title: matter.title,
            right: matter.right,
            niceClass: matter.niceClass,
            clientName: matter.clientName,
          }
        : null,
      ...(verdicts.get(row) as Verdict),
    };
  });
  return { items, next, waiting, beingRead };
}
