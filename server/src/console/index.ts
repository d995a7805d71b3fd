import { consoleApi } from '@mohar/domain/console/contract';
import { exportName } from '@mohar/domain/console/views';
import { create as contentDisposition } from 'content-disposition';
import type { FeatureHost } from '../platform/feature-host';
import { exportQueue } from './export-queue';
import { handOverWork } from './hand-over';
import { addNote, deleteNote, editNote, listNotes } from './private-notes';
import { countViews, readQueue } from './read-queue';
import { digestJob, queueDigests, sendDigest } from './send-digests';

export function registerConsole({ routes, jobs, links, ports, settings }: FeatureHost): void {
  routes.handle(consoleApi.queue, ({ work, actor, query }) => readQueue(work, actor.id, query));
  routes.handle(consoleApi.counts, ({ work, actor, query }) => countViews(work, actor.id, query.search));
  routes.handle(consoleApi.exportLink, async ({ work, actor, body }) => {
    const params = { expertId: actor.id, view: body.view };
    // Only a link's path is signed, and typed text such as ".." cannot stand in one.
    const search = body.search && Buffer.from(body.search).toString('base64url');
    return search
      ? links.make(consoleApi.exportSearch, { params: { ...params, search } }, work)
      : links.make(consoleApi.export, { params }, work);
  });
  routes.handle(consoleApi.export, ({ work, params, reply }) => {
    reply.header('content-disposition', contentDisposition(exportName(params.view, work.now)));
    return exportQueue(work, params.expertId, params.view);
  });
  routes.handle(consoleApi.exportSearch, ({ work, params, reply }) => {
    reply.header('content-disposition', contentDisposition(exportName(params.view, work.now)));
    return exportQueue(
      work,
      params.expertId,
      params.view,
      Buffer.from(params.search, 'base64url').toString(),
    );
  });

  routes.handle(consoleApi.notes, ({ work, actor, params, query }) =>
    listNotes(work, actor.id, params.matterId, query),
  );
  routes.handle(consoleApi.addNote, ({ work, actor, params, body }) =>
    addNote(work, actor.id, params.matterId, body.body),
  );
  routes.handle(consoleApi.editNote, ({ work, actor, params, body }) =>
    editNote(work, actor.id, params, body.body),
  );
  routes.handle(consoleApi.deleteNote, ({ work, actor, params }) => deleteNote(work, actor.id, params));

  routes.handle(consoleApi.handOver, (call) => handOverWork(call.work, call.actor.id, call));

  jobs.sweep('console.digests', queueDigests);
  jobs.handle(digestJob, (work, due) => sendDigest(work, ports.mail, settings.webUrl, due));
}
