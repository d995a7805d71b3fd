import { MAX_PORTFOLIO_BYTES, portfolioApi, TEMPLATE_NAME } from '@mohar/domain/portfolio/contract';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import type { FeatureHost } from '../platform/feature-host';
import { receiveTable } from '../tables/receive-table';
import { portfolioTemplate } from './columns';
import { importPortfolio, previewPortfolio } from './import-portfolio';
import { type Portfolio, readPortfolio } from './read-portfolio';

async function receivePortfolio(request: FastifyRequest, now: Date): Promise<Portfolio> {
  return readPortfolio(await receiveTable(request, MAX_PORTFOLIO_BYTES), now);
}

export function registerPortfolio({ routes }: FeatureHost): void {
  routes.handle(portfolioApi.template, async ({ reply }) => {
    reply.header('content-disposition', contentDisposition(TEMPLATE_NAME));
    return portfolioTemplate();
  });
  routes.handle(portfolioApi.preview, async ({ work, actor, request }) =>
    previewPortfolio(work, actor.id, await receivePortfolio(request, work.now)),
  );
  routes.handle(portfolioApi.import, async ({ work, actor, request }) =>
    importPortfolio(work, actor.id, await receivePortfolio(request, work.now)),
  );
}
