import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { filingSheetOf } from '@mohar/domain/paperwork/filing-sheet';
import { PRINTOUT_NAMES } from '@mohar/domain/paperwork/papers';
import { fileHeaders } from '../files/send-file';
import { findMatterFor } from '../matters/find-matter';
import type { FeatureHost } from '../platform/feature-host';
import { amendParticulars } from './amend-particulars';
import { answerAmendment } from './answer-amendment';
import { findFiling, findLastOwner } from './find-filing';
import { print, requirePrintout } from './print';
import { requestPapers } from './request-papers';
import { saveChecklist } from './save-checklist';

export function registerPaperwork({ routes, links, settings }: FeatureHost): void {
  const officeAddress = settings.seller.address;

  routes.handle(paperworkApi.lastOwner, async ({ work, actor }) => ({
    owner: await findLastOwner(work, actor.id),
  }));
  routes.handle(paperworkApi.requestPapers, ({ work, actor, params }) =>
    requestPapers(work, actor, params.matterId),
  );
  routes.handle(paperworkApi.printoutLink, async ({ work, actor, params }) => {
    await requirePrintout(work, actor.id, params, officeAddress);
    return links.make(paperworkApi.printout, { params }, work.now);
  });
  routes.handle(paperworkApi.printout, async ({ work, params: { matterId, printout }, reply }) => {
    const pdf = await print(await findFiling(work, matterId, officeAddress), printout, work.now);
    reply.headers(fileHeaders(PRINTOUT_NAMES[printout], MIME_TYPES.pdf));
    return pdf;
  });
  routes.handle(paperworkApi.filingSheet, async ({ work, actor, params }) => {
    const { id } = await findMatterFor(work, actor.id, params.matterId);
    return filingSheetOf(await findFiling(work, id, officeAddress));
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
}
