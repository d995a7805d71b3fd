import { classesApi } from '@mohar/domain/classes/contract';
import type { FeatureHost } from '../platform/feature-host';
import { receiveTable } from '../tables/receive-table';
import { replaceImportedTerms, vocabularyStatus } from './imported-terms';
import { MAX_TERMS_BYTES, readTermsTable } from './read-terms-table';
import { suggestClasses } from './suggest-classes';

export function registerClasses({ routes }: FeatureHost): void {
  routes.handle(classesApi.suggest, ({ work, body }) => suggestClasses(work, body.description));
  routes.handle(classesApi.vocabulary, ({ work }) => vocabularyStatus(work));
  routes.handle(classesApi.importTerms, async ({ work, request }) =>
    replaceImportedTerms(work, await readTermsTable(await receiveTable(request, MAX_TERMS_BYTES))),
  );
  routes.handle(classesApi.removeImportedTerms, ({ work }) => replaceImportedTerms(work, []));
}
