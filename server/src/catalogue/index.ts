import { catalogueApi } from '@mohar/domain/catalogue/contract';
import type { FeatureHost } from '../platform/feature-host';
import { listPackages } from './find-packages';
import { addPackage, editPackage } from './save-package';

export function registerCatalogue({ routes }: FeatureHost): void {
  routes.handle(catalogueApi.listAll, ({ work, query }) => listPackages(work, query));
  routes.handle(catalogueApi.add, ({ work, body }) => addPackage(work, body));
  routes.handle(catalogueApi.edit, ({ work, params, body }) => editPackage(work, params.packageId, body));
}
