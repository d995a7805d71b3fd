import { logoCheckApi } from '@mohar/domain/logos/contract';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import { create as contentDisposition } from 'content-disposition';
import { FileStore, unlessLost } from '../files/file-store';
import { matterMoved } from '../matters/move-matter';
import type { FeatureHost } from '../platform/feature-host';
import { pictureUrlOf } from '../register/entry-pictures';
import { checkLogo } from './check-logo';
import { checkName, type Report } from './check-name';
import { limitVisitor } from './limit-visitors';
import { findOrderReport, orderReportJob, queueOrderReport, saveOrderReport } from './order-reports';
import { printReport } from './print-report';
import { dropSharedReports, findReport } from './saved-reports';
import { shareCheck } from './share-check';
import { say } from '@mohar/domain/wording/phrase';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Sendable } from '../platform/sendable';
import { languageOf } from '../platform/word-reply';

export function registerNameCheck(host: FeatureHost): void {
  const { routes, links, hooks, jobs } = host;
  const files = new FileStore(host);

  function withPictures(report: Report, now: Date): Sendable<NameReport> {
    const pictured = report.similarMarks?.map(({ pictureId, ...mark }) => ({
      ...mark,
      pictureUrl: pictureUrlOf(links, { id: mark.id, pictureId }, now),
    }));
    return { ...report, similarMarks: pictured ?? null };
  }

  routes.handle(nameCheckApi.check, async ({ work, actor, body }) =>
    withPictures(await checkName(work, actor.accountId, body), work.now),
  );
  routes.handle(nameCheckApi.checkAsVisitor, async ({ work, body, request }) => {
    await limitVisitor(work, request.ip);
    return withPictures(await checkName(work, null, body), work.now);
  });
  routes.handle(logoCheckApi.check, ({ work, actor, body }) =>
    checkLogo(work, { files, links }, actor, body),
  );
  routes.handle(nameCheckApi.checkLink, async ({ work, actor, body, request }) =>
    links.make(
      nameCheckApi.pdf,
      { params: await shareCheck(work, actor.accountId, body), query: { language: languageOf(request) } },
      work,
    ),
  );
  routes.handle(nameCheckApi.orderReport, async ({ work, actor, params }) => {
    const { report } = await findOrderReport(work, actor.id, params.matterId);
    return withPictures(report, work.now);
  });
  routes.handle(nameCheckApi.orderReportLink, async ({ work, actor, params, request }) => {
    const { reportId } = await findOrderReport(work, actor.id, params.matterId);
    return links.make(
      nameCheckApi.pdf,
      { params: { reportId }, query: { language: languageOf(request) } },
      work,
    );
  });
  routes.handle(nameCheckApi.pdf, async ({ work, params, query, reply }) => {
    const { report } = await findReport(work, { id: params.reportId });
    const language = query.language ?? 'en';
    const name = inLanguage(language, () => say('names.report.title'));
    reply.header('content-disposition', contentDisposition(`${name}.pdf`, { type: 'inline' }));
    return printReport(report, language, (fileId) => unlessLost(files.read(work, fileId)));
  });

  hooks.on(matterMoved, queueOrderReport);
  jobs.handle(orderReportJob, (work, { matterId }) => saveOrderReport(work, matterId));
  jobs.sweep('name-check.shared-reports', dropSharedReports);
}
