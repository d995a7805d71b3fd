import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { expertsApi } from '@mohar/domain/experts/contract';
import type { FeatureHost } from '../platform/feature-host';
import { listExperts, listMisassigned } from './find-experts';
import { addExpert, changeExpert } from './save-expert';

export function registerExperts({ routes }: FeatureHost): void {
  routes.handle(expertsApi.list, ({ work, query }) => listExperts(work, query));
  routes.handle(conflictsApi.misassigned, ({ work, query }) => listMisassigned(work, query));
  routes.handle(expertsApi.add, ({ work, body }) => addExpert(work, body));
  routes.handle(expertsApi.change, ({ work, params, body }) => changeExpert(work, params.expertId, body));
}
