import { documentsApi } from '@mohar/domain/documents/contract';
import { FileStore } from '../files/file-store';
import { sendFile } from '../files/send-file';
import type { FeatureHost } from '../platform/feature-host';
import { addDocument } from './add-document';
import { moveDocument, removeDocument, renameDocument } from './change-document';
import { requireReadableDocument } from './find-documents';
import { findContent, listDocuments, readDocument, readUsage } from './read-vault';

export function registerDocuments(host: FeatureHost): void {
  const { routes, links } = host;
  const files = new FileStore(host);

  routes.handle(documentsApi.list, ({ work, actor, query }) => listDocuments(work, actor.id, query));
  routes.handle(documentsApi.usage, ({ work, actor }) => readUsage(work, actor.id));
  routes.handle(documentsApi.upload, ({ work, actor, query, request }) =>
    addDocument(work, files, actor, query, request),
  );
  routes.handle(documentsApi.get, ({ work, actor, params }) => readDocument(work, actor, params.documentId));
  routes.handle(documentsApi.link, async ({ work, actor, params }) => {
    await requireReadableDocument(work, actor, params.documentId);
    return links.make(documentsApi.content, { params }, work.now);
  });
  routes.handle(documentsApi.content, async (call) =>
    sendFile(files, call, await findContent(call.work, call.params.documentId)),
  );
  routes.handle(documentsApi.rename, ({ work, actor, params, body }) =>
    renameDocument(work, actor.id, params.documentId, body.name),
  );
  routes.handle(documentsApi.move, ({ work, actor, params, body }) =>
    moveDocument(work, actor.id, params.documentId, body.folder),
  );
  routes.handle(documentsApi.remove, ({ work, actor, params }) =>
    removeDocument(work, actor.id, params.documentId),
  );
}
