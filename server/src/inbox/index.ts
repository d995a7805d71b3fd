import { buffer } from 'node:stream/consumers';
import { inboxApi } from '@mohar/domain/inbox/contract';
import { MAX_DROP_BYTES } from '@mohar/domain/inbox/limits';
import { memberLeft } from '../accounts/memberships';
import { FileStore } from '../files/file-store';
import { receiveFile } from '../files/receive-file';
import { journalBatchStored } from '../journal/import-entries';
import { matterMoved } from '../matters/move-matter';
import type { FeatureHost } from '../platform/feature-host';
import { addPapers, readPaperJob } from './add-papers';
import { correctProposal, setAside } from './change-proposal';
import { docketProposals } from './docket-proposals';
import { explainLetter } from './explain-letter';
import { findProposalFor } from './find-proposals';
import { followNumber, leavePapers, matchUnmatched } from './follow-matters';
import { listInbox } from './list-inbox';
import { proposeFromJournal } from './propose-from-journal';
import { proposeFromPaper } from './propose-from-paper';
import { drawPage, showPages } from './show-pages';
import { forgetSettled } from './sweep-inbox';

export function registerInbox(host: FeatureHost): void {
  const { routes, jobs, hooks, links } = host;
  const files = new FileStore(host);

  routes.handle(inboxApi.add, ({ work, actor, query, request }) => {
    // Someone who serves several desks keeps unmatched papers to themselves, since they could be anyone's.
    const [deskId = actor.id] = actor.deskIds.length === 1 ? actor.deskIds : [];
    return receiveFile(request, MAX_DROP_BYTES, async (file) =>
      addPapers(work, files, deskId, { name: query.name ?? file.name, bytes: await buffer(file.open()) }),
    );
  });
  routes.handle(inboxApi.list, ({ work, actor, query }) => listInbox(work, actor, query));
  routes.handle(inboxApi.pages, async ({ work, actor, params }) => {
    const linkTo = (page: number): string =>
      links.make(inboxApi.picture, { params: { ...params, page } }, work).url;
    return {
      pages: await showPages(work, files, await findProposalFor(work, actor.id, params.proposalId), linkTo),
    };
  });
  routes.handle(inboxApi.picture, ({ work, params }) => drawPage(work, files, params));
  routes.handle(inboxApi.correct, ({ work, actor, params, body }) =>
    correctProposal(work, actor, { params, body }),
  );
  routes.handle(inboxApi.docket, ({ work, actor, body }) =>
    docketProposals(work, files, actor, body.proposals),
  );
  routes.handle(inboxApi.dismiss, ({ work, actor, params }) =>
    setAside(work, actor, params.proposalId, 'dismissed'),
  );
  routes.handle(inboxApi.restore, ({ work, actor, params }) =>
    setAside(work, actor, params.proposalId, null),
  );
  routes.handle(inboxApi.explain, ({ work, actor, body }) => explainLetter(work, files, actor, body));

  jobs.handle(readPaperJob, (work, { paperId }, stopping) =>
    proposeFromPaper(work, paperId, { files, log: host.http.log, stopping }),
  );
  jobs.sweep('inbox.unmatched', matchUnmatched);
  jobs.sweep('inbox.settled', forgetSettled, { each: 'hour' });
  hooks.on(journalBatchStored, proposeFromJournal);
  hooks.on(memberLeft, leavePapers);
  hooks.on(matterMoved, followNumber);
}
