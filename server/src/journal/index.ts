import { journalApi } from '@mohar/domain/journal/contract';
import { MAX_JOURNAL_BYTES } from '@mohar/domain/journal/limits';
import { logosApi } from '@mohar/domain/journal/logos-contract';
import { FileStore } from '../files/file-store';
import { receiveFile } from '../files/receive-file';
import type { FeatureHost } from '../platform/feature-host';
import { logEntryAlert } from '../watch/log-alert';
import { rereadJob } from './derive-logo-readings';
import { listImports, listRemarks, readReport } from './find-imports';
import { countLogos, listConcernedWatches, listLogos } from './find-logos';
import { rereadLogos } from './reread-logos';
import { reviewLogos, typeLogoWords } from './review-logos';
import { advanceImport } from './run-import';
import { giveUpOnImports, importJob, queueImportStep, startImport } from './start-import';

export function registerJournal(host: FeatureHost): void {
  const { routes, jobs, links, ports } = host;
  const files = new FileStore(host);

  routes.handle(journalApi.import, async ({ work, request }) =>
    readReport(work, await receiveFile(request, MAX_JOURNAL_BYTES, (file) => startImport(work, files, file))),
  );
  routes.handle(journalApi.list, ({ work, query }) => listImports(work, query));
  routes.handle(journalApi.report, ({ work, params }) => readReport(work, params.importId));
  routes.handle(journalApi.remarks, ({ work, params, query }) => listRemarks(work, params.importId, query));
  jobs.handle(importJob, async (work, { importId }, stopping) => {
    const hasMore = await advanceImport(work, importId, { files, clock: ports.clock, stopping });
    if (hasMore) await queueImportStep(work, importId, 'logos');
  });
  jobs.handle(rereadJob, (work, from, stopping) => rereadLogos(work, files, from, stopping));
  jobs.sweep('journal.give-up', giveUpOnImports);

  routes.handle(logosApi.list, ({ work, actor, query }) => listLogos(work, links, actor.id, query));
  routes.handle(logosApi.counts, ({ work, actor, query }) => countLogos(work, actor.id, query.pile));
  routes.handle(logosApi.review, ({ work, actor, body }) => reviewLogos(work, actor.id, body));
  routes.handle(logosApi.typeWords, ({ work, actor, params, body }) =>
    typeLogoWords(work, actor.id, params.entryId, body.words),
  );
  routes.handle(logosApi.watches, ({ work, actor, params, query }) =>
    listConcernedWatches(work, actor.id, params.entryId, query),
  );
  routes.handle(logosApi.alert, ({ work, actor, params, body }) =>
    logEntryAlert(work, actor.id, { ...params, ...body }),
  );
}
