import { classesApi, MAX_TERMS_BYTES } from '@mohar/domain/classes/contract';
import { MAX_NAME_LIST_BYTES, nameListsApi } from '@mohar/domain/grounds/contract';
import type { FeatureHost } from '../platform/feature-host';
import { isolated } from '../platform/isolated';
import { receiveTable } from '../tables/receive-table';
import { replaceImportedTerms, vocabularyStatus } from './imported-terms';
import { importedLists, replaceNameList } from './name-lists';
import type readNameListTask from './read-name-list.task';
import type readTermsTask from './read-terms-table.task';
import { suggestClasses } from './suggest-classes';

const readTermsTable = isolated<typeof readTermsTask>(import.meta.url, 'read-terms-table');
const readNameList = isolated<typeof readNameListTask>(import.meta.url, 'read-name-list');

export function registerClasses({ routes }: FeatureHost): void {
  routes.handle(classesApi.suggest, ({ work, body }) =>
    suggestClasses(work, body.description, body.niceClass),
  );
  routes.handle(classesApi.vocabulary, ({ work }) => vocabularyStatus(work));
  routes.handle(classesApi.importTerms, async ({ work, request }) =>
    replaceImportedTerms(work, await readTermsTable(await receiveTable(request, MAX_TERMS_BYTES))),
  );
  routes.handle(classesApi.removeImportedTerms, ({ work }) => replaceImportedTerms(work, []));
  routes.handle(nameListsApi.status, ({ work }) => importedLists(work));
  routes.handle(nameListsApi.import, async ({ work, params, request }) =>
    replaceNameList(work, params.list, await readNameList(await receiveTable(request, MAX_NAME_LIST_BYTES))),
  );
  routes.handle(nameListsApi.remove, ({ work, params }) => replaceNameList(work, params.list, []));
}
