import { nameCheckApi } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import { create as contentDisposition } from 'content-disposition';
import { FileStore } from '../files/file-store';
import { matterMoved } from '../matters/move-matter';
import type { FeatureHost } from '../platform/feature-host';
import { pictureUrlOf } from '../register/entry-pictures';
import { checkName, type Report } from './check-name';
import { findOrderReport, orderReportJob, queueOrderReport, saveOrderReport } from './order-reports';
import { printReport } from './print-report';
import { dropSharedReports, findReport } from './saved-reports';
import { shareCheck } from './share-check';

export function registerNameCheck(host: FeatureHost): void {
  const { routes, links, hooks, jobs } = host;
  const files = new FileStore(host);

  function withPictures(report: Report, now: Date): NameReport {
    const pictured = report.similarMarks?.map(({ pictureId, ...mark }) => ({
      ...mark,
      pictureUrl: pictureUrlOf(links, { id: mark.id, pictureId }, now),
    }));
    return { ...report, similarMarks: pictured ?? null };
  }

  routes.handle(nameCheckApi.check, async ({ work, actor, body }) =>
    withPictures(await checkName(work, actor.id, body), work.now),
  );
  routes.handle(nameCheckApi.checkLink, async ({ work, actor, body }) =>
    links.make(nameCheckApi.pdf, { params: await shareCheck(work, actor.id, body) }, work.now),
  );
  routes.handle(nameCheckApi.orderReport, async ({ work, actor, params }) => {
    const { report } = await findOrderReport(work, actor.id, params.matterId);
    return withPictures(report, work.now);
  });
  routes.handle(nameCheckApi.orderReportLink, async ({ work, actor, params }) => {
    const { reportId } = await findOrderReport(work, actor.id, params.matterId);
    return links.make(nameCheckApi.pdf, { params: { reportId } }, work.now);
  });
  routes.handle(nameCheckApi.pdf, async ({ work, params, reply }) => {
    const { report } = await findReport(work, { id: params.reportId });
    reply.header('content-disposition', contentDisposition('Name check.pdf', { type: 'inline' }));
    return printReport(report, (fileId) => files.read(work, fileId));
  });

  hooks.on(matterMoved, queueOrderReport);
  jobs.handle(orderReportJob, (work, { matterId }) => saveOrderReport(work, matterId));
  jobs.sweep('name-check.shared-reports', dropSharedReports);
}
