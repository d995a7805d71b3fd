import { documentsApi } from '@mohar/domain/documents/contract';
import { FileStore } from '../files/file-store';
import { sendFile } from '../files/send-file';
import type { FeatureHost } from '../platform/feature-host';
import { addDocument } from './add-document';
import { moveDocument, removeDocument, renameDocument } from './change-document';
import { requireReadableDocument } from './find-documents';
import { findLostCopies } from './lost-copies';
import { dropUnsentFiles } from './picked-files';
import { findContent, listDocuments, readDocument, readUsage } from './read-vault';

export function registerDocuments(host: FeatureHost): void {
  const { routes, links } = host;
  const files = new FileStore(host);

  routes.handle(documentsApi.list, async ({ work, actor, query }) => {
    // Whoever is told of a copy does not upload, so a lost one would never be repaired.
    const { sha256 } = query;
    const lost = sha256 ? await findLostCopies(work, files, { userId: actor.accountId, sha256 }) : [];
    return lost.length > 0 ? { items: [], next: null } : listDocuments(work, actor.accountId, query);
  });
  routes.handle(documentsApi.usage, ({ work, actor }) => readUsage(work, actor.accountId));
  routes.handle(documentsApi.upload, ({ work, actor, query, request }) =>
    addDocument(work, files, actor, query, request),
  );
  routes.handle(documentsApi.get, ({ work, actor, params }) => readDocument(work, actor, params.documentId));
  routes.handle(documentsApi.link, async ({ work, actor, params }) => {
    const { fileId } = await requireReadableDocument(work, actor, params.documentId);
    // The app can explain a missing file, which the viewer behind the link cannot.
    (await files.open(work, fileId)).destroy();
    return links.make(documentsApi.content, { params }, work);
  });
  routes.handle(documentsApi.content, async (call) =>
    sendFile(files, call, await findContent(call.work, call.params.documentId)),
  );
  routes.handle(documentsApi.rename, ({ work, actor, params, body }) =>
    renameDocument(work, actor.accountId, params.documentId, body.name),
  );
  routes.handle(documentsApi.move, ({ work, actor, params, body }) =>
    moveDocument(work, actor.accountId, params.documentId, body.folder),
  );
  routes.handle(documentsApi.remove, ({ work, actor, params }) =>
    removeDocument(work, actor.accountId, params.documentId),
  );

  host.jobs.sweep('documents.unsent', dropUnsentFiles);
}
