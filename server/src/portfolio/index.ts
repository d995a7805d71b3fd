import { isStaff } from '@mohar/domain/access/permissions';
import {
  MAX_PORTFOLIO_BYTES,
  portfolioApi,
  REPORT_TYPES,
  TEMPLATE_NAME,
} from '@mohar/domain/portfolio/contract';
import { reportFileName } from '@mohar/domain/portfolio/wording';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import { memberLeft } from '../accounts/memberships';
import { fileHeaders } from '../files/send-file';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { isolated } from '../platform/isolated';
import type { Actor } from '../platform/work';
import { receiveTable } from '../tables/receive-table';
import { followEntries } from './enter-progress';
import { importPortfolio } from './import-portfolio';
import { listImports } from './list-imports';
import type { Importer } from './place-entries';
import { readChoices } from './read-choices';
import type readPortfolioTask from './read-portfolio.task';
import { sortOut } from './sort-out';
import { addOnOrTakeOverGrant } from './take-over-grant';
import { portfolioTemplate } from './template';
import { forgetImports, undoImport } from './undo-import';
import { continueImport, importJob } from './write-import';
import { requireReport, writeReport } from './write-report';

// The largest sheet takes about two seconds of CPU to read, which a busy server can stretch tenfold.
const LONGEST_READING_MS = 60_000;
const LONGEST_SILENCE_MS = 180_000;

const readPortfolio = isolated<typeof readPortfolioTask>(
  import.meta.url,
  'read-portfolio',
  LONGEST_READING_MS,
);

async function receiveSheet(request: FastifyRequest): ReturnType<typeof receiveTable> {
  const file = await receiveTable(request, MAX_PORTFOLIO_BYTES);
  request.raw.setTimeout(LONGEST_SILENCE_MS);
  return file;
}

function importerOf(actor: Actor): Importer {
  const { id, accountId, deskIds } = actor;
  return isStaff(actor) ? { actorId: id, holderId: id, deskIds } : { actorId: id, holderId: accountId };
}

export function registerPortfolio({ routes, hooks, jobs, links }: FeatureHost): Grants {
  routes.handle(portfolioApi.template, async ({ query, reply }) => {
    reply.header('content-disposition', contentDisposition(TEMPLATE_NAME));
    return portfolioTemplate(Boolean(query.forFirm));
  });
  routes.handle(portfolioApi.preview, async ({ work, actor, query, request }) => {
    const file = await receiveSheet(request);
    const choices = readChoices(query.choices, work);
    return (await sortOut(work, importerOf(actor), await readPortfolio(file, work.now, choices), choices))
      .report;
  });
  routes.handle(portfolioApi.import, async ({ work, actor, query, request }) => {
    const file = await receiveSheet(request);
    const options = {
      fileName: file.fileName,
      choices: readChoices(query.choices, work),
      update: query.update,
      background: query.background,
    };
    return importPortfolio(
      work,
      importerOf(actor),
      await readPortfolio(file, work.now, options.choices),
      options,
    );
  });
  routes.handle(portfolioApi.imports, async ({ work, actor }) => ({
    items: await listImports(work, importerOf(actor).holderId),
  }));
  routes.handle(portfolioApi.undo, ({ work, actor, params, request }) => {
    request.raw.setTimeout(LONGEST_SILENCE_MS);
    return undoImport(work, importerOf(actor), params.portfolioImportId);
  });
  jobs.handle(importJob, continueImport);

  routes.handle(portfolioApi.reportLink, async ({ work, actor, params: wanted }) => {
    const params = { ...wanted, readerId: actor.id };
    await requireReport(work, params);
    return links.make(portfolioApi.report, { params }, work);
  });
  routes.handle(portfolioApi.report, async ({ work, params, reply }) => {
    const report = await writeReport(work, params);
    const mime = REPORT_TYPES[params.format];
    reply.type(mime).headers(fileHeaders(reportFileName(params.format), mime));
    return report;
  });

  followEntries(hooks);
  hooks.on(memberLeft, forgetImports);

  return { add_on: addOnOrTakeOverGrant };
}
