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
  routes.handle(consoleApi.exportLink, async ({ work, actor, body }) =>
    links.make(consoleApi.export, { params: { expertId: actor.id, view: body.view } }, work.now),
  );
  routes.handle(consoleApi.export, ({ work, params, reply }) => {
    reply.header('content-disposition', contentDisposition(exportName(params.view, work.now)));
    return exportQueue(work, params.expertId, params.view);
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
  jobs.handle(digestJob, (work, { expertId }) => sendDigest(work, ports.mail, settings.webUrl, expertId));
}
