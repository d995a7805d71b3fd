import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { filingSheetOf } from '@mohar/domain/paperwork/filing-sheet';
import { PRINTOUT_NAMES } from '@mohar/domain/paperwork/papers';
import { FileStore } from '../files/file-store';
import { fileHeaders } from '../files/send-file';
import { findMatterFor } from '../matters/find-matter';
import { keepChasing } from '../notifications/chase';
import type { FeatureHost } from '../platform/feature-host';
import { requestSettled } from '../requests/settle-request';
import { threadAssigned } from '../threads/threads';
import { amendParticulars } from './amend-particulars';
import { answerAmendment } from './answer-amendment';
import { approvalChase } from './chase-approvals';
import { findFiling, findRecentOwners } from './find-filing';
import { flagAuthorisations } from './flag-authorisations';
import { noteAuthorisedExpert, print, requirePrintout } from './print';
import { requestPapers } from './request-papers';
import { saveChecklist } from './save-checklist';
import { followAnswer, reusePapers } from './share-papers';
import { attachStamp, listStampValues, setStampValue } from './stamps';

export function registerPaperwork(host: FeatureHost): void {
  const { routes, links, settings, jobs, hooks } = host;
  const office = settings.seller;
  const printer = { office, files: new FileStore(host) };

  routes.handle(paperworkApi.lastOwner, async ({ work, actor }) => {
    const recent = await findRecentOwners(work, actor.accountId);
    return { owner: recent[0] ?? null, recent };
  });
  routes.handle(paperworkApi.requestPapers, ({ work, actor, params }) =>
    requestPapers(work, actor, params.matterId, office),
  );
  routes.handle(paperworkApi.attachStamp, ({ work, actor, params, body }) =>
    attachStamp(work, actor, params.matterId, body.documentId),
  );
  routes.handle(paperworkApi.stampValues, ({ work }) => listStampValues(work));
  routes.handle(paperworkApi.setStampValue, ({ work, body }) => setStampValue(work, body));
  routes.handle(paperworkApi.printoutLink, async ({ work, actor, params }) => {
    await requirePrintout(work, actor, params, printer);
    if (params.printout === 'authorisation') await noteAuthorisedExpert(work, params.matterId);
    return links.make(paperworkApi.printout, { params }, work);
  });
  routes.handle(paperworkApi.printout, async ({ work, params: { matterId, printout }, reply }) => {
    const pdf = await print(work, matterId, printout, printer);
    reply.headers(fileHeaders(PRINTOUT_NAMES[printout], MIME_TYPES.pdf));
    return pdf;
  });
  routes.handle(paperworkApi.filingSheet, async ({ work, actor, params }) => {
    const { id } = await findMatterFor(work, actor.id, params.matterId);
    return filingSheetOf(await findFiling(work, id, office));
  });
  routes.handle(paperworkApi.amend, ({ work, actor, params, body }) =>
    amendParticulars(work, actor, params.matterId, body),
  );
  routes.handle(paperworkApi.answerAmendment, ({ work, actor, params, body }) =>
    answerAmendment(work, actor.id, params, body),
  );
  routes.handle(paperworkApi.saveChecklist, ({ work, actor, params, body }) =>
    saveChecklist(work, actor.id, params.matterId, body),
  );

  hooks.on(requestSettled, followAnswer);
  hooks.on(threadAssigned, reusePapers);
  hooks.on(threadAssigned, flagAuthorisations);
  keepChasing({ jobs, hooks }, approvalChase);
}
